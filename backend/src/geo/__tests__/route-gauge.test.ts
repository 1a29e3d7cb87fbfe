import { isAtFerry, isInBuiltUpArea } from '../alert-zones';
import { requirePlace } from '../place-catalogue';
import { findPointAt, locateOnRoute } from '../route-gauge';
import { planRoute } from '../route-planner';

const toPlaces = (...ids: string[]) => ids.map((id) => requirePlace(id));

test('a position is measured from the line, not from its corners', () => {
  // Highway 2 runs due north here, with many kilometres between its points.
  const route = planRoute(toPlaces('calgary-ab', 'edmonton-ab'));
  const on = findPointAt(route, 60_500);
  expect(locateOnRoute(route, on)).toMatchObject({ offM: 0, atM: 60_500 });
  const { offM, atM } = locateOnRoute(route, { lat: on.lat, lng: on.lng + 0.0434 });
  expect(Math.abs(offM - 3000)).toBeLessThan(100);
  expect(Math.abs(atM - 60_500)).toBeLessThan(500);
  expect(locateOnRoute(route, { lat: 0, lng: 0 }).offM).toBeGreaterThan(5e6);
});

test('on a road driven twice, the last progress picks the pass', () => {
  const route = planRoute(toPlaces('calgary-ab', 'banff-ab', 'calgary-ab'));
  const position = findPointAt(route, 50_000);
  expect(locateOnRoute(route, position, 45_000).atM).toBe(50_000);
  expect(Math.abs(locateOnRoute(route, position, 190_000).atM - (route.distanceM - 50_000))).toBeLessThan(10);
});

test('only the built-up areas of the trip’s own stops count', () => {
  const stops = toPlaces('toronto-on.yorkdale-station', 'westmount-qc');
  const inArea = toPlaces('scarborough-on', 'laval-qc', 'kingston-on').map((place) => isInBuiltUpArea(stops, place));
  expect(inArea).toEqual([true, true, false]);
});

test('a ferry’s queue and crossing are told from the open road', () => {
  const route = planRoute(toPlaces('vancouver-bc', 'victoria-bc'));
  const { fromM, toM } = route.ferries[0]!;
  const marks = [fromM - 10_000, fromM - 1000, (fromM + toM) / 2, toM + 10_000];
  expect(marks.map((atM) => isAtFerry(route, atM))).toEqual([false, true, true, false]);
});

test.each([
  ['Gasoline Alley on Highway 2', 'calgary-ab', 'edmonton-ab', 52.20833, -113.81639],
  ['DriveBC’s Elkhart camera on Highway 97C', 'vancouver-bc', 'kelowna-bc', 49.88838, -120.32459],
  ['DriveBC’s Pennask Summit camera on Highway 97C', 'vancouver-bc', 'kelowna-bc', 49.9093, -120.02417],
  ['Québec 511’s Taschereau bridge camera on the A-20', 'toronto-on', 'montreal-qc', 45.38601, -74.00635],
  ['Québec 511’s camera at km 309 of the A-20', 'montreal-qc', 'quebec-qc', 46.69647, -71.30127],
  ['OpenStreetMap’s way 246254619 on the A-50', 'gatineau-qc', 'mirabel-qc', 45.64592, -75.07818],
  ['OpenStreetMap’s way 246254086 on the A-50', 'gatineau-qc', 'mirabel-qc', 45.66787, -74.98969],
  ['OpenStreetMap’s way 1365004870 on the A-50', 'gatineau-qc', 'mirabel-qc', 45.65286, -74.80329],
])('the route passes the published position of %s', (_spot, from, to, lat, lng) => {
  expect(locateOnRoute(planRoute(toPlaces(from, to)), { lat, lng }).offM).toBeLessThan(300);
});

test('a road that the source misplaces is replaced', () => {
  const onSourceLine = { lat: 49.9163, lng: -120.56807 };
  expect(locateOnRoute(planRoute(toPlaces('vancouver-bc', 'kelowna-bc')), onSourceLine).offM).toBeGreaterThan(2000);
});
