import { DAY_MS, HOUR_MS } from '@farm/domain/durations';
import { expect, test, vi } from 'vitest';
import { serverForGrowers } from '../../test/growers';
import { json, never } from '../../test/phone';

const { server, aGrower } = await serverForGrowers();

async function phoneWithPhoto(uploadOutcome?) {
  const setting = await aGrower();
  const { phone, entry, grower } = setting;
  const key = crypto.randomUUID();
  phone.photoFiles.add(key);
  phone.network = async (request, deliver) =>
    (request.path === '/media' && uploadOutcome) || deliver(request);
  await phone.save('interventions', entry({ photoKeys: [key] }));
  return { ...setting, key, isServed: async () => (await grower.get(`/media/${key}`)).status === 200 };
}

test('a photo attached offline is known by its key alone, and uploads after a restart', async () => {
  const { phone, key, isServed } = await phoneWithPhoto();
  phone.goOffline();
  await phone.start();
  await phone.sync();
  expect(phone.status.photos).toEqual([{ key, state: 'local', message: null }]);
  phone.goOnline();
  await phone.sync();
  expect([await isServed(), phone.status.photos, [...phone.photoFiles]]).toEqual([true, [], [key]]);

  phone.requests = [];
  await phone.save('interventions', { ...phone.entries[0], notes: 'Edited' });
  await phone.settle();
  expect(phone.requests.map(({ path }) => path)).not.toContain('/media');
});

test("a photo that the server dropped is uploaded again when another phone's edit brings it back", async () => {
  const { grower, phone, isServed } = await phoneWithPhoto();
  await phone.settle();
  const [withPhoto] = phone.entries;
  server.clock.advance(31 * DAY_MS);
  await grower.save('interventions', { ...withPhoto, photoKeys: [], updatedAt: server.clock.iso() });
  await server.services.jobs.run('purge');
  server.clock.advance(HOUR_MS);
  await grower.save('interventions', { ...withPhoto, updatedAt: server.clock.iso() });
  expect(await isServed()).toBe(false);
  await phone.sync();
  expect(await isServed()).toBe(true);
});

test('an upload that hangs holds up no entry', async () => {
  const { phone, entry, stored } = await phoneWithPhoto(never());
  void phone.settle();
  await vi.waitUntil(() => phone.requests.some(({ path }) => path === '/media'), { timeout: 60_000 });
  await phone.save('interventions', entry());
  await phone.logbook.sync();
  expect(await stored()).toHaveLength(2);
});

test('a refused photo keeps its message until it is retried', async () => {
  const { phone, key, isServed } = await phoneWithPhoto(
    json(413, { code: 'too_large', message: 'Too large.' }),
  );
  await phone.settle();
  phone.goOnline();
  await phone.start();
  await phone.sync();
  expect(phone.status).toMatchObject({
    pending: { size: 0 },
    photos: [{ key, state: 'failed', message: 'Too large.' }],
  });
  await phone.logbook.retry(key);
  expect(await isServed()).toBe(true);
});

test('a photo fails after five server errors, and sync tries it again', async () => {
  const { phone, isServed } = await phoneWithPhoto('timed_out');
  await phone.settle(HOUR_MS);
  expect(phone.requests.filter(({ path }) => path === '/media')).toHaveLength(5);
  expect(phone.status.photos).toMatchObject([{ state: 'failed' }]);
  phone.goOnline();
  await phone.sync();
  expect(await isServed()).toBe(true);
});

test('a discarded photo leaves its entry, on the server too', async () => {
  const { phone, key } = await phoneWithPhoto(json(413, { code: 'too_large', message: 'Too large.' }));
  await phone.settle();
  await phone.logbook.discard(key);
  await phone.settle();
  expect(phone.entries).toMatchObject([{ photoKeys: [] }]);
  expect(phone.status).toMatchObject({ pending: { size: 0 }, photos: [] });
  expect(phone.photoFiles.has(key)).toBe(false);
});
