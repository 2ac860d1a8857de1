import { readFile } from 'node:fs/promises';
import { aBaseline } from '../../packages/domain/test/builders';
import { aFarm } from '../../packages/domain/test/growerRecords';
import { daysAgo, tomatoGrower, upload } from '../support/farms';
import { expect, test } from '../support/fixtures';
import { createGrower } from '../support/growers';
import { screenFaults } from '../support/layout';
import { button, choose, field, openTab, pick, shown, signIn, tap } from '../support/steps';

/** Signs in, waits for the whole logbook, and then cuts the network. */
async function openInsightsOffline(page, grower, farm) {
  await upload(grower, farm.records());
  await signIn(page, grower);
  await openTab(page, 'Insights');
  await expect(button(page, /^Water used/)).toContainText('l/m²');
  await expect(shown(page, 'Older entries may be missing')).toHaveCount(0);
  await page.context().setOffline(true);
}

test('an automatic baseline is explained, overridden and restored, all offline', async ({ page, grower }) => {
  const farm = aFarm();
  const tomato = farm.crop();
  for (const [days, costEur] of [
    [90, 4],
    [70, 6],
    [5, 6],
  ])
    farm.log(tomato, { costEur, at: daysAgo(days) });
  await openInsightsOffline(page, grower, farm);
  await choose(page, '30 days');
  const saved = button(page, /^€ saved/);
  await expect(saved).toContainText('€1.00 over baseline');

  await tap(page, /^Baselines/);
  await tap(page, /^Watering Automatic €0\.05\/m²/);
  await tap(page, /^Cost Automatic/);
  await expect(shown(page, '200 m²')).toBeVisible();
  await tap(page, 'Back');
  await field(page, 'Cost per m²').fill('1,2,3');
  await tap(page, 'Save');
  await expect(shown(page, /commas or points are misplaced/)).toBeVisible();
  await field(page, 'Cost per m²').fill('0,08');
  await tap(page, 'Save');
  await expect(button(page, /^Watering Set by you/)).toContainText('€0.08/m²');
  await tap(page, 'Back');
  await expect(saved).toContainText('€2.00');

  await tap(page, /^Baselines/);
  await tap(page, /^Watering Set by you/);
  await tap(page, 'Remove my baseline');
  await expect(button(page, /^Watering Automatic/)).toBeVisible();
  await tap(page, 'Back');
  await expect(saved).toContainText('€1.00 over baseline');
});

test('a manual baseline counts at once, and reaches the server', async ({ page, grower }) => {
  const farm = aFarm();
  farm.log(farm.crop(), { costEur: 3, at: daysAgo(1) });
  await openInsightsOffline(page, grower, farm);
  await tap(page, /^Baselines/);
  await tap(page, 'Set a baseline');
  await pick(page, 'Species', 'Tomato');
  await field(page, 'Water per m²').fill('2.5');
  await tap(page, 'Save');
  await expect(button(page, /Set by you/)).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^Water saved/)).toContainText('50 l');
  await expect(button(page, /^€ saved/)).toContainText('Need 30 days of data');

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await grower.call('GET', '/baselines')).items)
    .toMatchObject([{ cropSpecies: 'tomato', type: 'watering', costPerM2: null, waterLPerM2: 2.5 }]);
});

test('a figure leads to its sum and its entries, and follows an entry mended there', async ({
  page,
  grower,
}) => {
  const farm = aFarm();
  const [tomato, leek] = [farm.crop({ areaM2: 50 }), farm.crop({ species: 'leek', areaM2: 50 })];
  farm.log(tomato, { type: 'fertilising', product: 'Compost', costEur: 14, at: daysAgo(9) });
  farm.log([tomato, leek], { costEur: 12, at: daysAgo(8) });
  farm.harvest(tomato, 4, { at: daysAgo(1) });
  await openInsightsOffline(page, grower, farm);

  await tap(page, /^Cost per kg €5\.00\/kg/);
  await tap(page, /^Tomato.*€20\.00 ÷ 4 kg/);
  await expect(button(page, /^Watering/)).toContainText(/50% share.*€6\.00/);
  await tap(page, /^Total cost/);
  await tap(page, /^Fertilising · Compost/);
  await field(page, 'Cost').fill('18');
  await tap(page, 'Save');
  await expect(button(page, /^Fertilising · Compost/)).toContainText('€18.00');
  for (let depth = 0; depth < 3; depth++) await tap(page, 'Back');
  await expect(button(page, /^Cost per kg/)).toContainText('€6.00/kg');
});

test('the medians are still there when the server is not', async ({ page, server }) => {
  const [grower] = await Promise.all([1, 2, 3, 4, 5].map((cost) => tomatoGrower(server.url, 'FR-NOR', cost)));
  await signIn(page, grower);
  const expectMedian = async () => {
    await openTab(page, 'Insights');
    await openTab(page, 'Compare');
    await expect(button(page, /^Cost per kg/)).toContainText('Median€3.00/kg');
  };
  await expectMedian();
  await page.route('**/comparison/**', (route) => route.abort());
  await page.reload();
  await expectMedian();
  await expect(shown(page, /the last medians that this device fetched/)).toBeVisible();
});

test('the CSV files download offline, on the phone’s own day', async ({ page, grower }) => {
  const farm = aFarm({ name: 'Céleri' });
  const tomato = farm.crop();
  farm.log(tomato, { at: daysAgo(1) });
  farm.log(tomato, { at: '2026-07-01T22:15:00.000Z', costEur: 3.5, notes: '=1+1' });
  await openInsightsOffline(page, grower, farm);
  await tap(page, 'Export as CSV');
  const download = async (name) => {
    const [file] = await Promise.all([page.waitForEvent('download'), tap(page, new RegExp(`^${name}`))]);
    expect(file.suggestedFilename()).toMatch(new RegExp(`^${name.toLowerCase()}-[\\d-]{10}\\.csv$`));
    return readFile(await file.path(), 'utf8');
  };
  const entries = await download('Interventions');
  expect(entries).toMatch(/^\uFEFFDate,Time,Type,Plot,/);
  expect(entries).toContain(`2026-07-02,00:15,Watering,Céleri,Tomato,200,l,0,3.50,,"'=1+1"`);
  expect(await download('Crops')).toContain('Tomato,,Céleri,Growing,');
  expect(await download('Plots')).toContain('Céleri,Garden bed,100,48.11,-1.68,');
});

test('an orchard’s figures each open on their own entries', async ({ page, grower }) => {
  const farm = aFarm();
  const [old, young] = [
    farm.crop({ species: 'apple', areaM2: 50, status: 'finished' }),
    farm.crop({ species: 'apple', areaM2: 10 }),
  ];
  farm.harvest(old, 40, { costEur: 20, at: '2024-09-20T12:00:00.000Z' });
  farm.harvest(old, 60, { costEur: 15, at: '2025-09-20T12:00:00.000Z' });
  farm.log(young, { quantity: 30, costEur: 1, at: daysAgo(2) });
  farm.log(young, { quantity: 20, at: daysAgo(1) });
  farm.add('baselines', aBaseline({ cropSpecies: 'apple', waterLPerM2: 5 }));
  await openInsightsOffline(page, grower, farm);
  await choose(page, 'All time');
  const expectBehind = async (figure, ...texts) => {
    await tap(page, figure);
    for (const text of texts) await expect(shown(page, text).first()).toBeVisible();
    await tap(page, 'Back');
  };

  await expectBehind(/^Water used/, 'Area of 1 plot watered', '30 l');
  await expectBehind(/^Water saved/, /5 l\/m² × 10 m² − 20 l/);
  await expectBehind(/^Watering/, '1 entry has no cost');
  await openTab(page, 'Compare');
  await expectBehind(/^Water Against your baseline.* 50%/, '100 l');
  await openTab(page, 'Harvest');
  await expectBehind(/^Apple North bed 10 kg a year/, 'Your median yield', /60 kg ÷ 50 m²/);

  await tap(page, /^Apple North bed 100 kg/);
  await tap(page, /2025.*€15\.00 ÷ 60 kg/);
  await expect(button(page, /^Cost per kg/)).toContainText('€0.35/kg');
  await expect(button(page, /^2025/)).toContainText('€0.25/kg');
  await expectBehind(/^2024.*€0\.50\/kg/, 'North bed · 2024');
});

test('blank prices and costs are filled offline, and the table says which crop pays', async ({
  page,
  server,
}) => {
  const grower = await createGrower(server.url, { hourlyRateEur: 12 });
  const farm = aFarm();
  const [radish, tomato] = [farm.crop({ species: 'radish', areaM2: 15 }), farm.crop({ areaM2: 50 })];
  const at = daysAgo(1);
  const compost = { type: 'fertilising', product: 'Compost', at };
  farm.log(tomato, { ...compost, quantity: 100, costEur: 30 });
  farm.harvest(tomato, 50, { valueEur: 200, at });
  farm.log(radish, { costEur: 15, at });
  farm.log(radish, { ...compost, quantity: 20 });
  farm.harvest(radish, 12, { count: 40, measure: 'bunch', at });
  farm.harvest(radish, 7.5, { count: 25, measure: 'bunch', valueEur: 45, labourMin: 240, at });
  await openInsightsOffline(page, grower, farm);
  await openTab(page, 'Margins');
  const rows = button(page, /^(Radish|Tomato), /);
  await expect(rows.last()).toHaveAccessibleName(/^Radish, Margin €30\.00.*A price or a cost is missing$/);

  await tap(page, /1 harvest has no price/);
  await expect(field(page, 'Radish, Price per bunch')).toHaveValue('1.8');
  expect(await screenFaults(page)).toEqual([]);
  await tap(page, 'Apply these prices');
  await tap(page, /1 entry has no cost/);
  await tap(page, 'Apply these prices');
  await tap(page, 'Sort by: Margin per m²');
  await expect(rows.first()).toHaveAccessibleName(
    'Radish, Margin €96.00, Margin per m² €6.40, Margin per hour €24.00, Margin after labour €48.00',
  );
  await choose(page, 'Totals');
  await tap(page, /^Radish, Harvest 19.5.kg, Value €117.00, Cost €21.00, Hours worked 4.h$/);
  await expect(button(page, /40.bunches/)).toContainText('€72.00');
  await choose(page, 'Cost');
  await expect(button(page, /Compost/)).toContainText('€6.00');
  await tap(page, /^Radish North bed/);
  await expect(button(page, 'Margin after labour €48.00')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await grower.call('GET', '/interventions')).items.map(({ valueEur }) => valueEur))
    .toContain(72);
});
