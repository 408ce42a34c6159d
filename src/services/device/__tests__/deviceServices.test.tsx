import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {AccessibilityInfo, AppState, Linking, Platform} from 'react-native';
import {getVersion, isEmulatorSync} from 'react-native-device-info';
import {trigger} from 'react-native-haptic-feedback';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {getLocales} from 'react-native-localize';
import {openSettings, request} from 'react-native-permissions';
import Share from 'react-native-share';
import {MAX_PHOTO_SIDE_PIXELS} from '@/vision/image/photoLimits';
import {getBackendUrl} from '../backendUrl';
import {createDeviceServices} from '../deviceServices';

function createServices(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceServices();
}

/** Subscribes to `source`, emits `payloads` from the native `emitter`, unsubscribes and returns the received values. */
function collectEvents(source, emitter, eventName, payloads) {
  const values = [];
  const unsubscribe = source.subscribe(value => values.push(value));
  const {calls, results} = emitter.addEventListener.mock;
  const [, listener] = calls.find(([name]) => name === eventName);
  payloads.forEach(payload => listener(payload));
  unsubscribe();
  expect(results[0].value.remove).toHaveBeenCalled();
  return values;
}

beforeEach(() => jest.clearAllMocks());

test('storage uses the database named caromline', async () => {
  const {storage} = createServices();
  await storage.setMany({first: '1', second: '2'});
  await storage.removeMany(['first']);

  expect(await storage.getItem('second')).toBe('2');
  expect(await createAsyncStorage('caromline').getAllKeys()).toEqual([
    'second',
  ]);
});

test.each([
  ['links.example.com', false, 'ios', false, 'https://links.example.com'],
  ['links.example.com', true, 'android', true, 'https://links.example.com'],
  [undefined, false, 'android', true, null],
  ['', false, 'ios', false, null],
  [undefined, true, 'ios', true, 'http://localhost:4180'],
  [undefined, true, 'android', false, 'http://localhost:4180'],
  [undefined, true, 'android', true, 'http://10.0.2.2:4180'],
])(
  'backend host %p, debug %p, %s, emulator %p resolves to %p',
  (host, isDebugBuild, platform, isEmulator, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);
    isEmulatorSync.mockReturnValue(isEmulator);
    expect(getBackendUrl(host, isDebugBuild)).toBe(expectedUrl);
  },
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'connection state %p is online: %p, with no probe',
  async (isConnected, expected) => {
    NetInfo.refresh.mockResolvedValueOnce({
      isConnected,
      isInternetReachable: false,
    });

    expect(await createServices().network.isOnline()).toBe(expected);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  },
);

describe.each([
  ['takePhoto', launchCamera],
  ['choosePhoto', launchImageLibrary],
])('%s', (methodName, launchPicker) => {
  function pickPhoto(response) {
    launchPicker.mockResolvedValueOnce(response);
    return createServices().photoPicker[methodName]();
  }

  test('returns a scaled-down, re-encoded file', async () => {
    expect(await pickPhoto({assets: [{base64: 'AAAA'}]})).toBe('AAAA');
    const [options] = launchPicker.mock.lastCall;
    expect(options).toMatchObject({
      maxWidth: MAX_PHOTO_SIDE_PIXELS,
      maxHeight: MAX_PHOTO_SIDE_PIXELS,
      includeBase64: true,
    });
    expect(options.quality).toBeLessThan(1);
  });

  test('returns null when the user cancels', async () => {
    expect(await pickPhoto({didCancel: true})).toBeNull();
  });

  test("rejects with the picker's error code", async () => {
    await expect(pickPhoto({errorCode: 'camera_unavailable'})).rejects.toThrow(
      'camera_unavailable',
    );
  });
});

test.each([
  ['ios', 'ios.permission.CAMERA', 'blocked'],
  ['android', 'android.permission.CAMERA', 'denied'],
])('%s requests %s', async (platform, permission, status) => {
  request.mockResolvedValueOnce(status);
  expect(await createServices(platform).permissions.requestCamera()).toBe(
    status,
  );
  expect(request).toHaveBeenCalledWith(permission);
});

test("device settings open on the app's page", async () => {
  await createServices().permissions.openDeviceSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});

test('a message alone is shared as text, and dismissal is not an error', async () => {
  await createServices().shareSheet.shareContent({message: 'link'});
  expect(Share.open).toHaveBeenCalledWith({
    message: 'link',
    failOnCancel: false,
  });
});

test.each([
  ['ios', /^caromline-\d+\.png$/],
  ['android', /^caromline-\d+$/],
])('%s shares a picture as a file', async (platform, filenamePattern) => {
  await createServices(platform).shareSheet.shareContent({
    message: 'link',
    pngBase64: 'AAAA',
  });
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    message: 'link',
    url: 'data:image/png;base64,AAAA',
    filename: expect.stringMatching(filenamePattern),
    useInternalStorage: true,
  });
});

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('the %s haptic is %s', (kind, feedbackType) => {
  createServices().haptics.triggerHaptic(kind);
  expect(trigger).toHaveBeenCalledWith(feedbackType);
});

test.each([
  ['ios', 'isDarkerSystemColorsEnabled', 'darkerSystemColorsChanged'],
  ['android', 'isHighTextContrastEnabled', 'highTextContrastChanged'],
])(
  'high contrast on %s follows %s',
  async (platform, methodName, eventName) => {
    const {highContrast} = createServices(platform);
    AccessibilityInfo[methodName].mockResolvedValueOnce(true);

    expect(await highContrast.getValue()).toBe(true);
    expect(
      collectEvents(highContrast, AccessibilityInfo, eventName, [false]),
    ).toEqual([false]);
  },
);

test('the languages are read again on returning to the foreground', async () => {
  const {languageTags} = createServices();
  getLocales.mockReturnValue([{languageTag: 'ko-KR'}, {languageTag: 'en-US'}]);
  expect(await languageTags.getValue()).toEqual(['ko-KR', 'en-US']);

  getLocales.mockReturnValue([{languageTag: 'vi-VN'}]);
  expect(
    collectEvents(languageTags, AppState, 'change', ['background', 'active']),
  ).toEqual([['vi-VN']]);
});

test('links pass through unchanged', async () => {
  const {links} = createServices();
  const url = 'caromline://layout/abc?source=chat';
  Linking.getInitialURL.mockResolvedValueOnce(url);

  expect(await links.getInitialUrl()).toBe(url);
  expect(collectEvents(links, Linking, 'url', [{url}])).toEqual([url]);
  await links.openUrl(url);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('the app version comes from the native project', () => {
  getVersion.mockReturnValueOnce('2.3.4');
  expect(createServices().appVersion).toBe('2.3.4');
});
