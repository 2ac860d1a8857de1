import { aCrop, anEntry, aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { newEmail } from '../support/growers';
import {
  button,
  entries,
  field,
  fillEntry,
  logEntry,
  onboard,
  openTab,
  shown,
  signIn,
  tap,
} from '../support/steps';

test('check 1: a new account sees the empty Journal and a "+" button', async ({ page, server }) => {
  await onboard(page, server.url, newEmail());
  await tap(page, 'Skip for now');
  await expect(shown(page, 'No entries yet — log your first sowing.')).toBeVisible();
  await expect(button(page, 'Log intervention')).toHaveText('+');
});

test('check 2: 200 l on 100 m² tops the Journal and shows as 2 l/m²', async ({ page, server }) => {
  await onboard(page, server.url, newEmail());
  await field(page, 'Name').fill('North bed');
  await field(page, 'Area').fill('100');
  await field(page, 'Latitude, longitude').fill('48.11, -1.68');
  await tap(page, 'Save');
  await logEntry(page, 'Upkeep', { Labour: '20' });
  await logEntry(page, 'Watering', { Quantity: '200', Cost: '3 €' });
  await expect(entries(page).first()).toContainText(/Watering · 200 l.*North bed.*€3\.00/);
  await openTab(page, 'Insights');
  await expect(shown(page, '2 l/m²').first()).toBeVisible();
});

test('check 3: a harvest logged offline is pending, then syncs', async ({
  page,
  context,
  grower,
  newPhone,
}) => {
  const plot = aPlot();
  await grower.save('plots', plot);
  await grower.save('crops', aCrop({ plotId: plot.id }));
  await grower.save('interventions', anEntry({ plotId: plot.id }));
  await signIn(page, grower);
  await expect(shown(page, 'Everything is synced')).toBeVisible();

  await context.setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await logEntry(page, 'Harvest', { Quantity: '5' });
  await expect(entries(page).first()).toContainText(/Harvest · 5 kg.*Tomato.*Pending/);
  expect((await grower.call('GET', '/interventions')).items).toHaveLength(1);

  await context.setOffline(false);
  await expect(entries(page).first()).toContainText('Synced', { timeout: 30_000 });
  const second = await newPhone();
  await signIn(second, grower);
  await expect(entries(second).first()).toContainText('Harvest · 5 kg');
});

test('check 4: a harvest without kg gets a field error and is not saved', async ({ page, grower }) => {
  await grower.save('plots', aPlot());
  await signIn(page, grower);
  await expect(shown(page, 'No entries yet — log your first sowing.')).toBeVisible();
  await fillEntry(page, 'Harvest', { Notes: 'First picking' });
  await tap(page, 'Save');
  await expect(shown(page, 'A harvest needs its weight in kg.')).toBeVisible();
  await expect(field(page, 'Notes')).toHaveValue('First picking');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(shown(page, 'No entries yet — log your first sowing.')).toBeVisible();
  expect((await grower.call('GET', '/interventions')).items).toEqual([]);
});
