import { aLeafyPhoto } from '../../apps/server/test/leafyPhoto';
import { aCrop, anEntry, aPlot } from '../../packages/domain/test/builders';
import { storedText } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { reopenOffline } from '../support/forecasts';
import { screenFaults } from '../support/layout';
import { pictureWidths, uploadPhoto } from '../support/photos';
import { button, entries, field, openTab, openTile, signIn, tap } from '../support/steps';

const jpeg = await aLeafyPhoto();

async function growTomatoes(grower) {
  const plot = aPlot();
  const crop = aCrop({ plotId: plot.id });
  await grower.save('plots', plot);
  await grower.save('crops', crop);
  const photographed = async (fields) =>
    anEntry({ plotId: plot.id, cropIds: [crop.id], photoKeys: [await uploadPhoto(grower, jpeg)], ...fields });
  await grower.save(
    'interventions',
    await photographed({ type: 'harvest', quantity: 2, at: '2024-07-20T08:00:00.000Z' }),
    await photographed({
      type: 'upkeep',
      quantity: null,
      notes: 'First flower',
      at: '2024-06-01T08:00:00.000Z',
    }),
  );
}

test('thumbnails open a viewer that swipes, show offline, and go at sign-out', async ({ page, grower }) => {
  await growTomatoes(grower);
  const fullPictures = [];
  page.on('request', (request) => /\/media\/[\w-]+$/.test(request.url()) && fullPictures.push(request));
  await signIn(page, grower);
  await expect.poll(() => pictureWidths(entries(page))).toEqual([288, 288]);
  expect(fullPictures).toHaveLength(0);

  await button(page, 'Photo 1 of 1').first().click();
  const viewer = page.getByRole('dialog');
  await expect(viewer).toContainText(/Photo 1 of 2.*Tomato · North bed.*20 Jul 2024 · Harvest · 2 kg/);
  await expect.poll(() => pictureWidths(viewer)).toEqual([1600, 288]);
  expect(fullPictures).toHaveLength(1);
  expect(await screenFaults(page)).toEqual([]);
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 5 });
  await page.mouse.up();
  await expect(viewer).toContainText(/Photo 2 of 2.*1 Jun 2024.*First flower/);
  await expect(button(page, 'Remove photo')).toBeHidden();

  await reopenOffline(page);
  await expect.poll(() => pictureWidths(entries(page))).toEqual([288, 288]);
  expect(await storedText(page)).toContain('.thumbnail');
  await openTile(page, 'Profile');
  await tap(page, /^Sign out/);
  await tap(page.getByRole('alertdialog'), 'Sign out');
  await field(page, 'E-mail').waitFor();
  await expect.poll(() => storedText(page)).not.toContain('.thumbnail');
});

test('a photo with a note takes three taps from a crop, and tops its page', async ({ page, grower }) => {
  await growTomatoes(grower);
  await signIn(page, grower);
  await openTab(page, 'Plots');
  await tap(page, /^North bed/);
  await button(page, /^Tomato/)
    .first()
    .click();

  const camera = page.waitForEvent('filechooser');
  await tap(page, 'Add photo');
  await (await camera).setFiles({ name: 'crop.jpg', mimeType: 'image/jpeg', buffer: jpeg });
  await field(page, 'Note').fill('Turning red');
  await tap(page, 'Save');

  await expect(button(page, 'Latest photo, Today')).toBeInViewport();
  await expect(button(page, /^Photo, /)).toContainText([/\d/, '20 Jul 2024', '1 Jun 2024']);
  expect(await screenFaults(page)).toEqual([]);
  await expect(button(page, /^Note Today Turning red/)).toBeVisible();
  await expect
    .poll(async () => (await grower.call('GET', '/interventions')).items[0])
    .toMatchObject({
      type: 'upkeep',
      quantity: null,
      costEur: null,
      labourMin: 0,
      notes: 'Turning red',
      photoKeys: [expect.any(String)],
    });
});
