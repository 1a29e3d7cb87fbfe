// Turns links into pages and back: `/app/trip/…` on the web, `carpool://app/trip/…` on a phone.
import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { API_URL } from '@/config/api-url';
import { onSignOut } from '../store/session-store';
import { PATHS, type StackParams } from './routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), API_URL],
  // A page opened by a link gets the tabs under it, so that Back leads somewhere.
  config: { path: 'app', initialRouteName: 'Tabs', screens: PATHS },
};

/** Makes the navigator start at Search the next time that it mounts. */
export function forgetLink(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/app/');
}

onSignOut(forgetLink);
