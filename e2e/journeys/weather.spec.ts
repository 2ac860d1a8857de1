import { expect } from '@playwright/test';
import { openWeather, reopenOffline, test } from '../support/forecasts';
import { button, openTab, openTile, shown, signIn, tap } from '../support/steps';

const FROST = { temperature_2m: { 29: -3 } };
const HOUR = 3_600_000;
const strip = (page, kind) => page.getByTestId(`strip-${kind}`).filter({ visible: true });

async function choosePlace(page, name) {
  await tap(page, /^Place:/);
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Changes what the server answers on its way to the phone. */
function rewrite(page, path, change) {
  return page.route(
    (url) => url.pathname === path,
    async (route) => route.fulfill({ json: change(await (await route.fetch()).json()) }),
  );
}
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a calm plot says so, and leads to the plot with heavy rain, whose advice becomes a task', async ({
  page,
  grower,
  forecasts,
}) => {
  const wet = forecasts.plotWith({ precipitation: { 40: 14 } }, { name: 'River field' });
  await openWeather(page, grower, forecasts.plotWith({}), wet);
  await expect(shown(page, /^North bed: no frost or heavy rain/)).toBeVisible();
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
  await choosePlace(page, 'Orchard');
  await expect(shown(page, /forecast server is not answering/)).toBeVisible();
  await expect(shown(page, /a plot has no forecast/)).toBeVisible();
  await expect(shown(page, /no frost|Sample|Nothing to act on/)).toHaveCount(0);
});

test('a night is told by its lowest hour, and later ones are counted as nights', async ({
  page,
  grower,
  forecasts,
}) => {
  const temperature_2m = { 46: -0.2, 47: 0.1, 53: -6, 70: -1, 73: -1, 77: -3, 101: -8 };
  await openWeather(page, grower, forecasts.plotWith({ temperature_2m }));
  const warning = page.getByTestId('warning-frost');
  await expect(warning).toContainText(/^\W*Frost \w+day night into \w+day/);
  await expect(warning).toContainText('Down to −6 °C');
  await expect(warning).toContainText('2 more nights, down to −8 °C');
});

test('the Journal has one strip, with each plot’s own figure, and a tap leads to the worst', async ({
  page,
  grower,
  forecasts,
}) => {
  await grower.save(
    'plots',
    forecasts.plotWith({ temperature_2m: { 47: -0.4 }, precipitation: { 40: 11 } }, { name: 'Coast' }),
    forecasts.plotWith({ temperature_2m: { 50: -7 }, precipitation: { 42: 19 } }, { name: 'Hill' }),
  );
  await signIn(page, grower);
  await expect(strip(page, 'frost')).toContainText('−7 °C at Hill and −0.4 °C at Coast');
  await expect(strip(page, 'heavy_rain')).toContainText('19 mm/h at Hill and 11 mm/h at Coast');
  expect((await page.getByTestId('warning-strip').boundingBox()).height).toBeLessThan(90);

  await strip(page, 'frost').click();
  await expect(page.getByTestId('bed-not-at-risk')).toHaveText([/Hill.*−7/, /Coast.*−0.4/]);
  await tap(page, /at Coast/);
  await expect(button(page, /^Place: Coast/)).toBeVisible();
  await openTab(page, 'Journal');
  await strip(page, 'heavy_rain').click();
  await expect(button(page, /^Place: Hill/)).toBeVisible();
});

test('an old forecast gives no all-clear, and says its age where it warns', async ({
  page,
  grower,
  forecasts,
}) => {
  await rewrite(page, '/weather', (weather) => ({
    ...weather,
    fetchedAt: new Date(Date.now() - 73 * HOUR).toISOString(),
  }));
  await rewrite(page, '/recommendations', () => ({ items: [], next: null }));
  await openWeather(page, grower, forecasts.plotWith({}), forecasts.plotWith(FROST, { name: 'Orchard' }));
  await expect(shown(page, /came 3 days ago, so frost and heavy rain cannot be ruled out/)).toBeVisible();
  await expect(shown(page, /a forecast is old/)).toBeVisible();
  await expect(shown(page, /no frost or heavy rain|Nothing to act on/)).toHaveCount(0);
  await expect(strip(page, 'frost')).toContainText('From a forecast 3 days old.');
  await strip(page, 'frost').click();
  await expect(shown(page, 'Frost cannot be ruled out at North bed')).toBeVisible();
});

test('snow is called snow, and is no rain', async ({ page, grower, forecasts }) => {
  await openWeather(
    page,
    grower,
    forecasts.plotWith({ temperature_2m: -4, precipitation: 11, weather_code: 75 }),
  );
  await expect(page.getByTestId('current-weather')).toContainText(/\d\smm\/hSnow, as water/);
  await expect(button(page, /rain 0\smm, snow 264\smm as water/).first()).toBeVisible();
  await expect(page.getByTestId('recommendation')).toHaveText([/Frost/]);
  await expect(shown(page, /Heavy rain|Skip watering/)).toHaveCount(0);
});

test('under glass, heavy rain is no warning, and no all-clear for rain', async ({
  page,
  grower,
  forecasts,
}) => {
  await openWeather(
    page,
    grower,
    forecasts.plotWith({ precipitation: { 40: 14 } }, { name: 'Tunnel', type: 'greenhouse' }),
  );
  await expect(shown(page, 'Tunnel: no frost in the next 48 hours')).toBeVisible();
  await expect(shown(page, /^Nothing to act on/)).toBeVisible();
  await expect(page.getByTestId(/(warning|strip)-heavy_rain/)).toHaveCount(0);
});

test('a forecast says which height it is for, or that it is for none', async ({
  page,
  grower,
  forecasts,
}) => {
  await openWeather(
    page,
    grower,
    forecasts.plotWith({ elevation: 412 }),
    forecasts.plotWith({ elevation: null }, { name: 'Orchard' }),
  );
  await expect(shown(page, 'For 412 m above sea level')).toBeVisible();
  await choosePlace(page, 'Orchard');
  await expect(shown(page, /^Not corrected for height/)).toBeVisible();
});

test('a phone that has yet to reach the forecast’s first hour sees no gaps', async ({
  page,
  grower,
  forecasts,
}) => {
  await rewrite(page, '/weather', (weather) => ({ ...weather, hours: weather.hours.slice(1) }));
  await openWeather(page, grower, forecasts.plotWith({}));
  await expect(shown(page, /^North bed: no frost or heavy rain/)).toBeVisible();
});

for (const days of [365, -365])
  test(`a phone whose clock is ${days} days out keeps its frost, offline too`, async ({
    page,
    grower,
    forecasts,
  }) => {
    await page.clock.setSystemTime(Date.now() + days * 24 * HOUR);
    await openWeather(page, grower, forecasts.plotWith(FROST));
    await expect(page.getByTestId('recommendation')).toHaveCount(1);
    await expect(page.getByTestId('warning-frost')).toContainText('Down to −3 °C');
    await reopenOffline(page);
    await expect(strip(page, 'frost')).toHaveText(
      /^\W*Frost (tonight|\w+ night into \w+)−3\s°C at North bed\W*$/,
    );
  });

test('a later server’s rules, warnings, skies and fields spoil nothing that this app knows', async ({
  page,
  grower,
  forecasts,
}) => {
  await rewrite(page, '/weather', (weather) => ({
    ...weather,
    pollen: 3,
    current: { ...weather.current, sky: 'hail' },
    warnings: [{ kind: 'gale', knots: 50 }, ...weather.warnings],
  }));
  await rewrite(page, '/recommendations', ({ items }) => ({
    next: null,
    items: items.flatMap((item) => [
      { ...item, urgency: 2 },
      { ...item, id: 'new', rule: 'stake', kind: 'wind' },
    ]),
  }));
  await openWeather(page, grower, forecasts.plotWith(FROST));
  await expect(page.getByTestId('warning-frost')).toContainText('Down to −3 °C');
  await expect(page.getByTestId('recommendation').first()).toContainText('Frost');
  await expect(shown(page, 'Offline')).toHaveCount(0);
});

test('with no answer, the kept forecast shows its age, a dismissal waits, and a past warning goes', async ({
  page,
  grower,
  forecasts,
}) => {
  await openWeather(page, grower, forecasts.plotWith(FROST));
  await expect(page.getByTestId('recommendation')).toHaveCount(1);
  await expect(page.getByTestId('warning-frost')).toBeVisible();
  async function reopenAfter(hours) {
    await page.clock.setSystemTime(Date.now() + hours * HOUR);
    await reopenOffline(page);
    await openTab(page, 'Weather');
  }

  await reopenAfter(2);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toContainText('Updated 2 hours ago');
  await expect(page.getByTestId('warning-frost')).toBeVisible();
  await tap(page, 'Dismiss');
  await expect(page.getByTestId('recommendation')).toHaveCount(0);

  await reopenAfter(31);
  await expect(page.getByTestId('current-weather')).toBeVisible();
  await expect(page.getByTestId('warning-frost')).toHaveCount(0);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await grower.call('GET', '/recommendations')).items).toEqual([]);
});

test('alerts by e-mail are off until chosen in Profile', async ({ page, grower }) => {
  await signIn(page, grower);
  await openTile(page, 'Profile');
  const byMail = page.getByRole('switch', { name: 'Alerts by e-mail' });
  await expect(byMail).not.toBeChecked();
  await byMail.click();
  await expect.poll(() => grower.call('GET', '/me')).toMatchObject({ alertsByMail: true });
});
