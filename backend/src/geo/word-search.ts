// Finds places by their words, in any order: "401 kingston", "airport toronto".
import type { GeoPlace } from './geo-types';
import { joinShort, toWords } from './place-names';
import { listNames, rank, SUGGESTED_PLACES, weigh } from './suggested-places';

interface Entry {
  place: GeoPlace;
  words: string[];
  weight: number;
}

/** Links, and the words before a road's number, which people swap or leave out. */
const FILLERS = new Set(toWords('a at near pres de du des la le of the in and et hwy highway route rte autoroute aut'));
/** Kinds of place, which people add whether or not the name has them. */
const DESCRIPTORS = new Set(
  toWords('mall shopping centre center station metro subway gare terminal campus international exit sortie'),
);
const SYNONYMS = new Map([
  ['center', 'centre'],
  ['traversier', 'ferry'],
  ['ferries', 'ferry'],
]);
const WHOLE_WORD_FACTOR = 10;

/** "A20" and "hwy401" are two words each. */
const splitNumber = (word: string): string[] => word.split(/(?<=\D)(?=\d)/);

function toKeywords(words: string[]): string[] {
  return words
    .flatMap(splitNumber)
    .filter((word) => !FILLERS.has(word))
    .map((word) => SYNONYMS.get(word) ?? word);
}

function toEntry(place: GeoPlace): Entry {
  const texts = [...listNames(place), ...Object.values(place.label), place.city, place.province];
  const words = toKeywords(texts.flatMap(toWords));
  const weight = weigh(place);
  return { place, words: [...new Set([...words, ...words.map((word) => joinShort([word]))])], weight };
}

const toShelfKey = (word: string): string => word.slice(0, 3);

/** Entries by the first one, two and three letters of each of their words. Built on first use. */
let shelves: Map<string, Entry[]> | undefined;

function shelveEntries(): Map<string, Entry[]> {
  const all = new Map<string, Entry[]>();
  for (const entry of SUGGESTED_PLACES.map(toEntry)) {
    for (const start of new Set(entry.words.flatMap((word) => [word[0]!, word.slice(0, 2), toShelfKey(word)]))) {
      if (!all.has(start)) all.set(start, []);
      all.get(start)!.push(entry);
    }
  }
  return all;
}

function matchAll(typed: string[]): GeoPlace[] {
  // Only the last word may be unfinished. Any other is whole, so that the A-40 is not Highway 401.
  const whole = typed.slice(0, -1).map((word) => joinShort([word]));
  const last = typed.at(-1);
  if (!last) return [];
  const shortLast = joinShort([last]);
  const findShelf = (word: string): Entry[] => (shelves ??= shelveEntries()).get(toShelfKey(word)) ?? [];
  const [shortest] = [...whole, last].map(findShelf).sort((a, b) => a.length - b.length);
  return rank(
    shortest!
      .filter(({ words }) => whole.every((word) => words.includes(word)))
      .filter(({ words }) => words.some((word) => word.startsWith(last) || word === shortLast))
      .map(({ place, words, weight }) => [place, words.includes(shortLast) ? weight * WHOLE_WORD_FACTOR : weight]),
  );
}

export function matchWords(words: string[]): GeoPlace[] {
  const keywords = toKeywords(words);
  const found = matchAll(keywords);
  const naming = keywords.filter((word) => !DESCRIPTORS.has(word));
  if (found.length > 0 || naming.length === keywords.length) return found;
  return matchAll(naming).sort((a, b) => Number(b.kind === 'meeting') - Number(a.kind === 'meeting'));
}
