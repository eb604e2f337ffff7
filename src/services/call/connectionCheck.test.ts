import type { ConnectivityState } from '../device/connectivity';
import { type ConnectionMeasurement, rateConnection } from './connectionCheck';

const WIFI: ConnectivityState = {
  isOnline: true,
  connectionType: 'wifi',
  cellularGeneration: null,
};
const FAST: ConnectionMeasurement = {
  roundTripsMs: [60, 50, 55, 52, 58],
  downloadByteCount: 65_536,
  downloadDurationMs: 200,
};

test('ignores one slow request, such as the first handshake', () => {
  expect(
    rateConnection({ ...FAST, roundTripsMs: [900, 50, 55, 52, 58] }, WIFI),
  ).toBe('good');
});

test('rates a long round trip as poor', () => {
  const measurement = {
    ...FAST,
    roundTripsMs: [500, 510, 505, 495, 500],
    downloadDurationMs: 900,
  };

  expect(rateConnection(measurement, WIFI)).toBe('poor');
});

test('rates a download too slow for video as poor', () => {
  expect(rateConnection({ ...FAST, downloadDurationMs: 7_500 }, WIFI)).toBe(
    'poor',
  );
});

test('rates 2G as poor whatever was measured', () => {
  expect(
    rateConnection(FAST, {
      isOnline: true,
      connectionType: 'cellular',
      cellularGeneration: '2g',
    }),
  ).toBe('poor');
});
