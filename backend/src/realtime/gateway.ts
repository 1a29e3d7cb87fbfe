// Admits sockets that hold a session token, and serves their events from the event table.
import type { Acknowledgement } from '@carpool/domain/contracts/contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import type { Language } from '@carpool/domain/utils/text';
import { parseInput } from '@carpool/domain/utils/validation';
import type { Socket } from 'socket.io';
import type { AppContext } from '../config/context';
import { identify } from '../service/session-service';
import { toRefusal } from '../utils/failure';
import { requireAccess } from '../utils/viewer';
import { EVENTS } from './event-list';
import { renewSocket, seatSocket, sessionOf, type SocketSession } from './socket-session';

const EVENTS_BY_NAME = new Map(EVENTS.map((row) => [row.contract.event, row]));

/** A browser can't set a WebSocket's headers, so the language may also come with the token. */
function readLanguage({ handshake }: Socket): Language {
  const wanted: unknown = handshake.auth.language ?? handshake.headers['accept-language'];
  return typeof wanted === 'string' && /^fr\b/i.test(wanted) ? 'fr' : 'en';
}

async function admit(app: AppContext, socket: Socket): Promise<Error | undefined> {
  const language = readLanguage(socket);
  const given: unknown = socket.handshake.auth.token;
  const token = typeof given === 'string' ? given : '';
  try {
    socket.data = { token, language, viewer: await identify(app, token) } satisfies SocketSession;
  } catch (error) {
    const body = toRefusal(app.log, error, { event: 'connect' }).toBody(language);
    return Object.assign(new Error(body.message), { data: { error: body } });
  }
}

async function answer(
  app: AppContext,
  socket: Socket,
  name: string,
  payload: unknown,
): Promise<Acknowledgement<unknown>> {
  const session = sessionOf(socket);
  const { viewer } = session;
  try {
    const row = EVENTS_BY_NAME.get(name);
    if (!row) throw notFound();
    requireAccess(row.access, viewer);
    // The limit may be counted in Redis. Taking turns keeps a socket's events in the order of their arrival.
    const count = (): Promise<void> => app.limits.consume(row.limit, viewer.id);
    await (session.turn = session.turn?.then(count, count) ?? count());
    return { data: await row.handler({ app, socket, viewer, input: parseInput(row.contract.input, payload) }) };
  } catch (error) {
    return { error: toRefusal(app.log, error, { event: name, userId: viewer.id }).toBody(session.language) };
  }
}

function serveSocket(app: AppContext, socket: Socket): void {
  seatSocket(socket);
  socket.on('disconnect', () => clearTimeout(sessionOf(socket).expiry));
  socket.onAny((name: string, ...values: unknown[]) => {
    const acknowledge = typeof values.at(-1) === 'function' ? (values.pop() as (reply: unknown) => void) : undefined;
    void answer(app, socket, name, values[0]).then(acknowledge);
  });
}

export function openGateway(app: AppContext): void {
  const { io } = app.realtime;
  io.use((socket, next) => void admit(app, socket).then(next));
  io.on('connection', (socket) => serveSocket(app, socket));
  // A user may have become an agent, or ceased to be one. The tick lets the cache of standings hear of it first.
  app.bus.on('user:changed', (userId) =>
    process.nextTick(() => {
      for (const socket of app.realtime.findLocalSockets(userId))
        renewSocket(app, socket, sessionOf(socket).token).catch(() => socket.disconnect(true));
    }),
  );
}
