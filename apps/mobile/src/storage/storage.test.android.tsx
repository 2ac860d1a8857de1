import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import SqliteStore from 'expo-sqlite/kv-store';
import { closeLogbook } from '@/services/logbook';
import { aPlot } from '../../../../packages/domain/test/builders';
import { EMAIL, openApp, press, type } from '../../test/openApp';

const stored = async () => Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('after Android has deleted its database, the next start has the account and all that was not sent', async () => {
  const logbook = await openApp({ records: { plots: [aPlot()] } });
  await press('Log intervention');
  await press(/^More details/);
  await type('Quantity', '12');
  await press('Library');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await act(async () => fireEvent(screen.getByLabelText('Share to feed'), 'valueChange', true));
  await press('Save');
  await screen.findByText('Pending');
  await press('Log intervention');
  await press(/^More details/);
  await type('Notes', 'Half a thought');
  const { interventions } = logbook.view();
  await cleanupAsync();
  await closeLogbook();
  const kept = Object.entries(await stored()).filter(([key]) => key.includes('|kept|'));
  expect(kept.map(([, value]) => value)).toEqual(
    expect.arrayContaining([
      expect.stringContaining('Half a thought'),
      expect.stringContaining(interventions[0].id),
    ]),
  );

  await AsyncStorage.clear();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('expo-sqlite/kv-store', () => SqliteStore);
  jest.doMock('expo-secure-store', () => SecureStore);
  await jest.isolateModulesAsync(async () => {
    await jest.requireActual('@/services/session').restoreSession();
    const { session } = jest.requireActual('@/store/store').store.getState();
    expect(session).toMatchObject({ account: { email: EMAIL }, token: 'token' });
    const reopened = await jest.requireActual('@/services/logbook').logbookOf(EMAIL);
    expect(reopened.view().interventions).toEqual(interventions);
    expect(reopened.status().photos).toMatchObject([{ key: interventions[0].photoKeys[0] }]);
    await reopened.close();
  });
  expect(await stored()).toMatchObject(Object.fromEntries(kept));
});
