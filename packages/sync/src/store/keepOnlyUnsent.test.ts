import { expect, test } from 'vitest';
import { serverForGrowers, statesOn } from '../../test/growers';
import { bodyOf } from '../../test/phone';
import { deliverTo } from '../../test/realServer';

const { server, aGrower } = await serverForGrowers();
const storedText = (phone) => [...phone.values.values()].join();

async function aPhoneWithUnsentWork() {
  const setting = await aGrower();
  const { phone, entry } = setting;
  const [sent, unsent] = [crypto.randomUUID(), crypto.randomUUID()];
  phone.photoFiles = new Set([sent, unsent]);
  await phone.save('interventions', entry({ notes: 'On the server', photoKeys: [sent] }));
  await phone.settle();
  phone.goOffline();
  await phone.save('interventions', entry({ notes: 'Only here', photoKeys: [unsent] }));
  return { ...setting, unsent };
}

test('a sign-out keeps only what the server lacks, which syncs after the next sign-in', async () => {
  const { grower, phone, plot, unsent, stored } = await aPhoneWithUnsentWork();
  await phone.signOut();
  expect(storedText(phone)).toContain('Only here');
  expect(storedText(phone)).not.toMatch(new RegExp(`On the server|${plot.name}`));
  expect([...phone.photoFiles]).toEqual([unsent]);

  phone.goOnline();
  await phone.sync();
  expect([phone.entries.length, (await stored()).length, statesOn(phone)]).toEqual([2, 2, []]);
  expect((await grower.get(`/media/${unsent}`)).status).toBe(200);
  await phone.signOut();
  expect([...phone.values.keys()].map((key) => key.split('/').pop()).sort()).toEqual(['device', 'format']);
});

test('a new account under the address of a deleted one is sent none of it', async () => {
  const { grower, phone } = await aPhoneWithUnsentWork();
  await phone.signOut();
  await grower.delete('/me');
  const again = await server.signIn({ email: grower.email });
  Object.assign(phone, { deliver: deliverTo(server, again.token), requests: [] });
  phone.goOnline();
  await phone.sync();
  expect(phone.status.activity).toBe('account_deleted');
  expect(phone.requests.map((request) => bodyOf(request).ops)).toEqual([[]]);
});

test('everything stays while a restored server is still owed it', async () => {
  const { phone, entry, stored } = await aGrower();
  const restore = await server.snapshot();
  await phone.save('interventions', entry());
  await phone.settle();
  await restore();
  phone.network = async (request, deliver) =>
    bodyOf(request).ops.length > 0 ? 'unreachable' : deliver(request);
  await phone.sync();
  await phone.signOut();
  phone.goOnline();
  await phone.sync();
  expect(await stored()).toHaveLength(1);
});
