import { groupIdOf } from '@farm/domain/community/groups';
import { sharePostId } from '@farm/domain/community/posts';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { Button } from '@/components/Button';
import { sendOutbox } from '@/services/outbox/sendOutbox';
import { shareToFeed } from '@/services/shares';
import { store } from '@/store/store';
import { anEntry, aPlot } from '../../../../../packages/domain/test/builders';
import { answer, EMAIL, openApp, press } from '../../../test/openApp';
import { ShareToFeedField } from './ShareToFeedField';
import { WaitingSharesRow } from './WaitingSharesRow';

const plot = aPlot();
const entry = anEntry({ plotId: plot.id });
const pageOf = (...items) => ({ items, next: null });
const GROUPS = ['Tomato', 'Potato'].map((name) => ({ id: groupIdOf('crop', name.toLowerCase()), name }));

/** The entry form's part in sharing. Each save reopens the entry. */
function Form() {
  const [{ share, edited }, setForm] = useState({ share: null, edited: undefined });
  const save = () => shareToFeed(EMAIL, [entry], share).then(() => setForm({ share: null, edited: entry }));
  return (
    <Provider store={store}>
      <ShareToFeedField value={share} onChange={(share) => setForm({ share, edited })} edited={edited} />
      <Button label="Save" onPress={save} />
      <WaitingSharesRow />
    </Provider>
  );
}

async function openForm(options?) {
  const logbook = await openApp({ records: { plots: [plot], interventions: [entry] }, ...options });
  jest.spyOn(logbook, 'status').mockReturnValue({ ...logbook.status(), pending: new Map() });
  render(<Form />);
}

/** Sends the outbox to a server that holds `posts`, and loses the signal again. */
async function connectTo(posts) {
  answer({
    'POST /posts': ({ data }) => (posts[0] ??= JSON.parse(data)),
    [`DELETE /posts/${sharePostId(entry.id)}`]: () => posts.splice(0),
    'GET /shares': () => pageOf(...posts.map(({ groupId }) => ({ workId: entry.id, groupId }))),
  });
  await waitFor(() => sendOutbox().then(() => expect(store.getState().outbox).toEqual([])));
  answer({});
  return posts;
}

const theSwitch = () => screen.UNSAFE_getByProps({ 'aria-label': 'Share to feed' });
const turn = (on) => act(async () => fireEvent(theSwitch(), 'valueChange', on));

function standAt(latitude, longitude) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude, longitude } });
}
afterEach(() => void Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false }));

test('a waiting share shows, counts as pending, and is never posted once it is turned off', async () => {
  await openForm();
  await turn(true);
  expect(screen.getByText('Growers in your region will see it.')).toBeOnTheScreen();
  await press('Save');
  await screen.findByText('1 share to post or withdraw');
  expect(theSwitch().props.value).toBe(true);
  await turn(false);
  await press('Save');
  expect(theSwitch().props.value).toBe(false);
  expect(await connectTo([])).toEqual([]);
});

test('a posted share shows with no signal, and turning it off deletes the post', async () => {
  await openForm();
  await turn(true);
  await press('Save');
  const posts = await connectTo([]);
  expect(posts).toHaveLength(1);
  await screen.findByText(/^Posted/);
  expect(theSwitch().props.value).toBe(true);
  await turn(false);
  await press('Save');
  expect(await connectTo(posts)).toEqual([]);
});

test('a post is pinned where it was logged, not where the signal came back', async () => {
  standAt(48.1143, -1.677);
  await openForm({ profile: { shareLocation: true } });
  await turn(true);
  await screen.findByText(/The map shows where/);
  await press('Save');
  standAt(47.2, -1.55);
  expect(await connectTo([])).toMatchObject([{ lat: 48.11, lon: -1.68 }]);
});

test('an entry that is shared later is pinned nowhere', async () => {
  standAt(47.2, -1.55);
  await openForm({ profile: { shareLocation: true } });
  await press('Save');
  await turn(true);
  await press('Save');
  expect(await connectTo([])).toEqual([expect.not.objectContaining({ lat: expect.anything() })]);
});

test('groups are at hand with no signal, and a new choice holds though the first was posted unheard', async () => {
  await openForm({ profile: { visibility: 'groups' }, routes: { 'GET /groups': pageOf(...GROUPS) } });
  answer({});
  await turn(true);
  await screen.findByText(/^Only the group's members/);
  await press('Save');
  await press('Potato', 'radio');
  await press('Save');
  expect(await connectTo([{ groupId: GROUPS[0].id }])).toMatchObject([
    { groupId: GROUPS[1].id, groupsOnly: true },
  ]);
});

test('a phone that has never fetched the groups says that it needs a connection', async () => {
  await openForm({ profile: { visibility: 'groups' } });
  expect(screen.getByText(/^Sharing needs a connection/)).toBeOnTheScreen();
});
