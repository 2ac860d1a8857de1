import { DAY_MS, MINUTE_MS } from '@farm/domain/durations';
import { expect, test } from 'vitest';
import { serverForGrowers } from '../../test/growers';

const { server, aGrower } = await serverForGrowers();
server.clock.set(Date.now());

async function twoPhonesWithAnEntry() {
  const setting = await aGrower(2);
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
    const { phone: loser, other: winner, edit, syncAll } = await twoPhonesWithAnEntry();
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

test('an ordinary later edit, or the same edit on both phones, raises no notice', async () => {
  const { phone, other, edit, syncAll } = await twoPhonesWithAnEntry();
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
  const { phone, other, shared, edit } = await twoPhonesWithAnEntry();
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
  const { phone, other, shared, edit, entry } = await twoPhonesWithAnEntry();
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
