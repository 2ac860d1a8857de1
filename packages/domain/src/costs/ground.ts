import { MAX_HISTORY, type Crop, type Plot } from '../logbook/records';

type PlotAreas = Pick<Plot, 'areaM2' | 'earlierAreas'>;
type CropPlaces = Pick<Crop, 'plotId' | 'areaM2' | 'earlierPlaces'>;

export function cropAreaM2(crop: Pick<Crop, 'areaM2'>, plot: Pick<Plot, 'areaM2'>): number {
  return Math.min(crop.areaM2 ?? plot.areaM2, plot.areaM2);
}

export function plotAreaAt(plot: PlotAreas, at: string): number {
  return (plot.earlierAreas?.find(({ until }) => at < until) ?? plot).areaM2;
}

export function placeAt(crop: CropPlaces, at: string): Pick<Crop, 'plotId' | 'areaM2'> {
  return crop.earlierPlaces?.find(({ until }) => at < until) ?? crop;
}

/** A crop with its present plot, and all plots by id. */
export interface Placed {
  crop: Crop;
  plot: Plot;
  plots: ReadonlyMap<string, Plot>;
}

/** The present plot stands in for one that has been deleted. */
export function plotAt({ crop, plot, plots }: Placed, at: string): Plot {
  return (crop.earlierPlaces && plots.get(placeAt(crop, at).plotId)) ?? plot;
}

/** The ground that a crop covered at an instant. */
export function cropAreaAt(placed: Placed, at: string): number {
  const { finishedOn } = placed.crop;
  const plot = plotAt(placed, at);
  // Once finished, a crop no longer grows or shrinks with its plot.
  const isOver = plot.earlierAreas && finishedOn && at.slice(0, 10) > finishedOn;
  const areaM2 = plotAreaAt(plot, isOver ? `${finishedOn}T00:00:00.000Z` : at);
  return cropAreaM2(placeAt(placed.crop, at), { areaM2 });
}

/** What was recorded as lasting beyond `until` is cut short there. A full history loses its oldest line. */
function endedAt<Value extends object>(
  history: readonly (Value & { until: string })[] | null,
  present: Value,
  until: string,
): (Value & { until: string })[] {
  const ended = history?.filter((earlier) => earlier.until < until) ?? [];
  return [...ended, { ...(history?.[ended.length] ?? present), until }].slice(-MAX_HISTORY);
}

/** The edited plot, whose new area holds from an instant on. To correct a mistake, save the edit as it is. */
export function plotChangedFrom(instant: string, before: Plot, edited: Plot): Plot {
  if (edited.areaM2 === before.areaM2) return edited;
  return { ...edited, earlierAreas: endedAt(before.earlierAreas, { areaM2: before.areaM2 }, instant) };
}

/** The edited crop, whose new plot or area holds from an instant on. */
export function cropChangedFrom(instant: string, before: Crop, edited: Crop): Crop {
  const { plotId, areaM2 } = before;
  if (edited.plotId === plotId && edited.areaM2 === areaM2) return edited;
  return { ...edited, earlierPlaces: endedAt(before.earlierPlaces, { plotId, areaM2 }, instant) };
}
