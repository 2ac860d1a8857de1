import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aFarm } from '../../test/growerRecords';
import { cropTotals, ledgerOf } from './ledger';
import { splitByArea } from './split';
import { costPerKg, costPerKgWithLabour } from './totals';

const areas = (...sizes) => sizes.map((areaM2, index) => ({ id: `crop-${index}`, areaM2 }));

describe('shares', () => {
  test('follow the areas', () => {
    expect(splitByArea(60, areas(50, 30, 20), 2)).toEqual([30, 18, 12]);
  });

  test('give spare cents to the largest remainder, then to the first id', () => {
    expect(splitByArea(10, areas(1, 1, 1), 2)).toEqual([3.34, 3.33, 3.33]);
    expect(splitByArea(10, areas(1, 1, 1).reverse(), 2)).toEqual([3.33, 3.33, 3.34]);
    expect(splitByArea(10, areas(1, 2), 0)).toEqual([3, 7]);
  });

  test('add up to the cent, each within a cent of exact, and never cover more than the plot', () => {
    const area = fc.option(fc.double({ min: 0.01, max: 150, noNaN: true }));
    const property = fc.property(fc.nat(100_000_000), fc.array(area, { minLength: 1 }), (cents, sizes) => {
      const farm = aFarm();
      farm.log(
        sizes.map((areaM2) => farm.crop({ areaM2 })),
        { costEur: cents / 100, labourMin: 45 },
      );
      const { items } = ledgerOf(farm.records());
      const sum = (field) => items.reduce((total, item) => total + item[field], 0);
      expect(sum('costCents')).toBe(cents);
      expect(sum('quantity')).toBeCloseTo(200);
      expect(sum('labourMin')).toBeCloseTo(45);
      expect(sum('areaM2')).toBeLessThan(100.000001);
      for (const item of items) expect(Math.abs(item.costCents - cents * item.share)).toBeLessThan(1.00001);
    });
    fc.assert(property, { seed: 7, numRuns: 200 });
  });

  test('of a deleted crop go to the crops that remain', () => {
    const farm = aFarm();
    const kept = farm.crop();
    farm.log([kept, { id: crypto.randomUUID() }], { costEur: 8 });
    expect(cropTotals(farm.records(), kept.id).costCents).toBe(800);
  });

  test('are worked out again when a crop changes its area', () => {
    const farm = aFarm();
    const [a, b] = [farm.crop({ areaM2: 50 }), farm.crop({ areaM2: 50 })];
    farm.log([a, b], { costEur: 12 });
    const records = farm.records();
    expect(ledgerOf(records).crops.get(a.id).costCents).toBe(600);
    expect(ledgerOf({ ...records, crops: [{ ...a, areaM2: 10 }, b] }).crops.get(a.id).costCents).toBe(200);
  });
});

describe('cost per kg', () => {
  test('takes the crop’s own entries and its share of the others', () => {
    const farm = aFarm();
    const [tomato, basil] = [farm.crop({ areaM2: 50 }), farm.crop({ species: 'basil', areaM2: 50 })];
    farm.log(tomato, { costEur: 14 });
    farm.log([tomato, basil], { costEur: 12 });
    expect(costPerKg(cropTotals(farm.records(), tomato.id))).toBeNull();
    farm.harvest([tomato, basil], 8);
    expect(costPerKg(cropTotals(farm.records(), tomato.id))).toBe(5);
  });

  test('counts labour only in its second figure', () => {
    const farm = aFarm();
    const tomato = farm.crop();
    farm.harvest(tomato, 4, { costEur: 20, labourMin: 90 });
    const totals = cropTotals(farm.records(), tomato.id);
    expect([costPerKg(totals), costPerKgWithLabour(totals, 12)]).toEqual([5, 9.5]);
  });

  test('adds a harvest of 750 g to one of 1.25 kg', () => {
    const farm = aFarm();
    const tomato = farm.crop();
    farm.harvest(tomato, 0.75, { costEur: 10 });
    farm.harvest(tomato, 1.25);
    const totals = cropTotals(farm.records(), tomato.id);
    expect([totals.harvestKg, costPerKg(totals)]).toEqual([2, 5]);
  });
});
