import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useIosAnnouncement } from './useIosAnnouncement';

test('queues a message for VoiceOver', async () => {
  await renderHook(() => useIosAnnouncement('Name: required'));

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Name: required', { queue: true });
});
