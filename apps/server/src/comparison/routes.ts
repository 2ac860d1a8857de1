import { pageOf } from '@farm/domain/api';
import { figuresFrom, figuresSchema, speciesFiguresSchema } from '@farm/domain/insights/comparison';
import { cropSchema } from '@farm/domain/logbook/records';
import { speciesKey } from '@farm/domain/species';
import type { Subject } from '../services';
import { regionalMedians } from './medians';
import { refreshFigures } from './refresh';
import { renewSpeciesKeys } from './speciesKeys';

export const comparisonRoutes: Subject = (app, { db, jobs }) => {
  app.addHook('onReady', () => renewSpeciesKeys(db));

  app.get(
    '/comparison',
    { schema: { querystring: cropSchema.pick({ species: true }), response: { 200: figuresSchema } } },
    async ({ grower, query }) => {
      const species = speciesKey(query.species);
      return (await regionalMedians(db, grower, species)).get(species) ?? figuresFrom(() => null);
    },
  );

  // Every species at once, so that a phone can keep them for use offline.
  app.get(
    '/comparison/species',
    { schema: { response: { 200: pageOf(speciesFiguresSchema) } } },
    async ({ grower }) => {
      const medians = await regionalMedians(db, grower);
      return { items: [...medians].map(([species, figures]) => ({ species, ...figures })), next: null };
    },
  );

  // A request catches up by itself; this keeps what it has to catch up on small.
  jobs.add({
    name: 'comparison',
    schedule: '* * * * *',
    run: (stopping) => refreshFigures(db, undefined, stopping),
  });
};
