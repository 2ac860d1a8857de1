import { z } from 'zod';
import { readPosition } from '../forms/plotPosition';
import { readAs } from '../forms/readAs';
import { report } from '../input/problems';
import { readArea } from '../input/typedArea';
import type { DecimalMark } from '../input/typedNumber';
import { plotSchema, type Plot } from '../logbook/records';
import type { Plan } from './plan';
import type { ImportedRecords } from './undo';

/** One type, area and position for all new plots, and under `areaField` the area of any that differs. */
export type TypedPlacement = { type: Plot['type']; areaM2: string; centre: string } & Record<
  `area-${string}`,
  string
>;

export const areaField = ({ id }: Plot): `area-${string}` => `area-${id}`;

export function placementFormSchema(
  unplaced: Plan['unplaced'],
  mark: DecimalMark,
): z.ZodType<Plot[], TypedPlacement> {
  return z.custom<TypedPlacement>().transform((typed, context) => {
    const centre = readPosition(typed.centre, context);
    return unplaced.map(({ plot, hasArea }) => {
      const field = typed[areaField(plot)]?.trim() ? areaField(plot) : 'areaM2';
      const area = hasArea ? { value: plot.areaM2 } : readArea(typed[field] ?? '', mark);
      if ('problem' in area) report(context, [field], area.problem, area.values);
      const placed = {
        ...plot,
        // A sheet of plots may have given it another.
        type: plot.type === 'garden_bed' ? typed.type : plot.type,
        areaM2: 'value' in area ? area.value : plot.areaM2,
        centerLat: centre?.lat,
        centerLon: centre?.lon,
      };
      return readAs(plotSchema, placed, context, { areaM2: field, centerLat: 'centre', centerLon: 'centre' });
    });
  });
}

/** The records to save, once the new plots are placed. Crops that grew together share their plot equally. */
export function placedRecords(
  plan: Plan,
  placed: readonly Plot[],
  heldPlots: readonly Plot[],
): ImportedRecords {
  const plots = new Map([...heldPlots, ...plan.plots, ...placed].map((plot) => [plot.id, plot]));
  return {
    plots: plan.plots.map(({ id }) => plots.get(id)!),
    crops: plan.crops.map((crop) => {
      const sharers = plan.sharers.get(crop.id) ?? 1;
      const share = plots.get(crop.plotId)!.areaM2 / sharers;
      return sharers > 1 ? { ...crop, areaM2: Math.floor(share * 100) / 100 || share } : crop;
    }),
    interventions: plan.interventions,
  };
}
