import { TZDate } from '@date-fns/tz';
import { addYears, format } from 'date-fns';
import { derivedId } from '../../packages/domain/src/logbook/derivedId';
import { anEntry, aPlot, aTask } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { PHONE } from '../support/phone';
import { button, entries, field, logEntry, openTab, openTile, shown, signIn, tap } from '../support/steps';

const tick = (page) => page.getByRole('checkbox', { name: 'Done: Hoe the paths' });
const today = () => format(TZDate.tz(PHONE.timezoneId), 'yyyy-MM-dd');

async function planHoeing(page, grower) {
  await grower.save('plots', aPlot());
  await signIn(page, grower);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await openTile(page, 'Planner');
  await tap(page, 'Add task');
  await field(page, 'Title').fill('Hoe the paths');
  await field(page, 'Planned time').fill('60');
  await tap(page, 'Save');
}

async function finish(page, minutes) {
  await tick(page).click();
  await field(page, 'Labour').fill(minutes);
  await tap(page, 'Save');
  await expect(tick(page)).toBeChecked();
}

test("a task is done only when its entry is saved, and upkeep's one minutes field is counted", async ({
  page,
  context,
  grower,
}) => {
  await planHoeing(page, grower);
  await context.setOffline(true);
  await tick(page).click();
  await expect(field(page, 'Labour')).toHaveValue('60');
  await expect(field(page, 'Quantity')).toBeHidden();
  await tap(page, 'Back');
  await expect(tick(page)).not.toBeChecked();
  await finish(page, '90');
  await expect(shown(page, '90 min logged')).toBeVisible();
  await expect(shown(page, '60 min planned')).toBeVisible();
});

test('a reopened task makes a second entry', async ({ page, grower }) => {
  await planHoeing(page, grower);
  await finish(page, '30');
  await tap(page, /Hoe the paths/);
  await tap(page, 'Reopen this task');
  await finish(page, '45');
  await expect(shown(page, '75 min logged')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Journal');
  await expect(entries(page)).toContainText(['Upkeep · 45 min', 'Upkeep · 30 min']);
});

test('a task is open while its entry is deleted, and done again after Undo', async ({ page, grower }) => {
  await planHoeing(page, grower);
  await finish(page, '30');
  await tick(page).click();
  await tap(page, 'Delete entry');
  await expect(tick(page)).not.toBeChecked();
  await tap(page, 'Undo');
  await expect(tick(page)).toBeChecked();
  await expect(shown(page, '30 min logged')).toBeVisible();
});

test('a task that names no entry reopens when another client deletes the one it made', async ({
  page,
  grower,
}) => {
  const plot = aPlot();
  const task = aTask({ title: 'Hoe the paths', type: 'upkeep', dueOn: today(), status: 'done' });
  const entry = anEntry({ id: derivedId('intervention-from-task', task.id), plotId: plot.id });
  await grower.save('plots', plot);
  await grower.save('interventions', entry);
  await grower.save('tasks', task);
  await signIn(page, grower);
  await openTile(page, 'Planner');
  await expect(tick(page)).toBeChecked();

  await grower.save('interventions', { ...entry, deleted: true, updatedAt: new Date().toISOString() });
  await page.reload();
  await openTile(page, 'Planner');
  await expect(tick(page)).not.toBeChecked();
  await finish(page, '20');
  await expect(shown(page, '20 min logged')).toBeVisible();
});

for (const years of [1, -1]) {
  test(`with the phone's clock ${years} year out, entries and tasks get the true date`, async ({
    page,
    grower,
  }) => {
    const start = Date.now();
    await page.clock.setSystemTime(addYears(start, years));
    await planHoeing(page, grower);
    await expect(button(page, /Hoe the paths/)).toContainText('Today');
    await tap(page, 'Back');
    await openTab(page, 'Journal');
    await logEntry(page, 'Watering', { Quantity: '10' });
    await expect(entries(page)).toContainText([/Synced/]);
    await expect(shown(page, 'Today')).toBeVisible();
    const [[{ at }], [{ dueOn }]] = await Promise.all(
      ['/interventions', '/tasks'].map(async (path) => (await grower.call('GET', path)).items),
    );
    for (const date of [at, dueOn]) expect(Math.abs(Date.parse(date) - start) / 86_400_000).toBeLessThan(2);
  });
}
