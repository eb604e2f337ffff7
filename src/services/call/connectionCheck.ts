import type { ApiClient } from '../api/client';
import type { ConnectivityState } from '../device/connectivity';
import { rateQuality } from './quality';
import type { QualityRating } from './types';

const PING_COUNT = 5;
const REQUEST_TIMEOUT_MS = 8_000;

export interface ConnectionMeasurement {
  roundTripsMs: number[];
  downloadByteCount: number;
  downloadDurationMs: number;
}

/** Times small requests and one download against the server. Rejects if any of them fails. */
export async function measureConnection(
  api: ApiClient,
): Promise<ConnectionMeasurement> {
  const roundTripsMs: number[] = [];
  for (let index = 0; index < PING_COUNT; index++) {
    const pingStart = Date.now();
    await api.get('/healthz', { timeoutMs: REQUEST_TIMEOUT_MS });
    roundTripsMs.push(Date.now() - pingStart);
  }
  const downloadStart = Date.now();
  const body = await api.get('/connection-check', {
    responseType: 'arraybuffer',
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  return {
    roundTripsMs,
    downloadByteCount: body.byteLength,
    downloadDurationMs: Date.now() - downloadStart,
  };
}

/** Medians keep the handshake of the first request and the radio's wake-up out of the rating. */
export function rateConnection(
  {
    roundTripsMs,
    downloadByteCount,
    downloadDurationMs,
  }: ConnectionMeasurement,
  { cellularGeneration }: ConnectivityState,
): QualityRating {
  if (cellularGeneration === '2g') {
    return 'poor';
  }
  const roundTripMs = findMedian(roundTripsMs);
  const transferMs = Math.max(1, downloadDurationMs - roundTripMs);
  return rateQuality({
    roundTripMs,
    jitterMs: findMedian(
      roundTripsMs.map(value => Math.abs(value - roundTripMs)),
    ),
    bitrate: (downloadByteCount * 8 * 1000) / transferMs,
    isReceiving: true,
  });
}

function findMedian(values: number[]): number {
  return (
    [...values].sort((first, second) => first - second)[
      Math.floor(values.length / 2)
    ] ?? 0
  );
}
