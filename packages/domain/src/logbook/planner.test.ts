import { afterAll, expect, test, vi } from 'vitest';
import { anEntry, aPlot, aTask } from '../../test/builders';
import { plannerWeek } from './planner';

vi.stubEnv('TZ', 'Europe/Paris');
afterAll(() => void vi.unstubAllEnvs());

// The clocks go back on Sunday the 25th, the last day of this week.
const WEDNESDAY = Date.parse('2026-10-21T10:00:00Z');
const plotId = aPlot().id;
const week = (records, offset = 0) =>
  plannerWeek({ tasks: [], interventions: [], ...records }, WEDNESDAY, offset);
const titles = (tasks) => tasks.map(({ title }) => title);

const tasks = [
  aTask({ title: 'Next Monday', dueOn: '2026-10-26', plannedMin: 5 }),
  aTask({ title: 'Sunday', dueOn: '2026-10-25', plannedMin: 30, status: 'done' }),
  aTask({ title: 'Skipped', dueOn: '2026-10-22', plannedMin: 100, status: 'skipped' }),
  aTask({ title: 'Monday', dueOn: '2026-10-19', plannedMin: 15 }),
  aTask({ title: 'Late', dueOn: '2026-10-18', plannedMin: 100 }),
  aTask({ title: 'Done last week', dueOn: '2026-10-17', status: 'done' }),
];

test('a week lists its tasks from Monday to Sunday, and skipped ones plan no time', () => {
  expect(titles(week({ tasks }).tasks)).toEqual(['Monday', 'Skipped', 'Sunday']);
  expect(week({ tasks }).plannedMin).toBe(45);
  expect(titles(week({ tasks }, 1).tasks)).toEqual(['Next Monday']);
});

test('only the current week shows the open tasks of earlier ones', () => {
  expect([0, 1, -1].map((offset) => titles(week({ tasks }, offset).overdue))).toEqual([['Late'], [], []]);
});

test('logged time runs from local midnight to local midnight, across a clock change', () => {
  const interventions = [
    ['2026-10-18T23:59:00+02:00', 1],
    ['2026-10-19T00:00:00+02:00', 10],
    ['2026-10-25T23:59:00+01:00', 100],
    ['2026-10-26T00:00:00+01:00', 1000],
  ].map(([at, labourMin]) => anEntry({ plotId, at, labourMin }));
  expect([-1, 0, 1].map((offset) => week({ interventions }, offset).loggedMin)).toEqual([1, 110, 1000]);
});

test("upkeep's minutes count as its labour unless labour was typed too", () => {
  const upkeep = (labourMin) =>
    anEntry({ plotId, type: 'upkeep', quantity: 40, labourMin, at: '2026-10-20T08:00:00Z' });
  expect([0, 25].map((labourMin) => week({ interventions: [upkeep(labourMin)] }).loggedMin)).toEqual([
    40, 25,
  ]);
});

test('an overdue task is planned in the week in which it is logged', () => {
  const entry = anEntry({ plotId, labourMin: 50, at: '2026-10-20T08:00:00Z' });
  const late = aTask({
    title: 'Late',
    dueOn: '2026-10-16',
    plannedMin: 45,
    status: 'done',
    entryId: entry.id,
  });
  const records = { tasks: [late], interventions: [entry] };
  expect(week(records)).toMatchObject({ tasks: [late], plannedMin: 45, loggedMin: 50 });
  expect(week(records, 1)).toMatchObject({ tasks: [], plannedMin: 0 });
});
