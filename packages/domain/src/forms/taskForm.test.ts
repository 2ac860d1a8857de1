import { expect, test } from 'vitest';
import { aTask } from '../../test/builders';
import { context, submit } from '../../test/forms';
import { taskFormSchema, typedTask } from './taskForm';

const task = aTask({ plannedMin: 45, dueOn: '2030-01-01', status: 'skipped', fromRecommendation: true });
const read = (fields) => submit(taskFormSchema(context, task), { ...typedTask(task), ...fields });

test('a task opened and saved is unchanged, and a blank time is none', () => {
  expect(read({})).toEqual({ ...task, updatedAt: expect.any(String) });
  expect(read({ plannedMin: '' }).plannedMin).toBe(0);
});

test('it needs a title, a day and whole minutes', () => {
  expect(read({ title: ' ', dueOn: null, plannedMin: '1,5' })).toEqual({
    title: 'This is required.',
    dueOn: 'This is required.',
    plannedMin: 'Enter a whole number.',
  });
});
