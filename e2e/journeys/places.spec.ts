import { aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { createGrower } from '../support/growers';
import { button, choose, field, openTile, pick, shown, signIn, tap } from '../support/steps';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 43.3, longitude: -0.37 } });

test('the map shows plots, activity and an added place by radius, and keeps them offline', async ({
  page,
  context,
  grower,
}) => {
  await grower.save('plots', aPlot({ centerLat: 43.32, centerLon: -0.37 }));
  const neighbour = await createGrower(grower.url, { displayName: 'Neighbour', shareLocation: true });
  await neighbour.call('POST', '/posts', { text: 'First radishes', lat: 43.3, lon: -0.5 });
  await signIn(page, grower);
  await openTile(page, 'Map');
  await expect(button(page, 'North bed')).toBeVisible();
  await tap(page, 'Neighbour');
  await expect(shown(page, 'First radishes')).toBeVisible();
  await tap(page, 'Back');

  const name = '<b>Hill</b> farm';
  await tap(page, 'Add place');
  await field(page, 'Name').fill(name);
  await field(page, 'Coordinates').fill('43,6; -0,37');
  await tap(page, 'Save');
  await expect(shown(page, '43.6, -0.37')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, name)).toBeHidden();
  await choose(page, '50 km');
  await expect(button(page, name)).toBeVisible();

  await context.setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Add place')).toBeDisabled();
  await expect(button(page, name)).toBeVisible();
  await choose(page, '5 km');
  await expect(button(page, 'North bed')).toBeVisible();
  await expect(button(page, 'Neighbour')).toBeHidden();
});

test('with location refused, a region shows all its activity, and then a radius around a point that moves', async ({
  page,
  context,
  grower,
}) => {
  const towns = { Sevilla: [37.39, -5.98], Almería: [36.84, -2.46], Huelva: [37.26, -6.95] };
  for (const [town, [lat, lon]] of Object.entries(towns)) {
    const author = await createGrower(grower.url, {
      displayName: `Grower of ${town}`,
      region: 'ES-AN',
      shareLocation: true,
    });
    await author.call('POST', '/posts', { text: 'First radishes', lat, lon });
  }
  await grower.call('POST', '/places', {
    kind: 'farm',
    name: 'Swapped',
    lat: -5.98,
    lon: 37.39,
    region: 'ES-AN',
  });
  await context.clearPermissions();
  await context.grantPermissions([]);
  await signIn(page, grower);
  await openTile(page, 'Map');
  await pick(page, 'Region', 'Andalucía');
  const growers = page.getByRole('button', { name: /Grower of/ });
  await expect(growers).toHaveCount(3);
  await expect(page.getByRole('img', { name: 'Centre of the search' })).toBeVisible();
  await tap(page, 'Show as a list');
  await expect(growers).toHaveText([/Sevilla.*\d+\skm/, /km/, /km/]);
  await tap(page, 'Show the map');

  const { x, y } = await button(page, 'Grower of Almería').boundingBox();
  await page.getByRole('img', { name: 'Centre of the search' }).hover();
  await page.mouse.down();
  await page.mouse.move(x + 24, y + 24, { steps: 3 });
  await page.mouse.up();
  await expect(page.getByRole('radio', { name: '20 km' })).toBeChecked();
  await expect(growers).toHaveAccessibleName('Grower of Almería');
});

test('swapped coordinates are queried, a lost reply makes no copy, and the place is edited and deleted', async ({
  page,
  grower,
}) => {
  const stored = async () => (await grower.call('GET', '/places?lat=47.66&lon=-2.76&radiusKm=5')).items;
  await signIn(page, grower);
  await openTile(page, 'Map');
  await tap(page, 'Add place');
  await field(page, 'Name').fill('Vannes markt');
  await pick(page, 'Region', 'Bretagne');
  await field(page, 'Coordinates').fill('-2.76, 47.66');
  await tap(page, 'Save');
  await expect(page.getByRole('alertdialog')).toContainText(
    /7,\d{3}\skm from the centre of Bretagne.*look swapped/,
  );
  await tap(page, 'Correct it');
  await field(page, 'Coordinates').fill('47.66, -2.76');
  await page.route('**/places', (route) => route.fetch().then(() => route.fulfill({ status: 504 })), {
    times: 1,
  });
  await tap(page, 'Save');
  await expect.poll(stored).toHaveLength(1);
  await tap(page, 'Save');

  await tap(page, 'Edit place');
  await field(page, 'Name').fill('Vannes market');
  await tap(page, 'Save');
  await expect(shown(page, 'Vannes market')).toBeVisible();
  expect(await stored()).toMatchObject([{ name: 'Vannes market' }]);
  await tap(page, 'Delete place');
  await tap(page, 'Delete');
  await expect(button(page, 'Add place')).toBeVisible();
  expect(await stored()).toEqual([]);
});
