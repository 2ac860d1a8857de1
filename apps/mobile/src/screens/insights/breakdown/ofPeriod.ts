import { baselineRates, MEASURES } from '@farm/domain/costs/baselines';
import type { Item } from '@farm/domain/costs/items';
import { totalsOf } from '@farm/domain/costs/totals';
import { dotted } from '@/i18n/figureWords';
import {
  costLines,
  cropLines,
  harvestLines,
  itemLines,
  perKgAmount,
  section,
  type Breakdown,
  type Context,
  type Line,
} from './breakdown';
import type { FigureOf } from './figure';

export function cost({ type }: FigureOf<'cost'>, { figures, periodName, words }: Context): Breakdown {
  const { t } = words;
  const { totals, costByType } = figures();
  const { items, costCents } = type ? totalsOf(totals.items.filter((item) => item.type === type)) : totals;
  return {
    title: type ? t(`types.${type}`) : t('cropDetail.totalCost'),
    scope: periodName,
    value: words.cents(costCents),
    terms: (type ? [] : costByType).map((part, index) => ({
      sign: index > 0 ? '+' : undefined,
      label: t(`types.${part.type}`),
      value: words.cents(part.costCents),
    })),
    blanks: { costEur: items },
    lines: costLines(items, words),
  };
}

export function harvest(
  { cropId }: FigureOf<'harvest'>,
  { figures, periodName, words }: Context,
): Breakdown | undefined {
  const picked = figures().harvests.find(({ planting }) => planting?.id === cropId);
  if (!picked) return undefined;
  return {
    title: picked.planting ? words.crop(picked.planting) : words.t('insights.noCrop'),
    scope: periodName,
    value: words.kg(picked.kg),
    terms: [],
    lines: [
      ...section(
        words.t('breakdown.wholeLife'),
        cropLines(picked.seasons, (crop) => perKgAmount(crop, words)),
      ),
      ...harvestLines(picked.items, words),
    ],
  };
}

export function water(_: FigureOf<'water'>, { figures, periodName, words }: Context): Breakdown {
  const { t } = words;
  const { litres, areaM2, litresPerM2, plots, items } = figures().water;
  return {
    title: t('insights.waterUsed'),
    scope: periodName,
    value: words.perM2.water(litresPerM2),
    terms: [
      { label: t('breakdown.water'), value: words.litres(litres) },
      { sign: '÷', label: t('breakdown.plotsWatered', { count: plots.length }), value: words.area(areaM2) },
    ],
    lines: section(
      t('breakdown.waterings'),
      itemLines(items, (item) => words.litres(item.quantity), words),
    ),
  };
}

export function saved({ measure }: FigureOf<'saved'>, { figures, periodName, words }: Context): Breakdown {
  const { t } = words;
  const savings = measure === 'cost' ? figures().moneySaved : figures().waterSaved;
  const { missing } = savings;
  const write = words.amount[measure];
  const counted = savings.lines().map(({ item, baselinePerM2, expected, used }): Line => ({
    item,
    amount: () => {
      const gain = Number((expected - used).toFixed(2));
      return {
        value: gain < 0 ? `−${write(-gain)}` : write(Math.abs(gain)),
        working: `${words.perM2[measure](baselinePerM2)} × ${words.area(item.areaM2)} − ${write(used)}`,
        color: gain < 0 ? 'danger' : 'accent-text',
      };
    },
  }));
  const usedBy = (item: Item): string => write(MEASURES[measure].usedBy(item));
  return {
    title: t(`insights.saved.${measure}`),
    scope: periodName,
    value: words.saved(measure, savings),
    terms:
      savings.saved === null
        ? []
        : [
            { label: t('breakdown.atBaseline'), value: write(savings.expected) },
            { sign: '−', label: t(`breakdown.used.${measure}`), value: write(savings.used) },
          ],
    note:
      missing && missing !== 'days'
        ? `${t(`insights.missing.${measure}.${missing}`)}. ${t('baselines.intro')}`
        : t('baselines.intro'),
    lines: [
      ...section(t('breakdown.savingLines'), counted),
      ...section(t('breakdown.notCounted'), itemLines(savings.withoutBaseline, usedBy, words)),
    ],
  };
}

export function baseline(
  { measure, species, type }: FigureOf<'baseline'>,
  { ledger, clock, words, nameOf }: Context,
): Breakdown | undefined {
  const { t, formats } = words;
  const automatic = baselineRates(ledger, measure, clock).get(species)?.[type]?.automatic;
  if (!automatic) return undefined;
  const { days, used, areaM2, perM2, items } = automatic;
  const write = words.amount[measure];
  return {
    title: dotted(nameOf(species), t(`types.${type}`)),
    scope: `${formats.date(days.from)} – ${formats.date(Date.parse(days.to) - 1)}`,
    value: words.perM2[measure](perM2),
    terms: [
      { label: t(`breakdown.used.${measure}`), value: write(used) },
      { sign: '÷', label: t('breakdown.areaWorked'), value: words.area(areaM2) },
    ],
    lines: section(
      t('breakdown.counted'),
      items.map((item) => ({
        item,
        amount: () => ({ value: write(MEASURES[measure].usedBy(item)), note: words.area(item.areaM2) }),
      })),
    ),
  };
}
