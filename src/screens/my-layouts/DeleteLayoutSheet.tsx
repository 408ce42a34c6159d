import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import type {SavedLayout} from '@/data/layouts/layoutRecords';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';
import {useDoubleTapGuard} from '../shared/useDoubleTapGuard';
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
  onConfirm,
  onCancel,
}: DeleteLayoutSheetProps) {
  const t = useTranslation();
  const title = getLayoutTitle(savedLayout, useLanguage());
  const guardStyle = useDoubleTapGuard();
  const message = attemptCount > 0 ? 'messageWithAttempts' : 'message';
  return (
    <Sheet title={t('layouts.deletion.title')} onClose={onCancel}>
      <AppText color="textSecondary">
        {t(`layouts.deletion.${message}`, {title, count: attemptCount})}
      </AppText>
      <Button
        variant="primary"
        label={t('common.delete')}
        onPress={onConfirm}
        style={guardStyle}
      />
      <Button label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
