import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import type { Intervention } from '@farm/domain/logbook/records';
import { isPlanted } from '@farm/domain/logbook/room';
import { TREATMENTS, WATERING, type Planting } from './cropPlan';

export const WEEK = 7;

type Fields = Partial<Intervention>;
/** `day` counts from the sowing. */
export type Work = Fields & { day: number; type: InterventionType };

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));
/** Within a fifth of 1, and different each day, so that the figures do not look ruled. */
export const wobble = (day: number): number => 1 + 0.2 * Math.sin(day * 12.9);

export function weekly(first: number, last: number, weeks = 1): number[] {
  const step = weeks * WEEK;
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}

function picked(kg: number, [eur, measure, kgEach = 1]: Planting['price']): Fields {
  const count = rounded(kg / kgEach, measure ? 0 : 1);
  return {
    quantity: rounded(count * kgEach, 3),
    valueEur: rounded(count * eur, 2),
    ...(measure && { count, measure }),
  };
}

function watered(litres: number, { plots: [plot = ''] }: Planting): Fields {
  const { measure, litresEach = 1 } = WATERING[plot] ?? {};
  const count = Math.round(litres / litresEach);
  return { quantity: count * litresEach, ...(measure && { count, measure }) };
}

function sprayed(treatment: keyof typeof TREATMENTS, areaM2: number): Fields {
  const { perM2, ...facts } = TREATMENTS[treatment];
  const count = rounded(perM2 * areaM2, 1);
  return { ...facts, count, quantity: facts.measure === 'ml' ? count / 1000 : null };
}

/** A season's work on one of the planting's plots. */
export function workOn(planting: Planting, appetite: number): Work[] {
  const { areaM2, harvestDays, kgPerM2, feed, treatment, nurseryDays: outOn = 0 } = planting;
  const [firstDay, lastDay] = harvestDays;
  const amount = (perM2: number, day: number, decimals: number): number =>
    rounded(perM2 * areaM2 * appetite * wobble(day), decimals);
  /** `minutes` are for 60 m². A larger area goes quicker by the m². */
  const each = (
    days: number[],
    type: InterventionType,
    minutes: number,
    of: (day: number) => Fields,
  ): Work[] =>
    days.map((day) => ({ day, type, labourMin: Math.round(minutes * Math.sqrt(areaM2 / 60)), ...of(day) }));
  const pickings = weekly(...harvestDays);
  return [
    ...each(isPlanted(planting.species) ? [] : [0], 'sowing', 90, (day) => ({
      quantity: areaM2 * 10,
      costEur: amount(0.6, day, 2),
    })),
    ...each(weekly(outOn + 2, lastDay), 'watering', 15, (day) => ({
      ...watered(amount(8, day, 0), planting),
      costEur: amount(0.032, day, 2),
    })),
    ...each(weekly(outOn + 12, lastDay, 6), 'fertilising', 40, (day) => ({
      ...(feed === 'Nettle feed'
        ? { count: amount(0.2, day, 0), measure: 'l' }
        : { quantity: amount(0.2, day, 1) }),
      costEur: amount(0.15, day, 2),
      product: feed,
    })),
    ...(treatment
      ? each(weekly(outOn + 45, firstDay - WEEK, 5), 'treatment', 30, (day) => ({
          ...sprayed(treatment, areaM2),
          growthStage: day < firstDay * 0.6 ? 'BBCH 19' : null,
          costEur: amount(0.12, day, 2),
        }))
      : []),
    ...each(weekly(outOn + 18, lastDay, 4), 'upkeep', 60, () => ({})),
    ...each(pickings, 'harvest', 45, (day) =>
      picked((kgPerM2 * areaM2 * wobble(day + appetite)) / pickings.length, planting.price),
    ),
  ];
}
