import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@farm/domain/api';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { aPicture, photoForm } from '../../test/pictures';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);
const grower = await server.signIn();
const stranger = await server.signIn();
const jpeg = await aPicture().jpeg().toBuffer();

async function served(file) {
  const { key } = (await grower.post('/media', photoForm(file))).body;
  const { body, headers } = await grower.get(`/media/${key}`);
  expect(headers['content-type']).toBe('image/jpeg');
  return sharp(body).metadata();
}

test('a photo comes back upright and without its metadata', async () => {
  const sideways = aPicture(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '48/1 6/1 0/1' } });
  const file = await sideways.jpeg().toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();
  const { width, height, exif, orientation } = await served(file);
  expect({ width, height, exif, orientation }).toEqual({ width: 20, height: 40 });
});

test.each(['png', 'webp'])('a large %s becomes a JPEG of at most 2,048 pixels', async (format) => {
  const file = await aPicture(4096, 1024).toFormat(format).toBuffer();
  expect(await served(file)).toMatchObject({ format: 'jpeg', width: 2048, height: 512 });
});

test.each([
  ['text', async () => Buffer.from('not a picture'), 400, /not a JPEG/],
  ['nothing', async () => Buffer.alloc(0), 400, /not a JPEG/],
  ['half a picture', async () => jpeg.subarray(0, 150), 400, /not a JPEG/],
  [
    'a drawing',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    /not a JPEG/,
  ],
  ['too many bytes', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, /10 MB/],
  ['too many pixels', () => aPicture(8000, 6300).png().toBuffer(), 413, /50 megapixels/],
  [
    'a picture that must be opened whole',
    () =>
      aPicture(5000, 4000)
        .ensureAlpha()
        .toColourspace('rgb16')
        .png({ progressive: true, compressionLevel: 1 })
        .toBuffer(),
    413,
    /too much memory/,
  ],
])('%s is refused', async (_name, make, status, message) => {
  const reply = await grower.post('/media', photoForm(await make()));
  expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
});

test('a form with no file, a bad key or a broken end is refused', async () => {
  const noFile = new FormData();
  noFile.append('key', randomUUID());
  expect((await grower.post('/media', noFile)).body.message).toMatch(/“file”/);
  expect((await grower.post('/media', photoForm(jpeg, '../name'))).body.fields).toHaveProperty('key');
  const cut = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const type of ['multipart/form-data; boundary=x', 'multipart/form-data'])
    expect((await grower.call('POST', '/media', cut, { 'content-type': type })).status).toBe(400);
});

test('an upload can be repeated, and keeps the first picture', async () => {
  const key = randomUUID();
  expect((await grower.post('/media', photoForm(jpeg, key))).body).toEqual({ key });
  expect((await grower.post('/media', photoForm(await aPicture(9, 9).jpeg().toBuffer(), key))).body).toEqual({
    key,
  });
  expect((await sharp((await grower.get(`/media/${key}`)).body).metadata()).width).toBe(40);
});

test('an entry reserves its keys for its owner, and is told which files are missing', async () => {
  const key = randomUUID();
  const plot = await grower.save('plots', aPlot());
  const ops = [{ resource: 'interventions', record: anEntry({ plotId: plot.id, photoKeys: [key] }) }];
  const missing = async () => (await grower.post('/sync', { ops })).body.results[0].missingPhotos;
  expect(await missing()).toEqual([key]);
  expect((await grower.get(`/media/${key}`)).status).toBe(404);

  expect((await stranger.post('/media', photoForm(jpeg, key))).status).toBe(404);
  const theirs = anEntry({ plotId: (await stranger.save('plots', aPlot())).id, photoKeys: [key] });
  expect((await stranger.put(`/interventions/${theirs.id}`, theirs)).status).toBe(404);

  await grower.post('/media', photoForm(jpeg, key));
  expect(await missing()).toBeUndefined();
});

test('others see a photo only through a record that shows it to them', async () => {
  const { key } = (await grower.post('/media', photoForm(jpeg))).body;
  expect((await stranger.get(`/media/${key}`)).status).toBe(404);
  server.services.photoHolders.push({
    heldKeys: sql`select ${key}::uuid`,
    shows: async (_viewer, photo) => photo.key === key,
  });
  expect((await stranger.get(`/media/${key}`)).status).toBe(200);
  expect((await server.guest.get(`/media/${key}`)).status).toBe(401);
});
