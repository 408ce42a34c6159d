const APP_LINK_PREFIX = 'caromline://layout/';
const PAGE_PATH_PREFIX = '/pages/';

const CODE_PATTERN = new RegExp(
  `(?:${APP_LINK_PREFIX}|${PAGE_PATH_PREFIX})([0-9a-z]+)`,
  'i',
);

export function getAppLink(code: string): string {
  return APP_LINK_PREFIX + code;
}

export function getPageLink(backendUrl: string, code: string): string {
  return backendUrl + PAGE_PATH_PREFIX + code;
}

/**
 * The share code in either form of link, or an empty string. The code ends at the first character
 * that is not an ASCII letter or digit, so what a messenger appends is ignored.
 */
export function extractShareCode(link: string): string {
  return link.match(CODE_PATTERN)?.[1] ?? '';
}
