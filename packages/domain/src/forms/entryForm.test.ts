import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { anEntry, aPlot } from '../../test/builders';
import { context, NOW, submit } from '../../test/forms';
import { aFarm } from '../../test/growerRecords';
import { cropTotals } from '../costs/ledger';
import { costPerKg } from '../costs/totals';
import { DAY_MS } from '../durations';
import { repeatedCropIds } from './entryCrops';
import { entryFormSchema, typedEntry, upgradedEntryDraft } from './entryForm';

const blank = () =>
  typedEntry({ id: randomUUID(), type: 'harvest', at: new Date(NOW).toISOString() }, false, '.');

const read = (farm, fields, edited?) =>
  submit(entryFormSchema(context, farm.records(), edited && [edited]), {
    ...blank(),
    plotIds: [farm.plot.id],
    quantity: '1',
    ...fields,
  });

test.each([
  ['harvest', '750', 'g', 0.75, 'kg'],
  ['harvest', '750 G', 'kg', 0.75, 'kg'],
  ['harvest', '1,25kg', 'g', 1.25, 'kg'],
  ['watering', '500 ml', 'l', 0.5, 'l'],
  ['sowing', '', 'plants', null, 'plants'],
])('%s typed as "%s" with %s chosen is %s %s', (type, typed, chosen, quantity, unit) => {
  expect(read(aFarm(), { type, quantity: typed, unit: chosen })).toMatchObject([{ quantity, unit }]);
});

test.each([
  ['watering', 'g', 'l'],
  ['sowing', 'kg', 'seeds'],
  ['harvest', 'plants', 'kg'],
  ['harvest', 'g', 'g'],
  ['sowing', 'plants', 'plants'],
])(
  'a draft of a %s kept with %s before there were measures opens in %s, as it was shown',
  (type, unit, shown) => {
    expect(upgradedEntryDraft({ type, unit, quantity: '750' })).toEqual({
      type,
      unit: shown,
      quantity: '750',
    });
  },
);

test('field case 3: harvests typed as 750 g and 1.25 kg, for €10, cost €5.00 a kg', () => {
  const farm = aFarm();
  const crop = farm.crop();
  for (const fields of [{ quantity: '750', unit: 'g', costEur: '10 €' }, { quantity: '1.25' }])
    farm.add('interventions', read(farm, { ...fields, cropIds: [crop.id] })[0]);
  const totals = cropTotals(farm.records(), crop.id);
  expect([totals.harvestKg, costPerKg(totals)]).toEqual([2, 5]);
});

test('a blank cost is not a cost of 0', () => {
  expect([' ', '0'].map((costEur) => read(aFarm(), { costEur })[0].costEur)).toEqual([null, 0]);
});

test.each([
  [{ quantity: '' }, { quantity: 'A harvest needs its weight in kg.' }],
  [{ quantity: '2 l' }, { quantity: 'Enter a number, such as 7.5 or 7,5.' }],
  [{ quantity: '-4' }, { quantity: 'Enter a number without a minus sign.' }],
  [{ costEur: '3.456' }, { costEur: 'Use at most two decimals.' }],
  [{ labourMin: '1,5' }, { labourMin: 'Enter a whole number.' }],
  [{ at: new Date(NOW + 2 * DAY_MS).toISOString() }, { at: expect.stringMatching(/1 day in the future/) }],
  [{ plotIds: ['a deleted plot'] }, { plotIds: expect.stringMatching(/plot/) }],
])('%j is refused under its own field', (fields, problems) => {
  expect(read(aFarm(), fields)).toEqual(problems);
});

test('a crop is needed once the plot has an unfinished one, but not by an entry from before it', () => {
  const farm = aFarm();
  farm.crop({ status: 'finished' });
  const [earlier] = read(farm, {});
  expect(earlier.cropIds).toEqual([]);
  farm.crop();
  expect(read(farm, {})).toEqual({ cropIds: expect.stringMatching(/crop/) });
  expect(read(farm, typedEntry(earlier, true, '.'), earlier)).toEqual([earlier]);
});

test('several plots share quantity, cost and labour by area, and a second save has the same ids', () => {
  const farm = aFarm({ areaM2: 20 });
  const small = farm.add('plots', aPlot({ areaM2: 10 }));
  const [first, second] = [farm.crop(), farm.crop({ plotId: small.id })];
  const typed = {
    id: randomUUID(),
    plotIds: [farm.plot.id, small.id],
    cropIds: [first.id, second.id],
    costEur: '10',
    labourMin: '50',
  };
  const entries = read(farm, typed);
  expect(entries).toMatchObject([
    { plotId: farm.plot.id, cropIds: [first.id], quantity: 0.667, costEur: 6.67, labourMin: 33 },
    { plotId: small.id, cropIds: [second.id], quantity: 0.333, costEur: 3.33, labourMin: 17 },
  ]);
  expect(entries[0].id).not.toBe(entries[1].id);
  expect(read(farm, typed)).toEqual(entries);
  expect(read(farm, { ...typed, cropIds: [first.id] })).toHaveProperty('cropIds');
});

test.each(['.', ',', null])('an entry opened and saved with the decimal mark %s is unchanged', (mark) => {
  const farm = aFarm();
  const entry = farm.harvest(farm.crop(), 1.234, { costEur: 1234.5, labourMin: 20, lineage: 'k3f9x1' });
  expect(
    submit(entryFormSchema({ ...context, mark }, farm.records(), [entry]), typedEntry(entry, true, mark)),
  ).toEqual([{ ...entry, updatedAt: expect.any(String) }]);
});

test("upkeep's one minutes field is stored as its labour and its quantity", () => {
  expect(read(aFarm(), { type: 'upkeep', quantity: 'hidden', labourMin: '45 min' })).toMatchObject([
    { quantity: 45, unit: 'min', labourMin: 45 },
  ]);
  expect(Object.keys(read(aFarm(), { type: 'upkeep', labourMin: '999999999' }))).toEqual(['labourMin']);
});

test.each([
  [7.5, 0, '7.5'],
  [null, 25, '25'],
  [40, 25, '25'],
])(
  'upkeep stored with quantity %s and labour %s shows %s, and changes only when that does',
  (quantity, labourMin, shown) => {
    const farm = aFarm();
    const entry = anEntry({ plotId: farm.plot.id, type: 'upkeep', quantity, labourMin });
    const typed = typedEntry(entry, true, '.');
    expect(typed.labourMin).toBe(shown);
    expect(read(farm, { ...typed, notes: 'Hoed' }, entry)).toMatchObject([{ quantity, labourMin }]);
    expect(read(farm, { ...typed, labourMin: '90' }, entry)).toMatchObject([{ quantity: 90, labourMin: 90 }]);
  },
);

test('an entry keeps a deleted crop on its own plot, and takes no crop to another', () => {
  const farm = aFarm();
  const other = farm.add('plots', aPlot());
  const entry = anEntry({ plotId: farm.plot.id, cropIds: [farm.crop().id, randomUUID()] });
  const typed = typedEntry(entry, true, '.');
  expect(read(farm, typed, entry)).toMatchObject([{ cropIds: entry.cropIds }]);
  expect(read(farm, { ...typed, plotIds: [other.id] }, entry)).toMatchObject([{ cropIds: [] }]);
});

test('logged again, work keeps a finished crop until another grows there, and a harvest always does', () => {
  const farm = aFarm();
  const cropIds = [farm.crop({ status: 'finished' }).id];
  const again = (type) =>
    repeatedCropIds(anEntry({ plotId: farm.plot.id, type, cropIds }), farm.records().crops);
  expect([again('harvest'), again('watering')]).toEqual([cropIds, cropIds]);
  farm.crop();
  expect([again('harvest'), again('watering')]).toEqual([cropIds, []]);
});
