import { expect, test } from '@playwright/test';
import { UNCACHED_FORECASTS } from '../../apps/server/src/weather/forecasts';
import { startForecastServer } from '../../apps/server/test/forecastServer';
import { startTestServer } from '../../apps/server/test/server';
import { aPlot } from '../../packages/domain/test/builders';
import { aReply, hour } from '../../packages/domain/test/forecasts';
import { openWeather, thisWeek } from '../support/forecasts';
import { createGrower } from '../support/growers';
import { openTab } from '../support/steps';

// The server runs in this process, so that its clock can outlast a kept forecast.
test('a source that answers nulls, an old run or nothing leaves the frost on screen, with its true age', async ({
  page,
}) => {
  const source = await startForecastServer(() => thisWeek({ temperature_2m: { 53: -3 } }));
  const server = await startTestServer({ env: { WEATHER_URL: source.url, LOG_LEVEL: 'silent' } });
  const troubles = {
    empty: () => thisWeek({ temperature_2m: null }),
    stopped: () => thisWeek({ temperature_2m: (hour) => (hour < 96 ? 9 : null) }),
    unreachable: (_, response) => void response.writeHead(503).end(),
  };
  try {
    await openWeather(page, await createGrower(await server.listen()), aPlot());
    await expect(page.getByTestId('warning-frost')).toBeVisible();
    for (const [index, [state, answer]] of Object.entries(troubles).entries()) {
      source.answer = answer;
      server.clock.advance(61 * 60_000);
      await Promise.all([page.waitForResponse(/\/weather\?/), page.reload()]);
      await openTab(page, 'Weather');
      await expect(page.getByTestId('current-weather')).toContainText(`Updated ${index + 1} hour`);
      await expect(page.getByTestId('warning-frost')).toContainText('Down to −3 °C');
      expect((await server.guest.get('/health')).body.weather.source).toBe(state);
    }
  } finally {
    await page.close();
    await server.close();
    source.close();
  }
});

test('calls to a source that is down use no allowance, and a frost after midnight is named by its night', async ({
  page,
}) => {
  const thursdayAtOne = hour(25);
  const source = await startForecastServer((_, response) => void response.writeHead(503).end());
  const server = await startTestServer({ env: { WEATHER_URL: source.url, LOG_LEVEL: 'silent' } });
  const { max } = UNCACHED_FORECASTS;
  try {
    UNCACHED_FORECASTS.max = 5;
    server.clock.set(thursdayAtOne);
    await page.clock.install({ time: thursdayAtOne });
    const grower = await createGrower(await server.listen());
    for (let lat = 0; lat < 10; lat++)
      expect((await server.clientWith(grower.token).get(`/weather?lat=${lat}&lon=0`)).status).toBe(503);

    source.answer = () => aReply({ now: Date.parse(thursdayAtOne), temperature_2m: { 53: -3 } });
    await openWeather(page, grower, aPlot({ updatedAt: thursdayAtOne }));
    await expect(page.getByTestId('warning-frost')).toContainText('Frost Thursday night into Friday');
  } finally {
    UNCACHED_FORECASTS.max = max;
    await page.close();
    await server.close();
    source.close();
  }
});
