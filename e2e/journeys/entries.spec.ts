import { aCrop, anEntry, aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import {
  button,
  choose,
  choosePlots,
  chooseUnit,
  entries,
  field,
  fillEntry,
  logEntry,
  openTab,
  pick,
  shown,
  signIn,
  tap,
  tickPlots,
  unfoldEntry,
} from '../support/steps';

async function openFarm(page, grower) {
  const [north, south] = [aPlot({ areaM2: 60 }), aPlot({ name: 'South bed', areaM2: 40 })];
  const [tomato, epiaire] = [aCrop({ plotId: north.id }), aCrop({ plotId: south.id, species: 'Épiaire' })];
  await grower.save('plots', north, south);
  await grower.save('crops', tomato, epiaire);
  await grower.save(
    'interventions',
    anEntry({
      plotId: north.id,
      cropIds: [tomato.id],
      type: 'fertilising',
      quantity: 10,
      costEur: 8,
      product: 'Compost',
      at: '2026-05-02T08:00:00Z',
    }),
    anEntry({ plotId: south.id, cropIds: [epiaire.id], costEur: 3 }),
  );
  await signIn(page, grower);
  await expect(entries(page)).toHaveCount(2);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
}

test('"Log again" takes two taps, and a delete can be undone', async ({ page, grower }) => {
  await openFarm(page, grower);
  await button(page, 'Log again').last().click();
  await tap(page, 'Save');
  await expect(entries(page).first()).toContainText(/Watering · 200 l.*Épiaire · South bed.*€3\.00/);
  await expect(shown(page, 'Today')).toBeVisible();

  await entries(page).first().click();
  await tap(page, 'Delete entry');
  await expect(entries(page)).toHaveCount(2);
  await tap(page, 'Undo');
  await expect(entries(page)).toHaveCount(3);
});

test('one form for two plots shares by area, at the last price', async ({ page, grower }) => {
  await openFarm(page, grower);
  await fillEntry(page, 'Fertilising', { Quantity: '2500' });
  await chooseUnit(page, 'g');
  await tickPlots(page, 'South bed');
  await tap(page, 'Compost');
  await tap(page, '€2.00 at the last price');
  await tap(page, 'Save');
  const shares = async () =>
    (await grower.call('GET', '/interventions')).items
      .filter(({ jobId }) => jobId)
      .sort((a, b) => b.quantity - a.quantity);
  await expect.poll(shares).toMatchObject([
    { quantity: 1.5, costEur: 1.2 },
    { quantity: 1, costEur: 0.8 },
  ]);
});

test('a form for two plots is shared as one post, which gives the whole quantity', async ({
  page,
  grower,
}) => {
  await openFarm(page, grower);
  await fillEntry(page, 'Watering', { Quantity: '500' });
  await tickPlots(page, 'South bed');
  await unfoldEntry(page);
  await page.getByRole('switch', { name: 'Share to feed' }).click();
  await tap(page, 'Save');
  await expect
    .poll(async () =>
      (await grower.call('GET', '/posts')).items.filter(({ authorId }) => authorId === grower.profile.id),
    )
    .toMatchObject([{ intervention: { type: 'watering', quantity: 500 } }]);
});

test('field case 16: with 10,000 entries the Journal mounts one window, and an edit is one small request', async ({
  page,
  grower,
}) => {
  const plot = aPlot();
  await grower.save('plots', plot);
  const at = (hours) => new Date(1.7e12 + hours * 3.6e6).toISOString();
  await grower.save(
    'interventions',
    ...Array.from({ length: 10_000 }, (_, row) =>
      anEntry({ plotId: plot.id, at: at(-row), quantity: (row % 999) + 1 }),
    ),
  );
  await signIn(page, grower);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  const mounted = page.getByTestId('entry');
  expect(await mounted.count()).toBeLessThanOrEqual(40);

  const sent = [];
  page.on('request', (request) => /\/(sync|interventions)/.test(request.url()) && sent.push(request));
  await entries(page).first().click();
  await field(page, 'Quantity').fill('111');
  await tap(page, 'Save');
  await expect(entries(page).first()).toContainText(/111 l.*Synced/);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(sent.filter((request) => request.method() === 'PUT')).toHaveLength(1);
  for (const request of sent)
    expect(request.postData().length + (await (await request.response()).text()).length).toBeLessThan(2000);

  await entries(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    const litres = parseInt((await mounted.last().innerText()).split('· ')[1]);
    expect(litres, 'rows scrolled past').toBeGreaterThan(300);
  }).toPass({ intervals: [100], timeout: 30_000 });
  expect(await mounted.count()).toBeLessThanOrEqual(60);

  // The list keeps its place under a form. Rows are still being mounted, so the form says which one was tapped.
  await mounted.nth(-8).click();
  const litres = await field(page, 'Quantity').inputValue();
  expect(Number(litres)).toBeGreaterThan(250);
  await tap(page, 'Back');
  await expect(shown(page, `Watering · ${litres} l`)).toBeInViewport();
});

test('search and filters show the cost of what they find', async ({ page, grower }) => {
  await openFarm(page, grower);
  await tap(page, 'Search and filter');
  await field(page, 'Search entries').fill('EPIAIRE');
  await expect(shown(page, '1 entry · €3.00')).toBeVisible();
  await tap(page, 'Clear');
  await tap(page, 'Type');
  await tap(page, 'Fertilising');
  await expect(shown(page, '1 entry · €8.00')).toBeVisible();
  await expect(entries(page)).toHaveCount(1);
});

test('a plot and a crop can be added without leaving the form', async ({ page, grower }) => {
  await signIn(page, grower);
  await fillEntry(page, 'Sowing', { Quantity: '120' });
  await tap(page, 'Add plot');
  await field(page, 'Name').fill('Tunnel');
  await field(page, 'Area').fill('7,5');
  await page.getByRole('application').click();
  await tap(page, 'Save');
  await choose(page, 'Upkeep');
  await tap(page, 'Add crop');
  await pick(page, 'Species', 'Leek');
  await tap(page, 'Save');
  await expect(page.getByRole('checkbox', { name: 'Leek' })).toBeChecked();
  await choose(page, 'Sowing');
  await pick(page, 'New crop', 'Carrot');
  await expect(shown(page, 'The ground is taken by Leek')).toBeVisible();
  await tap(page, 'Save');
  await expect(entries(page)).toContainText([/Sowing · 120 seeds.*Carrot · Tunnel/]);
});

test('a half-filled form survives the app being closed', async ({ page, grower }) => {
  await openFarm(page, grower);
  await fillEntry(page, 'Treatment', { Product: 'Nettle tea', Quantity: '1,2,3' });
  await tap(page, 'Save');
  await expect(shown(page, /commas or points are misplaced/)).toBeVisible();
  await page.reload();
  await tap(page, 'Continue');
  await expect(field(page, 'Product')).toHaveValue('Nettle tea');
  await field(page, 'Quantity').fill('1,2');
  await tap(page, 'Save');
  await expect(entries(page).first()).toContainText('Treatment · 1.2 l');
  await expect(button(page, 'Continue')).toBeHidden();
});

test('a full disk keeps the form open with a message', async ({ page, grower }) => {
  await openFarm(page, grower);
  await fillEntry(page, 'Watering', { Quantity: '50' });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await tap(page, 'Save');
  await expect(shown(page, /^Not saved/)).toBeVisible();
  await page.evaluate(() => window.freeSpace());
  await tap(page, 'Save');
  await expect(entries(page)).toHaveCount(3);
});

test('deleting a plot asks first, and takes its entries with it', async ({ page, grower }) => {
  await openFarm(page, grower);
  await openTab(page, 'Plots');
  await tap(page, /South bed/);
  await tap(page, 'Edit plot');
  await tap(page, 'Delete plot');
  await tap(page, 'Delete');
  await openTab(page, 'Journal');
  await expect(entries(page)).toHaveCount(1);
  await expect.poll(async () => (await grower.call('GET', '/crops')).items.length).toBe(1);
});

test('looking at another type or plot changes nothing in an entry', async ({ page, grower }) => {
  const [north, south] = [aPlot(), aPlot({ name: 'South bed' })];
  const leek = aCrop({ plotId: north.id, species: 'leek', status: 'finished' });
  const entry = anEntry({
    plotId: north.id,
    cropIds: [leek.id],
    type: 'sowing',
    quantity: 40,
    unit: 'plants',
  });
  await grower.save('plots', north, south);
  await grower.save('crops', leek, aCrop({ plotId: north.id }), aCrop({ plotId: south.id }));
  await grower.save('interventions', entry);
  await signIn(page, grower);
  await entries(page).first().click();
  for (const type of ['Harvest', 'Upkeep', 'Sowing']) await choose(page, type);
  for (const name of ['South bed', 'North bed']) await choosePlots(page, name);
  await field(page, 'Notes').fill('Puddled in');
  await tap(page, 'Save');
  await expect
    .poll(async () => (await grower.call('GET', '/interventions')).items)
    .toMatchObject([{ notes: 'Puddled in', quantity: 40, unit: 'plants', cropIds: [leek.id] }]);
});

test('"Log again" keeps the finished crop of a harvest, and asks for other work', async ({
  page,
  grower,
}) => {
  const plot = aPlot();
  const leek = aCrop({ plotId: plot.id, species: 'leek', status: 'finished' });
  const onLeek = (fields) => anEntry({ plotId: plot.id, cropIds: [leek.id], ...fields });
  await grower.save('plots', plot);
  await grower.save('crops', leek, aCrop({ plotId: plot.id }));
  await grower.save(
    'interventions',
    onLeek({ type: 'harvest', quantity: 3 }),
    onLeek({ at: '2026-04-01T08:00:00Z' }),
  );
  await signIn(page, grower);
  await expect(entries(page)).toHaveCount(2);
  await button(page, 'Log again').first().click();
  await tap(page, 'Save');
  await expect(entries(page).filter({ hasText: /Harvest · 3 kg.*Leek · North bed/ })).toHaveCount(2);

  await button(page, 'Log again').last().click();
  await tap(page, 'Save');
  await expect(shown(page, /^Choose .*crop/)).toBeVisible();
});

for (const [timezoneId, date, at] of [
  ['America/Los_Angeles', '2026-03-08', '2026-03-09T06:45:00.000Z'],
  ['Pacific/Auckland', '2026-04-05', '2026-04-05T11:45:00.000Z'],
  ['Europe/Paris', '2026-10-25', '2026-10-25T22:45:00.000Z'],
]) {
  test(`field case 4: 23:45 on a clock-change day in ${timezoneId} stays on that day`, async ({
    grower,
    newPhone,
  }) => {
    await grower.save('plots', aPlot());
    const page = await newPhone({ timezoneId });
    await signIn(page, grower);
    await expect(shown(page, 'Everything is synced')).toBeVisible();
    await logEntry(page, 'Watering', { Quantity: '10', Date: date, Time: '23:45' });
    await expect(shown(page, new RegExp(`^Sun ${Number(date.slice(8))} `))).toBeVisible();
    await expect(entries(page)).toContainText([/23:45.*Synced/]);
    expect((await grower.call('GET', '/interventions')).items).toMatchObject([{ at }]);
  });
}
