import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { openApp, press } from '../../../test/openApp';

jest.mock('expo/src/environment/ExpoGo', () => ({
  ...jest.requireActual('expo/src/environment/ExpoGo'),
  isRunningInExpoGo: () => false,
}));

const layOut = async () =>
  fireEvent(await screen.findByTestId('plain-map'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });

beforeEach(() => {
  jest.replaceProperty(Constants.expoConfig.extra, 'hasAndroidMapsKey', false);
});
afterEach(() => jest.restoreAllMocks());

test('an Android build with no maps key mounts no Google map, and an outline is still drawn to scale', async () => {
  await openApp({ records: { plots: [aPlot()] } });
  await press('Plots', 'tab');
  await press('Add plot');
  await press('Draw outline', 'tab');
  await layOut();
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  // The map shows 60 m on 300 points, so this is a square of 20 m.
  for (const [locationX, locationY] of [
    [100, 100],
    [200, 100],
    [200, 200],
    [100, 200],
  ]) {
    const tap = { nativeEvent: { locationX, locationY } };
    await act(async () => fireEvent.press(screen.getByLabelText('Map of your plots'), tap));
  }
  expect(screen.getByText(/^Area: (399|400)(\.\d)? m²$/)).toBeOnTheScreen();
});
