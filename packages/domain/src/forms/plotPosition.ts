import { z } from 'zod';
import type { Coordinates } from '../coordinates';
import { latitude, longitude } from '../input/fields';
import { report } from '../input/problems';
import { readCoordinates } from '../input/typedCoordinates';
import { isInUse } from '../logbook/blocks';
import type { Plot } from '../logbook/records';
import { REGIONS, type Region } from '../regions';
import { readAs } from './readAs';

const REGION_AT = new Map(REGIONS.map((region) => [`${region.lat} ${region.lon}`, region]));
const onEarth = z.object({ lat: latitude, lon: longitude });

export function positionOf({ centerLat, centerLon }: Plot): Coordinates {
  return { lat: centerLat, lon: centerLon };
}

/** The region at whose exact centre a plot is. Nobody is likely to have chosen that point. */
export function regionCentredOn(plot: Plot): Region | undefined {
  return plot.outline ? undefined : REGION_AT.get(`${plot.centerLat} ${plot.centerLon}`);
}

/** The plot whose position a new one takes: the latest that somebody placed. */
export function latestPlacedPlot(plots: readonly Plot[]): Plot | undefined {
  const madeAt = (plot: Plot): string => plot.createdAt ?? plot.updatedAt;
  return plots
    .filter((plot) => isInUse(plot) && !regionCentredOn(plot))
    .sort((a, b) => (madeAt(a) < madeAt(b) ? 1 : -1))[0];
}

/** Reads a form's `centre` field. */
export function readPosition(typed: string, context: z.RefinementCtx): Coordinates | undefined {
  const position = readCoordinates(typed);
  if (position) return readAs(onEarth, position, context, { lat: 'centre', lon: 'centre' });
  report(context, ['centre'], typed.trim() ? 'coordinates' : 'choosePosition');
  return undefined;
}

export const positionFormSchema = z
  .custom<{ centre: string }>()
  .transform(({ centre }, context) => readPosition(centre, context) ?? z.NEVER);
