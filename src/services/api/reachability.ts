import { createObservable, type Observable } from '../../utils/observable';
import type { ConnectivityService } from '../device/connectivity';

const FIRST_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 15_000;

/** Tracks whether the device has a network and the server answers on it. */
export interface Reachability {
  isOnline: Observable<boolean>;
  /** Goes offline and probes the server, with backoff, until it answers. */
  reportUnreachable: () => void;
  /** Starts following the device's connectivity, and returns the function that stops. */
  start: () => () => void;
}

export function createReachability(
  connectivity: ConnectivityService,
  probeServer: () => Promise<unknown>,
): Reachability {
  const isOnline = createObservable(true);
  let isStarted = false;
  let hasNetwork = true;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(delayMs: number): void {
    clearTimeout(probeTimer);
    if (!isStarted || !hasNetwork) {
      return;
    }
    probeTimer = setTimeout(() => {
      probeServer().then(
        () => isOnline.setValue(hasNetwork),
        () => scheduleProbe(getNextProbeDelay(delayMs)),
      );
    }, delayMs);
  }

  return {
    isOnline,
    reportUnreachable() {
      if (isOnline.getValue()) {
        isOnline.setValue(false);
        scheduleProbe(FIRST_PROBE_DELAY_MS);
      }
    },
    start() {
      isStarted = true;
      const unsubscribe = connectivity.subscribe(state => {
        hasNetwork = state.isOnline;
        if (!hasNetwork) {
          isOnline.setValue(false);
        }
        if (!isOnline.getValue()) {
          scheduleProbe(0);
        }
      });
      return () => {
        isStarted = false;
        clearTimeout(probeTimer);
        unsubscribe();
      };
    },
  };
}

function getNextProbeDelay(delayMs: number): number {
  return Math.min(
    Math.max(delayMs * 2, FIRST_PROBE_DELAY_MS),
    MAX_PROBE_DELAY_MS,
  );
}
