// Each random step, taken in the product and in the model. A step returns what each of them made of it.
import { Refusal } from '@carpool/domain/refusals/refusal';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { cancelBooking, cancelTrip } from '../../service/cancellation-service';
import { createBooking } from '../../service/checkout-service';
import { completeOverdueTrips, completeTrip, startTrip } from '../../service/driving-service';
import { expireHolds, holdSeats } from '../../service/hold-service';
import { finishOverdueSteps } from '../../service/payment-step-service';
import { payDueEarnings, setPayoutAccount } from '../../service/payout-service';
import { publishTrips } from '../../service/publish-service';
import { getQuote } from '../../service/quote-service';
import { acceptBooking, declineBooking, expireRequests } from '../../service/request-service';
import { refundByAgent } from '../../service/support-money-service';
import { toLocalDate, toLocalTime } from '../../utils/zoned-time';
import { HOUR, isLive, type ModelBooking, type ModelHold, type ModelTrip } from './model';
import type { World } from './world';

export type Pick = <Item>(items: readonly Item[]) => Item;
type Verdicts = { product: boolean; model: boolean };
/** Undefined when there is nothing to take the step on. */
type Step = (world: World, pick: Pick) => Promise<Verdicts | undefined>;

const PLACES = ['toronto-on', 'kingston-on', 'montreal-qc'];
const ZONE = 'America/Toronto';

const isAllowed = (action: Promise<unknown>) =>
  action.then(
    () => true,
    (error: unknown) => (error instanceof Refusal ? false : Promise.reject(error)),
  );
const isDown = ({ processor }: World) => processor.fault === 'deaf' || processor.fault === 'mute';

/** Mostly an item that the step suits, and now and then any at all, to be refused. */
function pickMostly<Item>(pick: Pick, items: Item[], suits: (item: Item) => boolean): Item | undefined {
  return pick(pick([1, 2, 3, 4, 5, 6]) === 1 ? items : items.filter(suits));
}

const toChoice = ({ trip, from, to, seats }: ModelHold) => ({
  tripId: trip.id,
  pickupId: PLACES[from]!,
  dropoffId: PLACES[to]!,
  seatNumbers: seats,
});

const publish: Step = async ({ app, model, cars }, pick) => {
  const { id: vehicleId, ownerId: driverId } = pick(cars);
  const ahead = model.trips.filter((trip) => trip.driverId === driverId && trip.status !== 'ended');
  if (ahead.length >= 2) return;
  const departMs =
    (Math.max(model.now, ...ahead.map((trip) => trip.times[2]!)) + pick([1, 3, 20, 30]) * HOUR) * MINUTE_MS;
  const when = { date: toLocalDate(departMs, ZONE), time: toLocalTime(departMs, ZONE) };
  const route = { originId: PLACES[0]!, stopIds: [PLACES[1]!], destId: PLACES[2]!, tollCents: 0, maxDetourMin: 0 };
  const offer = { vehicleId, seatsTotal: 3, seatPriceCents: pick([2005, 3333, 4000]), prefs: [] };
  const { id, departAt, stops, arriveAt } = (await publishTrips(app, driverId, { ...when, ...route, ...offer }, 'en'))
    .trips[0]!;
  const times = [departAt, stops[0]!.etaAt, arriveAt].map((time) => Date.parse(time) / MINUTE_MS);
  model.trips.push({ id, driverId, times, status: 'open' });
  return { product: true, model: true };
};

const hold: Step = async ({ app, model, passengerIds }, pick) => {
  const trip = pickMostly(pick, model.trips, ({ status }) => status === 'open');
  if (!trip) return;
  const leg = pick([
    { from: 0, to: 1 },
    { from: 1, to: 2 },
    { from: 0, to: 2 },
  ]);
  const seats = pick([[1], [2], [3], [1, 2]]);
  const wanted = { id: '', trip, passengerId: pick(passengerIds), seats, ...leg, heldAt: model.now };
  const holding = holdSeats(app, wanted.passengerId, toChoice(wanted)).then(({ id }) => (wanted.id = id));
  return { product: await isAllowed(holding), model: model.hold(wanted) };
};

const book: Step = async (world, pick) => {
  const { app, model } = world;
  const held = pickMostly(pick, model.holds, ({ heldAt }) => model.now < heldAt + 10);
  if (!held || !model.canRide(held)) return;
  const promoCode = pick([undefined, undefined, null]);
  const paymentToken = pick([...Array(7).fill('tok_ok'), 'tok_declined', 'tok_timeout', 'tok_capture_fails']);
  const quote = await getQuote(app, held.passengerId, { ...toChoice(held), promoCode }, 'en');
  const { subtotalCents: subtotal, feeCents: fee, totalCents: total, promoCode: promo } = quote;
  const isApproved = paymentToken !== 'tok_declined' && !isDown(world);
  const order = { holdId: held.id, paymentToken, promoCode, expectedTotalCents: total };
  return {
    product: await isAllowed(createBooking(app, held.passengerId, order, 'en')),
    model:
      isApproved &&
      model.book(held, { subtotal, fee, total, promo, captureFails: paymentToken === 'tok_capture_fails' }),
  };
};

type Sides<Item> = (item: Item, world: World, pick: Pick) => [product: Promise<unknown>, model: boolean];

function defineStep<Item>(
  list: (world: World) => Item[],
  suits: (item: Item, world: World) => boolean,
  take: Sides<Item>,
): Step {
  return async (world, pick) => {
    const item = pickMostly(pick, list(world), (candidate) => suits(candidate, world));
    if (!item) return;
    const [action, model] = take(item, world, pick);
    return { product: await isAllowed(action), model };
  };
}

const bookings = ({ model }: World) => model.bookings;
const trips = ({ model }: World) => model.trips;
const isRequest = ({ status }: ModelBooking) => status === 'requested';
const isLeaving = ({ status, times }: ModelTrip, { model }: World) =>
  status === 'open' && times[0]! - HOUR <= model.now;

const accept = defineStep(bookings, isRequest, (booking, world) => [
  acceptBooking(world.app, booking.trip.driverId, booking.id, 'en'),
  world.model.accept(booking, isDown(world)),
]);

const decline = defineStep(bookings, isRequest, (booking, { app, model }) => [
  declineBooking(app, booking.trip.driverId, booking.id),
  model.decline(booking),
]);

const cancel = defineStep(bookings, isLive, (booking, { app, model }, pick) => {
  const byDriver = pick([true, false, false, false]);
  return [
    cancelBooking(app, byDriver ? booking.trip.driverId : booking.passengerId, booking),
    model.cancel(booking, byDriver),
  ];
});

const refund = defineStep(
  bookings,
  (booking) => booking.wasConfirmed === true && booking.refunded < booking.total,
  (booking, { app, model }, pick) => {
    const left = booking.total - booking.refunded;
    const cents = Math.max(1, pick([1, 700, left, left + 1]));
    return [refundByAgent(app, booking.id, cents), model.refund(booking, cents)];
  },
);

const start = defineStep(trips, isLeaving, (trip, { app, model }) => [
  startTrip(app, trip.driverId, trip.id),
  model.start(trip),
]);

const complete = defineStep(
  trips,
  ({ status }) => status === 'started',
  (trip, { app, model }) => [completeTrip(app, trip.driverId, trip.id), model.complete(trip)],
);

const callOff = defineStep(
  trips,
  ({ status }) => status !== 'ended',
  (trip, { app, model }) => [cancelTrip(app, trip.driverId, trip.id), model.cancelTrip(trip)],
);

const payOut = defineStep(
  ({ cars }) => cars,
  () => true,
  ({ ownerId }, { app }, pick) => [setPayoutAccount(app, ownerId, pick(['acct_ok', 'acct_fails'])), true],
);

/** Time passes, an outage ends, and the timers run: holds and requests expire, trips complete, earnings go out. */
const wait: Step = async (world, pick) => {
  if (isDown(world)) world.processor.fault = 'blip';
  world.model.advance(pick([1, 5, 10, HOUR, 3 * HOUR, 6 * HOUR, 12 * HOUR]));
  for (const job of [finishOverdueSteps, expireHolds, expireRequests, completeOverdueTrips, payDueEarnings]) {
    while ((await job(world.app)) > 0);
  }
  return { product: true, model: true };
};

export const STEPS = { publish, hold, book, accept, decline, cancel, refund, start, complete, callOff, payOut, wait };
export type StepName = keyof typeof STEPS;
