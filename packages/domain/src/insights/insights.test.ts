import { describe, expect, test } from 'vitest';
import { aBaseline, aPlot } from '../../test/builders';
import { aFarm, APRIL, clockAt, noonOn } from '../../test/growerRecords';
import { ALL_TIME, daysFrom } from '../costs/periods';
import { costPerKg, pooled } from '../costs/totals';
import { figuresFrom, ownFigures } from './comparison';
import { costOverTime } from './costOverTime';
import { impactOf } from './impact';
import { firstPeriod, periodChoices, periodOf } from './periodChoice';
import { periodFigures } from './periodFigures';
import { predictedYields } from './prediction';

const clock = clockAt(noonOn('2026-05-10'));
const figuresOf = (farm, period = ALL_TIME) => periodFigures(farm.ledger(), period, clock);
const tomatoMedians = (figures) => new Map([['tomato', figuresFrom((name) => figures[name] ?? null)]]);

describe('a period', () => {
  test('divides its litres by the distinct plots watered, with or without a crop', () => {
    const farm = aFarm();
    farm.add('plots', aPlot({ areaM2: 900 }));
    farm.log([], { costEur: 3 });
    expect(figuresOf(farm)).toMatchObject({ water: { litresPerM2: 2 }, totals: { costCents: 300 } });
    farm.log([]);
    expect(figuresOf(farm).water.litresPerM2).toBe(4);
    expect(figuresOf(farm, APRIL).water.litresPerM2).toBeNull();
  });

  test('picks the crops harvested in it, and costs their whole life', () => {
    const farm = aFarm();
    const [early, late] = [farm.crop(), farm.crop()];
    farm.log(early, { costEur: 20, at: noonOn('2026-02-01') });
    farm.harvest(early, 1, { at: noonOn('2026-04-30') });
    farm.harvest([], 9, { at: noonOn('2026-04-30') });
    farm.harvest(early, 3, { at: APRIL.to });
    farm.harvest(late, 1, { costEur: 99, at: APRIL.to });
    const { harvests, harvestedCrops, costByType } = figuresOf(farm, APRIL);
    expect(harvests.map(({ kg }) => kg)).toEqual([9, 1]);
    expect(costPerKg(pooled(harvestedCrops))).toBe(5);
    expect(costByType).toEqual([]);
  });

  test.each([
    ['America/Martinique', '2026-05-01T03:45:00.000Z', '2026-04-30'],
    ['Indian/Reunion', '2026-04-30T19:45:00.000Z', '2026-04-30'],
    ['Europe/Paris', '2026-10-25T22:45:00.000Z', '2026-10-25'],
  ])('keeps 23:45 in %s on its local day', (timeZone, at, day) => {
    const farm = aFarm();
    farm.log([], { at });
    farm.log([], { at: new Date(Date.parse(at) + 15 * 60_000).toISOString(), quantity: 1 });
    expect(figuresOf(farm, daysFrom(noonOn(day), 1, timeZone)).water.litres).toBe(200);
  });
});

test('the rolling periods end with today, and keep an entry dated tomorrow', () => {
  const clock = clockAt('2026-03-30T22:30:00.000Z', 'Europe/Paris');
  expect(periodOf('days30', clock)).toEqual({ from: '2026-03-01T23:00:00.000Z', to: ALL_TIME.to });
  expect(periodOf('months12', clock).from).toBe('2025-03-31T22:00:00.000Z');
  expect(periodOf(2025, clock)).toEqual({ from: '2024-12-31T23:00:00.000Z', to: '2025-12-31T23:00:00.000Z' });
});

test('a logbook with nothing in the last 12 months opens on all time', () => {
  const farm = aFarm();
  farm.log([], { at: noonOn('2025-05-10') });
  expect(firstPeriod(farm.ledger(), clock)).toBe('all');
  farm.log([], { at: noonOn('2025-05-11') });
  expect(firstPeriod(farm.ledger(), clock)).toBe('months12');
});

test('costs are charted by month, and by year past thirteen months', () => {
  const farm = aFarm();
  farm.log([], { costEur: 3, at: noonOn('2026-01-31') });
  farm.harvest([], 1, { costEur: 5, at: '2026-02-28T23:30:00.000Z' });
  const chart = () => costOverTime(figuresOf(farm), 'Europe/Paris');
  expect(chart().steps.map(({ cents }) => cents)).toEqual([
    [0, 300],
    [0, 0],
    [500, 0],
  ]);
  farm.log([], { costEur: 1, at: noonOn('2024-06-01') });
  expect(chart()).toMatchObject({ step: 'year', steps: [{ cents: [0, 100] }, {}, { cents: [500, 300] }] });
  expect(periodChoices(farm.ledger(), 'UTC')).toEqual(['days30', 'months12', 2026, 2024, 'all']);
});

describe('impact', () => {
  function impact({ litres, kg, treatments }, medians, baseline = 5) {
    const farm = aFarm();
    const tomato = farm.crop();
    if (baseline) farm.add('baselines', aBaseline({ waterLPerM2: baseline }));
    farm.log(tomato, { quantity: litres });
    if (kg !== 0) farm.log(tomato, { type: 'fertilising', quantity: kg });
    for (let done = 0; done < treatments; done++) farm.log(tomato, { type: 'treatment' });
    const { workedCrops, waterSaved } = figuresOf(farm);
    return impactOf(workedCrops, waterSaved, medians);
  }
  const medians = tomatoMedians({ fertiliserKgPerM2: 0.05, treatmentsPerCrop: 2 });
  const modest = { litres: 375, kg: 4, treatments: 1 };

  test('weighs the three ratios', () => {
    expect(impact(modest, medians)).toMatchObject({ score: 78, water: { ratio: 0.75, estimated: false } });
    expect(impact({ litres: 1500, kg: 15, treatments: 6 }, medians).score).toBe(50);
    expect(impact({ litres: 1, kg: 0, treatments: 0 }, medians).score).toBe(100);
  });

  test('counts use with no reference, or no weight, as an estimated 1', () => {
    expect(impact(modest, new Map())).toMatchObject({ score: 60, fertiliser: { ratio: 1, estimated: true } });
    expect(impact({ ...modest, kg: null }, medians).fertiliser).toMatchObject({ ratio: 1, estimated: true });
  });

  test('is 50 for any use of what the neighbours do without, and 100 for none', () => {
    const none = tomatoMedians({ fertiliserKgPerM2: 0, treatmentsPerCrop: 0 });
    expect(impact({ litres: 1, kg: 50, treatments: 10 }, none).score).toBe(50);
    expect(impact({ litres: 1, kg: 0, treatments: 0 }, none).score).toBe(100);
  });

  test('has no score without any reference', () => {
    expect(impact(modest, new Map(), null).score).toBeNull();
  });
});

test('a grower’s own figures pool their finished crops, and a blank cost is not a free crop', () => {
  const farm = aFarm();
  farm.harvest(farm.crop({ status: 'finished' }), 100);
  farm.harvest(farm.crop(), 9000, { costEur: 1 });
  const own = () => ownFigures(farm.ledger(), clock).get('tomato');
  expect(own()).toMatchObject({ costPerKg: null, yieldKgPerM2: 1, treatmentsPerCrop: 0 });
  farm.harvest(farm.crop({ status: 'finished' }), 300, { costEur: 600 });
  expect(own()).toMatchObject({ costPerKg: 2, yieldKgPerM2: 2 });
});

test('a prediction rests on the grower’s past crops, else on the region, else is hidden', () => {
  const farm = aFarm();
  farm.crop({ areaM2: 50 });
  farm.log(farm.crop({ status: 'finished' }));
  const kg = (medians) => predictedYields(farm.ledger(), medians, clock).map((prediction) => prediction.kg);
  expect(kg(new Map())).toEqual([]);
  expect(kg(tomatoMedians({ yieldKgPerM2: 2.5 }))).toEqual([125]);
  for (const harvest of [200, 300, 700]) farm.harvest(farm.crop({ status: 'finished' }), harvest);
  expect(kg(tomatoMedians({ yieldKgPerM2: 2.5 }))).toEqual([150]);
});
