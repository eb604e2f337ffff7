import { Answerer } from './answerer';
import type { Negotiator, NegotiatorOptions } from './negotiator';
import { Offerer } from './offerer';
import {
  QualityMonitor,
  SAMPLE_INTERVAL_MS,
  type VideoActivity,
} from './qualityMonitor';
import { StatsSampler } from './statsSampler';

// ICE itself takes over 5 seconds to report a dead path.
const SILENT_SAMPLE_COUNT_FOR_OUTAGE = 2;

interface MediaConnectionOptions extends NegotiatorOptions {
  isOfferer: boolean;
  remoteConnectionId: string;
  getVideoActivity(): VideoActivity;
}

/** The media between this device and one remote device, with its measured quality. */
export class MediaConnection {
  readonly remoteConnectionId: string;
  readonly negotiator: Negotiator;
  readonly monitor = new QualityMonitor();
  hasEverConnected = false;

  private readonly sampleTimer: ReturnType<typeof setInterval>;
  private sampler = new StatsSampler();
  private silentSampleCount = 0;

  constructor(private readonly options: MediaConnectionOptions) {
    const Side = options.isOfferer ? Offerer : Answerer;
    this.remoteConnectionId = options.remoteConnectionId;
    this.negotiator = new Side({
      ...options,
      onChange: () => this.handleNegotiatorChange(),
    });
    this.negotiator.start();
    this.sampleTimer = setInterval(
      () => void this.takeSample(),
      SAMPLE_INTERVAL_MS,
    );
  }

  /** Whether media that once flowed has stopped arriving. */
  get isInterrupted(): boolean {
    return this.negotiator.isConnected
      ? this.silentSampleCount >= SILENT_SAMPLE_COUNT_FOR_OUTAGE
      : this.hasEverConnected;
  }

  /** A socket that reconnects may be on a new network, so media that has stopped moves at once. */
  restartIfStalled(): void {
    if (!this.negotiator.isConnected || this.silentSampleCount > 0) {
      this.negotiator.restart();
    }
  }

  close(): void {
    clearInterval(this.sampleTimer);
    this.negotiator.close();
  }

  private handleNegotiatorChange(): void {
    if (this.negotiator.isConnected) {
      this.hasEverConnected = true;
    } else {
      this.sampler = new StatsSampler();
      this.silentSampleCount = 0;
      // Congestion can itself disconnect ICE, and video would then cause it again.
      if (!this.monitor.isVideoSuspended) {
        this.monitor.reset();
      }
    }
    this.options.onChange();
  }

  private async takeSample(): Promise<void> {
    // `getStats` rejects when the connection closes meanwhile.
    const report = await this.negotiator.getStats().catch(() => undefined);
    if (!report || !this.negotiator.isConnected) {
      return;
    }
    const sample = this.sampler.createSample(report);
    if (sample) {
      this.silentSampleCount = sample.isReceiving
        ? 0
        : this.silentSampleCount + 1;
      if (this.silentSampleCount === SILENT_SAMPLE_COUNT_FOR_OUTAGE) {
        this.negotiator.restart();
      }
      this.monitor.addSample(sample, this.options.getVideoActivity());
      this.options.onChange();
    }
  }
}
