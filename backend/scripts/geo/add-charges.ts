// Adds the ferries to the network, and marks its toll roads.
import { readGeoFile } from '../../src/geo/geo-files';
import { measureAlongM, toLatLng } from '../../src/geo/geometry';
import type { PointIndex } from '../../src/geo/point-index';
import { connectByStreets } from './attach-places';
import { connect, createVertex, type Link, type Vertex } from './road-mesh';

const MAX_TERMINAL_GAP_M = 5000;
const MAX_GATE_GAP_M = 3000;

export function addFerries(roads: PointIndex<Vertex>): void {
  for (const { id, path, checkInMin, crossingMin } of readGeoFile('inputs/ferries')) {
    const chain = path.map(toLatLng).map(createVertex);
    const kmh = measureAlongM(chain).at(-1)! / 1000 / ((checkInMin + crossingMin) / 60);
    chain.slice(1).forEach((next, i) => connect(chain[i]!, next, { kmh, charge: id }));
    for (const terminal of [chain[0]!, chain.at(-1)!]) {
      const road = roads.findNearest(terminal, MAX_TERMINAL_GAP_M);
      if (!road) throw new Error(`The ferry ${id} has a terminal with no road.`);
      connectByStreets(terminal, road);
    }
  }
}

export function markTolls(vertices: Vertex[], roads: PointIndex<Vertex>): void {
  for (const { id, highway, gate } of readGeoFile('inputs/tolls')) {
    const isTolled = ({ road }: Link): boolean => road !== undefined && (!highway || road.highway === highway);
    const links = gate
      ? roads
          .findNearest(toLatLng(gate), MAX_GATE_GAP_M, (vertex) => vertex.links.some(isTolled))
          ?.links.filter(isTolled)
          .slice(0, 1)
      : vertices.flatMap((vertex) => vertex.links.filter(isTolled));
    if (!links?.length) throw new Error(`The toll ${id} is on no road.`);
    for (const link of links) link.charge = id;
  }
}
