import { addWeeks, format, startOfISOWeek } from 'date-fns';
import { sumOf } from '../costs/sums';
import type { Intervention, Task } from './records';
import type { Records } from './resources';
import { entryIdOf } from './taskEntries';

export interface PlannerWeek {
  start: Date;
  /** Those due this week, and those due earlier whose work was logged in it. */
  tasks: Task[];
  /** Open tasks of earlier weeks; only the current week has them. */
  overdue: Task[];
  plannedMin: number;
  loggedMin: number;
}

/** Upkeep's minutes may be stored as its labour, as its quantity or as both. Labour counts first. */
export function minutesOf(entry: Partial<Intervention>): number {
  return entry.labourMin || (entry.unit === 'min' ? (entry.quantity ?? 0) : 0);
}

/** A week from Monday in the device's time zone, `offset` weeks from the current one. */
export function plannerWeek(
  records: Pick<Records, 'tasks' | 'interventions'>,
  now: number,
  offset: number,
): PlannerWeek {
  const start = addWeeks(startOfISOWeek(now), offset);
  const end = addWeeks(start, 1);
  const [firstDay, endDay] = [format(start, 'yyyy-MM-dd'), format(end, 'yyyy-MM-dd')];
  const [from, to] = [start.toISOString(), end.toISOString()];
  const byDay = (tasks: Task[]): Task[] =>
    tasks.sort((a, b) => (a.dueOn + a.title + a.id < b.dueOn + b.title + b.id ? -1 : 1));
  const logged = records.interventions.filter(({ at }) => at >= from && at < to);
  const loggedIds = new Set(logged.map(({ id }) => id));
  const isOfWeek = (task: Task): boolean =>
    task.dueOn < firstDay ? task.status === 'done' && loggedIds.has(entryIdOf(task)) : task.dueOn < endDay;
  const tasks = byDay(records.tasks.filter(isOfWeek));
  return {
    start,
    tasks,
    overdue:
      offset === 0
        ? byDay(records.tasks.filter(({ dueOn, status }) => status === 'open' && dueOn < firstDay))
        : [],
    plannedMin: sumOf(tasks, (task) => (task.status === 'skipped' ? 0 : task.plannedMin)),
    loggedMin: sumOf(logged, minutesOf),
  };
}
