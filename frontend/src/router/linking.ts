// Turns links into pages and back: `/app/trip/…` on the web, `carpool://trip/…` on a phone.
import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { onSignOut } from '../store/session-store';
import { PATHS, type StackParams } from './routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  // A page opened by a link gets the tabs under it, so that Back leads somewhere.
  config: { initialRouteName: 'Tabs', screens: PATHS },
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/^\/?app\b/, ''), config),
  getPathFromState: (state, config) => `/app${getPathFromState(state, config)}`,
};

/** Makes the navigator start at Search the next time that it mounts. */
export function forgetLink(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/app/');
}

onSignOut(forgetLink);
