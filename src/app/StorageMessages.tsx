import {useEffect, useEffectEvent} from 'react';
import {useToast} from '@/components/ui/Toast';
import {useAppSelector} from '@/data/hooks';
import {
  selectStorageStatus,
  type StorageError,
} from '@/data/storage/storageStatusSlice';
import {useTranslation} from '@/i18n/useTranslation';

/** Shows each storage error as a toast. */
export function StorageMessages() {
  const t = useTranslation();
  const showToast = useToast();
  const {lastReport} = useAppSelector(selectStorageStatus);
  const showError = useEffectEvent((error: StorageError) =>
    showToast(t(`storage.${error}`)),
  );

  useEffect(() => {
    if (lastReport) {
      showError(lastReport.error);
    }
  }, [lastReport]);

  return null;
}
