import { cheapestPractices } from '@farm/domain/advice/costAdvice';
import { ledgerOf } from '@farm/domain/costs/ledger';
import { ownFigures } from '@farm/domain/insights/comparison';
import { eq } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { seededRandom } from '../../../../packages/sync/test/random';
import { startTestServer } from '../../test/server';
import { profiles } from '../account/tables';
import { renewEpoch } from '../database/epoch';
import { restAfterQuery, step } from '../jobs/pace';
import { interventions } from '../logbook/tables';
import { readLedger } from './readLedger';
import { COPIED, forgetCopy, MAX_READ } from './readRecords';
import { SMALL_LOGBOOK } from './refresh';
import { results } from './tables';

vi.mock('../jobs/pace', { spy: true });

const server = await startTestServer();
afterAll(server.close);
const { db } = server;

const resultsOf = async ({ id }) => (await db.select().from(results).where(eq(results.profileId, id)))[0];

async function figuresAfterJob(grower) {
  await server.services.jobs.run('results');
  return Object.fromEntries((await resultsOf(grower)).figures.map(({ species, ...own }) => [species, own]));
}

/** As the routes list them, which is how a phone holds them. */
async function listedLedger(grower) {
  const lists = ['plots', 'crops', 'interventions', 'baselines'].map(async (resource) => [
    resource,
    (await grower.get(`/${resource}?limit=100`)).body.items,
  ]);
  return ledgerOf(Object.fromEntries(await Promise.all(lists)));
}

function copyFrom(items) {
  const { fromItems } = COPIED;
  onTestFinished(() => void (COPIED.fromItems = fromItems));
  COPIED.fromItems = items;
}

test.for([1, 2, 3])("after any edits, the stored figures are the whole logbook's (seed %i)", async (seed) => {
  if (seed > 1) copyFrom(1);
  const { pick, chance, below, uuid } = seededRandom(seed);
  const grower = await server.signIn();
  const plots = [aPlot({ id: uuid() }), aPlot({ id: uuid() })];
  const sown = Array.from({ length: 8 }, (_, n) => aCrop({ id: uuid(), plotId: plots[n % 2].id }));
  const entries = Array.from({ length: 16 }, () => anEntry({ id: uuid(), plotId: plots[0].id, unit: null }));
  const records = { plots, crops: sown, interventions: entries };
  const edits = {
    plots: () => [{ areaM2: 20 + below(200) }, { deleted: chance(0.2) }],
    crops: () => [
      { species: pick(['tomato', 'Tomates', 'leek', 'oca']) },
      { status: chance(0.7) ? 'finished' : 'growing' },
      { areaM2: chance(0.5) ? null : 1 + below(50) },
      { deleted: chance(0.15) },
    ],
    interventions: () => {
      const { id: plotId } = pick(plots);
      const cropIds = sown.filter((crop) => crop.plotId === plotId && chance(0.4)).map(({ id }) => id);
      return [
        { plotId, cropIds },
        { type: pick(['harvest', 'fertilising']), unit: 'kg', quantity: 1 + below(30) },
        { costEur: below(40), product: pick(['compost', 'NPK']) },
        { deleted: chance(0.15) },
      ];
    },
  };
  let stamp = Date.now();
  const save = (resource, record, ...fields) =>
    grower.save(resource, Object.assign(record, ...fields, { updatedAt: new Date(++stamp).toISOString() }));
  for (const [resource, list] of Object.entries(records))
    for (const record of list) await save(resource, record, ...edits[resource]());

  const seen = new Set();
  for (let step = 0; step < 60; step++) {
    const resource = pick(['plots', 'crops', 'crops', 'interventions', 'interventions']);
    const record = pick(records[resource]);
    if (chance(0.3)) await save(resource, { ...record, id: uuid() }, ...edits[resource]());
    else await save(resource, record, pick(edits[resource]()));
    const whole = await listedLedger(grower);
    const cheapest = cheapestPractices(whole);
    const expected = [...ownFigures(whole, { now: stamp })].map(([species, figures]) => [
      species,
      { ...figures, cheapest: cheapest.get(species) ?? null },
    ]);
    expect(await figuresAfterJob(grower)).toEqual(Object.fromEntries(expected));
    seen.add(JSON.stringify(expected));
  }
  expect(seen.size).toBeGreaterThan(10);
});

async function growerWithHarvest(species: string, status = 'finished') {
  const grower = await server.signIn();
  const plot = await grower.save('plots', aPlot());
  const crop = await grower.save('crops', aCrop({ plotId: plot.id, species, status }));
  await grower.save('interventions', anEntry({ plotId: plot.id, cropIds: [crop.id], type: 'harvest' }));
  return { ...grower, plot, crop };
}

test('a kept copy of a logbook loses what is deleted for good, and is not trusted after a restore', async () => {
  copyFrom(1);
  const grower = await growerWithHarvest('leek');
  const yieldNow = async () => (await figuresAfterJob(grower)).leek.yieldKgPerM2;
  const pick = () => anEntry({ plotId: grower.plot.id, cropIds: [grower.crop.id], type: 'harvest' });
  const { id } = await grower.save('interventions', pick());
  expect(await yieldNow()).toBe(4);
  await grower.save('interventions', {
    id,
    updatedAt: new Date().toISOString(),
    deleted: true,
    purged: true,
  });
  expect(await yieldNow()).toBe(2);

  await db.update(interventions).set({ quantity: 0 }).where(eq(interventions.ownerId, grower.id));
  await grower.save('interventions', pick());
  expect(await yieldNow(), 'only the new entry is read').toBe(4);
  await renewEpoch(db);
  await server.services.jobs.run('new year');
  expect(await yieldNow()).toBe(2);
});

test('results that an earlier release worked out are replaced after the next start', async () => {
  const grower = await growerWithHarvest('Poireaux');
  const { leek } = await figuresAfterJob(grower);
  const figures = [{ ...leek, species: 'poireaux' }];
  await db.update(results).set({ figures }).where(eq(results.profileId, grower.id));
  expect(Object.keys(await figuresAfterJob(grower))).toEqual(['poireaux']);
  await (await startTestServer({ database: server.database })).close();
  expect(await figuresAfterJob(grower)).toEqual({ leek });
});

test('a perennial’s year joins the results once it has ended, with no new entry', async ({
  onTestFinished,
}) => {
  const grower = await growerWithHarvest('apple', 'harvesting');
  onTestFinished(() => server.clock.set(undefined));
  server.clock.set('2026-12-31T12:00:00Z');
  expect(await figuresAfterJob(grower)).toEqual({});
  server.clock.set('2027-01-01T12:00:00Z');
  await server.services.jobs.run('new year');
  expect(await figuresAfterJob(grower)).toMatchObject({ apple: { yieldKgPerM2: 2 } });
});

test('nobody but its owner waits for a large logbook', async () => {
  const [large, other] = [await growerWithHarvest('tomato'), await growerWithHarvest('tomato')];
  await db
    .update(profiles)
    .set({ revision: SMALL_LOGBOOK + 1 })
    .where(eq(profiles.id, large.id));
  for (const url of ['/progress', '/leaderboard', '/comparison/species']) await other.get(url);
  expect([await resultsOf(large), await resultsOf(other)]).toMatchObject([undefined, { revision: 3 }]);
  await large.get('/leaderboard');
  expect(await resultsOf(large)).toMatchObject({ revision: SMALL_LOGBOOK + 1 });
});

/** Enough for several pages and steps: 600 entries on 100 crops each. */
async function growerWithSharedEntries() {
  const grower = await server.signIn();
  const plot = await grower.save('plots', aPlot());
  const crops = Array.from({ length: 100 }, () => aCrop({ plotId: plot.id }));
  await grower.save('crops', ...crops);
  const shared = { plotId: plot.id, cropIds: crops.map(({ id }) => id), costEur: 1 };
  const entries = Array.from({ length: 600 }, () => anEntry({ ...shared, at: new Date().toISOString() }));
  for (let from = 0; from < entries.length; from += 100)
    await grower.save('interventions', ...entries.slice(from, from + 100));
  return { ...grower, entries };
}
const heavy = await growerWithSharedEntries();
const edited = (entry, fields) => ({
  ...entry,
  ...fields,
  updatedAt: new Date(Date.now() + 1000).toISOString(),
});

test('entries that are edited between two pages count once each', async () => {
  const edits = [heavy.entries[0], heavy.entries[599]].map((entry) => edited(entry, { costEur: 2 }));
  forgetCopy(heavy.id);
  vi.mocked(restAfterQuery).mockImplementationOnce(() => heavy.save('interventions', ...edits));
  const { crops } = await readLedger(db, heavy.id, 0);
  expect(new Set([...crops.values()].map(({ costCents }) => costCents))).toEqual(new Set([602]));
});

test("another grower is answered in the middle of one's recomputation, and an account can be deleted then", async () => {
  const [busy, other] = [await growerWithHarvest('tomato'), await growerWithHarvest('leek')];
  const meanwhile = [];
  vi.mocked(step).mockImplementationOnce(async (_items, work) => {
    meanwhile.push((await other.get('/progress')).status, (await busy.delete('/me')).status);
    return work();
  });
  expect((await busy.get('/progress')).status).toBe(200);
  expect([meanwhile, await resultsOf(busy)]).toEqual([[200, 204], undefined]);
});

test('a logbook past the limit is not read to its end', async () => {
  const { items } = MAX_READ;
  onTestFinished(() => void (MAX_READ.items = items));
  MAX_READ.items = 1000;
  forgetCopy(heavy.id);
  expect((await readLedger(db, heavy.id, 0)).items).toEqual([]);
});
