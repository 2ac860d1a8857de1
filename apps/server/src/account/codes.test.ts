import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@farm/domain/durations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startMailbox } from '../../test/mailbox';
import { startTestServer } from '../../test/server';
import { rateWindows } from '../limits/tables';
import { sessions, signInCodes } from './tables';

const mailbox = await startMailbox();
const server = await startTestServer({ env: mailbox.env });
afterAll(() => Promise.all([server.close(), mailbox.close()]));
beforeEach(() => server.clock.advance(HOUR_MS));

const anEmail = () => `${randomUUID()}@example.org`;
const ask = (email, on = server, headers = {}) => on.guest.call('POST', '/auth/code', { email }, headers);
const verify = (email, code, on = server) => on.guest.post('/auth/verify', { email, code });
async function mailedCode(email) {
  expect(await ask(email)).toMatchObject({ status: 200, body: { standIn: false } });
  return mailbox.codeFor(email);
}
async function withAnother(env, work) {
  const other = await startTestServer({ env, database: server.database, now: server.clock.now });
  await work(other).finally(other.close);
}

test('a mailed code signs in once, however it is typed, and 000000 does not', async () => {
  const email = anEmail();
  const code = await mailedCode(email);
  expect(mailbox.lastMailTo(email)).toContain('From: Growers <growers@example.org>');
  expect(await verify(email, '000000')).toMatchObject({ status: 401, body: { code: 'wrong_code' } });
  expect((await verify(anEmail(), code)).status).toBe(401);
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`;
  const replies = await Promise.all([verify(` ${email.toUpperCase()}`, typed), verify(email, typed)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test("the mail is in the device's language, and so is the new profile", async () => {
  const [email, headers] = [anEmail(), { 'accept-language': 'fr-FR' }];
  await ask(email, server, headers);
  expect(mailbox.lastMailTo(email)).toMatch(/Subject: .*code.de.connexion.*Votre code/s);
  const { body } = await server.guest.call(
    'POST',
    '/auth/verify',
    { email, code: mailbox.codeFor(email) },
    headers,
  );
  expect(body.profile.language).toBe('fr');
});

test('neither codes nor tokens are stored as they are', async () => {
  const email = anEmail();
  const code = await mailedCode(email);
  expect((await server.db.select().from(signInCodes)).map(({ hash }) => hash).join()).not.toContain(code);
  const { token } = (await verify(email, code)).body;
  expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
])('a code that is %i ms old gets %i', async (age, status) => {
  const email = anEmail();
  const code = await mailedCode(email);
  server.clock.advance(age);
  expect((await verify(email, code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const email = anEmail();
  const code = await mailedCode(email);
  await Promise.all(Array.from({ length: tries }, () => verify(email, '000000')));
  expect((await verify(email, code)).status).toBe(status);
});

test('asking for new codes does not buy endless guesses', async () => {
  const email = anEmail();
  for (let round = 0; round < 6; round++) {
    await mailedCode(email);
    for (let guess = 0; guess < 5; guess++) expect((await verify(email, '000000')).status).toBe(401);
    server.clock.advance(15 * MINUTE_MS);
  }
  expect((await verify(email, await mailedCode(email))).status).toBe(429);
});

test('two servers share codes and the limit on them', () =>
  withAnother(mailbox.env, async (other) => {
    const email = anEmail();
    for (const on of [server, other, server, other, server]) expect((await ask(email, on)).status).toBe(200);
    expect(await ask(email, other)).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
    expect((await verify(email, mailbox.codeFor(email), other)).status).toBe(200);
  }));

test('a room of 30 signs in on one address, each after a resend and a slip', async () => {
  const statuses = await Promise.all(
    Array.from({ length: 30 }, anEmail).map(async (email) => {
      await mailedCode(email);
      const code = await mailedCode(email);
      await verify(email, '000000');
      return (await verify(email, code)).status;
    }),
  );
  expect(statuses).toEqual(Array(30).fill(200));
});

test('a forwarded address counts only when it comes from a trusted proxy', () =>
  withAnother({ ...mailbox.env, TRUST_PROXY: '127.0.0.1' }, async (proxied) => {
    const guess = async (on, address) =>
      (
        await on.guest.call(
          'POST',
          '/auth/verify',
          { email: anEmail(), code: '1' },
          { 'x-forwarded-for': address },
        )
      ).status;
    for (let n = 0; n < 300; n++) expect(await guess(server, `192.0.2.${n % 200}`)).toBe(401);
    expect(await guess(server, '192.0.2.250')).toBe(429);
    expect(await guess(proxied, '192.0.2.250')).toBe(401);
  }));

test('known and unknown addresses get the same replies', async () => {
  const replies = async (email) => [(await ask(email)).body, (await verify(email, '000000')).body];
  expect(await replies((await server.signIn()).email)).toEqual(await replies(anEmail()));
});

test('a mail that is not sent gives a 503, uses no allowance and leaves the earlier code good', () =>
  withAnother(
    { ...mailbox.env, SMTP_URL: mailbox.env.SMTP_URL.replace('p%40ss', 'wrong'), LOG_LEVEL: 'silent' },
    async (refused) => {
      const email = anEmail();
      const code = await mailedCode(email);
      const used = async () =>
        (await server.db.select().from(rateWindows).orderBy(rateWindows.key)).map((row) => row.used);
      const before = await used();
      for (let tries = 0; tries < 6; tries++)
        expect(await ask(email, refused)).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
      expect(await used()).toEqual(before);
      expect((await verify(email, code)).status).toBe(200);

      await Promise.all(Array.from({ length: 8 }, () => ask(email, refused)));
      await mailedCode(email);
    },
  ));

test('a token bought with 000000 is worthless once codes are mailed', () =>
  withAnother({}, async (standIn) => {
    const { token } = (await verify(anEmail(), '000000', standIn)).body;
    expect((await standIn.clientWith(token).get('/me')).status).toBe(200);
    expect((await server.clientWith(token).get('/me')).status).toBe(401);
  }));
