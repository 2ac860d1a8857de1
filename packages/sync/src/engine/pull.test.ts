import { expect, test } from 'vitest';
import { openLogbook } from '..';
import { startTestServer } from '../../../../apps/server/test/server';
import { idsOf, serverForGrowers } from '../../test/growers';
import { memoryStorage } from '../../test/memoryStorage';
import { bodyOf, never } from '../../test/phone';
import { deliverTo } from '../../test/realServer';

const { server, aGrower } = await serverForGrowers();
const isPull = (request) => request.path === '/sync' && bodyOf(request).pull !== false;
const cursors = (phone) => phone.requests.filter(isPull).map((sent) => bodyOf(sent).cursor);

const large = await aGrower(0);
const tenThousand = large.entries(10_000);
await large.grower.save('interventions', ...tenThousand);

test('a new phone shows the newest entries before the first page of its pull', async () => {
  const phone = await large.newPhone();
  const seen = [];
  phone.logbook.subscribe(() => phone.entries.length > 0 && seen.push(phone.logbook.view()));
  await phone.sync();
  expect(seen[0]).toMatchObject({
    complete: false,
    interventions: { length: 50, 0: { id: tenThousand.at(-1).id } },
  });
  expect(seen.at(-1)).toMatchObject({ complete: true, interventions: { length: 10_000 } });
});

test('the second page of a first pull is asked for before the first has come, and no page twice', async () => {
  const phone = await large.newPhone();
  phone.latencyMs = (request) => (isPull(request) ? 1000 : 0);
  await phone.sync();
  expect(cursors(phone)).toEqual([null, 2000]);
  await phone.settle(10_000);
  expect(cursors(phone)).toEqual([null, 2000, 4000, 6000, 8000, 10_000]);
  expect(idsOf(phone.entries)).toEqual(idsOf(tenThousand));
});

test('field case 9: a first pull that is cut deletes nothing, and goes on from there', async () => {
  const phone = await large.newPhone();
  phone.network = async (request, deliver) => (cursors(phone).length > 1 ? 'unreachable' : deliver(request));
  await phone.sync();
  expect(phone.logbook.view().complete).toBe(false);

  phone.goOnline();
  phone.requests = [];
  await phone.start();
  await phone.sync();
  expect(cursors(phone)[0]).toBe(2000);
  expect(phone.requests.flatMap((sent) => bodyOf(sent).ops)).toEqual([]);
  expect(idsOf(phone.entries)).toEqual(idsOf(tenThousand));
});

test('a pull with two pages on their way misses nothing while another phone edits', async () => {
  const { grower, entries } = await aGrower(0);
  const all = entries(7000);
  await grower.save('interventions', ...all);
  const edited = [all[10], all[2500], all[4500], all[6500]];
  const deliver = deliverTo(server, grower.token);
  let noteThirdPage;
  const thirdPage = new Promise((resolve) => (noteThirdPage = resolve));
  // The second page is read last, after edits that take rows out of the pages around it.
  async function http(request) {
    const cursor = request.path === '/sync' && bodyOf(request).cursor;
    if (cursor === 2000) {
      await thirdPage;
      const updatedAt = new Date(Date.now() + 1000).toISOString();
      await grower.save('interventions', ...edited.map((row) => ({ ...row, updatedAt, notes: 'Edited' })));
    }
    return deliver(request).finally(() => cursor === 4000 && noteThirdPage());
  }
  const photos = { has: async () => false, upload: never };
  const logbook = await openLogbook({
    storage: memoryStorage(),
    namespace: '',
    http,
    photos,
    freeSpace: never,
  });
  await logbook.sync();
  const { interventions } = logbook.view();
  expect(idsOf(interventions)).toEqual(idsOf(all));
  expect(idsOf(interventions.filter(({ notes }) => notes))).toEqual(idsOf(edited));
  await logbook.close();
});

test('an entry saved during a long pull is sent before the rest of it', async () => {
  const { grower, newPhone, entry, entries } = await aGrower(0);
  await grower.save('interventions', ...entries(4500));
  const phone = await newPhone();
  phone.network = async (request, deliver) => {
    if (request.path === '/sync' && cursors(phone).length === 1) await phone.save('interventions', entry());
    return deliver(request);
  };
  await phone.sync();
  const order = phone.requests
    .filter((sent) => isPull(sent) || sent.method === 'PUT')
    .map((sent) => bodyOf(sent).cursor ?? sent.method);
  expect(order.filter((step) => step !== 2000).slice(0, 3)).toEqual(['POST', 'PUT', 4000]);
  expect(phone.entries).toHaveLength(4501);
});

test('with 10,000 entries, one edit is one small PUT and a pull of that edit alone', async () => {
  const phone = await large.newPhone();
  await phone.sync();
  const bytes = [];
  phone.network = async (request, deliver) => {
    const reply = await deliver(request);
    bytes.push([request.method, request.body.length + reply.text.length < 2000]);
    return reply;
  };
  await phone.save('interventions', { ...phone.entries[7000], notes: 'Edited' });
  await phone.settle();
  expect(bytes).toEqual([
    ['PUT', true],
    ['POST', true],
  ]);
});

test.each([
  ['cut short', (phone, key) => phone.values.set(key, phone.values.get(key).slice(0, -9))],
  ['gone', (phone, key) => phone.values.delete(key)],
])('a page that is %s is fetched again, and the queue is kept', async (_name, damage) => {
  const { grower, phone, entry, entries } = await aGrower();
  await grower.save('interventions', ...entries(1200));
  await phone.sync();
  await phone.save('interventions', entry());
  damage(
    phone,
    [...phone.values.keys()].findLast((key) => key.includes('/page/')),
  );
  await phone.start();
  await phone.settle();
  expect([phone.logbook.view().complete, phone.status.pending.size]).toEqual([false, 1]);
  expect(phone.entries.length).toBeGreaterThan(900);
  await phone.sync();
  expect([phone.logbook.view().complete, phone.entries.length]).toEqual([true, 1201]);
});

test('a server that forgot everything, the profile too, gets records, deletions and photos back', async () => {
  const { grower, phone, entry, entries } = await aGrower();
  const key = crypto.randomUUID();
  phone.photoFiles.add(key);
  const deleted = entry({ deleted: true });
  await phone.save('interventions', deleted, entry({ photoKeys: [key] }), ...entries(1500));
  await phone.settle();

  const restarted = await startTestServer();
  const again = await restarted.signIn({ email: grower.email });
  phone.deliver = deliverTo(restarted, again.token);
  await phone.save('interventions', entry());
  await phone.sync();
  const { view } = phone.logbook;
  const before = view();
  phone.values = new Map();
  await phone.start();
  await phone.sync();
  expect(before.interventions).toHaveLength(1502);
  expect(phone.logbook.view()).toEqual(before);
  expect(phone.logbook.find('interventions', deleted.id).deleted).toBe(true);
  expect((await again.get(`/media/${key}`)).status).toBe(200);
  await restarted.close();
});

test('a phone that missed the deletion of its account sends nothing to a new one with that e-mail', async () => {
  const { grower, phone, other, plot } = await aGrower(2);
  await grower.delete('/me');
  await other.sync();
  expect(other.status.activity).toBe('account_deleted');

  const reborn = await server.signIn({ email: grower.email });
  await phone.save('plots', { ...plot, name: 'Renamed' });
  phone.deliver = deliverTo(server, reborn.token);
  await phone.start();
  await phone.sync();
  expect(phone.status.activity).toBe('account_deleted');
  expect((await reborn.get('/plots')).body.items).toEqual([]);
});
