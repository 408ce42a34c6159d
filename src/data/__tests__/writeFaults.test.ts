import {deleteLayout} from '../layouts/layoutThunks';
import {
  advanceTime,
  createDevice,
  getStorageError,
  logOutcomes,
} from './testDevice';

jest.useFakeTimers();

const getOutcomes = store =>
  store.getState().attempts.session.groups[0].outcomes;

test('a failed write is reported once, stays in memory and is retried', async () => {
  const device = createDevice();
  const store = await device.launchApp();
  device.failingMethods = ['setMany'];
  logOutcomes(store, '110');
  await advanceTime();
  const {lastReport} = store.getState().storageStatus;
  expect(lastReport).toEqual({error: 'writeFailed'});
  expect(getOutcomes(store)).toBe('110');

  await advanceTime(30_000);
  expect(store.getState().storageStatus.lastReport).toBe(lastReport);

  device.failingMethods = [];
  await advanceTime(3000);
  expect(getOutcomes(await device.launchApp())).toBe('110');
});

test('a stalled write is reported and cannot overwrite a newer value', async () => {
  const device = createDevice();
  const store = await device.launchApp();
  device.storage.setMany.mockImplementationOnce(async entries => {
    await new Promise(resolve => setTimeout(resolve, 15_000));
    Object.assign(device.entries, entries);
  });
  logOutcomes(store, '10');
  await advanceTime(10_000);
  expect(getStorageError(store)).toBe('writeFailed');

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
