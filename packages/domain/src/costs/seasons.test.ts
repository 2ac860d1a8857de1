import { expect, test } from 'vitest';
import { aFarm, clockAt, noonOn } from '../../test/growerRecords';
import { ownFigures } from '../insights/comparison';
import { periodOf } from '../insights/periodChoice';
import { periodFigures } from '../insights/periodFigures';
import { predictedYields } from '../insights/prediction';
import { seasonsOf } from './seasons';
import { costPerKg, pooled } from './totals';

const clock = clockAt(noonOn('2027-06-20'));
const perKgByYear = (farm, crop) =>
  seasonsOf(farm.ledger().crops.get(crop.id), 'Europe/Paris').map((season) => [
    season.year,
    costPerKg(season),
  ]);

test.each(['apple', 'Zorblat'])('%s, picked in two autumns, is counted by the year', (species) => {
  const farm = aFarm();
  const tree = farm.crop({ species });
  farm.harvest(tree, 40, { costEur: 20, at: noonOn('2025-09-20') });
  // Already 2026 in Paris.
  farm.log(tree, { costEur: 15, at: '2025-12-31T23:30:00.000Z' });
  farm.harvest(tree, 60, { at: noonOn('2026-09-20') });
  expect(perKgByYear(farm, tree)).toEqual([
    [2026, 0.25],
    [2025, 0.5],
  ]);

  const inParis = { ...clock, timeZone: 'Europe/Paris' };
  const headline = (choice) =>
    costPerKg(pooled(periodFigures(farm.ledger(), periodOf(choice, inParis), inParis).harvestedCrops));
  expect([2026, 2025, 'all'].map(headline)).toEqual([0.25, 0.5, 0.35]);
});

test.each(['leek', 'Zorblat'])('%s, picked around New Year, is one season', (species) => {
  const farm = aFarm();
  const annual = farm.crop({ species });
  farm.log(annual, { costEur: 40, at: noonOn('2026-09-15') });
  farm.harvest(annual, 2, { at: noonOn('2026-12-28') });
  farm.log(annual, { at: noonOn('2027-01-02') });
  expect(perKgByYear(farm, annual)).toEqual([[2026, 20]]);
  farm.harvest(annual, 38, { at: noonOn('2027-01-04') });
  expect(perKgByYear(farm, annual)).toEqual([[2027, 1]]);
});

function strawberries(status) {
  const farm = aFarm();
  const old = farm.crop({ species: 'strawberry', areaM2: 10, status });
  for (const year of [2024, 2025, 2026]) {
    farm.log(old, { type: 'treatment', at: noonOn(`${year}-04-10`) });
    farm.harvest(old, 10, { at: noonOn(`${year}-06-10`) });
  }
  return { farm, old };
}

test('three years of 10 kg of strawberries predict 10 kg a year for a new bed', () => {
  const { farm } = strawberries('finished');
  farm.crop({ species: 'strawberry', areaM2: 10 });
  expect(predictedYields(farm.ledger(), new Map(), clock)).toMatchObject([{ kg: 10, isYearly: true }]);
});

test('a perennial that still stands is compared and predicted on its past years', () => {
  const { farm, old } = strawberries('harvesting');
  farm.harvest(old, 2, { at: noonOn('2027-06-10') });
  expect(predictedYields(farm.ledger(), new Map(), clock)).toMatchObject([{ kg: 10, pickedKg: 2 }]);
  expect(ownFigures(farm.ledger(), clock).get('strawberry')).toMatchObject({
    yieldKgPerM2: 1,
    treatmentsPerCrop: 1,
  });
});
