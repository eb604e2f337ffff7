import { useEffect, useState } from 'react';

import { SECOND_MS } from '../utils/time';

/** The device's time in epoch milliseconds, refreshed every `intervalMs`. For a deadline from the server, use `useServerNow`. */
export function useDeviceNow(intervalMs: number = SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
