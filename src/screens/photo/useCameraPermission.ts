import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '@/services/ServicesContext';
import type {CameraPermission} from '@/services/types';
import {useOpenDeviceSettings} from '@/features/external-links/useOpenDeviceSettings';

/** Requests the permission on mount. `cameraPermission` is null until that request resolves. */
export function useCameraPermission() {
  const {permissions} = useServices();
  const openDeviceSettings = useOpenDeviceSettings();
  const [cameraPermission, setCameraPermission] =
    useState<CameraPermission | null>(null);
  const hasOpenedSettings = useRef(false);

  const requestCamera = useCallback(() => {
    permissions
      .requestCamera()
      .then(setCameraPermission, () => setCameraPermission('unavailable'));
  }, [permissions]);

  useEffect(() => {
    requestCamera();
    // On Android a request itself pauses the app, so a request on every resume would loop.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && hasOpenedSettings.current) {
        hasOpenedSettings.current = false;
        requestCamera();
      }
    });
    return () => subscription.remove();
  }, [requestCamera]);

  function openCameraSettings() {
    hasOpenedSettings.current = true;
    openDeviceSettings();
  }

  return {cameraPermission, requestCamera, openCameraSettings};
}
