import { distanceKm } from '@farm/domain/places/distance';
import { aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { reopenOffline } from '../support/forecasts';
import { button, field, openTab, shown, signIn, tap } from '../support/steps';

test.use({ hasTouch: true });

const scale = (page) => page.getByTestId('map-scale').filter({ visible: true });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Each finger goes from one offset to another, around a point. */
async function touch(page, around, ...fingers) {
  const devtools = await page.context().newCDPSession(page);
  const at = (share) =>
    fingers.map(([[x, y], [toX, toY]], id) => ({
      id,
      x: around.x + x + (toX - x) * share,
      y: around.y + y + (toY - y) * share,
    }));
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (const share of [0.25, 0.5, 0.75, 1])
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a grower finds her village, places a plot there to the kilometre, and sees that ground offline', async ({
  page,
  grower,
}) => {
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await tap(page, 'Add plot');
  await page.getByRole('application').scrollIntoViewIfNeeded();
  // A town's dot is 12 points under its name.
  const town = await middleOf(shown(page, 'Pontivy'));
  await page.mouse.move(town.x, town.y + 12);
  await page.mouse.wheel(0, -600);
  await expect(shown(page, 'Noyal-Pontivy')).toBeVisible();
  await expect(shown(page, /Natural Earth · GeoNames/)).toBeVisible();
  const { x, y } = await middleOf(shown(page, 'Noyal-Pontivy'));
  await page.touchscreen.tap(x, y + 12);
  await expect(page.getByTestId('map-pin')).toBeVisible();
  const [lat, lon] = (await field(page, 'Latitude, longitude').inputValue()).split(', ').map(Number);
  expect(distanceKm({ lat, lon }, { lat: 48.067, lon: -2.882 })).toBeLessThan(1);

  await reopenOffline(page);
  await tap(page, 'Continue');
  await expect(shown(page, 'Noyal-Pontivy')).toBeVisible();
});

test('32 beds are a count that opens their list, and fingers pan and pinch the map', async ({
  page,
  grower,
}) => {
  const beds = Array.from({ length: 32 }, (_, index) => aPlot({ name: `Bed ${index + 1}` }));
  await grower.save('plots', ...beds);
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await openTab(page, 'Map');
  const count = button(page, '32 at this spot');
  await expect(scale(page)).toHaveText('10 m');

  const start = await middleOf(count);
  await touch(page, start, [
    [0, 0],
    [40, 100],
  ]);
  await expect
    .poll(() => middleOf(count))
    .toEqual({ x: expect.closeTo(start.x + 40, 0), y: expect.closeTo(start.y + 100, 0) });
  await touch(
    page,
    start,
    [
      [-100, 0],
      [-20, 0],
    ],
    [
      [100, 0],
      [20, 0],
    ],
  );
  await expect(scale(page)).toHaveText('50 m');
  await tap(page, 'Zoom out');
  await expect(scale(page)).toHaveText('100 m');

  await count.tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^\W*Bed 7\b/ })
    .click();
  await expect(button(page, 'Edit plot')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Bed 7' })).toBeVisible();
});
