// The signed-in user. Every page behind sign-in has one.
import type { User } from '@carpool/domain/contracts/user-contract';
import { createContext, use } from 'react';

export const MeContext = createContext<User | null>(null);

export function useMe(): User {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}
