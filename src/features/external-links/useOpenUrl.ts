import {useToast} from '@/components/ui/Toast';
import {useTranslation} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';

/** Returns a function that opens a URL and shows a toast on failure. */
export function useOpenUrl(): (url: string) => void {
  const t = useTranslation();
  const showToast = useToast();
  const {links} = useServices();
  return url => {
    links.openUrl(url).catch(() => showToast(t('settings.linkFailed')));
  };
}
