import {createStoredRecords} from '../../../dev/storage/storedRecords';
import {generateHistory} from '../../../scripts/benchmark/generateHistory';
import {deleteLayout, renameLayout, saveLayout} from '../layouts/layoutThunks';
import {createSavedLayout} from '../layouts/savedLayout';
import {settingsChanged} from '../settings/settingsSlice';
import {
  advanceTime,
  createDevice,
  createLayout,
  getProblem,
  logOutcomes,
} from './testDevice';

jest.useFakeTimers();

const MAX_BYTES = 2_000_000;

const getOutcomes = store =>
  store.getState().attempts.session.groups[0].outcomes;

test('a failed write is reported once, stays in memory and is retried', async () => {
  const device = createDevice();
  const store = await device.launchApp();
  device.failingMethods = ['setMany'];
  logOutcomes(store, '110');
  await advanceTime();
  const {lastReport} = store.getState().storageStatus;
  expect(lastReport).toEqual({problem: 'writeFailed'});
  expect(getOutcomes(store)).toBe('110');

  await advanceTime(30_000);
  expect(store.getState().storageStatus.lastReport).toBe(lastReport);

  device.failingMethods = [];
  await advanceTime(3000);
  expect(getOutcomes(await device.launchApp())).toBe('110');
});

test('a stalled write is reported and cannot land on a newer value', async () => {
  const device = createDevice();
  const store = await device.launchApp();
  device.storage.setMany.mockImplementationOnce(async entries => {
    await new Promise(resolve => setTimeout(resolve, 15_000));
    Object.assign(device.entries, entries);
  });
  logOutcomes(store, '10');
  await advanceTime(10_000);
  expect(getProblem(store)).toBe('writeFailed');

  await advanceTime(5000);
  expect(getOutcomes(await device.launchApp())).toBe('10');
});

test('a first attempt and a deletion are each one write of all their keys', async () => {
  const device = createDevice();
  const store = await device.launchApp();
  const {setMany} = device.storage;
  setMany.mockClear();

  logOutcomes(store, '1');
  await advanceTime();
  store.dispatch(deleteLayout(store.getState().sessions.session.layoutId));
  await advanceTime();

  const sessionKeys = [
    'caromline.layouts',
    'caromline.sessions',
    'caromline.attempts',
  ];
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    [...sessionKeys, 'caromline.practiceDays'],
    sessionKeys,
  ]);
});

test('100,000 attempts in 5,000 sessions leave room in every key', async () => {
  const device = createDevice(
    createStoredRecords(generateHistory(5000, new Date('2027-01-08'))),
  );
  const store = await device.launchApp();
  logOutcomes(store, '1');
  await advanceTime();

  expect(getProblem(store)).toBeUndefined();
  for (const name of ['layouts', 'sessions', 'attempts']) {
    expect(Object.keys(store.getState()[name])).toHaveLength(5001);
    expect(Buffer.byteLength(device.entries[`caromline.${name}`])).toBeLessThan(
      MAX_BYTES,
    );
  }
}, 60_000);

test('a full key is reported, stays readable, and takes the change once there is room', async () => {
  const createRecord = (id, name) => ({
    ...createSavedLayout(createLayout(), 'manual', new Date(0)),
    id,
    name,
  });
  // Each of these characters takes 3 bytes, which leaves too few for a third layout.
  const layouts = [
    createRecord('large', '길'.repeat(MAX_BYTES / 3 - 220)),
    createRecord('small', 'a'),
  ];
  const device = createDevice(createStoredRecords({layouts}));
  const storedText = device.entries['caromline.layouts'];
  const store = await device.launchApp();

  store.dispatch(
    saveLayout({layout: createLayout(1), source: 'manual', name: 'new'}),
  );
  store.dispatch(renameLayout('small', '길'.repeat(60)));
  store.dispatch(settingsChanged({tableSize: 'small'}));
  await advanceTime();
  expect(getProblem(store)).toBe('full');
  expect(Object.keys(store.getState().layouts)).toHaveLength(3);
  expect(device.entries['caromline.layouts'] === storedText).toBe(true);
  expect(device.entries['caromline.settings']).toContain('small');

  store.dispatch(deleteLayout('large'));
  const reloadedLayouts = Object.values(
    (await device.launchApp()).getState().layouts,
  );
  expect(reloadedLayouts.map(({name}) => name)).toEqual([
    '길'.repeat(60),
    'new',
  ]);
}, 60_000);
