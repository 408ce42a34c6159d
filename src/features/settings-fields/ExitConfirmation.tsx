import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmSheet} from '@/components/ui/ConfirmSheet';
import {useTranslation} from '@/i18n/useTranslation';

interface ExitConfirmationProps {
  hasUnsavedInput: boolean;
  message: string;
}

/** While `hasUnsavedInput` is set, intercepts the screen's removal and asks for confirmation. */
export function ExitConfirmation({
  hasUnsavedInput,
  message,
}: ExitConfirmationProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput, ({data}) => setPendingAction(data.action));
  return (
    pendingAction && (
      <ConfirmSheet
        title={t('handicap.discard.title')}
        message={message}
        confirmLabel={t('handicap.discard.confirm')}
        onConfirm={() => {
          setPendingAction(null);
          navigation.dispatch(pendingAction);
        }}
        onCancel={() => setPendingAction(null)}
      />
    )
  );
}
