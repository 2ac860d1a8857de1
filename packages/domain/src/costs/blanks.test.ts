import { expect, test } from 'vitest';
import { aBaseline } from '../../test/builders';
import { aFarm, clockAt, noonOn } from '../../test/growerRecords';
import { attemptAt } from '../challenges/score';
import { ownFigures } from '../insights/comparison';
import { periodFigures } from '../insights/periodFigures';
import { blanksIn } from './blanks';
import { ALL_TIME } from './periods';
import { savingsOver } from './savings';
import { costPerKg, costPerKgWithLabour, pooled } from './totals';

const clock = clockAt(noonOn('2026-07-30'));

test('36 kg with only blank costs has no cost per kg, and leaves another crop’s €5.00/kg alone', () => {
  const farm = aFarm();
  const [costed, blank] = [farm.crop({ status: 'finished' }), farm.crop({ status: 'finished' })];
  farm.harvest(costed, 4, { costEur: 20 });
  farm.log(blank, { labourMin: 60 });
  farm.harvest(blank, 36);
  farm.add('baselines', aBaseline());
  const ledger = farm.ledger();
  const unknown = ledger.crops.get(blank.id);
  expect([unknown.costCents, costPerKg(unknown), costPerKgWithLabour(unknown, 12)]).toEqual([
    null,
    null,
    null,
  ]);
  expect(costPerKg(pooled(periodFigures(ledger, ALL_TIME, clock).harvestedCrops))).toBe(5);
  expect(ownFigures(ledger, clock).get('tomato').costPerKg).toBe(5);
  const saving = { metric: 'eur_saved', startsOn: '2026-05-01', endsOn: '2026-05-31' };
  expect(attemptAt(saving, ledger, clock).value).toBe(0);
});

test('a typed 0 is a cost', () => {
  const farm = aFarm();
  farm.harvest(farm.crop({ status: 'finished' }), 4, { costEur: 0 });
  expect(ownFigures(farm.ledger(), clock).get('tomato').costPerKg).toBe(0);
});

test.each([
  ['compost', [{ type: 'fertilising', product: 'Compost' }], 1],
  ['free compost', [{ type: 'fertilising', costEur: 0 }], 0],
  ['seed and a spray', [{ type: 'sowing' }, { type: 'treatment' }], 2],
  [
    'a photo note, weeding and picking',
    [{ type: 'upkeep', quantity: null }, { type: 'upkeep' }, { type: 'harvest' }],
    0,
  ],
  ['mulch', [{ type: 'upkeep', product: 'Straw' }], 1],
  ['water that is never paid for', [{}, { costEur: 0 }], 0],
  ['water that was paid for once', [{}, { costEur: 2 }], 1],
  ['one job on three beds', Array(3).fill({ type: 'fertilising', jobId: crypto.randomUUID() }), 1],
])('blank costs of %s', (_, entries, count) => {
  const farm = aFarm();
  const crops = [farm.crop(), farm.crop()];
  for (const fields of entries) farm.log(crops, fields);
  expect(blanksIn(farm.ledger().items, 'costEur')).toHaveLength(count);
});

test('litres of feed are no number of kg, not even 0', () => {
  const farm = aFarm();
  const tomato = farm.crop({ status: 'finished' });
  const kgPerM2 = () => ownFigures(farm.ledger(), clock).get('tomato').fertiliserKgPerM2;
  farm.log(tomato, { type: 'fertilising', quantity: null, count: 5, measure: 'l' });
  expect(kgPerM2()).toBeNull();
  farm.log(tomato, {
    type: 'fertilising',
    quantity: 500,
    count: 0.5,
    measure: 't',
    at: noonOn('2026-06-01'),
  });
  expect(kgPerM2()).toBe(5);
});

test.each([
  ['2026-05-30', false, 3, 'days'],
  ['2026-07-30', false, 3, 'crops'],
  ['2026-07-30', true, null, 'amounts'],
  ['2026-07-30', false, null, 'both'],
  ['2026-07-30', true, 3, null],
])(
  'on %s, entries since 1 May (a crop: %s, a cost: %s) lack %s for € saved',
  (today, hasCrop, costEur, missing) => {
    const farm = aFarm();
    farm.log(hasCrop ? farm.crop() : [], { costEur });
    expect(savingsOver(farm.ledger(), 'cost', ALL_TIME, clockAt(noonOn(today))).missing).toBe(missing);
  },
);
