import { gunzipSync, gzipSync } from 'node:zlib';
import { MAX_SYNC_BYTES } from '@farm/domain/api';
import { unpackChanges } from '@farm/domain/logbook/changePages';
import { packOps } from '@farm/domain/logbook/opTables';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);

let grower;
beforeEach(async () => void (grower = await server.signIn()));
const sync = async (request) => (await grower.post('/sync', request)).body;
const op = (resource, record) => ({ resource, record: { createdAt: record.updatedAt, ...record } });
const entriesOn = (plot, count) => Array.from({ length: count }, () => anEntry({ plotId: plot.id }));
const entryIds = (reply) => unpackChanges(reply.changes).interventions.map(({ id }) => id);

test('ops apply in order, and a bad one fails alone', async () => {
  const plot = aPlot();
  const [early, entry] = entriesOn(plot, 2);
  const edited = { ...entry, notes: 'edited', updatedAt: new Date(Date.now() + 5).toISOString() };
  const { results } = await sync({
    ops: [
      op('interventions', early),
      op('plots', plot),
      null,
      op('sheds', plot),
      op('interventions', entry),
      op('interventions', edited),
      op('interventions', entry),
    ],
  });
  expect(results.map(({ status }) => status)).toEqual([409, 200, 400, 400, 200, 200, 200]);
  expect(results[1]).toEqual({ id: plot.id, status: 200 });
  expect(results[6].record).toMatchObject(edited);
  expect((await grower.get('/interventions')).body.items).toMatchObject([edited]);
});

test('tables of ops keep their order, and a field that a record leaves out stays out', async () => {
  const plot = aPlot();
  const [entry, other] = entriesOn(plot, 2);
  const { valueEur, ...later } = {
    ...entry,
    notes: 'Later',
    updatedAt: new Date(Date.now() + 5).toISOString(),
  };
  const entries = [{ ...entry, valueEur: 4 }, { ...other, type: 'nap' }, later];
  const tables = packOps(entries.map((record) => op('interventions', record)));
  const { results } = await sync({ ops: [op('plots', plot)], tables });
  expect([tables.length, results.map(({ status }) => status)]).toEqual([2, [200, 200, 400, 200]]);
  expect((await grower.get('/interventions')).body.items).toMatchObject([{ notes: 'Later', valueEur: 4 }]);
});

test.each([
  ['uneven columns', [{ id: [1, 2], name: [1] }]],
  ['no columns', [{}]],
  ['columns that are no lists', [{ id: null }]],
  ['over 1,000 rows in all', [{ id: Array(600).fill(1) }, { id: Array(401).fill(1) }]],
])('tables with %s are refused', async (_, all) => {
  const tables = all.map((columns) => ({ resource: 'plots', columns }));
  expect((await grower.post('/sync', { tables })).status).toBe(400);
});

test("a pull brings other devices' writes once, and not the request's own", async () => {
  const plot = await grower.save('plots', aPlot());
  const [theirs, ours] = entriesOn(plot, 2);
  await grower.save('interventions', theirs);
  const pushOnly = await sync({ cursor: 1, pull: false });
  expect([entryIds(pushOnly), pushOnly.cursor]).toEqual([[], 1]);
  const first = await sync({ ops: [op('interventions', ours)] });
  expect(entryIds(first)).toEqual([theirs.id]);
  const second = await sync({ epoch: first.epoch, cursor: first.cursor });
  expect([entryIds(second), second.reset, second.more]).toEqual([[], false, false]);
});

test('a long pull comes in pages', async () => {
  const plot = await grower.save('plots', aPlot());
  const entries = entriesOn(plot, 2100);
  await grower.save('interventions', ...entries);
  const first = await sync({});
  const second = await sync({ epoch: first.epoch, cursor: first.cursor });
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...entryIds(first), ...entryIds(second)].sort()).toEqual(entries.map(({ id }) => id).sort());
});

test('a device that pulls while others write misses nothing', async () => {
  const plot = await grower.save('plots', aPlot());
  const entries = entriesOn(plot, 60);
  let writing = true;
  const writes = Promise.all(entries.map((entry) => grower.put(`/interventions/${entry.id}`, entry))).finally(
    () => (writing = false),
  );
  const seen = [];
  for (let cursor = 0, isLast = false; !isLast;) {
    isLast = !writing;
    const reply = await sync({ cursor });
    seen.push(...entryIds(reply));
    cursor = reply.cursor;
  }
  await writes;
  expect(seen.sort()).toEqual(entries.map(({ id }) => id).sort());
});

test('another epoch, or a cursor past the revision, is a reset that pulls from the start', async () => {
  const plot = await grower.save('plots', aPlot());
  const rollBack = await server.snapshot();
  await grower.save('interventions', ...entriesOn(plot, 1));
  const { epoch, cursor } = await sync({});
  await rollBack();
  for (const request of [{ epoch, cursor: 1 }, { cursor }]) {
    const reply = await sync(request);
    expect(reply.reset).toBe(true);
    expect(unpackChanges(reply.changes)).toMatchObject({ plots: [{ id: plot.id }], interventions: [] });
  }
});

test('bodies are gzipped both ways, and capped after inflation', async () => {
  const headers = {
    'content-type': 'application/json',
    'content-encoding': 'gzip',
    'accept-encoding': 'gzip',
  };
  const send = (body) => grower.call('POST', '/sync', body, headers);
  const ops = Array.from({ length: 100 }, () => op('plots', aPlot()));
  const reply = await send(gzipSync(JSON.stringify({ ops })));
  expect(JSON.parse(gunzipSync(reply.body)).results).toHaveLength(100);
  expect(await send(gzipSync(Buffer.alloc(MAX_SYNC_BYTES + 1, ' ')))).toMatchObject({
    status: 413,
    body: { message: 'This is too large. The limit is 8 MB.' },
  });
  expect((await send(Buffer.from('not gzip'))).status).toBe(400);
  expect((await grower.post('/sync', { ops: Array(1001).fill({}) })).status).toBe(400);
});
