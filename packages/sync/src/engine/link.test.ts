import { MINUTE_MS, SECOND_MS } from '@farm/domain/durations';
import { expect, test } from 'vitest';
import { serverForGrowers, statesOn } from '../../test/growers';
import { bodyOf } from '../../test/phone';
import { Phone } from '../../test/phone';

const { server, aGrower } = await serverForGrowers();
server.clock.set(Date.now());

/** Its clock runs with its timers, and its port reports no timeout, as on Android. */
async function aTimedPhone() {
  const setting = await aGrower();
  const phone = new Phone(setting.phone.deliver, () => server.clock.now() + phone.elapsedMs);
  await phone.start();
  await phone.sync();
  phone.requests = [];
  return { ...setting, phone };
}

const puts = (phone) => phone.requests.filter(({ method }) => method === 'PUT');

test.each([5, 22, 45, 63, 66, 120, 146, 300])(
  'a link that answers nothing for %i s: the entry is synced within 30 s of its return',
  async (seconds) => {
    const { phone, entry, stored } = await aTimedPhone();
    phone.latencyMs = () => Infinity;
    await phone.save('interventions', entry());
    await phone.settle(seconds * SECOND_MS);
    expect(statesOn(phone)).toEqual(['local']);
    expect(phone.requests.filter(({ signal }) => !signal.aborted).length).toBeLessThanOrEqual(3);
    phone.latencyMs = () => 0;
    await phone.settle(30 * SECOND_MS);
    expect(statesOn(phone)).toEqual([]);
    expect(await stored()).toHaveLength(1);
  },
);

test('so it is when a long time with no network comes first', async () => {
  const { phone, entry } = await aTimedPhone();
  phone.goOffline();
  await phone.save('interventions', entry());
  await phone.settle(5 * MINUTE_MS);
  phone.goOnline();
  phone.latencyMs = () => {
    phone.latencyMs = () => 0;
    return Infinity;
  };
  for (phone.requests = []; phone.requests.length === 0;) await phone.settle(SECOND_MS);
  await phone.settle(29 * SECOND_MS);
  expect(statesOn(phone)).toEqual([]);
});

test.each([
  ['every request', () => 70 * SECOND_MS],
  ['a request with a body', ({ body }) => (body ? 70 * SECOND_MS : 300)],
])('a link on which %s takes 70 s gets through on the third try', async (_name, latencyMs) => {
  const { phone, entry } = await aTimedPhone();
  phone.latencyMs = latencyMs;
  await phone.save('interventions', entry());
  await phone.settle(135 * SECOND_MS);
  expect(statesOn(phone)).toEqual([]);
  expect(puts(phone).map(({ timeoutMs }) => timeoutMs)).toEqual([20_000, 40_000, 80_000]);
});

test('a batch that never gets its answer is split', async () => {
  const { phone, entries, stored } = await aTimedPhone();
  phone.latencyMs = (request) => (bodyOf(request).ops?.length > 300 ? Infinity : 0);
  await phone.save('interventions', ...entries(450));
  await phone.settle(MINUTE_MS);
  expect(await stored()).toHaveLength(450);
});

test('closing gives up what is on its way', async () => {
  const { phone, entry } = await aTimedPhone();
  phone.latencyMs = () => Infinity;
  await phone.save('interventions', entry());
  await phone.settle(MINUTE_MS);
  await phone.logbook.close();
  const sent = phone.requests.length;
  await phone.settle(10 * MINUTE_MS);
  expect(phone.requests.map(({ signal }) => signal.aborted)).toEqual(Array(sent).fill(true));
});
