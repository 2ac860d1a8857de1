import { randomUUID } from 'node:crypto';
import { groupIdOf } from '@farm/domain/community/groups';
import { translatorFor } from '@farm/domain/texts/translations';
import { io } from 'socket.io-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);
const url = await server.listen();
const [en, fr] = [translatorFor('en'), translatorFor('fr')];
const JSON_TYPE = { 'content-type': 'application/json' };

test('readers of two languages at once each get their own field problems', async () => {
  const growers = [await server.signIn(), await server.signIn({ language: 'fr' })];
  const replies = await Promise.all(
    growers.map((grower) => grower.put('/me', { displayName: 'x', level: null, hourlyRateEur: 2e6 })),
  );
  for (const [at, t] of [en, fr].entries()) {
    const problem = t('problems.tooShort', { minimum: 2 });
    expect(replies[at].body).toEqual({
      code: 'invalid',
      message: t('refusals.invalid', { field: 'displayName', problem }),
      fields: {
        displayName: problem,
        level: t('problems.required'),
        hourlyRateEur: t('problems.atMost', { maximum: 1e6 }),
      },
    });
  }
  expect(replies[1].body.fields.hourlyRateEur).toMatch(/1\s000\s000/);
});

test("a refused record is explained in the grower's language, alone or in a batch", async () => {
  const grower = await server.signIn({ language: 'fr' });
  const plot = await grower.save('plots', aPlot());
  const record = { ...anEntry({ plotId: plot.id }), type: 'harvest', unit: 'kg', quantity: null };
  const fields = { quantity: fr('problems.harvestNeedsKg') };
  expect((await grower.put(`/interventions/${record.id}`, record)).body.fields).toEqual(fields);
  const ops = [
    { resource: 'interventions', record },
    { resource: 'crops', record: aCrop({ plotId: randomUUID() }) },
    7,
  ];
  expect((await grower.post('/sync', { ops })).body.results).toMatchObject([
    { fields, message: expect.stringContaining(fields.quantity) },
    { message: fr('refusals.parentMissing') },
    { fields: { body: fr('problems.invalid') } },
  ]);
});

test.each([
  ['fr-BE,nl;q=0.9', fr],
  ['de, FR;q=0.8, en;q=0.5', fr],
  ['frr', en],
])('a guest who accepts %s', async (accepted, t) => {
  const { body } = await server.guest.call(
    'POST',
    '/auth/code',
    { email: 'x' },
    { 'accept-language': accepted },
  );
  expect(body.fields).toEqual({ email: t('problems.email') });
});

test.each([
  ['notJson', 'PUT', '/me', '{', JSON_TYPE],
  ['wrongType', 'PUT', '/me', '<a/>', { 'content-type': 'application/xml' }],
  ['notGzip', 'PUT', '/me', '{}', { ...JSON_TYPE, 'content-encoding': 'gzip' }],
  ['notGzip', 'PUT', '/me', '{}', { ...JSON_TYPE, 'content-encoding': 'br' }],
  ['badForm', 'POST', '/media', {}, {}],
  ['badAddress', 'GET', '/plots/%ff', undefined, {}],
])('an unreadable request gets %s', async (key, method, path, body, headers) => {
  const grower = await server.signIn({ language: 'fr' });
  const reply = await grower.call(method, path, body, { ...headers, 'accept-language': 'fr' });
  expect(reply).toMatchObject({ status: 400, body: { message: fr(`refusals.${key}`) } });
});

test("the socket refuses in the device's language, then follows the profile's", async () => {
  function connect(token) {
    const extraHeaders = { 'accept-language': 'fr' };
    const socket = io(url, { auth: { token }, extraHeaders, transports: ['websocket'], forceNew: true });
    onTestFinished(() => void socket.close());
    return socket;
  }
  const refused = await new Promise((resolve) => connect('wrong').on('connect_error', resolve));
  expect(refused.message).toBe(fr('refusals.notSignedIn'));

  const grower = await server.signIn();
  const socket = connect(grower.token);
  const problems = async () => (await socket.emitWithAck('join', {})).error.fields;
  expect(await problems()).toEqual({ groupId: en('problems.required') });
  await grower.put('/me', { language: 'fr' });
  expect(await problems()).toEqual({ groupId: fr('problems.required') });
});

test('advice, groups, challenges and badges follow a change of language', async () => {
  const grower = await server.signIn({ visibility: 'groups' });
  const plot = await grower.save('plots', aPlot({ name: 'Potager' }));
  const entries = Array.from({ length: 10 }, () => anEntry({ plotId: plot.id, at: server.clock.iso() }));
  await grower.save('interventions', ...entries);
  const items = async (path) => (await grower.get(path)).body.items;
  const read = async () => ({
    advice: (await items('/recommendations')).find(({ rule }) => rule === 'cover_crops'),
    group: (await grower.get(`/groups/${groupIdOf('crop', 'leek')}`)).body.name,
    challenge: (await items('/progress')).find(({ metric }) => metric === 'interventions_count').title,
    badge: (await items('/badges'))[0].title,
    me: (await grower.get('/leaderboard')).body.me.displayName,
  });

  const { advice } = await read();
  await grower.put('/me', { language: 'fr' });
  const title = fr('challenges.titles.interventions_count', { count: 10 });
  expect(await read()).toMatchObject({
    advice: {
      id: advice.id,
      text: fr('advice.cover_crops.harmless'),
      reason: expect.stringContaining(fr('advice.sample')),
      task: { title: fr('advice.cover_crops.taskHarmless') },
    },
    group: 'Poireau',
    challenge: title,
    badge: title,
    me: fr('challenges.anonymous'),
  });
  expect(advice.text).toMatch(/^Frost: nothing you have logged/);
});
