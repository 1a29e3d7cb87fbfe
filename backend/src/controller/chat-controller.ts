// Threads, messages, blocks and reports over HTTP.
import type * as chat from '@carpool/domain/contracts/chat-contract';
import type * as moderation from '@carpool/domain/contracts/moderation-contract';
import { blockUser, listBlockedPeople, reportMessage, reportUser, unblockUser } from '../service/moderation-service';
import { listMessages, listThreads, readThread } from '../service/thread-service';
import { done, type Controller } from './controller';

export const getThreads: Controller<typeof chat.listThreadsContract> = ({ app, viewer, input, language }) =>
  listThreads(app, viewer.id, input, language);

export const getThread: Controller<typeof chat.getThreadContract> = ({ app, viewer, input, language }) =>
  readThread(app, viewer, input.id, language);

export const getMessages: Controller<typeof chat.listMessagesContract> = async ({ app, viewer, input, language }) => ({
  messages: await listMessages(app, viewer, input, language),
});

export const postMessageReport: Controller<typeof moderation.reportMessageContract> = ({ app, viewer, input }) =>
  reportMessage(app, viewer, input);

export const postUserReport: Controller<typeof moderation.reportUserContract> = ({ app, viewer, input }) =>
  reportUser(app, viewer.id, input.id, input);

export const postBlock: Controller<typeof moderation.blockUserContract> = ({ app, viewer, input }) =>
  done(blockUser(app, viewer.id, input.id));

export const postUnblock: Controller<typeof moderation.unblockUserContract> = ({ app, viewer, input }) =>
  done(unblockUser(app, viewer.id, input.id));

export const getBlocked: Controller<typeof moderation.listBlockedContract> = async ({ app, viewer }) => ({
  people: await listBlockedPeople(app, viewer.id),
});
