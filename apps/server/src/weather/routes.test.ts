import { setTimeout } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@farm/domain/durations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { aPlot } from '../../../../packages/domain/test/builders';
import { aReply, hour, NOW } from '../../../../packages/domain/test/forecasts';
import { startForecastServer } from '../../test/forecastServer';
import { startTestServer } from '../../test/server';
import { spend } from '../limits/rateLimits';
import { UNCACHED_FORECASTS } from './forecasts';
import { weatherCache } from './tables';

const frosty = () => aReply({ temperature_2m: { 29: -2 } });
const source = await startForecastServer(frosty);
const server = await startTestServer({ env: { WEATHER_URL: `${source.url}/`, LOG_LEVEL: 'silent' } });
server.clock.set(NOW);
const grower = await server.signIn();
afterAll(() => (source.close(), server.close()));

const HERE = '/weather?lat=48.1149&lon=-1.6751';

beforeEach(async () => {
  server.clock.set(NOW);
  Object.assign(source, { answer: frosty, calls: [] });
  await server.db.delete(weatherCache);
});

test('asks the source for a rounded place, and answers with days, flags and warnings', async () => {
  const { body } = await grower.get(HERE);
  expect(body).toMatchObject({
    source: 'forecast',
    timeZone: 'Europe/Paris',
    current: { tempC: 12 },
    days: { length: 7 },
    frost: true,
    heavyRain: false,
    warnings: [{ kind: 'frost', startsAt: hour(29), endsAt: hour(30), peak: -2 }],
  });
  expect(source.calls[0].pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(source.calls[0].searchParams)).toMatchObject({
    latitude: '48.11',
    longitude: '-1.68',
    models: 'icon_seamless',
    timeformat: 'unixtime',
  });
});

test.each([
  'lat=91&lon=0',
  'lat=0&lon=-180.1',
  'lat=&lon=2',
  'lat=north&lon=2',
  'lon=2',
  'lat=1&lat=2&lon=2',
])('%s is refused', async (query) => {
  expect(await grower.get(`/weather?${query}`)).toMatchObject({ status: 400, body: { code: 'invalid' } });
  expect(source.calls).toEqual([]);
});

test('needs sign-in', async () => {
  expect((await server.guest.get(HERE)).status).toBe(401);
});

test('requests at once share one call, which lasts 30 minutes, on other servers too', async () => {
  source.answer = () => setTimeout(100, frosty());
  const replies = await Promise.all(Array.from({ length: 30 }, () => grower.get(HERE)));
  expect(replies.every(({ body }) => body.frost)).toBe(true);
  server.clock.advance(29 * MINUTE_MS);
  const other = await startTestServer({
    database: server.database,
    now: server.clock.now,
    env: { WEATHER_URL: source.url },
  });
  expect((await other.clientWith(grower.token).get(HERE)).status).toBe(200);
  await other.close();
  expect(source.calls).toHaveLength(1);

  server.clock.advance(MINUTE_MS);
  expect((await grower.get(HERE)).body.fetchedAt).toBe(server.clock.iso());
});

test.each([
  ['errs', (_, response) => void response.writeHead(503).end('{"error":true,"reason":"Busy"}')],
  ['breaks off in mid-stream', (_, response) => void response.end('{"hourly":{"time":[1')],
  ['drops the connection', (_, response) => void response.destroy()],
  ['sends other units', () => ({ ...frosty(), hourly_units: { temperature_2m: '°F' } })],
  ['hangs', () => {}],
])('a source that %s gives the last forecast with its age, or else a 503', async (_, answer) => {
  const { fetchedAt } = (await grower.get(HERE)).body;
  source.answer = answer;
  server.clock.advance(90 * MINUTE_MS);
  const [known, elsewhere] = await Promise.all([grower.get(HERE), grower.get('/weather?lat=43&lon=5')]);
  expect(known.body).toMatchObject({ source: 'forecast', fetchedAt, frost: true });
  expect(elsewhere).toMatchObject({ status: 503, body: { code: 'weather_unavailable' } });
});

test("a grower's uncached places are limited, for advice too", async () => {
  const sweeper = await server.signIn();
  await sweeper.save('plots', aPlot());
  for (let n = 0; n < UNCACHED_FORECASTS.max; n++)
    await spend(server.services, UNCACHED_FORECASTS, sweeper.id);
  for (const path of [HERE, '/recommendations']) expect((await sweeper.get(path)).status).toBe(429);
  await grower.get(HERE);
  expect((await sweeper.get(HERE)).status).toBe(200);
});

test('nulls give unknown flags', async () => {
  source.answer = () => aReply({ temperature_2m: null, precipitation: null });
  expect((await grower.get(HERE)).body).toMatchObject({ source: 'forecast', frost: null, heavyRain: null });
});

test('a forecast is forgotten once it has no hour left', async () => {
  await grower.get(HERE);
  const keptAfter = async (days) => {
    server.clock.set(NOW + days * DAY_MS);
    await server.services.jobs.run('forget old forecasts');
    return server.db.$count(weatherCache);
  };
  expect([await keptAfter(6), await keptAfter(8)]).toEqual([1, 0]);
});

test('with no source, the sample says what it is', async () => {
  const standIn = await startTestServer({ database: server.database, now: server.clock.now });
  const { body } = await standIn.clientWith(grower.token).get(HERE);
  await standIn.close();
  expect(body).toMatchObject({ source: 'sample', frost: true, heavyRain: true });
  expect(body.days[1]).toMatchObject({ date: '2027-04-15', minC: -2 });
});
