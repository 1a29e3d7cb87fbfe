// Checkout, Trips, Driver trip and Earnings on a phone.
import { getBookingContract } from '@carpool/domain/contracts/booking-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { openPage, press, renderApp, sandbox, type } from '@/jest/render-app';
import { bookSeat, confirmSeat, readIntents } from '../../../../backend/harness/booking-fixtures';
import { publishTrip } from '../../../../backend/harness/trip-fixtures';
import { haptics } from '../../ports/haptics';

async function setUpRide() {
  const [driver, passenger] = await Promise.all([sandbox.createUser('Luc Gagnon'), sandbox.createUser('Ana Roy')]);
  const trip = await publishTrip(driver, { originId: 'quebec-qc', destId: 'montreal-qc', seatPriceCents: 2000 });
  return { driver, passenger, trip };
}

async function openCheckout() {
  const { passenger, trip } = await setUpRide();
  await renderApp(passenger);
  openPage('Checkout', { tripId: trip.id, pickupId: 'quebec-qc', dropoffId: 'montreal-qc', seatNumbers: '1,2' });
  await screen.findByRole('button', { name: 'Pay $36.00', disabled: false });
  return passenger;
}

afterEach(() => jest.restoreAllMocks());

test('a declined card is felt and explained, and the wallet then pays the total shown', async () => {
  const [fail, succeed] = [jest.spyOn(haptics, 'fail'), jest.spyOn(haptics, 'succeed')];
  const passenger = await openCheckout();
  expect(screen.getByLabelText('Discount, −$8.00')).toBeOnTheScreen();
  await press('Add a card');
  await press('Declined');
  await press('Use this card');
  await screen.findByText('Visa •••• 9995');
  await press('Pay $36.00');
  expect(await screen.findByText('Payment declined: Insufficient funds')).toBeOnTheScreen();
  expect(fail).toHaveBeenCalledTimes(1);

  await press(/Digital wallet/, 'radio');
  await press('Pay $36.00');
  expect(await screen.findByText('Travel insurance')).toBeOnTheScreen();
  expect(succeed).toHaveBeenCalledTimes(1);
  expect((await readIntents(passenger)).filter(({ authorisedCents }) => authorisedCents > 0)).toMatchObject([
    { authorisedCents: 3600 },
  ]);
});

test('Pay in airplane mode sends nothing, then or on reconnecting', async () => {
  const passenger = await openCheckout();
  act(() => onlineManager.setOnline(false));
  await press('Pay $36.00');
  expect(await screen.findByText(/Nothing was sent or charged/)).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));
  await press(/Welcome bonus/);
  await press('No promo', 'radio');
  await screen.findByLabelText('Total, $44.00');
  expect(await readIntents(passenger)).toEqual([]);
});

test('a driver finds a request in Trips and accepts it', async () => {
  const { driver, passenger, trip } = await setUpRide();
  const { id } = await bookSeat(passenger, trip);
  await renderApp(driver);
  await press('Trips', 'tab');
  await press('Answer');
  expect(await screen.findByLabelText('You earn, $20.00')).toBeOnTheScreen();
  await press('Accept');

  expect(await screen.findByText('Pick up Ana Roy')).toBeOnTheScreen();
  expect(await passenger.call(getBookingContract, { id })).toMatchObject({ status: 'confirmed' });
});

test('a booking shows the plate, opens the phone’s maps, and is cancelled with its refund shown', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { driver, passenger, trip } = await setUpRide();
  const { id, pickup } = await confirmSeat(passenger, driver, trip);
  await renderApp(passenger);
  openPage('Booking', { id });
  expect(await screen.findByLabelText('Licence plate ABC 123')).toBeOnTheScreen();
  await press('Directions to the meeting point');
  const scheme = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:';
  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`${scheme}${pickup.lat},${pickup.lng}`));

  await press(/^Cancel booking/);
  expect(await screen.findByLabelText('Your refund, $22.00')).toBeOnTheScreen();
  await press('My plans changed', 'checkbox');
  await press('Cancel booking');
  expect(await screen.findByText(/We refunded \$22\.00/)).toBeOnTheScreen();
  expect(screen.getByText('Reason: My plans changed')).toBeOnTheScreen();
});

test('Earnings counts booked seats and sets up a payout account', async () => {
  const { driver, passenger, trip } = await setUpRide();
  await confirmSeat(passenger, driver, trip);
  await renderApp(driver);
  openPage('Earnings');
  expect(await screen.findByText(/\$20\.00 more is booked/)).toBeOnTheScreen();
  await press('Set up payouts');
  await type('Transit number', '12345');
  await type('Institution number', '815');
  await type('Account number', '123-456-7');
  await press('Save account');

  expect(await screen.findByText('Direct deposit is on')).toBeOnTheScreen();
  await waitFor(async () => expect((await driver.call(getMeContract, {})).payoutAccountId).not.toBeNull());
});
