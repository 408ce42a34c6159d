import {selectHandicapGames} from '../handicap/handicapGamesSlice';
import {
  selectAttemptCounts,
  selectSavedLayouts,
} from '../layouts/layoutSelectors';
import {
  selectAttemptCountOnDate,
  selectDailyStreak,
  selectDayStreak,
  selectDrillProgress,
  selectSuccessCategories,
} from '../practice/practiceSelectors';
import {createDevice, getStorageError, serializeSample} from './testDevice';
// Storage format 1. Every later release must open it, so the file is never edited.
import sample from './version1Sample.json';

jest.useFakeTimers();

const TODAY = '2027-01-08';

const getSampleRecords = name => sample[`caromline.${name}`].records;

test.each([1, 2])(
  'every record of the format 1 sample loads at launch %i',
  async launchCount => {
    const device = createDevice(serializeSample(sample));
    let store;
    for (let launchIndex = 0; launchIndex < launchCount; launchIndex++) {
      store = await device.launchApp();
    }
    const state = store.getState();

    expect(getStorageError(store)).toBeUndefined();
    expect(state.settings).toMatchObject({
      game: '4ball',
      tableSize: 'medium',
      handicaps: {'3cushion': 17, '4ball': 250},
      highContrast: 'on',
      onboarded: true,
    });
    expect(state.table).toMatchObject(getSampleRecords('table')[0].value);
    expect(state.moreGames).toMatchObject(
      getSampleRecords('moreGames')[0].value,
    );

    const layouts = selectSavedLayouts(state);
    expect(layouts).toMatchObject([
      {name: 'From a friend'},
      ...getSampleRecords('layouts').toReversed(),
    ]);
    expect(layouts.map(({id}) => selectAttemptCounts(state).get(id))).toEqual([
      2, 4, 7,
    ]);

    expect(Object.values(state.sessions)).toMatchObject(
      getSampleRecords('sessions'),
    );
    // The last record belongs to the pending deletion.
    expect(Object.values(state.attempts)).toMatchObject(
      getSampleRecords('attempts').slice(0, -1),
    );
    expect(selectAttemptCountOnDate(state, TODAY)).toBe(17);
    expect(selectSuccessCategories(state, '3cushion')[0]).toEqual({
      pathType: 'bank',
      attemptCount: 5,
      madeCount: 2,
      subtotals: [],
    });
    expect(selectDayStreak(state, TODAY)).toBe(3);
    expect(selectDailyStreak(state, TODAY)).toBe(2);
    expect(selectDrillProgress(state)).toEqual({
      '3cushion-beginner-1': {stars: 2, bestRun: 3},
    });
    expect([
      ...selectHandicapGames(state, '3cushion'),
      ...selectHandicapGames(state, '4ball'),
    ]).toMatchObject(getSampleRecords('handicapGames'));
  },
);
