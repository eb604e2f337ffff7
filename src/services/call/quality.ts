import type { QualityRating } from './types';

/** One measurement of a connection. An undefined metric was not measured. */
export interface QualitySample {
  roundTripMs?: number;
  /** From 0 to 1. */
  lossRatio?: number;
  jitterMs?: number;
  /** The bandwidth available for video, in bits per second. */
  bitrate?: number;
  isReceiving: boolean;
}

const LIMITS = {
  good: { roundTripMs: 200, lossRatio: 0.02, jitterMs: 30, bitrate: 250_000 },
  fair: { roundTripMs: 400, lossRatio: 0.05, jitterMs: 60, bitrate: 80_000 },
};

/** The worst metric decides. */
export function rateQuality(sample: QualitySample): QualityRating {
  if (isWithinLimits(sample, LIMITS.good)) {
    return 'good';
  }
  return isWithinLimits(sample, LIMITS.fair) ? 'fair' : 'poor';
}

function isWithinLimits(
  {
    roundTripMs = 0,
    lossRatio = 0,
    jitterMs = 0,
    bitrate = Infinity,
    isReceiving,
  }: QualitySample,
  limits: typeof LIMITS.good,
): boolean {
  return (
    isReceiving &&
    roundTripMs <= limits.roundTripMs &&
    lossRatio <= limits.lossRatio &&
    jitterMs <= limits.jitterMs &&
    bitrate >= limits.bitrate
  );
}
