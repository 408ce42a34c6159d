import type {SavedLayout} from '@/data/layouts/layoutRecords';
import {formatDateTime} from '@/i18n/formatDate';
import type {Language} from '@/i18n/languages';

export function formatCreationTime(
  {createdAt}: SavedLayout,
  language: Language,
): string {
  return formatDateTime(createdAt, language);
}

export function getLayoutTitle(
  savedLayout: SavedLayout,
  language: Language,
): string {
  return savedLayout.name ?? formatCreationTime(savedLayout, language);
}
