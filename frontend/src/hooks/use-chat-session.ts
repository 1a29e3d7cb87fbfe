// Keeps chat connected while someone is signed in, and turns what they aren't looking at into pushes.
import type { Message, Thread } from '@carpool/domain/contracts/chat-contract';
import { shorten } from '@carpool/domain/rules/message-rules';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { connectChat } from '../api/chat-api';
import { link } from '../api/realtime';
import type { ChatClient } from '../chat/chat-client';
import { describeMessage, nameThread } from '../i18n/chat-wording';
import { currentI18n } from '../i18n/i18n';
import { localPush, type PushTarget } from '../ports/push-port';
import { navigationRef } from '../router/navigation';

const MAX_PUSH_CHARACTERS = 100;

function findTarget({ threadId, line }: Message, { ride }: Thread): PushTarget {
  if (!line?.bookingId || !line.tripId) return { page: 'Thread', id: threadId };
  return ride?.role === 'driver' ? { page: 'DriverTrip', id: line.tripId } : { page: 'Booking', id: line.bookingId };
}

function isShowing(...targets: PushTarget[]): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const shownId = (route?.params as { id?: string } | undefined)?.id;
  const isOnTarget = targets.some(({ page, id }) => route?.name === page && shownId === id);
  return AppState.currentState === 'active' && (isOnTarget || route?.name === 'Inbox');
}

async function push(chat: ChatClient, message: Message): Promise<void> {
  const { threadId, senderId, line } = message;
  if (senderId === chat.userId || line?.code === 'automatic_reply') return;
  if (!chat.store.getState().threads[threadId]) await chat.refreshThread(threadId);
  const thread = chat.store.getState().threads[threadId];
  // An agent also hears other people's support threads, which belong in the console.
  if (!thread?.memberIds.includes(chat.userId)) return;
  const target = findTarget(message, thread);
  if (isShowing(target, { page: 'Thread', id: threadId })) return;
  const i18n = currentI18n();
  const body = shorten(describeMessage(message, i18n), MAX_PUSH_CHARACTERS);
  localPush.fire({ title: nameThread(thread, i18n), body, target });
}

/** Null for the moment that it takes to read the device's storage. */
export function useChatSession(userId: string): ChatClient | null {
  const [chat, setChat] = useState<ChatClient | null>(null);
  useEffect(() => {
    const connecting = connectChat(userId);
    void connecting.then(setChat);
    return () => void connecting.then((connected) => connected.stop());
  }, [userId]);
  useEffect(() => {
    if (chat) return link.on('message:new', (message) => void push(chat, message).catch(() => undefined));
  }, [chat]);
  return chat;
}
