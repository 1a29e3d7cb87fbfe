// The location task and Live trip on a phone.
import { cancelTripContract } from '@carpool/domain/contracts/booking-contract';
import { getLiveTripContract, getSharedTripContract } from '@carpool/domain/contracts/tracking-contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import { openPage, press, renderApp, sandbox } from '@/jest/render-app';
import { startRide } from '../../../../backend/harness/ride-fixtures';
import * as client from '../../api/client';
import { endSession } from '../../store/session-store';
import { ApiError } from '../../utils/api-error';
import { decodeRoute } from '../../utils/map-drawing';

const location = jest.mocked(Location);
const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0];

const readStored = async () => JSON.parse((await AsyncStorage.getItem('ping-queue')) ?? '{}').outlets?.[0].pings;
const expectTaskStarted = () => waitFor(() => expect(location.startLocationUpdatesAsync).toHaveBeenCalled());

function setPermission(status: string, answer = status) {
  location.getForegroundPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
  location.requestForegroundPermissionsAsync.mockImplementation(() => {
    setPermission(answer);
    return location.getForegroundPermissionsAsync();
  });
}

/** Hands the task one fix a second, as an iPhone does, and returns where the last one was. */
async function reportFixes(trip, startMs: number, fromSec: number, toSec: number) {
  const { lat, lng } = decodeRoute(trip.polyline)[0];
  const locate = (second: number) => ({ lat, lng: lng + second / 10_000 });
  const locations = Array.from({ length: toSec - fromSec + 1 }, (_fix, index) => {
    return {
      coords: { latitude: lat, longitude: locate(fromSec + index).lng },
      timestamp: startMs + (fromSec + index) * 1000,
    };
  });
  await act(() => runTask({ data: { locations }, error: null }));
  return locate(toSec);
}

beforeEach(() => {
  jest.clearAllMocks();
  location.hasStartedLocationUpdatesAsync.mockImplementation(
    async () => location.startLocationUpdatesAsync.mock.calls.length > 0,
  );
});

test('the driver’s task sends a ping every 15 s, keeps them with no signal, and ends with the trip', async () => {
  const { trip, driver, passenger } = await startRide(sandbox);
  const readPosition = async () => (await passenger.call(getLiveTripContract, { id: trip.id })).position;
  const startMs = Date.now() - 300_000;
  setPermission('undetermined', 'granted');
  await renderApp(driver);
  openPage('LiveTrip', { id: trip.id });
  await expectTaskStarted();
  expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({ timeInterval: 15_000, distanceInterval: 0, foregroundService: expect.any(Object) }),
  );
  const first = await reportFixes(trip, startMs, 0, 0);
  expect(await readPosition()).toMatchObject(first);
  expect(await screen.findByText('No signal')).toBeOnTheScreen();

  const noSignal = jest.spyOn(client, 'call').mockRejectedValue(new ApiError(0, { code: 'offline', message: '' }));
  await reportFixes(trip, startMs, 1, 120);
  expect(await readStored()).toHaveLength(8);
  noSignal.mockRestore();
  const latest = await reportFixes(trip, startMs, 285, 285);
  expect(await readPosition()).toMatchObject(latest);
  expect(await readStored()).toEqual([]);
  expect(await screen.findByText('Live')).toBeOnTheScreen();

  screen.unmount();
  await driver.call(cancelTripContract, { id: trip.id });
  await reportFixes(trip, startMs, 300, 300);
  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test('a passenger’s task runs only once they share, feeds their link alone, and ends at sign-out', async () => {
  const { trip, passenger } = await startRide(sandbox);
  setPermission('granted');
  await renderApp(passenger);
  openPage('LiveTrip', { id: trip.id });
  await screen.findByText(/Send Friend a link/);
  expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  await press('Share with contacts');
  await expectTaskStarted();
  const own = await reportFixes(trip, Date.now(), -60, -60);
  const { share, position } = await passenger.call(getLiveTripContract, { id: trip.id });
  expect(position).toBeNull();
  expect((await sandbox.call(getSharedTripContract, share)).position).toMatchObject(own);

  act(endSession);
  await waitFor(() => expect(location.stopLocationUpdatesAsync).toHaveBeenCalled());
  expect(await readStored()).toBeUndefined();
});

test('a driver who denies location is told why nothing is tracked or shared', async () => {
  const { trip, driver } = await startRide(sandbox);
  setPermission('undetermined', 'denied');
  await renderApp(driver);
  openPage('LiveTrip', { id: trip.id });

  expect(await screen.findByText(/Your passengers can’t see the car/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share with contacts' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('with location denied, a passenger can still call 911 and send an SOS', async () => {
  const { trip, passenger, friend } = await startRide(sandbox);
  setPermission('denied');
  await renderApp(passenger);
  openPage('LiveTrip', { id: trip.id });
  await screen.findByText('Location is not allowed');

  await press('Safety alert');
  await press('Call 911');
  await press('Send SOS');

  expect(await screen.findByText('SOS sent')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
  await waitFor(async () => expect(await sandbox.readOutbox(friend)).toEqual([expect.stringContaining('SOS')]));
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
