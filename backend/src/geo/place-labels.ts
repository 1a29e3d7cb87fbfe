// What each place is called, so that its label is complete by itself.
import type { Text } from '@carpool/domain/utils/text';
import { estimateRadiusM } from './city-extent';
import { toText, toTownId, type PlaceRecord } from './geo-files';
import { measureM } from './geometry';
import { pickLeast, PointIndex } from './point-index';

/** Even a village's exit can be this far from its centre. */
const MIN_TOWN_RADIUS_M = 3500;
/** Beyond this, a large town has usually given way to its neighbour. */
const MAX_TOWN_RADIUS_M = 6000;
const SAME_SPOT_M = 100;

/** French "de" before a name. */
export const writeOf = (name: string): string => (/^[AÂEÉIÎOU]/.test(name) ? `d’${name}` : `de ${name}`);

function qualify(name: Text, by: Text): Text {
  const join = (own: string, other: string): string => (own.includes(other) ? own : `${own}, ${other}`);
  return { en: join(name.en, by.en), fr: join(name.fr, by.fr) };
}

function addProvince({ name, province }: PlaceRecord): Text {
  const { en, fr } = toText(name);
  return { en: `${en}, ${province}`, fr: `${fr}, ${province}` };
}

/** Above 1 for a point outside the town. */
function measureOutside(point: PlaceRecord, town: PlaceRecord): number {
  const radiusM = estimateRadiusM(town.population ?? 0, 'limits');
  return measureM(point, town) / Math.min(MAX_TOWN_RADIUS_M, Math.max(MIN_TOWN_RADIUS_M, radiusM));
}

/** `records` has the larger of two towns first. */
export function createLabelRule(records: readonly PlaceRecord[]): (record: PlaceRecord) => Text {
  const byId = new Map(records.map((record) => [record.placeId, record]));
  const roadsides = new PointIndex(records.filter(({ isRoadside }) => isRoadside));
  const cities = records.filter(({ kind }) => kind === 'city');
  const largestByName = new Map(cities.reverse().map((city) => [toText(city.name).en, city]));

  const addCity = ({ name, cityId }: PlaceRecord): Text => qualify(toText(name), toText(byId.get(cityId!)!.name));

  function nameTown(town: PlaceRecord): Text {
    if (town.cityId) return addCity(town);
    return largestByName.get(toText(town.name).en) === town ? toText(town.name) : addProvince(town);
  }

  /** A point outside its own town takes the name of another town's point on the same spot, if that one fits better. */
  function findTown(point: PlaceRecord): PlaceRecord {
    const own = byId.get(toTownId(point))!;
    if (measureOutside(point, own) <= 1) return own;
    const twins = roadsides.findWithin(point, SAME_SPOT_M);
    const towns = twins.map((twin) => byId.get(toTownId(twin))!);
    return pickLeast(towns, (town) => measureOutside(point, town))!;
  }

  function labelRoadside(point: PlaceRecord): Text {
    const town = findTown(point);
    const [road, name] = [toText(point.name), nameTown(town)];
    return measureOutside(point, town) <= 1
      ? { en: `${road.en} at ${name.en}`, fr: `${road.fr} à ${name.fr}` }
      : { en: `${road.en} near ${name.en}`, fr: `${road.fr} près ${writeOf(name.fr)}` };
  }

  return (record) => {
    if (record.kind === 'city') return addProvince(record);
    return record.isRoadside ? labelRoadside(record) : addCity(record);
  };
}
