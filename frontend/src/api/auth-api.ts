// Signing in and out, and the sandbox's shortcuts to a code.
import { sendCodeContract, signOutContract, verifyCodeContract } from '@carpool/domain/contracts/auth-contract';
import { listDemoAccountsContract, readOutboxContract } from '@carpool/domain/contracts/sandbox-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { endSession, keepSession } from '../store/session-store';
import { call } from './client';
import { queryClient, queryOf, setCached } from './queries';
import { termsQuery } from './service-api';

export const demoAccountsQuery = queryOf(listDemoAccountsContract, {});

export async function sendCode(contact: string): Promise<void> {
  await call(sendCodeContract, { contact });
}

/** Undefined in live mode, and on a phone: the sandbox shows its outbox to its own machine only. */
export async function readSandboxCode(contact: string): Promise<string | undefined> {
  if ((await queryClient.ensureQueryData(termsQuery)).mode !== 'sandbox') return undefined;
  const outbox = await call(readOutboxContract, { to: contact }).catch(() => undefined);
  // A notice, such as a booking request, may have gone out after the code.
  return outbox?.messages.flatMap(({ body }) => body.match(/\b\d{6}\b/) ?? []).at(-1);
}

export async function signIn(contact: string, code: string): Promise<void> {
  const { user, ...tokens } = await call(verifyCodeContract, { contact, code });
  setCached(getMeContract, {}, user);
  keepSession(user.id, tokens);
}

/** The device forgets the session even when the server can't be told. */
export async function signOut(): Promise<void> {
  await call(signOutContract, {}).catch(() => undefined);
  endSession();
}
