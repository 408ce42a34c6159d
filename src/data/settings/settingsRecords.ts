import {z} from 'zod';
import {HANDICAP_STEPS} from '@/domain/handicap/handicap';
import {GAMES, TABLE_SIZES} from '@/engine/table/types';
import type {RecordType} from '../storage/recordType';
import {
  handicapChanged,
  HIGH_CONTRAST_MODES,
  settingsChanged,
  settingsSlice,
  type Settings,
} from './settingsSlice';

function createSettingSchema<Id extends string, Value>(
  id: Id,
  value: z.ZodType<Value>,
) {
  return z.object({id: z.literal(id), value});
}

const settingSchema = z.discriminatedUnion('id', [
  createSettingSchema('game', z.enum(GAMES)),
  createSettingSchema('tableSize', z.enum(TABLE_SIZES)),
  createSettingSchema(
    'threeCushionHandicap',
    z.literal(HANDICAP_STEPS['3cushion']),
  ),
  createSettingSchema('fourBallHandicap', z.literal(HANDICAP_STEPS['4ball'])),
  createSettingSchema('highContrast', z.enum(HIGH_CONTRAST_MODES)),
  createSettingSchema('onboarded', z.boolean()),
]);
type SettingRecord = z.infer<typeof settingSchema>;

type SettingValues = {
  [Setting in SettingRecord as Setting['id']]: Setting['value'];
};

function flattenSettings({handicaps, ...settings}: Settings): SettingValues {
  return {
    ...settings,
    threeCushionHandicap: handicaps['3cushion'],
    fourBallHandicap: handicaps['4ball'],
  };
}

function createSettingRecords(values: Partial<SettingValues>): SettingRecord[] {
  return Object.entries(values).map(
    ([id, value]) => ({id, value}) as SettingRecord,
  );
}

/** One record per setting, so that each is validated and merged by itself. */
export const settingsRecordType: RecordType<Settings, SettingRecord> = {
  schema: settingSchema,
  toRecords: settings => createSettingRecords(flattenSettings(settings)),
  toState(records) {
    const {threeCushionHandicap, fourBallHandicap, ...settings} = {
      ...flattenSettings(settingsSlice.getInitialState()),
      ...Object.fromEntries(records.map(({id, value}) => [id, value])),
    };
    return {
      ...settings,
      handicaps: {'3cushion': threeCushionHandicap, '4ball': fourBallHandicap},
    };
  },
  getAssignedRecords(action) {
    if (handicapChanged.match(action)) {
      const {game, handicap} = action.payload;
      const id =
        game === '3cushion' ? 'threeCushionHandicap' : 'fourBallHandicap';
      return createSettingRecords({[id]: handicap});
    }
    return settingsChanged.match(action)
      ? createSettingRecords(action.payload)
      : [];
  },
};
