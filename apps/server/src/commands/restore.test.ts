import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { aPlot } from '../../../../packages/domain/test/builders';
import { aPicture, photoForm } from '../../test/pictures';
import { callAt, standInToken } from '../../test/process';
import { createSite } from '../../test/site';

const NODE_OPTIONS = `--import=${new URL('../../test/killAtRename.mjs', import.meta.url)}`;

/** Ana and Bo each have a photo in the backup. Since then Ana has added a plot, and Bo has deleted the account. */
async function aSiteSinceItsBackup(options?) {
  const site = await createSite(options);
  const backup = join(site.folder, 'backup');
  let server = await site.serve();
  const [ana, bo] = await Promise.all(
    ['ana', 'bo'].map((name) => standInToken(server.url, `${name}@example.org`)),
  );
  const form = photoForm(await aPicture().jpeg().toBuffer());
  const { key } = (await callAt(server.url, ana, 'POST', '/media', form)).body;
  await callAt(server.url, bo, 'POST', '/media', form);
  await server.stop();
  await site.command('backup', backup);

  server = await site.serve();
  const plot = aPlot();
  await callAt(server.url, ana, 'PUT', `/plots/${plot.id}`, plot);
  await callAt(server.url, bo, 'DELETE', '/me');
  await server.stop();

  return {
    site,
    backup,
    async restoreKilledAt(KILL_AT: string) {
      const { code } = await site.begin(['restore', backup, '--replace'], { NODE_OPTIONS, KILL_AT }).ended;
      expect(code).toBe(null);
    },
    async look() {
      const { url, stop } = await site.serve();
      const fresh = await standInToken(url, 'ana@example.org');
      const found = {
        bo: (await callAt(url, bo, 'GET', '/me')).body.code,
        anasOldToken: (await callAt(url, ana, 'GET', '/me')).status,
        laterPlot: (await callAt(url, fresh, 'GET', `/plots/${plot.id}`)).status,
        photo: (await callAt(url, fresh, 'GET', `/media/${key}`)).status,
      };
      await stop();
      return found;
    },
  };
}

const OLD = { bo: 'account_deleted', anasOldToken: 200, laterPlot: 200, photo: 200 };
const RESTORED = { ...OLD, anasOldToken: 401, laterPlot: 404 };

test('a restore that is killed while photos copy, and run again, brings back no deleted account', async () => {
  const { site, backup, restoreKilledAt, look } = await aSiteSinceItsBackup();
  const photos = join(site.env.DATA_DIR, 'photos');
  await rm(photos, { recursive: true });
  await restoreKilledAt('.jpg');
  expect(await site.command('restore', backup, '--replace')).toMatchObject({ code: 0 });
  expect(await look()).toEqual(RESTORED);
  expect(await readdir(photos)).toHaveLength(1);
}, 300_000);

test('a restore that fails or is killed leaves the old embedded database or the new one', async () => {
  const { site, backup, restoreKilledAt, look } = await aSiteSinceItsBackup({ embedded: true });
  const damage = (folder) => writeFile(join(folder, 'database/global/pg_control'), 'damaged');
  const damaged = join(site.folder, 'damaged');
  await cp(backup, damaged, { recursive: true }).then(() => damage(damaged));
  expect((await site.command('restore', damaged, '--replace')).code).toBe(1);

  await restoreKilledAt('database.old');
  expect(await look()).toEqual(OLD);
  await restoreKilledAt('database');
  expect(await look()).toEqual(RESTORED);
  expect((await readdir(site.env.DATA_DIR)).sort()).toEqual(['database', 'photos']);

  await damage(site.env.DATA_DIR);
  expect(await site.command('restore', backup, '--replace')).toMatchObject({
    code: 0,
    output: expect.stringContaining('could not be read'),
  });
  expect(await look()).toEqual({ ...RESTORED, bo: 'not_signed_in' });
}, 300_000);
