import {getLayoutHash} from '@/domain/share/layoutCode';
import {encodeShareCode, type SharedContent} from '@/domain/share/shareCode';
import {getAppLink, getPageLink} from '@/domain/share/shareLink';
import type {AppServices} from '@/services/types';

export const SHARE_FORMATS = ['pictureAndLink', 'linkOnly'] as const;
export type ShareFormat = (typeof SHARE_FORMATS)[number];

/** `linkOnly` needs the upload only for the link's preview, so it does not wait for a slow one. */
const PREVIEW_TIMEOUT_MILLISECONDS = 2000;

/** The result has no picture when the device is offline, or when the export or the upload fails. */
export async function composeShare(
  {backend, network}: Pick<AppServices, 'backend' | 'network'>,
  content: SharedContent,
  format: ShareFormat,
  exportPicture: (content: SharedContent) => Promise<string>,
): Promise<{message: string; pngBase64?: string}> {
  async function publishPicture() {
    if (!(await network.isOnline())) {
      return undefined;
    }
    const pngBase64 = await exportPicture(content);
    const layoutHash = getLayoutHash(content.layout);
    const contentHash = await backend?.uploadPreview(layoutHash, pngBase64);
    return {pngBase64, contentHash};
  }

  function createLink(contentHash?: string): string {
    const code = encodeShareCode({...content, contentHash});
    return backend ? getPageLink(backend.baseUrl, code) : getAppLink(code);
  }

  if (format === 'linkOnly' && !backend) {
    return {message: createLink()};
  }
  // The link holds the layout and the shot, so it is complete without the picture.
  const publication = publishPicture().catch(() => undefined);
  if (format === 'pictureAndLink') {
    const picture = await publication;
    return {
      message: createLink(picture?.contentHash),
      pngBase64: picture?.pngBase64,
    };
  }
  const contentHash = await new Promise<string | undefined>(resolve => {
    setTimeout(() => resolve(undefined), PREVIEW_TIMEOUT_MILLISECONDS);
    publication.then(picture => resolve(picture?.contentHash));
  });
  return {message: createLink(contentHash)};
}
