import { v7 } from 'uuid';
import { groupBy } from '../costs/sums';
import type { RecordOf, Records } from '../logbook/resources';

/** What an import makes, parents first. */
export const IMPORTED = ['plots', 'crops', 'interventions'] as const;
export type Imported = (typeof IMPORTED)[number];
export type ImportedRecords = { [R in Imported]: RecordOf[R][] };
type Change = { [R in Imported]: { resource: R; record: RecordOf[R] } }[Imported];

export const changesOf = (records: ImportedRecords): Change[] =>
  IMPORTED.flatMap((resource) => records[resource].map((record) => ({ resource, record }) as Change));

/** An import is stored only as this id on its records, so the id holds its time. */
export const newImportId = (now: number, random: Uint8Array): string => v7({ msecs: now, random });
const timeOf = (importId: string): number => parseInt(importId.replace('-', '').slice(0, 12), 16);

/** An import, with the records that undoing it deletes. */
export interface PastImport extends ImportedRecords {
  id: string;
  at: number;
  /** How many of its plots and crops would stay, as other work has come to rest on them. */
  kept: number;
}

/** The plots and crops that a record from outside their own import names. */
function inUse({ plots, crops, interventions, tasks }: Records): Set<string> {
  const importOf = new Map([...plots, ...crops].map(({ id, importId }) => [id, importId]));
  const used = new Set<string>();
  const mark = (ids: (string | null)[], by: string | null): void => {
    for (const id of ids) if (id && importOf.get(id) !== by) used.add(id);
  };
  for (const { plotId, cropIds, importId } of interventions) mark([plotId, ...cropIds], importId);
  for (const { plotId, cropId } of tasks) mark([plotId, cropId], null);
  for (const crop of crops)
    mark(
      [crop, ...(crop.earlierPlaces ?? [])].map(({ plotId }) => plotId),
      used.has(crop.id) ? null : crop.importId,
    );
  return used;
}

/** Those that have something left to undo, latest first. */
export function pastImports(records: Records): PastImport[] {
  const used = inUse(records);
  const plots = groupBy(records.plots, ({ importId }) => importId);
  const crops = groupBy(records.crops, ({ importId }) => importId);
  const entries = groupBy(records.interventions, ({ importId }) => importId);
  const isFree = ({ id }: { id: string }): boolean => !used.has(id);
  return [...new Set([...plots.keys(), ...crops.keys(), ...entries.keys()])]
    .filter((id) => id !== null)
    .map((id) => ({
      id,
      at: timeOf(id),
      plots: plots.get(id)?.filter(isFree) ?? [],
      crops: crops.get(id)?.filter(isFree) ?? [],
      interventions: entries.get(id) ?? [],
      kept: [...(plots.get(id) ?? []), ...(crops.get(id) ?? [])].filter((record) => !isFree(record)).length,
    }))
    .filter((past) => IMPORTED.some((resource) => past[resource].length > 0))
    .sort((a, b) => b.at - a.at);
}
