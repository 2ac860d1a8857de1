import { pageOf } from '@farm/domain/api';
import {
  figuresFrom,
  figuresSchema,
  speciesFiguresSchema,
  type FiguresBySpecies,
} from '@farm/domain/insights/comparison';
import { cropSchema } from '@farm/domain/logbook/records';
import { speciesKey } from '@farm/domain/species';
import type { Subject } from '../services';
import { catchUpOn, readMedians, type Peers } from './medians';

export const comparisonRoutes: Subject = (app, services) => {
  async function mediansAmong(peers: Peers): Promise<FiguresBySpecies> {
    await catchUpOn(services, peers);
    return (await readMedians(services.db, peers)).medians;
  }

  app.get(
    '/comparison',
    { schema: { querystring: cropSchema.pick({ species: true }), response: { 200: figuresSchema } } },
    async ({ grower, query }) =>
      (await mediansAmong(grower)).get(speciesKey(query.species)) ?? figuresFrom(() => null),
  );

  // Every species at once, so that a phone can keep them for use offline.
  app.get(
    '/comparison/species',
    { schema: { response: { 200: pageOf(speciesFiguresSchema) } } },
    async ({ grower }) => {
      const medians = await mediansAmong(grower);
      return { items: [...medians].map(([species, figures]) => ({ species, ...figures })), next: null };
    },
  );
};
