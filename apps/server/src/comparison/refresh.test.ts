import { cheapestPractices } from '@farm/domain/advice/costAdvice';
import { ownFigures } from '@farm/domain/insights/comparison';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { seededRandom } from '../../../../packages/sync/test/random';
import { startTestServer } from '../../test/server';
import { readRecords } from '../logbook/liveRecords';
import { crops } from '../logbook/tables';
import { refreshFigures } from './refresh';
import { figureVersions, growerFigures } from './tables';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;

async function storedFigures(id: string) {
  await refreshFigures(db, undefined);
  const rows = await db.select().from(growerFigures).where(eq(growerFigures.ownerId, id));
  return Object.fromEntries(rows.map(({ ownerId, species, ...figures }) => [species, figures]));
}

test.for([1, 2, 3])("after any edits, the stored figures are the whole logbook's (seed %i)", async (seed) => {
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
    const whole = await readRecords(db, grower.id);
    const cheapest = cheapestPractices(whole);
    const expected = [...ownFigures(whole)].map(([species, figures]) => [
      species,
      { ...figures, cheapest: cheapest.get(species) ?? null },
    ]);
    expect(await storedFigures(grower.id)).toEqual(Object.fromEntries(expected));
    seen.add(JSON.stringify(expected));
  }
  expect(seen.size).toBeGreaterThan(10);
});

async function growerWithHarvest(species: string) {
  const grower = await server.signIn();
  const plot = await grower.save('plots', aPlot());
  const crop = await grower.save('crops', aCrop({ plotId: plot.id, species, status: 'finished' }));
  await grower.save('interventions', anEntry({ plotId: plot.id, cropIds: [crop.id], type: 'harvest' }));
  return { ...grower, plot, crop };
}

test('sowing and tending a new crop changes no fingerprint', async () => {
  const grower = await growerWithHarvest('tomato');
  async function fingerprint() {
    await refreshFigures(db, undefined);
    return (await db.select().from(figureVersions).where(eq(figureVersions.ownerId, grower.id)))[0]
      .fingerprint;
  }
  const before = await fingerprint();
  const crop = await grower.save('crops', aCrop({ plotId: grower.plot.id, species: 'tomato' }));
  await grower.save('interventions', anEntry({ plotId: grower.plot.id, cropIds: [crop.id] }));
  expect(await fingerprint()).toEqual({ tomato: before.tomato });
});

test('a name that an earlier release stored as free text joins its species at the next start', async () => {
  const grower = await growerWithHarvest('Poireaux');
  await db.update(crops).set({ speciesKey: 'poireaux' }).where(eq(crops.id, grower.crop.id));
  await refreshFigures(db, undefined);
  await (await startTestServer({ database: server.database })).close();
  expect(Object.keys(await storedFigures(grower.id))).toEqual(['leek']);
});
