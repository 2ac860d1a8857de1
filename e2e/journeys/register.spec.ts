import { readFile } from 'node:fs/promises';
import { aFarm } from '../../packages/domain/test/growerRecords';
import { daysAgo, upload } from '../support/farms';
import { expect, test } from '../support/fixtures';
import { createGrower } from '../support/growers';
import { field, openTab, openTile, shown, signIn, tap } from '../support/steps';

test('with no signal, a marked row is completed, then exported and printed', async ({ page, server }) => {
  const grower = await createGrower(server.url, { level: 'pro' });
  const farm = aFarm({ areaM2: 600 });
  const [crop, at] = [farm.crop({ species: 'Red cabbage' }), daysAgo(2)];
  farm.log(crop, {
    type: 'treatment',
    at,
    product: '<b>Copper</b>',
    quantity: null,
    count: 300,
    measure: 'g',
    waitDays: 7,
  });
  farm.log(crop, { type: 'fertilising', at, product: 'Compost' });
  await upload(grower, farm.records());
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await tap(page, /North bed/);
  await tap(page, /^Red cabbage/);
  await expect(shown(page, /^No harvest before/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await page.context().setOffline(true);
  await openTile(page, 'Treatment register');
  await expect(shown(page, 'Missing: authorisation number, EPPO code')).toBeVisible();
  await tap(page, 'Type the EPPO code');
  await field(page, 'EPPO code').fill('brsor');
  await tap(page, 'Save');
  await tap(page, /Missing: authorisation number$/);
  await field(page, 'Authorisation number').fill('2090123');
  await tap(page, 'Save');
  await expect(shown(page, /0.06\sha · No. 2090123 · BRSOR/)).toBeVisible();
  await expect(shown(page, /^Missing/)).toBeHidden();

  const download = page.waitForEvent('download');
  await tap(page, 'CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '<b>Copper</b>,2090123,0.3,kg,5,kg/ha,North bed,Garden bed,48.11,-1.68,0.06,Red cabbage,,BRSOR',
  );

  await page.getByRole('switch', { name: 'Fertilisers and seed' }).click();
  await tap(page, 'Print');
  const sections = page.frameLocator('iframe').locator('section');
  await expect(sections).toHaveText([/<b>Copper<\/b>.*5 kg\/ha/, /North bed.*Compost/]);
});
