import { createServerClock } from './serverClock';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-10T12:05:00Z') }),
);
afterEach(() => jest.useRealTimers());

test("follows the server when the device's clock is five minutes fast", () => {
  const clock = createServerClock();

  clock.synchronize('2027-01-10T14:00:00+02:00');
  jest.advanceTimersByTime(30_000);

  expect(clock.getNow()).toBe(Date.parse('2027-01-10T12:00:30Z'));
});

test('ignores a difference that latency explains', () => {
  const clock = createServerClock();

  clock.synchronize('2027-01-10T14:04:59.700+02:00');

  expect(clock.offsetMs.getValue()).toBe(0);
});

test('ignores a malformed server time', () => {
  const clock = createServerClock();

  clock.synchronize('soon');

  expect(clock.getNow()).toBe(Date.now());
});
