// The places that autocomplete offers, with their names and their order.
import { toText } from './geo-files';
import type { GeoPlace } from './geo-types';
import { measureM } from './geometry';
import { PLACE_RECORDS, PLACES, requirePlace } from './place-catalogue';

const VILLAGE_POPULATION = 700;
/** Of a town's roadside points, the nearer comes first. */
const FAR_ROADSIDE_M = 20_000;

const firstByLabel = new Map([...PLACES].reverse().map((place) => [place.label.en, place]));

/** Meeting points that share a label are offered once. */
export const SUGGESTED_PLACES = PLACES.filter(
  (place) => place.kind !== 'meeting' || firstByLabel.get(place.label.en) === place,
);

/** A place's own name in both languages, and its short names. */
export function listNames({ index }: GeoPlace): string[] {
  const { name, aliases = [] } = PLACE_RECORDS[index]!;
  return [...new Set([...Object.values(toText(name)), ...aliases])];
}

/** Towns rank by size. A meeting point follows its own town, and a well-known place comes before a roadside. */
export function weigh(place: GeoPlace): number {
  if (place.kind !== 'meeting') return (place.population || VILLAGE_POPULATION) / (place.kind === 'city' ? 1 : 4);
  const city = requirePlace(place.cityId);
  const weight = Math.sqrt(weigh(city));
  return PLACE_RECORDS[place.index]!.isRoadside ? weight / (2 + measureM(place, city) / FAR_ROADSIDE_M) : weight;
}

export function rank(scored: [GeoPlace, number][]): GeoPlace[] {
  return scored.sort((a, b) => b[1] - a[1] || a[0].index - b[0].index).map(([place]) => place);
}
