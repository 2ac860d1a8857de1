import { expect, test, vi } from 'vitest';
import { ZodError } from 'zod';
import { LogbookClosedError, NewerStoreError, StorageFullError, wipeLogbook } from '..';
import { aCrop, anEntry, aPlot, aTask } from '../../../domain/test/builders';
import { memoryStorage } from '../../test/memoryStorage';
import { bodyOf, json, Phone } from '../../test/phone';

/** Acknowledges everything and has nothing to pull, which is all that the store needs of a server. */
async function agreeable(request) {
  if (request.method === 'GET') return json(200, { items: [] });
  if (request.method === 'PUT') return json(200, bodyOf(request));
  const results = bodyOf(request).ops.map(({ record }) => ({ id: record.id, status: 200 }));
  const serverTime = new Date().toISOString();
  return json(200, { results, changes: {}, cursor: 1, more: false, epoch: 'one', reset: false, serverTime });
}

const plot = aPlot();
const entry = (fields = {}) => anEntry({ plotId: plot.id, ...fields });
const minute = (at: number) => new Date(1.7e12 + at * 6e4).toISOString();

async function aPhone(entryCount = 0, fields = {}) {
  const phone = await new Phone(agreeable).start();
  await phone.sync();
  await phone.save('plots', plot);
  await phone.save(
    'interventions',
    ...Array.from({ length: entryCount }, (_, at) => entry({ at: minute(at), ...fields })),
  );
  await phone.settle();
  return phone;
}

test('a save is one write, and saving the same draft again is none', async () => {
  const phone = await aPhone(600);
  const written = [];
  phone.beforeWrite = (key) => void written.push(key);
  const draft = entry();
  await phone.save('interventions', draft);
  await phone.start();
  await phone.save('interventions', draft);
  expect(written).toHaveLength(1);
  expect(phone.entries.filter(({ id }) => id === draft.id)).toEqual([phone.entries[0]]);
});

test('one invalid edit saves none of them', async () => {
  const phone = await aPhone();
  await expect(
    phone.save('interventions', entry(), { ...entry(), at: '2999-01-01T00:00:00Z' }),
  ).rejects.toThrow(ZodError);
  expect(phone.entries).toEqual([]);
});

test('a full disk drops the caches, and rejects the save if that is not enough', async () => {
  const phone = await aPhone();
  phone.beforeWrite = () => Promise.reject(new Error('No space left'));
  await expect(phone.save('interventions', entry())).rejects.toThrow(StorageFullError);
  expect(phone.entries).toEqual([]);
  phone.freeSpace = async () => void (phone.beforeWrite = () => {});
  await phone.save('interventions', entry());
  expect(phone.entries).toHaveLength(1);
});

test('only what changed gets a new identity', async () => {
  const phone = await aPhone(3);
  const [view, status] = [phone.logbook.view(), phone.status];
  await phone.sync();
  expect(phone.logbook.view()).toBe(view);
  expect(phone.status.pending).toBe(status.pending);

  await phone.save('interventions', entry({ at: minute(1.5) }));
  const saved = phone.logbook.view();
  await phone.settle();
  expect(phone.logbook.view()).toBe(saved);
  expect(saved.interventions.map((row) => view.interventions.indexOf(row))).toEqual([0, -1, 1, 2]);
  expect(view.interventions).toHaveLength(3);
  for (const part of ['plots', 'plotsById', 'crops', 'tasks']) expect(saved[part]).toBe(view[part]);
});

test("a deleted plot hides its records, late ones too, until it is restored; a deleted crop's entries stay", async () => {
  const phone = await aPhone();
  const crop = aCrop({ plotId: plot.id });
  const counts = () =>
    ['plots', 'crops', 'interventions', 'tasks'].map((name) => phone.logbook.view()[name].length);
  await phone.save('crops', crop);
  await phone.save('tasks', aTask({ plotId: plot.id }), aTask());
  await phone.save('interventions', entry({ cropIds: [crop.id] }));
  await phone.save('plots', { ...plot, deleted: true });
  await phone.save('interventions', entry());
  expect(counts()).toEqual([0, 0, 0, 1]);
  await phone.save('plots', plot);
  expect(counts()).toEqual([1, 1, 2, 2]);
  await phone.save('crops', { ...crop, deleted: true });
  expect(counts()).toEqual([1, 0, 2, 2]);
});

test('field case 17: 50,000 entries are all readable after a restart, the newest first', async () => {
  const phone = await aPhone(50_000);
  await phone.start();
  expect(phone.entries.length).toBeLessThanOrEqual(500);
  expect([phone.entries[0].at, phone.logbook.view().complete]).toEqual([minute(49_999), false]);
  await phone.settle();
  expect(phone.logbook.view().complete).toBe(true);
  expect(phone.entries.map(({ at }) => at)).toEqual(
    Array.from({ length: 50_000 }, (_, at) => minute(49_999 - at)),
  );
});

test('entries with the longest notes still fit the limit for one value', async () => {
  const phone = await aPhone(250, { notes: '野'.repeat(4000) });
  expect(phone.status).toMatchObject({ activity: 'idle', pending: { size: 0 } });
});

test('an entry that moves to another page is there once, wherever a kill falls', async () => {
  const { values, entries } = await aPhone(1000);
  for (let survived = 0, wasKilled = true; wasKilled; survived++) {
    const phone = Object.assign(new Phone(agreeable), { values: new Map(values) });
    await phone.start();
    await phone.save('interventions', { ...entries[0], at: minute(-1) });
    let writesLeft = survived;
    phone.beforeWrite = () => void (writesLeft-- === 0 && phone.kill());
    await phone.settle();
    wasKilled = phone.isKilled;
    phone.beforeWrite = () => {};
    await phone.start();
    await phone.sync();
    expect([phone.entries.length, phone.entries.at(-1).id]).toEqual([1000, entries[0].id]);
    const manifest = [...phone.values].find(([key]) => key.endsWith('/manifest'))[1];
    expect([...phone.values.keys()].filter((key) => key.includes('/page/'))).toHaveLength(
      manifest.split('page/').length - 1,
    );
  }
});

test("a tab's acknowledgement leaves alone what another tab has queued for the same record", async () => {
  const tab = await aPhone(1);
  const other = await Object.assign(new Phone(agreeable), { values: tab.values }).start();
  const [shared, added] = [tab.entries[0], entry()];
  tab.network = async (request, deliver) => {
    tab.goOffline();
    other.skewMs = 1000;
    await other.save('interventions', { ...shared, notes: 'Second tab' }, added);
    other.kill();
    return deliver(request);
  };
  await tab.save('interventions', { ...shared, notes: 'First tab' });
  await tab.settle();
  tab.goOnline();
  await tab.sync();
  expect(tab.entries).toMatchObject([{ id: added.id }, { notes: 'Second tab' }]);
  expect(tab.status.pending.size).toBe(0);
});

test('a damaged queue value is counted and kept, and the others still sync', async () => {
  const phone = await aPhone();
  const [damaged, whole] = [entry(), entry()];
  for (const record of [damaged, whole]) await phone.save('interventions', record);
  const [key] = [...phone.values].find(([, text]) => text.includes(damaged.id));
  phone.values.set(key, '{"resou');
  await phone.start();
  await phone.sync();
  expect([phone.entries.map(({ id }) => id), phone.status.unreadable, phone.values.get(key)]).toEqual([
    [whole.id],
    1,
    '{"resou',
  ]);
});

test('a page that fails to read once, with no network to fetch it again, is back at the next start', async () => {
  const phone = await aPhone(20);
  phone.goOffline();
  const read = phone.values.get.bind(phone.values);
  const failing = vi.spyOn(phone.values, 'get').mockImplementation((key) => {
    if (key.includes('/page/')) throw new Error('Out of memory');
    return read(key);
  });
  await phone.start();
  await phone.sync();
  expect(phone.logbook.view()).toMatchObject({ complete: false, interventions: [] });
  failing.mockRestore();
  expect((await phone.start()).entries).toHaveLength(20);
});

test("a later release's store is refused untouched", async () => {
  const phone = await aPhone(1);
  phone.values.set(
    [...phone.values.keys()].find((key) => key.endsWith('/format')),
    '3',
  );
  const before = new Map(phone.values);
  await expect(phone.start()).rejects.toThrow(NewerStoreError);
  expect(phone.values).toEqual(before);
});

test('closing finishes a save that has begun, and wiping removes that account alone', async () => {
  const phone = await aPhone();
  const neighbour = Object.assign(new Phone(agreeable), {
    values: phone.values,
    namespace: `${phone.namespace}/2`,
  });
  await (await neighbour.start()).save('plots', aPlot());
  await Promise.all([phone.save('interventions', entry()), phone.logbook.close()]);
  await expect(phone.save('interventions', entry())).rejects.toThrow(LogbookClosedError);
  expect((await phone.start()).entries).toHaveLength(1);

  await wipeLogbook(memoryStorage(phone.values), phone.namespace);
  expect((await phone.start()).logbook.view().plots).toEqual([]);
  expect((await neighbour.start()).logbook.view().plots).toHaveLength(1);
});
