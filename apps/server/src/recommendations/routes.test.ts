import { HOUR_MS } from '@farm/domain/durations';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { aCrop, anEntry, aPlot, aTask } from '../../../../packages/domain/test/builders';
import { aReply, hour, NOW } from '../../../../packages/domain/test/forecasts';
import { startForecastServer } from '../../test/forecastServer';
import { startTestServer } from '../../test/server';
import { weatherCache } from '../weather/tables';
import { MAX_CROP_MENTIONS } from './inputs';
import { recommendations } from './tables';

const source = await startForecastServer(() => aReply());
const server = await startTestServer({ env: { WEATHER_URL: source.url, LOG_LEVEL: 'silent' } });
afterAll(() => (source.close(), server.close()));

const FROST = { temperature_2m: { 29: -2 } };
const fail = (_, response) => void response.writeHead(500).end();
const stamp = () => ({ updatedAt: server.clock.iso() });

async function forecast(fields) {
  source.answer = typeof fields === 'function' ? fields : () => aReply(fields);
  await server.db.delete(weatherCache);
}

async function aGrower(plotFields = {}, profile = {}) {
  const grower = await server.signIn(profile);
  const plot = await grower.save('plots', aPlot({ ...stamp(), ...plotFields }));
  const advice = async () => (await grower.get('/recommendations')).body.items;
  const on = (fields) => ({ plotId: plot.id, ...stamp(), ...fields });
  return { ...grower, plot, advice, on };
}

beforeEach(() => {
  server.clock.set(NOW);
  return forecast({});
});

test('a frost gives “cover crops”, which follows the grower’s plots and crops at once', async () => {
  await forecast(FROST);
  const grower = await aGrower();
  const [first] = await grower.advice();
  expect(first).toMatchObject({
    ownerId: grower.id,
    rule: 'cover_crops',
    kind: 'timing',
    plotIds: [],
    text: expect.stringContaining('nothing you have logged should be harmed'),
    dismissed: false,
  });

  const crop = await grower.save('crops', aCrop(grower.on()));
  expect(await grower.advice()).toMatchObject([
    { id: first.id, cropId: crop.id, plotIds: [grower.plot.id], text: expect.stringContaining('tomato') },
  ]);
  server.clock.advance(1000);
  await grower.save('plots', { ...grower.plot, ...stamp(), deleted: true });
  expect(await grower.advice()).toEqual([]);
});

test('field case 19: “skip watering” is withdrawn with the forecast that the grower sees', async () => {
  await forecast({ precipitation: { 20: 8 } });
  const grower = await aGrower();
  await grower.save('interventions', anEntry(grower.on({ at: hour(-900), costEur: 3 })));
  expect(await grower.advice()).toMatchObject([
    { rule: 'skip_watering', reason: expect.stringMatching(/200\sl and €3\.00/) },
  ]);
  source.answer = () => aReply({ precipitation: { 20: 1 } });
  server.clock.advance(HOUR_MS);
  expect((await grower.get('/weather?lat=48.11&lon=-1.68')).body.days[0].rainMm).toBe(1);
  expect(await grower.advice()).toEqual([]);
});

test('heavy rain names the planned treatment', async () => {
  await forecast({ precipitation: { 45: 12 } });
  const grower = await aGrower();
  await grower.save(
    'tasks',
    aTask(grower.on({ title: 'Spray copper', type: 'treatment', dueOn: '2027-04-15' })),
  );
  expect(await grower.advice()).toMatchObject([
    { kind: 'fertilising', text: expect.stringContaining('Spray copper') },
  ]);
});

test('every watering of the last three days counts, shared with the crops that it names', async () => {
  await forecast({
    et0_fao_evapotranspiration: { '-58': 5, '-34': 5, '-10': 5 },
    precipitation: { '-20': 2 },
  });
  const grower = await aGrower();
  const crops = ['growing', 'finished'].map((status) => aCrop(grower.on({ areaM2: 20, status })));
  await grower.save('crops', ...crops);
  const watering = (at, quantity) => anEntry(grower.on({ cropIds: crops.map(({ id }) => id), at, quantity }));
  await grower.save('interventions', ...[1, 2, 3, 4, 5, 6].map((count) => watering(hour(-count), 20)));
  expect(await grower.advice()).toMatchObject([{ rule: 'water', text: expect.stringContaining('245') }]);
  await grower.save('interventions', watering(hour(10), 490));
  expect(await grower.advice()).toEqual([]);
});

test('a dismissal lasts for its event, even if that leaves the forecast and returns, and for no other', async () => {
  await forecast(FROST);
  const grower = await aGrower();
  const [{ id }] = await grower.advice();
  expect((await (await server.signIn()).put(`/recommendations/${id}/dismissal`)).status).toBe(404);
  expect((await grower.put(`/recommendations/${id}/dismissal`)).status).toBe(204);
  for (const fields of [FROST, {}, { temperature_2m: { 23: -3 } }]) {
    await forecast(fields);
    expect(await grower.advice()).toEqual([]);
  }
  await forecast({ temperature_2m: { 53: -1 } });
  expect(await grower.advice()).toHaveLength(1);
});

async function aGrowerOfTomatoes() {
  const grower = await aGrower();
  await grower.save('crops', aCrop(grower.on()));
  async function addBed() {
    const bed = await grower.save('plots', aPlot({ ...stamp(), name: 'New bed' }));
    await grower.save('crops', aCrop(grower.on({ plotId: bed.id })));
  }
  const dismiss = ({ id, scope }) => grower.put(`/recommendations/${id}/dismissal`, { scope });
  return { ...grower, addBed, dismiss };
}
const lowOf = (low) => forecast({ temperature_2m: { 29: low } });

test('dismissed advice returns when the low falls by 2 °C, or another plot joins', async () => {
  await lowOf(-0.3);
  const grower = await aGrowerOfTomatoes();
  await grower.dismiss((await grower.advice())[0]);
  await lowOf(-2.2);
  expect(await grower.advice()).toEqual([]);
  await lowOf(-2.3);
  await grower.dismiss((await grower.advice())[0]);
  expect(await grower.advice()).toEqual([]);
  await grower.addBed();
  expect(await grower.advice()).toMatchObject([{ plotIds: { length: 2 }, dismissed: false }]);
});

test('a dismissal that comes late covers only what was seen, and takes back no later one', async () => {
  await lowOf(-0.3);
  const grower = await aGrowerOfTomatoes();
  const [seenOffline] = await grower.advice();
  await lowOf(-8);
  const [colder] = await grower.advice();
  await grower.dismiss(seenOffline);
  expect(await grower.advice()).toEqual([colder]);
  await grower.dismiss(colder);
  await grower.dismiss(seenOffline);
  expect(await grower.advice()).toEqual([]);
});

test('rain that moves past midnight stays dismissed, until that is undone', async () => {
  await forecast({ precipitation: { 24: 12 } });
  const grower = await aGrowerOfTomatoes();
  for (const item of await grower.advice()) await grower.dismiss(item);
  await forecast({ precipitation: { 26: 12 } });
  expect(await grower.advice()).toEqual([]);

  const { items } = (await grower.get('/recommendations?dismissed=true')).body;
  expect(items).toMatchObject([{ dismissed: true }, { dismissed: true }]);
  expect((await grower.delete(`/recommendations/${items[0].id}/dismissal`)).status).toBe(204);
  expect(await grower.advice()).toMatchObject([{ id: items[0].id }]);
});

test('a task covers the plots that the grower saw', async () => {
  await lowOf(-1);
  const grower = await aGrowerOfTomatoes();
  const [{ id, scope }] = await grower.advice();
  const taskId = aTask().id;
  expect((await grower.put(`/recommendations/${id}/plan`, { taskId, scope })).status).toBe(204);
  expect(await grower.advice()).toMatchObject([{ id, taskId }]);
  await grower.addBed();
  expect(await grower.advice()).toMatchObject([{ id, taskId: null }]);
});

test('waterings that name more crops than can be read give no estimate, and spoil no other advice', async () => {
  await forecast({ ...FROST, et0_fao_evapotranspiration: 0.5 });
  const grower = await aGrower();
  const crops = Array.from({ length: 200 }, () => aCrop(grower.on()));
  await grower.save('crops', ...crops);
  const watering = () => anEntry(grower.on({ cropIds: crops.map(({ id }) => id), at: hour(0), quantity: 1 }));
  const rules = async () => (await grower.advice()).map(({ rule }) => rule).sort();
  await grower.save('interventions', ...Array.from({ length: MAX_CROP_MENTIONS / 200 }, watering));
  expect(await rules()).toEqual(['cover_crops', 'water']);
  await grower.save('interventions', watering());
  expect(await rules()).toEqual(['cover_crops']);
});

test('unknown weather withdraws nothing, but time does', async () => {
  await forecast(FROST);
  const grower = await aGrower();
  const before = await grower.advice();
  for (const unknown of [{ temperature_2m: null }, fail]) {
    await forecast(unknown);
    expect(await grower.advice()).toEqual(before);
  }
  server.clock.set(hour(30));
  expect(await grower.advice()).toEqual([]);
});

test('numbers and dates follow the profile’s language', async () => {
  await forecast({ temperature_2m: { 29: -2.5 } });
  const grower = await aGrower({}, { language: 'fr' });
  expect((await grower.advice())[0].reason).toMatch(/jeu\..*−2,5/);
});

test('the cost rule needs five growers, and goes when the cost does', async () => {
  async function harvestAt(costEur) {
    const grower = await aGrower({}, { region: 'FR-OCC' });
    const crops = [aCrop(grower.on({ status: 'finished' })), aCrop(grower.on({ status: 'finished' }))];
    await grower.save('crops', ...crops);
    const entries = crops.flatMap(({ id }, index) => [
      anEntry(grower.on({ cropIds: [id], type: 'fertilising', product: ['NPK', 'compost'][index], costEur })),
      anEntry(grower.on({ cropIds: [id], type: 'harvest', quantity: [5, 15][index] })),
    ]);
    await grower.save('interventions', ...entries);
    return { ...grower, dearEntry: entries[0] };
  }
  const dear = await harvestAt(60);
  const [cheap] = [await harvestAt(20), await harvestAt(30), await harvestAt(40)];
  expect(await dear.advice()).toEqual([]);
  await harvestAt(50);
  expect(await dear.advice()).toMatchObject([
    {
      kind: 'cost',
      text: expect.stringContaining('fertilising with compost'),
      reason: expect.stringContaining('€6.00/kg, above the regional median of €4.00/kg'),
    },
  ]);
  expect(await dear.advice()).toHaveLength(1);
  expect(await cheap.advice()).toEqual([]);
  server.clock.advance(1000);
  await dear.save('interventions', { ...dear.dearEntry, ...stamp(), costEur: 0 });
  expect(await dear.advice()).toEqual([]);
});

test('the daily job goes on past a failing place, and running it twice adds nothing', async () => {
  await forecast((query, response) =>
    query.get('latitude') === '40' ? fail(query, response) : aReply(FROST),
  );
  const [unlucky, lucky] = [await aGrower({ centerLat: 40 }), await aGrower({ centerLat: 41 })];
  const stored = () => server.db.select().from(recommendations).orderBy(recommendations.id);
  const countFor = ({ id }) => server.db.$count(recommendations, eq(recommendations.ownerId, id));
  await server.services.jobs.run('recommendations');
  expect([await countFor(unlucky), await countFor(lucky)]).toEqual([0, 1]);
  const afterFirst = await stored();
  await server.services.jobs.run('recommendations');
  expect(await stored()).toEqual(afterFirst);
});
