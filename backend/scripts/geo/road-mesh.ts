// The road network while it is built: every point of every line is a vertex.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import FlatQueue from 'flatqueue';
import { measureM } from '../../src/geo/geometry';
import type { Road } from './read-roads';

export interface Vertex extends LatLng {
  links: Link[];
}

export interface Link {
  ends: [Vertex, Vertex];
  /** Absent for a ferry, and for the local streets that join a place to the network. */
  road?: Road;
  kmh: number;
  /** The id of a toll or ferry. */
  charge?: string;
}

/** Rounded as in a polyline, so that the points of a stored route are exactly the graph's nodes. */
export function createVertex({ lat, lng }: LatLng): Vertex {
  return { lat: Math.round(lat * 1e5) / 1e5, lng: Math.round(lng * 1e5) / 1e5, links: [] };
}

export function connect(a: Vertex, b: Vertex, traits: Omit<Link, 'ends'>): void {
  const link: Link = { ...traits, ends: [a, b] };
  a.links.push(link);
  b.links.push(link);
}

export const crossLink = ({ ends }: Link, from: Vertex): Vertex => (ends[0] === from ? ends[1] : ends[0]);

/** The distance to every vertex within `limitM` of a start, along the roads that `follows` allows. */
export function measureReach(
  start: Vertex,
  limitM: number,
  follows = (link: Link): boolean => link.road !== undefined,
): Map<Vertex, number> {
  const reach = new Map<Vertex, number>();
  const queue = new FlatQueue<Vertex>();
  queue.push(start, 0);
  while (queue.length > 0 && queue.peekValue()! <= limitM) {
    const metres = queue.peekValue()!;
    const vertex = queue.pop()!;
    if (reach.has(vertex)) continue;
    reach.set(vertex, metres);
    for (const link of vertex.links.filter(follows))
      queue.push(crossLink(link, vertex), metres + measureM(...link.ends));
  }
  return reach;
}
