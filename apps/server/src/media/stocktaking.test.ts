import { randomUUID } from 'node:crypto';
import { readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { aPicture, photoForm } from '../../test/pictures';
import { startTestServer } from '../../test/server';
import { CHECK_PHOTOS } from './stocktaking';

const server = await startTestServer();
afterAll(server.close);
const jpeg = await aPicture().jpeg().toBuffer();

/** A grower with two photographed entries, whose phone is up to date. */
async function aPhotographer() {
  const grower = await server.signIn();
  const plot = await grower.save('plots', aPlot());
  const keys = [randomUUID(), randomUUID()].sort();
  for (const key of keys) {
    await grower.save('interventions', anEntry({ plotId: plot.id, photoKeys: [key] }));
    await grower.post('/media', photoForm(jpeg, key));
  }
  let { cursor } = (await grower.post('/sync', {})).body;
  async function askedFor() {
    const { body } = await grower.post('/sync', { cursor });
    cursor = body.cursor;
    return body.missingPhotos.sort();
  }
  const folder = dirname(server.services.photoFiles.pathOf({ ownerId: grower.id, key: keys[0] }));
  return { grower, keys, askedFor, folder };
}

test.each([
  ['somebody looks at one', ({ grower, keys }) => grower.get(`/media/${keys[0]}`)],
  ['the job runs', () => server.services.jobs.run(CHECK_PHOTOS)],
])('phones are asked once for the photos of a lost folder when %s', async (_when, notice) => {
  const photographer = await aPhotographer();
  const { grower, keys, askedFor, folder } = photographer;
  await rm(dirname(folder), { recursive: true });
  await notice(photographer);
  expect(await askedFor()).toEqual(keys);
  await notice(photographer);
  expect(await askedFor()).toEqual([]);

  expect((await grower.post('/media', photoForm(jpeg, keys[0]))).status).toBe(200);
  expect((await grower.get(`/media/${keys[0]}`)).status).toBe(200);
  expect((await grower.post('/sync', {})).body.missingPhotos).toEqual([keys[1]]);
});

test('a folder that was only away is counted in again', async () => {
  const { askedFor, folder } = await aPhotographer();
  await rename(folder, `${folder}.away`);
  await server.services.jobs.run(CHECK_PHOTOS);
  await rename(`${folder}.away`, folder);
  await server.services.jobs.run(CHECK_PHOTOS);
  expect(await askedFor()).toEqual([]);
});

test('an upload leaves no copy of what was sent, and one that a kill left is removed', async () => {
  const root = dirname((await aPhotographer()).folder);
  for (const name of ['old.draft', 'arriving.draft']) await writeFile(join(root, name), jpeg);
  await utimes(join(root, 'old.draft'), 1, 1);
  await server.services.jobs.run(CHECK_PHOTOS);
  expect((await readdir(root)).filter((name) => name.endsWith('.draft'))).toEqual(['arriving.draft']);
});
