import type { Item } from '@farm/domain/costs/items';
import {
  isAwaited,
  marginOf,
  outsideMargins,
  valuedSeasons,
  type Column,
} from '@farm/domain/insights/margins';
import { amountWords } from '@/i18n/entryWords';
import { dotted, type Wording } from '@/i18n/figureWords';
import {
  costLines,
  cropLines,
  harvestLines,
  itemLines,
  section,
  type Breakdown,
  type Context,
  type Line,
  type Term,
} from './breakdown';
import type { FigureOf } from './figure';

function valueLines(items: readonly Item[], words: Wording): Line[] {
  const { t, formats } = words;
  const amountOf = (item: Item) => () => ({
    value: words.cents(item.valueCents),
    note: words.share(item),
    working: amountWords(item.entry, t, formats),
  });
  return section(
    t('breakdown.harvests'),
    items.filter(({ type }) => type === 'harvest').map((item) => ({ item, amount: amountOf(item) })),
  );
}

function labourLines(items: readonly Item[], words: Wording): Line[] {
  const timed = items.filter(({ labourMin }) => labourMin > 0);
  return section(
    words.t('margins.names.hours'),
    itemLines(timed, (item) => words.formats.quantity(Number(item.labourMin.toFixed(1)), 'min'), words),
  );
}

export function margin(
  { column, year, species, cropId, awaited = false }: FigureOf<'margin'>,
  { ledger, clock, hourlyRateEur, words, nameOf }: Context,
): Breakdown | undefined {
  const { t, column: write } = words;
  const seasons = [...ledger.crops.values()]
    .filter(({ planting }) => (cropId ? planting.id === cropId : !species || planting.species === species))
    .flatMap((crop) => valuedSeasons(crop, clock))
    .filter((season) => season.year === year && (cropId || isAwaited(season) === awaited));
  if (!seasons[0]) return undefined;
  const sum = marginOf(seasons, hourlyRateEur);
  const items = [...sum.items].sort(
    (a, b) => Number(a.entry.at < b.entry.at) - Number(a.entry.at > b.entry.at),
  );
  const term = (name: Column): Term => ({ label: t(`margins.names.${name}`), value: write(name, sum[name]) });
  const labour = t('margins.labour', {
    hours: write('hours', sum.hours),
    rate: words.amount.cost(hourlyRateEur),
  });
  const workings: Record<Column, { terms?: Term[]; lists?: (typeof costLines)[] }> = {
    harvest: { lists: [harvestLines] },
    value: { lists: [valueLines] },
    cost: { lists: [costLines] },
    hours: { lists: [labourLines] },
    margin: { terms: [term('value'), { sign: '−', ...term('cost') }], lists: [valueLines, costLines] },
    perM2: {
      terms: [term('margin'), { sign: '÷', label: t('margins.area'), value: words.area(sum.areaM2) }],
    },
    perHour: { terms: [term('margin'), { sign: '÷', ...term('hours') }], lists: [labourLines] },
    afterLabour: {
      terms: [term('margin'), { sign: '−', label: labour, value: words.amount.cost(sum.labour) }],
      lists: [labourLines],
    },
  };
  const { terms = [], lists = [] } = workings[column];
  const crops = cropLines(cropId ? [] : seasons, (season) => {
    const own = marginOf([season], hourlyRateEur);
    return {
      value: write(column, own[column]),
      note: words.area(season.areaM2),
      working: own.cost === null ? t('insights.noCostLogged') : undefined,
    };
  });
  return {
    title: cropId
      ? words.crop(seasons[0].planting)
      : species
        ? nameOf(species)
        : t(awaited ? 'margins.notPicked' : 'margins.all'),
    scope: dotted(term(column).label, String(year)),
    value: term(column).value,
    terms,
    blanks: {
      valueEur: terms.length > 0 || column === 'value' ? items : undefined,
      costEur: terms.length > 0 || column === 'cost' ? items : undefined,
    },
    lines: [...section(t('export.sheets.crops'), crops), ...lists.flatMap((list) => list(items, words))],
  };
}

export function outside({ year }: FigureOf<'outside'>, { ledger, clock, words }: Context): Breakdown {
  const { t } = words;
  const { items, costCents, harvestKg } = outsideMargins(ledger, year, clock);
  return {
    title: t('insights.noCrop'),
    scope: String(year),
    value: costCents ? words.cents(costCents) : words.kg(harvestKg),
    terms: [],
    note: t('margins.outsideNote'),
    lines: [...costLines(items, words), ...harvestLines(items, words)],
  };
}
