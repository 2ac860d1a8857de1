import type { Entries } from '../costs/ledger';
import { rankedPractices } from '../costs/practices';
import { ownFigures, type FiguresBySpecies } from '../insights/comparison';
import type { WeatherFormats } from '../weather/formats';
import { cropName } from './findings';
import type { Advice } from './recommendation';

/** The median has two significant digits, so the grower who is the median must not look dearer than it. */
export function isAboveMedian(costPerKg: number, median: number): boolean {
  return Number(costPerKg.toPrecision(2)) > median;
}

/** For each species that costs the grower more per kg than the regional median: their own cheapest practice. */
export function costAdvice(records: Entries, medians: FiguresBySpecies, formats: WeatherFormats): Advice[] {
  const { t, euros } = formats;
  const practices = rankedPractices(records);
  return [...ownFigures(records)].flatMap(([species, { costPerKg }]): Advice | [] => {
    const median = medians.get(species)?.costPerKg ?? null;
    if (costPerKg === null || median === null || !isAboveMedian(costPerKg, median)) return [];
    const crop = cropName(species, formats);
    const [cheapest] = practices.get(species) ?? [];
    const type = cheapest && t(`types.${cheapest.type}`).toLowerCase();
    const practice = cheapest?.product
      ? t('advice.cost.practice', { type, product: cheapest.product })
      : type;
    return {
      rule: 'cost',
      event: species,
      plotIds: [],
      cropId: null,
      text: practice ? t('advice.cost.text', { crop, practice }) : t('advice.cost.noPractice', { crop }),
      reason: t(cheapest ? 'advice.cost.reason' : 'advice.cost.reasonNoPractice', {
        own: euros(costPerKg),
        median: euros(median),
        cheapest: euros(cheapest?.costPerKg ?? 0),
      }),
      expiresAt: null,
      task: { title: t('advice.cost.task', { crop }), type: 'upkeep', dueOn: null },
    };
  });
}
