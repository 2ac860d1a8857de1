import { DAY_MS } from '@farm/domain/durations';
import { unpackChanges } from '@farm/domain/logbook/changePages';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { aCrop, anEntry, aPlot, aTask } from '../../../../packages/domain/test/builders';
import { aPicture, photoForm } from '../../test/pictures';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);

let grower, plot;
beforeEach(async () => {
  grower = await server.signIn();
  plot = await grower.save('plots', aPlot());
});
const tombstone = ({ id }) => ({ id, updatedAt: expect.any(String), deleted: true, purged: true });
const pulled = async (cursor = 0) => unpackChanges((await grower.post('/sync', { cursor })).body.changes);
const upload = async () =>
  (await grower.post('/media', photoForm(await aPicture().jpeg().toBuffer()))).body.key;
const hasFile = async (key) => Boolean(await server.services.photoFiles.read({ ownerId: grower.id, key }));
const remove = (resource, { id, updatedAt }) =>
  grower.save(resource, { id, deleted: true, updatedAt: new Date(Date.parse(updatedAt) + 1).toISOString() });
async function purgeAfter(days) {
  server.clock.advance(days * DAY_MS);
  await server.services.jobs.run('purge');
}

test('30 days after its deletion arrived, a plot and all on it are tombstones for good', async () => {
  const [key, sharedKey] = [await upload(), await upload()];
  const crop = await grower.save('crops', aCrop({ plotId: plot.id }));
  const task = await grower.save('tasks', aTask({ plotId: plot.id }));
  const entry = await grower.save('interventions', anEntry({ plotId: plot.id, photoKeys: [key, sharedKey] }));
  const kept = await grower.save('plots', aPlot());
  await grower.save('interventions', anEntry({ plotId: kept.id, photoKeys: [sharedKey] }));
  await purgeAfter(40);
  await remove('plots', plot);
  const { cursor } = (await grower.post('/sync', {})).body;

  await purgeAfter(29);
  expect([(await pulled(cursor)).plots, await hasFile(key)]).toEqual([[], true]);
  await purgeAfter(1);
  expect(await pulled(cursor)).toEqual({
    plots: [tombstone(plot)],
    crops: [tombstone(crop)],
    interventions: [tombstone(entry)],
    tasks: [tombstone(task)],
    baselines: [],
  });
  expect([await hasFile(key), await hasFile(sharedKey)]).toEqual([false, true]);

  expect((await grower.put(`/plots/${plot.id}`, { ...plot, updatedAt: server.clock.iso() })).body).toEqual(
    tombstone(plot),
  );
  const late = anEntry({ plotId: plot.id });
  expect((await grower.put(`/interventions/${late.id}`, late)).body).toEqual(tombstone(late));
});

test("an undone deletion is not purged, and a purged crop's entries stay and can be edited", async () => {
  const crop = await grower.save('crops', aCrop({ plotId: plot.id }));
  const entry = await grower.save('interventions', anEntry({ plotId: plot.id, cropIds: [crop.id] }));
  await remove('crops', crop);
  await remove('plots', plot);
  server.clock.advance(DAY_MS);
  await grower.save('plots', { ...plot, updatedAt: server.clock.iso() });
  await purgeAfter(31);
  await grower.save('interventions', { ...entry, notes: 'edited', updatedAt: server.clock.iso() });
  expect(await pulled()).toMatchObject({
    plots: [{ deleted: false }],
    crops: [tombstone(crop)],
    interventions: [{ notes: 'edited' }],
  });
});

test('a tombstone offered back by a phone purges the plot again', async () => {
  const entry = await grower.save('interventions', anEntry({ plotId: plot.id }));
  await grower.save('plots', { id: plot.id, updatedAt: plot.updatedAt, deleted: true, purged: true });
  expect(await pulled()).toMatchObject({ plots: [tombstone(plot)], interventions: [tombstone(entry)] });
});

test('a photo that no record names is kept for 30 days', async () => {
  const key = await upload();
  await purgeAfter(29);
  expect(await hasFile(key)).toBe(true);
  await purgeAfter(1);
  expect(await hasFile(key)).toBe(false);
});
