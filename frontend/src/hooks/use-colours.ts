// The current theme's colours, for what takes no class: icons, maps, navigators.
import { useColorScheme } from 'react-native';
import { COLOURS, type Palette } from '@/config/theme';

export function useColours(): Palette {
  return COLOURS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
