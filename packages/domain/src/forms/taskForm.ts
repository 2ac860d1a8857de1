import { z } from 'zod';
import { taskSchema, type Task } from '../logbook/records';
import { numberIn, type FormContext } from './formContext';
import { laidOver, readAs } from './readAs';
import type { Linked } from './rebase';

export type TypedTask = Pick<Task, 'id' | 'title' | 'type' | 'plotId' | 'cropId'> & {
  plannedMin: string;
  dueOn: string | null;
};

export const LINKED_TASK_FIELDS: Linked<TypedTask> = [['plotId', 'cropId']];

export function typedTask(task: Pick<Task, 'id' | 'dueOn'> & Partial<Task>): TypedTask {
  const { id, dueOn, title = '', type = 'upkeep', plotId = null, cropId = null } = task;
  return { id, dueOn, title, type, plotId, cropId, plannedMin: String(task.plannedMin || '') };
}

export function taskFormSchema({ mark, now }: FormContext, edited?: Task): z.ZodType<Task, TypedTask> {
  return z.custom<TypedTask>().transform((typed, context) => {
    const plannedMin = numberIn(context, 'plannedMin', typed.plannedMin, mark) ?? 0;
    return readAs(taskSchema, laidOver(edited, { ...typed, plannedMin }, now()), context);
  });
}
