import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '@farm/domain/durations';
import { packChanges } from '@farm/domain/logbook/changePages';
import { packOps } from '@farm/domain/logbook/opTables';
import { ADDED_FIELDS } from '@farm/domain/logbook/records';
import { expect, test } from 'vitest';
import { ZodError } from 'zod';
import { StorageFullError } from '..';
import { aCrop, aPlot } from '../../../domain/test/builders';
import { idsOf, serverForGrowers } from '../../test/growers';
import { packRows } from './packedRows';
import { perResource } from './rows';

const { server, aGrower } = await serverForGrowers();
server.clock.set(Date.now());

const as = (resource, records) => records.map((record) => ({ resource, record }));
const unsentKeys = ({ values }) => [...values.keys()].filter((key) => /\/(queue|saving)\//.test(key));

test.each([30, 1100])('a save of %i is all there or not at all, wherever a kill falls', async (count) => {
  const { phone, entries } = await aGrower();
  const before = new Map(phone.values);
  phone.goOffline();
  const found = [];
  do {
    phone.values = new Map(before);
    await phone.start();
    let writesLeft = found.length;
    phone.beforeWrite = () => void (writesLeft-- === 0 && phone.kill());
    void phone.logbook.saveAll(as('interventions', entries(count)));
    await phone.settle();
    phone.beforeWrite = () => {};
    found.push((await phone.start()).entries.length);
  } while (found.at(-1) === 0);
  expect(found).toEqual([...Array(count === 30 ? 1 : 7).fill(0), count]);
});

test('a long save that fails leaves nothing, and a killed one is swept away after an hour', async () => {
  const { phone, entries, entry } = await aGrower();
  const edits = as('interventions', entries(1100));
  const invalid = as('interventions', [{ ...entry(), at: '2999-01-01T00:00:00.000Z' }]);
  await expect(phone.logbook.saveAll([...edits, ...invalid])).rejects.toThrow(ZodError);
  phone.beforeWrite = (key, value) =>
    value && key.endsWith('.3') ? Promise.reject(new Error('Full')) : undefined;
  await expect(phone.logbook.saveAll(edits)).rejects.toThrow(StorageFullError);
  expect([phone.entries, unsentKeys(phone)]).toEqual([[], []]);

  phone.beforeWrite = (key, value) => void (value && key.endsWith('.3') && phone.kill());
  void phone.logbook.saveAll(edits);
  await phone.settle();
  server.clock.advance(2 * HOUR_MS);
  await (await phone.start()).sync();
  expect([phone.entries, unsentKeys(phone)]).toEqual([[], []]);
});

test('a tab that opens and syncs during a long save neither sends nor removes a part of it', async () => {
  const { phone, other, entries, stored } = await aGrower(2);
  other.values = phone.values;
  phone.beforeWrite = async (key, value) => {
    if (!value || !key.endsWith('.3')) return;
    await (await other.start()).sync();
  };
  await phone.logbook.saveAll(as('interventions', entries(1100)));
  expect([other.entries, await stored()]).toEqual([[], []]);
  await other.sync();
  expect([other.entries.length, unsentKeys(other)]).toEqual([1100, []]);
});

test('editing, refusing and discarding one record of a save leaves the others as they were', async () => {
  const { phone, entries, stored } = await aGrower();
  const foreign = (await aGrower()).plot;
  const [edited, refused, ...others] = entries(30);
  await phone.save('interventions', edited, { ...refused, plotId: foreign.id }, ...others);
  await phone.save('interventions', { ...edited, notes: 'Edited' });
  await (await phone.start()).sync();
  expect([...(await phone.start()).status.pending.values()]).toMatchObject([
    { state: 'failed', record: { id: refused.id } },
  ]);
  await phone.logbook.discard(refused.id);
  expect([unsentKeys(phone), (await stored()).length, (await stored()).at(-1).notes]).toEqual([
    [],
    29,
    'Edited',
  ]);
});

test('an import in no order, from a phone whose clock is ahead, syncs whole with a few writes of each record', async () => {
  const { phone, other, entries, syncAll } = await aGrower(2);
  const shuffled = entries(12_000).sort((a, b) => a.id.localeCompare(b.id));
  let written = 0;
  for (const device of [phone, other]) device.beforeWrite = (_, value = '') => void (written += value.length);
  phone.skewMs = HOUR_MS;
  const progress = [];
  await phone.logbook.saveAll(as('interventions', shuffled), (done) => progress.push(done));
  await syncAll();
  expect([progress.at(-1), unsentKeys(phone), idsOf(other.entries)]).toEqual([11_750, [], idsOf(shuffled)]);
  // Queued, stamped again, and stored by each of two phones.
  expect(written / JSON.stringify(packRows(other.entries)).length).toBeLessThan(6);
});

test('what is deleted together is one deletion on every phone, strands nothing, and is restored whole', async () => {
  const { phone, other, entries, syncAll } = await aGrower(2);
  const bed = aPlot();
  const crop = aCrop({ plotId: bed.id });
  const imported = [
    ...as('plots', [bed]),
    ...as('crops', [crop]),
    ...as('interventions', [...entries(1200, { plotId: bed.id, cropIds: [crop.id] }), ...entries(8)]),
  ];
  const [dropped, ...job] = as('interventions', entries(31));
  await other.logbook.saveAll([...imported, dropped, ...job]);
  await other.sync();
  await phone.sync();
  for (const targets of [[dropped], job, imported]) {
    server.clock.advance(1000);
    await phone.logbook.setDeleted(targets, true);
  }
  const stranded = [];
  phone.network = async (request, deliver) => {
    await other.sync();
    stranded.push(...other.status.stranded, ...phone.status.stranded);
    return deliver(request);
  };
  await syncAll();
  const sizes = ({ logbook }) => logbook.view().deleted.map(({ length }) => length);
  expect([sizes(phone), sizes(other), other.entries]).toEqual([[1210, 30, 1], [1210, 30, 1], []]);

  for (const deletion of other.logbook.view().deleted.slice(0, 2))
    await other.logbook.setDeleted(deletion, false);
  await syncAll();
  expect([sizes(phone), phone.entries.length, stranded]).toEqual([[1], 1238, []]);
});

test('blank added fields cost under 2 bytes an entry in storage, pulls and pushes', async () => {
  const rows = (await aGrower()).entries(1000);
  const bare = rows.map((row) =>
    Object.fromEntries(Object.entries(row).filter(([field]) => !(field in ADDED_FIELDS.interventions))),
  );
  const extra = (size) => (size(rows) - size(bare)) / rows.length;
  const gzipped = (value) => gzipSync(JSON.stringify(value)).length;
  expect(extra((list) => JSON.stringify(packRows(list)).length)).toBeLessThan(2);
  expect(
    extra((interventions) => gzipped(packChanges({ ...perResource(() => []), interventions }))),
  ).toBeLessThan(2);
  expect(extra((list) => gzipped(packOps(as('interventions', list))))).toBeLessThan(2);
});
