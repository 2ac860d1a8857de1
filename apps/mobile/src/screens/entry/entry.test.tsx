import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aCrop, anEntry, aPlot } from '../../../../../packages/domain/test/builders';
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
  await press('Unit, kg');
  await press('g');
  await press(/^More details/);
  await type('Cost', '1.234,50');
  await press('Save');
  expect(await screen.findByText('Harvest · 750 g')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(logbook.view().interventions).toMatchObject([
    { quantity: 0.75, costEur: 1234.5, cropIds: [crop.id] },
  ]);
});

test('a form opened before the plots have arrived takes the last-used one, and Back asks nothing', async () => {
  const logbook = await openApp();
  await press('Log intervention');
  await screen.findByRole('button', { name: 'Add plot' });
  const [used, other] = [aPlot({ name: 'South bed' }), aPlot()];
  await act(() =>
    logbook.save(
      { resource: 'plots', record: used },
      { resource: 'plots', record: other },
      { resource: 'crops', record: aCrop({ plotId: used.id }) },
      { resource: 'interventions', record: anEntry({ plotId: used.id }) },
    ),
  );
  expect(await screen.findByRole('button', { name: 'Plot, South bed' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Tomato' })).toBeChecked();
  await press('Back');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
});

test('two taps on Save, before it is drawn as busy, save once', async () => {
  const logbook = await openApp({ records: { plots: [aPlot()] } });
  await press('Log intervention');
  const save = jest.spyOn(logbook, 'save');
  const button = await screen.findByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await screen.findByText('Entry saved');
  expect(save).toHaveBeenCalledTimes(1);
});

test('field case 16: of 2,000 entries the Journal mounts one window of rows', async () => {
  const plot = aPlot();
  const interventions = Array.from({ length: 2000 }, () => anEntry({ plotId: plot.id }));
  await openApp({ records: { plots: [plot], interventions } });
  expect((await screen.findAllByTestId('entry')).length).toBeLessThanOrEqual(40);
});
