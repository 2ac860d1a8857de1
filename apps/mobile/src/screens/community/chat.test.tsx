import { act, screen } from '@testing-library/react-native';
import { groupIdOf } from '@farm/domain/community/groups';
import { chatServer } from '../../../test/chatStandIn';
import { openApp, press, type } from '../../../test/openApp';

jest.mock('@/services/chat/chatLink', () => jest.requireActual('../../../test/chatStandIn'));

const id = groupIdOf('crop', 'tomato');
const TOMATO = { id, kind: 'crop', key: 'tomato', name: 'Tomato', memberCount: 2, joined: true };

async function openChat() {
  await openApp({
    routes: {
      'GET /groups': { items: [TOMATO], next: null },
      'GET /posts': { items: [], next: null },
      [`GET /groups/${id}/messages`]: chatServer.history,
    },
  });
  await press('More', 'tab');
  await press('Groups');
  await press(/^Tomato/);
  await press('Chat', 'tab');
}

test('history shows, then what is said, and a sent message shows once', async () => {
  chatServer.say(id, 'Earlier');
  await openChat();
  await screen.findByText('Earlier');
  await act(async () => chatServer.say(id, 'Live'));
  await type('Message', 'Mine');
  await press('Send');
  expect(screen.getAllByText(/^(Earlier|Live|Mine)$/).map(({ props }) => props.children)).toEqual([
    'Mine',
    'Live',
    'Earlier',
  ]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('while disconnected sending is off, and what was missed comes with the connection', async () => {
  chatServer.say(id, 'Earlier');
  await openChat();
  await screen.findByText('Earlier');
  await type('Message', 'Waiting');
  await act(async () => chatServer.setUp(false));
  await act(async () => chatServer.say(id, 'Missed'));
  expect(screen.getByText('You can write again as soon as the connection is back.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.queryByText('Missed')).toBeNull();

  await act(async () => chatServer.setUp(true));
  await screen.findByText('Missed');
  await press('Send');
  expect(chatServer.messages.map(({ text }) => text)).toEqual(['Earlier', 'Missed', 'Waiting']);
});

test('a message past the limit gets an error and stays in its field', async () => {
  await openChat();
  await screen.findByText('No messages yet. Say hello.');
  await type('Message', 'x'.repeat(501));
  await press('Send');
  await screen.findByText('Use at most 500 characters.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(501));
  expect(chatServer.messages).toEqual([]);
});

test('a session that ends leads to signing in', async () => {
  await openChat();
  await screen.findByText('No messages yet. Say hello.');
  await act(async () => chatServer.endSession());
  await press('Sign in');
  await screen.findByLabelText('E-mail');
});
