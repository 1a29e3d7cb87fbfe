// What the device keeps of a user's data.
import { sandbox, signInAs } from '@/jest/render-app';
import { endSession } from '../../store/session-store';
import { persistOptions } from '../offline-cache';

const { persister } = persistOptions;
const snapshot = (timestamp: number) => ({ timestamp, buster: '', clientState: { queries: [], mutations: [] } });

test('a write that was waiting its turn at sign-out leaves nothing behind', async () => {
  signInAs(await sandbox.createUser());
  await persister.persistClient(snapshot(1));
  expect(await persister.restoreClient()).toMatchObject({ timestamp: 1 });

  const waiting = persister.persistClient(snapshot(2));
  endSession();
  await waiting;
  expect(await persister.restoreClient()).toBeUndefined();
});
