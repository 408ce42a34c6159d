import type {SavedLayout} from '@/data/layouts/layoutRecords';
import type {Language} from '@/i18n/languages';

export function formatCreationTime(
  {createdAt}: SavedLayout,
  language: Language,
): string {
  return new Date(createdAt).toLocaleString(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function getLayoutTitle(
  savedLayout: SavedLayout,
  language: Language,
): string {
  return savedLayout.name ?? formatCreationTime(savedLayout, language);
}
