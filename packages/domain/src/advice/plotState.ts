import { plantingsOf, type Planting, type Plantings } from '../costs/items';
import { groupBy } from '../costs/sums';
import type { Crop, Intervention, Plot, Task } from '../logbook/records';
import { byName } from '../input/naturalOrder';
import type { RuleRecords } from './reads';

/** The statuses of the crops that weather can reach. */
export const IN_GROUND: Crop['status'][] = ['growing', 'harvesting'];

/** A plot as a weather rule sees it, with only what that rule reads. */
export interface PlotState {
  plot: Plot;
  /** Its crops that are growing or being harvested. */
  growing: Planting[];
  /** Newest first. */
  entries: Intervention[];
  /** Tasks on this plot, or on none. */
  tasks: Task[];
  /** To share an entry between the crops that it names. */
  plantings: Plantings;
}

export function isInGround({ status }: Pick<Crop, 'status'>): boolean {
  return IN_GROUND.includes(status);
}

export function plotStates(plots: readonly Plot[], records: RuleRecords): PlotState[] {
  const plantings = plantingsOf({ plots, crops: records.crops });
  const inGround = [...plantings.values()].filter(({ crop }) => isInGround(crop));
  const growing = groupBy(inGround, ({ plot }) => plot.id);
  const entries = groupBy(records.interventions, ({ plotId }) => plotId);
  const tasks = groupBy(records.tasks, ({ plotId }) => plotId);
  return [...plots].sort(byName).map((plot) => ({
    plot,
    growing: growing.get(plot.id) ?? [],
    entries: entries.get(plot.id) ?? [],
    tasks: [...(tasks.get(plot.id) ?? []), ...(tasks.get(null) ?? [])],
    plantings,
  }));
}
