import { screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { aFarm } from '../../../../../packages/domain/test/growerRecords';
import { openApp, press } from '../../../test/openApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('before a first sync the page says that it may lack rows, and goes to the print dialog, whose closing is no failure', async () => {
  const farm = aFarm({ areaM2: 600 });
  farm.log(farm.crop(), { type: 'treatment', product: 'Copper', quantity: null, count: 300, measure: 'g' });
  await openApp({ records: farm.records() });
  await press('More', 'tab');
  await press('Treatment register');
  expect(await screen.findByText('5 kg/ha')).toBeOnTheScreen();

  const failWith = (code) => printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));
  failWith('ERR_PRINT_INCOMPLETE');
  await press('Print');
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringMatching(/Rows may be missing.*LYPES/s) }),
  );
  expect(screen.queryByText(/could not be printed/)).toBeNull();
  failWith('ERR_PRINTING_JOB_FAILED');
  await press('Print');
  expect(await screen.findByText(/could not be printed/)).toBeOnTheScreen();
});
