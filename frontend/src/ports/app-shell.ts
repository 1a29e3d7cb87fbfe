// What surrounds the app on a phone: the window's own background, seen behind the keyboard and between pages.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { COLOURS } from '@/config/theme';

function paintWindow(): void {
  void setBackgroundColorAsync(COLOURS[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'].page);
}

paintWindow();
Appearance.addChangeListener(paintWindow);
