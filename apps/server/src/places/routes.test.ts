import { DAY_MS } from '@farm/domain/durations';
import { distanceKm } from '@farm/domain/places/distance';
import { MAX_PLACES_PER_DAY } from '@farm/domain/places/place';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { places } from './tables';

const server = await startTestServer();
afterAll(server.close);

const aPlace = (fields = {}) => ({ kind: 'market', name: 'Market', lat: 10, lon: 10, ...fields });
const namesAt = async (grower, url) => (await grower.get(url)).body.items.map(({ name }) => name).sort();

test('each radius holds the places within it, and not those in the corners of its box', async () => {
  const grower = await server.signIn();
  const spots = { near: [48.14, -1.68], corner: [48.15, -1.62], town: [48.11, -1.1], far: [48.57, -1.68] };
  for (const [name, [lat, lon]] of Object.entries(spots))
    await grower.post('/places', aPlace({ name, lat, lon }));
  const within = (km) => namesAt(grower, `/places?lat=48.11&lon=-1.68&radiusKm=${km}`);
  expect(await within(5)).toEqual(['near']);
  expect(await within(20)).toEqual(['corner', 'near']);
  expect(await within(50)).toEqual(['corner', 'near', 'town']);
  expect(distanceKm({ lat: 48.11, lon: -1.68 }, { lat: 48.57, lon: -1.68 })).toBeCloseTo(51.15, 2);
});

test('a circle reaches across the date line', async () => {
  const grower = await server.signIn();
  await grower.post('/places', aPlace({ name: 'Taveuni', lat: -16.8, lon: -179.99 }));
  expect(await namesAt(grower, '/places?lat=-16.8&lon=179.99&radiusKm=5')).toEqual(['Taveuni']);
});

test("a place belongs to the region chosen, the contributor's by default, and comes in pages", async () => {
  const grower = await server.signIn({ region: 'AT-1' });
  await grower.post('/places', aPlace({ name: 'Home 1' }));
  await grower.post('/places', aPlace({ name: 'Home 2' }));
  await grower.post('/places', aPlace({ name: 'Away', region: 'AT-2' }));
  expect(await namesAt(await server.signIn(), '/places?region=AT-2')).toEqual(['Away']);
  const { items, next } = (await grower.get('/places?limit=1')).body;
  const rest = await namesAt(grower, `/places?limit=1&cursor=${next}`);
  expect([items[0].name, ...rest].sort()).toEqual(['Home 1', 'Home 2']);
});

test('a place does not name its contributor, and goes with their account', async () => {
  const [grower, other] = [await server.signIn(), await server.signIn()];
  const { body } = await grower.post('/places', aPlace({ hidden: true }));
  expect(body.hidden).toBe(false);
  expect(JSON.stringify((await other.get(`/places/${body.id}`)).body)).not.toContain(grower.id);
  await grower.delete('/me');
  expect((await other.get(`/places/${body.id}`)).status).toBe(404);
});

test('only its contributor edits and deletes a place, and an edit brings back none that is hidden', async () => {
  const [grower, other] = [await server.signIn(), await server.signIn()];
  const { id } = (await grower.post('/places', aPlace({ region: 'AT-4', openingNotes: 'Mondays' }))).body;
  const url = `/places/${id}`;
  expect((await other.get(url)).body.isMine).toBe(false);
  expect([(await other.put(url, aPlace())).status, (await other.delete(url)).status]).toEqual([404, 404]);
  await grower.put(url, aPlace({ lat: 48.3 }));
  expect((await grower.get(url)).body).toMatchObject({
    lat: 48.3,
    region: 'AT-4',
    openingNotes: null,
    isMine: true,
  });

  await server.db.update(places).set({ hidden: true }).where(eq(places.id, id));
  expect((await grower.put(url, aPlace())).status).toBe(404);
  expect((await grower.delete(url)).status).toBe(204);
  expect(await server.db.$count(places, eq(places.id, id))).toBe(0);
});

test("a place sent again with its id is one place, uses no allowance, and is nobody else's to send", async () => {
  const grower = await server.signIn({ region: 'AT-5' });
  const id = crypto.randomUUID();
  const atOnce = await Promise.all([1, 2].map(() => grower.post('/places', aPlace({ id }))));
  expect(atOnce.map(({ status }) => status)).toEqual([200, 200]);
  for (let again = 1; again <= MAX_PLACES_PER_DAY; again++)
    await grower.post('/places', aPlace({ id, name: `Try ${again}` }));
  expect((await (await server.signIn()).post('/places', aPlace({ id }))).status).toBe(409);
  expect(await namesAt(grower, '/places')).toEqual([`Try ${MAX_PLACES_PER_DAY}`]);
});

test('a hidden place is for moderators', async () => {
  const grower = await server.signIn({ region: 'AT-3' });
  const { id } = (await grower.post('/places', aPlace())).body;
  await server.db.update(places).set({ hidden: true }).where(eq(places.id, id));
  expect(await namesAt(grower, '/places')).toEqual([]);
  expect((await grower.get(`/places/${id}`)).status).toBe(404);
  expect((await (await server.signIn({ isModerator: true })).get(`/places/${id}`)).status).toBe(200);
});

test('bad input names its field', async () => {
  const grower = await server.signIn();
  const { body } = await grower.post('/places', aPlace({ name: 'x'.repeat(81), lat: 91, region: 'Mars' }));
  expect(Object.keys(body.fields)).toEqual(['name', 'lat', 'region']);
  for (const query of ['lat=48', 'lat=48&lon='])
    expect((await grower.get(`/places?${query}`)).body.fields).toEqual({ lon: 'This is required.' });
});

test('a grower can add only so many places a day', async () => {
  const grower = await server.signIn();
  for (let added = 0; added < MAX_PLACES_PER_DAY; added++) await grower.post('/places', aPlace());
  expect((await grower.post('/places', aPlace())).status).toBe(429);
  server.clock.advance(DAY_MS);
  expect((await grower.post('/places', aPlace())).status).toBe(200);
});
