import type { Schemas } from '../api/types';
import type { OutgoingMedia, PeerLink } from './peerLink';
import type { PeerLinkFactory } from './peerLinkFactory';
import { TaskQueue } from './taskQueue';
import type { IceCandidate, MediaStream, StatsReport } from './webRtc';

/** How long a signal may stay unanswered before it is sent again. */
export const SIGNAL_TIMEOUT_MS = 4_000;
/** How long a completed negotiation may take to connect before another starts. */
export const CONNECT_TIMEOUT_MS = 12_000;

export type Signal = Omit<
  Schemas['CallSignal'],
  'call_channel' | 'connection_id' | 'recipient_connection_id'
>;

export interface NegotiatorOptions {
  linkFactory: PeerLinkFactory;
  sendSignal(signal: Signal): void;
  getOutgoingMedia(): OutgoingMedia;
  /** Called when `isConnected` or `remoteStream` changes. */
  onChange(): void;
}

/**
 * Keeps a media connection to one remote device. Signals can be lost, repeated or reordered, so
 * each names its offer, and what was sent for the current offer can be sent again.
 * `Offerer` and `Answerer` are the two sides.
 */
export abstract class Negotiator {
  isConnected = false;
  remoteStream: MediaStream | null = null;

  protected link: PeerLink | null = null;
  protected generation = 0;
  protected offerNumber = 0;
  /** Whether both descriptions of the current offer are applied. */
  protected isNegotiated = false;

  private sentSignals: Signal[] = [];
  private pendingCandidates: Signal[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;
  // A failed step, such as malformed SDP, is left to the retry timer.
  private readonly queue = new TaskQueue(() => {});

  constructor(private readonly options: NegotiatorOptions) {}

  abstract start(): void;
  /** Looks for a new network path. Media keeps flowing on the old one for as long as it works. */
  abstract restart(): void;
  protected abstract processSignal(signal: Signal): Promise<void>;
  protected abstract handleTimeout(): void;

  /** Candidates bypass the queue, so that ICE never waits for a track to be attached. */
  handleSignal(signal: Signal): void {
    if (signal.type === 'candidate') {
      this.pendingCandidates.push(signal);
      this.addPendingCandidates();
    } else {
      this.enqueue(() => this.processSignal(signal));
    }
  }

  updateOutgoingMedia(): void {
    this.enqueue(async () =>
      this.link?.setOutgoingMedia(this.options.getOutgoingMedia()),
    );
  }

  async getStats(): Promise<StatsReport | undefined> {
    return this.link?.getStats();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.link?.close();
  }

  protected enqueue(task: () => Promise<void>): void {
    this.queue.enqueue(async () => {
      if (!this.isClosed) {
        await task();
      }
    });
  }

  protected replaceLink(generation: number): PeerLink {
    this.link?.close();
    this.generation = generation;
    this.link = this.options.linkFactory.createLink();
    this.link.subscribe({
      onDescription: ({ type, sdp }) => this.sendSignal({ type, sdp }),
      onCandidate: candidate => this.sendCandidate(candidate),
      onConnectedChange: isConnected => this.handleConnectedChange(isConnected),
      onRemoteStream: stream => {
        this.remoteStream = stream;
        this.options.onChange();
      },
    });
    this.isConnected = false;
    this.remoteStream = null;
    this.options.onChange();
    return this.link;
  }

  protected beginNegotiation(offerNumber: number): void {
    this.offerNumber = offerNumber;
    this.isNegotiated = false;
    this.sentSignals = [];
    this.startRetryTimer(SIGNAL_TIMEOUT_MS);
  }

  protected completeNegotiation(): void {
    this.isNegotiated = true;
    this.startRetryTimer(CONNECT_TIMEOUT_MS);
    this.addPendingCandidates();
    this.updateOutgoingMedia();
  }

  protected sendSignal(
    content: Omit<Signal, 'generation' | 'offer_number'>,
  ): void {
    const signal = {
      ...content,
      generation: this.generation,
      offer_number: this.offerNumber,
    };
    if (signal.type !== 'restart_request') {
      this.sentSignals.push(signal);
    }
    this.options.sendSignal(signal);
  }

  protected resendSignals(): void {
    this.sentSignals.forEach(signal => this.options.sendSignal(signal));
  }

  protected startRetryTimer(timeoutMs: number): void {
    clearTimeout(this.retryTimer);
    if (this.isClosed) {
      return;
    }
    this.retryTimer = setTimeout(() => {
      if (!this.isConnected || !this.isNegotiated) {
        this.handleTimeout();
      }
    }, timeoutMs);
  }

  protected handleConnectedChange(isConnected: boolean): void {
    if (isConnected === this.isConnected) {
      return;
    }
    this.isConnected = isConnected;
    this.options.onChange();
    if (!isConnected) {
      this.restart();
    }
  }

  private sendCandidate({ candidate, sdpMLineIndex }: IceCandidate): void {
    this.sendSignal({
      type: 'candidate',
      candidate: { candidate, sdp_m_line_index: sdpMLineIndex ?? 0 },
    });
  }

  /** Adds the current offer's candidates, keeps those of later offers and drops the rest. */
  private addPendingCandidates(): void {
    if (this.isClosed || !this.isNegotiated) {
      return;
    }
    const signals = this.pendingCandidates;
    this.pendingCandidates = signals.filter(
      signal => signal.offer_number > this.offerNumber,
    );
    for (const { candidate, offer_number: offerNumber } of signals) {
      if (candidate && offerNumber === this.offerNumber) {
        this.link
          ?.addCandidate({
            candidate: candidate.candidate,
            sdpMLineIndex: candidate.sdp_m_line_index,
          })
          // ICE continues with the other candidates.
          .catch(() => {});
      }
    }
  }
}
