import Config from 'react-native-config';

import { readNativeConfig } from './config';

jest.mock('react-native-config', () => ({ __esModule: true, default: {} }));

beforeEach(() => {
  Object.assign(Config, { API_URL: 'https://api.example.com', SENTRY_DSN: '' });
});

test('removes the trailing slash of API_URL', () => {
  Object.assign(Config, { API_URL: 'https://api.example.com/' });

  expect(readNativeConfig().apiUrl).toBe('https://api.example.com');
});

test('names API_URL when it is missing', () => {
  Object.assign(Config, { API_URL: undefined });

  expect(readNativeConfig).toThrow('API_URL is not set');
});

test('treats an empty variable as unset', () => {
  expect(readNativeConfig().sentryDsn).toBeUndefined();
});
