import { anEntry, aPlot } from '../../packages/domain/test/builders';
import { attachPhoto, storedText } from '../support/devices';
import { expect, test } from '../support/fixtures';
import {
  button,
  enterCode,
  entries,
  field,
  fillEntry,
  logEntry,
  openTile,
  shown,
  signIn,
  tap,
} from '../support/steps';

/** How often the browser's stores name the account. Some keys escape the @. */
async function keysOf(page, email) {
  return (await storedText(page)).split(email.split('@')[0]).length - 1;
}

test('signing out warns of pending changes, which are sent after the next sign-in', async ({
  page,
  context,
  grower,
}) => {
  await grower.save('plots', aPlot());
  await signIn(page, grower);
  await logEntry(page, 'Watering', { Quantity: '10' });
  const stored = async () => (await grower.call('GET', '/interventions')).items.length;
  await expect.poll(stored).toBe(1);

  await context.setOffline(true);
  await logEntry(page, 'Harvest', { Quantity: '5' });
  await openTile(page, 'Profile');
  await tap(page, /^Sign out/);
  await expect(page.getByRole('alertdialog')).toContainText('1 change has not synced');
  await tap(page, 'Sign out anyway');
  await expect(field(page, 'E-mail')).toBeVisible();

  await context.setOffline(false);
  expect(await stored()).toBe(1);
  await enterCode(page, grower.email);
  await expect(entries(page)).toHaveCount(2);
  await expect.poll(stored).toBe(2);
});

test('signing out leaves on the device only what the server lacks', async ({ page, grower }) => {
  await grower.save('plots', aPlot({ soilNotes: 'Synced soil' }));
  await signIn(page, grower);
  const photosHeld = () =>
    page.evaluate(async () => {
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const photos = await done(indexedDB.open('photos'));
      return done(photos.transaction('photos').objectStore('photos').count());
    });
  const fillWithPhoto = async (Notes) => {
    await fillEntry(page, 'Harvest', { Quantity: '5', Notes });
    await attachPhoto(page);
  };
  await fillWithPhoto('Synced note');
  await tap(page, 'Save');
  await expect(entries(page)).toContainText([/Synced/]);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('|cache|');
  await fillWithPhoto('Pending note');
  await page.route(/\/(sync|interventions|media)\b/, (route) => route.abort());
  await tap(page, 'Save');
  await expect(entries(page)).toHaveCount(2);
  await fillWithPhoto('Draft note');
  await expect.poll(() => storedText(page)).toContain('Draft note');
  await page.reload();
  expect(await photosHeld()).toBe(3);

  await openTile(page, 'Profile');
  await tap(page, /^Sign out/);
  await tap(page, 'Sign out anyway');
  await expect.poll(photosHeld).toBe(2);
  const left = await storedText(page);
  expect(left).not.toMatch(/Synced soil|Synced note|\|cache\|/);
  for (const text of ['Pending note', 'Draft note']) expect(left).toContain(text);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.unrouteAll();
  await enterCode(page, grower.email);
  await expect(entries(page)).toContainText([/Pending note.*Synced/, /Synced note/]);
  await expect(button(entries(page).first(), 'Photo 1 of 1')).toBeVisible();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await tap(page, 'Continue');
  await expect(field(page, 'Notes')).toHaveValue('Draft note');
  await expect(button(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('a tap that throws is told, and the form keeps what was typed', async ({ page, grower, faults }) => {
  await grower.save('plots', aPlot());
  await signIn(page, grower);
  await fillEntry(page, 'Watering', { Quantity: '10' });
  await page.evaluate(() => {
    addEventListener('click', () => Promise.reject(new Error('Out of string')), {
      once: true,
      capture: true,
    });
  });
  await field(page, 'Cost').click();
  await expect(shown(page, 'That did not work. Cause: Out of string')).toBeVisible();
  await expect(field(page, 'Quantity')).toHaveValue('10');
  expect(faults.splice(0)).toEqual([expect.stringContaining('Out of string')]);
});

test('deleting the account wipes a second phone, and its queue cannot bring anything back', async ({
  page,
  newPhone,
  grower,
}) => {
  const plot = aPlot();
  await grower.save('plots', plot);
  await grower.save('interventions', anEntry({ plotId: plot.id }));
  const second = await newPhone();
  await signIn(second, grower);
  await expect(entries(second)).toHaveCount(1);
  await second.context().setOffline(true);
  await logEntry(second, 'Harvest', { Quantity: '5' });

  await signIn(page, grower);
  await expect.poll(() => keysOf(page, grower.email)).toBeGreaterThan(0);
  await openTile(page, 'Profile');
  await tap(page, 'Delete account');
  await tap(page, 'Delete everything');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();

  await second.context().setOffline(false);
  for (const phone of [page, second]) {
    await expect(shown(phone, 'Your account has been deleted')).toBeVisible();
    await expect.poll(() => keysOf(phone, grower.email)).toBe(0);
  }
  await enterCode(second, grower.email);
  await expect(button(second, 'Continue')).toBeVisible();
  await expect(grower.call('GET', '/me')).rejects.toThrow('account_deleted');
});
