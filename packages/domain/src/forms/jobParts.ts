import { plotAreaAt } from '../costs/ground';
import { splitByArea, type Area } from '../costs/split';
import { wholeOf, type Job } from '../logbook/jobs';
import type { Intervention, Plot } from '../logbook/records';
import { changedFields } from './rebase';

const SHARED_FIELDS = ['quantity', 'count', 'costEur', 'valueEur', 'labourMin'] as const;
type SharedField = (typeof SHARED_FIELDS)[number];

const FINEST_DECIMALS = 7;

/** To the gram, or finer where that would round the total or leave a plot with nothing. */
function splitFinely(total: number, areas: readonly Area[], decimals: number): number[] {
  const shares = splitByArea(total, areas, decimals);
  const isExact = Number(total.toFixed(decimals)) === total && !shares.includes(0);
  return isExact || decimals === FINEST_DECIMALS ? shares : splitFinely(total, areas, decimals + 1);
}

function sharesOf(whole: Intervention, field: SharedField, areas: readonly Area[]): (number | null)[] {
  const total = whole[field];
  if (!total || areas.length === 1) return areas.map(() => total);
  if (field === 'costEur' || field === 'valueEur') return splitByArea(total, areas, 2);
  if (field === 'count') return splitFinely(total, areas, 2);
  const isMeasured = field === 'quantity' && (whole.unit === 'kg' || whole.unit === 'l');
  return isMeasured ? splitFinely(total, areas, 3) : splitByArea(total, areas, 0);
}

/**
 * One entry for each plot, with amounts shared by area so that they add up exactly. An edit changes only what was
 * changed in the whole: a corrected note does not share last year's water out again.
 */
export function jobParts(whole: Intervention, plots: readonly Plot[], edited?: Job): Intervention[] {
  const areas = plots.map((plot) => ({ id: plot.id, areaM2: plotAreaAt(plot, whole.at) }));
  const shares = SHARED_FIELDS.map((field) => [field, sharesOf(whole, field, areas)] as const);
  const storedOn = new Map(edited?.map((entry) => [entry.plotId, entry]));
  const keepsPlots = edited?.length === plots.length && plots.every(({ id }) => storedOn.has(id));
  const changed = [
    ...(edited ? changedFields(whole, wholeOf(edited)) : []),
    ...(keepsPlots ? [] : SHARED_FIELDS),
  ];
  return plots.map(({ id: plotId }, index) => {
    const part = {
      ...whole,
      plotId,
      ...Object.fromEntries(shares.map(([field, all]) => [field, all[index]])),
    };
    const stored = storedOn.get(plotId);
    return stored ? { ...stored, ...Object.fromEntries(changed.map((field) => [field, part[field]])) } : part;
  });
}
