import type { TypedEntry } from '@farm/domain/forms/entryForm';
import { editedJob, newEntry, repeatedJob } from '@farm/domain/forms/workForm';
import type { DecimalMark } from '@farm/domain/input/typedNumber';
import { plotsInUse } from '@farm/domain/logbook/blocks';
import { jobOf } from '@farm/domain/logbook/jobs';
import { entryIdOf, nextEntryId, statusOf } from '@farm/domain/logbook/taskEntries';
import type { Logbook } from '@farm/sync';
import type { ScreenParams } from '@/navigation/routes';
import { newId } from '@/services/ids';
import { entryStates } from '@/services/taskEntries';

type Opening = NonNullable<ScreenParams['EntryForm']>;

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
  { mark, at }: { mark: DecimalMark; at: string },
): TypedEntry {
  const view = logbook.view();
  const { interventions, plots, plotsById, crops, cropsById } = view;
  const edited = logbook.find('interventions', ownId ?? '');
  if (edited) return editedJob(jobOf(edited, interventions), crops, mark);

  const fresh = { id: ownId ?? newId(), at };
  const repeated = logbook.find('interventions', repeatId);
  if (repeated) return repeatedJob(jobOf(repeated, interventions), fresh, view, mark);

  const task = logbook.find('tasks', taskId);
  const crop = cropsById.get(cropId ?? task?.cropId ?? '');
  const last = interventions[0];
  const inUse = plotsInUse(plots);
  const plotId =
    [crop?.plotId, givenPlotId, task?.plotId].find((id) => id && plotsById.has(id)) ??
    (inUse.find(({ id }) => id === last?.plotId) ?? inUse[0])?.id;
  const entry = {
    ...fresh,
    type: task?.type ?? last?.type ?? 'sowing',
    plotId,
    cropIds: crop ? [crop.id] : [],
    labourMin: task?.plannedMin,
    notes: task?.title,
  };
  return newEntry(entry, Boolean(ownId), crops, mark);
}
