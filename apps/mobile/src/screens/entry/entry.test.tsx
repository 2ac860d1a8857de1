import { screen } from '@testing-library/react-native';
import { aCrop, aPlot } from '../../../../../packages/domain/test/builders';
import { openApp, press, type } from '../../../test/openApp';

test('a harvest typed in grams is saved with no signal, and shows as pending', async () => {
  const plot = aPlot();
  const crop = aCrop({ plotId: plot.id });
  const logbook = await openApp({ records: { plots: [plot], crops: [crop] } });
  await press('Log intervention');
  await press('Harvest', 'radio');
  await press('Save');
  expect(await screen.findByText('A harvest needs its weight in kg.')).toBeOnTheScreen();

  await type('Quantity', '750');
  await press('g', 'radio');
  await type('Cost', '1.234,50');
  await press('Save');
  expect(await screen.findByText('Harvest · 0.75 kg')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(logbook.view().interventions).toMatchObject([
    { quantity: 0.75, costEur: 1234.5, cropIds: [crop.id] },
  ]);
});
