import { plotAreaAt } from '../costs/ground';
import { itemsOf, plantingsOf } from '../costs/items';
import { partIn, type Period } from '../costs/periods';
import { byName } from '../input/naturalOrder';
import type { InterventionType, Unit } from '../logbook/interventionTypes';
import { metricSize } from '../logbook/measures';
import type { Crop, Intervention, Plot } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { speciesCodes } from './eppoCodes';

const M2_PER_HECTARE = 10_000;
const DOSE_UNITS = ['kg', 'l'] as const;

export interface Amount {
  value: number;
  unit: Unit;
}

/** A row of the register: what one entry put on one crop, or on its whole plot when it names none. */
export interface Use {
  entry: Intervention;
  plot: Plot;
  crop: Crop | null;
  eppoCode: string | null;
  /** The crop's part of the entry, from 0 to 1. */
  share: number;
  /** `null` too for a measure of unknown size, such as a packet. */
  amount: Amount | null;
  hectares: number;
}

function amountOf({ quantity, unit, count, measure }: Intervention, share: number): Amount | null {
  if (quantity && unit) return { value: quantity * share, unit };
  for (const unit of DOSE_UNITS) {
    const size = measure && metricSize(measure, unit);
    if (count && size) return { value: count * size * share, unit };
  }
  return null;
}

/** A period's work of these types, oldest first and then by plot, on the areas of its own day. */
export function usesIn(records: Records, period: Period, types: readonly InterventionType[]): Use[] {
  const plots = new Map(records.plots.map((plot) => [plot.id, plot]));
  const plantings = plantingsOf(records);
  const codeOf = speciesCodes(records.crops);
  const entries = partIn(records.interventions, period, ({ at }) => at).filter(({ type }) =>
    types.includes(type),
  );
  const plotOf = ({ plotId }: Intervention): Plot => plots.get(plotId) as Plot;
  entries.reverse().sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at) || byName(plotOf(a), plotOf(b)));
  return entries.flatMap((entry) => {
    const plot = plotOf(entry);
    return itemsOf(entry, plantings).map(({ planting, share, areaM2 }) => {
      const crop = planting?.crop ?? null;
      return {
        entry,
        plot,
        crop,
        eppoCode: crop && (crop.eppoCode ?? codeOf(crop.species) ?? null),
        share,
        amount: amountOf(entry, share),
        hectares: (crop ? areaM2 : plotAreaAt(plot, entry.at)) / M2_PER_HECTARE,
      };
    });
  });
}

/** In the amount's unit, to four significant digits. */
export function dosePerHectare({ amount, hectares }: Use): number | null {
  return amount && Number((amount.value / hectares).toPrecision(4));
}

export type Gap = 'product' | 'authorisationNumber' | 'amount' | 'crop' | 'eppoCode';

/** What a treatment's row lacks. The regulation asks for a growth stage only where it matters, so none is no gap. */
export function gapsOf({ entry, amount, crop, eppoCode }: Use): Gap[] {
  const { product, authorisationNumber } = entry;
  const held: Record<Gap, unknown> = {
    product,
    authorisationNumber,
    amount,
    crop,
    eppoCode: eppoCode ?? !crop,
  };
  return (Object.keys(held) as Gap[]).filter((gap) => !held[gap]);
}
