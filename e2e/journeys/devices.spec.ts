import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { anEntry, aPlot } from '../../packages/domain/test/builders';
import { attach, attachPhoto } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { button, entries, field, fillEntry, logEntry, shown, signIn, tap } from '../support/steps';

async function openWithEntry(page, grower) {
  const plot = aPlot();
  await grower.save('plots', plot);
  await grower.save('interventions', anEntry({ plotId: plot.id }));
  await signIn(page, grower);
  await expect(entries(page)).toHaveCount(1);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
}

async function editQuantity(page, litres) {
  await entries(page).first().click();
  await field(page, 'Quantity').fill(litres);
  await tap(page, 'Save');
  await expect(entries(page).first()).toContainText(`${litres} l`);
}

test('field case 6: the phone whose edit lost says so, and can put it back', async ({
  page,
  context,
  grower,
  newPhone,
}) => {
  await openWithEntry(page, grower);
  const other = await newPhone();
  await signIn(other, grower);
  await context.setOffline(true);
  await editQuantity(page, '111');
  await editQuantity(other, '222');
  await expect(entries(other).first()).toContainText('Synced');

  await context.setOffline(false);
  await expect(entries(page).first()).toContainText('222 l');
  await tap(page, 'Review');
  await expect(shown(page, 'Yours: 111 l')).toBeVisible();
  await tap(page, 'Put mine back');
  await expect.poll(async () => (await grower.call('GET', '/interventions')).items[0].quantity).toBe(111);
});

test('field case 6: an edit that had synced is told when an offline phone overtakes it', async ({
  page,
  grower,
  newPhone,
}) => {
  await openWithEntry(page, grower);
  const other = await newPhone();
  await signIn(other, grower);
  await other.context().setOffline(true);
  await editQuantity(page, '111');
  await expect(entries(page).first()).toContainText('Synced');
  await editQuantity(other, '222');
  await other.context().setOffline(false);
  await expect(entries(other).first()).toContainText('Synced');

  await page.reload();
  await tap(page, 'Review');
  await expect(shown(page, 'Yours: 111 l')).toBeVisible();
  await expect(button(other, 'Review')).toBeHidden();
});

test('the Replaced card shows versions that differ only in labour and photos', async ({
  page,
  context,
  grower,
}) => {
  await openWithEntry(page, grower);
  const [entry] = (await grower.call('GET', '/interventions')).items;
  await context.setOffline(true);
  await entries(page).first().click();
  await field(page, 'Labour').fill('45');
  await attachPhoto(page);
  await tap(page, 'Save');
  await expect(entries(page).first()).toContainText('Pending');
  await grower.save('interventions', { ...entry, labourMin: 20, updatedAt: new Date().toISOString() });
  await context.setOffline(false);
  await tap(page, 'Review');
  await expect(page.getByTestId('difference')).toHaveText([
    /^Labour.*Yours: 45 min.*Now: 20 min$/,
    /^Photos.*Yours: 1 photo.*Now: 0 photos$/,
  ]);
  await expect(button(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('discarding a photo that the server refused leaves its entry with none', async ({ page, grower }) => {
  await openWithEntry(page, grower);
  const refusal = { status: 400, json: { code: 'invalid', message: 'That is not a picture.' } };
  await page.route('**/media', (route) => route.fulfill(refusal));
  await fillEntry(page, 'Harvest', { Quantity: '2' });
  await attachPhoto(page);
  await tap(page, 'Save');
  await expect(button(entries(page).first(), 'Photo 1 of 1')).toBeVisible();
  await tap(page, 'Review');
  await tap(page, 'Discard');
  await button(page.getByRole('alertdialog'), 'Discard').click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await tap(page, 'Back');
  await expect(entries(page).first()).toContainText('Harvest');
  await expect(button(entries(page).first(), 'Photo 1 of 1')).toBeHidden();
  expect((await grower.call('GET', '/interventions')).items[0].photoKeys).toEqual([]);
});

test('an entry syncs within 30 s of the return of a link that answered nothing', async ({ page, grower }) => {
  await page.clock.install();
  await openWithEntry(page, grower);
  let silent = true;
  await page.route('**/*', (route) => (silent ? undefined : route.continue()));
  const sent = page.waitForRequest('**/interventions/*');
  await logEntry(page, 'Harvest', { Quantity: '5' });
  await sent;
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  for (let second = 0; second < 61; second++) await page.clock.runFor(1000);
  await expect(entries(page).first()).toContainText('Pending');
  await expect(shown(page, 'Offline')).toBeVisible();

  // The page's clock stands still while a request that the link carries is on its way.
  silent = false;
  const travelling = [];
  page.on('request', (request) => travelling.push(request.response()));
  for (let second = 0; second < 30; second++) {
    await page.clock.runFor(1000);
    await Promise.all(travelling);
  }
  await expect(entries(page).first()).toContainText('Synced');
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('field case 8: a refused entry says why, stays editable and blocks nothing', async ({
  page,
  grower,
}) => {
  await openWithEntry(page, grower);
  const refusal = { status: 400, json: { code: 'invalid', message: 'The product is unknown.' } };
  await page.route('**/interventions/*', (route) => route.fulfill(refusal), { times: 1 });
  await logEntry(page, 'Treatment', { Product: 'Mystery' });
  await logEntry(page, 'Watering', { Quantity: '5' });
  await expect(entries(page)).toContainText([/Synced/, /Failed/, /Synced/]);
  await tap(page, 'Review');
  await expect(shown(page, /The product is unknown/)).toBeVisible();
  await tap(page, 'Edit');
  await field(page, 'Product').fill('Nettle tea');
  await tap(page, 'Save');
  await expect(shown(page, 'Everything is synced')).toBeVisible();
});

test('a refused change is sent again from the Sync screen', async ({ page, grower }) => {
  await openWithEntry(page, grower);
  const refusal = { status: 403, json: { code: 'forbidden', message: 'Not just now.' } };
  await page.route('**/interventions/*', (route) => route.fulfill(refusal), { times: 1 });
  await logEntry(page, 'Watering', { Quantity: '5' });
  await tap(page, 'Review');
  await expect(shown(page, /Not just now/)).toBeVisible();
  await tap(page, 'Try again');
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect((await grower.call('GET', '/interventions')).items).toHaveLength(2);
});

test('field case 10: an ended session asks for sign-in, and nothing fails', async ({ page, grower }) => {
  const verified = page.waitForResponse('**/auth/verify');
  await openWithEntry(page, grower);
  const { token } = await (await verified).json();
  await fetch(`${grower.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });
  await logEntry(page, 'Watering', { Quantity: '5' });
  await expect(shown(page, 'Sign in again to sync')).toBeVisible();
  await page.reload();
  await expect(entries(page)).toContainText([/Pending/, /Synced/]);
  await tap(page, 'Sign in');
  await tap(page, 'Send me a code');
  await field(page, 'Code').fill('000000');
  await tap(page, 'Sign in');
  await expect(entries(page).first()).toContainText('Synced');
});

test('a photo attached offline shows at once, then upright and without its location on a second device', async ({
  page,
  context,
  grower,
  newPhone,
}) => {
  await openWithEntry(page, grower);
  await context.setOffline(true);
  await fillEntry(page, 'Harvest', { Quantity: '2' });
  await attach(page, 'notes.jpg', 'image/jpeg', Buffer.from('not a picture'));
  await expect(shown(page, /That file is not a picture/)).toBeVisible();
  // From disk: Playwright takes many seconds to pass so large a buffer into the page.
  const huge = test.info().outputPath('huge.jpg');
  await writeFile(huge, Buffer.alloc(41e6));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Library')]);
  await chooser.setFiles(huge);
  await expect(shown(page, /over 40 MB/)).toBeVisible();
  const sideways = sharp({ create: { width: 3200, height: 2000, channels: 3, background: 'tomato' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 6/1 0/1' } })
    .withMetadata({ orientation: 6 });
  await attach(page, 'crop.jpg', 'image/jpeg', await sideways.jpeg().toBuffer());
  await expect(button(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalHeight', 1600);
  await tap(page, 'Save');
  await context.setOffline(false);
  await expect(shown(page, 'Everything is synced')).toBeVisible();

  const other = await newPhone();
  await signIn(other, grower);
  await entries(other).first().click();
  await tap(other, 'Photo 1 of 1');
  await expect(other.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1000);
  const [{ photoKeys }] = (await grower.call('GET', '/interventions')).items;
  const stored = await fetch(`${grower.url}/media/${photoKeys[0]}`, {
    headers: { authorization: `Bearer ${grower.token}` },
  });
  expect((await sharp(await stored.arrayBuffer()).metadata()).exif).toBeUndefined();
});
