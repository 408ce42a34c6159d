import escapeHtml from 'escape-html';
import type {Translate} from '@/i18n/translator';
import type {Settings} from '../config/config';

export type StoreUrls = Pick<Settings, 'ANDROID_STORE_URL' | 'IOS_STORE_URL'>;

/** One link for each configured store. */
export function renderStoreLinks(
  t: Translate,
  {ANDROID_STORE_URL, IOS_STORE_URL}: StoreUrls,
): string {
  return Object.entries({
    'Google Play': ANDROID_STORE_URL,
    'App Store': IOS_STORE_URL,
  })
    .map(([store, url]) =>
      url
        ? `<a class="store" href="${escapeHtml(url)}">${escapeHtml(t('share.getApp', {store}))}</a>`
        : '',
    )
    .join('');
}
