// The API client against the real sandbox: refreshes and refusals.
import http from 'node:http';
import { signOutContract } from '@carpool/domain/contracts/auth-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { addVehicleContract } from '@carpool/domain/contracts/vehicle-contract';
import { sandbox, signInAs } from '@/jest/render-app';
import * as SecureStore from 'expo-secure-store';
import { useLanguageStore } from '../../store/language-store';
import { currentSession, keepSession, useSessionStore } from '../../store/session-store';
import { call } from '../client';

async function signInWithStaleToken() {
  const user = await sandbox.createUser();
  keepSession(user.id, { sessionToken: 'stale', refreshToken: user.signedIn.refreshToken });
  return user;
}

test('twenty requests refused at once share one refresh', async () => {
  const user = await signInWithStaleToken();
  const sent = jest.spyOn(http, 'request');

  const replies = await Promise.all(Array.from({ length: 20 }, () => call(getMeContract, {})));

  expect(replies.map(({ id }) => id)).toEqual(Array(20).fill(user.id));
  expect(sent.mock.calls.filter(([{ path }]) => path === '/auth/refresh')).toHaveLength(1);
  sent.mockRestore();
});

test('the new tokens go to the keychain, readable while an iPhone is locked', async () => {
  const user = await signInWithStaleToken();
  await call(getMeContract, {});

  const { refreshToken } = currentSession();
  expect(refreshToken).not.toBe(user.signedIn.refreshToken);
  expect(SecureStore.setItem).toHaveBeenLastCalledWith('session', expect.stringContaining(refreshToken), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test('a refresh whose reply was lost can be repeated', async () => {
  const user = await signInWithStaleToken();
  const before = currentSession();
  await call(getMeContract, {});
  useSessionStore.setState({ session: before });

  expect((await call(getMeContract, {})).id).toBe(user.id);
});

test('a refused refresh ends the session', async () => {
  const user = await signInWithStaleToken();
  await user.call(signOutContract, {});

  await expect(call(getMeContract, {})).rejects.toMatchObject({ status: 401 });
  expect(currentSession()).toBeNull();
});

test('a refusal carries the server’s reason for each field, in the reader’s language', async () => {
  signInAs(await sandbox.createUser());
  useLanguageStore.setState({ language: 'fr' });

  const refused = call(addVehicleContract, { make: '', model: 'Civic', colour: 'Bleu', plate: 'A1', seats: 3 });

  await expect(refused).rejects.toMatchObject({ status: 400, fields: { make: 'Ce champ est obligatoire.' } });
});
