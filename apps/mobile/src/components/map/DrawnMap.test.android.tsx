import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { openApp, press } from '../../../test/openApp';

jest.mock('expo/src/environment/ExpoGo', () => ({
  ...jest.requireActual('expo/src/environment/ExpoGo'),
  isRunningInExpoGo: () => false,
}));

const layOut = async () =>
  fireEvent(await screen.findByTestId('drawn-map'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });

/** One finger through these points of the map, which lies 100 points down the screen. */
async function touch([locationX, locationY], ...path) {
  const send = (name, [x, y]) => {
    const finger = { pageX: x, pageY: y + 100 };
    const nativeEvent = { ...finger, locationX, locationY, touches: [finger] };
    return act(async () => fireEvent(screen.getByLabelText('Map of your plots'), name, { nativeEvent }));
  };
  await send('startShouldSetResponderCapture', [locationX, locationY]);
  for (const point of path) await send('responderMove', point);
  await send('responderRelease', path.at(-1) ?? [locationX, locationY]);
}

beforeEach(() => {
  jest.replaceProperty(Constants.expoConfig.extra, 'hasAndroidMapsKey', false);
});
afterEach(() => jest.restoreAllMocks());

test('an Android build with no maps key mounts no Google map, and an outline is drawn and dragged to scale', async () => {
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
    await touch([locationX, locationY]);
  }
  expect(screen.getByText(/^Area: (399|400)(\.\d)? m²$/)).toBeOnTheScreen();
  await touch([200, 200], [220, 200], [250, 200]);
  expect(screen.getByText(/^Area: (498|499|500)(\.\d)? m²$/)).toBeOnTheScreen();
});
