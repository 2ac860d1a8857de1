import { weatherAt } from '@farm/domain/weather/report';
import { findRegion } from '@farm/domain/regions';
import { approximate } from '@farm/domain/coordinates';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { http } from '@/store/http';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { aForecast } from '../../../../../packages/domain/test/forecasts';
import { openApp, press } from '../../../test/openApp';

const midnight = Date.parse(new Date().toISOString().slice(0, 10));
const forecast = jest.fn(() =>
  weatherAt(
    aForecast({ midnight, timezone: 'UTC', now: Date.now(), temperature_2m: { 29: -3 } }),
    Date.now(),
  ),
);
const PHONE_AT = { coords: { latitude: 45.76412, longitude: 4.83566 } };

async function openWeather(options = {}) {
  const routes = { 'GET /weather': forecast, 'GET /recommendations': { items: [], next: null } };
  await openApp({ routes, ...options });
  await press('Weather', 'tab');
  await screen.findByTestId('warning-frost');
}

async function expectPlace(name, coordinates) {
  await screen.findByRole('button', { name: new RegExp(`^Place: ${name}`) });
  await waitFor(() => expect(forecast.mock.lastCall[0].params).toEqual(coordinates));
}

function phoneLocation({ granted, position = null }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getCurrentPositionAsync.mockImplementation(
    async () => position ?? Promise.reject(new Error('Location is off')),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  phoneLocation({ granted: false });
});

describe('the place', () => {
  test("is a plot's centre, which stays when location is denied", async () => {
    await openWeather({
      records: { plots: [aPlot({ name: 'Long bed', centerLat: 48.1149, centerLon: -1.6812 })] },
    });
    await press('Use my location');
    await screen.findByText('Your location is not available, so this is the weather for Long bed.');
    await expectPlace('Long bed', { lat: 48.11, lon: -1.68 });
  });

  test('with no plot is where the phone is, to about 1 km, found with no prompt', async () => {
    phoneLocation({ granted: true, position: PHONE_AT });
    await openWeather();
    await expectPlace('My location', { lat: 45.76, lon: 4.84 });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });

  test("with no plot and no fix is the profile's location", async () => {
    phoneLocation({ granted: true });
    await openWeather({ profile: { lat: 47.5, lon: -2.25 } });
    await expectPlace('My location', { lat: 47.5, lon: -2.25 });
  });

  test("with nothing else is the region's centre", async () => {
    await openWeather();
    await expectPlace('Bretagne', approximate(findRegion('FR-BRE')));
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

test('after 8 s with no answer, the kept forecast shows under the Offline banner', async () => {
  await openWeather({ records: { plots: [aPlot()] } });
  await press('Journal', 'tab');

  // Axios's own adapter, over a request that never ends until its time is up.
  const requests = [];
  global.XMLHttpRequest = class {
    open() {}
    setRequestHeader() {}
    send() {
      requests.push(this);
    }
  };
  let xhr;
  jest.isolateModules(() => (xhr = jest.requireActual('axios').getAdapter('xhr')));
  const answering = http.defaults.adapter;
  http.defaults.adapter = (config) => (config.url === '/weather' ? xhr : answering)(config);

  await press('Weather', 'tab');
  await waitFor(() => expect(requests).toMatchObject([{ timeout: 8000 }]));
  expect(screen.getByTestId('warning-frost')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();

  await act(async () => requests[0].ontimeout());
  await screen.findByText('Offline');
  expect(screen.getByTestId('warning-frost')).toBeOnTheScreen();
});
