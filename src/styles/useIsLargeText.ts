import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Whether the system's text size is too large for text to sit side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
