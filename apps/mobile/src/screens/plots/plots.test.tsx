import { act, fireEvent, screen } from '@testing-library/react-native';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { openApp, press, type } from '../../../test/openApp';

test('a plot drawn on the map and its crop are saved with no signal', async () => {
  const logbook = await openApp();
  await press('Plots', 'tab');
  await press('Add plot');
  await type('Name', 'Long bed');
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
  expect(crops).toMatchObject([{ species: 'tomato', areaM2: plots[0].areaM2 }]);
});

test('a plot edit does not claim to have seen a version that came while its form was open', async () => {
  const plot = aPlot();
  const logbook = await openApp({ records: { plots: [plot] } });
  await press('Plots', 'tab');
  await press(/^North bed/);
  await press('Edit plot');
  await act(() => logbook.save({ resource: 'plots', record: { ...plot, soilNotes: 'Clay' } }));
  const [unseen] = logbook.find('plots', plot.id).lineage.split(' ');
  await type('Name', 'Long bed');
  await press('Save');
  await screen.findByText('Plot saved');
  expect(logbook.find('plots', plot.id).lineage).not.toContain(unseen);
});
