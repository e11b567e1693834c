import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticKind, Haptics } from '../types';

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
};

export const haptics: Haptics = {
  // Without the option, Android's silent mode suppresses the confirmation of a scan.
  triggerFeedback: kind => trigger(FEEDBACK_TYPES[kind], { ignoreAndroidSystemSettings: true }),
};
