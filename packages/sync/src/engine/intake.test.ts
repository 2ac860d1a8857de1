import { DAY_MS, MINUTE_MS } from '@farm/domain/durations';
import { expect, test } from 'vitest';
import { serverForGrowers } from '../../test/growers';
import { json } from '../../test/phone';

const { server, aGrower } = await serverForGrowers();
server.clock.set(Date.now());

async function phonesWithAnEntry(count = 2) {
  const setting = await aGrower(count);
  const shared = await setting.grower.save('interventions', setting.entry());
  await setting.syncAll();
  async function edit(phone, fields) {
    server.clock.advance(MINUTE_MS);
    await phone.save('interventions', { ...shared, ...fields });
    await phone.settle();
  }
  return { ...setting, shared, edit };
}

test.each(['loser', 'winner'])(
  'two offline edits, the %s syncs first: the loser is told and can put theirs back',
  async (first) => {
    const { phone: loser, other: winner, edit, syncAll } = await phonesWithAnEntry();
    for (const phone of [loser, winner]) phone.goOffline();
    await edit(loser, { notes: 'Earlier' });
    await edit(winner, { notes: 'Later' });
    for (const phone of first === 'loser' ? [loser, winner, loser] : [winner, loser]) {
      server.clock.advance(MINUTE_MS);
      phone.goOnline();
      await phone.start();
      await phone.sync();
    }
    await loser.start();
    expect([loser.entries[0].notes, winner.entries[0].notes]).toEqual(['Later', 'Later']);
    expect(winner.status.replaced).toEqual([]);
    expect(loser.status.replaced).toMatchObject([
      { resource: 'interventions', record: { notes: 'Earlier' } },
    ]);

    await loser.logbook.save(loser.status.replaced[0]);
    await syncAll();
    expect(winner.entries[0].notes).toBe('Earlier');
    expect([loser.status.replaced, winner.status.replaced]).toEqual([[], []]);
  },
);

const noticesOn = (phone) => phone.status.replaced.map(({ record }) => record.notes);

test('a synced edit is told when an offline phone overtakes it, even if a third has since edited that', async () => {
  const { phones, edit, syncAll } = await phonesWithAnEntry(3);
  const [first, offline, third] = phones;
  offline.goOffline();
  await edit(first, { notes: 'Synced at once' });
  server.clock.advance(DAY_MS);
  await edit(offline, { notes: 'A day later' });
  offline.goOnline();
  await offline.sync();
  await third.sync();
  await edit(third, { notes: 'On top of that' });
  await first.start();
  await syncAll();
  expect(phones.map(noticesOn)).toEqual([['Synced at once'], [], []]);
});

test('a waiting edit is told when it has lost, though a restored server no longer knows', async () => {
  const { phones, phone, other, edit, syncAll } = await phonesWithAnEntry();
  const restore = await server.snapshot();
  phone.network = async (request, deliver) => (request.method === 'PUT' ? json(500, {}) : deliver(request));
  await edit(phone, { notes: 'Earlier' });
  await edit(other, { notes: 'Later' });
  await phone.sync();
  await restore();
  phone.goOnline();
  await syncAll();
  expect(phones.map(({ entries }) => entries[0].notes)).toEqual(['Later', 'Later']);
  expect(phones.map(noticesOn)).toEqual([['Earlier'], []]);
});

test('the same record made on two phones, as when both tick one task, tells the earlier', async () => {
  const { phones, phone, other, entry, syncAll } = await aGrower(2);
  const made = entry();
  await phone.save('interventions', { ...made, notes: 'First' });
  await phone.settle();
  server.clock.advance(MINUTE_MS);
  await other.save('interventions', { ...made, notes: 'Second' });
  await other.settle();
  await syncAll();
  expect(phones.map(noticesOn)).toEqual([['First'], []]);
});

test('an edit is told when it is overwritten from a form that was filled before it arrived', async () => {
  const { phones, phone, other, shared, edit, syncAll } = await phonesWithAnEntry();
  const basedOn = other.logbook.find('interventions', shared.id);
  await edit(phone, { notes: 'Meanwhile' });
  await other.sync();
  await other.logbook.save({ resource: 'interventions', record: { ...basedOn, quantity: 5 }, basedOn });
  await other.settle();
  await syncAll();
  expect(phones.map(noticesOn)).toEqual([['Meanwhile'], []]);
});

test('an edit whose reply was lost raises no notice when 30 later edits were made from it', async () => {
  const { phones, phone, other, edit, syncAll } = await phonesWithAnEntry();
  phone.network = (request, deliver) => deliver(request).then(() => 'unreachable');
  await edit(phone, { notes: 'Mine' });
  await other.sync();
  for (let count = 1; count <= 30; count++) await edit(other, { notes: `Edit ${count}` });
  phone.goOnline();
  await syncAll();
  expect(phone.entries[0].notes).toBe('Edit 30');
  expect(phones.map(noticesOn)).toEqual([[], []]);
});

test("another client's edit, which has no lineage, counts as an ordinary one", async () => {
  const { grower, phone, shared, edit } = await phonesWithAnEntry();
  await edit(phone, { notes: 'Mine' });
  server.clock.advance(MINUTE_MS);
  await grower.save('interventions', { ...shared, notes: 'By script', updatedAt: server.clock.iso() });
  await phone.sync();
  expect([phone.entries[0].notes, noticesOn(phone)]).toEqual(['By script', []]);
});

test('after a lost reply, a clock jump and a restore, an edit still beats the one that it followed', async () => {
  const { phones, phone, other, edit, syncAll } = await phonesWithAnEntry();
  const restore = await server.snapshot();
  phone.skewMs = 4.5 * MINUTE_MS;
  phone.network = (request, deliver) => deliver(request).then(() => 'unreachable');
  await edit(phone, { notes: 'Older' });
  await other.sync();
  await restore();
  phone.skewMs = DAY_MS / 2;
  phone.goOnline();
  await edit(phone, { notes: 'Newer' });
  await syncAll();
  await syncAll();
  expect(phones.map(({ entries }) => entries[0].notes)).toEqual(['Newer', 'Newer']);
  expect(phones.map(noticesOn)).toEqual([[], []]);
});

test('an ordinary later edit, or the same edit on both phones, raises no notice', async () => {
  const { phone, other, edit, syncAll } = await phonesWithAnEntry();
  await edit(phone, { notes: 'First' });
  await other.sync();
  await edit(other, { notes: 'Second' });
  await phone.sync();
  phone.goOffline();
  await edit(phone, { notes: 'Same' });
  await edit(other, { notes: 'Same' });
  phone.goOnline();
  await syncAll();
  expect([phone.status.replaced, other.status.replaced]).toEqual([[], []]);
});

test('an edit loses to a later delete, and a dismissed notice stays away', async () => {
  const { phone, other, shared, edit } = await phonesWithAnEntry();
  phone.goOffline();
  await edit(phone, { notes: 'Mine' });
  await edit(other, { deleted: true });
  phone.goOnline();
  await phone.sync();
  expect([phone.entries.length, phone.status.replaced.length]).toEqual([0, 1]);
  await phone.logbook.dismissReplaced(shared.id);
  await phone.start();
  expect(phone.status.replaced).toEqual([]);
});

test('a purge is final: a later edit is kept as a notice, and only unshared photos go', async () => {
  const { phone, other, shared, edit, entry } = await phonesWithAnEntry();
  const [own, reused] = [crypto.randomUUID(), crypto.randomUUID()];
  other.photoFiles = new Set([own, reused]);
  await other.save('interventions', entry({ photoKeys: [reused] }));
  await edit(other, { photoKeys: [own, reused], deleted: true });
  server.clock.advance(31 * DAY_MS);
  await server.services.jobs.run('purge');

  await edit(phone, { notes: 'Too late' });
  await other.sync();
  expect(phone.logbook.find('interventions', shared.id)).toBeUndefined();
  expect(phone.status.replaced).toMatchObject([{ purged: true, record: { notes: 'Too late' } }]);
  expect([...other.photoFiles]).toEqual([reused]);
});
