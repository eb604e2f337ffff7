import { rateQuality } from './quality';

test.each([
  [{ roundTripMs: 200, lossRatio: 0.02, jitterMs: 30 }, 'good'],
  [{ roundTripMs: 201 }, 'fair'],
  [{ lossRatio: 0.05 }, 'fair'],
  [{ jitterMs: 60 }, 'fair'],
  [{ roundTripMs: 401 }, 'poor'],
  [{ roundTripMs: 20, lossRatio: 0.06 }, 'poor'],
  [{ jitterMs: 61 }, 'poor'],
  [{ bitrate: 175_000 }, 'fair'],
  [{ bitrate: 60_000 }, 'poor'],
  [{ isReceiving: false }, 'poor'],
  [{}, 'good'],
])('rates %j as %s', (metrics, expected) => {
  expect(rateQuality({ isReceiving: true, ...metrics })).toBe(expected);
});
