// Reduces the mesh to the graph that the server searches: nodes only at places, junctions and changes of road.
import type { EdgeRecord, GeoFiles } from '../../src/geo/geo-files';
import { encodePath, measureAlongM, simplifyPath } from '../../src/geo/geometry';
import { crossLink, type Link, type Vertex } from './road-mesh';

const TOLERANCE_M = 50;

/** A ferry must stay one edge, and a toll gate its own. */
function isPassedThrough({ links }: Vertex): boolean {
  const [a, b] = links;
  return links.length === 2 && a!.charge === b!.charge && a!.road?.highway === b!.road?.highway && a!.kmh === b!.kmh;
}

export function contractMesh(places: Vertex[]): GeoFiles['built/roads'] {
  const nodes = new Map(places.map((vertex, index) => [vertex, index]));
  const walked = new Set<Link>();
  const edges: EdgeRecord[] = [];

  // The map grows as the walks reach new junctions, so roads that lead to no place are never visited.
  for (const [start, from] of nodes) {
    for (const first of start.links) {
      if (walked.has(first)) continue;
      const chain = [start];
      for (let link: Link | undefined = first; link;) {
        walked.add(link);
        const next = crossLink(link, chain.at(-1)!);
        chain.push(next);
        link = !nodes.has(next) && isPassedThrough(next) ? next.links.find((other) => !walked.has(other)) : undefined;
      }
      const end = chain.at(-1)!;
      if (!nodes.has(end)) nodes.set(end, nodes.size);
      const path = simplifyPath(chain, TOLERANCE_M);
      const metres = Number(measureAlongM(path).at(-1)!.toFixed(1));
      const minutes = Number(((metres / 1000 / first.kmh) * 60).toFixed(3));
      edges.push([
        from,
        nodes.get(end)!,
        metres,
        minutes,
        first.road?.highway ?? '',
        first.charge ?? '',
        encodePath(path),
      ]);
    }
  }
  return { nodes: encodePath([...nodes.keys()]), edges };
}
