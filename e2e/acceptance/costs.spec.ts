import { aFarm } from '../../packages/domain/test/growerRecords';
import { daysAgo, tomatoGrower, upload } from '../support/farms';
import { expect, test } from '../support/fixtures';
import { button, choose, field, openTab, shown, signIn, tap } from '../support/steps';

test('check 5: a crop that cost €20 and gave 4 kg shows €5.00/kg', async ({ page, grower }) => {
  const farm = aFarm();
  farm.log(farm.crop(), { costEur: 20, at: daysAgo(3) });
  await upload(grower, farm.records());
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await tap(page, /North bed/);
  await tap(page, /^Tomato/);
  await expect(button(page, /^Cost per kg/)).toContainText('—');

  await tap(page, 'Log intervention');
  await choose(page, 'Harvest');
  await field(page, 'Quantity').fill('4');
  await tap(page, 'Save');

  await expect(button(page, /^Total cost/)).toContainText('€20.00');
  await expect(button(page, /^Total harvest/)).toContainText('4 kg');
  await expect(button(page, /^Cost per kg/)).toContainText('€5.00/kg');
});

test('check 6: under 30 days of logs and no manual baseline, € saved needs 30 days of data', async ({
  page,
  grower,
}) => {
  const farm = aFarm();
  const tomato = farm.crop();
  for (const days of [28, 14, 0]) farm.log(tomato, { costEur: 3, at: daysAgo(days) });
  await upload(grower, farm.records());
  await signIn(page, grower);
  await openTab(page, 'Insights');
  await expect(button(page, /^Watering/)).toContainText('€9.00');
  await expect(button(page, /^€ saved/)).toContainText('Need 30 days of data');
});

test('check 7: with 3 regional growers of the species, there are not enough growers yet', async ({
  page,
  server,
}) => {
  const neighbour = (costPerKg) => tomatoGrower(server.url, 'FR-20R', costPerKg);
  const [grower] = await Promise.all([2, 3, 4.26].map(neighbour));
  await signIn(page, grower);
  await openTab(page, 'Insights');
  await openTab(page, 'Compare');
  await expect(shown(page, 'Not enough growers yet')).toBeVisible();

  await Promise.all([5, 9].map(neighbour));
  await openTab(page, 'More');
  await openTab(page, 'Insights');
  await expect(button(page, /^Cost per kg/)).toContainText(/You€2\.00\/kgMedian€4\.30\/kg/);
  await expect(shown(page, 'Not enough growers yet')).toHaveCount(0);
});
