import {ConfirmSheet} from '@/components/ui/ConfirmSheet';
import type {SavedLayout} from '@/data/layouts/layoutRecords';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';
import {getLayoutTitle} from './describeLayout';

interface DeleteLayoutSheetProps {
  savedLayout: SavedLayout;
  attemptCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteLayoutSheet({
  savedLayout,
  attemptCount,
  ...handlers
}: DeleteLayoutSheetProps) {
  const t = useTranslation();
  const title = getLayoutTitle(savedLayout, useLanguage());
  return (
    <ConfirmSheet
      title={t('layouts.deletion.title')}
      message={
        attemptCount > 0
          ? t('layouts.deletion.messageWithAttempts', {
              title,
              count: attemptCount,
            })
          : t('layouts.deletion.message', {title})
      }
      confirmLabel={t('common.delete')}
      {...handlers}
    />
  );
}
