// Every event that a client may send, with its contract, access rule and limit, as in the route tables.
import * as events from '@carpool/domain/contracts/event-contract';
import type { Socket } from 'socket.io';
import type * as z from 'zod';
import type { AppContext } from '../config/context';
import { done } from '../controller/controller';
import { readMessages, sendMessage, showTyping } from '../service/message-service';
import type { RateRule } from '../utils/rate-limits';
import type { SignedInAccess, Viewer } from '../utils/viewer';
import { renewSocket } from './socket-session';

const MESSAGES: RateRule = { name: 'messages', count: 120, perSec: 60 };
const SIGNALS: RateRule = { name: 'socket-signals', count: 600, perSec: 60 };

type Handler<E extends events.EventContract> = (call: {
  app: AppContext;
  socket: Socket;
  viewer: Viewer;
  input: z.output<E['input']>;
}) => Promise<z.output<E['output']>>;

interface SocketEvent {
  contract: events.EventContract;
  access: SignedInAccess;
  limit: RateRule;
  handler: Handler<events.EventContract>;
}

function event<E extends events.EventContract>(
  contract: E,
  access: SignedInAccess,
  limit: RateRule,
  handler: Handler<NoInfer<E>>,
): SocketEvent {
  return { contract, access, limit, handler: handler as SocketEvent['handler'] };
}

export const EVENTS: SocketEvent[] = [
  event(events.sendMessageEvent, 'user', MESSAGES, ({ app, viewer, input }) => sendMessage(app, viewer, input)),
  event(events.readMessagesEvent, 'user', SIGNALS, ({ app, viewer, input }) => readMessages(app, viewer, input)),
  event(events.typingEvent, 'user', SIGNALS, ({ app, viewer, input }) => done(showTyping(app, viewer, input.threadId))),
  event(events.renewSessionEvent, 'user', SIGNALS, ({ app, socket, input }) =>
    done(renewSocket(app, socket, input.token)),
  ),
];
