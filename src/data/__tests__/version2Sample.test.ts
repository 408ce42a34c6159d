import {selectLastDrillLevel} from '../drills/drillLevelsSlice';
import {renameLayout} from '../layouts/layoutThunks';
import {selectSavedLayouts} from '../layouts/layoutSelectors';
import {selectSuccessCategories} from '../practice/practiceSelectors';
import {RECORD_TYPES} from '../storage/recordTypes';
import {
  selectTableProfileRecord,
  tableProfileReset,
  tableProfileSaved,
} from '../table-profiles/tableProfilesSlice';
import {createDevice, getStorageError, serializeSample} from './testDevice';
// Storage format 2. Every later release must open it, so the file is never edited.
import sample from './version2Sample.json';

jest.useFakeTimers();

const recordsByType = {};
for (const [key, {records}] of Object.entries(sample)) {
  (recordsByType[key.split('.')[1]] ??= []).push(...records);
}

let device;
let store;
beforeEach(async () => {
  device = createDevice(serializeSample(sample));
  store = await device.launchApp();
});

test('every record of the format 2 sample loads in order, at each launch', async () => {
  // The launch applies the pending deletion, which removes the last attempts record.
  const expectedRecords = {
    ...recordsByType,
    pendingDeletions: [],
    attempts: recordsByType.attempts.slice(0, -1),
  };
  for (const {getState} of [store, await device.launchApp()]) {
    const state = getState();
    expect(getStorageError({getState})).toBeUndefined();
    for (const [name, records] of Object.entries(expectedRecords)) {
      expect(RECORD_TYPES[name].toRecords(state[name])).toMatchObject(records);
    }
    expect(selectLastDrillLevel(state, '3cushion')).toBe('intermediate');
    expect(selectSuccessCategories(state, '4ball')).toMatchObject([
      {pathType: 'follow', route: {shotPattern: 'followShot'}},
      {pathType: 'other', route: {shotPattern: 'thinHit'}},
    ]);
  }
});

test('renaming a layout keeps its share code', async () => {
  const {id, shareCode} = recordsByType.layouts.at(-1);
  store.dispatch(renameLayout(id, 'Renamed'));
  const [layout] = selectSavedLayouts((await device.launchApp()).getState());
  expect(layout).toMatchObject({name: 'Renamed', shareCode});
});

test('a table profile is saved and reset for its own size only', async () => {
  const profile = {
    id: 'large',
    factors: {slidingFriction: 0.9},
    calibratedAt: '2027-01-08T12:00:00.000Z',
  };
  store.dispatch(tableProfileSaved(profile));
  store.dispatch(tableProfileReset('medium'));

  const state = (await device.launchApp()).getState();
  expect(selectTableProfileRecord(state, 'large')).toEqual(profile);
  expect(selectTableProfileRecord(state, 'medium')).toBeUndefined();
});
