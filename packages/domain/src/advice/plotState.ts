import { plantingsOf, type Planting, type Plantings } from '../costs/items';
import { groupBy } from '../costs/sums';
import type { Intervention, Plot, Task } from '../logbook/records';
import type { Records } from '../logbook/resources';

/** The rules read only recent waterings (newest first), their crops, unfinished crops and open tasks. */
export type AdviceRecords = Pick<Records, 'plots' | 'crops' | 'interventions' | 'tasks'>;

/** A plot as the weather rules see it. */
export interface PlotState {
  plot: Plot;
  isOutdoors: boolean;
  /** Its crops that are growing or being harvested. */
  growing: Planting[];
  waterings: Intervention[];
  /** Open tasks on this plot, or on none. */
  tasks: Task[];
  /** All the grower's crops, to share a watering between those it names. */
  plantings: Plantings;
}

export function plotStates(records: AdviceRecords): PlotState[] {
  const plantings = plantingsOf(records);
  const inGround = [...plantings.values()].filter(({ crop }) =>
    ['growing', 'harvesting'].includes(crop.status),
  );
  const growing = groupBy(inGround, ({ plot }) => plot.id);
  const waterings = groupBy(
    records.interventions.filter(({ type }) => type === 'watering'),
    ({ plotId }) => plotId,
  );
  const tasks = groupBy(
    records.tasks.filter(({ status }) => status === 'open'),
    ({ plotId }) => plotId,
  );
  return [...records.plots]
    .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id))
    .map((plot) => ({
      plot,
      isOutdoors: plot.type !== 'greenhouse',
      growing: growing.get(plot.id) ?? [],
      waterings: waterings.get(plot.id) ?? [],
      tasks: [...(tasks.get(plot.id) ?? []), ...(tasks.get(null) ?? [])],
      plantings,
    }));
}
