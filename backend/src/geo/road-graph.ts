// The road network in memory. An arc is an edge in one direction: twice the edge's index, plus 1 if reversed.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { findIsland } from './ferry-islands';
import { readGeoFile, type FerryRecord, type TollRecord } from './geo-files';
import type { GeoPlace } from './geo-types';
import { decodePath, measureM } from './geometry';
import { PointIndex } from './point-index';

interface Edge {
  metres: number;
  minutes: number;
  highway: string;
  polyline: string;
  /** A ferry has both. */
  toll?: TollRecord;
  ferry?: FerryRecord;
}

interface RoadNode extends LatLng {
  index: number;
}

/** What a driver would rather spend than pay a dollar of tolls. */
const MINUTES_PER_DOLLAR = 1;
/** Real streets from a position are this much longer than the straight line. */
export const STREET_WINDING = 1.3;

const file = readGeoFile('built/roads');
const ferries = new Map(readGeoFile('inputs/ferries').map((ferry) => [ferry.id, ferry]));
const tolls = new Map(readGeoFile('inputs/tolls').map((toll) => [toll.id, toll]));

export const NODES: readonly RoadNode[] = decodePath(file.nodes).map(({ lat, lng }, index) => ({ lat, lng, index }));

const EDGES: readonly Edge[] = file.edges.map(([, , metres, minutes, highway, charge, polyline]) => {
  const ferry = ferries.get(charge);
  return { metres, minutes, highway, polyline, ferry, toll: ferry ?? tolls.get(charge) };
});

/** The node at which each arc starts; it ends where its reverse, `arc ^ 1`, starts. */
export const ARC_STARTS = Uint16Array.from(file.edges.flatMap(([from, to]) => [from, to]));

/** The arcs that leave each node, as linked lists that end in -1. */
export const FIRST_ARCS = new Int32Array(NODES.length).fill(-1);
export const NEXT_ARCS = new Int32Array(ARC_STARTS.length);
ARC_STARTS.forEach((node, arc) => {
  NEXT_ARCS[arc] = FIRST_ARCS[node]!;
  FIRST_ARCS[node] = arc;
});

export const getEdge = (arc: number): Edge => EDGES[arc >> 1]!;

function estimateTollCents({ toll, metres }: Edge): number {
  if (!toll) return 0;
  return toll.centsPerKm ? (toll.centsPerKm * metres) / 1000 : toll.carCents;
}

/** The ways to weigh an edge. */
export const WEIGHTS = {
  /** What routes are chosen by: minutes, with tolls and fares counted as time. */
  cost: Float64Array.from(EDGES, (edge) => edge.minutes + (estimateTollCents(edge) / 100) * MINUTES_PER_DOLLAR),
  /** A pickup never sends a driver over a ferry or a toll bridge, nor a passenger over a ferry. */
  detourMin: Float64Array.from(EDGES, ({ toll, minutes }) => (toll && !toll.centsPerKm ? Infinity : minutes)),
  landM: Float64Array.from(EDGES, ({ ferry, metres }) => (ferry ? Infinity : metres)),
};

let nodeIndex: PointIndex<RoadNode> | undefined;

/** Where a place joins the graph on its own side of the water, and the metres of street that it takes to get there. */
export function findEntry(place: GeoPlace): { node: number; streetM: number } {
  if (place.index >= 0) return { node: place.index, streetM: 0 };
  nodeIndex ??= new PointIndex(NODES);
  const island = findIsland(place);
  const node = nodeIndex.findNearest(place, Infinity, (other) => findIsland(other) === island)!;
  return { node: node.index, streetM: measureM(place, node) * STREET_WINDING };
}
