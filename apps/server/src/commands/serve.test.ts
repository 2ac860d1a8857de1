import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { startMailbox } from '../../test/mailbox';
import { aPicture, photoForm } from '../../test/pictures';
import { freePort } from '../../test/postgres';
import { callAt, standInToken } from '../../test/process';
import { createSite } from '../../test/site';

test('the embedded database outlives kills and keeps to one server', async () => {
  const site = await createSite({ embedded: true });
  const unborn = site.begin([]);
  await vi.waitUntil(() => existsSync(join(site.env.DATA_DIR, 'database.new')), {
    timeout: 60_000,
    interval: 5,
  });
  await unborn.stop('SIGKILL');

  let server = await site.serve();
  const token = await standInToken(server.url, 'ana@example.org');
  const plot = aPlot();
  await callAt(server.url, token, 'PUT', `/plots/${plot.id}`, plot);
  const { epoch } = (await callAt(server.url, token, 'POST', '/sync', {})).body;
  const isReset = async () => (await callAt(server.url, token, 'POST', '/sync', { epoch })).body.reset;

  server.child.kill('SIGSTOP');
  expect(await site.command()).toMatchObject({
    code: 1,
    output: expect.stringContaining('Another server is using'),
  });
  server.child.kill('SIGCONT');

  expect((await server.stop()).code).toBe(0);
  server = await site.serve();
  expect(await isReset()).toBe(false);

  await server.stop('SIGKILL');
  server = await site.serve();
  expect(await isReset()).toBe(false);
  expect((await callAt(server.url, token, 'GET', `/plots/${plot.id}`)).status).toBe(200);
}, 300_000);

test('a server that starts without its photo folder asks phones for the photos', async () => {
  const site = await createSite();
  let server = await site.serve();
  const token = await standInToken(server.url, 'ana@example.org');
  const call = (...request) => callAt(server.url, token, ...request);
  const { key } = (await call('POST', '/media', photoForm(await aPicture().jpeg().toBuffer()))).body;
  const plot = aPlot();
  const ops = [
    { resource: 'plots', record: plot },
    { resource: 'interventions', record: anEntry({ plotId: plot.id, photoKeys: [key] }) },
  ];
  const { cursor, epoch } = (await call('POST', '/sync', { ops })).body;
  await server.stop();

  await rm(join(site.env.DATA_DIR, 'photos'), { recursive: true });
  server = await site.serve();
  expect((await call('POST', '/sync', { cursor, epoch })).body.missingPhotos).toEqual([key]);
});

test('production logs JSON without codes, tokens or positions, and finishes a request before it stops', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const site = await createSite();
  const refused = await site.begin([], { NODE_ENV: 'production' }).ended;
  expect(refused).toMatchObject({ code: 1, output: expect.stringMatching(/SMTP_URL.*WEATHER_URL/s) });

  const WEATHER_URL = `http://127.0.0.1:${await freePort()}`;
  const server = await site.serve({ NODE_ENV: 'production', WEATHER_URL, ...mailbox.env });
  const email = 'ana@example.org';
  await callAt(server.url, undefined, 'POST', '/auth/code', { email });
  const code = mailbox.codeFor(email);
  const { token } = (await callAt(server.url, undefined, 'POST', '/auth/verify', { email, code })).body;
  for (const path of ['/weather', '/nowhere'])
    await callAt(server.url, token, 'GET', `${path}?lat=48.117345&lon=-1.677791`);

  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/me`, { method: 'PUT', headers });
  await once(slow, 'continue');
  const stopped = server.stop();
  await sleep(300);
  const [reply] = await once(slow.end('{"lat":48.117345}'), 'response');
  expect(reply.resume().statusCode).toBe(200);

  const { code: exitCode, output } = await stopped;
  expect(exitCode).toBe(0);
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.filter((line) => line.req?.url === '/weather')).toMatchObject([
    {
      req: { method: 'GET', remoteAddress: '127.0.0.1' },
      res: { statusCode: 503 },
      responseTime: expect.any(Number),
    },
  ]);
  const told = JSON.stringify(lines.map(({ time, pid, hostname, responseTime, ...rest }) => rest));
  for (const secret of [code, token, email, '48.117', '1.677', 'p%40ss']) expect(told).not.toContain(secret);
});
