// Sign-in and the Profile pages on a phone.
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { listVehiclesContract } from '@carpool/domain/contracts/vehicle-contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { getNetworkStateAsync } from 'expo-network';
import { randomUUID } from 'node:crypto';
import { openPage, press, renderApp, sandbox, type } from '@/jest/render-app';
import { queryClient } from '../../api/queries';
import { currentSession } from '../../store/session-store';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
}));

const readSaved = async () => (await AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE')) ?? '';

async function askForCode() {
  const contact = `${randomUUID()}@example.com`;
  await renderApp();
  await type('Phone number or e-mail', ` ${contact.toUpperCase()} `);
  await press('Send code');
  await screen.findByLabelText('Six-digit code');
  return (await sandbox.readOutbox(contact)).at(-1).match(/\d{6}/)[0];
}

async function signUp() {
  await type('Six-digit code', await askForCode());
  await type('Name', 'Ana Roy');
  await press(/Both/, 'radio');
  await press('Continue');
}

test('a newcomer goes from a code through profile setup to the identity check', async () => {
  await signUp();

  await press('Submit for verification');
  expect(await screen.findAllByText('Add this photo.')).toHaveLength(2);
  expect(screen.getByText('We need your consent to check these photos.')).toBeOnTheScreen();
});

test('a refused camera is explained', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await signUp();

  await press('Take a selfie');
  expect(await screen.findByText('The camera is turned off')).toBeOnTheScreen();
  await press('Cancel');
});

test('a wrong code is refused with a reason, and the right one still works', async () => {
  const code = await askForCode();
  await type('Six-digit code', code === '000000' ? '111111' : '000000');
  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);

  await type('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a vehicle is checked, saved and listed', async () => {
  const user = await sandbox.createUser();
  await renderApp(user);
  openPage('Vehicles');
  await press('Add a vehicle');
  await press('Save');
  expect(await screen.findAllByText('This is required.')).toHaveLength(4);

  await type('Make', 'Honda');
  await type('Model', 'Civic');
  await type('Colour', 'Blue');
  await type('Licence plate', 'abc 123');
  await press('Increase Passenger seats');
  await press('Save');

  expect(await screen.findByText('Blue · ABC 123 · 4 seats')).toBeOnTheScreen();
  expect((await user.call(listVehiclesContract, {})).vehicles).toHaveLength(1);
});

test('the language and the e-mail switch reach the account', async () => {
  const user = await sandbox.createUser();
  await renderApp(user);
  openPage('Settings');
  await press('Français', 'radio');
  await press(/Aussi par/, 'switch');

  await waitFor(async () =>
    expect(await user.call(getMeContract, {})).toMatchObject({ language: 'fr', outsideNotices: false }),
  );
});

test('a cold start with no network shows what was saved, and signing out erases it', async () => {
  const user = await sandbox.createUser('Omar Saved');
  await renderApp(user);
  await waitFor(async () => expect(await readSaved()).toContain('Omar Saved'));
  screen.unmount();
  queryClient.clear();
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });
  onlineManager.setOnline(false);

  await renderApp(user);
  await press('Profile', 'tab');
  expect(await screen.findByText('Omar Saved')).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByText('Send code');
  expect(currentSession()).toBeNull();
  await waitFor(async () => expect(await readSaved()).not.toContain('Omar Saved'));
});
