// Autocomplete: the places that best match the start of a name, as people type it.
import { distance } from 'fastest-levenshtein';
import { LRUCache } from 'lru-cache';
import type { GeoPlace } from './geo-types';
import { PLACE_RECORDS } from './place-catalogue';
import { joinLong, joinShort, toWords } from './place-names';
import { PROVINCES } from './provinces';
import { listNames, rank, SUGGESTED_PLACES, weigh } from './suggested-places';
import { matchWords } from './word-search';

interface Entry {
  /** A name with its words run together, so that spaces and hyphens never matter. */
  key: string;
  place: GeoPlace;
  weight: number;
  /** The key is all of the place's own name. */
  isName: boolean;
}

const MAX_SUGGESTIONS = 8;
/** A town typed in full comes before any that only starts that way; a neighbourhood, before most. */
const FULL_NAME_FACTORS = { city: 1e6, neighbourhood: 20, meeting: 20, position: 1 };
const LATER_WORD_FACTOR = 0.05;
const MIN_TYPO_LENGTH = 4;
const LETTERS_PER_TYPO = 4;
const DOWNTOWN = /\b(downtown|city cent(re|er)|centre ?ville)( (of|de|du)\b)?/;

const spell = (words: string[]): string[] => [...new Set([words.join(''), joinShort(words), joinLong(words)])];

const PROVINCE_KEYS = PROVINCES.flatMap(({ code, names }) =>
  [code, ...names].map((name) => ({ code, key: toWords(name).join('') })),
);

function listEntries(place: GeoPlace): Entry[] {
  const { isRoadside } = PLACE_RECORDS[place.index]!;
  const weight = weigh(place);
  const toEntries = (words: string[], factor: number, isName: boolean): Entry[] =>
    spell(words).map((key) => ({ key, place, weight: weight * factor, isName }));
  const names = listNames(place).map(toWords);
  const labels = place.kind === 'city' ? [] : [...new Set(Object.values(place.label))].map(toWords);
  const city = toWords(place.city);
  const laterWords = isRoadside ? [] : names.flatMap((words) => words.slice(1).map((_, i) => words.slice(i + 1)));
  return [
    ...(isRoadside ? [] : names).flatMap((words) => toEntries(words, 1, true)),
    ...labels.flatMap((words) => toEntries(words, 1, false)),
    ...laterWords.flatMap((words) => toEntries(words, LATER_WORD_FACTOR, false)),
    ...(place.kind === 'meeting' ? names : []).flatMap((words) => toEntries([...city, ...words], 1, false)),
  ];
}

/** Entries by the first two letters of their keys. Built on first use, since most processes that load places never need it. */
let shelves: Map<string, Entry[]> | undefined;

function shelveEntries(): Map<string, Entry[]> {
  const all = new Map<string, Entry[]>();
  for (const entry of SUGGESTED_PLACES.flatMap(listEntries)) {
    for (const start of new Set([entry.key.slice(0, 1), entry.key.slice(0, 2)])) {
      if (!all.has(start)) all.set(start, []);
      all.get(start)!.push(entry);
    }
  }
  return all;
}

const findShelf = (start: string): Entry[] => (shelves ??= shelveEntries()).get(start) ?? [];

function matchStart(words: string[]): GeoPlace[] {
  // "Mont" may be the start of Montréal, so a last word is shortened only as well as being kept.
  const keys = new Set([...spell(words), joinShort(words.slice(0, -1)) + words.at(-1)]);
  return rank(
    [...keys].flatMap((typed) =>
      findShelf(typed.slice(0, 2))
        .filter(({ key }) => key.startsWith(typed))
        .map(({ key, place, weight, isName }): [GeoPlace, number] => [
          place,
          isName && key === typed ? weight * FULL_NAME_FACTORS[place.kind] : weight,
        ]),
    ),
  );
}

/** Tries all the words as a name, and then the last ones as a province, or the start of one. */
function matchWithProvince(words: string[], match: (name: string[]) => GeoPlace[]): GeoPlace[] {
  const inProvince = words.slice(1).flatMap((_, i) => {
    const tail = words.slice(i + 1).join('');
    const codes = PROVINCE_KEYS.filter(({ key }) => key.startsWith(tail)).map(({ code }) => code);
    return codes.length > 0 ? match(words.slice(0, i + 1)).filter(({ province }) => codes.includes(province)) : [];
  });
  return [...match(words), ...inProvince];
}

function matchMisspelt(words: string[]): GeoPlace[] {
  const typed = joinShort(words);
  if (typed.length < MIN_TYPO_LENGTH) return [];
  const maxTypos = Math.min(2, Math.floor(typed.length / LETTERS_PER_TYPO));
  return rank(
    findShelf(typed[0]!)
      .filter(({ key, isName }) => isName && Math.abs(key.length - typed.length) <= maxTypos)
      .filter(({ key }) => distance(key, typed) <= maxTypos)
      .map(({ place, weight }) => [place, weight]),
  );
}

/** A town's own position is its centre, so "downtown Toronto" is Toronto. */
function matchDowntown(words: string[]): GeoPlace[] {
  const rest = toWords(words.join(' ').replace(DOWNTOWN, ''));
  if (rest.length === 0 || rest.length === words.length) return [];
  // "d’Ottawa" has become one word.
  const spellings = [rest, [rest[0]!.replace(/^d(?=[aeiouh])/, ''), ...rest.slice(1)]];
  return spellings.flatMap((name) => matchWithProvince(name, matchStart)).filter(({ kind }) => kind === 'city');
}

/** Each is tried only if those before it find nothing. */
const MATCHERS: ((words: string[]) => GeoPlace[])[] = [
  (words) => matchWithProvince(words, matchStart),
  matchDowntown,
  matchWords,
  (words) => matchWithProvince(words, matchMisspelt),
];

const suggestions = new LRUCache<string, GeoPlace[]>({
  max: 20_000,
  memoMethod: (typed) => {
    const words = toWords(typed).filter((word, i) => i === 0 || word !== 'canada');
    if (words.length === 0) return [];
    for (const match of MATCHERS) {
      const found = match(words);
      if (found.length > 0) return [...new Set(found)].slice(0, MAX_SUGGESTIONS);
    }
    return [];
  },
});

export const suggestPlaces = (typed: string): readonly GeoPlace[] => suggestions.memo(typed);
