import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const nativeHaptics: Haptics = {
  triggerFeedback: (feedback) => trigger(FEEDBACK_TYPES[feedback]),
};
