import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the installed Chromium with a synthetic camera and microphone. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--disable-quic',
      '--disable-gpu',
      '--font-render-hinting=none',
    ],
  };
}

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
