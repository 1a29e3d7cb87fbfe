// What the share page reads from the server.
import type { BaseMap } from '@carpool/domain/contracts/place-contract';
import type { SharedTrip } from '@carpool/domain/contracts/tracking-contract';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import type { Language } from '@carpool/domain/utils/text';
import { useEffect, useState } from 'react';
import type { MapFrame } from '../utils/map-drawing';

const POLL_MS = 5 * SECOND_MS;
const TIMEOUT_MS = 15 * SECOND_MS;
const GONE = [400, 404, 410];

interface Reading {
  /** The last trip that was read stays through a lost connection. */
  latest?: { trip: SharedTrip; readAtMs: number };
  fault?: 'offline' | 'ended';
}

/** Null when the server says that there is no such thing. Rejects when it says nothing useful. */
async function read<Data>(url: string, language: Language = 'en'): Promise<Data | null> {
  const response = await fetch(url, {
    headers: { 'Accept-Language': language },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (GONE.includes(response.status)) return null;
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return ((await response.json()) as { data: Data }).data;
}

export function useSharedTrip(token: string, language: Language): Reading {
  const [reading, setReading] = useState<Reading>({});
  useEffect(() => {
    let isCurrent = true;
    const poll = async (): Promise<void> => {
      const trip = await read<SharedTrip>(`/share/${token}/live`, language).catch(() => undefined);
      if (!isCurrent) return;
      if (trip === null) return setReading({ fault: 'ended' });
      setReading((before) => (trip ? { latest: { trip, readAtMs: Date.now() } } : { ...before, fault: 'offline' }));
      setTimeout(() => void poll(), POLL_MS);
    };
    void poll();
    return () => void (isCurrent = false);
  }, [token, language]);
  return reading;
}

/** The route is drawn without it until it comes. */
export function useBaseMap({ box }: MapFrame): BaseMap | undefined {
  const [baseMap, setBaseMap] = useState<BaseMap | null>(null);
  const url = `/map?west=${box.west}&south=${box.south}&east=${box.east}&north=${box.north}`;
  useEffect(() => void read<BaseMap>(url).then(setBaseMap, () => undefined), [url]);
  return baseMap ?? undefined;
}
