import { aBaseline, aCrop, anEntry, aPlot, aTask } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { button, entries, field, openTab, openTile, shown, signIn, tap } from '../support/steps';

const openPlot = async (page) => {
  await openTab(page, 'Plots');
  await tap(page, /North bed/);
};

/** For each form: how to open it, and two of its fields as label, stored name and a value to type. */
const FORMS = {
  plots: {
    open: async (page) => {
      await openPlot(page);
      await tap(page, 'Edit plot');
    },
    mine: ['Soil notes', 'soilNotes', 'Clay'],
    theirs: ['Area', 'areaM2', 333],
  },
  crops: {
    open: async (page) => {
      await openPlot(page);
      await tap(page, /^Tomato/);
      await tap(page, 'Edit');
    },
    mine: ['Variety', 'variety', 'Roma'],
    theirs: ['Expected yield', 'expectedYieldKg', 333],
  },
  interventions: {
    open: (page) => entries(page).first().click(),
    mine: ['Notes', 'notes', 'Very dry'],
    theirs: ['Quantity', 'quantity', 333],
  },
  tasks: {
    open: async (page) => {
      await openTile(page, 'Planner');
      await page.getByTestId('task').getByRole('button').click();
    },
    mine: ['Title', 'title', 'Water well'],
    theirs: ['Planned time', 'plannedMin', 333],
  },
  baselines: {
    open: async (page) => {
      await openTab(page, 'Insights');
      await tap(page, /^Baselines/);
      await tap(page, /^Watering Set by you/);
    },
    mine: ['Cost per m²', 'costPerM2', 0.08],
    theirs: ['Water per m²', 'waterLPerM2', 333],
  },
};

async function twoPhones(page, grower, newPhone, resource?) {
  const plot = aPlot();
  const crop = aCrop({ plotId: plot.id });
  await grower.save('plots', plot);
  await grower.save('crops', crop);
  // With an entry on it, a plot's new area would ask since when it holds.
  if (resource !== 'plots')
    await grower.save(
      'interventions',
      anEntry({ plotId: plot.id, cropIds: [crop.id], costEur: 3, at: new Date().toISOString() }),
    );
  await grower.save('tasks', aTask());
  await grower.save('baselines', aBaseline());
  const other = await newPhone();
  for (const phone of [page, other]) {
    await signIn(phone, grower);
    await expect(shown(phone, 'Everything is synced')).toBeVisible();
  }
  return other;
}

const fill = (page, [label, , value]) => field(page, label).fill(String(value));
const stored = (grower, resource) =>
  expect.poll(async () => (await grower.call('GET', `/${resource}`)).items[0]);

async function edit(page, grower, resource, typed) {
  await FORMS[resource].open(page);
  await fill(page, typed);
  await tap(page, 'Save');
  await stored(grower, resource).toMatchObject({ [typed[1]]: typed[2] });
}

/** The app syncs when it comes back to the front. */
const bringToFront = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

for (const [resource, { open, mine, theirs }] of Object.entries(FORMS)) {
  test(`${resource}: a restored draft keeps what another phone changed meanwhile`, async ({
    page,
    grower,
    newPhone,
  }) => {
    const other = await twoPhones(page, grower, newPhone, resource);
    await open(page);
    await fill(page, mine);
    await edit(other, grower, resource, theirs);

    await page.reload();
    await tap(page, 'Continue');
    await expect(field(page, mine[0])).toHaveValue(String(mine[2]));
    await expect(field(page, theirs[0])).toHaveValue('333');
    await tap(page, 'Save');
    await stored(grower, resource).toMatchObject({ [mine[1]]: mine[2], [theirs[1]]: 333 });
  });

  test(`${resource}: an open form that overrules another phone's edit has it told`, async ({
    page,
    grower,
    newPhone,
  }) => {
    const other = await twoPhones(page, grower, newPhone, resource);
    await open(page);
    await fill(page, theirs.with(2, 250));
    await open(other);
    await fill(other, mine);
    await fill(other, theirs);
    await tap(other, 'Save');
    await stored(grower, resource).toMatchObject({ [theirs[1]]: 333 });

    await bringToFront(page);
    await expect(field(page, mine[0])).toHaveValue(String(mine[2]));
    await tap(page, 'Save');
    await stored(grower, resource).toMatchObject({ [mine[1]]: mine[2], [theirs[1]]: 250 });
    await other.reload();
    await expect(button(other, 'Review')).toBeVisible();
  });
}

test('a phone whose edit stands beside the form’s is not troubled', async ({ page, grower, newPhone }) => {
  const { open, theirs } = FORMS.interventions;
  const other = await twoPhones(page, grower, newPhone);
  await open(page);
  await fill(page, ['Cost', 'costEur', 7]);
  await edit(other, grower, 'interventions', theirs);
  await bringToFront(page);
  await expect(field(page, 'Quantity')).toHaveValue('333');
  await tap(page, 'Save');
  await stored(grower, 'interventions').toMatchObject({ costEur: 7 });
  await bringToFront(other);
  await expect(entries(other)).toContainText([/333 l.*€7\.00/]);
  await expect(button(other, 'Review')).toBeHidden();
});
