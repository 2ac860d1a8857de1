import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { answer, openApp, press, type } from '../../../test/openApp';

const market = {
  id: 'market',
  kind: 'market',
  name: 'Lices market',
  lat: 48.2,
  lon: -1.68,
  region: 'FR-BRE',
  openingNotes: 'Saturdays',
};
const page = (...items) => ({ items, next: null });

async function openMap(options) {
  await openApp(options);
  await press('More', 'tab');
  await press('Map');
}

test('the radius narrows what is kept for offline, and the server learns the position to 1 km', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 48.11234, longitude: -1.67891 },
  });
  const places = jest.fn(() => page(market));
  const post = { id: 'post', authorName: 'Neighbour', text: 'First radishes', lat: 48.12, lon: -1.68 };
  await openMap({
    records: { plots: [aPlot()] },
    routes: { 'GET /places': places, 'GET /posts/nearby': page(post) },
  });
  await screen.findByLabelText('Lices market');
  expect(places.mock.calls[0][0].params).toMatchObject({ lat: 48.11, lon: -1.68, radiusKm: 20 });

  answer();
  await press('Show as a list');
  await press('5 km', 'radio');
  await screen.findByText('First radishes');
  expect(screen.getByText('North bed')).toBeOnTheScreen();
  expect(screen.queryByText('Lices market')).toBeNull();
  await press('50 km', 'radio');
  await press(/Lices market/);
  expect(await screen.findByText('Saturdays')).toBeOnTheScreen();
});

test('with location denied, a place is added to the chosen region once its faults are mended', async () => {
  const added = jest.fn(({ data }) => ({ ...JSON.parse(data), id: 'new' }));
  await openMap({ routes: { 'GET /places': page(), 'GET /posts/nearby': page(), 'POST /places': added } });
  await press('Show Bretagne');
  await screen.findByText(/^Nothing in Bretagne yet/);
  await press('Add place');
  await type('Name', 'Shared garden');
  await type('Opening notes', 'x'.repeat(501));
  await press('Save');
  expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter latitude and longitude/)).toBeOnTheScreen();

  await type('Opening notes', '');
  const coordinate = { latitude: 48.5, longitude: -2.75 };
  await act(async () =>
    fireEvent(screen.getByLabelText('Map of the place'), 'press', { nativeEvent: { coordinate } }),
  );
  await press('Save');
  await screen.findByText('48.5, -2.75');
  expect(added).toHaveLastReturnedWith(expect.objectContaining({ name: 'Shared garden', region: 'FR-BRE' }));
});
