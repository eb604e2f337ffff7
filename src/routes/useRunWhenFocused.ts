import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that runs `action` once this screen is the top one: now, or when the user
 * returns to it. Use it to navigate after a request, because `goBack`, `replace` and `reset` would
 * close a screen that a notification has opened in the meantime.
 */
export function useRunWhenFocused(): (action: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    action => {
      if (navigation.isFocused()) {
        action();
        return;
      }
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        action();
      });
    },
    [navigation],
  );
}
