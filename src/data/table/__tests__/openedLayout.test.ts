import {getStartingBalls} from '@/engine/table/startingSpots';
import {selectSettings, settingsChanged} from '../../settings/settingsSlice';
import {createStore} from '../../store';
import {selectDisplayedTable} from '../selectDisplayedTable';
import {selectTableLayout} from '../selectTableLayout';
import {tableRecordType} from '../tableRecords';
import {
  ballMoved,
  ballsReset,
  cueBallSwapped,
  layoutClosed,
  layoutOpened,
  openedLayoutConverted,
  photoBallsPlaced,
} from '../tableSlice';

function createLayout(game, tableSize, cueX = 100) {
  const [, ...objectBalls] = getStartingBalls(game, tableSize);
  return {
    game,
    tableSize,
    cueColor: 'white',
    balls: [{id: 'cue', x: cueX, y: 100}, ...objectBalls],
  };
}

const ownLayout = createLayout('4ball', 'small');
const sharedLayout = createLayout('3cushion', 'medium');

let store;
const getDisplayedTable = () => selectDisplayedTable(store.getState());

function editDisplayedLayout() {
  store.dispatch(
    ballMoved({layout: createLayout('3cushion', 'medium', 635), ballId: 'cue'}),
  );
  store.dispatch(cueBallSwapped(getDisplayedTable().layout));
  store.dispatch(openedLayoutConverted({tableSize: 'large'}));
}

beforeEach(() => {
  store = createStore({getNow: () => new Date()});
  store.dispatch(settingsChanged({game: '4ball', tableSize: 'small'}));
  store.dispatch(photoBallsPlaced(ownLayout));
  store.dispatch(
    layoutOpened({layout: sharedLayout, source: 'shared', name: 'Ticky'}),
  );
});

test('an opened layout is displayed in its own game and size', () => {
  expect(getDisplayedTable()).toMatchObject({
    layout: sharedLayout,
    source: 'shared',
    unconfirmedBallIds: [],
  });
});

test('edits change the opened layout and not the settings', () => {
  editDisplayedLayout();
  expect(getDisplayedTable()).toMatchObject({
    layout: {tableSize: 'large', cueColor: 'yellow', balls: [{}, {}, {x: 710}]},
    source: 'manual',
  });
  expect(selectSettings(store.getState())).toMatchObject({
    game: '4ball',
    tableSize: 'small',
  });
});

test("layoutClosed restores the user's table after edits and a second opened layout", () => {
  editDisplayedLayout();
  store.dispatch(layoutOpened({layout: sharedLayout, source: 'manual'}));
  store.dispatch(layoutClosed());
  expect(getDisplayedTable()).toMatchObject({
    layout: ownLayout,
    source: 'photo',
    unconfirmedBallIds: ['cue', 'obj1', 'obj2', 'red2'],
  });
});

test("ballsReset discards the edits and leaves the user's table unchanged", () => {
  editDisplayedLayout();
  store.dispatch(ballsReset(getDisplayedTable().layout));
  expect(getDisplayedTable().layout).toEqual(sharedLayout);
  expect(selectTableLayout(store.getState())).toEqual(ownLayout);
});

test('choosing the current size is not an edit', () => {
  store.dispatch(openedLayoutConverted({tableSize: 'medium'}));
  expect(getDisplayedTable().source).toBe('shared');
});

test('a photo closes the opened layout', () => {
  const photoLayout = createLayout('4ball', 'small', 200);
  store.dispatch(photoBallsPlaced(photoLayout));
  expect(getDisplayedTable()).toMatchObject({
    layout: photoLayout,
    openedLayout: null,
  });
});

test.each(
  [
    [layoutOpened({layout: sharedLayout, source: 'shared'}), 1],
    [layoutClosed(), 1],
    [ballsReset(sharedLayout), 1],
    [photoBallsPlaced(ownLayout), 1],
    [cueBallSwapped(sharedLayout), 0],
    [ballMoved({layout: sharedLayout, ballId: 'cue'}), 0],
  ].map(([action, increment]) => ({action, increment})),
)(
  '$action.type increments the revision by $increment',
  ({action, increment}) => {
    const {revision} = getDisplayedTable();
    store.dispatch(action);
    expect(getDisplayedTable().revision).toBe(revision + increment);
  },
);

test('the stored record includes the opened layout and its edits', () => {
  editDisplayedLayout();
  const {table} = store.getState();
  const records = JSON.parse(JSON.stringify(tableRecordType.toRecords(table)));
  expect(
    tableRecordType.toState(
      records.map(record => tableRecordType.schema.parse(record)),
    ),
  ).toEqual(table);
});
