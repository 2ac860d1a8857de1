import type { Job } from '@farm/domain/logbook/jobs';
import { speciesName } from '@farm/domain/species';
import type { LogbookView } from '@farm/sync';
import type { TFunction } from 'i18next';
import { dotted } from './figureWords';
import { plotsLabel } from './plotWords';

type Names = Pick<LogbookView, 'plots' | 'plotsById' | 'cropsById'>;

export function speciesOf(job: Job, cropsById: Names['cropsById']): string[] {
  const ids = job.flatMap(({ cropIds }) => cropIds);
  return [...new Set(ids.flatMap((id) => cropsById.get(id)?.species ?? []))];
}

/** "Tomato · Bed 3". On several plots these come first, as the crops may be many: "North · 12 plots · Leek, Kale". */
export function jobPlace(job: Job, { plots, plotsById, cropsById }: Names, t: TFunction): string {
  const crops = speciesOf(job, cropsById)
    .map((species) => speciesName(species, t))
    .join(', ');
  if (job.length === 1) return dotted(crops, plotsById.get(job[0].plotId)?.name);
  const plotIds = job.map(({ plotId }) => plotId);
  return dotted(plotsLabel(plotIds, plots, t), crops);
}
