import type { CropTotals } from '@farm/domain/costs/ledger';
import { itemsIn } from '@farm/domain/costs/periods';
import { rankedPractices } from '@farm/domain/costs/practices';
import * as totals from '@farm/domain/costs/totals';
import { predictedYields, yieldKgPerM2 } from '@farm/domain/insights/prediction';
import { dotted } from '@/i18n/figureWords';
import {
  costLines,
  cropLines,
  harvestLines,
  perKgAmount,
  section,
  type Breakdown,
  type Context,
  type Term,
} from './breakdown';
import type { FigureOf } from './figure';

function perKgSum(
  output: totals.Output,
  { words, hourlyRateEur }: Context,
): Pick<Breakdown, 'value' | 'terms' | 'note'> {
  const { t, formats } = words;
  const terms: Term[] = [
    { label: t('cropDetail.totalCost'), value: words.cents(output.costCents) },
    { sign: '÷', label: t('cropDetail.totalHarvest'), value: words.kg(output.harvestKg) },
  ];
  const value = words.perKg(totals.costPerKg(output));
  if (!hourlyRateEur || output.harvestKg === 0) return { value, terms };
  const note = t('breakdown.labour', {
    hours: formats.number(output.labourMin / 60),
    rate: formats.money(hourlyRateEur),
    labour: words.cents(totals.labourCents(output, hourlyRateEur)),
    amount: words.perKg(totals.costPerKgWithLabour(output, hourlyRateEur)),
  });
  return { value, terms, note };
}

function pooledSum(
  crops: readonly CropTotals[],
  heading: string,
  context: Context,
): Omit<Breakdown, 'title' | 'scope'> {
  const { words } = context;
  const uncosted = crops.filter((one) => !totals.hasCost(one));
  return {
    ...perKgSum(totals.pooled(crops), context),
    blanks: { costEur: crops.flatMap(({ items }) => items) },
    lines: [
      ...section(
        heading,
        cropLines(crops.filter(totals.hasCost), (one) => perKgAmount(one, words)),
      ),
      ...section(
        words.t('breakdown.uncostedCrops'),
        cropLines(uncosted, (one) => ({ value: words.kg(one.harvestKg) })),
      ),
    ],
  };
}

export function costPerKg(_: FigureOf<'costPerKg'>, context: Context): Breakdown {
  const { t } = context.words;
  return {
    title: t('insights.costPerKg'),
    scope: context.periodName,
    ...pooledSum(context.figures().harvestedCrops, t('breakdown.harvestedCrops'), context),
  };
}

export function crop({ cropId }: FigureOf<'crop'>, context: Context): Breakdown | undefined {
  const { ledger, period, periodName, words } = context;
  const life = ledger.crops.get(cropId);
  if (!life) return undefined;
  const items = itemsIn(life.items, period);
  return {
    title: words.crop(life.planting),
    scope: dotted(life.planting.plot.name, periodName),
    ...perKgSum(totals.totalsOf(items), context),
    blanks: { costEur: items },
    lines: [...harvestLines(items, words), ...costLines(items, words)],
  };
}

export function practice(
  { species, type, product }: FigureOf<'practice'>,
  context: Context,
): Breakdown | undefined {
  const { ledger, words, nameOf } = context;
  const found = rankedPractices(ledger)
    .get(species)
    ?.find((one) => one.type === type && one.product === product);
  if (!found) return undefined;
  return {
    title: words.practice(found),
    scope: nameOf(species),
    ...pooledSum(found.crops, words.t('breakdown.cropsThatUsedIt'), context),
  };
}

export function prediction(
  { cropId }: FigureOf<'prediction'>,
  { ledger, clock, medians, words }: Context,
): Breakdown | undefined {
  const { t } = words;
  const found = predictedYields(ledger, medians, clock).find((one) => one.crop.planting.id === cropId);
  if (!found) return undefined;
  const { planting } = found.crop;
  const basis = found.pastCrops.length > 0 ? 'breakdown.ownMedianYield' : 'breakdown.regionalMedianYield';
  return {
    title: t('insights.predictedYield'),
    scope: dotted(words.crop(planting), planting.plot.name),
    value: found.isYearly ? t('insights.aYear', { amount: words.kg(found.kg) }) : words.kg(found.kg),
    terms: [
      { label: t('cropDetail.area'), value: words.area(planting.areaM2) },
      { sign: '×', label: t(basis), value: words.perM2.kg(found.kgPerM2) },
    ],
    note: t('breakdown.medianYield'),
    lines: section(
      t('breakdown.finishedCrops'),
      cropLines(found.pastCrops, (past) => ({
        value: words.perM2.kg(yieldKgPerM2(past)),
        working: `${words.kg(past.harvestKg)} ÷ ${words.area(past.areaM2)}`,
      })),
    ),
  };
}
