import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { context, submit } from '../../test/forms';
import { aFarm } from '../../test/growerRecords';
import { roomOn } from '../logbook/room';
import { cropFormSchema, typedCrop } from './cropForm';

const read = (farm, fields) =>
  submit(cropFormSchema(context, farm.records()), {
    ...typedCrop({ id: randomUUID(), plotId: farm.plot.id, species: 'leek' }, '.'),
    ...fields,
  });

test('the free part of a plot leaves out finished crops and the crop being edited', () => {
  const farm = aFarm();
  farm.crop({ status: 'finished' });
  farm.crop({ areaM2: 30 });
  const edited = farm.crop({ areaM2: 50 });
  const { crops } = farm.records();
  expect(roomOn(farm.plot, crops, 'new')).toMatchObject({ freeM2: 20, equalShareM2: 33.33 });
  expect(roomOn(farm.plot, crops, edited.id)).toMatchObject({ freeM2: 70, equalShareM2: 50 });
});

test('what an equal split leaves over is no room for a crop', () => {
  const farm = aFarm();
  for (let count = 0; count < 3; count++) farm.crop({ areaM2: 33.33 });
  expect(roomOn(farm.plot, farm.records().crops, 'new').freeM2).toBe(0);
});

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
