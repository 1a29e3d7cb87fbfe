// Texts and formats in both languages.
import { CATALOGUES } from '../catalogues';
import { createFormats } from '../formats';
import { createTranslators } from '../translator';

const [en, fr] = [createFormats('en'), createFormats('fr')];
const plain = (text: string) => text.replaceAll('\u00a0', ' ');

test('a time is shown as the server wrote it, whatever the phone’s zone', () => {
  const lateInVancouver = '2027-01-15T23:05:00-07:00';
  expect(plain(en.dateTime(lateInVancouver))).toBe('Fri, Jan 15 at 11:05 p.m.');
  expect(plain(fr.dateTime(lateInVancouver))).toBe('ven. 15 janv. à 23 h 05');
  expect(['00:00', '12:00'].map((time) => plain(en.time(time)))).toEqual(['12:00 a.m.', '12:00 p.m.']);
});

test('durations, distances and weekdays', () => {
  expect([45, 59.6, 170].map((minutes) => plain(en.duration(minutes)))).toEqual(['45 min', '1 h', '2 h 50 min']);
  expect([3.24, 252.4].map((km) => plain(fr.distance(km)))).toEqual(['3,2 km', '252 km']);
  expect([1, 7].map((weekday) => en.weekday(weekday, 'long'))).toEqual(['Monday', 'Sunday']);
});

test('zero is plural in English and singular in French', () => {
  const t = createTranslators(CATALOGUES);
  expect([t.en('common.seats', { count: 0 }), t.fr('common.seats', { count: 0 })]).toEqual(['0 seats', '0 place']);
});

test('what a user typed stays as typed inside a text', () => {
  const t = createTranslators({ en: { pair: '%{name} and %{other}' }, fr: { pair: '' } });
  expect(t.en('pair', { name: '$& %{other} {{x}}', other: 'Léa' })).toBe('$& %{other} {{x}} and Léa');
});

test('no French text needs a value that its English twin does not', () => {
  const listUnknown = (french, english) =>
    typeof french === 'string'
      ? (french.match(/%\{(?!count)\w+\}/g) ?? []).filter((placeholder) => !english.includes(placeholder))
      : Object.keys(french).flatMap((key) => listUnknown(french[key], english[key]));
  expect(listUnknown(CATALOGUES.fr, CATALOGUES.en)).toEqual([]);
});
