// Tabs and the pages under the top one stay mounted, so coming back to one must read its data again.
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

export type Refetch = (options?: { cancelRefetch: boolean }) => Promise<unknown>;

export function useRefetchOnReturn(refetch: Refetch): void {
  const navigation = use(NavigationContext);
  useEffect(
    () => navigation?.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
