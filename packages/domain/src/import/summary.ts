import { baselineRates, listPairs, type Measure } from '../costs/baselines';
import type { Ledger } from '../costs/ledger';
import { toCents } from '../costs/money';
import type { Clock } from '../costs/periods';
import type { InterventionType, Unit } from '../logbook/interventionTypes';
import { minutesOf } from '../logbook/planner';
import type { Intervention } from '../logbook/records';
import { speciesKey } from '../species';
import { inSteps, oncePerText, type Pace } from './pace';
import type { ImportedRecords } from './undo';

/** Figures to check against the sheet. */
export interface Summary {
  byType: Map<InterventionType, { entries: number; quantities: Map<Unit, number> }>;
  /** `null` when no entry has one. */
  costCents: number | null;
  valueCents: number | null;
  minutes: number;
  first?: string;
  last?: string;
  /** Whether an entry is old enough to change a baseline that savings are already counted against. */
  movesBaselines: boolean;
}

/** An automatic baseline is measured over a species' first days of a type of work. */
function baselineTest(
  { crops }: ImportedRecords,
  ledger: Ledger,
  clock: Clock,
): (entry: Intervention) => boolean {
  const keyOf = oncePerText(speciesKey);
  const speciesOf = new Map(
    [...ledger.records.crops, ...crops].map(({ id, species }) => [id, keyOf(species)]),
  );
  const measuredUntil = new Map<string, string>();
  for (const measure of ['cost', 'water'] as const)
    for (const { species, type, automatic, manualPerM2 } of listPairs(baselineRates(ledger, measure, clock)))
      if (automatic && manualPerM2 === null)
        measuredUntil.set(`${measure} ${type} ${species}`, automatic.days.to);
  const counts = (measure: Measure, { type, at, cropIds }: Intervention): boolean =>
    cropIds.some((id) => at < (measuredUntil.get(`${measure} ${type} ${speciesOf.get(id)}`) ?? ''));
  return (entry) => counts('water', entry) || (entry.costEur !== null && counts('cost', entry));
}

export async function summarise(
  added: ImportedRecords,
  ledger: Ledger,
  clock: Clock,
  pace: Pace,
): Promise<Summary> {
  const movesBaseline = baselineTest(added, ledger, clock);
  const sums: Summary = {
    byType: new Map(),
    costCents: null,
    valueCents: null,
    minutes: 0,
    movesBaselines: false,
  };
  await inSteps(added.interventions, pace, (entry) => {
    const { type, at, quantity, unit, costEur, valueEur } = entry;
    const ofType = sums.byType.get(type) ?? { entries: 0, quantities: new Map<Unit, number>() };
    sums.byType.set(type, ofType);
    ofType.entries++;
    if (quantity && unit) ofType.quantities.set(unit, (ofType.quantities.get(unit) ?? 0) + quantity);
    if (costEur !== null) sums.costCents = (sums.costCents ?? 0) + toCents(costEur);
    if (valueEur !== null) sums.valueCents = (sums.valueCents ?? 0) + toCents(valueEur);
    sums.minutes += minutesOf(entry);
    if (!sums.first || at < sums.first) sums.first = at;
    if (!sums.last || at > sums.last) sums.last = at;
    sums.movesBaselines ||= movesBaseline(entry);
  });
  return sums;
}
