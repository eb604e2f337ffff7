import 'react-native-gesture-handler/jestSetup';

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
