import {fitShotToLink} from '@/domain/share/fitShotToLink';
import {encodeShareCode, getLayoutHash} from '@/domain/share/shareCode';
import {getAppLink, getPageLink} from '@/domain/share/shareLink';
import type {AppServices} from '@/services/types';
import type {PictureContent} from './SharePicture';

/** The picture with the link, or the link alone when the device is offline or the picture fails. */
export async function composeShare(
  {backend, network}: Pick<AppServices, 'backend' | 'network'>,
  {layout, path}: PictureContent,
  exportPicture: (content: PictureContent) => Promise<string>,
): Promise<{message: string; pngBase64?: string}> {
  // The recipient looks for the link's shot among the scoring paths, where a safety never is.
  const sharedPath =
    path && path.shotPattern !== 'safety'
      ? {shot: fitShotToLink(layout, path), rank: path.rank}
      : undefined;

  function createLink(contentHash?: string): string {
    const code = encodeShareCode({layout, path: sharedPath, contentHash});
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
