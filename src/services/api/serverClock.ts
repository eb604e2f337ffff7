import { createObservable, type Observable } from '../../utils/observable';

/** A smaller difference is the latency of a response, not a change of either clock. */
const OFFSET_TOLERANCE_MS = 1000;

export interface ServerClock {
  /** Server time in epoch milliseconds. Before the first response it is the device's time. */
  getNow: () => number;
  /** Server time minus device time, in milliseconds. */
  offsetMs: Observable<number>;
  synchronize: (serverTime: string) => void;
}

export function createServerClock(): ServerClock {
  const offsetMs = createObservable(0);

  return {
    offsetMs,
    getNow: () => Date.now() + offsetMs.getValue(),
    synchronize(serverTime) {
      const measuredOffsetMs = Date.parse(serverTime) - Date.now();
      if (
        Math.abs(measuredOffsetMs - offsetMs.getValue()) > OFFSET_TOLERANCE_MS
      ) {
        offsetMs.setValue(measuredOffsetMs);
      }
    },
  };
}
