import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { context, submit } from '../../test/forms';
import { aFarm } from '../../test/growerRecords';
import { ledgerOf } from '../costs/ledger';
import { costPerKg } from '../costs/totals';
import { cropFormSchema, typedCrop } from './cropForm';

const read = (farm, fields) =>
  submit(cropFormSchema(context, farm.records()), {
    ...typedCrop({ id: randomUUID(), plotId: farm.plot.id, species: 'leek' }, '.'),
    ...fields,
  });

const edit = (farm, crop, fields) =>
  submit(cropFormSchema(context, farm.records(), crop), { ...typedCrop(crop, '.'), ...fields });

test('sharing equally resizes the unfinished neighbours, unless the crop is itself finished', () => {
  const farm = aFarm();
  const neighbour = farm.crop();
  farm.crop({ status: 'finished' });
  expect(read(farm, { shareEqually: true })).toMatchObject([
    { species: 'leek', areaM2: 50 },
    { id: neighbour.id, areaM2: 50 },
  ]);
  expect(read(farm, { shareEqually: true, status: 'finished', areaM2: '7,5' })).toMatchObject([
    { areaM2: 7.5 },
  ]);
});

test('it needs a species and an area within the plot, and only a planned crop is sown in the future', () => {
  const farm = aFarm();
  expect(Object.keys(read(farm, { species: ' ', areaM2: '101' })).sort()).toEqual(['areaM2', 'species']);
  expect(read(farm, { sownOn: '2026-07-01' })).toHaveProperty('sownOn');
  expect(read(farm, { sownOn: '2026-07-01', status: 'planned' })).toMatchObject([{ areaM2: null }]);
});

test('a finished lettuce stays at €2.00/kg when its old neighbour shares the plot with a new crop', () => {
  const farm = aFarm();
  const [lettuce, tomato] = [
    farm.crop({ species: 'lettuce', areaM2: 20, status: 'finished' }),
    farm.crop({ areaM2: 80 }),
  ];
  farm.log([lettuce, tomato], { costEur: 100 });
  farm.harvest(lettuce, 10);
  for (const saved of [read(farm, { shareEqually: true }), edit(farm, tomato, { shareEqually: true })]) {
    const { crops } = ledgerOf({ ...farm.records(), crops: [lettuce, ...saved] });
    expect(crops.get(tomato.id).planting.areaM2).not.toBe(80);
    expect(costPerKg(crops.get(lettuce.id))).toBe(2);
  }
});

test('a blank area is the free ground, and never overfills the plot', () => {
  const farm = aFarm({ areaM2: 500 });
  farm.crop({ areaM2: 400 });
  expect(read(farm, {})).toMatchObject([{ areaM2: 100 }]);
  farm.crop({ areaM2: 100 });
  expect(read(farm, {}).areaM2).toMatch(/^The plot is full/);
  expect(read(farm, { areaM2: '1.2 x 2.4' })).toMatchObject([{ areaM2: 2.88 }]);
});

test('a new perennial is asked what ground it covers', () => {
  expect(read(aFarm(), { species: 'apple' }).areaM2).toMatch(/^Type the ground/);
  expect(read(aFarm(), { species: 'apple', areaM2: '4x4' })).toMatchObject([{ areaM2: 16 }]);
});

test('a shrunk or crowded plot blocks no other change to its crops', () => {
  const farm = aFarm({ areaM2: 50 });
  const [large, whole] = [farm.crop({ areaM2: 100 }), farm.crop()];
  expect(edit(farm, large, { status: 'harvesting' })).toMatchObject([{ status: 'harvesting', areaM2: 100 }]);
  expect(edit(farm, whole, { variety: 'Roma' })).toMatchObject([{ variety: 'Roma', areaM2: null }]);
  expect(edit(farm, large, { areaM2: '60' }).areaM2).toBe("This is more than the plot's 50 m².");
});

test('a crop finishes between its sowing and now, and loses the date when it is reopened', () => {
  const farm = aFarm();
  const crop = farm.crop({ status: 'finished', sownOn: '2026-03-01', finishedOn: '2026-05-01' });
  expect(edit(farm, crop, { finishedOn: '2026-05-20' })).toMatchObject([{ finishedOn: '2026-05-20' }]);
  expect(Object.keys(edit(farm, crop, { finishedOn: '2026-02-28' }))).toEqual(['finishedOn']);
  expect(Object.keys(edit(farm, crop, { finishedOn: '2026-06-05' }))).toEqual(['finishedOn']);
  expect(edit(farm, crop, { status: 'growing' })).toMatchObject([{ finishedOn: null }]);
});

test('an EPPO code is five or six letters and digits, in capitals', () => {
  expect(read(aFarm(), { eppoCode: ' brsor ' })).toMatchObject([{ eppoCode: 'BRSOR' }]);
  for (const eppoCode of ['BRS', 'BR SO', 'BRSORXX'])
    expect(Object.keys(read(aFarm(), { eppoCode }))).toEqual(['eppoCode']);
});
