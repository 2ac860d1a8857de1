import { cropChangedFrom } from '../costs/ground';
import { daysBetween } from '../costs/periods';
import type { Crop, Intervention } from './records';

/** A crop's time on one plot. The first has no `from`, and the present one no `until`. */
export interface Stay {
  plotId: string;
  from: string | null;
  until: string | null;
}

/** The plots that a crop has grown on, oldest first. A change of area alone is no move. */
export function staysOf(crop: Crop): Stay[] {
  const places = [...(crop.earlierPlaces ?? []), { plotId: crop.plotId, until: null }];
  return places
    .filter((place, index) => place.plotId !== places[index + 1]?.plotId)
    .map(({ plotId, until }, index, ends) => ({ plotId, from: ends[index - 1]?.until ?? null, until }));
}

/** The crop on another plot from a day on. That day's work on the plot that it leaves came before the move. */
export function movedCrop(
  crop: Crop,
  to: Pick<Crop, 'plotId' | 'areaM2'>,
  day: string,
  entries: readonly Intervention[],
): Crop {
  const { from, to: dayEnd } = daysBetween(day, day);
  const last = entries.find(
    ({ at, plotId, cropIds }) =>
      at >= from && at < dayEnd && plotId === crop.plotId && cropIds.includes(crop.id),
  );
  const instant = last ? new Date(Date.parse(last.at) + 1).toISOString() : from;
  return cropChangedFrom(instant, crop, { ...crop, ...to });
}
