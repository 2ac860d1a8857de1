import { expect, test } from '../support/fixtures';
import { createGrower } from '../support/growers';
import { button, openTile, pick, shown, signIn, tap } from '../support/steps';

test('check 9: with location denied, Map asks for a region and then shows its places', async ({
  page,
  context,
  grower,
}) => {
  const place = { kind: 'market', openingNotes: 'Saturdays, 8 to 1' };
  const contributor = await createGrower(grower.url);
  await contributor.call('POST', '/places', {
    ...place,
    name: 'Innsbruck market',
    lat: 47.27,
    lon: 11.39,
    region: 'AT-7',
  });
  await grower.call('POST', '/places', { ...place, name: 'Rennes market', lat: 48.11, lon: -1.68 });
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await signIn(page, grower);
  await openTile(page, 'Map');
  await expect(shown(page, /Choose a region to see its places/)).toBeVisible();

  await pick(page, 'Region', 'Tirol');
  await expect(button(page, 'Innsbruck market')).toBeVisible();
  await expect(button(page, 'Rennes market')).toBeHidden();
  await tap(page, 'Innsbruck market');
  await expect(shown(page, 'Saturdays, 8 to 1')).toBeVisible();
  await expect(button(page, /^Report/)).toBeVisible();
});
