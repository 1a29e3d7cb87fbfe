// Builds backend/data/geo/built from Natural Earth, GeoNames and the files in backend/data/geo/inputs.
import { writeFileSync } from 'node:fs';
import { estimateRadiusM } from '../../src/geo/city-extent';
import { locateGeoFile, readGeoFile, type GeoFiles, type PlaceRecord } from '../../src/geo/geo-files';
import { measureM } from '../../src/geo/geometry';
import { PointIndex } from '../../src/geo/point-index';
import { addFerries, markTolls } from './add-charges';
import { attachPlace } from './attach-places';
import { contractMesh } from './contract-mesh';
import { drawBaseMap } from './draw-base-map';
import { readInput } from './input-files';
import { joinRoads } from './join-roads';
import { placeListedPoints } from './listed-points';
import type { Placed } from './placed';
import { readRoads } from './read-roads';
import { readTowns } from './read-towns';
import { createVertex, type Vertex } from './road-mesh';
import { createSpeedRule } from './road-speeds';
import { placeRoadsidePoints } from './roadside-points';

const MIN_STREET_REACH_M = 1000;
const NOTABLE_OFF_ROAD_M = 1500;

/** One record a line, so that a rebuild gives a readable diff. */
function writeGeoFile<File extends keyof GeoFiles>(name: File, content: GeoFiles[File]): void {
  const json = JSON.stringify(content).replace(/(?<="\],|\},)(?=\[\d+,|\{"placeId")/g, '\n');
  writeFileSync(locateGeoFile(name), `${json}\n`);
}

function placeTown(town: PlaceRecord, roads: PointIndex<Vertex>): Placed {
  const vertex = createVertex(town);
  const population = town.kind === 'city' ? (town.population ?? 0) : 0;
  attachPlace(vertex, roads, Math.max(MIN_STREET_REACH_M, estimateRadiusM(population, 'centre') / 3));
  const offRoadM = Math.round(Math.min(...vertex.links.map(({ ends }) => measureM(...ends))));
  return { record: offRoadM > NOTABLE_OFF_ROAD_M && offRoadM < Infinity ? { ...town, offRoadM } : town, vertex };
}

/** Trips store place ids, so a rebuild may add places but never lose one. */
function checkIdsKept(places: PlaceRecord[], before: PlaceRecord[]): void {
  const ids = new Set(places.map(({ placeId }) => placeId));
  if (ids.size < places.length) throw new Error('Two places have the same id.');
  const lost = before.filter(({ placeId }) => !ids.has(placeId));
  if (lost.length > 0) throw new Error(`This build would lose ${lost.map(({ placeId }) => placeId).join(', ')}`);
}

const folder = process.argv[2];
if (!folder) throw new Error('Give the folder that holds Natural Earth’s cultural/ and physical/ shapefiles.');

const before = readGeoFile('built/places');
const towns = readTowns();
const lines = await readRoads(folder);
const vertices = joinRoads(lines, createSpeedRule(towns));
const roads = new PointIndex(vertices);
markTolls(vertices, roads);
addFerries(roads);

const { roadless } = readInput('place-corrections');
const isRoadless = ({ placeId }: PlaceRecord): boolean => roadless.includes(placeId);
const connected = towns.filter((town) => !isRoadless(town)).map((town) => placeTown(town, roads));
const placed = [
  ...connected,
  ...towns.filter(isRoadless).map((record) => ({ record, vertex: createVertex(record) })),
  ...placeListedPoints(towns, roads),
  ...placeRoadsidePoints(connected, roads, before),
];
const places = placed.map(({ record }) => record);
checkIdsKept(places, before);
const graph = contractMesh(placed.map(({ vertex }) => vertex));

writeGeoFile('built/places', places);
writeGeoFile('built/roads', graph);
writeGeoFile('built/base-map', await drawBaseMap(folder, lines));
console.log(`Built ${places.length} places and ${graph.edges.length} stretches of road.`);
