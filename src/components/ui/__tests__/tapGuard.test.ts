import {armTapGuard, getShieldedTap, handleGuardedPress} from '../tapGuard';

const onPress = jest.fn();

function deliverTap(timeStamp, pageX = 100) {
  handleGuardedPress({timeStamp, nativeEvent: {pageX, pageY: 700}}, onPress);
}

function countPresses() {
  jest.runAllTicks();
  return onPress.mock.calls.length;
}

beforeEach(() => {
  jest.useFakeTimers();
  handleGuardedPress(undefined, () => {});
  onPress.mockClear();
  deliverTap(0);
});

test('accepts repeated taps while the guard is not armed, as on a step button', () => {
  deliverTap(80);
  expect(countPresses()).toBe(2);
  expect(getShieldedTap()).toBeNull();
});

test('ignores taps within 32 pt for 350 ms after arming, without extending the interval', () => {
  jest.advanceTimersByTime(600);
  armTapGuard();
  jest.advanceTimersByTime(349);
  deliverTap(949, 131);
  expect(countPresses()).toBe(1);
  expect(getShieldedTap()).toMatchObject({pageX: 100, pageY: 700});

  jest.advanceTimersByTime(1);
  expect(getShieldedTap()).toBeNull();
  deliverTap(950);
  expect(countPresses()).toBe(2);
});

test('ignores a second tap that is delivered after the guard interval', () => {
  armTapGuard();
  jest.advanceTimersByTime(2000);
  deliverTap(200);
  expect(countPresses()).toBe(1);
});

test('ignores a second tap that is delivered before the commit that arms the guard', () => {
  queueMicrotask(armTapGuard);
  deliverTap(200);
  expect(countPresses()).toBe(1);
});

test('accepts a tap on an adjacent control synchronously', () => {
  armTapGuard();
  deliverTap(50, 144);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([
  ['a TalkBack click', {nativeEvent: {target: 7}}],
  [
    'a browser keyboard click',
    {nativeEvent: {pageX: 100, pageY: 700, detail: 0}},
  ],
  ['a browser keyup', {key: 'Enter'}],
])('accepts %s during the guard interval', (_, event) => {
  armTapGuard();
  handleGuardedPress({timeStamp: 50, ...event}, onPress);
  expect(countPresses()).toBe(2);
});
