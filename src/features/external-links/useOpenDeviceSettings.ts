import {useToast} from '@/components/ui/Toast';
import {useTranslation} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';

/** Returns a function that opens the app's page in device settings and shows a toast on failure. */
export function useOpenDeviceSettings(): () => void {
  const t = useTranslation();
  const showToast = useToast();
  const {permissions} = useServices();
  return () => {
    permissions
      .openDeviceSettings()
      .catch(() => showToast(t('settings.deviceSettingsFailed')));
  };
}
