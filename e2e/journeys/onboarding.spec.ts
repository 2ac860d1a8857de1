import { comeBack, storedText } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { newEmail } from '../support/growers';
import {
  button,
  choose,
  enterCode,
  field,
  onboard,
  openTab,
  openTile,
  pick,
  shown,
  tap,
} from '../support/steps';

test('a newcomer signs in, draws a first plot and adds a crop', async ({ page, server }) => {
  await page.goto(server.url);
  await enterCode(page, ` ${newEmail().toUpperCase()} `);
  await tap(page, 'Continue');
  await expect(shown(page, 'Choose a region from the list.')).toBeVisible();
  await field(page, 'Display name').fill('Test grower');
  await choose(page, 'Professional');
  await pick(page, 'Region', 'karnten', 'Kärnten');
  await tap(page, 'Continue');

  await field(page, 'Name').fill('Long bed');
  await field(page, 'Latitude, longitude').fill('46.6, 13.8');
  await openTab(page, 'Draw outline');
  const corner = (x, y) => page.getByRole('application').click({ position: { x, y } });
  for (const x of [80, 160, 240]) await corner(x, 120);
  await tap(page, 'Save');
  await expect(shown(page, /This outline encloses no area/)).toBeVisible();
  await corner(240, 220);
  await corner(80, 220);
  await expect(shown(page, /^Area: [\d,.]+ m²$/)).toBeVisible();
  await tap(page, 'Save');

  await openTab(page, 'Plots');
  await tap(page, /Long bed/);
  await tap(page, 'Add crop');
  await pick(page, 'Species', 'Mâche', 'Lamb’s lettuce');
  await tap(page, 'Save');
  await expect(button(page, /Lamb’s lettuce/)).toContainText('Growing');
});

test('onboarding offers both kinds of weather alert', async ({ page, context, server }) => {
  await context.grantPermissions(['notifications']);
  await page.goto(server.url);
  await enterCode(page, newEmail());
  await field(page, 'Display name').fill('Test grower');
  await pick(page, 'Region', 'Bretagne');
  const switches = ['Alerts by e-mail', 'Alerts on this phone'].map((name) =>
    page.getByRole('switch', { name }),
  );
  for (const alerts of switches) {
    await alerts.click();
    await expect(alerts).toBeChecked();
  }
  await tap(page, 'Continue');
  await tap(page, 'Skip for now');
  await openTile(page, 'Profile');
  for (const alerts of switches) await expect(alerts).toBeChecked();
});

test('leaving the app during the first plot comes back to the same form', async ({ page, server }) => {
  await onboard(page, server.url, newEmail());
  await field(page, 'Name').fill('Long bed');
  const profileFetched = page.waitForResponse('**/me');
  await comeBack(page);
  await profileFetched;
  await field(page, 'Area').fill('12');
  await expect.poll(() => storedText(page)).toContain('Long bed');

  await page.reload();
  await expect(shown(page, 'Your first plot')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Long bed');
  await tap(page, 'Skip for now');
  await expect(button(page, 'Log intervention')).toBeVisible();
  await expect.poll(() => storedText(page)).toMatch(/onboarding\W+false/);
  await page.reload();
  await expect(button(page, 'Log intervention')).toBeVisible();
});

test('a session that ends during onboarding is explained on Sign-in', async ({ page, server }) => {
  const ended = { status: 401, json: { code: 'unauthorized', message: 'Sign in again.' } };
  await page.route('**/me', (route) =>
    route.request().method() === 'PUT' ? route.fulfill(ended) : route.continue(),
  );
  await onboard(page, server.url, newEmail());
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('a wrong code and a server out of reach are explained under the field', async ({
  page,
  context,
  server,
}) => {
  await page.goto(server.url);
  await field(page, 'E-mail').fill(newEmail());
  await context.setOffline(true);
  await tap(page, 'Send me a code');
  await expect(shown(page, /Cannot sign in/)).toBeVisible();
  await context.setOffline(false);
  await tap(page, 'Try again');
  await field(page, 'Code').fill('123456');
  await tap(page, 'Sign in');
  await expect(shown(page, 'This code is wrong or has expired.')).toBeVisible();
});
