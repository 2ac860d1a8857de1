import { unfinishedCrops } from '@farm/domain/forms/cropForm';
import type { FormContext } from '@farm/domain/forms/formContext';
import { repeatedCropIds, typedEntry, type TypedEntry } from '@farm/domain/forms/entryForm';
import type { Crop } from '@farm/domain/logbook/records';
import { entryIdOf, nextEntryId, statusOf } from '@farm/domain/logbook/taskEntries';
import type { Logbook } from '@farm/sync';
import type { ScreenParams } from '@/navigation/routes';
import { newId } from '@/services/ids';
import { entryStates } from '@/services/taskEntries';

type Opening = NonNullable<ScreenParams['EntryForm']>;

/** A plot's only unfinished crop needs no tap. */
export function obviousCropIds(crops: readonly Crop[], plotId: string | undefined): string[] {
  const unfinished = unfinishedCrops(crops, plotId ?? '');
  return unfinished.length === 1 ? unfinished.map((crop) => crop.id) : [];
}

export function draftNameOf({ entryId = '', repeatId = '', taskId = '', plotId, cropId }: Opening): string {
  return `entry:${entryId}:${repeatId}:${taskId}:${cropId ?? plotId ?? ''}`;
}

/** The id to save under, where the opening settles it. A done task opens its entry, and an open one a new entry. */
export function ownEntryId({ entryId, taskId = '' }: Opening, logbook: Logbook): string | undefined {
  const task = logbook.find('tasks', taskId);
  if (!task) return entryId;
  const stateOf = entryStates(logbook);
  return statusOf(task, stateOf) === 'done' ? entryIdOf(task) : nextEntryId(task, stateOf);
}

/** What the form holds when it opens, for each way of opening it. */
export function startEntry(
  { repeatId = '', taskId = '', plotId: givenPlotId, cropId }: Opening,
  ownId: string | undefined,
  logbook: Logbook,
  { mark, now }: FormContext,
): TypedEntry {
  const edited = logbook.find('interventions', ownId ?? '');
  if (edited) return typedEntry(edited, true, mark);

  const { interventions, plots, plotsById, crops, cropsById } = logbook.view();
  const fresh = { id: ownId ?? newId(), at: new Date(now()).toISOString() };
  const repeated = logbook.find('interventions', repeatId);
  if (repeated) {
    const cropIds = repeatedCropIds(repeated, crops);
    return typedEntry({ ...repeated, ...fresh, cropIds, photoKeys: [], notes: null }, false, mark);
  }

  const task = logbook.find('tasks', taskId);
  const crop = cropsById.get(cropId ?? task?.cropId ?? '');
  const last = interventions[0];
  const plotId =
    [crop?.plotId, givenPlotId, task?.plotId, last?.plotId, plots[0]?.id].find(
      (id) => id && plotsById.has(id),
    ) ?? undefined;
  const entry = {
    ...fresh,
    type: task?.type ?? last?.type ?? 'sowing',
    plotId,
    cropIds: crop ? [crop.id] : obviousCropIds(crops, plotId),
    labourMin: task?.plannedMin,
    notes: task?.title,
  };
  return typedEntry(entry, Boolean(ownId), mark);
}
