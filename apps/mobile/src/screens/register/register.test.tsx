import { act, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { aFarm } from '../../../../../packages/domain/test/growerRecords';
import { answer, nothingToPull, openApp, press, saveRecords } from '../../../test/openApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('once the logbook is whole, the page goes to the print dialog, whose closing is no failure', async () => {
  const farm = aFarm({ areaM2: 600 });
  farm.log(farm.crop(), { type: 'treatment', product: 'Copper', quantity: null, count: 300, measure: 'g' });
  const logbook = await openApp();
  await press('More', 'tab');
  await press('Treatment register');
  expect(await screen.findByRole('button', { name: 'Print' })).toBeDisabled();
  answer({ 'POST /sync': nothingToPull() });
  await act(() => logbook.sync());
  answer({});
  await act(() => saveRecords(logbook, farm.records()));
  await press(String(new Date(farm.records().interventions[0].at).getFullYear()), 'radio');
  expect(await screen.findByText('5 kg/ha')).toBeOnTheScreen();

  const failWith = (code) => printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));
  failWith('ERR_PRINT_INCOMPLETE');
  await press('Print');
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('LYPES') }),
  );
  expect(screen.queryByText(/could not be printed/)).toBeNull();
  failWith('ERR_PRINTING_JOB_FAILED');
  await press('Print');
  expect(await screen.findByText(/could not be printed/)).toBeOnTheScreen();
});
