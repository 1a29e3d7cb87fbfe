// The average speed on a stretch of road, from its type, its province, its highway and the town around it.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { estimateRadiusM } from '../../src/geo/city-extent';
import type { PlaceRecord } from '../../src/geo/geo-files';
import { isInBox, measureM } from '../../src/geo/geometry';
import { PointIndex } from '../../src/geo/point-index';
import { readInput } from './input-files';
import type { Road } from './read-roads';

const MIN_SLOWING_POPULATION = 10_000;
const TOWN_KMH = { freeway: 80, highway: 60, street: 45 };

export function createSpeedRule(towns: PlaceRecord[]): (road: Road, at: LatLng) => number {
  const { byType, byHighway } = readInput('speeds');
  const centres = towns
    .filter(({ kind, population = 0 }) => kind === 'city' && population >= MIN_SLOWING_POPULATION)
    .map(({ lat, lng, population = 0 }) => ({ lat, lng, radiusM: estimateRadiusM(population, 'centre') }));
  const index = new PointIndex(centres);
  const widestM = Math.max(...centres.map(({ radiusM }) => radiusM));

  return ({ province, highway, type }, at) => {
    if (index.findWithin(at, widestM).some((centre) => measureM(at, centre) <= centre.radiusM)) {
      if (type === 'Freeway') return TOWN_KMH.freeway;
      return type === 'Divided' || type === 'Primary' ? TOWN_KMH.highway : TOWN_KMH.street;
    }
    const own = byHighway.findLast(({ highways, box }) => highways.includes(highway) && (!box || isInBox(at, box)));
    const usualKmh = byType[province]?.[type] ?? byType.default[type];
    return type === 'Freeway' ? usualKmh : (own?.kmh ?? usualKmh);
  };
}
