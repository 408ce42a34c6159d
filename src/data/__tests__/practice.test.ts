import {isNameTooLong} from '../layouts/layoutName';
import {deleteLayout, renameLayout, saveLayout} from '../layouts/layoutThunks';
import {selectDrillProgress} from '../practice/practiceSelectors';
import {endSession, undoAttempt} from '../practice/practiceThunks';
import {createDevice, createLayout, logOutcomes} from './testDevice';

jest.useFakeTimers();

const DRILL = {source: 'drill', problemId: 'problem'};
const DAILY = {source: 'daily', date: '2027-01-08'};

let device;
let store;
beforeEach(async () => {
  device = createDevice();
  store = await device.launchApp();
});

const getStoredState = ({getState}) => ({...getState(), undoHistory: null});
const getStars = () => selectDrillProgress(store.getState()).problem?.stars;
const getLayouts = () => Object.values(store.getState().layouts);

test('a killed session keeps its route name and every attempt with its time', async () => {
  logOutcomes(store, '11');
  device.now = '2027-01-08T12:00:45Z';
  logOutcomes(store, '01');

  const {sessions, attempts} = (await device.launchApp()).getState();
  expect(sessions.session).toMatchObject({
    pathType: 'around',
    shotPattern: 'insideAngle',
    startedAt: '2027-01-08T12:00:00.000Z',
    bestRun: 2,
  });
  expect(attempts.session.groups).toMatchObject([
    {outcomes: '1101', elapsedSeconds: [0, 0, 45, 45]},
  ]);
});

test.each([{source: 'manual'}, DRILL, DAILY])(
  'undoing every attempt on a $source layout restores the initial state',
  async origin => {
    const initialState = getStoredState(store);
    logOutcomes(store, '1110', {origin});
    for (let undoCount = 0; undoCount < 5; undoCount++) {
      store.dispatch(undoAttempt('session'));
    }
    store.dispatch(endSession('session'));
    expect(getStoredState(await device.launchApp())).toEqual(initialState);
  },
);

test('stars are awarded at runs of 1, 3 and 5 within one session and never decrease', () => {
  const stars = [
    ['first', '0'],
    ['first', '11'],
    ['second', '11'],
    ['second', '1'],
    ['second', '01111'],
    ['second', '1'],
    ['third', '01'],
  ].map(([sessionId, outcomes]) => {
    logOutcomes(store, outcomes, {sessionId, origin: DRILL});
    return getStars();
  });
  expect(stars).toEqual([undefined, 1, 1, 2, 2, 3, 3]);
  expect(getLayouts()).toEqual([]);
});

test('Undo reverts only the effects of its attempt', () => {
  logOutcomes(store, '111', {sessionId: 'earlier', origin: DRILL});
  logOutcomes(store, '11111', {origin: DRILL});
  const stars = Array.from({length: 5}, () => {
    store.dispatch(undoAttempt('session'));
    return getStars();
  });
  expect(stars).toEqual([2, 2, 2, 2, 2]);
  expect(Object.keys(store.getState().practiceDays)).toHaveLength(1);
});

test('Undo keeps a layout that the user has saved since the attempt', () => {
  logOutcomes(store, '1');
  store.dispatch(saveLayout({layout: createLayout(), source: 'shared'}));
  store.dispatch(undoAttempt('session'));
  expect(getLayouts()).toHaveLength(1);
});

test('Undo reverts the star and the practice date after an unrelated layout is saved', () => {
  logOutcomes(store, '1', {origin: DRILL});
  store.dispatch(saveLayout({layout: createLayout(1), source: 'shared'}));
  store.dispatch(undoAttempt('session'));
  expect(getStars()).toBeUndefined();
  expect(store.getState().practiceDays).toEqual({});
  expect(getLayouts()).toHaveLength(1);
});

test('Undo keeps the layout and the practice date that a second open session depends on', () => {
  logOutcomes(store, '1');
  logOutcomes(store, '0', {sessionId: 'second'});
  store.dispatch(undoAttempt('session'));
  expect(Object.keys(store.getState().sessions)).toEqual(['second']);
  expect(Object.keys(store.getState().practiceDays)).toHaveLength(1);
  expect(getLayouts()).toHaveLength(1);
});

test('saves and sessions reuse an identical layout and keep its name', () => {
  store.dispatch(
    saveLayout({
      layout: createLayout(),
      source: 'manual',
      name: ' Corner \n bank ',
    }),
  );
  store.dispatch(saveLayout({layout: createLayout(), source: 'shared'}));
  logOutcomes(store, '1', {layout: createLayout(1e-9)});
  expect(getLayouts()).toMatchObject([{name: 'Corner bank', source: 'manual'}]);

  store.dispatch(renameLayout(getLayouts()[0].id, '  '));
  logOutcomes(store, '1', {
    sessionId: 'other',
    layout: {...createLayout(), cueColor: 'yellow'},
  });
  expect(getLayouts().map(({name}) => name)).toEqual([undefined, undefined]);
});

test('a name is measured in composed characters', () => {
  expect(isNameTooLong('ế길🎱'.repeat(20).normalize('NFD'))).toBe(false);
  expect(isNameTooLong('a'.repeat(61))).toBe(true);
});

test('deleting a layout removes only its sessions, and leaves stars and streaks', async () => {
  logOutcomes(store, '1', {sessionId: 'drill', origin: DRILL});
  logOutcomes(store, '1', {sessionId: 'daily', origin: DAILY});
  logOutcomes(store, '1', {sessionId: 'other', layout: createLayout(1)});
  const expectedState = getStoredState(store);
  device.now = '2027-01-09T12:00:00Z';
  logOutcomes(store, '10');
  logOutcomes(store, '10', {sessionId: 'second'});
  const {practiceDays, sessions} = store.getState();

  store.dispatch(deleteLayout(sessions.session.layoutId));
  expect(Object.keys(practiceDays)).toHaveLength(2);
  expect(getStoredState(await device.launchApp())).toEqual({
    ...expectedState,
    practiceDays,
  });
});
