import { z } from 'zod';
import type { Coordinates } from '../coordinates';
import { writeCoordinates } from '../input/typedCoordinates';
import { writeNumber, type DecimalMark } from '../input/typedNumber';
import { centreOf, cornersOf, outlineAreaM2, outlineThrough } from '../logbook/outline';
import { plotSchema, type Plot } from '../logbook/records';
import { areaIn } from './areaIn';
import type { FormContext } from './formContext';
import { positionOf, readPosition } from './plotPosition';
import { laidOver, readAs } from './readAs';
import { isSame, type Linked } from './rebase';

export interface TypedPlot {
  id: string;
  name: string;
  type: Plot['type'];
  block: string;
  centre: string;
  areaM2: string;
  /** While there are any, the centre and the area come from them. */
  corners: Coordinates[];
  soilNotes: string;
}

export const LINKED_PLOT_FIELDS: Linked<TypedPlot> = [['centre', 'areaM2', 'corners']];

/** With no earlier plot to stand beside, the position is blank and must be chosen. */
export function blankPlot(id: string, beside?: Plot): TypedPlot {
  const centre = beside ? writeCoordinates(positionOf(beside)) : '';
  return { id, name: '', type: 'garden_bed', block: '', centre, areaM2: '', corners: [], soilNotes: '' };
}

export function typedPlot(plot: Plot, mark: DecimalMark): TypedPlot {
  return {
    id: plot.id,
    name: plot.name,
    type: plot.type,
    block: plot.block ?? '',
    centre: writeCoordinates(positionOf(plot)),
    areaM2: writeNumber(plot.areaM2, mark),
    corners: plot.outline ? cornersOf(plot.outline) : [],
    soilNotes: plot.soilNotes ?? '',
  };
}

export function drawnAreaM2(corners: readonly Coordinates[]): number | undefined {
  return corners.length >= 3 ? outlineAreaM2(outlineThrough(corners)) : undefined;
}

/** The same plot by its centre and area. */
export function withoutOutline(typed: TypedPlot, mark: DecimalMark): TypedPlot {
  const areaM2 = drawnAreaM2(typed.corners);
  if (!areaM2) return { ...typed, corners: [] };
  const centre = writeCoordinates(centreOf(typed.corners));
  return { ...typed, centre, areaM2: writeNumber(areaM2, mark), corners: [] };
}

function placement(typed: TypedPlot, mark: DecimalMark, context: z.RefinementCtx): object {
  if (typed.corners.length > 0) {
    const { lat, lon } = centreOf(typed.corners);
    // The schema works the area out from the outline.
    return { outline: outlineThrough(typed.corners), centerLat: lat, centerLon: lon, areaM2: 1 };
  }
  const centre = readPosition(typed.centre, context);
  return {
    outline: null,
    centerLat: centre?.lat,
    centerLon: centre?.lon,
    areaM2: areaIn(context, typed.areaM2, mark),
  };
}

export function readPlot(
  typed: TypedPlot,
  { mark, now }: FormContext,
  context: z.RefinementCtx,
  edited?: Plot,
): Plot {
  const stored = edited && typedPlot(edited, mark);
  const { centre, areaM2, corners, ...described } = typed;
  // The form rounds a position and shows no hole in an outline, so a placement left alone is not read back.
  const isLeftAlone =
    stored && isSame([centre, areaM2, corners], [stored.centre, stored.areaM2, stored.corners]);
  const fields = isLeftAlone ? described : { ...described, ...placement(typed, mark, context) };
  return readAs(plotSchema, laidOver(edited, fields, now()), context, {
    outline: 'corners',
    centerLat: 'centre',
    centerLon: 'centre',
  });
}

export function plotFormSchema(form: FormContext, edited?: Plot): z.ZodType<Plot, TypedPlot> {
  return z.custom<TypedPlot>().transform((typed, context) => readPlot(typed, form, context, edited));
}
