import { afterAll, expect, test } from 'vitest';
import { aBaseline, aCrop, anEntry, aPlot, aTask } from '../../../../packages/domain/test/builders';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);

test('every kind of record comes back as it was stored', async () => {
  const grower = await server.signIn();
  const plot = aPlot();
  const crop = aCrop({ plotId: plot.id, sownOn: '2026-03-01' });
  const records = {
    plots: plot,
    crops: crop,
    interventions: anEntry({
      plotId: plot.id,
      cropIds: [crop.id],
      costEur: 3.1,
      photoKeys: [crypto.randomUUID()],
    }),
    tasks: aTask({ plotId: plot.id }),
    baselines: aBaseline(),
  };
  for (const [resource, record] of Object.entries(records)) {
    const stored = { ...record, createdAt: record.updatedAt, ownerId: grower.id };
    expect((await grower.put(`/${resource}/${record.id}`, record)).body).toEqual(stored);
    expect((await grower.get(`/${resource}/${record.id}`)).body).toEqual(stored);
    expect((await grower.get(`/${resource}`)).body).toEqual({ items: [stored], next: null });
  }
  const rollBack = await server.snapshot();
  const first = (await grower.post('/sync', {})).body;
  expect(first.cursor).toBe(5);
  await rollBack();
  expect((await grower.post('/sync', first)).body.reset).toBe(true);
});
