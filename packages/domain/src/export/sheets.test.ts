import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { aFarm, clockAt } from '../../test/growerRecords';
import { translatorFor } from '../texts/translations';
import { writeCsv } from './csv';
import { exportSheet } from './sheets';

const DELIMITERS = { en: ',', fr: ';' };

function exported(sheet, farm, language = 'en', timeZone = 'UTC', period) {
  const settings = {
    t: translatorFor('en'),
    language,
    period,
    ...clockAt('2026-11-01T23:30:00.000Z', timeZone),
  };
  const file = exportSheet(sheet, farm.records(), settings);
  const { data, errors } = Papa.parse(file.text, { header: true, delimiter: DELIMITERS[language] });
  expect(errors).toEqual([]);
  return { ...file, rows: data };
}

test.each([
  ['en', '3.50', '7.5', '-1.68'],
  ['fr', '3,50', '7,5', '-1,68'],
])(
  'in %s, numbers follow the language and awkward text keeps its one cell',
  (language, cost, quantity, lon) => {
    const farm = aFarm({ name: 'Céleri' });
    const notes = 'Wet; "very" wet,\nagain';
    farm.log(farm.crop({ variety: 'Cœur de bœuf' }), {
      costEur: 3.5,
      quantity: 7.5,
      notes,
      product: '=1+1\n+2',
    });
    const { text, rows } = exported('interventions', farm, language);
    expect([...Buffer.from(text).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(rows).toMatchObject([
      {
        Plot: 'Céleri',
        Crops: 'Tomato Cœur de bœuf',
        'Cost (€)': cost,
        Quantity: quantity,
        Notes: notes,
        Product: "'=1+1\n+2",
      },
    ]);
    expect(exported('plots', farm, language).rows).toMatchObject([{ Plot: 'Céleri', Longitude: lon }]);
  },
);

test.each([
  ['America/Martinique', '2026-05-01T03:45:00.000Z', '2026-04-30'],
  ['Indian/Reunion', '2026-04-30T19:45:00.000Z', '2026-04-30'],
  ['Europe/Paris', '2026-10-25T22:45:00.000Z', '2026-10-25'],
  ['Europe/Paris', '2026-03-29T21:45:00.000Z', '2026-03-29'],
])('23:45 in %s stays on its local day', (timeZone, at, day) => {
  const farm = aFarm();
  farm.log([], { at });
  expect(exported('interventions', farm, 'en', timeZone).rows).toMatchObject([
    { Date: day, Time: '23:45', 'Cost (€)': '' },
  ]);
});

test('crops come with their totals, in a file named after the local day', () => {
  const farm = aFarm();
  const tomato = farm.crop();
  farm.harvest(tomato, 0.1, { costEur: 3 });
  farm.harvest(tomato, 0.2);
  expect(exported('crops', farm, 'en', 'Europe/Paris')).toMatchObject({
    name: 'crops-2026-11-02.csv',
    rows: [{ Species: 'Tomato', 'Area (m²)': '100', 'Harvest (kg)': '0.3', 'Cost per kg (€)': '10.00' }],
  });
});

test('an unknown cost is an empty cell, and a known margin follows the first release’s columns', () => {
  const farm = aFarm();
  farm.harvest(farm.crop(), 36);
  const radish = farm.crop({ species: 'radish', areaM2: 15 });
  farm.harvest(radish, 19.5, { count: 65, measure: 'bunch', valueEur: 117, costEur: 21, labourMin: 240 });
  const { text, rows } = exported('crops', farm);
  expect(text).toContain('Cost per kg (€),Crop id,Plot id,Finished on,Value (€)');
  expect(rows).toMatchObject([
    { 'Cost (€)': '', 'Cost per kg (€)': '', 'Margin (€)': '', 'Harvests with no price': '1' },
    { Hours: '4.00', 'Margin (€)': '96.00', 'Margin per m² (€)': '6.40', 'Margin per hour (€)': '24.00' },
  ]);
  expect(exported('interventions', farm).rows[1]).toMatchObject({
    Count: '65',
    Measure: 'bunch',
    'Value (€)': '117.00',
  });
});

test('300 g of a treatment keeps its facts, and is no number of litres', () => {
  const farm = aFarm({ block: 'North' });
  const facts = { authorisationNumber: '9500302', target: 'Blight', waitDays: 7, growthStage: 'BBCH 61' };
  farm.log([], { type: 'treatment', quantity: null, count: 300, measure: 'g', ...facts });
  const { text, rows } = exported('interventions', farm);
  expect(rows).toMatchObject([{ Quantity: '', Unit: '' }]);
  expect(text).toMatch(/,Crop ids,Count,.*,300,g,,,9500302,Blight,7,BBCH 61$/s);
  expect(exported('plots', farm).rows).toMatchObject([{ Block: 'North' }]);
});

test('a year has its own entries, and the crops worked or sown in it with their whole totals', () => {
  const farm = aFarm();
  const leek = farm.crop({ species: 'leek' });
  farm.log([leek, farm.crop()], { costEur: 8, at: '2025-12-31T22:30:00.000Z' });
  farm.harvest(leek, 2, { at: '2025-12-31T23:30:00.000Z' });
  farm.crop({ species: 'kale', sownOn: '2026-12-31' });
  const of2026 = (sheet) => exported(sheet, farm, 'en', 'Europe/Paris', 2026);
  expect(of2026('interventions')).toMatchObject({
    name: 'interventions-2026.csv',
    rows: [{ Date: '2026-01-01' }],
  });
  expect(of2026('crops').rows).toMatchObject([
    { Species: 'Leek', 'Cost per kg (€)': '2.00' },
    { Species: 'Kale' },
  ]);
  expect(exported('crops', farm, 'en', 'UTC', 'days30').name).toBe('crops-2026-10-03_2026-11-01.csv');
});

test('any text reads back as itself, and never as a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aé=+-@;,"\' \t\r\n') });
  const property = fc.property(text, fc.constantFrom('en', 'fr'), (note, language) => {
    const csv = writeCsv(['a', 'b'], [[note, 1]], language);
    const [, [cell, after]] = Papa.parse(csv, { delimiter: DELIMITERS[language], newline: '\r\n' }).data;
    expect([note, `'${note}`]).toContain(cell);
    expect(cell).not.toMatch(/^[=+\-@\t\r]/);
    expect(after).toBe('1');
  });
  fc.assert(property, { seed: 13, numRuns: 300 });
});
