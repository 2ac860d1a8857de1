import { expect, test } from 'vitest';
import { aFarm, noonOn } from '../../test/growerRecords';
import { doubtsAbout } from './entryDoubts';

const doubts = (farm, entry, stored = []) => doubtsAbout([entry], stored, farm.records(), 'Europe/Paris');

test.each([
  [350, 2.9, [{ kind: 'heavy', kg: 350, areaM2: 2.9 }]],
  [35, 2.9, []],
  [2, 0.04, []],
  [3000, 25_000, []],
])('a harvest of %s kg from %s m²', (kg, areaM2, expected) => {
  const farm = aFarm({ areaM2: 25_000 });
  expect(doubts(farm, farm.harvest(farm.crop({ areaM2 }), kg))).toEqual(expected);
});

test("field case 29: a harvest dated before its crop's sowing asks, and not again when it is edited", () => {
  const farm = aFarm();
  const crop = farm.crop({ sownOn: '2026-05-02' });
  const early = farm.harvest(crop, 1, { at: noonOn('2026-05-01') });
  expect(doubts(farm, early)).toMatchObject([{ kind: 'beforeSowing', sownOn: '2026-05-02' }]);
  expect(doubts(farm, { ...early, quantity: 2 }, [early])).toEqual([]);
  expect(doubts(farm, { ...early, at: '2026-05-01T22:30:00.000Z' })).toEqual([]);
});

test.each([
  ['the morning before it', '2026-06-01T06:00:00.000Z', false],
  ['late on the 7th', '2026-06-07T21:59:00.000Z', true],
  ['at midnight on the 8th', '2026-06-07T22:00:00.000Z', false],
])('treated on 1 June with 7 days to wait, a harvest %s', (_, at, asks) => {
  const farm = aFarm();
  const crop = farm.crop();
  farm.log(crop, { type: 'treatment', at: noonOn('2026-06-01'), waitDays: 7 });
  farm.log(crop, { type: 'treatment', at: noonOn('2026-06-03'), waitDays: 1 });
  expect(doubts(farm, farm.harvest(crop, 1, { at }))).toMatchObject(asks ? [{ clearOn: '2026-06-08' }] : []);
});

test('a treatment of another crop does not ask, and one of the whole plot does', () => {
  const farm = aFarm();
  const treatment = { type: 'treatment', at: noonOn('2026-06-01'), waitDays: 7 };
  const harvest = farm.harvest(farm.crop(), 1, { at: noonOn('2026-06-02') });
  farm.log(farm.crop(), treatment);
  expect(doubts(farm, harvest)).toEqual([]);
  farm.log([], treatment);
  expect(doubts(farm, harvest)).toMatchObject([{ kind: 'waiting' }]);
});
