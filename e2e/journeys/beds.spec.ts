import { aPlot } from '../../packages/domain/test/builders';
import { aFarm } from '../../packages/domain/test/growerRecords';
import { daysAgo, upload } from '../support/farms';
import { expect, test } from '../support/fixtures';
import { button, choose, field, openTab, pick, shown, signIn, tap } from '../support/steps';

const stored = (grower, resource) =>
  expect.poll(async () => (await grower.call('GET', `/${resource}`)).items);

test('30 beds take 8 taps at most, and can be undone, resized, regrouped and archived', async ({
  grower,
  newPhone,
}) => {
  const page = await newPhone({
    permissions: ['geolocation'],
    geolocation: { latitude: 48.4, longitude: -4.5 },
  });
  const typeIn = async (label, text) => {
    await field(page, label).click();
    await page.keyboard.type(text);
  };
  await signIn(page, grower);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  await openTab(page, 'Plots');
  await tap(page, 'Add beds');
  await typeIn('How many', '30');
  await typeIn('Area of each', '1.2 x 2.4');
  await typeIn('Block', 'North');
  await expect(shown(page, 'Bed 1 to Bed 30')).toBeVisible();
  await expect(field(page, 'Latitude, longitude')).toHaveValue('');
  await tap(page, 'Use my position');
  await expect(field(page, 'Latitude, longitude')).toHaveValue('48.4, -4.5');
  await tap(page, 'Add 30 beds');
  expect(await taps.jsonValue()).toEqual({ count: 7 });
  await stored(grower, 'plots').toMatchObject(
    Array(30).fill({ block: 'North', areaM2: 2.88, centerLat: 48.4 }),
  );

  await tap(page, 'Add beds');
  await typeIn('How many', '300');
  await typeIn('Area of each', '10');
  await expect(shown(page, 'Bed 31 to Bed 330')).toBeVisible();
  await expect(shown(page, /^Same position as Bed/)).toBeVisible();
  await tap(page, 'Add 300 beds');
  await expect(shown(page, '300 beds added')).toBeVisible();
  await tap(page, 'Undo');
  await expect(shown(page, '300 plots deleted')).toBeVisible();

  await tap(page, 'Edit block North');
  await field(page, 'Name').fill('Top');
  await field(page, 'Area of each').fill('15');
  await tap(page, 'Save');
  await field(page, 'Search plots, blocks, crops').fill('bed 30');
  await tap(page, 'Bed 30, Free');
  await tap(page, 'Edit plot');
  await field(page, 'Block').fill('Low');
  await tap(page, 'Save');
  await expect(shown(page, 'Garden bed · Low')).toBeVisible();
  await tap(page, 'Edit plot');
  await tap(page, 'Archive plot');
  await expect(shown(page, 'Archived plots')).toBeVisible();
  await tap(page, /Bed 30/);
  await expect(button(page, 'Add crop')).toBeHidden();
  await tap(page, 'Bring back into use');
  await tap(page, 'Back');
  await field(page, 'Search plots, blocks, crops').fill('');
  await expect(button(page, 'Low 1 plot · 15 m²')).toBeVisible();
  await expect(button(page, 'Top 29 plots · 435 m²')).toBeVisible();
});

test("a plot's new area leaves the past alone, unless it corrects a mistake", async ({ page, grower }) => {
  const farm = aFarm();
  farm.harvest(farm.crop({ species: 'potato', status: 'finished' }), 300, { at: daysAgo(400) });
  await upload(grower, farm.records());
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await tap(page, /North bed/);
  for (const [area, answer, potato] of [
    ['200', 'Always: it was a mistake', '1.5 kg/m²'],
    ['100', 'Always: it was a mistake', '3 kg/m²'],
    ['50', 'From today', '3 kg/m²'],
  ]) {
    await tap(page, 'Edit plot');
    await field(page, 'Area').fill(area);
    await tap(page, 'Save');
    await tap(page, answer);
    await expect(shown(page, `${area} m²`)).toBeVisible();
    await expect(button(page, `Potato Potato family 300 kg ${potato}`)).toBeVisible();
  }

  await tap(page, 'Add crop');
  await pick(page, 'Species', 'Tomato');
  await expect(shown(page, 'Potato family on North bed again')).toBeVisible();
});

test('a crop is planted out with its costs, finished, and says what deleting it would do', async ({
  page,
  grower,
}) => {
  const farm = aFarm({ name: 'Tunnel', type: 'greenhouse' });
  const bed = farm.add('plots', aPlot({ name: 'Long bed' }));
  const crops = [farm.crop({ areaM2: 2 }), farm.crop({ species: 'basil', areaM2: 2 })];
  farm.log(crops, { type: 'sowing', costEur: 24, at: daysAgo(40) });
  await upload(grower, farm.records());
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await tap(page, /Tunnel/);
  await tap(page, /^Tomato/);
  await tap(page, 'Move to another plot');
  await tap(page, 'New plot, Choose');
  await tap(page, /^Long bed/);
  await tap(page, 'Move the crop');
  await expect(shown(page, 'Moved from Tunnel')).toBeVisible();
  await expect(shown(page, '€12.00').first()).toBeVisible();

  await tap(page, 'Edit');
  await tap(page, 'Delete crop');
  await expect(page.getByRole('alertdialog')).toContainText('go to the other crops: Basil +€12.00');
  await tap(page, 'Cancel');
  await choose(page, 'Finished');
  await tap(page, 'Save');
  await stored(grower, 'crops').toContainEqual(
    expect.objectContaining({ plotId: bed.id, finishedOn: expect.any(String) }),
  );
  await tap(page, 'Back');
  await expect(shown(page, 'Potato family · moved to Long bed')).toBeVisible();
});
