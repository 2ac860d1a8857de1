import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { beginSession } from '@/services/session';
import { api } from '@/store/api';
import { store } from '@/store/store';
import { reply } from '../../../test/network';
import { answer, EMAIL, openApp, press, PROFILE, type } from '../../../test/openApp';

const POST = {
  id: '0c6e1f4e-52d3-4d0b-8f6a-7d1f0a2b3c4d',
  authorId: '7a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d',
  authorName: 'Neighbour',
  text: 'First of the year',
  createdAt: '2026-05-01T08:00:00.000Z',
  groupId: null,
  groupName: null,
  photoKeys: [],
  interventionId: null,
  intervention: { type: 'harvest', day: '2026-05-01', species: ['tomato'], quantity: 5, unit: 'kg' },
  lat: null,
  lon: null,
  likeCount: 0,
  liked: false,
  commentCount: 0,
  hidden: false,
};
const pageOf = (...items) => ({ items, next: null });

async function openFeed(routes, profile?) {
  await openApp({ routes, profile });
  await press('More', 'tab');
  await press('Feed');
}

test('a post shows its linked entry, and a like stays only if the server took it', async () => {
  await openFeed({
    'GET /posts': pageOf(POST),
    [`PUT /posts/${POST.id}/like`]: { ...POST, liked: true, likeCount: 1 },
  });
  await screen.findByText('Harvest · 5 kg');
  await press('Like, 0 likes');
  await press('Remove like, 1 like');
  await screen.findByText(/^The server cannot be reached/);
  await screen.findByRole('button', { name: 'Remove like, 1 like' });
});

test('a feed that failed to load can be tried again, and an empty one leads to the groups', async () => {
  await openFeed({});
  await screen.findByText(/^The server cannot be reached/);
  answer({ 'GET /posts': pageOf() });
  await press('Try again');
  await screen.findByRole('button', { name: 'Find groups' });
});

test('a post that is too long or cannot be sent keeps its text, and every try has one id', async () => {
  const sent = [];
  const record = ({ data }) => {
    if (sent.push(JSON.parse(data)) === 1) throw new Error('Network Error');
    return { ...POST, ...sent[0] };
  };
  await openFeed({ 'GET /posts': pageOf(), 'POST /posts': record });
  await press('New post');
  await type("What's new?", 'x'.repeat(2001));
  await press('Publish');
  await screen.findByText('Use at most 2000 characters.');

  await type("What's new?", 'Short');
  await press('Publish');
  await screen.findByText(/^The server cannot be reached/);
  expect(screen.getByLabelText("What's new?")).toHaveDisplayValue('Short');
  await press('Publish');
  await screen.findByText('Post published');
  expect(sent).toEqual([
    expect.objectContaining({ id: expect.any(String), text: 'Short', lat: null }),
    sent[0],
  ]);
});

test('a draft changed after a lost reply is not taken for published', async () => {
  const stored = new Map();
  const record = ({ data }) => {
    const post = JSON.parse(data);
    if (stored.has(post.id)) return stored.get(post.id);
    stored.set(post.id, { ...POST, ...post });
    if (stored.size === 1) throw new Error('Network Error');
    return stored.get(post.id);
  };
  await openFeed({ 'GET /posts': pageOf(), 'POST /posts': record });
  await press('New post');
  for (const text of ['First', 'Mended']) {
    await type("What's new?", text);
    await press('Publish');
  }
  await screen.findByText(/^An earlier version was already published/);
  await press('Publish');
  await screen.findByText('Post published');
  expect([...stored.values()].map(({ text }) => text)).toEqual(['First', 'Mended']);
});

test('with no signal, the feed shows the page that it last held, with its likes', async () => {
  await openFeed({
    'GET /posts': pageOf(POST),
    [`PUT /posts/${POST.id}/like`]: { ...POST, liked: true, likeCount: 1 },
  });
  await press('Like, 0 likes');
  await screen.findByRole('button', { name: 'Remove like, 1 like' });
  cleanup();
  store.dispatch(api.util.resetApiState());

  await openFeed({});
  await screen.findByText(/^The server cannot be reached/);
  await screen.findByRole('button', { name: 'Remove like, 1 like' });
});

test("the feed looks around the phone's position, as the map does", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 48.1143, longitude: -1.677 } });
  await openFeed({
    'GET /posts': ({ params }) => (params.lat === 48.11 && params.lon === -1.68 ? pageOf(POST) : pageOf()),
  });
  expect(await screen.findByText(POST.text)).toBeOnTheScreen();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
});

test('the feed follows a comment and a deletion, even if it cannot be read again', async () => {
  const own = { ...POST, authorId: PROFILE.id };
  await openFeed({ 'GET /posts': pageOf(own), [`GET /posts/${POST.id}`]: own });
  await press('0 comments');
  answer({
    [`POST /posts/${POST.id}/comments`]: {},
    [`GET /posts/${POST.id}`]: { ...own, commentCount: 1 },
    [`DELETE /posts/${POST.id}`]: {},
  });
  await type('Write a comment', 'Thanks');
  await press('Send');
  await press('Back');
  await screen.findByRole('button', { name: '1 comment' });
  fireEvent.press(screen.getByRole('button', { name: 'Delete post' }));
  await press('Delete');
  await screen.findByText(/^No posts yet/);
});

test('an author is told of a hidden post, and can open it', async () => {
  await openFeed({ 'GET /posts': pageOf(), 'GET /posts/hidden': pageOf({ ...POST, hidden: true }) });
  await screen.findByText('One of your posts has been hidden');
  await press('See');
  await screen.findByText(/^It was reported/);
});

test('a report on a post that was restored says that it was reviewed', async () => {
  await openFeed({ 'GET /posts': pageOf(POST), 'POST /reports': { id: 'report', status: 'dismissed' } });
  await press('Report post');
  await type('What is wrong with it?', 'Spam');
  await press('Send report');
  await screen.findByText(/^A moderator has already reviewed this/);
});

test('a moderator hides a post that nobody has reported', async () => {
  let hidden = false;
  const routes = {
    'GET /posts': () => (hidden ? pageOf() : pageOf(POST)),
    'POST /reports': { id: 'report', status: 'open' },
    'PUT /reports/report/decision': ({ data }) => ({ hidden } = JSON.parse(data)),
  };
  await openFeed(routes, { isModerator: true });
  await press('Report post');
  await type('What is wrong with it?', 'Spam');
  await press('Hide now');
  await screen.findByText(/^No posts yet/);
});

test('an ended session leads to signing in, after which the feed loads', async () => {
  await openFeed({ 'GET /posts': reply(401, { code: 'not_signed_in', message: 'Sign in to go on.' }) });
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText('Try again')).toBeNull();
  answer({ 'GET /posts': pageOf(POST) });
  await act(() => beginSession(EMAIL, { token: 'new', profile: PROFILE }));
  await screen.findByText(POST.text);
});
