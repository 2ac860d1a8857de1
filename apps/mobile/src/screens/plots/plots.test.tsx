import { act, fireEvent, screen } from '@testing-library/react-native';
import { aCrop, aPlot } from '../../../../../packages/domain/test/builders';
import { openApp, press, type } from '../../../test/openApp';

test('a plot drawn on the map and its crop are saved with no signal', async () => {
  const logbook = await openApp();
  await press('Plots', 'tab');
  await press('Add plot');
  await type('Name', 'Long bed');
  await type('Latitude, longitude', '48, 2');
  await press('Draw outline', 'tab');
  for (const [latitude, longitude] of [
    [48, 2],
    [48.0001, 2],
    [48.0001, 2.0001],
    [48, 2.0001],
  ]) {
    await act(async () =>
      fireEvent(screen.getByLabelText('Map of your plots'), 'press', {
        nativeEvent: { coordinate: { latitude, longitude } },
      }),
    );
  }
  expect(screen.getByText('Area: 82.7 m²')).toBeOnTheScreen();
  await press('Save');

  await press('Add crop');
  await press('Species, Choose');
  await type('Search', 'tom');
  await press('Tomato');
  await press('Save');

  await screen.findByText('Growing');
  const { plots, crops } = logbook.view();
  expect(plots).toMatchObject([{ name: 'Long bed', centerLat: 48.00005, outline: { type: 'Polygon' } }]);
  expect(crops).toMatchObject([{ species: 'tomato', areaM2: null }]);
});

test('hundreds of beds start folded, and a search by crop finds its bed', async () => {
  const plots = Array.from({ length: 300 }, (_, index) =>
    aPlot({ name: `Bed ${index + 1}`, block: `Block ${index % 3}` }),
  );
  await openApp({ records: { plots, crops: [aCrop({ plotId: plots[249].id, species: 'leek' })] } });
  await press('Plots', 'tab');
  expect(await screen.findAllByText(/^100 plots/)).toHaveLength(3);
  expect(screen.queryByText(/^Bed /)).toBeNull();
  await type('Search plots, blocks, crops', 'LEEK');
  expect(screen.getByRole('button', { name: /^Bed / })).toHaveAccessibleName('Bed 250, Leek');
});
