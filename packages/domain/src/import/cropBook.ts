import { groupBy } from '../costs/sums';
import { cropSchema, type Crop, type Intervention } from '../logbook/records';
import { findSpecies } from '../species';
import { cropName } from './cells/cropNames';
import type { Destination } from './destination';
import { inSteps, oncePerText, partOf, type Pace } from './pace';
import type { EntryRow, NamedCrop } from './rows/entryRows';
import { isPast, seasonsOf, type Mark, type Season } from './seasons';

/** Of a row, or of a crop that the logbook holds. */
type CropMark = Mark & ({ entry: Intervention; named: NamedCrop } | { cropId: string });
type RowMark = Extract<CropMark, { named: NamedCrop }>;

/** A crop whose area no sheet gives, with the days between which it held its ground. */
export interface Stay {
  crop: Crop;
  first: string;
  last: string;
}

/** Gives rows their crops: one for a species and variety on a plot in a season, the logbook's own if it has one. */
export class CropBook {
  readonly made = new Map<string, Crop>();
  readonly stays: Stay[] = [];
  private readonly today: string;
  private readonly keyOf = oncePerText((species) => oncePerText((variety) => cropName(species, variety).key));

  constructor(private readonly destination: Destination) {
    this.today = new Date(destination.target.now).toISOString().slice(0, 10);
  }

  async link(rows: readonly EntryRow[], pace: Pace): Promise<void> {
    const groups = new Map<string, CropMark[]>();
    await inSteps(rows, partOf(pace, 0, 0.2), ({ entry, day, crops }) => {
      for (const named of crops) {
        const key = named.exportedId ?? `${entry.plotId}|${named.key}`;
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key)!.push({ day, type: entry.type, entry, named });
      }
    });
    await this.addHeldCrops(groups, partOf(pace, 0.2, 0.4));
    await inSteps([...groups], partOf(pace, 0.4, 1), ([key, marks]) => this.linkGroup(key, marks), 1);
  }

  private async addHeldCrops(groups: Map<string, CropMark[]>, pace: Pace): Promise<void> {
    const { crops, interventions } = this.destination.target.records;
    const groupOf = new Map<string, CropMark[] | undefined>();
    for (const { id, plotId, species, variety } of crops)
      groupOf.set(id, groups.get(`${plotId}|${this.keyOf(species)(variety ?? '')}`));
    const worked = new Set<string>();
    await inSteps(interventions, pace, ({ at, type, cropIds }) => {
      for (const cropId of cropIds) {
        groupOf.get(cropId)?.push({ day: at.slice(0, 10), type, cropId });
        worked.add(cropId);
      }
    });
    for (const { id: cropId, sownOn, finishedOn, status } of crops) {
      // A crop with no date at all is known only to be there now.
      const day = sownOn ?? finishedOn ?? (!worked.has(cropId) && status !== 'finished' && this.today);
      if (day) groupOf.get(cropId)?.push({ day, type: sownOn ? 'sowing' : undefined, cropId });
    }
  }

  private linkGroup(key: string, marks: CropMark[]): void {
    const { exportedId, species } = (marks[0] as RowMark).named;
    const isPerennial = findSpecies(species)?.perennial ?? false;
    for (const season of seasonsOf(marks, isPerennial || Boolean(exportedId))) {
      // Of several held crops, each row takes the one last worked on.
      let cropId = season.marks.find((mark) => 'cropId' in mark)?.cropId;
      for (const mark of season.marks)
        if ('cropId' in mark) cropId = mark.cropId;
        else {
          cropId ??= this.cropFor(key, season as Season<RowMark>, isPerennial);
          if (!mark.entry.cropIds.includes(cropId)) mark.entry.cropIds = [...mark.entry.cropIds, cropId];
        }
    }
  }

  private cropFor(key: string, season: Season<RowMark>, isPerennial: boolean): string {
    const { destination, today } = this;
    const { marks, first, last, isHarvested } = season;
    const { exportedId, species, variety } = marks[0]!.named;
    const id = exportedId
      ? destination.idOfExported('crops', exportedId)
      : destination.idFor('crops', `${key}|${first}`);
    if (destination.holds(id) || this.made.has(id)) return id;

    const { plotId, importId, updatedAt } = marks.at(-1)!.entry;
    const sowing = marks.find(({ type, named }) => named.sownOn || type === 'sowing');
    const ended = marks.at(-1)!.named.finishedOn;
    const isOver = ended ? ended <= today : !isPerennial && isPast(season, today);
    const crop = cropSchema.parse({
      ...{ id, plotId, importId, updatedAt, species, variety },
      sownOn: sowing?.named.sownOn ?? sowing?.day,
      finishedOn: isOver ? (ended ?? (isHarvested ? last : null)) : null,
      status: isOver ? 'finished' : isHarvested ? 'harvesting' : 'growing',
      areaM2: marks.find(({ named }) => named.areaM2)?.named.areaM2,
    });
    this.made.set(id, crop);
    if (!crop.areaM2)
      this.stays.push({
        crop,
        first: crop.sownOn ?? first,
        last: crop.finishedOn ?? (isOver ? last : today),
      });
    return id;
  }
}

const SHORTEST_STAY_MONTHS = 2;

function monthsOf({ first, last }: Stay): number[] {
  const [from = 0, to = 0] = [first, last].map(
    (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)),
  );
  return Array.from({ length: Math.max(to - from, SHORTEST_STAY_MONTHS) }, (_, month) => from + month);
}

/** By crop id, the most crops that stood on its plot at one time during its stay, itself included. */
export function sharersOf(stays: readonly Stay[]): Map<string, number> {
  const sharers = new Map<string, number>();
  for (const onPlot of groupBy(stays, ({ crop }) => crop.plotId).values()) {
    const inMonth = groupBy(onPlot.flatMap(monthsOf), (month) => month);
    for (const stay of onPlot)
      sharers.set(stay.crop.id, Math.max(...monthsOf(stay).map((month) => inMonth.get(month)!.length)));
  }
  return sharers;
}
