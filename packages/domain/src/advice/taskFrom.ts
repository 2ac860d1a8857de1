import { derivedId } from '../logbook/derivedId';
import { taskSchema, type Task } from '../logbook/records';
import type { Records, Unstamped } from '../logbook/resources';
import type { Recommendation } from './recommendation';

export function taskIdOf({ id }: Pick<Recommendation, 'id'>): string {
  return derivedId('task-from-recommendation', id);
}

/** Advice that has come back rewrites its task while that is open, and otherwise makes another. */
function nextTaskId(id: string, tasks: readonly Task[]): string {
  const isClosed = tasks.some((task) => task.id === id && task.status !== 'open');
  return isClosed ? nextTaskId(taskIdOf({ id }), tasks) : id;
}

/** A title lists plots, whose names can be long. The cut never splits an emoji. */
function fitTitle(title: string): string {
  const max = taskSchema.shape.title.maxLength ?? Infinity;
  return title.length <= max ? title : `${title.slice(0, max - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** What "make it a task" saves. Advice about several plots gives one task, on none of them. */
export function taskFrom(
  item: Recommendation,
  { plots, crops, tasks }: Pick<Records, 'plots' | 'crops' | 'tasks'>,
  today: string,
): Unstamped<'tasks'> {
  const [plot, ...otherPlots] = plots.filter(({ id }) => item.plotIds.includes(id));
  const plotId = plot && otherPlots.length === 0 ? plot.id : null;
  const id = nextTaskId(taskIdOf(item), tasks);
  const { title, type, dueOn } = item.task;
  return {
    id,
    plotId,
    cropId: crops.find((crop) => crop.id === item.cropId && crop.plotId === plotId)?.id ?? null,
    title: fitTitle(title),
    type,
    dueOn: dueOn && dueOn > today ? dueOn : today,
    plannedMin: tasks.find((task) => task.id === id)?.plannedMin ?? 0,
    status: 'open',
    fromRecommendation: true,
  };
}
