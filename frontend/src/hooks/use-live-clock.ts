// The server's time now, counted on from when a live view was read. It has no React Native, for the share page.
import type { LiveView } from '@carpool/domain/contracts/tracking-contract';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import { useEffect, useState } from 'react';

export function useLiveClock(view: LiveView, readAtMs: number): number {
  const [deviceMs, setDeviceMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceMs(Date.now()), 5 * SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.parse(view.now) + Math.max(0, deviceMs - readAtMs);
}
