import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { openApp, press, type } from '../../../test/openApp';

const pickers = {
  async android(picked) {
    await type('Notes', 'Drawn again while the dialog is open');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  },
  async ios(picked) {
    await act(async () => fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked));
    await press('Done');
  },
};

test("a day from the platform's picker reaches the form", async () => {
  await openApp({ records: { plots: [aPlot()] } });
  await press('Log intervention');
  await press(/^More details/);
  await press(/^Date,/);
  await pickers[Platform.OS](new Date(2026, 2, 29, 12));
  expect(screen.getByRole('button', { name: 'Date, 29 Mar 2026' })).toBeOnTheScreen();
});
