import {Platform} from 'react-native';
import {openSettings, PERMISSIONS, request} from 'react-native-permissions';
import type {Permissions} from '../types';

export const permissions: Permissions = {
  async requestCamera() {
    const status = await request(
      Platform.OS === 'android'
        ? PERMISSIONS.ANDROID.CAMERA
        : PERMISSIONS.IOS.CAMERA,
    );
    return status === 'limited' ? 'granted' : status;
  },
  openDeviceSettings: () => openSettings('application'),
};
