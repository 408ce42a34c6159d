import {useTranslation} from '@/i18n/useTranslation';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const t = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <Button variant="primary" label={confirmLabel} onPress={onConfirm} />
      <Button label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
