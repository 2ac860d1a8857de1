import { expect } from '@playwright/test';
import { test } from '../support/forecasts';
import { button, openTab, shown, signIn, tap } from '../support/steps';

const FROST = { temperature_2m: { 29: -3 } };
const weatherCalls = /\/(weather|recommendations)/;

async function openWeather(page, grower, ...plots) {
  await grower.save('plots', ...plots);
  await signIn(page, grower);
  await openTab(page, 'Weather');
}

test('a calm plot says so, and leads to the plot with heavy rain, whose advice becomes a task', async ({
  page,
  grower,
  forecasts,
}) => {
  const wet = forecasts.plotWith({ precipitation: { 40: 14 } }, { name: 'River field' });
  await openWeather(page, grower, forecasts.plotWith({}), wet);
  await expect(shown(page, /No frost or heavy rain/)).toBeVisible();
  await tap(page, /Heavy rain tomorrow/);
  await expect(page.getByTestId('warning-heavy_rain')).toContainText('Up to 14 mm/h');

  await page.getByTestId('recommendation').first().getByRole('button', { name: 'Make it a task' }).click();
  await expect(button(page, 'In your planner')).toBeVisible();
  await expect
    .poll(async () => (await grower.call('GET', '/tasks')).items)
    .toMatchObject([{ plotId: wet.id, fromRecommendation: true }]);
});

test('unknown hours and a failing source never read as no frost', async ({ page, grower, forecasts }) => {
  const failing = forecasts.plotWith(undefined, { name: 'Orchard' });
  await openWeather(page, grower, forecasts.plotWith({ temperature_2m: null }), failing);
  await expect(shown(page, 'Frost cannot be ruled out')).toBeVisible();
  await tap(page, /^Place:/);
  await page.getByRole('dialog').getByRole('button', { name: 'Orchard' }).click();
  await expect(shown(page, /forecast server is not answering/)).toBeVisible();
  await expect(shown(page, /No frost|Sample/)).toHaveCount(0);
});

test('with no answer, the kept forecast shows its age, a dismissal waits, and a past warning goes', async ({
  page,
  context,
  grower,
  forecasts,
}) => {
  await openWeather(page, grower, forecasts.plotWith(FROST));
  await expect(page.getByTestId('recommendation')).toHaveCount(1);
  await expect(page.getByTestId('warning-frost')).toBeVisible();
  async function reopenAfter(hours) {
    await page.clock.setSystemTime(Date.now() + hours * 3_600_000);
    await page.reload();
    await openTab(page, 'Weather');
  }

  await context.route(weatherCalls, (route) => route.abort());
  await reopenAfter(2);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toContainText('Updated 2 hours ago');
  await expect(page.getByTestId('warning-frost')).toBeVisible();
  await tap(page, 'Dismiss');
  await expect(page.getByTestId('recommendation')).toHaveCount(0);

  await reopenAfter(31);
  await expect(page.getByTestId('current-weather')).toBeVisible();
  await expect(page.getByTestId('warning-frost')).toHaveCount(0);

  await context.unroute(weatherCalls);
  await reopenAfter(0);
  await expect.poll(async () => (await grower.call('GET', '/recommendations')).items).toEqual([]);
});
