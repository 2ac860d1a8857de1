import { setTimeout } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@farm/domain/durations';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { aPlot } from '../../../../packages/domain/test/builders';
import { aReply, hour, NOW } from '../../../../packages/domain/test/forecasts';
import { startForecastServer } from '../../test/forecastServer';
import { startTestServer } from '../../test/server';
import { spend } from '../limits/rateLimits';
import { rateWindows } from '../limits/tables';
import { UNCACHED_FORECASTS } from './forecasts';
import { weatherCache } from './tables';

const frosty = () => aReply({ temperature_2m: { 29: -2 } });
const source = await startForecastServer(frosty);
const env = { WEATHER_URL: `${source.url}/`, LOG_LEVEL: 'silent' };
const server = await startTestServer({ env });
const warn = vi.spyOn(server.app.log, 'warn');
server.clock.set(NOW);
const grower = await server.signIn();
afterAll(() => (source.close(), server.close()));

const health = async () => (await server.guest.get('/health')).body.weather;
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
  server.clock.advance(40 * MINUTE_MS);
  expect((await sweeper.get(HERE)).body).toMatchObject({
    frost: true,
    fetchedAt: new Date(NOW).toISOString(),
  });
});

test('a source that is down uses no allowance', async () => {
  const patient = await server.signIn();
  await server.db.delete(rateWindows);
  await spend(server.services, UNCACHED_FORECASTS, patient.id);
  await server.db.update(rateWindows).set({ used: UNCACHED_FORECASTS.max - 1 });
  source.answer = (_, response) => void response.writeHead(503).end();
  for (let nth = 0; nth < 3; nth++) expect((await patient.get(HERE)).status).toBe(503);
  expect(await health()).toMatchObject({ source: 'unreachable' });
  source.answer = frosty;
  expect((await patient.get(HERE)).status).toBe(200);
  expect(await health()).toMatchObject({ source: 'ok' });
});

test('a reply of nulls does not replace a good forecast, and the operator is told', async () => {
  const { fetchedAt } = (await grower.get(HERE)).body;
  source.answer = () => aReply({ temperature_2m: null, precipitation: null });
  server.clock.advance(HOUR_MS);
  expect((await grower.get(HERE)).body).toMatchObject({ fetchedAt, frost: true });
  expect(await health()).toMatchObject({ source: 'empty' });
  expect(warn).toHaveBeenLastCalledWith({}, expect.stringContaining('no temperatures'));
});

test('a source whose downloads have stopped gives no all-clear, and its run keeps its age', async () => {
  // As Open-Meteo answers: a week from today, with the last run's figures and then nulls.
  const stoppedOn = (day) => () => {
    const ofRun = (figure) => (at) => (at + 24 * day <= 182 ? figure(at + 24 * day) : null);
    return aReply({
      midnight: Date.parse(hour(24 * day)),
      now: server.clock.now(),
      temperature_2m: ofRun((at) => 8 + (at % 7)),
      precipitation: ofRun(() => 0),
    });
  };
  async function readAt(count, path = HERE) {
    server.clock.set(hour(count));
    source.answer = stoppedOn(Math.floor(count / 24));
    const { fetchedAt, frost } = (await grower.get(path)).body;
    return [fetchedAt, frost, (await health()).source];
  }
  expect(await readAt(10)).toEqual([hour(10), false, 'ok']);
  expect(await readAt(16)).toEqual([hour(16), false, 'ok']);
  expect(await readAt(23)).toEqual([hour(10), null, 'stopped']);
  expect(await readAt(82)).toEqual([hour(10), null, 'stopped']);
  expect(await readAt(83, '/weather?lat=43&lon=5')).toEqual([hour(2), null, 'stopped']);
  expect(warn).toHaveBeenLastCalledWith({}, expect.stringContaining('old model run'));

  const calls = source.calls.length;
  await readAt(83.25, '/weather?lat=43&lon=5');
  expect(source.calls).toHaveLength(calls);
});

test.each([
  [412, true, 'ok'],
  [38, false, 'missing'],
  [null, true, 'missing'],
])(
  'field case 30: a height of %s, with an elevation model %s, is “%s”',
  async (elevation, hasElevationModel, heights) => {
    Object.assign(source, { answer: () => aReply({ elevation }), hasElevationModel });
    const fresh = await startTestServer({ database: server.database, now: server.clock.now, env });
    const told = vi.spyOn(fresh.app.log, 'warn');
    const { body } = await fresh.clientWith(grower.token).get(HERE);
    expect(body.elevationM).toBe(elevation);
    expect((await fresh.guest.get('/health')).body.weather).toEqual({ source: 'ok', heights });
    expect(told.mock.calls).toEqual(
      heights === 'ok' ? [] : [[expect.stringContaining('no elevation model')]],
    );
    await fresh.close();
  },
);

test('a forecast that an earlier release kept still opens', async () => {
  const payload = frosty();
  await server.db.insert(weatherCache).values({ key: '48.11,-1.68', fetchedAt: hour(10), payload });
  expect((await grower.get(HERE)).body).toMatchObject({ fetchedAt: hour(10), frost: true, elevationM: null });
  expect(source.calls).toEqual([]);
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
