import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { peer } from '@/jest/memory-link';
import { openPage, press, renderApp, sandbox } from '@/jest/render-app';
import { endSession } from '@/src/store/session-store';
import { createPair, type Pair } from '../../../../backend/harness/chat-fixtures';

jest.mock('@/src/api/realtime', () => jest.requireActual('@/jest/memory-link'));

let pair: Pair;
beforeEach(async () => {
  pair = await createPair(sandbox);
  Object.assign(peer, { requests: [], refusal: undefined, lastSeq: 1 });
  AppState.currentState = 'active';
  await renderApp(pair.passenger);
});

const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const requestsOf = (name: string) => peer.requests.filter(({ event }) => event === name).map(({ input }) => input);
const driverSays = (body: string) =>
  act(() => void peer.post({ threadId: pair.threadId, senderId: pair.driver.id, body }));

async function openThread() {
  await openPage('Thread', { id: pair.threadId });
  await screen.findByText('Booking requested');
}

test('offline, sends and the draft outlast a restart, then go out in order and show sent and read', async () => {
  await openThread();
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain(pair.threadId));
  act(() => onlineManager.setOnline(false));
  await press('I’m here');
  type('By the blue door');
  await press('Send');
  type('Half a thou');
  expect(screen.getAllByText('Pending')).toHaveLength(2);

  screen.unmount();
  await renderApp(pair.passenger);
  await openThread();
  expect(screen.getAllByText('Pending')).toHaveLength(2);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Half a thou')).toBeOnTheScreen();
  expect(requestsOf('message:send')).toEqual([]);

  act(() => onlineManager.setOnline(true));
  await screen.findByLabelText(/By the blue door.*Sent/);
  expect(requestsOf('message:send')).toMatchObject([{ body: 'I’m here' }, { body: 'By the blue door' }]);
  act(() => peer.emit('message:read', { threadId: pair.threadId, seq: 3, userId: pair.driver.id }));
  expect(screen.getByLabelText(/By the blue door.*Read/)).toBeOnTheScreen();
});

test('a refusal shows its reason, and the message can be sent again or deleted', async () => {
  await openThread();
  peer.refusal = 'Not now.';
  await press('Thanks!');
  await screen.findByText('Not now.');
  await press('Delete');
  expect(screen.queryByLabelText(/You: Thanks!/)).toBeNull();

  await press('On my way');
  await screen.findByText('Not now.');
  peer.refusal = undefined;
  await press('Try again');
  await screen.findByLabelText(/On my way.*Sent/);
});

test('the field counts characters as a person does, and warns of payment outside the app', async () => {
  await openThread();
  type('👨‍👩‍👧‍👦'.repeat(1001));
  expect(screen.getByText('1 character too many')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  type('Can I pay cash?');
  expect(screen.getByText(/Rides are paid in the app/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a message for an app in the background goes to the tray, and a tap opens and reads it', async () => {
  AppState.currentState = 'background';
  driverSays('I’m in the grey van');
  await screen.findByLabelText('Inbox, 1 unread');
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall!;
  expect(request.content).toMatchObject({ title: 'Demo Driver', body: 'I’m in the grey van' });

  AppState.currentState = 'active';
  const [tap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
  act(() => tap({ notification: { request } }));
  await screen.findByText('New messages');
  expect(requestsOf('message:read')).toContainEqual({ threadId: pair.threadId, seq: 2 });
});

test('signing out erases the outbox and the chats', async () => {
  await openThread();
  act(() => onlineManager.setOnline(false));
  await press('I’m here');
  const findKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('chat/'));
  await waitFor(async () => expect((await findKeys()).join()).toMatch(/outbox/));
  act(endSession);
  await waitFor(async () => expect(await findKeys()).toEqual([]));
});
