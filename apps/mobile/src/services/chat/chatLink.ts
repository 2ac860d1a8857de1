import type { Ack, ChatMessage, NewMessage } from '@farm/domain/community/chat';
import { SECOND_MS } from '@farm/domain/durations';
import { io } from 'socket.io-client';
import { SERVER_URL } from '@/config/server';
import { i18n } from '@/i18n/i18n';
import { endsSession, type ApiFailure } from '@/store/http';

const ACK_TIMEOUT_MS = 10 * SECOND_MS;
export const RETRY_MS = 3 * SECOND_MS;

export interface ChatListener {
  /** On each connection, the first and every later one. The server has then forgotten what was joined. */
  connected(): void;
  disconnected(): void;
  sessionEnded(): void;
  message(message: ChatMessage): void;
}

/** A connection to the chat that mends itself. Its calls never reject. */
export interface ChatLink {
  join(groupId: string): Promise<Ack<unknown>>;
  send(message: NewMessage): Promise<Ack<ChatMessage>>;
  close(): void;
}

export function openChatLink(token: string, listener: ChatListener): ChatLink {
  const socket = io(SERVER_URL, {
    auth: { token },
    // Polling would need each phone to stay with one of several servers.
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: RETRY_MS,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;
  socket
    .on('connect', listener.connected)
    .on('disconnect', (reason) => {
      listener.disconnected();
      // Socket.IO stays away once the server has hung up. Only a new handshake tells why it did.
      if (reason === 'io server disconnect') socket.connect();
    })
    .on('message', listener.message);
  socket.on('connect_error', (error: Error & { data?: ApiFailure }) => {
    listener.disconnected();
    if (error.data && endsSession(error.data)) listener.sessionEnded();
    // Socket.IO gives up on a refused handshake, even one refused by a passing outage of the database.
    if (!socket.active && error.data?.status !== 401) retry = setTimeout(() => socket.connect(), RETRY_MS);
  });

  const ask = <Data>(event: string, input: object): Promise<Ack<Data>> =>
    socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck(event, input)
      .catch(() => ({ error: { status: 0, code: 'unreachable', message: i18n.t('common.unreachable') } }));

  return {
    join: (groupId) => ask('join', { groupId }),
    send: (message) => ask('message', message),
    close: () => {
      clearTimeout(retry);
      socket.off().close();
    },
  };
}
