import {encodeShareCode} from '@/domain/share/shareCode';
import {getLayoutHash} from '@/domain/share/layoutCode';
import {getAppLink, getPageLink} from '@/domain/share/shareLink';
import type {AppServices} from '@/services/types';
import type {PictureContent} from './SharePicture';

/** The picture with the link, or the link alone when the device is offline or the picture fails. */
export async function composeShare(
  {backend, network}: Pick<AppServices, 'backend' | 'network'>,
  {layout, path}: PictureContent,
  language: string,
  exportPicture: (content: PictureContent) => Promise<string>,
): Promise<{message: string; pngBase64?: string}> {
  function createLink(contentHash?: string): string {
    const code = encodeShareCode({layout, language, shot: path, contentHash});
    return backend ? getPageLink(backend.baseUrl, code) : getAppLink(code);
  }

  try {
    if (await network.isOnline()) {
      const pngBase64 = await exportPicture({layout, path});
      const contentHash = await backend?.uploadPreview(
        getLayoutHash(layout),
        pngBase64,
      );
      return {message: createLink(contentHash), pngBase64};
    }
  } catch {
    // The link holds the layout and the shot, so it is complete without the picture.
  }
  return {message: createLink()};
}
