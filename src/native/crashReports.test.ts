import * as Sentry from '@sentry/react-native';

import { startCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';
const SENTINEL = 'sentinel-health-data';
const stacktrace = { frames: [{ function: 'signOutcome', lineno: 12 }] };
const event: Sentry.ErrorEvent = {
  type: undefined,
  message: SENTINEL,
  user: { id: 'user-id', username: SENTINEL },
  breadcrumbs: [{ message: SENTINEL }],
  extra: { body: SENTINEL },
  tags: { query: SENTINEL },
  request: { url: SENTINEL },
  contexts: { response: { body: SENTINEL }, device: { name: SENTINEL } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: SENTINEL,
        stacktrace,
        mechanism: { type: 'onerror', data: { input: SENTINEL } },
      },
    ],
  },
};

async function getSentEvent(): Promise<Sentry.ErrorEvent | null | undefined> {
  startCrashReports(DSN);
  return jest.mocked(Sentry.init).mock.lastCall?.[0].beforeSend?.(event, {});
}

beforeEach(() => jest.mocked(Sentry.init).mockClear());

test('does not start Sentry without a DSN', () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends no health data', async () => {
  expect(JSON.stringify(await getSentEvent())).not.toContain(SENTINEL);
});

test('sends the user id, the error type and the stack trace', async () => {
  expect(await getSentEvent()).toMatchObject({
    user: { id: 'user-id' },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});

test('records no breadcrumbs, which native crashes would carry', () => {
  startCrashReports(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0 }),
  );
});

test('clears the user at sign-out', () => {
  startCrashReports(DSN).setUserId(null);

  expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
});
