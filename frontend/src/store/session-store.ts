// Who is signed in on this device, with their tokens. It is read from secure storage before the first render.
import type { Tokens } from '@carpool/domain/contracts/auth-contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tokenStorage } from '../ports/token-storage';

interface Session extends Tokens {
  userId: string;
  /** The Idempotency-Key of the next refresh, so that one whose reply was lost can be repeated. */
  refreshKey: string;
}

export const useSessionStore = create(
  persist<{ session: Session | null }>(() => ({ session: null }), {
    name: 'session',
    storage: createJSONStorage(() => tokenStorage),
  }),
);

export const currentSession = (): Session | null => useSessionStore.getState().session;

export function keepSession(userId: string, tokens: Tokens): void {
  useSessionStore.setState({ session: { ...tokens, userId, refreshKey: randomUUID() } });
}

export function endSession(): void {
  useSessionStore.setState({ session: null });
}

/** Runs whenever a user's session ends, by choice or not: the place to erase what the device keeps for them. */
export function onSignOut(forget: () => void): void {
  useSessionStore.subscribe(({ session }, previous) => {
    if (previous.session && previous.session.userId !== session?.userId) forget();
  });
}
