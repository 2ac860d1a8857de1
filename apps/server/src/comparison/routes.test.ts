import { MINUTE_MS } from '@farm/domain/durations';
import { REGIONS } from '@farm/domain/regions';
import { afterAll, expect, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { startTestServer } from '../../test/server';
import { costReader, CROWD } from './costs';

const server = await startTestServer();
afterAll(server.close);

const unusedRegions = REGIONS.map(({ code }) => code);
const edited = (record, fields) => ({
  ...record,
  ...fields,
  updatedAt: new Date(Date.now() + 1000).toISOString(),
});

/** One finished crop of 100 kg on 100 m². */
async function growerAt(costPerKg, profile, cropFields = {}) {
  const grower = await server.signIn(profile);
  const plot = await grower.save('plots', aPlot());
  const crop = await grower.save('crops', aCrop({ plotId: plot.id, status: 'finished', ...cropFields }));
  const log = (fields) =>
    grower.save('interventions', anEntry({ plotId: plot.id, cropIds: [crop.id], ...fields }));
  const costEur = costPerKg === null ? null : Math.round(costPerKg * 100);
  const harvest = await log({ type: 'harvest', quantity: 100, costEur });
  const medians = async (species = 'tomato') => (await grower.get(`/comparison?species=${species}`)).body;
  return { ...grower, plot, crop, harvest, log, medians };
}

async function neighbours(...costs) {
  const region = unusedRegions.pop();
  return { region, growers: await Promise.all(costs.map((cost) => growerAt(cost, { region }))) };
}

test('medians appear with the fifth grower of a species, region and level', async () => {
  const { region, growers } = await neighbours(2, 3, 4.26, 5);
  const [viewer] = growers;
  await growerAt(1, { region, level: 'pro' });
  await growerAt(1, { region: unusedRegions.pop() });
  await growerAt(1, { region }, { species: 'leek' });
  await growerAt(1, { region }, { status: 'harvesting' });
  expect(new Set(Object.values(await viewer.medians()))).toEqual(new Set([null]));
  expect((await viewer.get('/comparison/species')).body.items).toEqual([]);

  await growerAt(9, { region }, { species: ' Tomatoes' });
  const medians = {
    costPerKg: 4.3,
    yieldKgPerM2: 1,
    waterLPerM2: 0,
    fertiliserKgPerM2: 0,
    treatmentsPerCrop: 0,
  };
  expect(await viewer.medians('TOMATO')).toEqual(medians);
  expect((await viewer.get('/comparison/species')).body.items).toEqual([{ species: 'tomato', ...medians }]);
});

test('each figure needs five growers of its own, however many crops they have', async () => {
  const { growers } = await neighbours(2, 3, 4, 5, null);
  const [viewer] = growers;
  const second = await viewer.save('crops', aCrop({ plotId: viewer.plot.id, status: 'finished' }));
  await viewer.log({ type: 'harvest', quantity: 100, costEur: 200, cropIds: [second.id] });
  expect(await viewer.medians()).toMatchObject({ costPerKg: null, yieldKgPerM2: 1 });
});

test('a median keeps the area that crops had, and counts a perennial by the year', async () => {
  const { growers } = await neighbours(1, 2, 3, 4, 5);
  for (const { plot, save, log } of growers) {
    const { id } = await save('crops', aCrop({ plotId: plot.id, species: 'strawberry', areaM2: 10 }));
    for (const year of [2023, 2024, 2025])
      await log({ type: 'harvest', quantity: 10, cropIds: [id], at: `${year}-06-10T12:00:00.000Z` });
    const earlierAreas = [{ until: '2026-06-01T12:00:00.000Z', areaM2: 100 }];
    await save('plots', edited(plot, { areaM2: 50, earlierAreas }));
  }
  for (const species of ['tomato', 'strawberry'])
    expect((await growers[0].medians(species)).yieldKgPerM2).toBe(1);
});

test('a median follows each kind of change as soon as it has synced', async () => {
  const { growers } = await neighbours(1, 2, 3, 8, 9, 9);
  const [viewer, , middle, mover, leaver] = growers;
  const cost = async () => (await viewer.medians()).costPerKg;
  expect(await cost()).toBe(5.5);
  const watering = await middle.log({ costEur: 100 });
  await middle.log({ costEur: 100 });
  expect(await cost()).toBe(6.5);
  await middle.save('interventions', edited(watering, { cropIds: [] }));
  expect(await cost()).toBe(6);
  await middle.log({ costEur: 500, cropIds: [] });
  expect(await cost()).toBe(6);
  await middle.log({ costEur: 20 });
  expect(await cost()).toBe(6.1);
  await leaver.delete('/me');
  expect(await cost()).toBe(4.2);
  await mover.put('/me', { level: 'pro' });
  expect(await cost()).toBeNull();
  await mover.put('/me', { level: 'amateur' });
  expect(await cost()).toBe(4.2);
  await middle.save('plots', edited(middle.plot, { deleted: true }));
  expect(await cost()).toBeNull();
});

test('a batch of growers get their own cost beside their own peers’ median', async () => {
  const [many, few] = [await neighbours(2, 3, 4.26, 5, 9), await neighbours(7)];
  const [dear, alone] = [many.growers[4], few.growers[0]];
  const costs = await costReader(server.db, Date.now)([dear.id, alone.id]);
  expect(costs.toSorted((a, b) => b.costPerKg - a.costPerKg)).toMatchObject([
    { ownerId: dear.id, species: 'tomato', costPerKg: 9, medianCostPerKg: 4.3 },
    { ownerId: alone.id, species: 'tomato', costPerKg: 7, medianCostPerKg: null },
  ]);
});

test("a crowd's median is kept for a minute, and then follows the job", async () => {
  const { growers } = await neighbours(...Array.from({ length: CROWD }, (_, n) => (n % 2 ? 2 : 4)));
  let now = 0;
  const readCosts = costReader(server.db, () => now);
  const median = async () => (await readCosts([growers[0].id]))[0].medianCostPerKg;
  expect(await median()).toBe(3);
  await growers[1].log({ costEur: 900 });
  await server.services.jobs.run('results');
  expect(await median()).toBe(3);
  now += MINUTE_MS;
  expect(await median()).toBe(4);
});

test('a missing species is a field error', async () => {
  const { status, body } = await (await server.signIn()).get('/comparison');
  expect([status, body.fields]).toEqual([400, { species: 'This is required.' }]);
});
