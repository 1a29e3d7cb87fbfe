// Where the device is, read once. It asks for the permission if it has not been answered yet.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { MINUTE_MS, SECOND_MS } from '@carpool/domain/utils/duration';
import * as Location from 'expo-location';

/** Indoors a phone can wait for a fix without end. */
const FIX_TIMEOUT_MS = 10 * SECOND_MS;

export type PositionFault = 'denied' | 'unavailable';

async function readFix(): Promise<Location.LocationObject | null> {
  const recent = await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS });
  if (recent) return recent;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Never rejects. */
export async function readPosition(): Promise<LatLng | PositionFault> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    const fix = await readFix();
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  }
}
