import type { QualitySample } from './quality';
import { QualityMonitor } from './qualityMonitor';

const GOOD: QualitySample = {
  roundTripMs: 50,
  bitrate: 900_000,
  isReceiving: true,
};
const POOR: QualitySample = { ...GOOD, roundTripMs: 700 };
const NARROW: QualitySample = { ...GOOD, bitrate: 70_000 };
const CONGESTED: QualitySample = { ...GOOD, bitrate: 30_000, lossRatio: 0.5 };

let monitor: QualityMonitor;

function addSamples(samples: QualitySample[], hasLocalVideo = true) {
  samples.forEach(sample =>
    monitor.addSample(sample, { hasLocalVideo, isRemoteVideoSuspended: false }),
  );
}

const repeatSample = (sample: QualitySample, count: number) =>
  Array<QualitySample>(count).fill(sample);

function countSuspendedSamples() {
  let count = 0;
  for (; monitor.isVideoSuspended; count++) {
    addSamples([GOOD]);
  }
  return count;
}

beforeEach(() => {
  monitor = new QualityMonitor();
});

test('suggests audio only after 3 poor samples of 5', () => {
  addSamples([POOR, GOOD, POOR, GOOD]);
  expect(monitor.isAudioOnlySuggested).toBe(false);

  addSamples([POOR]);

  expect(monitor.isAudioOnlySuggested).toBe(true);
});

test('does not suggest it again for 60 seconds', () => {
  addSamples(repeatSample(POOR, 3));
  monitor.dismissSuggestion();
  addSamples(repeatSample(POOR, 60));
  expect(monitor.isAudioOnlySuggested).toBe(false);

  addSamples([POOR]);

  expect(monitor.isAudioOnlySuggested).toBe(true);
});

test('withdraws the suggestion when the connection recovers', () => {
  addSamples([...repeatSample(POOR, 3), ...repeatSample(GOOD, 5)]);

  expect(monitor.isAudioOnlySuggested).toBe(false);
});

test('leaves the bandwidth estimate out of the rating for the first 10 seconds', () => {
  addSamples(repeatSample(NARROW, 10));
  expect(monitor.rating).toBe('good');

  addSamples([NARROW]);

  expect(monitor.rating).toBe('poor');
});

test('leaves the bandwidth estimate out of the rating without video', () => {
  addSamples(repeatSample(NARROW, 30), false);

  expect(monitor.rating).toBe('good');
});

test('rates the call poor while the other side’s video is suspended', () => {
  monitor.addSample(GOOD, {
    hasLocalVideo: true,
    isRemoteVideoSuspended: true,
  });

  expect(monitor.rating).toBe('poor');
});

test('doubles the suspension of video after each failed trial, up to 2 minutes', () => {
  const suspensions = Array.from({ length: 5 }, () => {
    while (!monitor.isVideoSuspended) {
      addSamples([CONGESTED]);
    }
    return countSuspendedSamples();
  });

  expect(suspensions).toEqual([15, 30, 60, 120, 120]);
});

test.each([{ bitrate: 50_000 }, { lossRatio: 0.3 }, { jitterMs: 90 }])(
  'suspends video on the second sample with %j',
  metrics => {
    addSamples([{ ...GOOD, ...metrics }]);
    expect(monitor.isVideoSuspended).toBe(false);

    addSamples([{ ...GOOD, ...metrics }]);

    expect(monitor.isVideoSuspended).toBe(true);
  },
);

test('suspends video when the other side does', () => {
  monitor.addSample(GOOD, {
    hasLocalVideo: true,
    isRemoteVideoSuspended: true,
  });

  expect(monitor.isVideoSuspended).toBe(true);
});

test('does not suspend video for an outage', () => {
  addSamples(repeatSample({ ...CONGESTED, isReceiving: false }, 8));

  expect(monitor.isVideoSuspended).toBe(false);
});
