import { readArea } from '../../input/typedArea';
import type { Crop, Plot } from '../../logbook/records';
import { plainSpecies } from '../../species';
import { keyFinder } from '../cells/words';
import type { Destination } from '../destination';
import type { PlotBook } from '../plotBook';
import type { DayReader } from './days';
import type { Field, SheetReader } from './sheetReader';

const M2_BY_HEADING = [
  [/\b(ha|hectare)\b/, 10_000],
  [/\bacre\b/, 4046.8564224],
  [/\bare\b/, 100],
  [/ft|feet/, 0.09290304],
] as const;

const plotTypeNamed = keyFinder((texts) => texts.plotTypes);
const statusNamed = keyFinder((texts) => texts.cropStatuses);

export interface RowContext {
  reader: SheetReader;
  dayIn: DayReader;
  plots: PlotBook;
  destination: Destination;
}

/** Its shape is checked with the record's. */
function jsonIn<Value>(reader: SheetReader, field: Field | undefined): Value | null {
  try {
    return JSON.parse(reader.text(field) || 'null');
  } catch {
    return reader.fail({ problem: 'invalid' }, field) ?? null;
  }
}

export function areaIn(reader: SheetReader): number | null {
  const { area } = reader.field;
  const text = reader.text(area);
  if (!area || !text) return null;
  const isBare = !/[a-z]/i.test(text);
  const size = M2_BY_HEADING.find(([unit]) => unit.test(area.key))?.[1] ?? 1;
  const areaM2 = reader.number(area, text, readArea);
  return areaM2 && isBare && size !== 1 ? Math.round(areaM2 * size * 100) / 100 : areaM2;
}

/** Reads a row of a sheet of plots into the plot book. */
export function readPlotRow({ reader, dayIn, plots }: RowContext): Plot | undefined {
  const { field } = reader;
  const degrees = (of: Field | undefined): number => Number(reader.text(of).replace(',', '.') || NaN);
  const type = plotTypeNamed(reader.text(field.type));
  const areaM2 = areaIn(reader);
  return plots.plotOf(reader, reader.text(field.plot), {
    ...(type && { type }),
    ...(areaM2 !== null && { areaM2 }),
    ...(reader.text(field.latitude) && {
      centerLat: degrees(field.latitude),
      centerLon: degrees(field.longitude),
    }),
    soilNotes: reader.text(field.soilNotes ?? field.notes),
    outline: jsonIn<Plot['outline']>(reader, field.outline),
    archivedOn: dayIn(field.archivedOn)?.day,
    earlierAreas: jsonIn<Plot['earlierAreas']>(reader, field.earlierAreas),
  });
}

/** A row of the export's sheet of crops. */
export function readCropRow({ reader, dayIn, plots, destination }: RowContext, id: string): Crop | undefined {
  const { field } = reader;
  const species = reader.text(field.species);
  const plot = plots.plotOf(reader, reader.text(field.plot));
  const plotId = plot?.id;
  const areaM2 = areaIn(reader);
  const places = jsonIn<Crop['earlierPlaces']>(reader, field.earlierPlaces);
  const crop = {
    id,
    plotId,
    species: plainSpecies(species)?.key ?? species,
    variety: reader.text(field.variety),
    status: statusNamed(reader.text(field.status)) ?? reader.text(field.status),
    sownOn: dayIn(field.sownOn)?.day,
    finishedOn: dayIn(field.finishedOn)?.day,
    // The export gives a crop that fills its plot the plot's area.
    areaM2: areaM2 === plot?.areaM2 ? null : areaM2,
    expectedYieldKg: reader.number(field.expectedYield),
    eppoCode: reader.text(field.eppoCode),
    // As in the figures, the present plot stands in for one that is gone.
    earlierPlaces: Array.isArray(places)
      ? places.map((place) => ({ ...place, plotId: plots.ofExportedId(String(place?.plotId))?.id ?? plotId }))
      : places,
  };
  return destination.record('crops', crop, reader);
}
