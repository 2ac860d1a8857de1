import { finishedCrops, type CropTotals } from '@farm/domain/costs/ledger';
import { figuresOf } from '@farm/domain/insights/comparison';
import { IMPACT_WEIGHTS, impactOf, INPUTS, STARTING_POINTS, type Impact } from '@farm/domain/insights/impact';
import { NO_FIGURE } from '@/i18n/figureWords';
import { cropLines, itemLines, section, type Breakdown, type Context, type Term } from './breakdown';
import type { FigureOf } from './figure';

function impactIn({ figures, medians }: Context): Impact {
  return impactOf(figures().workedCrops, figures().waterSaved, medians);
}

export function impact(_: FigureOf<'impact'>, context: Context): Breakdown {
  const { t, formats, percent } = context.words;
  const { score, ...ratios } = impactIn(context);
  const loads = INPUTS.map((name): Term => ({
    sign: '−',
    label: `${t(`insights.inputs.${name}`)} (${IMPACT_WEIGHTS[name]} × ${percent(ratios[name].ratio)})`,
    value: formats.number(IMPACT_WEIGHTS[name] * ratios[name].ratio, 1),
  }));
  return {
    title: t('insights.impact'),
    scope: context.periodName,
    value: String(score ?? NO_FIGURE),
    terms:
      score === null
        ? []
        : [{ label: t('breakdown.startingPoints'), value: String(STARTING_POINTS) }, ...loads],
    note: t(score === null ? 'insights.noImpact' : 'breakdown.impactRange'),
    lines: [],
  };
}

export function input({ input: name }: FigureOf<'input'>, context: Context): Breakdown {
  const { words, figures, periodName } = context;
  const { t } = words;
  const { used, reference, ratio, estimated } = impactIn(context)[name];
  const write = { water: words.litres, fertiliser: words.kg, treatments: words.figure.treatmentsPerCrop }[
    name
  ];
  const usedBy = (crop: CropTotals): number => (name === 'fertiliser' ? crop.fertiliserKg : crop.treatments);
  return {
    title: t(`insights.inputs.${name}`),
    scope: periodName,
    value: words.percent(ratio),
    terms: [
      { label: t('breakdown.used.water'), value: write(used) },
      {
        sign: '÷',
        label: t(name === 'water' ? 'breakdown.atBaseline' : 'breakdown.atMedian'),
        value: write(reference),
      },
    ],
    note: estimated ? t('breakdown.estimated') : undefined,
    lines:
      name === 'water'
        ? section(
            t('breakdown.waterings'),
            itemLines(figures().water.items, (item) => write(item.quantity), words),
          )
        : section(
            t('breakdown.workedCrops'),
            cropLines(figures().workedCrops, (crop) => ({ value: write(usedBy(crop)) })),
          ),
  };
}

export function own(
  { species, name }: FigureOf<'own'>,
  { ledger, medians, words, nameOf }: Context,
): Breakdown {
  const { t } = words;
  const crops = finishedCrops(ledger).filter(({ planting }) => planting.species === species);
  const write = (some: readonly CropTotals[]): string =>
    words.figure[name](some.length > 0 ? figuresOf(some)[name] : null);
  return {
    title: t(`insights.figures.${name}`),
    scope: nameOf(species),
    value: write(crops),
    terms: [],
    note: t('breakdown.own', { median: words.figure[name](medians.get(species)?.[name] ?? null) }),
    lines: section(
      t('breakdown.finishedCrops'),
      cropLines(crops, (crop) => ({ value: write([crop]), note: words.area(crop.planting.areaM2) })),
    ),
  };
}
