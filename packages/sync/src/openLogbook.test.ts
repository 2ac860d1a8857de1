import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../apps/server/test/server';
import { aCrop, anEntry, aPlot } from '../../domain/test/builders';
import { growerWithPhones } from '../test/realServer';

const server = await startTestServer();
afterAll(server.close);

test('an entry saved offline survives a restart, syncs by itself and reaches a second phone', async () => {
  const { phones } = await growerWithPhones(server, 2);
  const [phone, other] = phones;
  const plot = aPlot();
  const entry = anEntry({ plotId: plot.id });
  phone.goOffline();
  await phone.save('interventions', entry);
  await phone.save('plots', plot);
  await phone.start();
  await phone.sync();
  expect(phone.status.activity).toBe('offline');
  expect(phone.status.pending.get(entry.id).state).toBe('local');

  phone.goOnline();
  await phone.settle(1000);
  await other.sync();
  expect(phone.status).toMatchObject({ activity: 'idle', pending: { size: 0 } });
  expect(other.entries).toMatchObject([{ id: entry.id }]);
  expect(other.logbook.view()).toEqual(phone.logbook.view());
});

test('more than ten changes travel in one gzipped request, which also pulls', async () => {
  const { phones, newPhone } = await growerWithPhones(server);
  const [phone] = phones;
  const plot = aPlot();
  const crop = aCrop({ plotId: plot.id });
  phone.requests = [];
  await phone.save(
    'interventions',
    ...Array.from({ length: 600 }, () => anEntry({ plotId: plot.id, cropIds: [crop.id] })),
  );
  await phone.save('crops', crop);
  await phone.save('plots', plot);
  await phone.settle();
  expect(phone.requests).toMatchObject([{ path: '/sync', headers: { 'content-encoding': 'gzip' } }]);

  const other = await newPhone();
  await other.sync();
  await other.start();
  await other.settle();
  expect(other.entries).toHaveLength(600);
  expect(other.logbook.view()).toEqual(phone.logbook.view());
});

test('an exception shows with its cause, keeps the pending work, and ends when its cause does', async () => {
  const { phones } = await growerWithPhones(server);
  const [phone] = phones;
  const plot = aPlot();
  await phone.save('plots', plot);
  phone.beforeWrite = (_key, value) => {
    if (value === undefined) throw new Error('The database is locked.');
  };
  await phone.settle(60_000);
  expect(phone.status).toMatchObject({ activity: 'broken', fault: 'Error: The database is locked.' });
  expect([...phone.status.pending.keys()]).toEqual([plot.id]);
  phone.beforeWrite = () => {};
  await phone.sync();
  expect(phone.status).toMatchObject({ activity: 'idle', fault: null, pending: { size: 0 } });
});
