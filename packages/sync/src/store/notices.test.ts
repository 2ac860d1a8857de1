import { DAY_MS, MINUTE_MS } from '@farm/domain/durations';
import { expect, test } from 'vitest';
import { aCrop, aPlot, aTask } from '../../../domain/test/builders';
import { idsOf, serverForGrowers } from '../../test/growers';

const { server, aGrower } = await serverForGrowers();
server.clock.set(Date.now());

/** Both phones hold a leek crop with one entry, and a second plot. Then they go offline. */
async function twoPhonesOffline() {
  const setting = await aGrower(2);
  const { plot, phone: deleter, other: worker, entry, syncAll } = setting;
  const [spare, leek] = [aPlot({ name: 'Spare' }), aCrop({ plotId: plot.id, species: 'leek' })];
  const seen = entry({ cropIds: [leek.id] });
  await worker.save('plots', spare);
  await worker.save('crops', leek);
  await worker.save('interventions', seen);
  await worker.sync();
  await syncAll();
  for (const phone of setting.phones) phone.goOffline();
  server.clock.advance(MINUTE_MS);
  async function syncInTurn(...phones) {
    for (const phone of phones) {
      server.clock.advance(MINUTE_MS);
      phone.goOnline();
      await phone.sync();
    }
  }
  async function work() {
    const crop = aCrop({ plotId: plot.id });
    const harvest = entry({ type: 'harvest', quantity: 5, cropIds: [crop.id, leek.id] });
    const task = aTask({ plotId: plot.id, cropId: crop.id, entryId: harvest.id });
    await worker.save('crops', crop);
    await worker.save('interventions', harvest);
    await worker.save('tasks', task);
    server.clock.advance(MINUTE_MS);
    return [crop, harvest, task];
  }
  return { ...setting, deleter, worker, spare, leek, seen, syncInTurn, work };
}

const strandedOn = (phone) =>
  phone.status.stranded.map(({ work, ...notice }) => ({
    ...notice,
    work: work.map(({ record }) => record.id),
  }));

async function purgeAMonthLater() {
  server.clock.advance(31 * DAY_MS);
  await server.services.jobs.run('purge');
}

test.each(['deleter', 'worker'])(
  'the %s syncs first: both are told, until the plot is restored',
  async (first) => {
    const { plot, deleter, worker, work, syncInTurn, newPhone } = await twoPhonesOffline();
    const made = await work();
    await deleter.setDeleted('plots', plot.id, true);
    await syncInTurn(...(first === 'deleter' ? [deleter, worker, deleter] : [worker, deleter, worker]));
    const third = await newPhone();
    await third.sync();
    for (const phone of [deleter, worker]) await phone.start();
    const notice = { id: plot.id, kind: 'plot', name: plot.name, work: made.map(({ id }) => id) };
    expect([deleter, worker, third].map(strandedOn)).toEqual([
      [{ ...notice, deletedHere: true }],
      [{ ...notice, deletedHere: false }],
      [],
    ]);

    await worker.setDeleted('plots', plot.id, false);
    await syncInTurn(worker, deleter);
    expect([deleter, worker].map(strandedOn)).toEqual([[], []]);
    expect(deleter.entries).toHaveLength(2);
  },
);

test('a deletion that had seen all the work tells nobody', async () => {
  const { plot, deleter, worker, work, syncInTurn } = await twoPhonesOffline();
  await work();
  await syncInTurn(worker, deleter);
  await deleter.setDeleted('plots', plot.id, true);
  await syncInTurn(deleter, worker);
  expect([deleter, worker].map(strandedOn)).toEqual([[], []]);
});

test("after another client's bare deletion, only the work that the server lacked is told", async () => {
  const { grower, plot, worker, work, syncInTurn } = await twoPhonesOffline();
  const made = await work();
  await grower.put(`/plots/${plot.id}`, { deleted: true, updatedAt: server.clock.iso() });
  await syncInTurn(worker);
  expect(strandedOn(worker)).toMatchObject([{ work: made.map(({ id }) => id) }]);
});

test('moved work keeps its new crop, and leaves behind the crop that was deleted with the plot', async () => {
  const { plot, spare, deleter, worker, work, syncInTurn } = await twoPhonesOffline();
  const [crop, harvest] = await work();
  await deleter.setDeleted('plots', plot.id, true);
  await syncInTurn(worker, deleter);
  await deleter.logbook.moveStranded(plot.id, spare.id);
  await syncInTurn(deleter, worker);
  expect(worker.logbook.view()).toMatchObject({
    crops: [{ id: crop.id, plotId: spare.id }],
    interventions: [{ id: harvest.id, plotId: spare.id, cropIds: [crop.id] }],
    tasks: [{ plotId: spare.id, cropId: crop.id }],
  });
  expect([strandedOn(deleter), strandedOn(worker), worker.status.replaced]).toEqual([[], [], []]);
});

test('a dismissal survives a restart, and does not cover work that arrives later', async () => {
  const { plot, seen, deleter, worker, work, syncInTurn } = await twoPhonesOffline();
  await work();
  await deleter.setDeleted('plots', plot.id, true);
  await syncInTurn(worker);
  worker.goOffline();
  await worker.save('interventions', { ...seen, notes: 'Edited' });
  await syncInTurn(deleter);
  await deleter.logbook.dismissStranded(plot.id);
  await deleter.start();
  expect(strandedOn(deleter)).toEqual([]);
  await syncInTurn(worker, deleter);
  expect(strandedOn(deleter)).toMatchObject([{ work: [seen.id] }]);
});

test('new work for a crop deleted elsewhere stays in the Journal and is told; an edit of old work is not', async () => {
  const { leek, seen, deleter, worker, work, syncInTurn } = await twoPhonesOffline();
  await deleter.setDeleted('crops', leek.id, true);
  const [, harvest] = await work();
  await worker.save('interventions', { ...seen, notes: 'Edited' });
  await syncInTurn(worker, deleter, worker);
  for (const phone of [deleter, worker]) {
    expect(strandedOn(phone)).toMatchObject([{ kind: 'crop', name: 'leek', work: [harvest.id] }]);
    expect(phone.entries).toHaveLength(2);
  }
});

test.each(['pending', 'synced'])(
  '%s work on a plot that is purged comes back on another, once',
  async (state) => {
    const { plot, spare, deleter, worker, work, syncInTurn, stored } = await twoPhonesOffline();
    await deleter.setDeleted('plots', plot.id, true);
    await syncInTurn(deleter);
    const made = await work();
    if (state === 'synced') await syncInTurn(worker, deleter);
    await purgeAMonthLater();
    await syncInTurn(worker, deleter);
    await worker.start();
    expect(strandedOn(worker)).toMatchObject([
      { kind: 'purged_plot', name: plot.name, work: made.map(({ id }) => id) },
    ]);
    expect([worker.status.replaced, worker.logbook.isPurged('plots', plot.id)]).toEqual([[], true]);

    for (const phone of [worker, deleter]) await phone.logbook.moveStranded(plot.id, spare.id);
    await syncInTurn(worker, deleter, worker);
    const { crops, tasks } = worker.logbook.view();
    const entries = await stored();
    expect(entries).toMatchObject([{ plotId: spare.id, quantity: 5, cropIds: idsOf(crops) }]);
    expect(tasks).toMatchObject([{ cropId: crops[0].id, entryId: entries[0].id }]);
    expect([deleter, worker].map(strandedOn)).toEqual([[], []]);
  },
);

test('deleted records are listed, latest first, until they are restored or purged', async () => {
  const { plot, leek, seen, deleter, syncInTurn } = await twoPhonesOffline();
  const listed = () => deleter.logbook.view().deleted.map(([{ record }]) => record.id);
  const mark = async (resource, { id }, deleted) => {
    server.clock.advance(MINUTE_MS);
    await deleter.setDeleted(resource, id, deleted);
  };
  await mark('crops', leek, true);
  await mark('interventions', seen, true);
  expect(listed()).toEqual([seen.id, leek.id]);
  await mark('plots', plot, true);
  await deleter.start();
  expect(listed()).toEqual([plot.id]);
  await mark('plots', plot, false);
  await mark('crops', leek, false);
  await syncInTurn(deleter);
  expect(listed()).toEqual([seen.id]);
  await purgeAMonthLater();
  await syncInTurn(deleter);
  expect(listed()).toEqual([]);
});

test("Delete and Undo keep another phone's edit that arrived while the entry was open", async () => {
  const { seen, deleter, worker, syncInTurn } = await twoPhonesOffline();
  await worker.save('interventions', { ...seen, quantity: 333 });
  await syncInTurn(worker, deleter);
  for (const deleted of [true, false]) await deleter.setDeleted('interventions', seen.id, deleted);
  await syncInTurn(deleter, worker);
  expect([worker.entries[0].quantity, worker.status.replaced]).toEqual([333, []]);
});

test('a draft that does not know its base tells the phone whose edit it replaces', async () => {
  const { seen, deleter, worker, syncInTurn } = await twoPhonesOffline();
  await worker.save('interventions', { ...seen, quantity: 333 });
  await syncInTurn(worker, deleter);
  await deleter.logbook.save({ resource: 'interventions', record: { ...seen, quantity: 210 }, basedOn: {} });
  await syncInTurn(deleter, worker);
  expect(worker.status.replaced).toMatchObject([{ record: { quantity: 333 } }]);
});
