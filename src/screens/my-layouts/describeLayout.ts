import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ko} from 'date-fns/locale/ko';
import {vi} from 'date-fns/locale/vi';
import type {SavedLayout} from '@/data/layouts/layoutRecords';
import type {Language} from '@/i18n/languages';

const DATE_LOCALES = {en: enUS, ko, vi};

export function formatCreationTime(
  {createdAt}: SavedLayout,
  language: Language,
): string {
  return format(createdAt, 'PPp', {locale: DATE_LOCALES[language]});
}

export function getLayoutTitle(
  savedLayout: SavedLayout,
  language: Language,
): string {
  return savedLayout.name ?? formatCreationTime(savedLayout, language);
}
