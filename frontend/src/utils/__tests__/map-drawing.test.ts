// Where the web map writes the names of towns.
import { frameMap, placeTownNames } from '../map-drawing';

const truro = { name: 'Truro', lat: 45.365, lng: -63.28 };
const map = { land: [], lakes: [], islands: [], borders: [], roads: [], highways: [], towns: [truro] };
const frame = frameMap([truro], 358, 192);
const [north, south] = [0.012, -0.012].map((shift) => ({ ...truro, lat: truro.lat + shift }));

test('a town’s name stands over it, goes under it for a pin, and gives way to two', () => {
  const { y } = frame.project(truro);
  expect(placeTownNames(frame, map, [truro])[0].y).toBeLessThan(y);
  expect(placeTownNames(frame, map, [north])[0].y).toBeGreaterThan(y);
  expect(placeTownNames(frame, map, [north, south])).toEqual([]);
});
