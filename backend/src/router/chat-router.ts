// Routes for threads, blocks and reports. Sending and reading go over the socket: see realtime/event-list.ts.
import * as chat from '@carpool/domain/contracts/chat-contract';
import * as moderation from '@carpool/domain/contracts/moderation-contract';
import * as controller from '../controller/chat-controller';
import { route, type Route } from './route';

const MODERATION = { limit: { name: 'reports-and-blocks', count: 60, perSec: 60 * 60 } };

export const chatRoutes: Route[] = [
  route(chat.listThreadsContract, 'user', controller.getThreads),
  route(chat.getThreadContract, 'user', controller.getThread),
  route(chat.listMessagesContract, 'user', controller.getMessages),
  route(moderation.reportMessageContract, 'user', controller.postMessageReport, MODERATION),
  route(moderation.reportUserContract, 'user', controller.postUserReport, MODERATION),
  route(moderation.blockUserContract, 'user', controller.postBlock, MODERATION),
  route(moderation.unblockUserContract, 'user', controller.postUnblock, MODERATION),
  route(moderation.listBlockedContract, 'user', controller.getBlocked),
];
