// Autocomplete: the places that best match the start of a name, as people type it.
import { distance } from 'fastest-levenshtein';
import { LRUCache } from 'lru-cache';
import { toText } from './geo-files';
import type { GeoPlace } from './geo-types';
import { PLACE_RECORDS, PLACES, requirePlace } from './place-catalogue';
import { joinLong, joinShort, toWords } from './place-names';
import { PROVINCES } from './provinces';

interface Entry {
  /** A name with its words run together, so that spaces and hyphens never matter. */
  key: string;
  place: GeoPlace;
  weight: number;
  /** The key is all of the place's own name. */
  isName: boolean;
}

const MAX_SUGGESTIONS = 8;
const VILLAGE_POPULATION = 700;
/** A town typed in full comes before any that only starts that way; a neighbourhood, before most. */
const FULL_NAME_FACTORS = { city: 1e6, neighbourhood: 20, meeting: 20, position: 1 };
const LATER_WORD_FACTOR = 0.05;
const MIN_TYPO_LENGTH = 4;
const LETTERS_PER_TYPO = 4;

const spell = (words: string[]): string[] => [...new Set([words.join(''), joinShort(words), joinLong(words)])];

const PROVINCE_KEYS = PROVINCES.flatMap(({ code, names }) =>
  [code, ...names].map((name) => ({ code, key: toWords(name).join('') })),
);

/** Towns rank by size. A meeting point follows its own town, and a well-known place comes before a roadside. */
function weigh(place: GeoPlace): number {
  if (place.kind !== 'meeting') return (place.population || VILLAGE_POPULATION) / (place.kind === 'city' ? 1 : 4);
  return Math.sqrt(weigh(requirePlace(place.cityId))) / (PLACE_RECORDS[place.index]!.isRoadside ? 2 : 1);
}

function listEntries(place: GeoPlace): Entry[] {
  const { name, aliases = [], isRoadside } = PLACE_RECORDS[place.index]!;
  const weight = weigh(place);
  const toEntries = (words: string[], factor: number, isName: boolean): Entry[] =>
    spell(words).map((key) => ({ key, place, weight: weight * factor, isName }));
  const names = [...new Set([...Object.values(toText(name)), ...aliases])].map(toWords);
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
  for (const entry of PLACES.flatMap(listEntries)) {
    for (const start of new Set([entry.key.slice(0, 1), entry.key.slice(0, 2)])) {
      if (!all.has(start)) all.set(start, []);
      all.get(start)!.push(entry);
    }
  }
  return all;
}

const findShelf = (start: string): Entry[] => (shelves ??= shelveEntries()).get(start) ?? [];

function rank(scored: [GeoPlace, number][]): GeoPlace[] {
  return scored.sort((a, b) => b[1] - a[1] || a[0].index - b[0].index).map(([place]) => place);
}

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
  return [...new Set([...match(words), ...inProvince])].slice(0, MAX_SUGGESTIONS);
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

const suggestions = new LRUCache<string, GeoPlace[]>({
  max: 20_000,
  memoMethod: (typed) => {
    const words = toWords(typed).filter((word, i) => i === 0 || word !== 'canada');
    if (words.length === 0) return [];
    const found = matchWithProvince(words, matchStart);
    return found.length > 0 ? found : matchWithProvince(words, matchMisspelt);
  },
});

export const suggestPlaces = (typed: string): readonly GeoPlace[] => suggestions.memo(typed);
