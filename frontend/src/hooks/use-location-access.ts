// Whether the app may read the device's position. It is read again on each return to the app, as from its settings.
import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { queryClient, TRANSIENT } from '../api/queries';

/** `off`: allowed, but the device's location services are switched off. */
type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'off';

const QUERY_KEY = ['location-access'];

async function toAccess({ status }: Location.LocationPermissionResponse): Promise<LocationAccess> {
  return status === Location.PermissionStatus.GRANTED && !(await Location.hasServicesEnabledAsync()) ? 'off' : status;
}

export function isBarred(access: LocationAccess | undefined): access is 'denied' | 'off' {
  return access === 'denied' || access === 'off';
}

/** Shows the system's question, unless it has been answered for good. */
export async function askForLocation(): Promise<LocationAccess> {
  const access = await toAccess(await Location.requestForegroundPermissionsAsync());
  // A reading that began before the answer must not overwrite it.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData(QUERY_KEY, access);
  return access;
}

export function useLocationAccess(): LocationAccess | undefined {
  const queryFn = (): Promise<LocationAccess> => Location.getForegroundPermissionsAsync().then(toAccess);
  return useQuery({ queryKey: QUERY_KEY, queryFn, networkMode: 'always', ...TRANSIENT }).data;
}
