// The searches and places that the user chose lately, newest first. They stay on the device, until sign-out.
import type { Criteria } from '@carpool/domain/contracts/search-contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './session-store';

const MAX_SEARCHES = 4;
const MAX_PLACES = 6;

export type Journey = Pick<Criteria, 'from' | 'to' | 'date' | 'seats'> & { time?: string };

interface Recents {
  searches: Journey[];
  placeIds: string[];
}

const NONE: Recents = { searches: [], placeIds: [] };

export const useRecentStore = create(
  persist<Recents>(() => NONE, { name: 'recent', storage: createJSONStorage(() => AsyncStorage) }),
);

export function rememberSearch(journey: Journey): void {
  useRecentStore.setState(({ searches }) => {
    const others = searches.filter(({ from, to }) => from !== journey.from || to !== journey.to);
    return { searches: [journey, ...others].slice(0, MAX_SEARCHES) };
  });
}

export function rememberPlace(placeId: string): void {
  useRecentStore.setState(({ placeIds }) => ({ placeIds: [...new Set([placeId, ...placeIds])].slice(0, MAX_PLACES) }));
}

export function forgetRecents(): void {
  useRecentStore.setState(NONE);
}

onSignOut(forgetRecents);
