// Search, Trip detail and Publish on a phone.
import { cancelTripContract, listMyTripsContract } from '@carpool/domain/contracts/booking-contract';
import { readClockContract } from '@carpool/domain/contracts/sandbox-contract';
import { updateMeContract } from '@carpool/domain/contracts/user-contract';
import { addVehicleContract } from '@carpool/domain/contracts/vehicle-contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import * as Location from 'expo-location';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { openPage, press, renderApp, sandbox, type } from '@/jest/render-app';
import { publishTrip } from '../../../../backend/harness/trip-fixtures';
import { haptics } from '../../ports/haptics';
import { navigationRef } from '../../router/navigation';
import { decodeRoute } from '../../utils/map-drawing';

async function choosePlace(field: RegExp, typed: string, label: string) {
  await press(field);
  await type('City or meeting point', typed);
  await press(label);
}

test('a search leads to a ride, whose seats are preselected and change with a tick of haptics', async () => {
  const name = randomUUID();
  const road = { originId: 'fredericton-nb', destId: 'moncton-nb', seatPriceCents: 1500 };
  const trip = await publishTrip(await sandbox.createUser(name), road);
  const tick = jest.spyOn(haptics, 'select');
  await renderApp(await sandbox.createUser());

  await choosePlace(/^From,/, 'moncton', 'Moncton, NB');
  await choosePlace(/^To,/, 'FREDERICTON ', 'Fredericton, NB');
  await press('Swap departure and arrival');
  await press('Increase Seats');
  await press('Search');
  await press(/rides?, from \$33\.00/, 'tab');
  expect(await screen.findByRole('button', { name })).toHaveTextContent(/\$33\.00.*2 × \$15\.00 \+ \$3\.00 fee/);
  await press(name);

  expect(await screen.findByRole('checkbox', { name: 'Seat 2, back' })).toBeChecked();
  expect(screen.UNSAFE_getAllByType('Polyline')[0].props.coordinates.length).toBeGreaterThan(10);
  await press('Seat 3, back', 'checkbox');
  expect(tick).toHaveBeenCalledTimes(1);
  expect(await screen.findByLabelText('Total, $40.50')).toBeOnTheScreen();
  await press('Book');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Checkout',
    params: { tripId: trip.id, pickupId: road.originId, dropoffId: road.destId, seatNumbers: '1,2,3' },
  });
  expect(await screen.findByText('Seats 1, 2, 3')).toBeOnTheScreen();
});

test('a refused location is explained, and an allowed one becomes the departure', async () => {
  const ask = jest.spyOn(Location, 'requestForegroundPermissionsAsync').mockResolvedValueOnce({ granted: false });
  await renderApp(await sandbox.createUser());
  await press(/^From,/);
  await press('Use my current position');
  expect(await screen.findByText(/Location is not allowed/)).toBeOnTheScreen();

  ask.mockResolvedValueOnce({ granted: true });
  jest
    .spyOn(Location, 'getLastKnownPositionAsync')
    .mockResolvedValueOnce({ coords: { latitude: 44.23, longitude: -76.49 } });
  await press('Use my current position');
  expect(await screen.findByRole('button', { name: /^From,.*Kingston/ })).toBeOnTheScreen();
});

test('an unverified user can choose a meeting point on the map, but not book', async () => {
  const trip = await publishTrip(await sandbox.createUser(), { originId: 'toronto-on', destId: 'ottawa-on' });
  const newcomer = await sandbox.signIn();
  await newcomer.call(updateMeContract, { name: 'Ana Roy', roles: ['passenger'] });
  await renderApp(newcomer);
  openPage('TripDetail', { id: trip.id });

  expect(await screen.findByRole('button', { name: 'Book' })).toBeDisabled();
  expect(screen.getByText('Verify your identity')).toBeOnTheScreen();
  const pin = screen.UNSAFE_getAllByType('Marker').at(-1);
  fireEvent.press(pin);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(pin.props.title, { exact: false });
});

test('the phone’s map draws a crossing in dashes, and marks the place that was searched from', async () => {
  const trip = await publishTrip(await sandbox.createUser(), { originId: 'halifax-ns', destId: 'st-johns-nl' });
  await renderApp(await sandbox.createUser());
  openPage('TripDetail', { id: trip.id, from: 'truro-ns' });

  expect(await screen.findByText(/^Ferry · 9.h with check-in$/)).toBeOnTheScreen();
  const dashed = screen.UNSAFE_getAllByType('Polyline').find(({ props }) => props.lineDashPattern);
  expect(dashed.props.coordinates).toEqual(
    decodeRoute(trip.ferries[0].polyline).map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
  );
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType('Marker').map(({ props }) => props.title)).toContain('Truro centre'),
  );
});

test('a trip is published with a typed price and a time from the phone’s own picker', async () => {
  const driver = await sandbox.createUser();
  await driver.call(addVehicleContract, { make: 'Kia', model: 'Rio', colour: 'Red', plate: 'K1A 234', seats: 2 });
  await renderApp(driver);
  await press('Publish', 'tab');
  await choosePlace(/^From,/, 'kamloops', 'Kamloops, BC');
  await choosePlace(/^To,/, 'kelowna', 'Kelowna, BC');

  await type('Price per seat', '12,5');
  await press(/^Time, 8:00/);
  act(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, new Date('2023-01-15T17:30:00')));
  if (Platform.OS === 'ios') await press('Done');
  await press('Publish trip');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('DriverTrip'));
  expect((await driver.call(listMyTripsContract, {})).trips).toMatchObject([
    { seatPriceCents: 1250, seatsTotal: 2, departAt: expect.stringContaining('T17:30') },
  ]);
  expect(await screen.findByText('Edit this trip')).toBeOnTheScreen();
});

test('a refused trip can be sent again unchanged, once what stood in its way is gone', async () => {
  const driver = await sandbox.createUser();
  const { now } = await driver.call(readClockContract, {});
  const trip = await publishTrip(driver, { date: format(addDays(now, 1), 'yyyy-MM-dd') });
  await renderApp(driver);
  await press('Publish', 'tab');
  await choosePlace(/^From,/, 'sherbrooke', 'Sherbrooke, QC');
  await choosePlace(/^To,/, 'granby', 'Granby, QC');
  await screen.findByLabelText('Price per seat');
  await press('Publish trip');
  expect(await screen.findByText(/This overlaps your trip/)).toBeOnTheScreen();

  await driver.call(cancelTripContract, trip);
  await press('Publish trip');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('DriverTrip'));
});
