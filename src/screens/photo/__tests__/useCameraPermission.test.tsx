import {act, renderHookAsync} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {ServicesContext} from '@/services/ServicesContext';
import {useCameraPermission} from '../useCameraPermission';

function renderPermissionHook(requestCamera) {
  const services = {
    permissions: {requestCamera, openDeviceSettings: async () => {}},
  };
  return renderHookAsync(useCameraPermission, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
}

function returnToApp() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  return act(async () => listener('active'));
}

test('repeats the request only on resuming from device settings', async () => {
  const requestCamera = jest
    .fn()
    .mockResolvedValueOnce('blocked')
    .mockResolvedValue('granted');
  const {result} = await renderPermissionHook(requestCamera);
  await returnToApp();
  expect(result.current.cameraPermission).toBe('blocked');

  result.current.openCameraSettings();
  await returnToApp();
  await returnToApp();
  expect(result.current.cameraPermission).toBe('granted');
  expect(requestCamera).toHaveBeenCalledTimes(2);
});

test('maps a failed request to unavailable', async () => {
  const {result} = await renderPermissionHook(
    jest.fn().mockRejectedValue(new Error('No permission handler')),
  );
  expect(result.current.cameraPermission).toBe('unavailable');
});
