import fc from 'fast-check';
import {deleteLayout, saveLayout} from '../layouts/layoutThunks';
import {undoAttempt} from '../practice/practiceThunks';
import {handicapChanged, settingsChanged} from '../settings/settingsSlice';
import {
  advanceTime,
  createDevice,
  createLayout,
  getStorageError,
  logOutcomes,
} from './testDevice';

jest.useFakeTimers();

const LAYOUTS_KEY = 'caromline.layouts';
const DRILL = {source: 'drill', problemId: 'problem'};

const saveNamedLayout = (store, name, index) =>
  store.dispatch(
    saveLayout({layout: createLayout(index), source: 'manual', name}),
  );
const getLayoutNames = store =>
  Object.values(store.getState().layouts).map(({name}) => name);

async function createPopulatedDevice() {
  const device = createDevice();
  const store = await device.launchApp();
  store.dispatch(settingsChanged({game: '4ball', onboarded: true}));
  store.dispatch(handicapChanged({game: '4ball', handicap: 200}));
  saveNamedLayout(store, 'old', 0);
  logOutcomes(store, '101');
  logOutcomes(store, '111', {sessionId: 'drill', origin: DRILL});
  await advanceTime();
  return device;
}

describe.each([
  ['truncated JSON', text => text.slice(0, -9), 'readFailed'],
  ['an empty string', () => '', 'readFailed'],
  ['JSON with no envelope', () => '[1,2]', 'readFailed'],
  ['a newer version', () => '{"version":3,"shape":"unknown"}', 'newerVersion'],
])('a key that holds %s', (_, corruptText, expectedError) => {
  test('is never overwritten, and is merged with later changes once it is readable', async () => {
    const device = await createPopulatedDevice();
    const validText = device.entries[LAYOUTS_KEY];
    device.entries[LAYOUTS_KEY] = corruptText(validText);

    const store = await device.launchApp();
    expect(getStorageError(store)).toBe(expectedError);
    expect(getLayoutNames(store)).toEqual([]);
    expect(store.getState().settings.game).toBe('4ball');
    saveNamedLayout(store, 'first', 1);
    saveNamedLayout(await device.launchApp(), 'second', 2);

    expect(getLayoutNames(await device.launchApp())).toEqual([
      'first',
      'second',
    ]);
    expect(device.entries[LAYOUTS_KEY]).toBe(corruptText(validText));
    expect(device.getContinuationKeys()).toHaveLength(1);

    device.entries[LAYOUTS_KEY] = validText;
    expect(getLayoutNames(await device.launchApp())).toEqual([
      'old',
      'first',
      'second',
    ]);
  });
});

test('each corrupt key is reported at one launch only', async () => {
  const device = createDevice({[LAYOUTS_KEY]: '{'});
  expect(getStorageError(await device.launchApp())).toBe('readFailed');
  expect(getStorageError(await device.launchApp())).toBeUndefined();

  device.entries['caromline.sessions'] = '{';
  expect(getStorageError(await device.launchApp())).toBe('readFailed');
});

test.each(['relaunch', 'retry'])(
  'a default value selected while settings are unreadable overrides the stored value after a %s',
  async recovery => {
    const device = await createPopulatedDevice();
    let store = await device.launchApp();
    store.dispatch(handicapChanged({game: '3cushion', handicap: 30}));
    store.dispatch(settingsChanged({highContrast: 'on'}));

    device.unreadableKeys = /settings/;
    store = await device.launchApp();
    store.dispatch(handicapChanged({game: '3cushion', handicap: 15}));
    store.dispatch(settingsChanged({highContrast: 'system'}));

    device.unreadableKeys = null;
    if (recovery === 'relaunch') {
      store = await device.launchApp();
    }
    await advanceTime(1000);
    for (const {getState} of [store, await device.launchApp()]) {
      expect(getState().settings).toMatchObject({
        game: '4ball',
        highContrast: 'system',
        handicaps: {'3cushion': 15, '4ball': 200},
      });
    }
  },
);

test.each([/drillProgress/, /practiceDays/, /./])(
  'Undo reverts the star and the practice date after %s becomes readable during the session',
  async unreadableKeys => {
    const device = await createPopulatedDevice();
    Object.assign(device, {unreadableKeys, now: '2027-01-09T12:00:00Z'});
    const store = await device.launchApp();
    logOutcomes(store, '11111', {sessionId: 'open', origin: DRILL});
    device.unreadableKeys = null;
    await advanceTime(1000);
    expect(store.getState().drillProgress.problem.bestRun).toBe(5);
    expect(Object.keys(store.getState().practiceDays)).toHaveLength(2);

    const bestRuns = Array.from({length: 5}, () => {
      store.dispatch(undoAttempt('open'));
      return store.getState().drillProgress.problem.bestRun;
    });
    expect(bestRuns).toEqual([4, 3, 3, 3, 3]);
    const {practiceDays} = (await device.launchApp()).getState();
    expect(Object.keys(practiceDays)).toHaveLength(1);
  },
);

test('launches with no readable key do not overwrite each other', async () => {
  const device = await createPopulatedDevice();
  device.failingMethods = ['getItem', 'getAllKeys'];
  saveNamedLayout(await device.launchApp(), 'first', 1);
  device.now = '2027-01-09T12:00:00Z';
  saveNamedLayout(await device.launchApp(), 'second', 2);

  device.failingMethods = [];
  expect(getLayoutNames(await device.launchApp())).toEqual([
    'old',
    'first',
    'second',
  ]);
});

test('a rejected read is retried and merged while the app runs', async () => {
  const device = await createPopulatedDevice();
  device.failingMethods = ['getItem'];
  const store = await device.launchApp();
  expect(getStorageError(store)).toBe('readFailed');
  expect(store.getState().settings.onboarded).toBe(false);
  store.dispatch(settingsChanged({tableSize: 'small'}));
  saveNamedLayout(store, 'new', 1);
  logOutcomes(store, '1', {sessionId: 'open', origin: DRILL});
  await advanceTime(20_000);

  device.failingMethods = [];
  await advanceTime(64_000);
  store.dispatch(undoAttempt('open'));

  for (const {getState} of [store, await device.launchApp()]) {
    expect(getState().settings).toMatchObject({
      game: '4ball',
      tableSize: 'small',
      handicaps: {'4ball': 200},
      onboarded: true,
    });
    expect(getLayoutNames({getState})).toEqual(['old', 'new']);
    expect(getState().drillProgress.problem.bestRun).toBe(3);
    expect(Object.keys(getState().practiceDays)).toHaveLength(1);
  }
});

test('a read that exceeds the timeout does not block the launch and is merged later', async () => {
  const device = await createPopulatedDevice();
  device.storage.getItem.mockImplementation(
    key =>
      new Promise(resolve =>
        setTimeout(resolve, 10_000, device.entries[key] ?? null),
      ),
  );
  const launch = device.launchApp();
  await advanceTime();
  await advanceTime(3000);
  const store = await launch;
  saveNamedLayout(store, 'new', 1);
  expect(getLayoutNames(store)).toEqual(['new']);

  await advanceTime(30_000);
  expect(getLayoutNames(store)).toEqual(['old', 'new']);
});

test('invalid records remain in storage, and the valid records of their key load', async () => {
  const device = await createPopulatedDevice();
  const [validRecord] = JSON.parse(device.entries[LAYOUTS_KEY]).records;
  const invalidRecords = [
    null,
    {id: 7},
    {...validRecord, id: 'offTable', layout: createLayout(9000)},
  ];
  device.entries[LAYOUTS_KEY] = JSON.stringify({
    version: 1,
    records: [...invalidRecords, validRecord],
  });
  device.entries['caromline.settings'] = device.entries[
    'caromline.settings'
  ].replace('200', '201');

  saveNamedLayout(await device.launchApp(), 'new', 1);

  const store = await device.launchApp();
  expect(getLayoutNames(store)).toEqual(['old', 'new']);
  expect(JSON.parse(device.entries[LAYOUTS_KEY]).records.slice(0, 3)).toEqual(
    invalidRecords,
  );
  expect(store.getState().settings).toMatchObject({
    game: '4ball',
    handicaps: {'4ball': 100},
  });
  expect(device.entries['caromline.settings']).toContain('201');
});

test('a deletion persists if its emptied continuation key cannot be removed', async () => {
  const device = createDevice();
  device.unreadableKeys = /layouts$/;
  saveNamedLayout(await device.launchApp(), 'new', 1);
  device.unreadableKeys = null;
  device.failingMethods = ['removeMany'];
  const store = await device.launchApp();
  store.dispatch(deleteLayout(Object.keys(store.getState().layouts)[0]));

  expect(getLayoutNames(await device.launchApp())).toEqual([]);
});

test.each([/sessions$/, /attempts$/])(
  'a deletion made while %s is unreadable is completed later',
  async unreadableKeys => {
    const device = await createPopulatedDevice();
    device.unreadableKeys = unreadableKeys;
    const store = await device.launchApp();
    store.dispatch(deleteLayout(Object.keys(store.getState().layouts)[0]));

    device.unreadableKeys = null;
    const state = (await device.launchApp()).getState();
    expect(Object.keys(state.sessions)).toEqual(['drill']);
    expect(Object.keys(state.attempts)).toEqual(['drill']);
    expect(state.pendingDeletions).toEqual({});
  },
);

test('no sequence of faults and kills loses a written change or reverts a written deletion', async () => {
  const stepArbitrary = fc.record({
    isRelaunch: fc.boolean(),
    unreadableKeys: fc.constantFrom(
      null,
      /./,
      /segment/,
      /layouts$/,
      /sessions/,
      /attempts$/,
    ),
    failingMethods: fc.subarray(['getAllKeys', 'setMany', 'removeMany'], {
      maxLength: 2,
    }),
    deletesLayout: fc.boolean(),
  });

  async function checkSteps(steps) {
    const device = createDevice();
    let store = await device.launchApp();
    const expectedNames = new Set();
    for (const [
      index,
      {isRelaunch, deletesLayout, ...faults},
    ] of steps.entries()) {
      Object.assign(device, faults);
      store = isRelaunch ? await device.launchApp() : store;
      await advanceTime(4000);
      // While writes fail, only the merges that follow a read are attempted.
      if (!faults.failingMethods.includes('setMany')) {
        const [oldestLayout] = Object.values(store.getState().layouts);
        if (deletesLayout && oldestLayout) {
          store.dispatch(deleteLayout(oldestLayout.id));
          expectedNames.delete(oldestLayout.name);
        }
        const name = `step ${index}`;
        saveNamedLayout(store, name, index);
        logOutcomes(store, '10', {
          sessionId: name,
          layout: createLayout(index),
        });
        expectedNames.add(name);
        await advanceTime();
      }
    }

    Object.assign(device, {unreadableKeys: null, failingMethods: []});
    store = await device.launchApp();
    expect(new Set(getLayoutNames(store))).toEqual(expectedNames);
    expect(new Set(Object.keys(store.getState().sessions))).toEqual(
      expectedNames,
    );
    expect(new Set(Object.keys(store.getState().attempts))).toEqual(
      expectedNames,
    );
  }

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 4}), checkSteps),
    {
      seed: 1,
      numRuns: 60,
    },
  );
}, 120_000);
