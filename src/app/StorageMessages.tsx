import {useEffect, useEffectEvent} from 'react';
import {useToast} from '@/components/ui/Toast';
import {useAppSelector} from '@/data/hooks';
import {
  selectStorageStatus,
  type StorageProblem,
} from '@/data/storage/storageStatusSlice';
import {useTranslation} from '@/i18n/useTranslation';

/** Shows each storage problem as a toast. */
export function StorageMessages() {
  const t = useTranslation();
  const showToast = useToast();
  const {lastReport} = useAppSelector(selectStorageStatus);
  const showProblem = useEffectEvent((problem: StorageProblem) =>
    showToast(t(`storage.${problem}`)),
  );

  useEffect(() => {
    if (lastReport) {
      showProblem(lastReport.problem);
    }
  }, [lastReport]);

  return null;
}
