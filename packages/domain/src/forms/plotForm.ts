import { z } from 'zod';
import type { Coordinates } from '../coordinates';
import { report } from '../input/problems';
import { readCoordinates, writeCoordinates } from '../input/typedCoordinates';
import { writeNumber, type DecimalMark } from '../input/typedNumber';
import { centreOf, cornersOf, outlineThrough } from '../logbook/outline';
import { plotSchema, type Plot } from '../logbook/records';
import { numberIn, type FormContext } from './formContext';
import { readAs } from './readAs';

export interface TypedPlot {
  id: string;
  name: string;
  type: Plot['type'];
  shape: 'centre' | 'outline';
  centre: string;
  areaM2: string;
  corners: Coordinates[];
  soilNotes: string;
}

export function blankPlot(id: string, near: Coordinates): TypedPlot {
  return {
    id,
    name: '',
    type: 'garden_bed',
    shape: 'centre',
    centre: writeCoordinates(near),
    areaM2: '',
    corners: [],
    soilNotes: '',
  };
}

export function typedPlot(plot: Plot, mark: DecimalMark): TypedPlot {
  return {
    id: plot.id,
    name: plot.name,
    type: plot.type,
    shape: plot.outline ? 'outline' : 'centre',
    centre: writeCoordinates({ lat: plot.centerLat, lon: plot.centerLon }),
    areaM2: writeNumber(plot.areaM2, mark),
    corners: plot.outline ? cornersOf(plot.outline) : [],
    soilNotes: plot.soilNotes ?? '',
  };
}

function placement(typed: TypedPlot, mark: DecimalMark, context: z.RefinementCtx): object {
  if (typed.shape === 'outline') {
    const { lat, lon } = centreOf(typed.corners);
    // The schema works the area out from the outline.
    return { outline: outlineThrough(typed.corners), centerLat: lat || 0, centerLon: lon || 0, areaM2: 1 };
  }
  const centre = readCoordinates(typed.centre);
  if (!centre) report(context, ['centre'], 'coordinates');
  return {
    centerLat: centre?.lat,
    centerLon: centre?.lon,
    areaM2: numberIn(context, 'areaM2', typed.areaM2, mark),
  };
}

export function plotFormSchema({ mark, now }: FormContext): z.ZodType<Plot, TypedPlot> {
  return z.custom<TypedPlot>().transform((typed, context) => {
    const built = { ...typed, ...placement(typed, mark, context), updatedAt: new Date(now()).toISOString() };
    return readAs(plotSchema, built, context, {
      outline: 'corners',
      centerLat: 'centre',
      centerLon: 'centre',
    });
  });
}
