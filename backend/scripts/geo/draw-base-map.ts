// The shapes under a web map's route: land, lakes, borders and roads.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import type { GeoFiles } from '../../src/geo/geo-files';
import { clipLine, clipRing, encodePath, simplifyPath, type Box } from '../../src/geo/geometry';
import { readShapes } from './natural-earth';
import { isMainRoad, type RoadLine } from './read-roads';

/** Wider than the roads, since a map of a long trip shows much that lies around it. */
const EXTENT: Box = [-170, 25, -40, 78];
const TOLERANCE_M = 120;

const encodeAll = (paths: LatLng[][]): string[] =>
  paths.filter((path) => path.length > 1).map((path) => encodePath(simplifyPath(path, TOLERANCE_M)));
const encodeRings = (rings: LatLng[][]): string[] => encodeAll(rings.map((ring) => clipRing(ring, EXTENT)));

export async function drawBaseMap(folder: string, lines: RoadLine[]): Promise<GeoFiles['built/base-map']> {
  const readParts = async (name: string): Promise<LatLng[][][]> =>
    (await readShapes(folder, name)).flatMap(({ parts }) => parts);
  const land = await readParts('physical/ne_10m_land');
  const lakes = await readParts('physical/ne_10m_lakes');
  const borders = await readParts('cultural/ne_10m_admin_0_boundary_lines_land');
  return {
    land: encodeRings(land.map(([outline]) => outline!)),
    lakes: encodeRings(lakes.map(([outline]) => outline!)),
    islands: encodeRings(lakes.flatMap(([, ...holes]) => holes)),
    borders: encodeAll(borders.flat().flatMap((line) => clipLine(line, EXTENT))),
    roads: encodeAll(lines.filter(({ road }) => !isMainRoad(road)).map(({ path }) => path)),
    highways: encodeAll(lines.filter(({ road }) => isMainRoad(road)).map(({ path }) => path)),
  };
}
