import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Modal } from 'react-native';
import { App } from '@/app/App';
import { aPlot } from '../../../packages/domain/test/builders';
import { answer, EMAIL, openApp, press, type } from './openApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
beforeEach(() => exitApp.mockClear());

/** A modal is a window of its own, and takes Back before any listener hears of it. */
function pressBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

test('Back closes a photo, a picker and a question one at a time, and keeps what was typed', async () => {
  await openApp({ records: { plots: [aPlot(), aPlot({ name: 'South bed' })] } });
  await press('Log intervention');
  await type('Quantity', '12');
  await press('Library');
  for (const opener of ['Photo 1 of 1', /^Plot, /]) {
    await press(opener);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
    await pressBack();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  }
  await pressBack();
  await screen.findByText('Discard your changes?');
  await pressBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back at the code returns to the address, and only from there leaves the app', async () => {
  answer({ 'POST /auth/code': { standIn: true } });
  render(<App />);
  await type('E-mail', EMAIL);
  await press('Send me a code');
  await screen.findByLabelText('Code');
  await pressBack();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('a sheet closes the keyboard of the form beneath it', async () => {
  await openApp({ records: { plots: [aPlot(), aPlot({ name: 'South bed' })] } });
  await press('Log intervention');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 320 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  await press(/^Plot, /);
  expect(dismiss).toHaveBeenCalled();
});
