// The average speed on a stretch of road, from its type, its province, its highway and the town around it.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { estimateRadiusM } from '../../src/geo/city-extent';
import type { PlaceRecord } from '../../src/geo/geo-files';
import { isInBox, measureM } from '../../src/geo/geometry';
import { PointIndex } from '../../src/geo/point-index';
import { readInput } from './input-files';
import { isMainRoad, type Road } from './read-roads';

interface SlowZone extends LatLng {
  radiusM: number;
  maxKmh: Record<'freeway' | 'highway' | 'street', number>;
}

const SLOW_ZONES = [
  { extent: 'centre', minPopulation: 10_000, maxKmh: { freeway: 80, highway: 58, street: 40 } },
  { extent: 'limits', minPopulation: 150_000, maxKmh: { freeway: 98, highway: 72, street: 48 } },
] as const;

function listSlowZones(towns: PlaceRecord[]): SlowZone[] {
  return SLOW_ZONES.flatMap(({ extent, minPopulation, maxKmh }) =>
    towns
      .filter(({ kind, population = 0 }) => kind === 'city' && population >= minPopulation)
      .map(({ lat, lng, population = 0 }) => ({ lat, lng, radiusM: estimateRadiusM(population, extent), maxKmh })),
  );
}

export function createSpeedRule(towns: PlaceRecord[]): (road: Road, at: LatLng) => number {
  const { byType, byHighway } = readInput('speeds');
  const zones = listSlowZones(towns);
  const index = new PointIndex(zones);
  const widestM = Math.max(...zones.map(({ radiusM }) => radiusM));

  return (road, at) => {
    const { province, highway, type } = road;
    const grade = type === 'Freeway' ? 'freeway' : highway && isMainRoad(road) ? 'highway' : 'street';
    const own = byHighway.findLast(({ highways, box }) => highways.includes(highway) && (!box || isInBox(at, box)));
    const openKmh = (type !== 'Freeway' && own?.kmh) || (byType[province]?.[type] ?? byType.default[type]);
    const around = index.findWithin(at, widestM).filter((zone) => measureM(at, zone) <= zone.radiusM);
    return Math.min(openKmh, ...around.map(({ maxKmh }) => maxKmh[grade]));
  };
}
