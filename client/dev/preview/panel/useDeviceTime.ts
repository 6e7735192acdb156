import { useEffect, useState } from 'react';

import { getDeviceTime } from '../deviceSettings';

const TICK_INTERVAL_MS = 200;

export function useDeviceTime(): Date {
  const [now, setNow] = useState(getDeviceTime);
  useEffect(() => {
    const interval = setInterval(() => setNow(getDeviceTime()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
