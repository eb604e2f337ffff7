import { type QualitySample, rateQuality } from './quality';
import type { QualityRating } from './types';

/** The durations below are counted in samples, which are this far apart. */
export const SAMPLE_INTERVAL_MS = 1_000;

const RATING_WINDOW = 5;
const POOR_COUNT_FOR_SUGGESTION = 3;
const SUGGESTION_COOLDOWN = 60;
// The bandwidth estimate starts at 300 kbit/s and needs this long to find the real value.
const BANDWIDTH_WARM_UP = 10;
const CONGESTED_COUNT_FOR_SUSPENSION = 2;
const INITIAL_SUSPENSION = 15;
const MAX_SUSPENSION = 120;

/** Beyond any of these, video crowds out audio. Jitter rises first, as a queue fills. */
const CONGESTION_LIMITS = { bitrate: 60_000, lossRatio: 0.25, jitterMs: 80 };

export interface VideoActivity {
  /** Whether this side would send video if the network allowed it. */
  hasLocalVideo: boolean;
  isRemoteVideoSuspended: boolean;
}

/**
 * Decides from the samples of a call how to rate it, when to suggest audio only, and when to
 * suspend outgoing video so that audio gets through.
 */
export class QualityMonitor {
  rating: QualityRating | null = null;
  isAudioOnlySuggested = false;

  private recentRatings: QualityRating[] = [];
  private remainingCooldown = 0;
  private videoSampleCount = 0;
  private congestedSampleCount = 0;
  private wasRemoteVideoSuspended = false;
  private remainingSuspension = 0;
  private nextSuspension = INITIAL_SUSPENSION;

  get isVideoSuspended(): boolean {
    return this.remainingSuspension > 0;
  }

  addSample(sample: QualitySample, activity: VideoActivity): void {
    this.updateSuspension(sample, activity);
    const isWarmedUp = this.videoSampleCount > BANDWIDTH_WARM_UP;
    const rating =
      this.isVideoSuspended || activity.isRemoteVideoSuspended
        ? 'poor'
        : rateQuality(isWarmedUp ? sample : { ...sample, bitrate: undefined });
    this.rating = rating;
    this.recentRatings = [...this.recentRatings, rating].slice(-RATING_WINDOW);
    this.updateSuggestion();
  }

  dismissSuggestion(): void {
    this.isAudioOnlySuggested = false;
    this.remainingCooldown = SUGGESTION_COOLDOWN;
  }

  /** Forgets the samples of a connection that was lost, or of video that was turned off. */
  reset(): void {
    this.isAudioOnlySuggested = false;
    this.recentRatings = [];
    this.videoSampleCount = 0;
    this.remainingSuspension = 0;
  }

  private updateSuggestion(): void {
    const poorCount = this.recentRatings.filter(
      rating => rating === 'poor',
    ).length;
    if (this.remainingCooldown > 0) {
      this.remainingCooldown -= 1;
    } else if (this.isAudioOnlySuggested && poorCount === 0) {
      this.dismissSuggestion();
    } else if (poorCount >= POOR_COUNT_FOR_SUGGESTION) {
      this.isAudioOnlySuggested = true;
    }
  }

  // Bandwidth cannot be estimated without sending video, so video resumes on trial, and each
  // trial that fails doubles the wait for the next.
  private updateSuspension(
    sample: QualitySample,
    activity: VideoActivity,
  ): void {
    // Jitter and loss show only at the receiver, whose suspension must also stop the sender.
    const hasRemoteJustSuspended =
      activity.isRemoteVideoSuspended && !this.wasRemoteVideoSuspended;
    this.wasRemoteVideoSuspended = activity.isRemoteVideoSuspended;
    this.congestedSampleCount =
      isCongested(sample) && !this.isVideoSuspended
        ? this.congestedSampleCount + 1
        : 0;

    if (!activity.hasLocalVideo) {
      this.videoSampleCount = 0;
      this.remainingSuspension = 0;
    } else if (this.isVideoSuspended) {
      this.remainingSuspension -= 1;
    } else if (
      hasRemoteJustSuspended ||
      this.congestedSampleCount >= CONGESTED_COUNT_FOR_SUSPENSION
    ) {
      this.videoSampleCount = 0;
      this.remainingSuspension = this.nextSuspension;
      this.nextSuspension = Math.min(this.nextSuspension * 2, MAX_SUSPENSION);
    } else {
      this.videoSampleCount += 1;
      if (this.videoSampleCount > 2 * BANDWIDTH_WARM_UP) {
        this.nextSuspension = INITIAL_SUSPENSION;
      }
    }
  }
}

/** An outage is not congestion: video should be there when the network returns. */
function isCongested({
  bitrate = Infinity,
  lossRatio = 0,
  jitterMs = 0,
  isReceiving,
}: QualitySample): boolean {
  return (
    isReceiving &&
    (bitrate < CONGESTION_LIMITS.bitrate ||
      lossRatio > CONGESTION_LIMITS.lossRatio ||
      jitterMs > CONGESTION_LIMITS.jitterMs)
  );
}
