import { screen } from '@testing-library/react-native';
import { answer, openApp, press, type } from '../../../test/openApp';

const page = (...items) => ({ items, next: null });
const harvest = {
  id: 'harvest',
  title: 'Harvest 20 kg',
  hasOwnTitle: false,
  metric: 'harvest_kg',
  target: 20,
  level: 'amateur',
  startsOn: '2026-04-01',
  endsOn: '2026-04-30',
};

test('progress never rounds up to 100%, and a list that failed can be tried again', async () => {
  await openApp({ routes: { 'GET /progress': page({ ...harvest, value: 19.99, completedAt: null }) } });
  await press('More', 'tab');
  await press('Challenges');
  expect(await screen.findByText('19.99 kg of 20 kg')).toBeOnTheScreen();
  expect(screen.getByText('99%')).toBeOnTheScreen();

  await press('Leaderboard', 'tab');
  await screen.findByText(/^The server cannot be reached/);
  const me = { rank: 73, displayName: 'Test grower', points: 1, isMe: true };
  const leader = { rank: 1, displayName: 'Anonymous grower', points: 20, isMe: false };
  answer({ 'GET /leaderboard': { ...page(leader), month: '2026-04', me } });
  await press('Try again');
  for (const text of ['April 2026', '20 points', 'Test grower (you)', '73'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a moderator edits a target with a decimal comma, and the title stays automatic', async () => {
  const saved = jest.fn(({ data }) => JSON.parse(data));
  const routes = {
    'GET /reports': page(),
    'GET /challenges': page(harvest),
    'PUT /challenges/harvest': saved,
  };
  await openApp({ profile: { isModerator: true }, routes });
  await press('More', 'tab');
  await press('Moderation');
  await press(/challenge/i);
  await press(/Harvest 20 kg/);
  await type('Target', 'lots');
  await press('Save');
  expect(screen.getByText('Enter a number, such as 7.5 or 7,5.')).toBeOnTheScreen();
  await type('Target', '7,5');
  await press('Save');
  await screen.findByText('Saved');
  expect(saved).toHaveLastReturnedWith(
    expect.objectContaining({ target: 7.5, title: null, endsOn: '2026-04-30' }),
  );
});

test('a new badge is announced, and those earned before are not', async () => {
  const badge = (title) => ({ id: title, title, code: 'harvest_kg', earnedAt: '2026-04-20T10:00:00.000Z' });
  await openApp({ routes: { 'GET /badges': page(badge('Earlier')) } });
  await press('More', 'tab');
  await press('Challenges');
  expect(screen.queryByText(/earned:/)).toBeNull();
  answer({ 'GET /badges': page(badge('Harvest 20 kg'), badge('Earlier')) });
  await press('Badges', 'tab');
  await screen.findByText('Badge earned: Harvest 20 kg');
});
