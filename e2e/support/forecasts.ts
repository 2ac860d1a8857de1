import { TZDate } from '@date-fns/tz';
import { startForecastServer } from '../../apps/server/test/forecastServer';
import { aPlot } from '../../packages/domain/test/builders';
import { aReply } from '../../packages/domain/test/forecasts';
import { test as base } from './fixtures';
import { createGrower } from './growers';
import { PHONE } from './phone';
import { startServer } from './server';
import { openTab, signIn } from './steps';

/** `aReply`, with its hours counted from today's midnight. */
export function thisWeek(variables = {}) {
  const midnight = TZDate.tz(PHONE.timezoneId).setHours(0, 0, 0, 0);
  return aReply({ midnight, now: Date.now(), timezone: PHONE.timezoneId, ...variables });
}

export async function openWeather(page, grower, ...plots) {
  await grower.save('plots', ...plots);
  await signIn(page, grower);
  await openTab(page, 'Weather');
}

/** Opens the app again with no server to answer it, as in a field. */
export async function reopenOffline(page) {
  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.fallback(),
  );
  await page.reload();
}

/** A server with a forecast source behind it, in place of the sample. */
export const test = base.extend({
  forecasts: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const byLatitude = new Map();
      const source = await startForecastServer((query, response) => {
        const variables = byLatitude.get(query.get('latitude'));
        return variables ? thisWeek(variables) : void response.writeHead(503).end();
      });
      const server = await startServer({ WEATHER_URL: source.url, LOG_LEVEL: 'error' });
      /** A plot in a place of its own, with this weather. With none, the source fails there. */
      const plotWith = (variables, fields = {}) => {
        const centerLat = (4500 + byLatitude.size) / 100;
        byLatitude.set(String(centerLat), variables);
        return aPlot({ centerLat, ...fields });
      };
      await use({ url: server.url, plotWith });
      await server.stop();
      source.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  grower: ({ forecasts }, use) => createGrower(forecasts.url).then(use),
});
