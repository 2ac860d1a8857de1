import { anEntry, aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { button, enterCode, entries, field, logEntry, openTile, shown, signIn, tap } from '../support/steps';

/** How often the browser's stores name the account. Some keys escape the @. */
async function keysOf(page, email) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins).split(email.split('@')[0]).length - 1;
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
    await expect(field(phone, 'E-mail')).toBeVisible();
    await expect.poll(() => keysOf(phone, grower.email)).toBe(0);
  }
  await enterCode(second, grower.email);
  await expect(button(second, 'Continue')).toBeVisible();
  await expect(grower.call('GET', '/me')).rejects.toThrow('account_deleted');
});
