import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@farm/domain/durations';
import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import type { Resource } from '@farm/domain/logbook/resources';
import { isPlanted } from '@farm/domain/logbook/room';
import { BEDS, CROP_PLAN, ON_RENTED, onBeds, PLOTS, RENTED, type Planting, type PlotPlan } from './cropPlan';
import type { Scene } from './photos';
import { WEEK, weekly, wobble, workOn, type Work } from './work';

const METRES_PER_DEGREE = 111_195;
const PAST_YEARS = 2;
const ORCHARD_YEARS = 9;
const NURSERY_M2 = 4;

export interface Farm {
  lat: number;
  lon: number;
  /** Scales the water and money that the farm uses. */
  appetite: number;
  /** The farm that the demo signs in to. It alone has the block of beds and the photos. */
  isShown: boolean;
}

export interface Op {
  resource: Resource;
  record: object;
}

const iso = (ms: number): string => new Date(ms).toISOString();
const dayAt = (ms: number): string => iso(ms).slice(0, 10);

function plotOn({ lat, lon }: Farm, { widthM, lengthM, eastM, ...named }: PlotPlan): object {
  const point = (east: number, north: number): [number, number] => [
    lon + (eastM + east * widthM) / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
    lat + (north * lengthM) / METRES_PER_DEGREE,
  ];
  const [centerLon, centerLat] = point(0.5, 0.5);
  const ring = [point(0, 0), point(1, 0), point(1, 1), point(0, 1), point(0, 0)];
  const outline = named.type === 'field' ? { type: 'Polygon', coordinates: [ring] } : null;
  return { ...named, centerLat, centerLon, areaM2: widthM * lengthM, outline };
}

/** A farm's records up to `now`, parents first. It uses a tenth less each year, so there are savings to show. */
export class DemoLogbook {
  readonly ops: Op[] = [];
  readonly photos: Scene[] = [];
  private readonly plotIds = new Map<string, string>();
  private readonly perennialIds = new Map<Planting, string[]>();
  private readonly thisYear: number;

  constructor(
    private readonly farm: Farm,
    private readonly now: number,
  ) {
    this.thisYear = new Date(now).getUTCFullYear();
    const firstYear = this.thisYear - PAST_YEARS;
    for (const plot of [...PLOTS, RENTED, ...(farm.isShown ? BEDS : [])]) {
      const archivedOn = plot === RENTED ? `${firstYear}-11-30` : null;
      this.plotIds.set(plot.name, this.add('plots', { ...plotOn(farm, plot), archivedOn }));
    }
    this.grow(ON_RENTED, firstYear, 0);
    for (let year = firstYear; year <= this.thisYear; year++) {
      const plan = [...CROP_PLAN, ...(farm.isShown ? onBeds(year) : [])];
      for (const [index, planting] of plan.entries()) this.grow(planting, year, index);
      if (farm.isShown) this.hoeBeds(year);
    }
    this.log(now - HOUR_MS, ['Polytunnel'], [], { type: 'upkeep', labourMin: 20, notes: 'Aired and swept.' });
    this.plan('Polytunnel', 'Check the drip line', 'upkeep', 0);
    this.plan('North field', 'Pick for the market', 'harvest', 1);
    this.plan('Orchard', 'Spread compost', 'fertilising', 3);
  }

  private add(resource: Resource, fields: object): string {
    const id = randomUUID();
    this.ops.push({ resource, record: { id, updatedAt: iso(this.now), ...fields } });
    return id;
  }

  /** An entry on each plot, for the crop in the same place of its list. */
  private log(time: number, plots: readonly string[], cropIds: string[], work: Omit<Work, 'day'>): void {
    const jobId = plots.length > 1 ? randomUUID() : null;
    for (const [index, plot] of plots.entries())
      this.add('interventions', {
        ...work,
        jobId,
        at: iso(time),
        plotId: this.plotIds.get(plot),
        cropIds: cropIds.slice(index, index + 1),
        photoKeys: index === 0 ? work.photoKeys : [],
      });
  }

  private isPast(time: number): boolean {
    return time < this.now - HOUR_MS;
  }

  /** `index` sets the planting's hour and its appetite apart from the others'. */
  private grow(planting: Planting, year: number, index: number): void {
    const { plots, species, nurseryDays = 0 } = planting;
    const timeOf = (day: number): number =>
      Date.parse(`${year}-${planting.sownOn}`) + day * DAY_MS + (7 + index / 2) * HOUR_MS;
    if (!this.isPast(timeOf(0))) return;
    const cropIds =
      this.perennialIds.get(planting) ?? plots.map((plot) => this.addCrop(planting, plot, timeOf));
    if (isPlanted(species)) this.perennialIds.set(planting, cropIds);

    const age = this.thisYear - year;
    const appetite = this.farm.appetite * wobble(index * this.farm.appetite) * (1 + age / 10);
    const feed = age === PAST_YEARS ? 'NPK granules' : planting.feed;
    for (const work of workOn({ ...planting, feed }, appetite)) {
      const { day, ...fields } = work;
      if (!this.isPast(timeOf(day))) continue;
      const photoKeys = this.farm.isShown && age < PAST_YEARS ? this.photograph(planting, work) : [];
      this.log(timeOf(day), day < nurseryDays ? ['Nursery'] : plots, cropIds, { ...fields, photoKeys });
    }
  }

  private addCrop(planting: Planting, plot: string, timeOf: (day: number) => number): string {
    const { species, variety, areaM2, harvestDays, nurseryDays } = planting;
    const crop = { species, variety, areaM2, plotId: this.plotIds.get(plot), status: 'growing' };
    if (isPlanted(species))
      return this.add('crops', { ...crop, sownOn: `${this.thisYear - ORCHARD_YEARS}-11-25` });

    const [firstPick, lastPick] = [timeOf(harvestDays[0]), timeOf(harvestDays[1])];
    const nursery = { plotId: this.plotIds.get('Nursery'), areaM2: NURSERY_M2 };
    const plantedOut = nurseryDays && timeOf(nurseryDays);
    return this.add('crops', {
      ...crop,
      sownOn: dayAt(timeOf(0)),
      ...(plantedOut &&
        (this.isPast(plantedOut) ? { earlierPlaces: [{ ...nursery, until: iso(plantedOut) }] } : nursery)),
      ...(this.isPast(firstPick) && { status: 'harvesting' }),
      ...(this.isPast(lastPick + WEEK * DAY_MS) && { status: 'finished', finishedOn: dayAt(lastPick) }),
    });
  }

  /** At each weeding until the crop is ripe, and at its first harvest. */
  private photograph({ colour, harvestDays: [ripeOn] }: Planting, { type, day }: Work): string[] {
    if (!colour || day > ripeOn || (type !== 'upkeep' && type !== 'harvest')) return [];
    const key = randomUUID();
    this.photos.push({ key, colour, growth: day / ripeOn, isPicked: type === 'harvest' });
    return [key];
  }

  private hoeBeds(year: number): void {
    const beds = BEDS.map((bed) => bed.name);
    for (const day of weekly(60, 350, 4)) {
      const time = Date.UTC(year, 0, day, 15);
      if (this.isPast(time))
        this.log(time, beds, [], { type: 'upkeep', labourMin: 10, notes: 'Hoed the paths.' });
    }
  }

  private plan(plot: string, title: string, type: InterventionType, inDays: number): void {
    const dueOn = dayAt(this.now + inDays * DAY_MS);
    this.add('tasks', { plotId: this.plotIds.get(plot), title, type, dueOn, plannedMin: 45 });
  }
}
