import { findIsland } from '../ferry-islands';
import { readGeoFile } from '../geo-files';
import { findNearbyPlaces } from '../nearby-places';
import { requirePlace } from '../place-catalogue';
import { ARC_STARTS, getEdge, NODES } from '../road-graph';
import { planRoute } from '../route-planner';

const plan = (...ids: string[]) => planRoute(ids.map((id) => requirePlace(id)));

test.each([
  ['Wolfe Island', 'at:44.1930:-76.4400'],
  ['Amherst Island', 'at:44.1700:-76.7000'],
  ['Île aux Coudres', 'at:47.4200:-70.3900'],
  ['Quadra Island', 'at:50.0430:-125.2170'],
])('no road or meeting point is near a position on %s', (_island, placeId) => {
  expect(findNearbyPlaces(requirePlace(placeId)).filter(({ place }) => place.kind === 'meeting')).toEqual([]);
  expect(() => plan(placeId, 'montreal-qc')).toThrow(expect.objectContaining({ code: 'no_route' }));
});

test('a position on the facing shore keeps its roads', () => {
  expect(plan('at:44.2300:-76.4600', 'montreal-qc').ferries).toEqual([]);
});

test('a position on an island whose ferry we know takes that ferry', () => {
  expect(plan('at:48.8510:-123.5720', 'duncan-bc').ferries).toHaveLength(1);
});

test('each island has a node, which only a ferry joins to other land', () => {
  const islands = NODES.map(findIsland);
  expect(readGeoFile('inputs/ferry-islands').filter(({ name }) => !islands.includes(name))).toEqual([]);
  const bridges = [...ARC_STARTS].filter(
    (node, arc) => !getEdge(arc).ferry && islands[node] !== islands[ARC_STARTS[arc ^ 1]!],
  );
  expect(bridges.map((node) => NODES[node])).toEqual([]);
});
