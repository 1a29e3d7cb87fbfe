// Shortest paths over the road graph: Dijkstra's search, steered towards a goal by landmarks (A* with ALT bounds).
import FlatQueue from 'flatqueue';
import { requirePlace } from './place-catalogue';
import { ARC_STARTS, FIRST_ARCS, NEXT_ARCS, NODES, WEIGHTS } from './road-graph';

/** The best ways from one node. Only the entries of `settled` nodes are final. */
interface Tree {
  totals: Float64Array;
  /** The arc by which each node is reached. */
  arcs: Int32Array;
  /** Each after the node that it is reached from. */
  settled: number[];
}

interface Bounds {
  /** Nodes beyond this total are left out. */
  limit?: number;
  goal?: number;
  /** Never more than the true weight from a node to the goal. */
  estimate?: (node: number) => number;
  /** How far past the goal's total to go on searching. */
  slack?: (goalTotal: number) => number;
}

/** The far corners of the network: distances from them bound the distance between any two nodes. */
const LANDMARK_IDS = ['st-johns-nl', 'victoria-bc', 'windsor-on', 'whitehorse-yt', 'sept-iles-qc', 'fort-mcmurray-ab'];

export function createTree(): Tree {
  return { totals: new Float64Array(NODES.length), arcs: new Int32Array(NODES.length), settled: [] };
}

const queue = new FlatQueue<number>();
const isSettled = new Uint8Array(NODES.length);

/** Fills `tree`, which callers reuse: allocating one costs more than a short search. */
export function growTree(tree: Tree, start: number, weights: Float64Array, bounds: Bounds = {}): Tree {
  const { goal, estimate, slack } = bounds;
  const { totals, arcs, settled } = tree;
  let { limit = Number.MAX_VALUE } = bounds;
  totals.fill(Infinity)[start] = 0;
  arcs[start] = -1;
  settled.length = 0;
  isSettled.fill(0);
  queue.clear();
  queue.push(start, 0);

  while (queue.length > 0 && queue.peekValue()! <= limit) {
    const node = queue.pop()!;
    if (isSettled[node]) continue;
    isSettled[node] = 1;
    settled.push(node);
    if (node === goal) {
      if (!slack) break;
      limit = totals[node]! + slack(totals[node]!);
    }
    for (let arc = FIRST_ARCS[node]!; arc >= 0; arc = NEXT_ARCS[arc]!) {
      const next = ARC_STARTS[arc ^ 1]!;
      const total = totals[node]! + weights[arc >> 1]!;
      if (total >= totals[next]! || isSettled[next]) continue;
      totals[next] = total;
      arcs[next] = arc;
      queue.push(next, estimate ? total + estimate(next) : total);
    }
  }
  return tree;
}

/** The arcs from the tree's start to a node. */
export function traceArcs({ arcs }: Tree, node: number): number[] {
  const path: number[] = [];
  for (let arc = arcs[node]!; arc >= 0; arc = arcs[ARC_STARTS[arc]!]!) path.push(arc);
  return path.reverse();
}

let landmarkTotals: Float64Array | undefined;

/** Each node's totals lie side by side, as a search reads them together. A node cut off from the landmarks has 0s. */
function measureLandmarks(): Float64Array {
  const table = new Float64Array(NODES.length * LANDMARK_IDS.length);
  LANDMARK_IDS.forEach((placeId, landmark) => {
    const { settled, totals } = growTree(createTree(), requirePlace(placeId).index, WEIGHTS.cost);
    for (const node of settled) table[node * LANDMARK_IDS.length + landmark] = totals[node]!;
  });
  return table;
}

/** A lower bound of `WEIGHTS.cost` to a goal, by the triangle inequality. */
export function createEstimate(goal: number): (node: number) => number {
  const table = (landmarkTotals ??= measureLandmarks());
  const count = LANDMARK_IDS.length;
  return (node) => {
    let bound = 0;
    for (let landmark = 0; landmark < count; landmark++) {
      const gap = table[goal * count + landmark]! - table[node * count + landmark]!;
      if (gap > bound) bound = gap;
      else if (-gap > bound) bound = -gap;
    }
    return bound;
  };
}
