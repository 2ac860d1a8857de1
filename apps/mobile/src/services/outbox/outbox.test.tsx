import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { accountPrefix } from '@/storage/accountStorage';
import { store } from '@/store/store';
import { anEntry, aPlot } from '../../../../../packages/domain/test/builders';
import { answer, EMAIL, openApp } from '../../../test/openApp';
import { sendOutbox } from './sendOutbox';

const KEPT = `${accountPrefix(EMAIL)}kept|v1|`;

test('shares and dismissals that the first release left waiting are sent, once', async () => {
  const plot = aPlot();
  const entry = anEntry({ plotId: plot.id });
  await AsyncStorage.multiSet([
    [`${KEPT}shares`, JSON.stringify({ [entry.id]: { groupId: null, text: '9 kg on 2 plots' } })],
    [`${KEPT}recommendation-dismissals`, '["advice"]'],
    [`${accountPrefix(EMAIL)}cache|v1|groups`, '{}'],
  ]);
  const [post, dismiss] = [jest.fn(({ data }) => JSON.parse(data)), jest.fn(() => ({}))];
  const logbook = await openApp({ records: { plots: [plot], interventions: [entry] } });
  await waitFor(() => expect(store.getState().outbox).toHaveLength(2));

  answer({
    'POST /posts': post,
    'GET /shares': { items: [], next: null },
    'PUT /recommendations/advice/dismissal': dismiss,
    'GET /recommendations': { items: [], next: null },
  });
  await waitFor(() => sendOutbox().then(() => expect(dismiss).toHaveBeenCalled()));
  expect(post).not.toHaveBeenCalled();

  const status = { ...logbook.status(), pending: new Map() };
  jest.spyOn(logbook, 'status').mockReturnValue(status);
  await waitFor(() => sendOutbox().then(() => expect(store.getState().outbox).toEqual([])));
  expect(post.mock.calls.map(([{ data }]) => JSON.parse(data))).toMatchObject([
    { interventionId: entry.id, text: '9 kg on 2 plots' },
  ]);
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect((await AsyncStorage.getAllKeys()).filter((key) => /shares$|dismissals|cache\|v1/.test(key))).toEqual(
    [],
  );
});
