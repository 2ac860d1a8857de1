import { HOUR_MS, MINUTE_MS } from '@farm/domain/durations';
import { expect, test } from 'vitest';
import { aCrop, aPlot } from '../../../domain/test/builders';
import { idsOf, serverForGrowers, statesOn } from '../../test/growers';
import { bodyOf, json } from '../../test/phone';
import { deliverTo } from '../../test/realServer';

const { server, aGrower } = await serverForGrowers();
const SERVER_ERROR = json(500, { code: 'internal', message: 'Broken.' });
const puts = (phone) => phone.requests.filter(({ method }) => method === 'PUT');

test('up to ten changes go as PUTs in the order they were saved, parents first', async () => {
  const { phone, entry } = await aGrower();
  const plot = aPlot();
  const [first, second] = [entry({ plotId: plot.id }), entry()];
  await phone.save('interventions', first, second);
  await phone.save('plots', plot);
  await phone.save('interventions', { ...first, notes: 'Edited' });
  await phone.settle();
  expect(puts(phone).map(({ path }) => path)).toEqual([
    `/plots/${plot.id}`,
    `/interventions/${first.id}`,
    `/interventions/${second.id}`,
  ]);
});

test('field case 5: a PUT whose reply is lost three times makes one entry and one point', async () => {
  const { grower, phone, entry, stored } = await aGrower();
  phone.network = async (request, deliver) => {
    const reply = await deliver(request);
    return puts(phone).length <= 3 ? 'timed_out' : reply;
  };
  await phone.save('interventions', entry({ at: server.clock.iso() }));
  await phone.settle(MINUTE_MS);
  expect(puts(phone)).toHaveLength(4);
  expect(await stored()).toHaveLength(1);
  expect((await grower.get('/leaderboard')).body.me.points).toBe(1);
  expect(phone.status).toMatchObject({ pending: { size: 0 }, replaced: [] });
});

test('field case 7: three pending entries survive a pull, and so does an edit made in mid-upload', async () => {
  const { grower, phone, entry, entries, stored } = await aGrower();
  const three = entries(3);
  await grower.save('interventions', entry());
  phone.network = async (request, deliver) => {
    phone.goOffline();
    await phone.save('interventions', ...three);
    return deliver(request);
  };
  await phone.sync();
  expect(phone.entries).toHaveLength(4);
  expect(statesOn(phone)).toEqual(['local', 'local', 'local']);

  phone.network = async (request, deliver) => {
    phone.goOnline();
    await phone.save('interventions', { ...three[0], notes: 'Edited' });
    return deliver(request);
  };
  await phone.sync();
  for (const list of [phone.entries, await stored()])
    expect(list.map(({ notes }) => notes)).toEqual([null, null, null, 'Edited']);
});

test.each([3, 30])('of %i entries the first is refused, stays editable and blocks nothing', async (count) => {
  const { phone, entries, stored } = await aGrower();
  const [first, ...rest] = entries(count);
  // This phone's clock allows a date that the server's does not.
  phone.skewMs = 48 * HOUR_MS;
  await phone.save('interventions', { ...first, at: new Date(Date.now() + phone.skewMs).toISOString() });
  await phone.save('interventions', ...rest);
  await phone.settle();
  await phone.start();
  await phone.sync();
  expect([...phone.status.pending.values()]).toMatchObject([
    { state: 'failed', record: { id: first.id }, problem: { code: 'refused', message: expect.any(String) } },
  ]);
  expect([phone.entries.length, phone.status.failed]).toEqual([count, 1]);
  expect(idsOf(await stored())).toEqual(idsOf(rest));

  await phone.save('interventions', first);
  await phone.settle();
  expect([(await stored()).length, phone.status.failed]).toEqual([count, 0]);
});

test('a refused change can be retried or given up', async () => {
  const { phone, entries, stored } = await aGrower();
  const [retried, discarded] = entries(2);
  phone.network = async () => json(403, { code: 'forbidden', message: 'Not allowed.' });
  await phone.save('interventions', retried, discarded);
  await phone.settle();
  phone.goOnline();
  await phone.logbook.retry(retried.id);
  await phone.logbook.discard(discarded.id);
  expect(idsOf(phone.entries)).toEqual([retried.id]);
  expect(idsOf(await stored())).toEqual([retried.id]);
});

test('an expired token fails nothing, and another account never uploads the queue', async () => {
  const { grower, phone, entries, stored } = await aGrower();
  const { namespace } = phone;
  phone.deliver = deliverTo(server, 'expired');
  await phone.save('interventions', ...entries(5));
  await phone.settle(HOUR_MS);
  expect(phone.status.activity).toBe('needs_sign_in');
  expect(statesOn(phone)).toEqual(Array(5).fill('local'));

  Object.assign(phone, {
    namespace: `${namespace}.uk`,
    deliver: deliverTo(server, (await server.signIn()).token),
    requests: [],
  });
  await phone.start();
  await phone.sync();
  expect([phone.entries, puts(phone)]).toEqual([[], []]);

  Object.assign(phone, { namespace, deliver: deliverTo(server, grower.token) });
  await phone.start();
  await phone.sync();
  expect(await stored()).toHaveLength(5);
});

test.each([
  ['no network', 'unreachable'],
  ["a portal's page", { status: 200, headers: {}, text: '<html>' }],
  ["a portal's refusal", { status: 403, headers: {}, text: '<html>' }],
  ["a portal's 511", { status: 511, headers: {}, text: '<html>' }],
  ['a reply about another record', json(200, aPlot({ updatedAt: '2999-01-01T00:00:00.000Z' }))],
])('%s uses up no tries, and the engine finds the network again within 30 s', async (_name, outcome) => {
  const { phone } = await aGrower();
  phone.network = async () => outcome;
  await phone.save('plots', aPlot());
  await phone.settle(10 * MINUTE_MS);
  expect([phone.status.activity, ...statesOn(phone)]).toEqual(['offline', 'local']);
  phone.goOnline();
  await phone.settle(25_000);
  expect(statesOn(phone)).toEqual([]);
});

test('nothing is sent until Retry-After has passed', async () => {
  const { phone, entry } = await aGrower();
  phone.network = async () => json(429, {}, { 'retry-after': '90' });
  await phone.save('interventions', entry());
  await phone.settle();
  phone.goOnline();
  await phone.save('interventions', entry());
  await phone.sync();
  await phone.settle(89_000);
  expect([phone.requests.length, phone.status.activity]).toEqual([1, 'waiting']);
  await phone.settle(1000);
  expect(statesOn(phone)).toEqual([]);
});

test.each([SERVER_ERROR, 'timed_out'])(
  'server errors back off, fail after five tries and are retried by sync',
  async (outcome) => {
    const { phone, entry } = await aGrower();
    phone.network = async (request, deliver) => (request.method === 'PUT' ? outcome : deliver(request));
    await phone.save('interventions', entry());
    await phone.settle(14_999);
    expect([puts(phone).length, ...statesOn(phone)]).toEqual([4, 'local']);
    await phone.settle(HOUR_MS);
    expect([puts(phone).length, ...statesOn(phone)]).toEqual([5, 'failed']);
    phone.goOnline();
    await phone.sync();
    expect(statesOn(phone)).toEqual([]);
  },
);

test.each([
  ['too large for a proxy', (ops) => ops.length > 100 && { status: 413, headers: {}, text: '' }, 0],
  ['too slow for the link', (ops) => ops.length > 100 && 'timed_out', 0],
  ['broken by one entry', (ops) => ops.some(({ record }) => record.notes) && SERVER_ERROR, 1],
])('a batch that is %s is split until the rest passes', async (_name, outcomeFor, left) => {
  const { phone, entries, stored } = await aGrower();
  phone.network = async (request, deliver) =>
    outcomeFor(bodyOf(request).ops ?? [{ record: bodyOf(request) }]) || deliver(request);
  const backlog = entries(450);
  backlog[7].notes = 'The odd one';
  await phone.save('interventions', ...backlog);
  await phone.settle(MINUTE_MS);
  expect(await stored()).toHaveLength(450 - left);
});

test('an entry waits for its refused crop without being sent again, then follows it', async () => {
  const { phone, plot, entry, stored } = await aGrower();
  const crop = aCrop({ plotId: plot.id });
  const child = entry({ cropIds: [crop.id] });
  phone.network = async (request, deliver) =>
    request.path.startsWith('/crops') ? json(400, { code: 'invalid', message: 'No.' }) : deliver(request);
  await phone.save('crops', crop);
  await phone.save('interventions', child, entry());
  await phone.settle(HOUR_MS);
  await phone.sync();
  expect(phone.status.pending.get(child.id)).toMatchObject({
    state: 'local',
    problem: { code: 'parent_missing' },
  });
  expect(puts(phone)).toHaveLength(3);
  phone.goOnline();
  await phone.logbook.retry(crop.id);
  expect(await stored()).toHaveLength(2);
});

test('a clock a year ahead is stamped again, and the next stamp is right from the start', async () => {
  const { phone, entries, stored } = await aGrower();
  const [first, second] = entries(2);
  phone.skewMs = 365 * 24 * HOUR_MS;
  await phone.save('interventions', first);
  await phone.settle();
  await phone.start();
  await phone.save('interventions', second);
  await phone.settle();
  expect(puts(phone)).toHaveLength(3);
  const lags = (await stored()).map(
    ({ updatedAt }) => Math.abs(Date.parse(updatedAt) - Date.now()) < MINUTE_MS,
  );
  expect(lags).toEqual([true, true]);
});
