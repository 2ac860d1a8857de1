import { randomUUID } from 'node:crypto';
import { aCrop, anEntry, aPlot } from '../../packages/domain/test/builders';
import { comeBack } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { test as withForecasts } from '../support/forecasts';
import { button, entries, field, fillEntry, pick, shown, signIn, tap, unfoldEntry } from '../support/steps';

const topOf = async (locator) => (await locator.boundingBox()).y;
const bottomOf = (locator) => locator.boundingBox().then(({ y, height }) => y + height);

withForecasts(
  'five entries fit under both warnings, and "+" leaves the last one clear',
  async ({ page, grower, forecasts }) => {
    const plot = forecasts.plotWith({ temperature_2m: { 50: -3 }, precipitation: { 40: 12 } });
    const crop = aCrop({ plotId: plot.id });
    const onDay = (day) =>
      anEntry({ plotId: plot.id, cropIds: [crop.id], costEur: 3, at: `2026-05-0${day}T08:00:00.000Z` });
    await grower.save('plots', plot);
    await grower.save('crops', crop);
    // Each has a day's heading of its own, which is the worst case.
    await grower.save('interventions', ...[1, 2, 3, 4, 5, 6, 7].map(onDay));
    await signIn(page, grower);
    for (const kind of ['frost', 'heavy_rain'])
      await expect(page.getByTestId(`strip-${kind}`)).toBeInViewport();
    expect(await bottomOf(entries(page).nth(4))).toBeLessThanOrEqual(await topOf(page.getByRole('tablist')));

    await entries(page).first().hover();
    await page.mouse.wheel(0, 2000);
    const plus = await topOf(button(page, 'Log intervention'));
    await expect.poll(() => bottomOf(entries(page).last())).toBeLessThanOrEqual(plus);
  },
);

test("a job is one card, a block's filter shows its share, and a deleted plot leaves the filter", async ({
  page,
  grower,
}) => {
  const plots = ['North', 'North', 'South'].map((block, index) => aPlot({ name: `Bed ${index + 1}`, block }));
  const jobId = randomUUID();
  await grower.save('plots', ...plots);
  await grower.save('interventions', ...plots.map(({ id }) => anEntry({ plotId: id, jobId, costEur: 1 })));
  await signIn(page, grower);
  await expect(entries(page)).toContainText([/Watering · 600 l.*Bed 1, Bed 2, Bed 3.*Synced.*€3.00/]);
  await expect(page.getByTestId('day').getByRole('img')).toHaveAccessibleName('600 l of water');

  await tap(page, 'Search and filter');
  await tap(page, 'Plot');
  await tap(page, /^South/);
  await expect(entries(page)).toContainText([/Watering · 200 l.*Bed 3.*Share of a job on 3 plots.*€1.00/]);
  await expect(page.getByTestId('day')).toContainText(/200 l.*€1.00/);

  await grower.save('plots', { ...plots[2], deleted: true, updatedAt: new Date().toISOString() });
  await comeBack(page);
  await expect(entries(page)).toContainText([/Watering · 400 l/]);
  await expect(button(page, 'Plot')).toBeVisible();
});

test('an empty logbook leads to a first entry, past toasts that cover nothing', async ({ page, grower }) => {
  await signIn(page, grower);
  await expect(shown(page, 'No entries yet — log your first sowing.')).toBeVisible();
  await tap(page, /^Add your first plot/);
  await expect(field(page, 'Name')).toBeVisible();
  await tap(page, 'Back');
  await grower.save('plots', aPlot());
  await comeBack(page);
  await tap(page, /^Say what grows there/);
  await pick(page, 'Species', 'Tomato');
  await tap(page, 'Save');
  await tap(page, /^Log your first entry/);
  await tap(page, 'Back');

  const toast = page.getByTestId('toast');
  await fillEntry(page, 'Harvest');
  await tap(page, 'Save');
  await expect(toast).toContainText('Check the fields');
  expect(await bottomOf(toast)).toBeLessThanOrEqual(await topOf(button(page, 'Save')));
  await field(page, 'Quantity').fill('4');
  await unfoldEntry(page);
  await page.getByLabel('Date', { exact: true }).fill('2026-04-12');
  await expect(shown(page, '12 Apr 2026')).toBeVisible();
  expect(await toast.count()).toBe(0);
});
