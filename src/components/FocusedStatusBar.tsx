import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Sets the status bar's icon color while its screen is focused. Hidden screens stay mounted. */
export function FocusedStatusBar({
  isOnDarkBackground,
}: {
  isOnDarkBackground: boolean;
}): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar
      barStyle={isOnDarkBackground ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
