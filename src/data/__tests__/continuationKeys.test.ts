import {generateHistory} from '../../../scripts/benchmark/generateHistory';
import {deleteLayout, saveLayout} from '../layouts/layoutThunks';
import {
  advanceTime,
  createDevice,
  createLayout,
  getStorageError,
  logOutcomes,
  serializeSample,
} from './testDevice';
import version1Sample from './version1Sample.json';

jest.useFakeTimers();

const MAX_WRITE_CHARACTERS = 51_000;

/** The format 1 sample, with `sessionCount` further sessions in its primary keys. */
function createVersion1Entries(sessionCount) {
  const sample = structuredClone(version1Sample);
  const history = generateHistory(sessionCount, new Date('2027-01-01'));
  history.sessions.forEach(session => delete session.shotPattern);
  for (const name of ['layouts', 'sessions', 'attempts']) {
    sample[`caromline.${name}`].records.unshift(...history[name]);
  }
  return serializeSample(sample);
}

/** JSON, because the order of the records matters and `toEqual` is slow on thousands of them. */
const serializeState = store =>
  JSON.stringify({...store.getState(), storageStatus: null, undoHistory: null});
const getMaxLength = entries =>
  Math.max(...Object.values(entries).map(text => text.length));
const getLayoutNames = store =>
  Object.values(store.getState().layouts).map(({name}) => name);

test('a full key continues in further keys, in order even if the clock is set back, and emptied keys are removed', async () => {
  const device = createDevice();
  const expectedNames = [];
  for (const year of [2027, 2001, 2030]) {
    device.now = `${year}-01-08T12:00:00Z`;
    const store = await device.launchApp();
    for (let count = 0; count < 200; count++) {
      const layout = createLayout(expectedNames.length);
      const name = `길 ${expectedNames.length}`;
      store.dispatch(saveLayout({layout, source: 'manual', name}));
      expectedNames.push(name);
    }
  }

  const store = await device.launchApp();
  expect(getLayoutNames(store)).toEqual(expectedNames);
  expect(device.getContinuationKeys()).toHaveLength(3);
  expect(getMaxLength(device.entries)).toBeLessThan(MAX_WRITE_CHARACTERS);

  Object.keys(store.getState().layouts)
    .slice(1)
    .forEach(id => store.dispatch(deleteLayout(id)));
  expect(getLayoutNames(await device.launchApp())).toEqual(['길 0']);
  expect(device.getContinuationKeys()).toEqual([]);
}, 60_000);

test('after 10,000 sessions, an attempt persists and writes only bounded values', async () => {
  const device = createDevice(createVersion1Entries(10_000));
  const store = await device.launchApp();
  const sessionCount = Object.keys(store.getState().sessions).length;
  expect(sessionCount).toBe(10_008);
  device.storage.setMany.mockClear();
  logOutcomes(store, '1');
  await advanceTime();

  const [[writtenEntries]] = device.storage.setMany.mock.calls;
  expect(Object.keys(writtenEntries)).toHaveLength(3);
  expect(getMaxLength(device.entries)).toBeLessThan(MAX_WRITE_CHARACTERS);
  expect(getStorageError(store)).toBeUndefined();
  const {sessions, attempts} = (await device.launchApp()).getState();
  expect(Object.keys(sessions)).toHaveLength(sessionCount + 1);
  expect(attempts.session.groups[0].outcomes).toBe('1');
}, 60_000);

describe('the migration of oversized format 1 keys', () => {
  const version1Entries = createVersion1Entries(1000);
  let expectedState;
  let storageCallCount;

  beforeAll(async () => {
    const device = createDevice({...version1Entries});
    expectedState = serializeState(await device.launchApp());
    storageCallCount = Object.values(device.storage).flatMap(
      method => method.mock.calls,
    ).length;
  });

  test('splits them once, and keeps every record in order', async () => {
    const device = createDevice({...version1Entries});
    await device.launchApp();
    expect(getMaxLength(device.entries)).toBeLessThan(MAX_WRITE_CHARACTERS);

    device.storage.setMany.mockClear();
    const store = await device.launchApp();
    expect(device.storage.setMany).not.toHaveBeenCalled();
    expect(Object.values(store.getState().sessions)).toEqual(
      JSON.parse(version1Entries['caromline.sessions']).records,
    );
    expect(getLayoutNames(store)).toHaveLength(1003);
    expect(getLayoutNames(store).at(-1)).toBe('From a friend');
    expect(serializeState(store) === expectedState).toBe(true);
  });

  test('loses nothing if the process is killed after any storage call', async () => {
    for (let killIndex = 0; killIndex <= storageCallCount; killIndex++) {
      const device = createDevice({...version1Entries});
      let callIndex = 0;
      for (const method of Object.values(device.storage)) {
        const callStorage = method.getMockImplementation();
        method.mockImplementation(argument =>
          callIndex++ < killIndex
            ? callStorage(argument)
            : new Promise(() => {}),
        );
      }
      device.launchApp();
      await advanceTime();
      await advanceTime(10_000);

      const store = await createDevice(device.entries).launchApp();
      expect([killIndex, serializeState(store) === expectedState]).toEqual([
        killIndex,
        true,
      ]);
    }
  }, 60_000);

  test('is retried after a failed write, with the attempts logged since', async () => {
    const device = createDevice({...version1Entries});
    device.failingMethods = ['setMany'];
    const store = await device.launchApp();
    logOutcomes(store, '10');
    await advanceTime();
    expect(device.entries).toEqual(version1Entries);

    device.failingMethods = [];
    await advanceTime(3000);
    expect((await device.launchApp()).getState()).toEqual({
      ...store.getState(),
      storageStatus: {hasUnreadKeys: false, lastReport: null},
      undoHistory: {},
    });
  });
});
