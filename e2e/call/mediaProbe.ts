import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';

declare global {
  interface Window {
    mediaProbe: {
      connections: RTCPeerConnection[];
      /** `performance.now()` of the latest click, and of the first decoded remote frame. */
      clickTime?: number;
      firstFrameTime?: number;
    };
  }
  /** Chromium's reader of a track's frames. */
  class MediaStreamTrackProcessor {
    constructor(options: { track: MediaStreamTrack });
    readable: ReadableStream<VideoFrame>;
  }
}

/** What a page's newest peer connection has received so far. */
export interface ReceivedMedia {
  audioBytes: number;
  audioPackets: number;
  lostAudioPackets: number;
  videoBytes: number;
  videoFrames: number;
  roundTripMs: number;
  localCandidateType: string;
}

/** Records the page's peer connections. Call it before the page loads. */
export async function installMediaProbe(
  page: Page,
  iceTransportPolicy: RTCIceTransportPolicy = 'all',
): Promise<void> {
  await page.addInitScript(policy => {
    const probe: Window['mediaProbe'] = { connections: [] };
    window.mediaProbe = probe;
    window.addEventListener(
      'click',
      () => (probe.clickTime = performance.now()),
      true,
    );
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy: policy });
        probe.connections.push(this);
        this.addEventListener('track', async event => {
          if (event.track.kind === 'video') {
            const track = event.track.clone();
            const { value: frame } = await new MediaStreamTrackProcessor({
              track,
            }).readable
              .getReader()
              .read();
            probe.firstFrameTime ??= frame && performance.now();
            frame?.close();
            track.stop();
          }
        });
      }
    };
  }, iceTransportPolicy);
}

export function getReceivedMedia(page: Page): Promise<ReceivedMedia> {
  return page.evaluate(async () => {
    const report = await window.mediaProbe.connections.at(-1)?.getStats();
    const entries = [...(report?.values() ?? [])];
    const inbound = entries.filter(entry => entry.type === 'inbound-rtp');
    const audio = inbound.find(entry => entry.kind === 'audio');
    const video = inbound.find(entry => entry.kind === 'video');
    const transport = entries.find(entry => entry.type === 'transport');
    const pair = report?.get(transport?.selectedCandidatePairId);
    return {
      audioBytes: audio?.bytesReceived ?? 0,
      audioPackets: audio?.packetsReceived ?? 0,
      lostAudioPackets: audio?.packetsLost ?? 0,
      videoBytes: video?.bytesReceived ?? 0,
      videoFrames: video?.framesDecoded ?? 0,
      roundTripMs: (pair?.currentRoundTripTime ?? 0) * 1000,
      localCandidateType:
        report?.get(pair?.localCandidateId)?.candidateType ?? '',
    };
  });
}

const MEDIA_TIMEOUT_MS = 60_000;
const PROGRESS_AUDIO_PACKET_COUNT = 25;
const PROGRESS_VIDEO_FRAME_COUNT = 3;

/** Waits until each page has received new audio and decoded new video frames. */
export async function expectAudioAndVideo(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    await expectProgress(
      page,
      (before, after) =>
        after.videoFrames >= before.videoFrames + PROGRESS_VIDEO_FRAME_COUNT,
    );
  }
}

/** Waits until each page has received about a second of audio without one byte of video. */
export async function expectAudioOnly(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    await expectProgress(
      page,
      (before, after) => after.videoBytes === before.videoBytes,
    );
  }
}

/** Retries until `isVideoAsExpected` holds across a stretch in which audio arrived. */
async function expectProgress(
  page: Page,
  isVideoAsExpected: (before: ReceivedMedia, after: ReceivedMedia) => boolean,
): Promise<void> {
  await expect(async () => {
    const before = await getReceivedMedia(page);
    await expect
      .poll(async () => (await getReceivedMedia(page)).audioPackets, {
        timeout: MEDIA_TIMEOUT_MS / 4,
      })
      .toBeGreaterThan(before.audioPackets + PROGRESS_AUDIO_PACKET_COUNT);
    const after = await getReceivedMedia(page);
    expect(
      isVideoAsExpected(before, after),
      JSON.stringify({ before, after }),
    ).toBe(true);
  }).toPass({ timeout: MEDIA_TIMEOUT_MS });
}
