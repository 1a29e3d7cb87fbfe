// Follows the device's position for as long as it is asked to. This version works only while the app is in front.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { PING_EVERY_MS } from '@carpool/domain/rules/tracking-rules';
import * as Location from 'expo-location';

export type TimedPosition = LatLng & { atMs: number };
export type PositionHandler = (positions: TimedPosition[]) => Promise<void>;

export interface TrackerPort {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Browsers otherwise answer with their first position for ever. */
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0, timeout: PING_EVERY_MS };

export function toTimedPosition({ coords, timestamp }: Location.LocationObject): TimedPosition {
  return { lat: coords.latitude, lng: coords.longitude, atMs: timestamp };
}

export function createForegroundTracker(handle: PositionHandler): TrackerPort {
  let timer: ReturnType<typeof setInterval> | undefined;
  // A missed fix is a gap, which those who follow see as "no signal".
  const report = (): void =>
    void Location.getCurrentPositionAsync(FRESH).then(
      (fix) => handle([{ ...toTimedPosition(fix), atMs: Date.now() }]),
      () => undefined,
    );
  return {
    async start() {
      if (timer) return;
      timer = setInterval(report, PING_EVERY_MS);
      report();
    },
    async stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
