import { z } from 'zod';
import { taskSchema, type Task } from '../logbook/records';
import { numberIn, type FormContext } from './formContext';
import { readAs } from './readAs';

export type TypedTask = Omit<
  Task,
  'plannedMin' | 'dueOn' | 'createdAt' | 'updatedAt' | 'deleted' | 'lineage'
> & {
  plannedMin: string;
  dueOn: string | null;
};

export function typedTask(task: Pick<Task, 'id' | 'dueOn'> & Partial<Task>): TypedTask {
  const {
    id,
    dueOn,
    title = '',
    type = 'upkeep',
    plotId = null,
    cropId = null,
    status = 'open',
    fromRecommendation = false,
  } = task;
  return {
    id,
    dueOn,
    title,
    type,
    plotId,
    cropId,
    status,
    fromRecommendation,
    plannedMin: String(task.plannedMin || ''),
  };
}

export function taskFormSchema({ mark, now }: FormContext): z.ZodType<Task, TypedTask> {
  return z.custom<TypedTask>().transform((typed, context) => {
    const plannedMin = numberIn(context, 'plannedMin', typed.plannedMin, mark) ?? 0;
    return readAs(taskSchema, { ...typed, plannedMin, updatedAt: new Date(now()).toISOString() }, context);
  });
}
