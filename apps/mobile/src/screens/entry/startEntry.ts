import { unfinishedCrops } from '@farm/domain/forms/cropForm';
import { typedEntry, type TypedEntry } from '@farm/domain/forms/entryForm';
import type { DecimalMark } from '@farm/domain/input/typedNumber';
import { derivedId } from '@farm/domain/logbook/derivedId';
import type { Crop, Intervention, Task } from '@farm/domain/logbook/records';
import type { Logbook } from '@farm/sync';
import type { ScreenParams } from '@/navigation/routes';
import { newId } from '@/services/ids';

export interface EntryStart {
  draftName: string;
  typed: TypedEntry;
  edited?: Intervention;
  /** Becomes done when the entry is saved. */
  task?: Task;
}

/** A plot's only unfinished crop needs no tap. */
export function obviousCropIds(crops: readonly Crop[], plotId: string | undefined): string[] {
  const unfinished = unfinishedCrops(crops, plotId ?? '');
  return unfinished.length === 1 ? unfinished.map((crop) => crop.id) : [];
}

/** What the form holds when it opens, for each way of opening it. */
export function startEntry(
  params: ScreenParams['EntryForm'],
  logbook: Logbook,
  mark: DecimalMark,
): EntryStart {
  const { entryId = '', repeatId = '', taskId = '', plotId: givenPlotId, cropId } = params ?? {};
  const { interventions, plots, plotsById, crops, cropsById } = logbook.view();
  const draftName = `entry:${entryId}:${repeatId}:${taskId}:${cropId ?? givenPlotId ?? ''}`;
  const task = logbook.find('tasks', taskId);
  const ownId = task ? derivedId('intervention-from-task', task.id) : entryId;
  const edited = logbook.find('interventions', ownId);
  if (edited && !edited.deleted) return { draftName, edited, task, typed: typedEntry(edited, true, mark) };

  const fresh = { id: task ? ownId : newId(), at: new Date().toISOString() };
  const repeated = logbook.find('interventions', repeatId);
  if (repeated) {
    const growing = unfinishedCrops(crops, repeated.plotId).map((crop) => crop.id);
    const cropIds = repeated.cropIds.filter((id) => growing.includes(id));
    return {
      draftName,
      typed: typedEntry({ ...repeated, ...fresh, cropIds, photoKeys: [], notes: null }, false, mark),
    };
  }

  const crop = cropsById.get(cropId ?? task?.cropId ?? '');
  const last = interventions[0];
  const plotId =
    [crop?.plotId, givenPlotId, task?.plotId, last?.plotId, plots[0]?.id].find(
      (id) => id && plotsById.has(id),
    ) ?? undefined;
  const entry = {
    ...fresh,
    lineage: edited?.lineage,
    type: task?.type ?? last?.type ?? 'sowing',
    plotId,
    cropIds: crop ? [crop.id] : obviousCropIds(crops, plotId),
    labourMin: task?.plannedMin,
    notes: task?.title,
  };
  return { draftName, task, typed: typedEntry(entry, Boolean(task), mark) };
}
