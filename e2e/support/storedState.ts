import {settingsSlice, type Settings} from '@/data/settings/settingsSlice';
import {RECORD_TYPES} from '@/data/storage/recordTypes';
import {tableSlice} from '@/data/table/tableSlice';
import type {CueColor} from '@/domain/layout';
import type {TableLayout} from '@/engine/table/types';
import {createStoredRecords} from '../../dev/storage/storedRecords';

export {createStoredRecords};

export interface StoredStateOptions {
  settings?: Partial<Settings>;
  /** The table in progress. Its game and size become the settings unless `settings` overrides them. */
  layout?: TableLayout & {cueColor?: CueColor};
}

/** The localStorage entries of an onboarded user. */
export function createStoredState({
  settings,
  layout,
}: StoredStateOptions = {}): Record<string, string> {
  const table = tableSlice.getInitialState();
  const tableLayout = {...table.layout, ...layout};
  return createStoredRecords({
    settings: RECORD_TYPES.settings.toRecords({
      ...settingsSlice.getInitialState(),
      game: tableLayout.game,
      tableSize: tableLayout.tableSize,
      onboarded: true,
      ...settings,
    }),
    table: RECORD_TYPES.table.toRecords({...table, layout: tableLayout}),
  });
}
