import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { aFarm, clockAt, noonOn } from '../../test/growerRecords';
import { SPECIES } from '../species';
import { en } from '../texts/en';
import { recentOfFamily, yearsOn } from './rotation';

const clock = clockAt(noonOn('2027-04-01'));
const on = (day) => ({ at: noonOn(day) });
const lines = (years) =>
  years.map(({ year, crop, harvestKg, kgPerM2 }) => [year, crop.species, harvestKg, kgPerM2]);
const years = (farm, plot = farm.plot) => yearsOn(farm.records(), plot.id, clock);

test('a plot lists its crops by year: an annual once, a perennial in each year, and no plan', () => {
  const farm = aFarm();
  const leek = farm.crop({ species: 'leek', status: 'finished', areaM2: 20 });
  farm.harvest(leek, 2, on('2024-12-28'));
  farm.harvest(leek, 38, on('2025-01-04'));
  const apple = farm.crop({ species: 'apple', sownOn: '2020-11-25', areaM2: 10 });
  farm.harvest(apple, 30, on('2025-10-01'));
  farm.harvest(apple, 60, on('2026-10-01'));
  farm.crop({ species: 'pea', status: 'finished', sownOn: '2023-03-01' });
  farm.crop({ status: 'planned' });
  expect(lines(years(farm))).toEqual([
    [2027, 'apple', 0, null],
    [2026, 'apple', 60, 6],
    [2025, 'leek', 40, 2],
    [2025, 'apple', 30, 3],
    [2023, 'pea', 0, null],
    [2020, 'apple', 0, null],
  ]);
});

test('a finished potato keeps its 3 kg/m² on a plot since halved', () => {
  const farm = aFarm({ areaM2: 50, earlierAreas: [{ until: noonOn('2027-01-01'), areaM2: 100 }] });
  farm.harvest(farm.crop({ species: 'potato', status: 'finished' }), 300);
  expect(lines(years(farm))).toEqual([[2026, 'potato', 300, 3]]);
});

test('a moved crop is in the history of both plots, with its harvest where it was picked', () => {
  const farm = aFarm();
  const nursery = farm.add('plots', aPlot());
  farm.harvest(
    farm.crop({ earlierPlaces: [{ plotId: nursery.id, areaM2: 2, until: noonOn('2026-04-20') }] }),
    50,
  );
  expect(lines(years(farm, nursery))).toEqual([[2026, 'tomato', 0, null]]);
  expect(lines(years(farm))).toEqual([[2026, 'tomato', 50, 0.5]]);
});

test('a family is back if it grew on the plot in the three years before, however it was typed', () => {
  const farm = aFarm();
  for (const [species, year] of [
    ['Pommes de terre', 2024],
    ['pepper', 2023],
    ['leek', 2026],
    ['Gubbins', 2026],
  ])
    farm.crop({ species, status: 'finished', sownOn: `${year}-04-01` });
  const back = (species, year) => recentOfFamily(years(farm), species, year).map((past) => past.year);
  expect(back('tomato', 2027)).toEqual([2024]);
  expect(back('tomato', 2028)).toEqual([]);
  expect(back('tomato', 2023)).toEqual([2023]);
  expect(back('Gubbins', 2027)).toEqual([]);
});

test('every family has a name', () => {
  expect(new Set(Object.keys(en.families))).toEqual(new Set(SPECIES.flatMap(({ family }) => family ?? [])));
});
