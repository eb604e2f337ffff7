import type { QualitySample } from './quality';
import type { StatsEntry, StatsReport } from './webRtc';

// One second holds only 25 audio packets, so a single lost one would read as 4%.
const LOSS_WINDOW_REPORT_COUNT = 4;

interface PacketCounts {
  received: number;
  lost: number;
}

/** Turns successive `getStats` reports of one peer connection into quality samples. */
export class StatsSampler {
  private history: PacketCounts[] = [];
  private wasReceiving = true;

  /** Returns null for the first report, which is the baseline of the cumulative counters. */
  createSample(report: StatsReport): QualitySample | null {
    const entries = [...report.values()];
    const inbound = entries.filter(entry => entry.type === 'inbound-rtp');
    const audio = inbound.find(entry => entry.kind === 'audio');
    const pairId = entries.find(
      entry => entry.type === 'transport',
    )?.selectedCandidatePairId;
    const pair = pairId === undefined ? undefined : report.get(pairId);

    const counts = countPackets(inbound);
    const oldest = this.history.at(0);
    const previous = this.history.at(-1);
    this.history = [...this.history, counts].slice(-LOSS_WINDOW_REPORT_COUNT);
    if (!oldest || !previous) {
      return null;
    }

    const isReceiving = counts.received > previous.received;
    if (!this.wasReceiving) {
      // The packets of an outage count as lost only now, and say nothing about the present path.
      this.history = [counts];
    }
    const lossRatio = this.wasReceiving
      ? calculateLossRatio(oldest, counts)
      : undefined;
    this.wasReceiving = isReceiving;

    return {
      roundTripMs: convertToMs(pair?.currentRoundTripTime),
      lossRatio,
      jitterMs: convertToMs(audio?.jitter),
      bitrate: pair?.availableOutgoingBitrate,
      isReceiving,
    };
  }
}

function countPackets(entries: StatsEntry[]): PacketCounts {
  return entries.reduce(
    (total, entry) => ({
      received: total.received + (entry.packetsReceived ?? 0),
      lost: total.lost + (entry.packetsLost ?? 0),
    }),
    { received: 0, lost: 0 },
  );
}

function calculateLossRatio(from: PacketCounts, to: PacketCounts): number {
  const lostCount = to.lost - from.lost;
  const receivedCount = to.received - from.received;
  return lostCount > 0 ? lostCount / (lostCount + receivedCount) : 0;
}

function convertToMs(seconds: number | undefined): number | undefined {
  return seconds === undefined ? undefined : seconds * 1000;
}
