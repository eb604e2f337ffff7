import { trigger } from 'react-native-haptic-feedback';

import { nativeHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: { notificationSuccess: 'notificationSuccess' },
  trigger: jest.fn(),
}));

test("plays the system's pattern for a success", () => {
  nativeHaptics.triggerFeedback('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
