// Talks to a running server over Socket.IO as an outside client would, for tests and benchmarks.
import { randomUUID } from 'node:crypto';
import type { Message } from '@carpool/domain/contracts/chat-contract';
import {
  readMessagesEvent,
  sendMessageEvent,
  type EventContract,
  type ServerEvents,
} from '@carpool/domain/contracts/event-contract';
import type { ErrorBody } from '@carpool/domain/refusals/refusal';
import { io, type Socket } from 'socket.io-client';
import type * as z from 'zod';

/** Rejects with the server's reason if it turns the socket away. */
export function openSocket(url: string, auth: Record<string, unknown>): Promise<Socket> {
  const socket = io(url, { auth, transports: ['websocket'], forceNew: true, reconnection: false });
  return new Promise((resolve, reject) => socket.once('connect', () => resolve(socket)).once('connect_error', reject));
}

export class SocketClient {
  private readonly received: [event: string, payload: unknown][] = [];

  constructor(readonly socket: Socket) {
    socket.onAny((event: string, payload: unknown) => this.received.push([event, payload]));
  }

  /** The acknowledgement, whether or not it is a refusal. A successful one must agree with the contract. */
  async attempt<E extends EventContract>(
    contract: E,
    input: z.input<E['input']>,
  ): Promise<{ data?: z.output<E['output']>; error?: ErrorBody }> {
    const reply = (await this.socket.emitWithAck(contract.event, input)) as { data?: z.output<E['output']> };
    if (reply.data) contract.output.parse(reply.data);
    return reply;
  }

  /** Throws if the server refuses. */
  async send(threadId: string, body: string, clientId: string = randomUUID()): Promise<Message> {
    const { data, error } = await this.attempt(sendMessageEvent, { threadId, clientId, body });
    if (!data) throw new Error(`message:send gave ${error?.code}: ${error?.message}`);
    return data;
  }

  /** What has come so far. A round trip goes first, so that nothing which the server has already sent is missed. */
  async heard<Name extends keyof ServerEvents>(event: Name): Promise<ServerEvents[Name][]> {
    await this.attempt(readMessagesEvent, { threadId: randomUUID(), seq: 0 });
    return this.received.filter(([name]) => name === event).map(([, payload]) => payload as ServerEvents[Name]);
  }
}

export async function connectAs(
  user: { url: string; sessionToken?: string },
  language?: string,
): Promise<SocketClient> {
  return new SocketClient(await openSocket(user.url, { token: user.sessionToken, language }));
}
