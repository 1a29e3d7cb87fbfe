// Canada's road lines, with those that the source lacks or draws in the wrong place.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { densifyPath, isInBox, toLatLng, type Box } from '../../src/geo/geometry';
import { PROVINCES } from '../../src/geo/provinces';
import { readInput, type RoadType } from './input-files';
import { readShapes, type Shape } from './natural-earth';

export interface Road {
  province: string;
  /** Such as "A-20" or "ON-401"; empty for a road with no number. */
  highway: string;
  type: RoadType;
}

export interface RoadLine {
  road: Road;
  path: LatLng[];
}

/** Lines get a point at least this often, so that anything can be joined to a road at its nearest point. */
export const STEP_M = 400;

export const isMainRoad = ({ type }: Road): boolean => ['Freeway', 'Divided', 'Primary'].includes(type);

function nameHighway(province: string, number: string | null | undefined): string {
  if (!number || number === 'QEW') return number ?? '';
  const isAutoroute = province === 'QC' && (Number(number) < 100 || Number(number) >= 400);
  return `${isAutoroute ? 'A' : province}-${number}`;
}

function toRoad({ state, number, type, divided }: Shape['properties']): Road {
  const province = PROVINCES.find(({ names }) => names.includes(state ?? ''))!.code;
  const highway = nameHighway(province, number);
  if (type === 'Tollway') return { province, highway, type: 'Freeway' };
  return { province, highway, type: type === 'Primary' && divided === 'Divided' ? 'Divided' : (type as RoadType) };
}

/** The pieces of a line that remain without its points in the boxes. */
function cutOut({ road, path }: RoadLine, boxes: Box[]): RoadLine[] {
  const pieces: LatLng[][] = [[]];
  for (const point of path) {
    if (boxes.some((box) => isInBox(point, box))) pieces.push([]);
    else pieces.at(-1)!.push(point);
  }
  return pieces.filter((piece) => piece.length > 1).map((piece) => ({ road, path: piece }));
}

export async function readRoads(folder: string): Promise<RoadLine[]> {
  const shapes = await readShapes(folder, 'cultural/ne_10m_roads_north_america');
  const additions = readInput('added-roads');
  const listReplaced = (road: Road): Box[] =>
    additions.flatMap(({ highway, replaces }) => (replaces && highway === road.highway ? [replaces] : []));
  const mapped = shapes
    .filter(({ properties: { country, type } }) => country === 'Canada' && type !== 'Winter' && type !== 'Ferry')
    .flatMap(({ properties, parts }) => parts.flat().map((path) => ({ road: toRoad(properties), path })))
    .flatMap((line) => cutOut(line, listReplaced(line.road)));
  const added = additions.map(({ province, highway, type, path }) => ({
    road: { province, highway, type },
    path: path.map(toLatLng),
  }));
  return [...mapped, ...added].map(({ road, path }) => ({ road, path: densifyPath(path, STEP_M) }));
}
