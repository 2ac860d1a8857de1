import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { aPicture, photoForm } from '../../test/pictures';
import { callAt, standInToken } from '../../test/process';
import { createSite } from '../../test/site';

test('a restore brings back records and photos, and phones send what the backup lacked', async () => {
  const site = await createSite();
  const backup = join(site.folder, 'backups', 'monday');
  expect((await site.command('moderator', ' Ana@Example.org')).code).toBe(0);
  let server = await site.serve();
  let ana = await standInToken(server.url, 'ana@example.org');
  const leaver = await standInToken(server.url, 'bo@example.org');
  const call = (...request) => callAt(server.url, ana, ...request);
  const jpeg = await aPicture().jpeg().toBuffer();
  const plot = aPlot();
  async function logWithPhoto() {
    const record = anEntry({ plotId: plot.id, photoKeys: [randomUUID()] });
    await call('PUT', `/interventions/${record.id}`, record);
    await call('POST', '/media', photoForm(jpeg, record.photoKeys[0]));
    return record;
  }

  await call('PUT', `/plots/${plot.id}`, plot);
  const before = await logWithPhoto();
  await server.stop();
  expect(await site.command('backup', backup)).toMatchObject({ code: 0 });
  expect((await site.command('backup', backup)).output).toContain('not empty');
  expect((await site.command('backup', join(import.meta.filename, 'monday'))).output).toMatch(
    /^E[A-Z]+: .*\n$/,
  );

  server = await site.serve();
  const after = await logWithPhoto();
  await callAt(server.url, leaver, 'DELETE', '/me');
  const joiner = await standInToken(server.url, 'cy@example.org');
  await callAt(server.url, joiner, 'POST', '/media', photoForm(jpeg));
  const { id } = (await call('GET', '/me')).body;
  const { epoch } = (await call('POST', '/sync', {})).body;
  await server.stop();

  const photos = join(site.env.DATA_DIR, 'photos');
  await rm(join(photos, id), { recursive: true });
  expect(await site.command('restore', site.folder, '--replace')).toMatchObject({ code: 1 });
  expect((await site.command('restore', backup)).output).toContain('Add --replace');
  expect(await site.command('restore', backup, '--replace')).toMatchObject({ code: 0 });
  expect(await readdir(photos)).toEqual([id]);

  server = await site.serve();
  expect((await call('GET', '/me')).body.code).toBe('not_signed_in');
  ana = await standInToken(server.url, 'ana@example.org');
  expect((await call('GET', '/me')).body.isModerator).toBe(true);
  expect((await call('GET', '/interventions')).body.items).toMatchObject([before]);
  expect((await call('GET', `/media/${before.photoKeys[0]}`)).status).toBe(200);
  expect((await callAt(server.url, leaver, 'GET', '/me')).body.code).toBe('account_deleted');

  const ops = [before, after].map((record) => ({ resource: 'interventions', record }));
  const { reset, results } = (await call('POST', '/sync', { epoch, ops })).body;
  expect([reset, ...results.map(({ missingPhotos }) => missingPhotos)]).toEqual([
    true,
    undefined,
    after.photoKeys,
  ]);
  expect((await call('GET', '/interventions')).body.items).toHaveLength(2);
}, 300_000);
