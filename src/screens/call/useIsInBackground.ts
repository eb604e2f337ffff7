import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False for `inactive`, iOS's control center or app switcher, where the camera keeps running. */
export function useIsInBackground(): boolean {
  const [status, setStatus] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setStatus);
    return () => subscription.remove();
  }, []);
  return status === 'background';
}
