import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  triggerHaptic: kind => trigger(FEEDBACK_TYPES[kind]),
};
