import { readdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { KEEP_DELETED_MS } from '@farm/domain/api';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { aLeafyPhoto } from '../../test/leafyPhoto';
import { photoForm } from '../../test/pictures';
import { startTestServer } from '../../test/server';
import { PictureConverter } from './converter';
import { purgePhotos } from './purge';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());
const { photoFiles, photoHolders, now } = server.services;
const jpeg = await aLeafyPhoto();

async function aPhoto() {
  const grower = await server.signIn();
  const { key } = (await grower.post('/media', photoForm(jpeg))).body;
  const photo = { ownerId: grower.id, key };
  const get = (size, viewer = grower) => viewer.get(`/media/${key}/${size}`);
  return { photo, get, files: () => readdir(dirname(photoFiles.pathOf(photo))) };
}

test.each([
  ['thumbnail', 288, 288, 16_000],
  ['banner', 900, 600, 90_000],
])('a %s is made once, from nothing but the stored photo', async (size, width, height, bytes) => {
  const { photo, get, files } = await aPhoto();
  expect(await files()).toEqual([`${photo.key}.jpg`]);
  const convert = vi.spyOn(PictureConverter.prototype, 'toJpeg');
  const { body } = await get(size);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width, height });
  expect(body.length).toBeLessThanOrEqual(bytes);
  expect((await get(size)).body.equals(body)).toBe(true);
  expect(convert).toHaveBeenCalledTimes(1);
});

test('others see a thumbnail only while they may see its photo', async () => {
  const { photo, get } = await aPhoto();
  const stranger = await server.signIn();
  let isShown = true;
  photoHolders.push({ heldKeys: sql`select ${photo.key}::uuid`, shows: async () => isShown });
  expect(await get('thumbnail', stranger)).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'no-store' },
  });
  isShown = false;
  expect((await get('thumbnail', stranger)).status).toBe(404);
  expect((await get('thumbnail', server.guest)).status).toBe(401);
});

test('small copies go with their photo', async () => {
  const { get, files } = await aPhoto();
  await Promise.all([get('thumbnail'), get('banner')]);
  expect(await files()).toHaveLength(3);
  await purgePhotos({ ...server.services, now: () => now() + KEEP_DELETED_MS });
  expect([await files(), (await get('thumbnail')).status]).toEqual([[], 404]);
});

test('so does one that was being made', async () => {
  const { photo, get, files } = await aPhoto();
  vi.spyOn(PictureConverter.prototype, 'toJpeg').mockImplementation(() =>
    photoFiles.remove(photo).then(() => jpeg),
  );
  expect([(await get('thumbnail')).status, await files()]).toEqual([404, []]);
});

test('a full disk does not keep thumbnails from showing', async () => {
  const { get } = await aPhoto();
  vi.spyOn(photoFiles, 'write').mockRejectedValue(new Error('ENOSPC'));
  expect((await get('thumbnail')).status).toBe(200);
});
