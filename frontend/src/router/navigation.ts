// Moving between pages, from a component or from outside one.
import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { AppNavigation, StackParams } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
