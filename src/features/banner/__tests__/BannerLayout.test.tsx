import {useIsFocused} from '@react-navigation/native';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ServicesContext} from '@/services/ServicesContext';
import {BannerLayout} from '../BannerLayout';

jest.useFakeTimers();
jest.mock('@react-navigation/native', () => ({useIsFocused: jest.fn()}));

const BANNER = {text: 'Chalk', url: 'https://example.com/chalk', icon: null};
const fetchBanner = jest.fn();
const openUrl = jest.fn(async () => {});
const services = {backend: {fetchBanner}, links: {openUrl}};

const createScreen = () => (
  <ServicesContext value={services}>
    <BannerLayout>
      <Text>Content</Text>
    </BannerLayout>
  </ServicesContext>
);
const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));
const isBannerVisible = () => screen.queryByTestId('banner') !== null;
const hasSlot = () => screen.toJSON().children.length === 2;
const fireTouchEvent = name =>
  fireEvent(screen.getByText('Content'), name, {nativeEvent: {touches: []}});

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  fetchBanner
    .mockReset()
    .mockRejectedValueOnce(new Error('Network request failed'))
    .mockResolvedValue(BANNER);
});

test('collapses the slot on an immediate failure, and retries with backoff', async () => {
  fetchBanner.mockRejectedValueOnce(new Error('Network request failed'));
  await renderAsync(createScreen());
  await advanceTime(14_999);
  expect([fetchBanner.mock.calls.length, isBannerVisible()]).toEqual([
    2,
    false,
  ]);
  await advanceTime(600_000);
  expect([fetchBanner.mock.calls.length, isBannerVisible()]).toEqual([3, true]);
});

test('after a timeout, keeps the blank slot until the screen loses focus', async () => {
  fetchBanner
    .mockReset()
    .mockImplementation(
      () => new Promise((_, reject) => setTimeout(reject, 8000)),
    );
  await renderAsync(createScreen());
  await advanceTime(60_000);
  expect([hasSlot(), isBannerVisible()]).toEqual([true, false]);
  useIsFocused.mockReturnValue(false);
  await screen.rerenderAsync(createScreen());
  expect(hasSlot()).toBe(false);
});

test('defers expanding the slot until 3 s after the last touch', async () => {
  await renderAsync(createScreen());
  fireTouchEvent('touchStart');
  await advanceTime(10_000);
  fireTouchEvent('touchEnd');
  await advanceTime(2999);
  expect(isBannerVisible()).toBe(false);
  await advanceTime(1);
  expect(isBannerVisible()).toBe(true);
});

test('shows a deferred banner when the screen loses focus', async () => {
  await renderAsync(createScreen());
  fireTouchEvent('touchStart');
  await advanceTime(10_000);
  useIsFocused.mockReturnValue(false);
  await screen.rerenderAsync(createScreen());
  expect(isBannerVisible()).toBe(true);
});

test('ignores a press in the first second of the banner', async () => {
  await renderAsync(createScreen());
  await advanceTime(5000);
  fireEvent.press(screen.getByText(BANNER.text));
  expect(openUrl).not.toHaveBeenCalled();
  await advanceTime(1000);
  fireEvent.press(screen.getByText(BANNER.text));
  expect(openUrl).toHaveBeenCalledWith(BANNER.url);
});
