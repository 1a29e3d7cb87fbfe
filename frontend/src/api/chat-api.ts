// Runs the chat client on this device's socket, storage and network state.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { startChatClient, type ChatClient } from '../chat/chat-client';
import { eraseChats } from '../chat/chat-storage';
import { useLanguageStore } from '../store/language-store';
import { onSignOut } from '../store/session-store';
import { call } from './client';
import { readAgain } from './queries';
import { link } from './realtime';

let stopRunningChat: (() => void) | undefined;

onSignOut(() => {
  // First, so that nothing is saved after the erasing.
  stopRunningChat?.();
  void eraseChats(AsyncStorage);
});

/** A booking line can change trips, seats, promos and earnings, so whatever is on screen is read again. */
const refreshScreens = (): void => void readAgain();

/** Starting afresh skips the wait between retries, and tells the server the current language. */
function reconnect(): void {
  link.close();
  if (onlineManager.isOnline()) link.open();
}

export async function connectChat(userId: string): Promise<ChatClient> {
  const chat = await startChatClient({ userId, link, call, createId: randomUUID, keyValues: AsyncStorage });
  let wasCutOff = false;
  const subscriptions = [
    onlineManager.subscribe(reconnect),
    useLanguageStore.subscribe(reconnect),
    focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      if (chat.store.getState().connected) void chat.refreshInbox();
      else reconnect();
    }),
    link.on('message:new', ({ line }) => line?.bookingId && refreshScreens()),
    link.on('threads:changed', refreshScreens),
    link.on('disconnect', () => (wasCutOff = true)),
    link.on('connect', () => wasCutOff && refreshScreens()),
  ];
  reconnect();
  stopRunningChat = () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    chat.stop();
    link.close();
  };
  return { ...chat, stop: stopRunningChat };
}
