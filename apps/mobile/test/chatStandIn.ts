import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { newMessageSchema } from '@farm/domain/community/chat';

const wire = new EventEmitter();

/** The chat server as an in-process event emitter. `jest.mock` puts this module in place of `chatLink`. */
export const chatServer = {
  messages: [],
  up: true,
  say(groupId, text, { id = randomUUID(), authorId = randomUUID(), authorName = 'Neighbour' } = {}) {
    const sentAt = new Date(Date.UTC(2026, 4, 1, 8, this.messages.length)).toISOString();
    const message = { id, groupId, authorId, authorName, text, sentAt };
    this.messages.push(message);
    wire.emit('message', message);
    return message;
  },
  setUp(up) {
    this.up = up;
    wire.emit('connection');
  },
  endSession: () => wire.emit('sessionEnded'),
  /** Answers `GET /groups/:id/messages`. */
  history: ({ params }) => ({
    items: chatServer.messages.slice(chatServer.messages.findIndex(({ id }) => id === params.after) + 1),
    next: null,
  }),
};

export const RETRY_MS = 10;

export function openChatLink(_token, listener) {
  const joined = new Set();
  const relay = (message) => joined.has(message.groupId) && listener.message(message);
  const report = () => {
    joined.clear();
    if (chatServer.up) listener.connected();
    else listener.disconnected();
  };
  wire.on('message', relay).on('connection', report).on('sessionEnded', listener.sessionEnded);
  void Promise.resolve().then(report);
  return {
    join: async (groupId) => ({ data: joined.add(groupId) }),
    send: async (sent) => {
      const { id, groupId, text } = newMessageSchema.parse(sent);
      return { data: chatServer.say(groupId, text, { id }) };
    },
    close: () =>
      wire.off('message', relay).off('connection', report).off('sessionEnded', listener.sessionEnded),
  };
}

afterEach(() => Object.assign(chatServer, { messages: [], up: true }));
