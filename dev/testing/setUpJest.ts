import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

// Flow tests wait for a real server, also on a slow machine.
configure({ asyncUtilTimeout: 20_000 });

// The query cache's timers outlive an unmounted app: 5 minutes for an unused image, and 1 second for
// the offline cache's throttle. Unreferenced, they do not keep a Jest worker from exiting.
timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});
