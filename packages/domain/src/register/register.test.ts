import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { anEntry, aPlot } from '../../test/builders';
import { aFarm, noonOn } from '../../test/growerRecords';
import { daysBetween } from '../costs/periods';
import { SPECIES } from '../species';
import { translatorFor } from '../texts/translations';
import eppo from './eppoCodes.json' with { type: 'json' };
import { registerPage } from './page';
import { registerSheet } from './sheet';
import { gapsOf, usesIn } from './uses';

const days = ['2026-01-01', '2026-12-31'];
const timeZone = 'Europe/Paris';
const settings = (language = 'en') => ({ t: translatorFor(language), language, timeZone, days });
const uses = (farm, types = ['treatment']) => usesIn(farm.records(), daysBetween(...days, timeZone), types);
const rows = (farm, language?) =>
  Papa.parse(registerSheet(uses(farm), settings(language)).text, { header: true }).data;
const COPPER = {
  type: 'treatment',
  product: 'Copper',
  authorisationNumber: '0123456',
  quantity: null,
  count: 300,
  measure: 'g',
};

test('300 g on 600 m² is 5 kg/ha on 0.06 ha, with every column', () => {
  const farm = aFarm({ areaM2: 600 });
  farm.log(farm.crop({ variety: 'Roma' }), {
    ...COPPER,
    at: '2026-06-01T22:30:00.000Z',
    growthStage: '61',
    target: 'Blight',
    waitDays: 7,
  });
  expect(rows(farm)).toEqual([
    {
      Date: '2026-06-02',
      Time: '00:30',
      Product: 'Copper',
      'Authorisation number': '0123456',
      Amount: '0.3',
      Unit: 'kg',
      Dose: '5',
      'Dose unit': 'kg/ha',
      Plot: 'North bed',
      'Plot type': 'Garden bed',
      Latitude: '48.11',
      Longitude: '-1.68',
      'Treated area (ha)': '0.06',
      Crop: 'Tomato',
      Variety: 'Roma',
      'EPPO code': 'LYPES',
      'Growth stage': '61',
      Target: 'Blight',
      'Waiting time (days)': '7',
      Missing: '',
    },
  ]);
  expect(rows(farm, 'fr')).toMatchObject([
    { Culture: 'Tomate', Quantité: '0,3', 'Surface traitée (ha)': '0,06' },
  ]);
});

test('crops share the amount by area at one dose, and litres stay litres', () => {
  const farm = aFarm();
  const crops = [farm.crop({ areaM2: 30 }), farm.crop({ species: 'leek', areaM2: 10 })];
  farm.log(crops, { ...COPPER, quantity: 0.02, count: 20, measure: 'ml' });
  expect(rows(farm)).toMatchObject([
    { Amount: '0.015', Dose: '5', 'Dose unit': 'l/ha', 'Treated area (ha)': '0.003' },
    { Amount: '0.005', Dose: '5', 'EPPO code': 'ALLPO', 'Treated area (ha)': '0.001' },
  ]);
});

test('a row keeps the area of its day, on a plot since shrunk and archived', () => {
  const earlierAreas = [{ until: noonOn('2026-08-01'), areaM2: 600 }];
  const farm = aFarm({ areaM2: 50, earlierAreas, archivedOn: '2026-09-01' });
  farm.log(farm.crop(), COPPER);
  farm.log([], COPPER);
  expect(rows(farm).map((row) => row.Dose)).toEqual(['5', '5']);
});

test('a year runs between local midnights, oldest first, and holds only treatments', () => {
  const farm = aFarm();
  for (const at of ['2025-12-31T22:59', '2025-12-31T23:00', '2026-12-31T22:59', '2026-12-31T23:00'])
    farm.log([], { ...COPPER, at: `${at}:00.000Z` });
  farm.log([]);
  expect(rows(farm).map((row) => `${row.Date} ${row.Time}`)).toEqual([
    '2026-01-01 00:00',
    '2026-12-31 23:59',
  ]);
});

test('a row names what it lacks, and a packet gives no dose', () => {
  const farm = aFarm();
  farm.log([], { type: 'treatment', quantity: null, at: noonOn('2026-03-01') });
  farm.log(farm.crop({ species: 'Red cabbage' }), { ...COPPER, count: 2, measure: 'packet' });
  expect(uses(farm).map(gapsOf)).toEqual([
    ['product', 'authorisationNumber', 'amount', 'crop'],
    ['amount', 'eppoCode'],
  ]);
  expect(rows(farm)[1]).toMatchObject({
    Amount: '2',
    Unit: 'packets',
    Dose: '',
    Missing: 'weight or volume, EPPO code',
  });
});

test('a typed code replaces ours on its own crop, and serves its namesakes where we have none', () => {
  const farm = aFarm();
  for (const [species, eppoCode] of [
    ['Chou pommé rouge', 'BRSOR'],
    ['chou pomme rouge'],
    ['radish', 'RAPSN'],
    ['radish'],
  ])
    farm.log(farm.crop({ species, eppoCode }), COPPER);
  expect(
    uses(farm)
      .map((use) => use.eppoCode)
      .sort(),
  ).toEqual(['BRSOR', 'BRSOR', 'RAPSN', 'RAPSR']);
});

test('each bundled code belongs to a bundled species', () => {
  expect(SPECIES.map(({ key }) => key)).toEqual(expect.arrayContaining(Object.keys(eppo.codes)));
});

test("growers' text stays text in the sheet and the page", () => {
  const text = '=1+1 <b>"A" & B</b>;\nx';
  const farm = aFarm({ name: text });
  const crop = farm.crop({ species: text, variety: text });
  farm.log(crop, { ...COPPER, product: text, authorisationNumber: text, target: text, growthStage: text });
  farm.log(crop, { type: 'sowing', quantity: null, count: 1, measure: text, notes: text });
  expect(rows(farm)).toMatchObject([{ Product: `'${text}`, Plot: `'${text}`, Target: `'${text}` }]);
  const page = registerPage(
    { grower: text, treatments: uses(farm), inputs: uses(farm, ['sowing']) },
    settings(),
  );
  expect(page).not.toContain('<b>');
  expect(page.match(/&#60;b&#62;&#34;A&#34; &#38; B/g)).toHaveLength(14);
});

test('the page lists fertilisers and seed by plot only when asked, and says when a part is empty', () => {
  const farm = aFarm();
  farm.log([], { type: 'fertilising', product: 'Compost', quantity: 500, count: 0.5, measure: 't' });
  farm.log([], { type: 'sowing', quantity: null, count: 25, measure: 'g' });
  const words = (inputs?) =>
    registerPage({ grower: 'Ann', treatments: [], inputs }, settings()).replace(/(<[^>]+>|\s)+/g, ' ');
  expect(words()).toContain('Ann · From 2026-01-01 to 2026-12-31 None recorded in this period.');
  expect(words()).not.toContain('Fertilisers');
  expect(words(uses(farm, ['fertilising', 'sowing']))).toMatch(
    /North bed .* Sowing 0.025 kg .* Fertilising Compost 500 kg/,
  );
});

test('the beds of one job are listed in their natural order', () => {
  const plots = ['Bed 4', 'Bed 10', 'Bed 5'].map((name) => aPlot({ name }));
  const interventions = plots.map(({ id }) => anEntry({ ...COPPER, plotId: id, at: noonOn('2026-06-01') }));
  const listed = uses({ records: () => ({ plots, crops: [], interventions }) });
  expect(listed.map(({ plot }) => plot.name)).toEqual(['Bed 4', 'Bed 5', 'Bed 10']);
});
