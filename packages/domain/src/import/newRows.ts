import { localDate } from '../costs/periods';
import type { Intervention } from '../logbook/records';
import { speciesKey } from '../species';
import type { Destination } from './destination';
import { inSteps, oncePerText, type Pace } from './pace';
import type { EntryRow } from './rows/entryRows';

/** Gives each row its id, and keeps those that no earlier import has brought. */
export async function unimportedRows(
  rows: readonly EntryRow[],
  destination: Destination,
  pace: Pace,
): Promise<EntryRow[]> {
  const { target } = destination;
  const standingImports = new Set(target.records.interventions.map(({ importId }) => importId));
  const seen = new Map<string, number>();
  const fresh: EntryRow[] = [];
  await inSteps(rows, pace, (row) => {
    const { entry, exportedId } = row;
    // A row that was copied in an export keeps the id of the one that it was copied from.
    const key = exportedId && !seen.has(exportedId) ? exportedId : row.contents;
    const twins = seen.get(key) ?? 0;
    seen.set(key, twins + 1);
    entry.id =
      key === exportedId
        ? destination.idOfExported('interventions', key)
        : destination.idFor('interventions', `${key}|${twins}`);
    // An entry that the grower has deleted stays so, unless its whole import was undone.
    const earlier = target.find('interventions', entry.id);
    if (!earlier || !standingImports.has(earlier.importId)) fresh.push(row);
  });
  return fresh;
}

/**
 * The fresh rows with the day, plot, type, species and quantity of an entry that no other row accounts for: work that
 * was also logged in the app, or whose notes have changed in the sheet since it was imported.
 */
export async function lookalikes(
  fresh: readonly EntryRow[],
  all: readonly EntryRow[],
  { target }: Destination,
  pace: Pace,
): Promise<Set<EntryRow>> {
  const { crops, interventions } = target.records;
  const accountedFor = new Set(all.map(({ entry }) => entry.id));
  const keyOfSpecies = oncePerText(speciesKey);
  const speciesOf = new Map(crops.map(({ id, species }) => [id, species]));
  const outline = ({ at, plotId, type, quantity }: Intervention, species: string[]): string =>
    [
      localDate(at, target.timeZone).toDateString(),
      plotId,
      type,
      quantity,
      species.map(keyOfSpecies).sort(),
    ].join();

  const unmatched = new Map<string, number>();
  await inSteps(interventions, pace, (entry) => {
    if (accountedFor.has(entry.id)) return;
    const key = outline(
      entry,
      entry.cropIds.flatMap((id) => speciesOf.get(id) ?? []),
    );
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  });
  const found = new Set<EntryRow>();
  await inSteps(
    unmatched.size > 0 ? fresh : [],
    () => pace(1),
    (row) => {
      const key = outline(
        row.entry,
        row.crops.map(({ species }) => species),
      );
      const left = unmatched.get(key);
      if (!left) return;
      unmatched.set(key, left - 1);
      found.add(row);
    },
  );
  return found;
}
