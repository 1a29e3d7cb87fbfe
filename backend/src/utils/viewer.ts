// The signed-in caller, and the access rules that routes and socket events name.
import { identityRequired } from '@carpool/domain/refusals/account-refusals';
import { notAllowed, signInRequired } from '@carpool/domain/refusals/common-refusals';

export interface Viewer {
  id: string;
  sessionId: string;
  isVerified: boolean;
  isAgent: boolean;
  tokenExpiresAtMs: number;
}

/** Whether a record is the caller's own is checked by the service that reads it. */
export type SignedInAccess = 'user' | 'verified' | 'agent';

export function requireAccess(access: SignedInAccess, viewer: Viewer | null): void {
  if (!viewer) throw signInRequired();
  if (access === 'verified' && !viewer.isVerified) throw identityRequired();
  if (access === 'agent' && !viewer.isAgent) throw notAllowed();
}
