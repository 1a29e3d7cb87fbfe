// The app's one connection to the server. It keeps itself signed in and reconnects for as long as it is open.
import type { Acknowledgement } from '@carpool/domain/contracts/contract';
import { renewSessionEvent, type EventContract, type ServerEvents } from '@carpool/domain/contracts/event-contract';
import type { ErrorBody } from '@carpool/domain/refusals/refusal';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import { io } from 'socket.io-client';
import type * as z from 'zod';

const REPLY_TIMEOUT_MS = 10 * SECOND_MS;
const REFUSED_PAUSE_MS = 2 * SECOND_MS;

export type LinkEvents = ServerEvents & { connect: undefined; disconnect: unknown };

export interface Link {
  open(): void;
  close(): void;
  /** Rejects when no acknowledgement came, which says nothing of whether the server acted. */
  request<E extends EventContract>(
    contract: E,
    input: z.input<E['input']>,
  ): Promise<Acknowledgement<z.output<E['output']>>>;
  on<Name extends keyof LinkEvents>(event: Name, handler: (payload: LinkEvents[Name]) => void): () => void;
}

interface SocketSettings {
  url: string;
  /** Read at each connection. Refusals come back in `language`. */
  getAuth(): { token: string; language: string };
  refreshSession(refusedToken: string): Promise<unknown>;
}

export function createSocketLink({ url, getAuth, refreshSession }: SocketSettings): Link {
  let auth = { token: '' };
  const socket = io(url, {
    // Long polling would need every request of a client to reach the same server process.
    transports: ['websocket'],
    auth: (give) => give((auth = getAuth())),
    autoConnect: false,
    forceNew: true,
    timeout: REPLY_TIMEOUT_MS,
    reconnectionDelay: SECOND_MS / 4,
  });
  let wanted = false;
  let lastRefusalMs = 0;

  async function request<E extends EventContract>(
    contract: E,
    input: z.input<E['input']>,
  ): Promise<Acknowledgement<z.output<E['output']>>> {
    // Socket.IO would buffer the event and send it at some later time.
    if (!socket.connected) throw new Error('Not connected');
    const { engine } = socket.io;
    try {
      return (await socket.timeout(REPLY_TIMEOUT_MS).emitWithAck(contract.event, input)) as Acknowledgement<
        z.output<E['output']>
      >;
    } catch (error) {
      // A connection that died in a tunnel still looks open, until a heartbeat is missed much later.
      engine.close();
      throw error;
    }
  }

  async function answerRefusal({ data }: Error & { data?: { error: ErrorBody } }): Promise<void> {
    const pauseMs = Math.max(0, lastRefusalMs + REFUSED_PAUSE_MS - Date.now());
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
    lastRefusalMs = Date.now();
    if (wanted && data?.error.code === 'unauthorised') await refreshSession(auth.token).catch(() => undefined);
    if (wanted) socket.connect();
  }

  async function renew(): Promise<void> {
    await refreshSession(auth.token);
    auth = getAuth();
    await request(renewSessionEvent, auth);
  }

  // While it is `active`, Socket.IO retries by itself. It gives up once the server has turned it away.
  socket.on('connect_error', (error) => socket.active || void answerRefusal(error));
  socket.on('disconnect', () => wanted && !socket.active && socket.connect());
  // Should this fail, the server closes the socket and the lines above take over.
  socket.on('session:expiring', () => void renew().catch(() => undefined));

  return {
    request,
    open() {
      wanted = true;
      socket.connect();
    },
    close() {
      wanted = false;
      socket.disconnect();
    },
    on(event: string, handler: (payload: never) => void) {
      const listener = (payload: unknown): void => handler(payload as never);
      socket.on(event, listener);
      return () => void socket.off(event, listener);
    },
  };
}
