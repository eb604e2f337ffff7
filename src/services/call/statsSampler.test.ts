import { StatsSampler } from './statsSampler';
import type { StatsEntry, StatsReport } from './webRtc';

function createReport(
  audio: Partial<StatsEntry>,
  pair: Partial<StatsEntry> = {},
): StatsReport {
  return new Map([
    ['transport', { type: 'transport', selectedCandidatePairId: 'selected' }],
    ['unused', { type: 'candidate-pair', currentRoundTripTime: 9 }],
    ['selected', { type: 'candidate-pair', ...pair }],
    ['audio', { type: 'inbound-rtp', kind: 'audio', ...audio }],
  ]);
}

function getLastSample(...reports: StatsReport[]) {
  const sampler = new StatsSampler();
  return reports.map(report => sampler.createSample(report)).at(-1);
}

test('converts the selected pair’s round trip and the audio jitter to milliseconds', () => {
  const report = createReport({ jitter: 0.02 }, { currentRoundTripTime: 0.15 });

  expect(getLastSample(report, report)).toMatchObject({
    roundTripMs: 150,
    jitterMs: 20,
  });
});

test('measures loss from the change in the cumulative counters', () => {
  const sample = getLastSample(
    createReport({ packetsReceived: 1000, packetsLost: 500 }),
    createReport({ packetsReceived: 1090, packetsLost: 510 }),
  );

  expect(sample?.lossRatio).toBe(0.1);
});

test('reports no loss when late packets lower the lost count', () => {
  const sample = getLastSample(
    createReport({ packetsReceived: 100, packetsLost: 5 }),
    createReport({ packetsReceived: 130, packetsLost: 2 }),
  );

  expect(sample?.lossRatio).toBe(0);
});

test('detects that no packet arrived', () => {
  const report = createReport({ packetsReceived: 100 });

  expect(getLastSample(report, report)?.isReceiving).toBe(false);
});

test('leaves missing metrics undefined', () => {
  expect(getLastSample(new Map(), new Map())).toEqual({
    lossRatio: 0,
    isReceiving: false,
  });
});

test('does not count the packets of an outage as loss after it', () => {
  const beforeOutage = createReport({ packetsReceived: 100, packetsLost: 0 });

  const sample = getLastSample(
    beforeOutage,
    beforeOutage,
    createReport({ packetsReceived: 125, packetsLost: 200 }),
    createReport({ packetsReceived: 150, packetsLost: 200 }),
  );

  expect(sample?.lossRatio).toBe(0);
});
