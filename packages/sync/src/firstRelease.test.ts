// Both stores are one grower's, as the app and the server of release 91917e5 wrote them.
import { afterAll, expect, test } from 'vitest';
import { openEarlierDatabase } from '../../../apps/server/test/earlierDatabase';
import released from '../../../apps/server/test/releasedDatabase.json' with { type: 'json' };
import { startTestServer } from '../../../apps/server/test/server';
import { bodyOf, Phone } from '../test/phone';
import { deliverTo } from '../test/realServer';
import values from '../test/releasedStore.json' with { type: 'json' };

const database = await openEarlierDatabase(5, released.rows);
const server = await startTestServer({ database });
afterAll(() => server.close().finally(database.close));
server.clock.set('2027-01-07T08:00:00.000Z');
const grower = await server.signIn({ email: 'grower@example.org' });

test.each(Object.entries(released.replies))('the server answers %s as it did', async (url, before) => {
  expect((await grower.get(url)).body).toMatchObject(before);
});

test("the phone's store opens whole, and syncs to the same logbook as a new phone's", async () => {
  const [phone, fresh] = [0, 1].map(() => new Phone(deliverTo(server, grower.token), server.clock.now));
  phone.namespace = 'http://127.0.0.1:1|grower@example.org|';
  phone.values = new Map(Object.entries(values));
  await phone.start();
  const logbook = {
    complete: true,
    plots: [{ name: 'Céleri', seenWork: null }],
    crops: [{ variety: 'Céleri' }],
    interventions: [{ notes: 'Logged offline', costEur: 2.5 }, { notes: 'Céleri' }],
    tasks: [{ title: 'Renamed offline', entryId: null }],
    baselines: [{ costPerM2: 0.05 }],
    deleted: [[{ record: { name: 'Old bed' } }]],
  };
  const notices = { replaced: [{ record: { notes: 'An edit that lost' } }], stranded: [], unreadable: 0 };
  expect(phone.logbook.view()).toMatchObject(logbook);
  expect(phone.status).toMatchObject({ ...notices, pending: { size: 2 } });

  await phone.sync();
  await fresh.start();
  await fresh.sync();
  expect(phone.status).toMatchObject({ ...notices, activity: 'idle', pending: { size: 0 } });
  expect(fresh.logbook.view()).toMatchObject(logbook);
  expect(phone.logbook.view()).toEqual(fresh.logbook.view());
  expect(fresh.logbook.isPurged('plots', released.rows.tombstones[0].id)).toBe(true);
  // The upgrade is no restore: nothing is offered again.
  expect(phone.requests.flatMap((request) => bodyOf(request).ops ?? [])).toEqual([]);
});
