import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@farm/domain/durations';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { photoForm } from '../../test/pictures';
import { startTestServer } from '../../test/server';
import { photos } from './tables';

const server = await startTestServer({ env: { PHOTO_LIMIT_MB: '1' } });
afterAll(server.close);

// Noise hardly compresses: about 0.6 MB as the server stores it.
const raw = { width: 1000, height: 1000, channels: 3 };
const noise = await sharp(randomBytes(3e6), { raw }).jpeg().toBuffer();
const upload = (grower, key?) => grower.post('/media', photoForm(noise, key));

test("a grower's photos stop at the limit, until the purge makes room", async () => {
  const grower = await server.signIn();
  const [first, second] = [await upload(grower), await upload(grower)];
  expect([first.status, second.status]).toEqual([200, 200]);
  expect(await upload(grower)).toMatchObject({
    status: 413,
    body: { code: 'photos_full', message: expect.stringContaining('1 MB') },
  });
  expect((await upload(grower, first.body.key)).status).toBe(200);
  expect((await upload(await server.signIn())).status).toBe(200);

  server.clock.advance(31 * DAY_MS);
  await server.services.jobs.run('purge');
  expect((await upload(grower)).status).toBe(200);
});

test('photos stored with no size are measured, and then count', async () => {
  const grower = await server.signIn();
  await upload(grower);
  await upload(grower);
  await server.db.update(photos).set({ bytes: null });
  await server.services.jobs.run('check photos');
  expect((await upload(grower)).status).toBe(413);
});
