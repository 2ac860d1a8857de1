import { approximate } from '@farm/domain/coordinates';
import { latitude, longitude } from '@farm/domain/input/fields';
import { weatherSchema } from '@farm/domain/weather/forecast';
import { weatherAt } from '@farm/domain/weather/report';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import type { App, Subject } from '../services';
import { forecastReader, forgetOldForecasts } from './forecasts';
import { alertMailJob } from './mail/job';
import { forgetOldMails } from './mail/sentMails';
import { turnOffRoutes } from './mail/turnOff';

// Coercion alone would read a blank as 0.
const degrees = z.string().trim().min(1).transform(Number);
const placeSchema = z.object({ lat: degrees.pipe(latitude), lon: degrees.pipe(longitude) });

export const weatherRoutes: Subject = (app, services) => {
  const readForecast = forecastReader(services, app.log);
  services.jobs.add({
    name: 'forget old forecasts',
    schedule: '40 3 * * *',
    run: () => Promise.all([forgetOldForecasts(services), forgetOldMails(services)]),
  });
  const { mail, weatherUrl } = services.settings;
  if (mail && weatherUrl) services.jobs.add(alertMailJob(services, mail, readForecast, app.log));
  app.register(async (scope: App) => turnOffRoutes(scope, services));

  app.get(
    '/weather',
    {
      schema: { querystring: placeSchema, response: { 200: weatherSchema } },
      // A forecast holds nothing private for its schema to drop.
      serializerCompiler: () => JSON.stringify,
    },
    async (request) => {
      const forecast = await readForecast(approximate(request.query), request.grower.id);
      if (!forecast) throw new ApiError(503, 'weather_unavailable', 'weather.sourceDown');
      return weatherAt(forecast, services.now());
    },
  );
};
