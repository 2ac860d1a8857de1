import { format } from 'date-fns/format';
import { z } from 'zod';
import { report } from '../input/problems';
import { movedCrop } from '../logbook/moves';
import { cropSchema, type Crop, type Task } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { readGround, type TypedGround } from './cropGround';
import type { FormContext } from './formContext';
import { readAs } from './readAs';

export type TypedMove = TypedGround & { plotId: string; on: string | null };

export interface Move {
  /** The moved crop, then the new neighbours that make room for it. */
  crops: Crop[];
  /** Its open tasks, which go with it. */
  tasks: Task[];
}

export function moveFormSchema(form: FormContext, records: Records, crop: Crop): z.ZodType<Move, TypedMove> {
  return z.custom<TypedMove>().transform(({ plotId, on, ...ground }, context) => {
    const plot = records.plots.find(({ id }) => id === plotId);
    if (!plot || plotId === crop.plotId) report(context, ['plotId'], 'choosePlot');
    if (!on) report(context, ['on'], 'required');
    if (!plot || !on) return z.NEVER;
    if (on > format(form.now(), 'yyyy-MM-dd') || (crop.status !== 'planned' && on < (crop.sownOn ?? on)))
      report(context, ['on'], 'moveDay');

    const { areaM2, resized } = readGround(ground, { plot, crops: records.crops, crop }, form, context);
    // A crop that is only planned has not been anywhere yet.
    const moved =
      crop.status === 'planned' && !records.interventions.some(({ cropIds }) => cropIds.includes(crop.id))
        ? { ...crop, plotId, areaM2, earlierPlaces: null }
        : movedCrop(crop, { plotId, areaM2 }, on, records.interventions);
    const tasks = records.tasks.filter((task) => task.cropId === crop.id && task.status === 'open');
    return {
      crops: [readAs(cropSchema, moved, context), ...resized],
      tasks: tasks.map((task) => ({ ...task, plotId })),
    };
  });
}
