import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/app/App';
import { store } from '@/store/store';
import values from '../../../../packages/sync/test/releasedStore.json';
import { answer, EMAIL, press } from '../../test/openApp';
import { logbookOf } from './logbook';
import { tokenVault } from './tokenVault';

const kept = (name) => JSON.parse(values[`http://127.0.0.1:1|${EMAIL}|kept|v1|${name}`]);

test('what release 91917e5 stored opens whole: the session, a draft, changes, a share and a dismissal', async () => {
  await AsyncStorage.multiSet(Object.entries(values));
  await tokenVault.write('token');
  answer();
  render(<App />);
  await press('Continue');
  expect(await screen.findByText('Your unsaved draft is back.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('42');
  await press('Save');
  expect(await screen.findByText('Harvest · 5 kg')).toBeOnTheScreen();
  const logbook = await logbookOf(EMAIL);
  const [saved] = logbook.view().interventions;
  expect(saved).toMatchObject({
    type: 'watering',
    quantity: 42,
    notes: 'Half typed',
    cropIds: [expect.any(String)],
  });
  expect(logbook.status().pending.size).toBe(3);

  const [[entryId, share]] = Object.entries(kept('shares'));
  const [adviceId] = kept('recommendation-dismissals');
  const [post, dismissal] = [jest.fn(({ data }) => JSON.parse(data)), jest.fn(() => ({}))];
  const puts = [...logbook.status().pending.values()].map(({ resource, record }) => [
    `PUT /${resource}/${record.id}`,
    ({ data }) => data,
  ]);
  const upToDate = { results: [], changes: {}, cursor: 20, more: false, reset: false };
  answer({
    ...Object.fromEntries(puts),
    'POST /sync': ({ data }) =>
      JSON.stringify({ ...upToDate, epoch: JSON.parse(data).epoch, serverTime: new Date().toISOString() }),
    'POST /posts': post,
    'GET /shares': { items: [], next: null },
    'GET /recommendations': { items: [], next: null },
    [`PUT /recommendations/${adviceId}/dismissal`]: dismissal,
  });
  await act(() => logbook.sync());
  await waitFor(() => expect(store.getState().outbox).toEqual([]));
  expect([post, dismissal].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  expect(JSON.parse(post.mock.calls[0][0].data)).toMatchObject({ interventionId: entryId, ...share });
  expect(logbook.status().pending.size).toBe(0);
});
