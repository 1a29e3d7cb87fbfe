// The dates that publishing again, a return and a series start from.
import { randomUUID } from 'node:crypto';
import { countDepartures, startAgain, startReturn, suggestRepeat } from '../trip-form';

const overnightFridayTrip = {
  vehicleId: randomUUID(),
  originPlace: { placeId: 'toronto-on' },
  destPlace: { placeId: 'montreal-qc' },
  stops: [
    { place: { placeId: 'oshawa-on' }, added: false },
    { place: { placeId: 'belleville-on' }, added: true },
    { place: { placeId: 'kingston-on' }, added: false },
  ],
  departAt: '2027-03-05T22:00:00-05:00',
  arriveAt: '2027-03-06T03:30:00-05:00',
  via: 'ON-401',
  seatsTotal: 3,
  seatPriceCents: 3800,
  tollCents: 0,
};

test.each([
  ['2027-02-01', '2027-03-12'],
  ['2027-03-05', '2027-03-12'],
  ['2027-03-11', '2027-03-12'],
  ['2027-03-12', '2027-03-19'],
  ['2027-04-07', '2027-04-09'],
])('on %s, the trip is offered again for Friday %s', (today, date) => {
  expect(startAgain(overnightFridayTrip, today)).toMatchObject({ date, time: '22:00' });
});

test('a return leaves after the arrival, by the driver’s own stops in reverse', () => {
  expect(startReturn(overnightFridayTrip, '2027-03-01')).toMatchObject({
    date: '2027-03-07',
    originId: 'montreal-qc',
    stopIds: ['kingston-on', 'oshawa-on'],
    destId: 'toronto-on',
  });
});

test('a series counts both its first and last day, and none once they cross', () => {
  expect(countDepartures('2027-03-05', suggestRepeat('2027-03-05'))).toBe(4);
  expect(countDepartures('2027-03-05', { weekdays: [1, 5], until: '2027-03-15' })).toBe(4);
  expect(countDepartures('2027-03-05', { weekdays: [5], until: '2027-03-01' })).toBe(0);
});
