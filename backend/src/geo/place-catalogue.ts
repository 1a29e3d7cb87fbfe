// Every known place, by id and by position.
import { toPositionId, type LatLng, type Place } from '@carpool/domain/contracts/place-contract';
import { unknownPlace } from '@carpool/domain/refusals/place-refusals';
import type { Language } from '@carpool/domain/utils/text';
import { readGeoFile, toText, type PlaceRecord } from './geo-files';
import type { GeoPlace } from './geo-types';
import { createLabelRule, writeOf } from './place-labels';
import { PointIndex } from './point-index';

/** A position farther than this from every town is not in the Canada that we serve. */
const MAX_TOWN_DISTANCE_M = 150_000;
const POSITION_ID = /^at:(-?\d{1,2}(?:\.\d+)?):(-?\d{1,3}(?:\.\d+)?)$/;

export const PLACE_RECORDS: readonly PlaceRecord[] = readGeoFile('built/places');
const indexes = new Map(PLACE_RECORDS.map(({ placeId }, index) => [placeId, index]));
const writeLabel = createLabelRule(PLACE_RECORDS);

export const PLACES: readonly GeoPlace[] = PLACE_RECORDS.map((record, index) => {
  const { placeId, kind, lat, lng, province, timeZone, cityId = placeId, population = 0 } = record;
  const city = toText(PLACE_RECORDS[indexes.get(cityId)!]!.name);
  const label = writeLabel(record);
  return { placeId, label, kind, lat, lng, city: city.en, province, timeZone, index, cityId, population };
});

export const PLACE_INDEX = new PointIndex(PLACES);

/** The nearest city or neighbourhood. */
export function findNearestTown(position: LatLng): GeoPlace | undefined {
  return PLACE_INDEX.findNearest(position, MAX_TOWN_DISTANCE_M, ({ kind }) => kind !== 'meeting');
}

function findPosition(placeId: string): GeoPlace | undefined {
  const [, lat, lng] = POSITION_ID.exec(placeId) ?? [];
  const position = { lat: Number(lat), lng: Number(lng) };
  const town = lat ? findNearestTown(position) : undefined;
  if (!town) return undefined;
  const label = { en: `Near ${town.label.en}`, fr: `Près ${writeOf(town.label.fr)}` };
  return { ...town, ...position, placeId: toPositionId(position), label, kind: 'position', index: -1, population: 0 };
}

/** Refuses an unknown id, naming the input field that held it. */
export function requirePlace(placeId: string, field = 'placeId'): GeoPlace {
  const index = indexes.get(placeId);
  const place = index === undefined ? findPosition(placeId) : PLACES[index];
  if (!place) throw unknownPlace(field);
  return place;
}

/** A place as the API shows it. */
export function toPlace(place: GeoPlace, language: Language): Place {
  const { placeId, label, kind, lat, lng, city, province, timeZone } = place;
  return { placeId, label: label[language], kind, lat, lng, city, province, timeZone };
}
