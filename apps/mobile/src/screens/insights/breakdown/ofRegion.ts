import type { CropTotals } from '@farm/domain/costs/ledger';
import { pastSeasons } from '@farm/domain/costs/seasons';
import { figuresOf } from '@farm/domain/insights/comparison';
import {
  IMPACT_WEIGHTS,
  impactOf,
  INPUTS,
  MAX_LOAD,
  STARTING_POINTS,
  type Impact,
  type Input,
} from '@farm/domain/insights/impact';
import { NO_FIGURE } from '@/i18n/figureWords';
import { cropLines, itemLines, section, type Breakdown, type Context, type Term } from './breakdown';
import type { FigureOf } from './figure';

function impactIn({ figures, medians }: Context): Impact {
  return impactOf(figures().workedCrops, figures().waterSaved, medians);
}

function whyLowest(name: Input, { words: { t } }: Context): string {
  return t('breakdown.zeroReference', { cause: t(`insights.zeroReference.${name}`) });
}

export function impact(_: FigureOf<'impact'>, context: Context): Breakdown {
  const { t, formats, percent } = context.words;
  const { score, ...ratios } = impactIn(context);
  const unbounded = INPUTS.find((name) => ratios[name].ratio === Infinity);
  const loads = INPUTS.map((name): Term => {
    const { ratio } = ratios[name];
    const label = t(`insights.inputs.${name}`);
    if (ratio === Infinity) return { sign: '−', label, value: `> ${MAX_LOAD}` };
    return {
      sign: '−',
      label: `${label} (${IMPACT_WEIGHTS[name]} × ${percent(ratio)})`,
      value: formats.number(IMPACT_WEIGHTS[name] * ratio, 1),
    };
  });
  return {
    title: t('insights.impact'),
    scope: context.periodName,
    value: String(score ?? NO_FIGURE),
    terms:
      score === null
        ? []
        : [{ label: t('breakdown.startingPoints'), value: String(STARTING_POINTS) }, ...loads],
    note: unbounded
      ? whyLowest(unbounded, context)
      : t(score === null ? 'insights.noImpact' : 'breakdown.impactRange'),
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
  const usedBy = (crop: CropTotals): number | null =>
    name === 'fertiliser' ? crop.fertiliserKg : crop.treatments;
  return {
    title: t(`insights.inputs.${name}`),
    scope: periodName,
    value: ratio === Infinity ? t('insights.above') : words.percent(ratio),
    terms: [
      { label: t('breakdown.used.water'), value: write(used) },
      {
        sign: '÷',
        label: t(name === 'water' ? 'breakdown.atBaseline' : 'breakdown.atMedian'),
        value: write(reference),
      },
    ],
    note: ratio === Infinity ? whyLowest(name, context) : estimated ? t('breakdown.estimated') : undefined,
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
  { ledger, clock, medians, words, nameOf }: Context,
): Breakdown {
  const { t } = words;
  const crops = pastSeasons(ledger, clock).filter(({ planting }) => planting.species === species);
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
      cropLines(crops, (crop) => ({ value: write([crop]), note: words.area(crop.areaM2) })),
    ),
  };
}
