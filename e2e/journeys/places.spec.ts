import { aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { createGrower } from '../support/growers';
import { button, choose, field, openTile, shown, signIn, tap } from '../support/steps';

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
