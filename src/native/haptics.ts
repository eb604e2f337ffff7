import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type {
  HapticFeedback,
  HapticsService,
} from '../services/device/haptics';

const TYPE_BY_FEEDBACK: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export const nativeHaptics: HapticsService = {
  triggerFeedback: feedback => trigger(TYPE_BY_FEEDBACK[feedback]),
};
