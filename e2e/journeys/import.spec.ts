import { join } from 'node:path';
import { expect, test } from '../support/fixtures';
import { chooseFiles, csvFile, NOTEBOOK } from '../support/imports';
import {
  button,
  choose,
  entries,
  field,
  openTab,
  openTile,
  pick,
  shown,
  signIn,
  tap,
} from '../support/steps';
import { anEntry } from '../../packages/domain/test/builders';

const sees = async (page, ...texts) => {
  for (const text of texts) await expect(shown(page, text).first()).toBeVisible();
};

async function onServer(grower, resource, from = '') {
  const { items, next } = await grower.call('GET', `/${resource}?limit=500${from}`);
  return next
    ? [...items, ...(await onServer(grower, resource, `&cursor=${encodeURIComponent(next)}`))]
    : items;
}

async function importWithNewPlots(page, grower, count) {
  await sees(page, `${count} entries`);
  await tap(page, 'Continue');
  await page.getByRole('textbox', { name: /^Area/ }).fill('1.2 x 10');
  await field(page, 'Latitude, longitude').fill('48.11, -1.68');
  await tap(page, `Import ${count} entries`);
  await sees(page, 'Earlier imports');
  await expect.poll(() => onServer(grower, 'interventions')).toHaveLength(count);
}

async function openTotals(page, grower) {
  await signIn(page, grower);
  await openTab(page, 'Insights');
  await choose(page, 'All time');
}

test('a notebook is imported once, reaches another device, and is undone there', async ({
  page,
  grower,
  newPhone,
}) => {
  await signIn(page, grower);
  await openTile(page, 'Import');
  await chooseFiles(page, NOTEBOOK);
  await choose(page, '2 March');
  await field(page, '1 bunch').fill('400');
  await sees(page, '5.55 kg', '€5.40', '2 new plots', /Line 7 · Date “30\/02\/2024”: There is no such date/);
  await importWithNewPlots(page, grower, 4);

  await chooseFiles(
    page,
    csvFile('grown.csv', `${NOTEBOOK.buffer}\n20/07/2024;Serre;Carotte;Récolte;5 bottes;;`),
  );
  await sees(page, '4 rows are already in your logbook', '2 kg');
  await tap(page, 'Choose another file');

  const [crop] = await onServer(grower, 'crops');
  const own = anEntry({ plotId: crop.plotId, cropIds: [crop.id] });
  await grower.save('interventions', own);
  const other = await newPhone();
  await openTotals(other, grower);
  await sees(other, '€1.13/kg', '€5.40');
  await openTile(other, 'Import');
  await tap(other, 'Undo this import');
  await sees(other, /deletes 4 entries, 1 crop, 1 plot.*2 plots and crops stay/);
  await tap(other, 'Undo the import');
  await expect(button(other, 'Undo this import')).toBeHidden();
  await tap(other, 'Back');
  await openTab(other, 'Journal');
  await expect(entries(other)).toHaveCount(1);
  await expect.poll(() => onServer(grower, 'interventions')).toMatchObject([{ id: own.id }]);
});

// Other people's files, which are not in the project. IMPORT_SAMPLES names their folder.
const { IMPORT_SAMPLES } = process.env;
const SAMPLES = [
  {
    file: 'garden-harvests-2020.csv',
    answer: (page) => choose(page, 'Harvest').then(() => pick(page, 'Plot', 'My garden')),
    count: 781,
    previewed: ['432.255 kg', '1 new plot'],
    totals: [/432\.2\d* kg/],
  },
  {
    file: 'garden-sowings-2020.csv',
    count: 92,
    previewed: [/Line 81 · This row has no date/, '22 new plots'],
    totals: [],
  },
  {
    file: 'carnet-2025.csv',
    answer: (page) => field(page, '1 bunch').fill('300'),
    count: 7,
    previewed: ['23 kg', '500 kg', '€67.30', '380 min', '3 new plots', /31\/04\/2025/],
    totals: ['€0.32/kg', /1,200 l/, '€67.30'],
  },
  {
    file: 'either-date-order.csv',
    answer: (page) => choose(page, '7 June'),
    count: 2,
    previewed: ['2.948 kg'],
    totals: [/2\.9\d* kg/],
  },
];

for (const { file, answer, count, previewed, totals } of IMPORT_SAMPLES ? SAMPLES : [])
  test(`the sample ${file} shows its totals on a second device`, async ({ page, grower, newPhone }) => {
    await signIn(page, grower);
    await openTile(page, 'Import');
    await chooseFiles(page, join(IMPORT_SAMPLES, file));
    await answer?.(page);
    await sees(page, ...previewed);
    await importWithNewPlots(page, grower, count);
    const other = await newPhone();
    await openTotals(other, grower);
    await sees(other, ...totals);
    await openTile(other, 'Import');
    await sees(other, new RegExp(`^${count} entries`));
  });
