import fc from 'fast-check';
import { toInstant, toLocalDate, toLocalTime, toZonedIso } from '../zoned-time';

function read(date: string, time: string, timeZone: string) {
  const { instant, exists } = toInstant(date, time, timeZone);
  return [toZonedIso(instant, timeZone), exists];
}

test('an evening in Vancouver keeps its local date', () => {
  const { instant } = toInstant('2027-01-15', '19:00', 'America/Vancouver');
  expect(instant.toISOString()).toBe('2027-01-16T02:00:00.000Z');
  expect([toLocalDate(instant, 'America/Vancouver'), toLocalTime(instant, 'America/Vancouver')]).toEqual([
    '2027-01-15',
    '19:00',
  ]);
});

test('a skipped time is flagged and moves an hour on; a repeated one takes the first', () => {
  expect(read('2027-03-14', '02:30', 'America/Toronto')).toEqual(['2027-03-14T03:30:00-04:00', false]);
  expect(read('2027-11-07', '01:30', 'America/Toronto')).toEqual(['2027-11-07T01:30:00-04:00', true]);
});

test('formatting never changes the instant', () => {
  const seconds = fc.integer({ min: Date.UTC(2026, 0) / 1000, max: Date.UTC(2030, 0) / 1000 });
  const zones = fc.constantFrom('America/St_Johns', 'America/Toronto', 'America/Regina', 'UTC');
  fc.assert(
    fc.property(seconds, zones, (second, zone) => Date.parse(toZonedIso(second * 1000, zone)) === second * 1000),
    { seed: 1 },
  );
});
