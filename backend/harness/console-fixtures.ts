// Cases that wait for a support agent.
import { listThreadsContract, type Message } from '@carpool/domain/contracts/chat-contract';
import { queueSandboxCheckContract } from '@carpool/domain/contracts/console-queue-contract';
import type { ApiClient, UserClient } from './api-client';
import { createPicture } from './pictures';
import { connectAs } from './socket-client';

export async function writeToSupport(user: UserClient, body = 'I need help'): Promise<Message> {
  const { threads } = await user.call(listThreadsContract, {});
  const chat = await connectAs(user);
  return chat.send(threads.find(({ kind }) => kind === 'support')!.id, body).finally(() => chat.socket.close());
}

export async function createIdPhotos(): Promise<Record<string, Buffer>> {
  return { document: await createPicture(), selfie: await createPicture() };
}

/** Leaves an identity check pending, for a newcomer unless a user is given. */
export async function queueCheck(sandbox: ApiClient, applicant?: UserClient): Promise<UserClient> {
  const user = applicant ?? (await sandbox.signIn());
  await sandbox.call(queueSandboxCheckContract, { id: user.id }, { files: await createIdPhotos() });
  return user;
}
