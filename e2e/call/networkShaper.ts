import type { Page } from '@playwright/test';

interface LinkCondition {
  /** In each direction. */
  kilobitsPerSecond?: number;
  lossPercent?: number;
  /** Added to the round trip. */
  delayMs?: number;
  isOffline?: boolean;
}

export type ShapeNetwork = (condition: LinkCondition) => Promise<void>;

const UNLIMITED_KILOBITS_PER_SECOND = 100_000;
const QUEUE_PACKET_COUNT = 50;

/** Chromium shapes only the peer connections that are created after the first condition is set. */
export async function createNetworkShaper(page: Page): Promise<ShapeNetwork> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');

  const shapeNetwork: ShapeNetwork = async ({
    kilobitsPerSecond = UNLIMITED_KILOBITS_PER_SECOND,
    lossPercent = 0,
    delayMs = 0,
    isOffline = false,
  }) => {
    const bytesPerSecond = (kilobitsPerSecond * 1000) / 8;
    await session.send('Network.emulateNetworkConditions', {
      offline: isOffline,
      latency: delayMs,
      downloadThroughput: bytesPerSecond,
      uploadThroughput: bytesPerSecond,
      packetLoss: isOffline ? 100 : lossPercent,
      packetQueueLength: QUEUE_PACKET_COUNT,
    });
  };
  await shapeNetwork({});
  return shapeNetwork;
}
