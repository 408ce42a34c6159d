import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FallbackProps} from 'react-error-boundary';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {useTranslation} from '@/i18n/useTranslation';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const t = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('common.crash.title')}
      message={t('common.crash.message')}>
      <Button
        variant="primary"
        label={t('common.crash.action')}
        onPress={() => resetErrorBoundary()}
      />
    </EmptyState>
  );
}
