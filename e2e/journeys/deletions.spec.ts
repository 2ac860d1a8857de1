import { aCrop, anEntry, aPlot } from '../../packages/domain/test/builders';
import { comeBack } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { button, entries, field, openTab, openTile, shown, signIn, tap } from '../support/steps';

async function deletePlot(page, name) {
  await openTab(page, 'Plots');
  await tap(page, new RegExp(`^${name}`));
  await tap(page, 'Edit plot');
  await tap(page, 'Delete plot');
  await tap(page, 'Delete');
  await expect(shown(page, 'Plot deleted')).toBeVisible();
  await openTab(page, 'Journal');
}

async function reconnect(page) {
  await page.context().setOffline(false);
  await expect(button(page, /Hello/)).toContainText(/Everything is synced|Something needs your review/);
}

/** Offline, one phone deletes the North bed and the other harvests it. They then sync, `first` first. */
async function strandHarvest({ page: deleter, grower, newPhone }, first) {
  const [north, south] = [aPlot({ name: 'North bed' }), aPlot({ name: 'South bed' })];
  await grower.save('plots', north, south);
  await grower.save('interventions', anEntry({ plotId: north.id, type: 'harvest', quantity: 3, unit: 'kg' }));
  const harvester = await newPhone();
  for (const phone of [deleter, harvester]) {
    await signIn(phone, grower);
    await expect(entries(phone)).toContainText([/Synced/]);
    await phone.context().setOffline(true);
  }
  await deletePlot(deleter, 'North bed');
  await tap(harvester, 'Log again');
  await field(harvester, 'Quantity').fill('12');
  await tap(harvester, 'Save');
  await expect(entries(harvester)).toHaveCount(2);

  const order = first === 'deletion' ? [deleter, harvester] : [harvester, deleter];
  for (const phone of order) await reconnect(phone);
  await comeBack(order[0]);
  for (const phone of order) {
    await expect(shown(phone, '1 change needs you')).toBeVisible();
    await expect(shown(phone, 'Something needs your review')).toBeVisible();
    await tap(phone, 'Review');
    await expect(shown(phone, /^Harvest · 12 kg/)).toBeVisible();
    await expect(shown(phone, 'Everything is synced')).toBeHidden();
  }
  await expect(shown(deleter, /^You deleted this plot/)).toBeVisible();
  await expect(shown(harvester, /^This plot was deleted on another device/)).toBeVisible();
  return { deleter, harvester };
}

/** `phones` starts with the one that mended it. */
async function expectMended(phones, journal) {
  for (const phone of phones) {
    await comeBack(phone);
    await expect(shown(phone, 'Everything is synced')).toBeVisible();
    await tap(phone, 'Back');
    await expect(entries(phone)).toContainText(journal);
    await expect(entries(phone)).toHaveCount(journal.length);
  }
}

test('a harvest on a plot deleted first is told on both phones, and moves to another plot', async ({
  page,
  grower,
  newPhone,
}) => {
  const { deleter, harvester } = await strandHarvest({ page, grower, newPhone }, 'deletion');
  await harvester.reload();
  await tap(harvester, 'Review');
  await tap(harvester, 'Move the work');
  await tap(harvester, 'South bed');
  await expect(shown(harvester, 'Moved to South bed')).toBeVisible();
  await expectMended([harvester, deleter], [/12 kg.*South bed/]);
});

test('a plot deleted after an unseen harvest is told on both phones, and is restored', async ({
  page,
  grower,
  newPhone,
}) => {
  const { deleter, harvester } = await strandHarvest({ page, grower, newPhone }, 'harvest');
  await tap(deleter, 'Restore the plot');
  await expect(shown(deleter, 'Restored')).toBeVisible();
  await expectMended([deleter, harvester], [/12 kg.*North bed/, /3 kg.*North bed/]);
});

test('work logged on a crop that was deleted elsewhere is told, and the crop is restored', async ({
  page,
  context,
  grower,
}) => {
  const plot = aPlot();
  const crop = aCrop({ plotId: plot.id, species: 'leek' });
  await grower.save('plots', plot);
  await grower.save('crops', crop);
  await grower.save('interventions', anEntry({ plotId: plot.id, cropIds: [crop.id] }));
  await signIn(page, grower);
  await expect(entries(page)).toContainText([/Leek/]);
  await context.setOffline(true);
  await grower.save('crops', { ...crop, deleted: true, updatedAt: new Date().toISOString() });
  await tap(page, 'Log again');
  await tap(page, 'Save');
  await expect(entries(page)).toHaveCount(2);
  await context.setOffline(false);
  await tap(page, 'Review');
  await expect(shown(page, /^This crop was deleted on another device/)).toBeVisible();
  await tap(page, 'Restore the crop');
  await expectMended([page], [/Leek/, /Leek/]);
});

test('Recently deleted restores a plot with its work, a crop and an entry', async ({ page, grower }) => {
  const [north, south] = [aPlot({ name: 'North bed' }), aPlot({ name: 'South bed' })];
  await grower.save('plots', north, south);
  await grower.save('crops', aCrop({ plotId: south.id, species: 'leek', deleted: true }));
  await grower.save(
    'interventions',
    anEntry({ plotId: north.id, quantity: 11 }),
    anEntry({ plotId: south.id, quantity: 22 }),
  );
  await signIn(page, grower);
  await entries(page).filter({ hasText: '22 l' }).click();
  await tap(page, 'Delete entry');
  await expect(shown(page, 'Entry deleted')).toBeVisible();
  await deletePlot(page, 'North bed');
  await page.reload();
  await expect(shown(page, /^No entries yet/)).toBeVisible();

  await openTile(page, 'Recently deleted');
  const cards = page.getByTestId('deleted');
  await expect(cards).toContainText([/North bed.*30 days left/, /22 l/, /Leek/]);
  for (const left of [2, 1, 0]) {
    await button(page, 'Restore').first().click();
    await expect(cards).toHaveCount(left);
  }
  await tap(page, 'Back');
  await openTab(page, 'Journal');
  await expect(entries(page)).toHaveCount(2);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect((await grower.call('GET', '/crops')).items).toMatchObject([{ species: 'leek', deleted: false }]);
});

test('Delete and Undo keep the edit that came in while the form was open', async ({ page, grower }) => {
  const plot = aPlot();
  const entry = anEntry({ plotId: plot.id, quantity: 210 });
  await grower.save('plots', plot);
  await grower.save('interventions', entry);
  await signIn(page, grower);
  await entries(page).first().click();
  await expect(field(page, 'Quantity')).toHaveValue('210');
  await grower.save('interventions', { ...entry, quantity: 333, updatedAt: new Date().toISOString() });
  await comeBack(page);
  await expect(page.getByTestId('entry')).toContainText('333 l');

  await tap(page, 'Delete entry');
  await tap(page, 'Undo');
  await expect(entries(page)).toContainText([/333 l.*Synced/]);
  expect((await grower.call('GET', '/interventions')).items).toMatchObject([{ quantity: 333 }]);
});
