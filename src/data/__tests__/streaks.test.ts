import {runInThisContext} from 'node:vm';
import {getLocalDateKey, getUtcDateKey} from '@/domain/practice/dateKeys';
import {
  selectAttemptCountOnDate,
  selectDailyStreak,
  selectDayStreak,
  selectIsDailyPlayed,
} from '../practice/practiceSelectors';
import {undoAttempt} from '../practice/practiceThunks';
import {createDevice, logOutcomes} from './testDevice';

jest.useFakeTimers();

// A test's process.env is a copy, and only a write to the real one changes the time zone.
const environment = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  environment.TZ = timeZone;
}

let device;
let store;
beforeEach(async () => {
  setTimeZone('Asia/Seoul');
  device = createDevice();
  store = await device.launchApp();
});
afterAll(() => setTimeZone(initialTimeZone));

function logAttemptsAt(times, setup) {
  for (const time of times) {
    device.now = time;
    logOutcomes(store, '0', setup);
  }
}

const getDayStreak = time =>
  selectDayStreak(store.getState(), getLocalDateKey(new Date(time)));
const getDailyStreak = time =>
  selectDailyStreak(store.getState(), getUtcDateKey(new Date(time)));
const getTodayAttemptCount = time =>
  selectAttemptCountOnDate(store.getState(), getLocalDateKey(new Date(time)));

test('a session that crosses local midnight counts both days, until Undo', () => {
  logAttemptsAt([
    '2027-01-08T23:59:58+09:00',
    '2027-01-08T23:59:59+09:00',
    '2027-01-09T00:00:00+09:00',
  ]);
  expect(getDayStreak(device.now)).toBe(2);
  expect(getTodayAttemptCount(device.now)).toBe(1);

  store.dispatch(undoAttempt('session'));
  expect(getDayStreak(device.now)).toBe(1);
  expect(getTodayAttemptCount(device.now)).toBe(0);
});

test('a streak continues through the next day and restarts after a gap', () => {
  logAttemptsAt(['2026-12-31T10:00+09:00', '2027-01-01T10:00+09:00']);
  expect(getDayStreak('2027-01-02T23:59:59+09:00')).toBe(2);
  expect(getDayStreak('2027-01-03T00:00:00+09:00')).toBe(0);
  logAttemptsAt(['2027-01-03T10:00+09:00']);
  expect(getDayStreak(device.now)).toBe(1);
});

test.each([
  [
    'a 23-hour day',
    'America/New_York',
    [
      '2027-03-13T23:30-05:00',
      '2027-03-14T23:30-04:00',
      '2027-03-15T00:10-04:00',
    ],
  ],
  [
    'a 25-hour day',
    'America/New_York',
    [
      '2027-11-06T00:10-04:00',
      '2027-11-07T00:10-04:00',
      '2027-11-07T23:50-05:00',
      '2027-11-08T23:50-05:00',
    ],
  ],
  [
    'a day with no midnight',
    'America/Sao_Paulo',
    [
      '2018-11-03T23:59-03:00',
      '2018-11-04T01:00-02:00',
      '2018-11-05T00:00-02:00',
    ],
  ],
  [
    'a leap day',
    'Asia/Ho_Chi_Minh',
    [
      '2028-02-28T06:00+07:00',
      '2028-02-29T06:00+07:00',
      '2028-03-01T06:00+07:00',
    ],
  ],
])('%s counts once', (_, timeZone, times) => {
  setTimeZone(timeZone);
  logAttemptsAt(times);
  expect(getDayStreak(device.now)).toBe(3);
});

test.each([
  [2027, 2],
  [2028, 1],
])('28 February and 1 March %i form a streak of %i', (year, expectedStreak) => {
  logAttemptsAt([`${year}-02-28T12:00+09:00`, `${year}-03-01T12:00+09:00`]);
  expect(getDayStreak(device.now)).toBe(expectedStreak);
});

test('a time zone change keeps the dates on which attempts were logged', () => {
  // In Los Angeles these two would fall on one date.
  logAttemptsAt(['2027-01-08T20:00+09:00', '2027-01-09T01:00+09:00']);
  setTimeZone('America/Los_Angeles');
  expect(getDayStreak('2027-01-08T21:00-08:00')).toBe(2);

  logAttemptsAt(['2027-01-09T20:00-08:00', '2027-01-10T20:00-08:00']);
  expect(getDayStreak(device.now)).toBe(3);
  setTimeZone('Asia/Seoul');
  expect(getDayStreak(device.now)).toBe(3);
});

test('a clock set back neither shortens a streak nor counts a day twice', async () => {
  logAttemptsAt([6, 7, 8, 6].map(day => `2027-01-0${day}T12:00+09:00`));
  expect(getDayStreak(device.now)).toBe(3);

  logAttemptsAt(['2001-01-01T12:00+09:00']);
  store = await device.launchApp();
  expect(getTodayAttemptCount(device.now)).toBe(1);
  expect(getDayStreak('2027-01-09T12:00+09:00')).toBe(3);
});

describe('the daily layout of January 8', () => {
  const setup = {origin: {source: 'daily', date: '2027-01-08'}};
  beforeEach(() =>
    logAttemptsAt(['2027-01-07T23:00Z'], {
      sessionId: 'first',
      origin: {source: 'daily', date: '2027-01-07'},
    }),
  );

  test('counts for its own date only in a session that crosses UTC midnight', () => {
    logAttemptsAt(['2027-01-08T23:59Z', '2027-01-09T00:01Z'], setup);
    expect(selectIsDailyPlayed(store.getState(), '2027-01-09')).toBe(false);
    store.dispatch(undoAttempt('session'));

    expect(selectIsDailyPlayed(store.getState(), '2027-01-08')).toBe(true);
    expect(getDailyStreak('2027-01-09T23:59Z')).toBe(2);
    expect(getDailyStreak('2027-01-10T00:00Z')).toBe(0);
  });

  test('counts for the day streak only if its first attempt is on a later UTC date', () => {
    logAttemptsAt(['2027-01-09T00:00Z'], setup);
    expect(Object.keys(store.getState().dailyRecords)).toEqual(['2027-01-07']);
    expect(getDailyStreak(device.now)).toBe(0);
    expect(getDayStreak(device.now)).toBe(2);
  });
});
