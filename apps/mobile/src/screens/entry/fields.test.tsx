import { fireEvent, screen } from '@testing-library/react-native';
import { aCrop, anEntry, aPlot } from '../../../../../packages/domain/test/builders';
import { openApp, press, type } from '../../../test/openApp';

const plot = aPlot({ areaM2: 2.9 });

async function openForm(typeName, records = {}, profile = {}) {
  const logbook = await openApp({ records: { plots: [plot], ...records }, profile });
  await press('Log intervention');
  await press(typeName, 'radio');
  return logbook;
}

async function saved(logbook, button = 'Save') {
  await press(button);
  await screen.findByText('Entry saved');
  return logbook.view().interventions[0];
}

test('another type empties the quantity, and 350 kg from 2.9 m² asks first', async () => {
  const logbook = await openForm('Watering');
  await type('Quantity', '200');
  await press('Harvest', 'radio');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
  await type('Quantity', '350');
  const saveUntilAsked = async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));
    await screen.findByText(/^350 kg is a very large harvest for 2.9 m²/);
  };
  await saveUntilAsked();
  await press('Keep editing');
  expect(logbook.view().interventions).toEqual([]);
  await saveUntilAsked();
  expect(await saved(logbook, 'Save anyway')).toMatchObject({ quantity: 350 });
});

test('field case 22: three lettuces of one variety are told apart', async () => {
  const crops = ['2025-10-01', '2025-10-15', '2025-11-01', null, null].map((sownOn) =>
    aCrop({ plotId: plot.id, species: 'lettuce', variety: 'Appia', sownOn }),
  );
  const logbook = await openForm('Upkeep', { crops });
  for (const start of ['1 Oct 2025', '1 Nov 2025', '1', '2'])
    expect(screen.getByRole('checkbox', { name: `${start} · Lettuce (Appia)` })).not.toBeChecked();
  await press('15 Oct 2025 · Lettuce (Appia)', 'checkbox');
  expect((await saved(logbook)).cropIds).toEqual([crops[1].id]);
});

test('of 300 crops on a plot a few are chips, and any can be found', async () => {
  const crops = Array.from({ length: 299 }, () => aCrop({ plotId: plot.id, sownOn: '2025-05-01' }));
  const leek = aCrop({ plotId: plot.id, species: 'leek', sownOn: '2025-03-01' });
  const logbook = await openForm('Upkeep', { crops: [...crops, leek] });
  expect(screen.getAllByRole('checkbox')).toHaveLength(8);
  await press('292 more');
  await type('Search', 'leek');
  await press('Leek');
  await press('Done');
  expect((await saved(logbook)).cropIds).toEqual([leek.id]);
});

test("an amateur unfolds a treatment's facts, and types hours on a number pad", async () => {
  const logbook = await openForm('Treatment');
  for (const label of ['Wait before harvest', 'Labour', 'Notes'])
    expect(screen.queryByLabelText(label)).toBeNull();
  await press(/^More details/);
  await type('Wait before harvest', '7');
  await type('Labour', '2');
  await press('In hours');
  expect(await saved(logbook)).toMatchObject({ waitDays: 7, labourMin: 120 });
});

test("a professional sees a treatment's facts, filled in by the product, and labour once it is a habit", async () => {
  const facts = { product: 'Sulphur', authorisationNumber: '9800245', waitDays: 3 };
  const interventions = [anEntry({ plotId: plot.id, type: 'treatment', labourMin: 20, ...facts })];
  const logbook = await openForm('Treatment', { interventions }, { level: 'pro' });
  for (const label of ['Authorisation number', 'Labour'])
    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  await press('Sulphur');
  expect(screen.getByLabelText('Authorisation number')).toHaveDisplayValue('9800245');
  expect(await saved(logbook)).toMatchObject({ ...facts, labourMin: 0 });
});

test("a measure of one's own asks its weight, and does not take the price of a bunch", async () => {
  const crop = aCrop({ plotId: plot.id });
  const bunches = { type: 'harvest', quantity: 3, count: 10, measure: 'bunch', valueEur: 18 };
  const interventions = [anEntry({ plotId: plot.id, cropIds: [crop.id], ...bunches })];
  const logbook = await openForm('Harvest', { crops: [crop], interventions });
  await type('Quantity', '2');
  await type('Price', '2');
  await press('Unit, bunches');
  await type('Search', 'trugs');
  await press(/trugs/);
  await type('Weight of one (trugs)', '4');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
  await type('Price', '15');
  expect(await saved(logbook)).toMatchObject({ quantity: 8, count: 2, measure: 'trugs', valueEur: 30 });
});

test('an archived plot is not offered, though it was the last one used', async () => {
  const archived = aPlot({ name: 'Old bed', archivedOn: '2026-05-02' });
  await openForm('Upkeep', { plots: [plot, archived], interventions: [anEntry({ plotId: archived.id })] });
  await press('Plot, North bed');
  expect(screen.queryByRole('checkbox', { name: 'Old bed' })).toBeNull();
});
