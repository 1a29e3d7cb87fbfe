// The best path between two nodes, and a second one that a driver might well prefer.
import { ARC_STARTS, NODES, WEIGHTS } from './road-graph';
import { createEstimate, createTree, growTree, traceArcs } from './road-search';

/** An alternative takes at most this much longer, */
const findSlackMin = (bestMin: number): number => Math.min(45, bestMin * 0.15);
/** spends at least this long away from the best path, */
const findMinApartMin = (bestMin: number): number => Math.max(20, Math.min(90, bestMin * 0.35));
/** and for this share of that time is the best way between its own points, so it has no senseless loop. */
const MIN_PLATEAU_SHARE = 0.4;

const forward = createTree();
const backward = createTree();
const plateauMin = new Float64Array(NODES.length);

/** `weights` must be no less than `WEIGHTS.cost`. */
export function findPath(start: number, goal: number, weights: Float64Array = WEIGHTS.cost): number[] | undefined {
  growTree(forward, start, weights, { goal, estimate: createEstimate(goal) });
  return forward.totals[goal] === Infinity ? undefined : traceArcs(forward, goal);
}

const measureApartMin = (arcs: number[], best: Set<number>): number =>
  arcs.reduce((total, arc) => (best.has(arc) ? total : total + WEIGHTS.cost[arc >> 1]!), 0);

/** The plateau method: where the trees grown from both ends share a long stretch, a good path runs through it. */
export function findPathChoices(start: number, goal: number): number[][] {
  growTree(forward, start, WEIGHTS.cost, { goal, estimate: createEstimate(goal), slack: findSlackMin });
  const bestMin = forward.totals[goal]!;
  if (bestMin === Infinity) return [];
  const best = traceArcs(forward, goal);
  const bestArcs = new Set(best);
  const estimate = (node: number): number => forward.totals[node]!;
  growTree(backward, goal, WEIGHTS.cost, { limit: bestMin + findSlackMin(bestMin), estimate });

  const minApartMin = findMinApartMin(bestMin);
  plateauMin[goal] = 0;
  // Nodes settle in order of the total through them, so the first good one gives the fastest alternative.
  for (const node of backward.settled.slice(1)) {
    const onward = backward.arcs[node]! ^ 1;
    const next = ARC_STARTS[onward ^ 1]!;
    const isPlateau = forward.arcs[next] === onward && !bestArcs.has(onward);
    plateauMin[node] = isPlateau ? plateauMin[next]! + WEIGHTS.cost[onward >> 1]! : 0;
    if (plateauMin[node] < minApartMin * MIN_PLATEAU_SHARE) continue;
    const rest = traceArcs(backward, node).map((arc) => arc ^ 1);
    const other = [...traceArcs(forward, node), ...rest.reverse()];
    const apart = measureApartMin(other, bestArcs);
    if (apart >= minApartMin && plateauMin[node] >= apart * MIN_PLATEAU_SHARE) return [best, other];
  }
  return [best];
}
