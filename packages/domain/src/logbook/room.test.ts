import { expect, test } from 'vitest';
import { NOW } from '../../test/forms';
import { aFarm } from '../../test/growerRecords';
import { defaultGround, roomOn } from './room';

test('the free part of a plot leaves out finished crops and the crop being edited', () => {
  const farm = aFarm();
  farm.crop({ status: 'finished' });
  farm.crop({ areaM2: 30 });
  const edited = farm.crop({ areaM2: 50 });
  const { crops } = farm.records();
  expect(roomOn(farm.plot, crops)).toMatchObject({ freeM2: 20, equalShareM2: 33.33 });
  expect(roomOn(farm.plot, crops, edited.id)).toMatchObject({ freeM2: 70, equalShareM2: 50 });
});

test('what an equal split leaves over is no room for a crop', () => {
  const farm = aFarm();
  for (let count = 0; count < 3; count++) farm.crop({ areaM2: 33.33 });
  expect(roomOn(farm.plot, farm.records().crops).freeM2).toBe(0);
});

test('a sown crop takes the plot, then what is free, then an equal share from now on', () => {
  const farm = aFarm();
  const ground = (species) => defaultGround(farm.plot, farm.records().crops, species, NOW);
  expect(ground('leek')).toEqual({ areaM2: null, resized: [] });
  farm.crop({ species: 'Pommier', areaM2: 16 });
  expect([ground('leek').areaM2, ground('apple').areaM2]).toEqual([84, 16]);
  farm.crop({ areaM2: 84 });
  expect(ground('leek')).toMatchObject({
    areaM2: 33.33,
    resized: [16, 84].map((areaM2) => ({
      areaM2: 33.33,
      earlierPlaces: [{ areaM2, until: new Date(NOW).toISOString() }],
    })),
  });
});
