import type { Page } from '@playwright/test';

export const LICENSE_LINES = [
  'Sample license',
  'Mona Hassan',
  'Cardiology',
  'No. 184203',
];

export const RECEIPT_LINES = [
  'Sample receipt',
  'Transfer complete',
  'EGP 450',
  'From 01012345678',
];

/** Draws a JPEG of a paper whose heading is the first of `lines`. */
export async function drawSampleDocument(
  page: Page,
  lines: string[],
): Promise<Buffer> {
  const dataUrl = await page.evaluate(([heading = '', ...bodyLines]) => {
    const canvas = document.createElement('canvas');
    canvas.width = 720;
    canvas.height = 480;
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('canvas.getContext("2d") returned null');
    }
    context.fillStyle = '#fbf8f0';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = '#2b3a67';
    context.fillRect(0, 0, canvas.width, 120);
    context.font = '44px sans-serif';
    bodyLines.forEach((line, index) =>
      context.fillText(line, 48, 220 + index * 90),
    );
    context.fillStyle = '#ffffff';
    context.fillText(heading, 48, 76);
    return canvas.toDataURL('image/jpeg');
  }, lines);
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}
