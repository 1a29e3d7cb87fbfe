import { toPositionId } from '@carpool/domain/contracts/place-contract';
import { toZonedIso } from '../../utils/zoned-time';
import { PLACE_RECORDS, PLACES, requirePlace } from '../place-catalogue';
import { suggestPlaces } from '../place-suggester';

const suggestIds = (typed: string) => suggestPlaces(typed).map(({ placeId }) => placeId);

test.each([
  [
    'montreal-qc',
    ['montreal', ' MONTRÉAL ', 'Montre\u0301al', 'mont', 'Montreal, QC', 'montreal quebec canada', 'Monreal'],
  ],
  ['saint-hyacinthe-qc', ['St Hyacinthe', 'st-hyacinthe', 'Ste Hyacinthe', 'saint hya', 'hyacinthe']],
  ['trois-rivieres-qc', ['trois rivieres', 'troisrivieres']],
  ['st-johns-nl', ['St Johns', 'St. John’s', "Saint John's", 'st john nl', 'St Johns, Terre-Neuve']],
  ['saint-john-nb', ['Saint John', 'St John', 'St. John, N.B.']],
  ['quebec-qc', ['Quebec City', 'Québec', 'ville de quebec', 'Quebec, QC']],
  ['greater-sudbury-on', ['Sudbury', 'Grand Sudbury']],
  ['sault-ste-marie-on', ['Sault Sainte Marie', 'sault st marie']],
  ['st-catharines-on', ['Saint Catharines', 'saint cath on', 'St Catherines ON']],
  ['fort-mcmurray-ab', ['Ft McMurray', 'ft. mc']],
  ['mont-tremblant-qc', ['Mt Tremblant', 'Mount Tremblant', 'tremblant']],
  ['windsor-ns', ['Windsor NS', 'Windsor, Nova Scotia', 'windsor nouvelle-écosse']],
  ['cornwall-pe', ['Cornwall PEI', 'Cornwall, Î.-P.-É.']],
  ['drumheller-ab', ['Drumheller']],
  ['montreal-qc.berri-uqam-metro', ['berri', 'Métro Berri', 'montreal berri']],
  ['kingston-on.on-401', ['Highway 401 at Kingston', 'Kingston hwy 401']],
  ['kingston-on.on-401', ['hwy 401 kingston', '401 kingston', 'kingston 401', 'hwy401 king', 'exit 401 kingston on']],
  ['drummondville-qc.a-20', ['A-20 Drummondville', 'a20 drummond', 'drummondville autoroute 20']],
  ['port-hope-on.on-401-2', ['port hope 401', '401 pt hope']],
  ['toronto-on.yorkdale-station', ['yorkdale mall', 'yorkdale subway']],
  ['toronto-on', ['downtown toronto', 'toronto downtown', 'Toronto city centre']],
  ['montreal-qc', ['downtown montreal', 'centre-ville de Montréal']],
  ['ottawa-on', ['centre-ville d’Ottawa']],
  ['toronto-on.pearson-airport', ['pearson', 'toronto airport', 'airport toronto', 'YYZ']],
  ['montreal-qc.montreal-trudeau-airport', ['YUL', 'montreal airport', 'aeroport montreal', 'trudeau']],
  ['quebec-qc.quebec-jean-lesage-airport', ['aéroport de Québec', 'quebec city airport']],
  ['vancouver-bc.university-of-british-columbia', ['UBC', 'ubc campus']],
  ['north-saanich-bc.swartz-bay-ferry-terminal', ['swartz bay', 'ferry victoria']],
  ['montreal-qc.central-station', ['gare centrale', 'montreal central station']],
  ['notre-dame-de-grace-qc', ['NDG']],
  ['le-plateau-mont-royal-qc', ['plateau', 'le plateau']],
  ['vankleek-hill-on', ['vankleek hill']],
])('%s comes first however it is typed', (placeId, spellings) => {
  expect(spellings.map((typed) => suggestIds(typed)[0])).toEqual(spellings.map(() => placeId));
});

test('namesakes are told apart, largest first', () => {
  const labels = suggestPlaces('Windsor').map(({ label }) => label.en);
  expect(labels.slice(0, 3)).toEqual(['Windsor, ON', 'Windsor, QC', 'Windsor, NS']);
});

test.each(['', ' ,.- ', 'zzzzzz', '🚗', 'constructor', '__proto__'])('%j suggests nothing', (typed) => {
  expect(suggestIds(typed)).toEqual([]);
});

test('a city is found by its own label, in both languages', () => {
  const lost = PLACES.filter(({ kind, population }) => kind === 'city' && population >= 5000).filter(
    ({ label, placeId }) => suggestIds(label.en)[0] !== placeId || suggestIds(label.fr)[0] !== placeId,
  );
  expect(lost.map(({ placeId }) => placeId)).toEqual([]);
});

test('a meeting point is found by its own label, in both languages', () => {
  const lost = PLACES.filter(({ kind }) => kind === 'meeting').filter(({ label }) =>
    Object.values(label).some((typed) => !suggestPlaces(typed).some((found) => found.label.en === label.en)),
  );
  expect(lost.map(({ placeId }) => placeId)).toEqual([]);
});

test.each([
  ['thornhill-on.on-401', 'Hwy 401 near Thornhill', 'Autoroute 401 près de Thornhill'],
  ['essex-on.on-401', 'Hwy 401 near Essex', 'Autoroute 401 près d’Essex'],
  ['hamilton-bc.bc-91', 'Hwy 91 at Hamilton, Richmond', 'Autoroute 91 à Hamilton, Richmond'],
  ['promontory-bc.bc-1', 'Hwy 1 at Chilliwack', 'Autoroute 1 à Chilliwack'],
  ['windsor-ns.ns-101', 'Hwy 101 at Windsor, NS', 'Autoroute 101 à Windsor, NS'],
])('%s is called %s', (placeId, en, fr) => {
  expect(requirePlace(placeId).label).toEqual({ en, fr });
});

test('ids can stand in a comma-separated list in a URL', () => {
  expect(PLACES.filter(({ placeId }) => !/^[a-z0-9.-]{3,100}$/.test(placeId))).toEqual([]);
});

test('each of the 25 largest cities has a well-known meeting place', () => {
  const largest = PLACES.filter(({ kind }) => kind === 'city').sort((a, b) => b.population - a.population);
  const served = new Set(
    PLACE_RECORDS.filter(({ kind, isRoadside }) => kind === 'meeting' && !isRoadside).map(({ cityId }) => cityId),
  );
  expect(largest.slice(0, 25).filter(({ placeId }) => !served.has(placeId))).toEqual([]);
});

test('a position is named after its town, and one abroad is unknown', () => {
  expect(requirePlace(toPositionId({ lat: 43.95971, lng: -78.16512 }))).toMatchObject({
    placeId: 'at:43.9597:-78.1651',
    kind: 'position',
    label: { en: 'Near Cobourg, ON', fr: 'Près de Cobourg, ON' },
    cityId: 'cobourg-on',
  });
  for (const placeId of ['at:48.85:2.35', 'at:99:-999', 'at:NaN:0', 'at:'])
    expect(() => requirePlace(placeId)).toThrow('in Canada');
});

test.each([
  ['vancouver-bc', '-07:00'],
  ['edmonton-ab', '-06:00'],
  ['winnipeg-mb', '-05:00'],
  ['atikokan-on', '-05:00'],
  ['campbellton-nb', '-04:00'],
  ['st-johns-nl', '-03:30'],
])('%s is at %s in January 2027', (placeId, offset) => {
  expect(toZonedIso(Date.UTC(2027, 0, 15), requirePlace(placeId).timeZone).slice(-6)).toBe(offset);
});
