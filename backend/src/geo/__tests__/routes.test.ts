import { readFileSync } from 'node:fs';
import { decodePath, measureAlongM, measureM } from '../geometry';
import { requirePlace } from '../place-catalogue';
import { locateOnRoute } from '../route-gauge';
import { planChoices, planRoute, replanRoute } from '../route-planner';

type Drive = [from: string, to: string, km: number, hours: number];

const drives = JSON.parse(readFileSync(new URL('reference-drives.json', import.meta.url), 'utf8')) as Record<
  string,
  Drive[]
>;
const toPlaces = (...ids: string[]) => ids.map((id) => requirePlace(id));
const plan = (...ids: string[]) => planRoute(toPlaces(...ids));
const listTolls = (...ids: string[]) => plan(...ids).tolls.map(({ name }) => name.en);

function measureErrors([from, to, km, hours]: Drive) {
  const { distanceM, durationMin } = plan(from, to);
  const [distance, time] = [distanceM / 1000 / km - 1, durationMin / 60 / hours - 1].map(Math.abs);
  return { pair: `${from} ${to}`, province: requirePlace(from).province, distance: distance!, time: time! };
}

describe('against the reference drives', () => {
  test.each([
    ['tuned', ['montreal-qc sherbrooke-qc', 'london-on sarnia-on', 'winnipeg-mb winkler-mb']],
    ['heldOut', ['montreal-qc granby-qc', 'charlottetown-pe souris-pe']],
  ])('the %s set is within 5 % and 15 %, but for its known misses', (set, known) => {
    const misses = drives[set]!.map(measureErrors).filter(({ distance, time }) => distance > 0.05 || time > 0.15);
    expect(misses.map(({ pair }) => pair).filter((pair) => !known.includes(pair))).toEqual([]);
  });

  test('every province is within them on average', () => {
    const errors = Object.values(drives).flat().map(measureErrors);
    const provinces = new Set(errors.map(({ province }) => province));
    expect(provinces.size).toBe(12);
    for (const code of provinces) {
      const own = errors.filter(({ province }) => province === code);
      expect(own.reduce((sum, { distance }) => sum + distance, 0) / own.length).toBeLessThan(0.05);
      expect(own.reduce((sum, { time }) => sum + time, 0) / own.length).toBeLessThan(0.15);
    }
  });
});

test('the polyline runs through every stop, and is as long as the route', () => {
  const places = toPlaces('windsor-on', 'london-on', 'toronto-on.yorkdale-station', 'kingston-on.on-401', 'ottawa-on');
  const route = planRoute(places);
  const path = decodePath(route.polyline);
  expect(Math.abs(measureAlongM(path).at(-1)! - route.distanceM)).toBeLessThan(10);
  expect(measureM(path.at(-1)!, places.at(-1)!)).toBeLessThan(2);
  route.waypoints.forEach(({ atM, atMin }, i) => {
    const fix = locateOnRoute(route, places[i]!, atM);
    expect(fix.offM).toBeLessThan(2);
    expect(Math.abs(fix.atMin - atMin)).toBeLessThan(1);
  });
});

test('Montréal to Québec offers the A-20 and the A-40, and an added stop keeps the choice', () => {
  const ends = toPlaces('montreal-qc', 'quebec-qc');
  expect(planChoices(ends).map(({ via }) => via)).toEqual(['A-20', 'A-40']);
  const driven = replanRoute(
    planRoute(ends, 'A-40'),
    toPlaces('montreal-qc', 'montreal-qc.berri-uqam-metro', 'quebec-qc'),
  );
  expect(locateOnRoute(driven, requirePlace('trois-rivieres-qc')).offM).toBeLessThan(5000);
  expect(() => planRoute(ends, 'ON-401')).toThrow('not one of the choices');
});

test('Calgary to Edmonton has one sensible route', () => {
  expect(planChoices(toPlaces('calgary-ab', 'edmonton-ab')).map(({ via }) => via)).toEqual(['AB-2']);
});

test.each([
  ['vancouver-bc', 'victoria-bc', 'Tsawwassen–Swartz Bay', 125],
  ['halifax-ns', 'st-johns-nl', 'North Sydney–Port aux Basques', 540],
  ['quebec-qc', 'baie-comeau-qc', 'Baie-Sainte-Catherine–Tadoussac', 20],
  ['vancouver-bc', 'sechelt-bc', 'Horseshoe Bay–Langdale', 70],
  ['nakusp-bc', 'revelstoke-bc', 'Shelter Bay–Galena Bay', 45],
])('%s to %s crosses by %s', (from, to, name, durationMin) => {
  expect(plan(from, to).ferries).toMatchObject([{ name: { en: name }, durationMin }]);
});

test('tolls are listed where they are paid', () => {
  expect(listTolls('charlottetown-pe', 'moncton-nb')).toEqual(['Confederation Bridge']);
  expect(listTolls('moncton-nb', 'charlottetown-pe')).toEqual([]);
  expect(listTolls('toronto-on', 'montreal-qc')).toEqual([]);
  expect(listTolls('vaudreuil-dorion-qc', 'beauharnois-qc')).toEqual(['A-30 bridge']);
  expect(plan('sechelt-bc', 'vancouver-bc')).toMatchObject({ tolls: [], ferries: [{ perPersonCents: 0 }] });
});

test.each(['iqaluit-nu', 'churchill-mb', 'bowen-island-bc'])('no road leads to %s', (placeId) => {
  expect(() => plan('winnipeg-mb', placeId)).toThrow(expect.objectContaining({ code: 'no_route' }));
});

test('a leg must go somewhere', () => {
  expect(() => plan('ottawa-on', 'ottawa-on', 'toronto-on')).toThrow(expect.objectContaining({ code: 'same_place' }));
});
