// What surrounds the app on a phone: the root of gestures, and the window's own background, seen between pages.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { COLOURS } from '@/config/theme';

export { GestureHandlerRootView as AppShell } from 'react-native-gesture-handler';

function paintWindow(): void {
  void setBackgroundColorAsync(COLOURS[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'].page);
}

paintWindow();
Appearance.addChangeListener(paintWindow);
