import { expect } from '@playwright/test';
import { aCrop, aPlot } from '../../packages/domain/test/builders';
import { openWeather, reopenOffline, test } from '../support/forecasts';
import { button, entries, field, openTab, shown, signIn, tap } from '../support/steps';

const frost = (lowC) => ({ temperature_2m: { 53: lowC } });
const beds = (page) => page.getByTestId('bed-to-cover');
const bed = (page, name) => page.getByRole('checkbox', { name });
const advice = (page) => page.getByTestId('recommendation');
const openChecklist = (page) => page.getByTestId('strip-frost').click();

/** `planted` pairs each plot with its species. */
async function plant(grower, ...planted) {
  await grower.save('plots', ...planted.map(([plot]) => plot));
  await grower.save(
    'crops',
    ...planted.flatMap(([plot, ...all]) => all.map((species) => aCrop({ plotId: plot.id, species }))),
  );
}

/** The server keeps a place's forecast, so a plot gets other weather by moving. */
async function changeWeather(page, grower, plot, { centerLat }) {
  await grower.save('plots', { ...plot, centerLat, updatedAt: new Date().toISOString() });
  await page.reload();
  await openTab(page, 'Weather');
}

test('offline, the checklist lists the crops at risk, keeps its ticks, and logs the work once', async ({
  page,
  grower,
  forecasts,
}) => {
  const coast = forecasts.plotWith(frost(-2), { name: 'Coast', areaM2: 10 });
  const hill = forecasts.plotWith(frost(-7), { name: 'Hill', areaM2: 30 });
  const salads = forecasts.plotWith(frost(-2), { name: 'Salads' });
  await plant(grower, [coast, 'Zorblax', 'zucchini', 'Mâche'], [hill, 'haricots verts'], [salads, 'Mâche']);
  await signIn(page, grower);
  await expect(page.getByTestId('strip-frost')).toContainText('−7 °C at Hill and −2 °C at Coast, Salads');
  await reopenOffline(page);

  await openChecklist(page);
  await expect(beds(page)).toHaveText([
    /Hill.*green bean.*−7/,
    /Coast.*zucchini.*, Zorblax \(not known: may be tender\).*−2/,
  ]);
  await expect(beds(page).filter({ hasText: /mâche|lamb/i })).toHaveCount(0);
  await expect(page.getByTestId('bed-not-at-risk')).toHaveText([/Salads/]);
  for (const name of [/Hill/, /Coast/, /Hill/]) await bed(page, name).click();
  await expect(shown(page, '1 of 2 covered')).toBeVisible();

  await page.reload();
  await openChecklist(page);
  await expect(bed(page, /Coast/)).toBeChecked();
  await bed(page, /Hill/).click();
  await tap(page, 'Log the work on 2 plots');
  await field(page, 'Labour').fill('soon');
  await tap(page, 'Save');
  await expect(shown(page, 'Check the fields marked in red.')).toBeVisible();
  await field(page, 'Labour').fill('20');
  await tap(page, 'Save');
  await expect(shown(page, 'Logged')).toHaveCount(2);
  await expect(button(page, /^Log the work/)).toHaveCount(0);

  await page.unrouteAll();
  await page.reload();
  await expect(entries(page)).toHaveCount(1);
  const logged = async () =>
    (await grower.call('GET', '/interventions')).items.sort((a, b) => a.labourMin - b.labourMin);
  await expect.poll(logged).toMatchObject([
    { type: 'upkeep', plotId: coast.id, labourMin: 5, cropIds: { length: 2 } },
    { type: 'upkeep', plotId: hill.id, labourMin: 15, cropIds: { length: 1 } },
  ]);
  const [{ jobId }, second] = await logged();
  expect([jobId, second.jobId]).toEqual([expect.any(String), jobId]);
});

test('field case 21: a planted-out crop is covered in its bed, and an archived plot gets no forecast', async ({
  page,
  grower,
  forecasts,
}) => {
  const tunnel = forecasts.plotWith(frost(-2), { name: 'Tunnel', type: 'greenhouse' });
  const outside = forecasts.plotWith(frost(-2), { name: 'Long bed' });
  const givenUp = forecasts.plotWith(frost(-9), { name: 'Old field', archivedOn: '2026-01-01' });
  await plant(grower, [tunnel], [outside], [givenUp, 'tomato']);
  const earlierPlaces = [{ plotId: tunnel.id, areaM2: null, until: '2026-05-01T00:00:00.000Z' }];
  await grower.save('crops', aCrop({ plotId: outside.id, earlierPlaces }));
  const asked = new Set();
  page.on('request', (request) => asked.add(Number(new URL(request.url()).searchParams.get('lat'))));
  await openWeather(page, grower);
  await expect(advice(page)).toContainText(/tomato.*Long bed/);
  await expect(advice(page)).not.toContainText(/Tunnel|Old field/);
  await page.getByTestId('warning-frost').click();
  await expect(beds(page)).toHaveText([/Long bed.*tomato/]);
  await expect(page.getByTestId('bed-not-at-risk')).toHaveText([/Tunnel/]);
  expect([outside, givenUp].map(({ centerLat }) => asked.has(centerLat))).toEqual([true, false]);
});

test('30 beds are all listed, and each night has its own ticks', async ({ page, grower, forecasts }) => {
  const { centerLat } = forecasts.plotWith({ temperature_2m: { 53: -3, 77: -5 } });
  const plots = Array.from({ length: 30 }, (_, index) => aPlot({ centerLat, name: `Bed ${index + 1}` }));
  await plant(grower, ...plots.map((plot) => [plot, 'tomato']));
  await openWeather(page, grower);
  await advice(page).getByRole('button', { name: 'Which beds to cover' }).click();
  await bed(page, /^\W*Bed 1\D/).click();
  await expect(shown(page, '1 of 30 covered')).toBeVisible();
  await page.getByRole('radio', { name: /−5°/ }).click();
  await expect(shown(page, '0 of 30 covered')).toBeVisible();
  await expect(async () => {
    await beds(page).last().scrollIntoViewIfNeeded();
    await expect(beds(page).last()).toContainText('Bed 30', { timeout: 100 });
  }).toPass();
});

test('a frost that threatens no logged crop says so', async ({ page, grower, forecasts }) => {
  await plant(grower, [forecasts.plotWith(frost(-2)), 'Mâche']);
  await openWeather(page, grower);
  await expect(advice(page)).toContainText('nothing you have logged should be harmed');
  await page.getByTestId('warning-frost').click();
  await expect(shown(page, 'Nothing you have logged should be harmed')).toBeVisible();
});

test('a dismissal can be undone, and holds until the low falls by 2 °C', async ({
  page,
  grower,
  forecasts,
}) => {
  const plot = forecasts.plotWith(frost(-0.3));
  const onServer = async () => (await grower.call('GET', '/recommendations')).items.length;
  await plant(grower, [plot, 'tomato']);
  await openWeather(page, grower);
  await tap(page, 'Dismiss');
  await tap(page, 'Undo');
  await tap(page, 'Dismiss');
  await expect.poll(onServer).toBe(0);

  await changeWeather(page, grower, plot, forecasts.plotWith(frost(-2)));
  await tap(page, 'Show 1 dismissed');
  await expect(page.getByTestId('dismissed-recommendation')).toContainText('−2 °C');
  await tap(page, 'Bring it back');
  await expect.poll(onServer).toBe(1);
  await tap(page, 'Dismiss');
  await expect.poll(onServer).toBe(0);

  await changeWeather(page, grower, plot, forecasts.plotWith(frost(-8)));
  await expect(advice(page)).toContainText('−8 °C');
});

test('a dismissal made offline does not hide a harder frost that the grower never saw', async ({
  page,
  grower,
  forecasts,
}) => {
  const plot = forecasts.plotWith(frost(-0.3));
  await plant(grower, [plot, 'tomato']);
  await openWeather(page, grower);
  await expect(advice(page)).toHaveCount(1);
  await reopenOffline(page);
  await openTab(page, 'Weather');
  await tap(page, 'Dismiss');
  await expect(advice(page)).toHaveCount(0);

  await grower.save('plots', {
    ...plot,
    centerLat: forecasts.plotWith(frost(-8)).centerLat,
    updatedAt: new Date().toISOString(),
  });
  await grower.call('GET', '/recommendations');
  await page.unrouteAll();
  await Promise.all([page.waitForResponse(/dismissal$/), page.reload()]);
  await openTab(page, 'Weather');
  await expect(advice(page)).toContainText('−8 °C');
  expect((await grower.call('GET', '/recommendations')).items).toHaveLength(1);
});

test('“In your planner” goes when a plot joins that the task does not cover', async ({
  page,
  grower,
  forecasts,
}) => {
  await plant(grower, [forecasts.plotWith(frost(-3)), 'tomato']);
  await openWeather(page, grower);
  await tap(page, 'Make it a task');
  await expect(button(page, 'In your planner')).toBeVisible();
  await expect.poll(async () => (await grower.call('GET', '/recommendations')).items[0].taskId).toBeTruthy();

  await plant(grower, [forecasts.plotWith(frost(-3), { name: 'Orchard' }), 'tomato']);
  await page.reload();
  await openTab(page, 'Weather');
  await expect(advice(page)).toContainText('Orchard');
  await tap(page, 'Make it a task');
  await expect(button(page, 'In your planner')).toBeVisible();
  await expect
    .poll(async () => (await grower.call('GET', '/tasks')).items)
    .toMatchObject([{ title: expect.stringContaining('Orchard') }]);
});
