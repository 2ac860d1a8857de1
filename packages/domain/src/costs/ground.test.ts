import { describe, expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { aFarm, clockAt, noonOn } from '../../test/growerRecords';
import { ownFigures } from '../insights/comparison';
import { periodFigures } from '../insights/periodFigures';
import { MAX_HISTORY } from '../logbook/records';
import { cropChangedFrom, placeAt, plotAreaAt, plotChangedFrom } from './ground';
import { altersPast, costsMovedByDeleting } from './pastFigures';
import { ALL_TIME } from './periods';
import { costPerKg } from './totals';

const [JUNE, JULY] = [noonOn('2026-06-01'), noonOn('2026-07-01')];
const clock = clockAt(noonOn('2026-08-01'));
const resize = (plot, areaM2, from = JUNE) =>
  Object.assign(plot, plotChangedFrom(from, plot, { ...plot, areaM2 }));
const change = (crop, fields, from = JUNE) =>
  Object.assign(crop, cropChangedFrom(from, crop, { ...crop, ...fields }));
const totalsOf = (farm, crop) => farm.ledger().crops.get(crop.id);

describe('a change that holds from today', () => {
  test('leaves a finished potato its 3 kg/m² and 4 l/m² on a halved plot', () => {
    const farm = aFarm();
    const potato = farm.crop({ species: 'potato', status: 'finished', finishedOn: '2026-05-01' });
    farm.log(potato, { quantity: 400 });
    farm.harvest(potato, 300);
    resize(farm.plot, 50);
    expect(ownFigures(farm.ledger(), clock).get('potato')).toMatchObject({ yieldKgPerM2: 3, waterLPerM2: 4 });
    expect(totalsOf(farm, potato).planting.areaM2).toBe(100);

    const depth = () => periodFigures(farm.ledger(), ALL_TIME, clock).water.litresPerM2;
    expect(depth()).toBe(4);
    farm.log([], { quantity: 100, at: JULY });
    expect(depth()).toBeCloseTo(6);
  });

  test('leaves a finished lettuce at €2.00/kg when its neighbour shrinks, unlike a correction', () => {
    const farm = aFarm();
    const lettuce = farm.crop({ species: 'lettuce', status: 'finished', areaM2: 20 });
    const tomato = farm.crop({ areaM2: 80 });
    farm.log([lettuce, tomato], { costEur: 100 });
    farm.harvest(lettuce, 10);
    change(tomato, { areaM2: 33.33 });
    expect(costPerKg(totalsOf(farm, lettuce))).toBe(2);
    tomato.earlierPlaces = null;
    expect(costPerKg(totalsOf(farm, lettuce))).toBe(3.75);
  });

  test('splits later entries by the new areas, and keeps the yield on the ground that gave it', () => {
    const farm = aFarm();
    const [lettuce, leek] = [farm.crop({ areaM2: 60 }), farm.crop({ areaM2: 20 })];
    farm.harvest(lettuce, 60);
    change(lettuce, { areaM2: 20 });
    farm.log([lettuce, leek], { costEur: 8, at: JULY });
    farm.harvest(lettuce, 60, { at: JULY });
    expect(totalsOf(farm, lettuce)).toMatchObject({ costCents: 400, areaM2: 60, planting: { areaM2: 20 } });
  });
});

test('a tomato planted out keeps the €12 of its sowing, and yields on its bed', () => {
  const farm = aFarm({ type: 'greenhouse' });
  const bed = farm.add('plots', aPlot({ areaM2: 10 }));
  const tomato = farm.crop({ status: 'finished' });
  farm.log(tomato, { type: 'sowing', costEur: 12 });
  change(tomato, { plotId: bed.id });
  farm.harvest(tomato, 40, { plotId: bed.id, at: JULY });
  expect(ownFigures(farm.ledger(), clock).get('tomato')).toMatchObject({ costPerKg: 0.3, yieldKgPerM2: 4 });
});

test('a move dated before an earlier one replaces it', () => {
  const crop = aFarm().crop();
  const first = crop.plotId;
  change(crop, { plotId: 'second' }, JULY);
  change(crop, { plotId: 'third' }, JUNE);
  expect([noonOn('2026-05-01'), JUNE, JULY].map((at) => placeAt(crop, at).plotId)).toEqual([
    first,
    'third',
    'third',
  ]);
});

test('a full history still takes a change', () => {
  const plot = aPlot();
  const nthInstant = (nth) => new Date(Date.parse(JUNE) + nth).toISOString();
  for (let nth = 1; nth <= MAX_HISTORY + 5; nth++) resize(plot, nth, nthInstant(nth));
  expect(plotAreaAt(aPlot(plot), nthInstant(MAX_HISTORY + 4))).toBe(MAX_HISTORY + 4);
});

test('an edit alters the past only when a logged figure rests on the area', () => {
  const farm = aFarm();
  const tomato = farm.crop({ areaM2: 10 });
  const [halved, doubled] = [
    { ...farm.plot, areaM2: 50 },
    { ...tomato, areaM2: 20 },
  ];
  const alters = () =>
    [{ plots: [halved] }, { crops: [doubled] }].map((edits) => altersPast(farm.records(), edits));
  expect(alters()).toEqual([false, false]);
  farm.harvest(tomato, 5);
  expect(alters()).toEqual([false, true]);
  farm.log([]);
  expect(alters()).toEqual([true, true]);
  const fromJune = {
    plots: [plotChangedFrom(JUNE, farm.plot, halved)],
    crops: [cropChangedFrom(JUNE, tomato, doubled)],
  };
  expect(altersPast(farm.records(), fromJune)).toBe(false);
});

test('a deleted crop’s shares go to the others, and its own costs to no crop', () => {
  const farm = aFarm();
  const [gone, leek, kale] = [50, 30, 20].map((areaM2) => farm.crop({ areaM2 }));
  farm.log([gone, leek, kale], { costEur: 60 });
  farm.log(gone, { costEur: 7 });
  expect(costsMovedByDeleting(farm.records(), gone.id)).toEqual({
    toOthers: [
      { crop: leek, cents: 1800 },
      { crop: kale, cents: 1200 },
    ],
    toNoCropCents: 700,
  });
});
