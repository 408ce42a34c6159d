import {useAppSelector} from '@/data/hooks';
import {selectTableProfileRecord} from '@/data/table-profiles/tableProfilesSlice';
import type {TableSize} from '@/engine/table/types';
import {formatDateTime} from '@/i18n/formatDate';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';

/** Names `tableSize`, with the time of its calibration if it has one. */
export function useTableStatusText(tableSize: TableSize): string {
  const t = useTranslation();
  const language = useLanguage();
  const record = useAppSelector(state =>
    selectTableProfileRecord(state, tableSize),
  );
  const sizeName = t(`common.tableSize.${tableSize}`);
  return record
    ? t('myTable.status.calibrated', {
        tableSize: sizeName,
        date: formatDateTime(record.calibratedAt, language),
      })
    : t('myTable.status.standard', {tableSize: sizeName});
}
