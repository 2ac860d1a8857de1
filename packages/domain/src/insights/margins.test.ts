import { expect, test } from 'vitest';
import { aFarm, clockAt, noonOn } from '../../test/growerRecords';
import { isAwaited, marginOf, marginsBySpecies, outsideMargins, seasonsByYear, sortMargins } from './margins';

const clock = clockAt(noonOn('2026-10-01'));
const seasons = (farm, year = 2026) => seasonsByYear(farm.ledger(), clock).get(year);
const table = (farm, year) => marginsBySpecies(seasons(farm, year), 12);

test('65 bunches of radish at €1.80, for €21 and 4 hours on 15 m²', () => {
  const farm = aFarm();
  const radish = farm.crop({ species: 'radish', areaM2: 15 });
  farm.log(radish, { type: 'sowing', costEur: 21, labourMin: 90 });
  farm.harvest(radish, 12, { count: 40, measure: 'bunch', valueEur: 72, labourMin: 90 });
  farm.harvest(radish, 7.5, { count: 25, measure: 'bunch', valueEur: 45, labourMin: 60 });
  expect(table(farm)).toMatchObject([
    {
      harvest: 19.5,
      value: 117,
      cost: 21,
      hours: 4,
      margin: 96,
      perM2: 6.4,
      perHour: 24,
      afterLabour: 48,
      isPartial: false,
    },
  ]);
  expect(marginOf(seasons(farm), null).afterLabour).toBeNull();
});

test('a margin needs a value and a cost, and is marked while either is incomplete', () => {
  const farm = aFarm();
  const tomato = farm.crop();
  const first = farm.harvest(tomato, 4);
  expect(table(farm)).toMatchObject([{ value: null, margin: null, isPartial: true }]);
  farm.harvest(tomato, 4, { valueEur: 16 });
  expect(table(farm)).toMatchObject([{ value: 16, cost: null, margin: null }]);
  farm.log(tomato, { costEur: 6 });
  expect(table(farm)).toMatchObject([{ margin: 10, perHour: null, afterLabour: null, isPartial: true }]);
  first.valueEur = 0;
  expect(table(farm)).toMatchObject([{ margin: 10, isPartial: false }]);
  farm.harvest(farm.crop({ species: 'Tomatoes' }), 1, { valueEur: 4 });
  expect(table(farm)).toMatchObject([{ margin: 14, isPartial: true }]);
});

test('a crop with no harvest is a loss only once it is finished', () => {
  const farm = aFarm();
  const tomato = farm.crop();
  farm.log(tomato, { costEur: 30 });
  expect(seasons(farm).map(isAwaited)).toEqual([true]);
  tomato.status = 'finished';
  expect(seasons(farm).map(isAwaited)).toEqual([false]);
  expect(table(farm)).toMatchObject([{ value: 0, margin: -30 }]);
  farm.harvest(farm.crop(), 50);
  expect(table(farm)).toMatchObject([{ value: null, margin: null }]);
});

test('a mixed harvest’s value is shared to the cent, and work with no crop is kept apart', () => {
  const farm = aFarm();
  farm.harvest(
    ['kale', 'leek', 'radish'].map((species) => farm.crop({ species })),
    3,
    { valueEur: 10 },
  );
  farm.log([], { costEur: 99 });
  expect(
    table(farm)
      .map(({ value }) => value)
      .sort(),
  ).toEqual([3.33, 3.33, 3.34]);
  expect(marginOf(seasons(farm), null)).toMatchObject({ value: 10, cost: null });
  expect(outsideMargins(farm.ledger(), 2026, clock).costCents).toBe(9900);
});

test('garlic brings its autumn costs to its harvest’s season, and an apple tree leaves them in their year', () => {
  const farm = aFarm();
  for (const species of ['garlic', 'apple']) {
    const crop = farm.crop({ species });
    farm.log(crop, { type: 'sowing', costEur: 40, at: noonOn('2025-11-01') });
    farm.harvest(crop, 10, { valueEur: 100, costEur: 5 });
  }
  expect(table(farm, 2025)).toMatchObject([{ species: 'apple', margin: -40 }]);
  expect(table(farm, 2026)).toMatchObject([
    { species: 'garlic', margin: 55 },
    { species: 'apple', margin: 95 },
  ]);
});

test('unknown figures sort last, both ways', () => {
  const farm = aFarm();
  for (const [species, valueEur] of Object.entries({ kale: null, leek: 2, radish: 50 }))
    farm.harvest(farm.crop({ species }), 1, { valueEur, costEur: 10 });
  const order = (lowestFirst) =>
    sortMargins(table(farm), { column: 'margin', lowestFirst }).map(({ species }) => species);
  expect(order(false)).toEqual(['radish', 'leek', 'kale']);
  expect(order(true)).toEqual(['leek', 'radish', 'kale']);
});
