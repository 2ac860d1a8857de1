import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { currentPosition } from './location';
import { showToast } from './toast';

jest.mock('./toast');

const HERE = { lat: 48.1, lon: -1.7 };
const fix = (accuracy) => ({ coords: { latitude: HERE.lat, longitude: HERE.lon, accuracy } });
const after = (seconds, value) => new Promise((resolve) => setTimeout(resolve, seconds * 1000, value));

async function locate(wish) {
  const position = currentPosition(wish);
  await jest.runAllTimersAsync();
  return position;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  // A field with no signal, on a phone whose owner has declined Google's network location.
  Location.getCurrentPositionAsync.mockImplementation(
    async ({ accuracy, mayShowUserSettingsDialog = true }) => {
      if (Platform.OS === 'android' && (mayShowUserSettingsDialog || accuracy < Location.Accuracy.High))
        throw new Error('Current location is unavailable');
      return fix(8);
    },
  );
});
afterEach(() => jest.useRealTimers());

test.each([{ ask: true }, { ask: true, precise: true }])(
  'satellites alone are enough for %j',
  async (wish) => {
    expect(await locate(wish)).toEqual(HERE);
    expect(showToast).not.toHaveBeenCalled();
  },
);

test('a minute spent switching location on does not use up the wait for a fix', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockImplementationOnce(() => after(60));
  Location.getCurrentPositionAsync.mockImplementation(() => after(25, fix(8)));
  expect(await locate({ ask: true, precise: true })).toEqual(HERE);
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
});

test('a phone that never answers gives no position, and nothing is asked unbidden', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getCurrentPositionAsync.mockImplementation(() => new Promise(() => {}));
  expect(await locate({ ask: false })).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();
});

test('an approximate position is not passed off as the place of a plot', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(fix(2000));
  await locate({ ask: true });
  expect(showToast).not.toHaveBeenCalled();
  await locate({ ask: true, precise: true });
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('within 2000 m'), { failed: true });
});
