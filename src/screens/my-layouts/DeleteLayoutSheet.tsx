import {ConfirmSheet} from '@/components/ui/ConfirmSheet';
import type {SavedLayout} from '@/data/layouts/layoutRecords';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';
import {getLayoutTitle} from '@/features/save-layout/describeLayout';

interface DeleteLayoutSheetProps {
  savedLayout: SavedLayout;
  attemptCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteLayoutSheet({
  savedLayout,
  attemptCount,
  onConfirm,
  onCancel,
}: DeleteLayoutSheetProps) {
  const t = useTranslation();
  const title = getLayoutTitle(savedLayout, useLanguage());
  const message = attemptCount > 0 ? 'messageWithAttempts' : 'message';
  return (
    <ConfirmSheet
      title={t('layouts.deletion.title')}
      message={t(`layouts.deletion.${message}`, {title, count: attemptCount})}
      confirmLabel={t('common.delete')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
