import { aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { button, field, openTab, shown, signIn, tap } from '../support/steps';

const plotsOf = (grower) => expect.poll(async () => (await grower.call('GET', '/plots')).items);
const atRegionCentre = (name) => aPlot({ name, centerLat: 48.19, centerLon: -2.85 });

async function addPlot(page, name) {
  await openTab(page, 'Plots');
  await tap(page, 'Add plot');
  await field(page, 'Name').fill(name);
}

test("a first plot's position must be chosen, and the next plot says whose it takes", async ({
  grower,
  newPhone,
}) => {
  const page = await newPhone({
    permissions: ['geolocation'],
    geolocation: { latitude: 48.4, longitude: -4.5 },
  });
  await signIn(page, grower);
  await addPlot(page, 'Tunnel');
  await field(page, 'Area').fill('20');
  await tap(page, 'Save');
  await expect(shown(page, /^Show where the plot is/)).toBeVisible();
  await tap(page, 'Use my position');
  await expect(field(page, 'Latitude, longitude')).toHaveValue('48.4, -4.5');
  await tap(page, 'Save');
  await expect(button(page, 'Edit plot')).toBeVisible();
  await tap(page, 'Back');

  await addPlot(page, 'Long bed');
  await field(page, 'Area').fill('30');
  await expect(shown(page, /^Same position as Tunnel/)).toBeVisible();
  await tap(page, 'Save');
  await plotsOf(grower).toMatchObject(Array(2).fill({ centerLat: 48.4, centerLon: -4.5 }));
});

test("a first outline is drawn at a chosen position, even beside a plot at the region's centre", async ({
  page,
  grower,
}) => {
  await grower.save('plots', atRegionCentre('Old bed'));
  await signIn(page, grower);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await addPlot(page, 'Long bed');
  await openTab(page, 'Draw outline');
  await expect(button(page, 'Draw it here')).toBeDisabled();
  await field(page, 'Latitude, longitude').fill('47.5, -3');
  await tap(page, 'Draw it here');
  await tap(page, 'Save');
  await expect(shown(page, /at least three corners/)).toBeVisible();
  for (const [x, y] of [
    [80, 120],
    [240, 120],
    [240, 220],
  ])
    await page.getByRole('application').click({ position: { x, y } });
  await tap(page, 'Save');
  await plotsOf(grower).toContainEqual(
    expect.objectContaining({
      name: 'Long bed',
      centerLat: expect.closeTo(47.5),
      centerLon: expect.closeTo(-3),
    }),
  );
});

test('looking at "Centre and area" keeps an outline, which only its button removes', async ({
  page,
  grower,
}) => {
  const ring = [
    [2, 48],
    [2.0002, 48],
    [2.0002, 48.0002],
    [2, 48],
  ];
  const plot = aPlot({ outline: { type: 'Polygon', coordinates: [ring] } });
  await grower.save('plots', plot);
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await tap(page, /North bed/);
  await tap(page, 'Edit plot');
  await openTab(page, 'Centre and area');
  await page.getByRole('application').last().click();
  await field(page, 'Soil notes').fill('Clay');
  await tap(page, 'Save');
  await plotsOf(grower).toMatchObject([{ soilNotes: 'Clay', outline: plot.outline }]);

  await tap(page, 'Edit plot');
  await openTab(page, 'Centre and area');
  await tap(page, 'Remove the outline');
  await openTab(page, 'Draw outline');
  await tap(page, 'Save');
  await plotsOf(grower).toMatchObject([{ outline: null, areaM2: plot.areaM2 }]);
});

test("30 beds at the region's centre are moved in one step", async ({ page, grower }) => {
  const beds = Array.from({ length: 30 }, (_, index) => atRegionCentre(`Bed ${index + 1}`));
  await grower.save('plots', ...beds);
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await expect(shown(page, 'Are 30 of your plots in the right place?')).toBeVisible();
  await tap(page, 'Set the position');
  await tap(page, 'Move 30 plots here');
  await expect(shown(page, /^Show where the plot is/)).toBeVisible();
  await field(page, 'Latitude, longitude').fill('47.5, -3');
  await tap(page, 'Move 30 plots here');
  await expect(button(page, 'Set the position')).toBeHidden();
  await plotsOf(grower).toMatchObject(Array(30).fill({ centerLat: 47.5, centerLon: -3, areaM2: 100 }));
});

test("a plot at the region's centre is asked about once", async ({ page, grower }) => {
  await grower.save('plots', atRegionCentre('Old bed'), aPlot());
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await expect(shown(page, 'Is Old bed in the right place?')).toBeVisible();
  await tap(page, 'It is right');
  await expect(button(page, 'It is right')).toBeHidden();

  await grower.save('plots', atRegionCentre('Other bed'));
  await page.reload();
  await openTab(page, 'Plots');
  await expect(shown(page, 'Is Other bed in the right place?')).toBeVisible();
});
