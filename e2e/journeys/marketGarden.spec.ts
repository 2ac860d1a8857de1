import { aCrop, anEntry, aPlot } from '../../packages/domain/test/builders';
import { daysAgo } from '../support/farms';
import { expect, test } from '../support/fixtures';
import {
  button,
  choose,
  choosePlots,
  chooseUnit,
  entries,
  field,
  fillEntry,
  shown,
  signIn,
  tap,
  tickPlots,
} from '../support/steps';

/** Thirty beds of 15 m², with radish on Bed 3. The latest entry is of no use as a default. */
async function openGarden(page, grower) {
  const beds = Array.from({ length: 30 }, (_, at) =>
    aPlot({ name: `Bed ${at + 1}`, areaM2: 15, block: at < 20 ? 'Field' : 'Tunnel' }),
  );
  const crops = beds.map(({ id }, at) => aCrop({ plotId: id, species: at === 2 ? 'radish' : 'lettuce' }));
  const radish = crops[2];
  await grower.save('plots', ...beds);
  await grower.save('crops', ...crops);
  await grower.save(
    'interventions',
    anEntry({
      plotId: radish.plotId,
      cropIds: [radish.id],
      type: 'harvest',
      quantity: 2.5,
      count: 10,
      measure: 'bunch',
      at: daysAgo(9),
    }),
    anEntry({ plotId: beds[29].id, type: 'upkeep', at: daysAgo(2) }),
  );
  await signIn(page, grower);
  await expect(entries(page)).toHaveCount(2);
  const stored = async (resource) => (await grower.call('GET', `/${resource}?limit=100`)).items;
  return { stored, radishNow: async () => (await stored('crops')).find(({ id }) => id === radish.id) };
}

/** Counts the taps that reach the page, up to and with Save. */
async function tapsToSave(page, fillForm) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', (window.countTap ??= () => window.taps++), true);
  });
  await fillForm();
  await tap(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();
  return page.evaluate(() => window.taps);
}

test('watering 30 beds takes 5 taps, and 2 again; the job is edited and deleted whole', async ({
  page,
  grower,
}) => {
  const { stored } = await openGarden(page, grower);
  const litres = async () =>
    (await stored('interventions'))
      .flatMap(({ type, quantity }) => (type === 'watering' ? quantity : []))
      .sort();
  const waterAll = async () => {
    await fillEntry(page, 'Watering', { Quantity: '870' });
    await choosePlots(page, 'All plots');
  };
  expect(await tapsToSave(page, waterAll)).toBe(5);
  expect(await tapsToSave(page, () => button(page, 'Log again').first().click())).toBe(2);
  await expect.poll(litres).toEqual(Array(60).fill(29));

  await entries(page).first().click();
  await tickPlots(page, 'Bed 2');
  await tap(page, 'Save');
  const both = [...Array(30).fill(29), ...Array(29).fill(30)];
  await expect.poll(litres).toEqual(both);

  await entries(page).first().click();
  await tap(page, 'Delete job');
  await expect.poll(litres).toEqual(Array(30).fill(29));
  await tap(page, 'Undo');
  await expect.poll(litres).toEqual(both);
});

test('a harvest in a known measure takes 5 taps with its value, and 1 more finishes the crop', async ({
  page,
  grower,
}) => {
  const { radishNow } = await openGarden(page, grower);
  await fillEntry(page, 'Harvest', { Quantity: '40', Date: daysAgo(5).slice(0, 10) });
  await choosePlots(page, 'Bed 3');
  await chooseUnit(page, 'bunches');
  await tap(page, 'Change');
  await field(page, 'Weight of one bunch').fill('300');
  await field(page, 'Price').fill('1,80');
  await tap(page, 'Save');
  await expect(shown(page, 'Saved. 1 other harvest has no price.')).toBeVisible();
  await expect(entries(page).nth(1)).toContainText('40 bunches · 12 kg');

  const pickRadish = async () => {
    await tap(page, 'Log intervention');
    await choose(page, 'Harvest');
    await choosePlots(page, 'Bed 3');
    await field(page, 'Quantity').fill('25');
    await expect(shown(page, 'Worth €45.00')).toBeVisible();
  };
  const lastPick = async () => {
    await pickRadish();
    await page.getByRole('switch', { name: 'Last pick' }).click();
  };
  expect(await tapsToSave(page, pickRadish)).toBe(5);
  await expect(entries(page).first()).toContainText('25 bunches · 7.5 kg');
  expect(await tapsToSave(page, lastPick)).toBe(6);
  const finished = { status: 'finished', finishedOn: expect.any(String) };
  await expect.poll(radishNow).toMatchObject(finished);

  await entries(page).first().click();
  await tap(page, 'Delete entry');
  await expect.poll(radishNow).toMatchObject({ status: 'harvesting', finishedOn: null });
  await tap(page, 'Undo');
  await expect.poll(radishNow).toMatchObject(finished);
});
