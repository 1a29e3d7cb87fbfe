// Renders the whole app, as a phone would start it, against the tests' sandbox.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { API_URL } from '@/config/api-url';
import { queryClient } from '@/src/api/queries';
import { App } from '@/src/app';
import { navigationRef } from '@/src/router/navigation';
import { useLanguageStore } from '@/src/store/language-store';
import { endSession, keepSession } from '@/src/store/session-store';
import { ApiClient, type UserClient } from '../../backend/harness/api-client';

/** Shared by all test files, which run side by side: make your own users, and leave its clock alone. */
export const sandbox = new ApiClient(API_URL);

export function signInAs({ id, signedIn: { sessionToken, refreshToken } }: UserClient) {
  keepSession(id, { sessionToken, refreshToken });
}

/** With no user, the app starts signed out. */
export async function renderApp(user?: UserClient) {
  if (user) signInAs(user);
  render(<App />);
  if (user) await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export const openPage = ((...target: never[]) =>
  act(() => navigationRef.navigate(...target))) as typeof navigationRef.navigate;

/** Waits for it to be enabled. Of several, it presses the last, which is on the top page or sheet. */
export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

afterEach(async () => {
  endSession();
  queryClient.clear();
  onlineManager.setOnline(true);
  useLanguageStore.setState({ language: 'en' });
  await AsyncStorage.clear();
});
