import { afterAll, expect, test } from 'vitest';
import { aPlot, aTask } from '../../../../packages/domain/test/builders';
import { startTestServer } from '../../test/server';
import { MAX_RECORDS } from './logbookRoom';

const server = await startTestServer();
afterAll(server.close);

test('a full logbook refuses new records of that kind alone, and still takes edits', async () => {
  const grower = await server.signIn();
  const first = await grower.save('plots', ...Array.from({ length: MAX_RECORDS.plots - 2 }, () => aPlot()));
  const edit = { ...first, name: 'Renamed', updatedAt: server.clock.iso() };
  const tombstone = { id: aPlot().id, updatedAt: first.updatedAt, deleted: true, purged: true };
  await grower.save('plots', tombstone);

  const ops = [aPlot(), aPlot(), edit].map((record) => ({ resource: 'plots', record }));
  const { results } = (await grower.post('/sync', { ops: [...ops, { resource: 'tasks', record: aTask() }] }))
    .body;
  expect(results.map(({ status }) => status)).toEqual([200, 413, 200, 200]);
  expect(results[1]).toMatchObject({ code: 'logbook_full', message: expect.stringContaining('10,000') });
  expect((await grower.get(`/plots/${results[1].id}`)).status).toBe(404);
});
