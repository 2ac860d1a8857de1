import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@farm/domain/durations';
import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import type { Resource } from '@farm/domain/logbook/resources';
import { CROP_PLAN, PLOTS, type Planting } from './cropPlan';

const METRES_PER_DEGREE = 111_195;
const PAST_YEARS = 2;
const WEEK = 7;

export interface Farm {
  lat: number;
  lon: number;
  /** Scales the water and money that the farm uses. */
  appetite: number;
}

export interface Op {
  resource: Resource;
  record: object;
}

interface Work {
  day: number;
  type: InterventionType;
  quantity?: number;
  labourMin: number;
  costEur?: number;
  product?: string;
}

const iso = (ms: number): string => new Date(ms).toISOString();
const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));
/** Within a fifth of 1, and different each day, so that the figures do not look ruled. */
const wobble = (day: number): number => 1 + 0.2 * Math.sin(day * 12.9);

function weekly(first: number, last: number, weeks = 1): number[] {
  const step = weeks * WEEK;
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}

function workOn(planting: Planting, appetite: number): Work[] {
  const { areaM2, harvestDays, kgPerM2, feed, treatment } = planting;
  const [, lastDay] = harvestDays;
  const amount = (perM2: number, day: number, decimals: number): number =>
    rounded(perM2 * areaM2 * appetite * wobble(day), decimals);
  const each = (
    days: number[],
    type: InterventionType,
    of: (day: number) => Omit<Work, 'day' | 'type'>,
  ): Work[] => days.map((day) => ({ day, type, ...of(day) }));
  const pickings = weekly(...harvestDays);
  return [
    ...each(planting.plot === 'orchard' ? [] : [0], 'sowing', (day) => ({
      quantity: areaM2 * 10,
      labourMin: 90,
      costEur: amount(0.6, day, 2),
    })),
    ...each(weekly(2, lastDay), 'watering', (day) => ({
      quantity: amount(8, day, 0),
      labourMin: 15,
      costEur: amount(0.032, day, 2),
    })),
    ...each(weekly(12, lastDay, 6), 'fertilising', (day) => ({
      quantity: amount(0.2, day, 1),
      labourMin: 40,
      costEur: amount(0.15, day, 2),
      product: feed,
    })),
    ...each(treatment ? weekly(45, lastDay, 8) : [], 'treatment', (day) => ({
      quantity: amount(0.05, day, 1),
      labourMin: 30,
      costEur: amount(0.12, day, 2),
      product: treatment,
    })),
    ...each(weekly(18, lastDay, 4), 'upkeep', () => ({ labourMin: 60 })),
    ...each(pickings, 'harvest', (day) => ({
      quantity: rounded((kgPerM2 * areaM2 * wobble(day + appetite)) / pickings.length, 1),
      labourMin: 45,
    })),
  ];
}

function plotOn({ lat, lon }: Farm, plot: keyof typeof PLOTS): object {
  const { widthM, lengthM, eastM, ...named } = PLOTS[plot];
  const point = (east: number, north: number): [number, number] => [
    lon + (eastM + east * widthM) / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
    lat + (north * lengthM) / METRES_PER_DEGREE,
  ];
  const [centerLon, centerLat] = point(0.5, 0.5);
  const ring = [point(0, 0), point(1, 0), point(1, 1), point(0, 1), point(0, 0)];
  const outline = plot === 'field' ? { type: 'Polygon', coordinates: [ring] } : null;
  return { ...named, centerLat, centerLon, areaM2: widthM * lengthM, outline };
}

/** A farm's records up to `now`, parents first. It uses a tenth less each year, so there are savings to show. */
export function demoLogbook(farm: Farm, now: number): Op[] {
  const ops: Op[] = [];
  const add = (resource: Resource, fields: object): string => {
    const id = randomUUID();
    ops.push({ resource, record: { id, updatedAt: iso(now), ...fields } });
    return id;
  };
  const plots = Object.keys(PLOTS) as Planting['plot'][];
  const plotIds = new Map(plots.map((plot) => [plot, add('plots', plotOn(farm, plot))]));

  for (let age = PAST_YEARS; age >= 0; age--) {
    for (const [index, planting] of CROP_PLAN.entries()) {
      const { species, variety, areaM2, harvestDays } = planting;
      const sownOn = `${new Date(now).getUTCFullYear() - age}-${planting.sownOn}`;
      const timeOf = (day: number): number => Date.parse(sownOn) + day * DAY_MS + (7 + index) * HOUR_MS;
      if (timeOf(0) > now) continue;
      const [picking, over] = [harvestDays[0], harvestDays[1] + WEEK].map((day) => timeOf(day) < now);
      const status = over ? 'finished' : picking ? 'harvesting' : 'growing';
      const plotId = plotIds.get(planting.plot);
      const cropId = add('crops', { plotId, species, variety, areaM2, sownOn, status });
      const appetite = farm.appetite * wobble(index * farm.appetite) * (1 + age / 10);
      const feed = age === PAST_YEARS ? 'NPK granules' : planting.feed;
      for (const { day, ...work } of workOn({ ...planting, feed }, appetite)) {
        if (timeOf(day) < now)
          add('interventions', { ...work, plotId, cropIds: [cropId], at: iso(timeOf(day)) });
      }
    }
  }

  const dueIn = (days: number): string => iso(now + days * DAY_MS).slice(0, 10);
  const task = (plot: Planting['plot'], title: string, type: InterventionType, days: number): string =>
    add('tasks', { plotId: plotIds.get(plot), title, type, dueOn: dueIn(days), plannedMin: 45 });
  task('tunnel', 'Check the drip line', 'upkeep', 0);
  task('field', 'Pick for the market', 'harvest', 1);
  task('orchard', 'Spread compost', 'fertilising', 3);
  return ops;
}
