import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../utils/time';

/** The device's clock, once a second. A call's timer and deadline are measured on it. */
export function useDeviceNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
