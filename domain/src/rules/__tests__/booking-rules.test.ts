import { findAnswerDeadline, listActions, type BookingFacts } from '../booking-rules';
import { isFull, listTripActions } from '../driving-rules';
import { hour, makeBooking } from './booking-facts';

it('gives a driver 12 h to answer, or until the pickup', () => {
  expect(findAnswerDeadline(hour(-48), hour(0))).toEqual(hour(-36));
  expect(findAnswerDeadline(hour(-3), hour(0))).toEqual(hour(0));
});

const completed = { status: 'completed', completedAt: hour(5) } as const;

test.each<[string, Partial<BookingFacts>, number, string[], string[]]>([
  ['a request', { status: 'requested' }, -70, ['cancel'], ['accept', 'decline']],
  ['a booking before its pickup', {}, 1, ['cancel'], ['cancel']],
  ['a booking after its pickup', {}, 3, ['report_no_show'], ['cancel', 'report_no_show']],
  ['a reported passenger', { passengerNoShow: 'reported' }, 3, ['dispute'], ['cancel']],
  ['a completed ride', completed, 6, ['review', 'report_no_show'], ['review', 'report_no_show']],
  [
    'a ride in doubt',
    { ...completed, rideInDoubt: true, passengerNoShow: 'dismissed' },
    6,
    ['review', 'report_no_show', 'confirm_ride'],
    ['review'],
  ],
  ['a ride of 15 days ago', completed, 15 * 24, [], []],
  ['a declined request', { status: 'declined' }, -70, [], []],
  ['a cancelled booking', { status: 'cancelled' }, -1, [], []],
  ['a refunded ride', { ...completed, status: 'refunded' }, 6, [], []],
])('what each side may do with %s', (_name, changes, hours, passenger, driver) => {
  expect(listActions(makeBooking(changes), 'passenger', hour(hours))).toEqual(passenger);
  expect(listActions(makeBooking(changes), 'driver', hour(hours))).toEqual(driver);
});

test.each([
  ['open', -1.01, ['cancel']],
  ['full', -1, ['start', 'cancel']],
  ['started', 1.9, ['cancel']],
  ['started', 2, ['complete', 'cancel']],
  ['completed', 9, []],
] as const)('a trip that is %s at hour %d allows %j', (status, hours, actions) => {
  expect(listTripActions({ status, departAt: hour(0), pickupTimes: [hour(2), hour(0)] }, hour(hours))).toEqual(actions);
});

it('is full only when every seat is taken on every leg', () => {
  const route = { fromCityId: 'toronto', toCityId: 'montreal' };
  const first = { fromCityId: 'toronto', toCityId: 'kingston', seatNumbers: [1] };
  const second = { fromCityId: 'kingston', toCityId: 'montreal', seatNumbers: [1] };
  const whole = { ...route, seatNumbers: [2] };
  expect(isFull(route, 2, [first, whole, second])).toBe(true);
  expect(isFull(route, 2, [first, whole])).toBe(false);
  expect(isFull(route, 2, [whole, second])).toBe(false);
  expect(isFull(route, 3, [first, whole, second])).toBe(false);
});
