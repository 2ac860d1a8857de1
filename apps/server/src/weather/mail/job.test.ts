import { MINUTE_MS } from '@farm/domain/durations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { aCrop, aPlot } from '../../../../../packages/domain/test/builders';
import { aReply, hour, NOW } from '../../../../../packages/domain/test/forecasts';
import { startForecastServer } from '../../../test/forecastServer';
import { readMail, startMailbox } from '../../../test/mailbox';
import { startTestServer } from '../../../test/server';
import { profiles } from '../../account/tables';
import { alertMails, weatherCache } from '../tables';

const source = await startForecastServer(() => aReply());
const mailbox = await startMailbox();
const PUBLIC_URL = 'https://farm.example.org';
const env = { ...mailbox.env, WEATHER_URL: source.url, PUBLIC_URL, LOG_LEVEL: 'silent' };
const server = await startTestServer({ env });
const another = (settings = {}) =>
  startTestServer({ database: server.database, now: server.clock.now, env: { ...env, ...settings } });
const second = await another();
afterAll(async () => {
  await second.close();
  await server.close();
  source.close();
  await mailbox.close();
});

/** The same weather everywhere, or by latitude. */
async function forecast(everywhere, byLatitude = {}) {
  source.answer = (query) =>
    aReply({ now: server.clock.now(), ...(byLatitude[query.get('latitude')] ?? everywhere) });
  await server.db.delete(weatherCache);
}
const lowOf = (low) => ({ temperature_2m: { 29: low } });

/** Both servers run the job at once, without even the lock that normally keeps one of them out. */
async function runAt(count, servers = [server, second]) {
  server.clock.set(hour(count));
  await Promise.all(servers.map(({ services }) => services.jobs.run('alert mails')));
}

async function aSubscriber(profile = {}) {
  const grower = await server.signIn(profile);
  await grower.put('/me', { alertsByMail: true });
  async function plant(fields, ...names) {
    const updatedAt = server.clock.iso();
    const plot = await grower.save('plots', aPlot({ updatedAt, ...fields }));
    await grower.save('crops', ...names.map((species) => aCrop({ updatedAt, plotId: plot.id, species })));
  }
  const mails = () =>
    mailbox.mails.filter(({ to }) => to === grower.email).map(({ source }) => readMail(source));
  return { ...grower, plant, mails };
}

beforeEach(async () => {
  server.clock.set(NOW);
  await server.db.update(profiles).set({ alertsByMail: false });
  await forecast(lowOf(-1));
});

test('one mail at 17:00 has the checklist, and neither a second server nor a restart repeats it', async () => {
  await forecast(lowOf(-0.4), { 45: lowOf(-7) });
  const grower = await aSubscriber();
  await grower.plant({ name: 'Tunnel', type: 'greenhouse' }, 'Ulluco', 'tomato');
  await grower.plant({ name: 'Hill', centerLat: 45 }, 'tomato');
  await grower.plant({ name: 'Leeks' }, 'leek');
  await grower.plant({ name: 'Archived', centerLat: 45, archivedOn: '2026-01-01' }, 'tomato');
  await runAt(16.95);
  expect(grower.mails()).toEqual([]);
  await runAt(17);
  const restarted = await another();
  await runAt(17.1, [restarted]);
  await restarted.close();
  await runAt(28);

  const [{ headers, text }, ...others] = grower.mails();
  expect(others).toEqual([]);
  expect(headers.subject).toBe('Frost Wednesday night into Thursday: Hill −7 °C and Tunnel −0.4 °C');
  expect(text).toContain(
    '- Hill, −7 °C: tomato (from 0 °C)\n- Tunnel (close it), −0.4 °C: tomato (from 0 °C), Ulluco (not known: may be tender)\n\n',
  );
});

test('is off until chosen', async () => {
  const grower = await server.signIn();
  await grower.save('plots', aPlot({ updatedAt: server.clock.iso() }));
  expect((await grower.get('/me')).body.alertsByMail).toBe(false);
  await runAt(17);
  expect(mailbox.lastMailTo(grower.email)).toBeUndefined();
});

test('goes with a later first forecast, and again only when it is 2 °C colder or another plot joins', async () => {
  await forecast({});
  const grower = await aSubscriber();
  await grower.plant({}, 'tomato');
  const counts = [];
  for (const [count, low] of [
    [17, 5],
    [18, -1],
    [19, -2.9],
    [20, 5],
    [21, -1],
    [22, -3],
  ]) {
    await forecast(lowOf(low));
    await runAt(count);
    counts.push(grower.mails().length);
  }
  expect(counts).toEqual([0, 1, 1, 1, 1, 2]);
  await grower.plant({ name: 'New bed' }, 'basil');
  await runAt(22.1);
  expect(grower.mails().slice(2)).toMatchObject([
    { text: expect.stringMatching(/changed since[^]*New bed/) },
  ]);
});

test('a run of harmless nights is mailed on its first only, and a harmful one each evening', async () => {
  await forecast({ temperature_2m: { 29: -1, 53: -1, 77: -1 } });
  const [hardy, tender] = [await aSubscriber(), await aSubscriber()];
  await hardy.plant({}, 'leek');
  await tender.plant({}, 'tomato');
  for (const count of [17, 41, 65]) await runAt(count);
  expect(hardy.mails()).toMatchObject([
    { text: expect.stringContaining('Nothing you have logged should be harmed') },
  ]);
  expect(tender.mails()).toHaveLength(3);
});

test('a downpour across midnight is one mail, in the grower’s language, and none under glass', async () => {
  await forecast({ precipitation: { 48: 14, 49: 12 } });
  const [outdoors, indoors] = [await aSubscriber({ language: 'fr' }), await aSubscriber()];
  await outdoors.plant({ name: 'Pré' });
  await indoors.plant({ type: 'greenhouse' });
  for (const count of [17, 41, 48.5]) await runAt(count);
  expect(outdoors.mails()).toMatchObject([{ headers: { subject: 'Fortes pluies jeudi : Pré 14 mm/h' } }]);
  expect(indoors.mails()).toEqual([]);
});

test('a failed mail is tried again until the event has passed, and holds up no other', async () => {
  const growers = [await aSubscriber(), await aSubscriber(), await aSubscriber(), await aSubscriber()];
  for (const grower of growers) await grower.plant({}, 'tomato');
  const [busy, refused, tooLate] = growers.map(({ email }) => email);
  const counts = () => growers.map((grower) => grower.mails().length);
  mailbox.refusals.set(busy, 451).set(refused, 550).set(tooLate, 451);
  await runAt(17);
  expect(counts()).toEqual([0, 0, 0, 1]);
  for (const email of [busy, refused]) mailbox.refusals.delete(email);
  await runAt(17.05);
  expect(counts()).toEqual([1, 0, 0, 1]);
  await runAt(17.5);
  mailbox.refusals.clear();
  await runAt(30);
  expect(counts()).toEqual([1, 1, 0, 1]);
});

test('a mail that a dead server had claimed goes in the next round', async () => {
  const grower = await aSubscriber();
  await grower.plant({}, 'tomato');
  const heldUntil = new Date(Date.parse(hour(17)) + MINUTE_MS).toISOString();
  await server.db
    .insert(alertMails)
    .values({ ownerId: grower.id, eventId: 'frost-2027-04-14', tries: 1, heldUntil });
  await runAt(17);
  expect(grower.mails()).toEqual([]);
  await runAt(17.05);
  expect(grower.mails()).toHaveLength(1);
});

test('when the source is down, the kept forecast is mailed with its age', async () => {
  const grower = await aSubscriber();
  await grower.plant({}, 'tomato');
  await runAt(10);
  source.answer = (_, response) => void response.writeHead(503).end();
  await runAt(17);
  expect(grower.mails()).toMatchObject([{ text: expect.stringContaining('From a forecast 7 hours old.') }]);
});

test('the sample forecast is never mailed', async () => {
  const sample = await another({ WEATHER_URL: '' });
  expect(sample.services.jobs.names()).not.toContain('alert mails');
  await sample.close();
});

test('a name stays text in the subject and the body', async () => {
  const grower = await aSubscriber();
  await grower.plant({ name: 'A\r\nBcc: x@example.org <b>$t(advice.sample) =?utf-8?Q?B?=' }, 'tomato');
  await runAt(17);
  const [{ headers, text }] = grower.mails();
  const name = 'A Bcc: x@example.org <b>$t(advice.sample) =?utf-8?Q?B?=';
  expect(headers).toMatchObject({
    subject: expect.stringContaining(name),
    'content-type': 'text/plain; charset=utf-8',
  });
  expect(headers.bcc).toBeUndefined();
  expect(text).toContain(`\n- ${name}, −1 °C`);
});

test('its link turns the mails off when posted, not when a filter fetches it', async () => {
  const [grower, other] = [await aSubscriber(), await aSubscriber()];
  await grower.plant({}, 'tomato');
  await runAt(17);
  const [{ headers, text }] = grower.mails();
  const link = /https:\S+/.exec(text)[0];
  expect(headers).toMatchObject({
    'list-unsubscribe': `<${link}>`,
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });
  const path = link.replace(PUBLIC_URL, '');
  const isOn = async ({ get }) => (await get('/me')).body.alertsByMail;
  const post = (url) =>
    server.guest.call('POST', url, 'List-Unsubscribe=One-Click', {
      'content-type': 'application/x-www-form-urlencoded',
    });

  expect(String((await server.guest.get(path)).body)).toContain('<form method="post">');
  expect(String((await post(path.slice(0, -1))).body)).toContain('This link');
  expect(await isOn(grower)).toBe(true);
  expect(String((await post(path)).body)).toContain('no more frost');
  expect([await isOn(grower), await isOn(other)]).toEqual([false, true]);
});

test('with no public address it has no link, and still says how to turn it off', async () => {
  const grower = await aSubscriber();
  await grower.plant({}, 'tomato');
  const unnamed = await another({ PUBLIC_URL: '' });
  await runAt(17, [unnamed]);
  await unnamed.close();
  const [{ headers, text }] = grower.mails();
  expect(text).toContain('open Profile');
  expect(text + Object.keys(headers)).not.toMatch(/http|unsubscribe/);
});
