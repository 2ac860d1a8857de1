import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@farm/domain/durations';
import { outlineThrough } from '@farm/domain/logbook/outline';
import { RESOURCES } from '@farm/domain/logbook/resources';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { aBaseline, aCrop, anEntry, aPlot, aTask } from '../../../../packages/domain/test/builders';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);

let grower, plot;
beforeEach(async () => {
  grower = await server.signIn();
  plot = await grower.save('plots', aPlot());
});
const later = (record, ms = 1) => new Date(Date.parse(record.updatedAt) + ms).toISOString();
const putEntry = (entry, as = grower) => as.put(`/interventions/${entry.id}`, entry);

test('every kind of record comes back as it was stored', async () => {
  const corners = [
    { lat: 48, lon: 2 },
    { lat: 48.001, lon: 2 },
    { lat: 48, lon: 2.001 },
  ];
  const drawn = aPlot({ outline: outlineThrough(corners), soilNotes: `Clay; "wet" \\ 🌱 '); --` });
  const crop = aCrop({ plotId: drawn.id, sownOn: '2026-03-01' });
  const records = {
    plots: drawn,
    crops: crop,
    interventions: anEntry({
      plotId: drawn.id,
      cropIds: [crop.id],
      at: '1900-01-01T00:00:00.120Z',
      quantity: 0.1 + 0.2,
      costEur: 1_000_000,
      photoKeys: [randomUUID()],
    }),
    tasks: aTask({ plotId: drawn.id }),
    baselines: aBaseline(),
  };
  const owner = await server.signIn();
  for (const [resource, record] of Object.entries(records)) {
    const stored = { ...record, createdAt: record.updatedAt, ownerId: owner.id };
    const { id, ...body } = record;
    expect((await owner.put(`/${resource}/${id}`, { ...body, ownerId: grower.id })).body).toEqual(stored);
    expect((await owner.get(`/${resource}/${id}`)).body).toEqual(stored);
    expect((await owner.get(`/${resource}`)).body).toEqual({ items: [stored], next: null });
  }
});

test('the later stamp wins, a tie keeps the stored record, and a retry doubles nothing', async () => {
  const entry = anEntry({ plotId: plot.id, notes: 'first' });
  await Promise.all([putEntry(entry), putEntry(entry), putEntry(entry)]);
  expect((await putEntry({ ...entry, notes: 'tie' })).body.notes).toBe('first');
  expect((await putEntry({ ...entry, notes: 'older', updatedAt: later(entry, -1) })).body.notes).toBe(
    'first',
  );
  expect((await putEntry({ ...entry, notes: 'newer', updatedAt: later(entry) })).body.notes).toBe('newer');
  expect((await grower.get('/interventions')).body.items).toHaveLength(1);
});

test('a stamp over five minutes ahead is refused with the time', async () => {
  const entry = anEntry({ plotId: plot.id });
  const { status, body } = await putEntry({ ...entry, updatedAt: later(entry, 6 * MINUTE_MS) });
  expect([status, body.code]).toEqual([409, 'clock_ahead']);
  expect(Math.abs(Date.parse(body.serverTime) - Date.now())).toBeLessThan(MINUTE_MS);
  expect((await putEntry({ ...entry, updatedAt: later(entry, 4 * MINUTE_MS) })).status).toBe(200);
});

test.each([
  ['quantity', { type: 'harvest', unit: 'kg', quantity: null }],
  ['costEur', { costEur: 1_000_000.01 }],
  ['at', { at: new Date(Date.now() + 2 * DAY_MS).toISOString() }],
  ['notes', { notes: 'a\u0000b' }],
  ['id', { id: randomUUID() }],
])('a bad %s is named, and nothing is stored', async (field, fault) => {
  const entry = anEntry({ plotId: plot.id });
  const { status, body } = await grower.put(`/interventions/${entry.id}`, { ...entry, ...fault });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect((await grower.get('/interventions')).body.items).toEqual([]);
});

test('a record waits for its plot and crops', async () => {
  for (const parents of [{ plotId: randomUUID() }, { plotId: plot.id, cropIds: [randomUUID()] }])
    expect(await putEntry(anEntry(parents))).toMatchObject({ status: 409, body: { code: 'parent_missing' } });
});

test("a stranger can neither read, overwrite, delete nor build on a grower's records", async () => {
  const crop = await grower.save('crops', aCrop({ plotId: plot.id }));
  const stranger = await server.signIn();
  const own = await stranger.save('plots', aPlot());
  const task = aTask({ cropId: crop.id });
  const replies = [
    await stranger.get(`/plots/${plot.id}`),
    await stranger.put(`/plots/${plot.id}`, plot),
    await stranger.put(`/plots/${plot.id}`, { deleted: true, purged: true, updatedAt: later(plot) }),
    await putEntry(anEntry({ plotId: plot.id }), stranger),
    await putEntry(anEntry({ plotId: own.id, cropIds: [crop.id] }), stranger),
    await stranger.put(`/tasks/${task.id}`, task),
  ];
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
  expect((await grower.get(`/plots/${plot.id}`)).body).toMatchObject(plot);
});

test('of two growers who send one id at once, one gets it', async () => {
  const contested = aPlot();
  const replies = await Promise.all(
    [grower, await server.signIn()].map((as) => as.put(`/plots/${contested.id}`, contested)),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a deleted plot hides what is on it, late arrivals too, until it is undone', async () => {
  const crop = await grower.save('crops', aCrop({ plotId: plot.id }));
  await grower.save('tasks', aTask({ plotId: plot.id }), aTask());
  const deleted = await grower.put(`/plots/${plot.id}`, { deleted: true, updatedAt: later(plot) });
  expect(deleted.body).toMatchObject({ name: plot.name, deleted: true });
  await grower.save('interventions', anEntry({ plotId: plot.id }));
  const counts = () =>
    Promise.all(RESOURCES.map(async (resource) => (await grower.get(`/${resource}`)).body.items.length));
  expect(await counts()).toEqual([0, 0, 0, 1, 0]);
  expect((await grower.get(`/crops/${crop.id}`)).status).toBe(404);
  await grower.save('plots', { ...plot, updatedAt: later(plot, 2) });
  expect(await counts()).toEqual([1, 1, 1, 2, 0]);
});

test('pages run newest first and skip nothing among equal dates', async () => {
  const entries = [1, 2, 2, 2, 3].map((day) => anEntry({ plotId: plot.id, at: `2026-05-0${day}T08:00:00Z` }));
  await grower.save('interventions', ...entries);
  const seen = [];
  for (let next = ''; next !== null;) {
    const { body } = await grower.get(`/interventions?limit=2&cursor=${next}`);
    seen.push(...body.items);
    next = body.next;
  }
  expect(seen.map(({ at }) => at[9]).join('')).toBe('32221');
  expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
  for (const query of ['cursor=nonsense', 'limit=501'])
    expect((await grower.get(`/interventions?${query}`)).status).toBe(400);
});
