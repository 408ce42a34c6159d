import fc from 'fast-check';
import {deleteLayout, saveLayout} from '../layouts/layoutThunks';
import {undoAttempt} from '../practice/practiceThunks';
import {handicapChanged, settingsChanged} from '../settings/settingsSlice';
import {
  advanceTime,
  createDevice,
  createLayout,
  getProblem,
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

async function createUsedDevice() {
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
  ['a newer version', () => '{"version":2,"shape":"unknown"}', 'newerVersion'],
])('a key that holds %s', (_, damageText, expectedProblem) => {
  test('is never overwritten, and is merged with later changes once it reads', async () => {
    const device = await createUsedDevice();
    const intactText = device.entries[LAYOUTS_KEY];
    device.entries[LAYOUTS_KEY] = damageText(intactText);

    const store = await device.launchApp();
    expect(getProblem(store)).toBe(expectedProblem);
    expect(getLayoutNames(store)).toEqual([]);
    expect(store.getState().settings.game).toBe('4ball');
    saveNamedLayout(store, 'first', 1);
    saveNamedLayout(await device.launchApp(), 'second', 2);

    expect(getLayoutNames(await device.launchApp())).toEqual([
      'first',
      'second',
    ]);
    expect(device.entries[LAYOUTS_KEY]).toBe(damageText(intactText));
    expect(device.getRecoveryKeys()).toHaveLength(1);

    device.entries[LAYOUTS_KEY] = intactText;
    await device.launchApp();
    expect(device.getRecoveryKeys()).toEqual([]);
    expect(getLayoutNames(await device.launchApp())).toEqual([
      'old',
      'first',
      'second',
    ]);
  });
});

test('a corrupt key is no longer reported once a recovery key has taken over', async () => {
  const device = createDevice({[LAYOUTS_KEY]: '{'});
  saveNamedLayout(await device.launchApp(), 'new', 1);
  expect(getProblem(await device.launchApp())).toBeUndefined();
});

test('launches in which nothing can be read do not overwrite each other', async () => {
  const device = await createUsedDevice();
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
  const device = await createUsedDevice();
  device.failingMethods = ['getItem'];
  const store = await device.launchApp();
  expect(getProblem(store)).toBe('readFailed');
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
  expect(device.getRecoveryKeys()).toEqual([]);
});

test('reads slower than the timeout neither block the launch nor get lost', async () => {
  const device = await createUsedDevice();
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

test('invalid records are kept in storage and do not hide their neighbours', async () => {
  const device = await createUsedDevice();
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

test('a merged recovery key that cannot be removed brings nothing back', async () => {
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
    const device = await createUsedDevice();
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
      /recovery/,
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
        const [oldest] = Object.values(store.getState().layouts);
        if (deletesLayout && oldest) {
          store.dispatch(deleteLayout(oldest.id));
          expectedNames.delete(oldest.name);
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
    expect(device.getRecoveryKeys()).toEqual([]);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 4}), checkSteps),
    {
      seed: 1,
      numRuns: 60,
    },
  );
}, 120_000);
