import { expect, test } from '@playwright/test';
import { startForecastServer } from '../../apps/server/test/forecastServer';
import { startTestServer } from '../../apps/server/test/server';
import { aPlot } from '../../packages/domain/test/builders';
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
