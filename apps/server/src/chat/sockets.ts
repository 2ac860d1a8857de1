import { joinSchema, newMessageSchema, type Ack } from '@farm/domain/community/chat';
import { MINUTE_MS } from '@farm/domain/durations';
import type { Language } from '@farm/domain/texts/translations';
import pLimit from 'p-limit';
import { Server, type Socket } from 'socket.io';
import { authenticate } from '../account/sessions';
import type { Grower } from '../account/tables';
import { requireMember } from '../groups/membership';
import { acceptedLanguage, refusalOf } from '../http/errorReplies';
import { parseInput, tooOften } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import type { App, Services } from '../services';
import { storeMessage } from './messages';
import { relayThrough } from './relay';

export const MESSAGES: RateLimit = { name: 'messages', max: 60, windowMs: MINUTE_MS };
const JOINS: RateLimit = { name: 'chat joins', max: 120, windowMs: MINUTE_MS };
const MAX_PACKET_BYTES = 64 * 1024;
const MAX_WAITING_EVENTS = 100;
export const MAX_SOCKETS_PER_GROWER = 50;

const groupRoom = (id: string): string => `group ${id}`;
const profileRoom = (id: string): string => `profile ${id}`;
const sessionRoom = (id: string): string => `session ${id}`;

export function serveChat(app: App, services: Services): void {
  const { db, pool, events } = services;
  const io = new Server(app.server, { serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES });
  if (pool) relayThrough(pool, io, app.log);

  function refuse(error: unknown, language: Language): Extract<Ack<never>, { error: unknown }> {
    const refusal = refusalOf(error, app.log);
    return { error: { ...refusal.bodyIn(language), status: refusal.status } };
  }

  async function join(socket: Socket, grower: Grower, input: unknown): Promise<object> {
    const { groupId } = parseInput(joinSchema, input);
    await spend(services, JOINS, grower.id);
    await requireMember(db, grower.id, groupId);
    await socket.join(groupRoom(groupId));
    // A leave that came between the check and the join found no socket to drop.
    await requireMember(db, grower.id, groupId).catch(async (error: unknown) => {
      await socket.leave(groupRoom(groupId));
      throw error;
    });
    return { groupId };
  }

  async function send(_socket: Socket, grower: Grower, input: unknown): Promise<object> {
    const draft = parseInput(newMessageSchema, input);
    await spend(services, MESSAGES, grower.id);
    await requireMember(db, grower.id, draft.groupId);
    const message = await storeMessage(services, grower, draft);
    io.to(groupRoom(message.groupId)).emit('message', message);
    return message;
  }

  async function admit(socket: Socket): Promise<void> {
    socket.data.language = acceptedLanguage(socket.handshake.headers);
    const { grower, sessionId } = await authenticate(services, socket.handshake.auth.token);
    socket.data = { language: grower.language, rooms: [profileRoom(grower.id), sessionRoom(sessionId)] };
    const open = io.sockets.adapter.rooms.get(profileRoom(grower.id))?.size ?? 0;
    if (open >= MAX_SOCKETS_PER_GROWER) throw tooOften(60);
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const refusal = refuse(error, socket.data.language).error;
        next(Object.assign(new Error(refusal.message), { data: refusal }));
      },
    );
  });

  io.on('connection', (socket) => {
    void socket.join(socket.data.rooms);
    // In turn, so that a message sent straight after `join` finds the socket in its room.
    const inTurn = pLimit(1);
    for (const [event, handle] of Object.entries({ join, message: send })) {
      socket.on(event, async (...given: unknown[]) => {
        const answer = await (
          inTurn.pendingCount >= MAX_WAITING_EVENTS
            ? Promise.reject(tooOften(1))
            : inTurn(async () => {
                const { grower } = await authenticate(services, socket.handshake.auth.token);
                socket.data.language = grower.language;
                return socket.connected ? handle(socket, grower, given[0]) : {};
              })
        ).then(
          (data) => ({ data }),
          (error: unknown) => refuse(error, socket.data.language),
        );
        const acknowledge = given.at(-1);
        if (typeof acknowledge === 'function') acknowledge(answer);
      });
    }
  });

  // The adapter tells the other servers before it acts here, so `local` goes first and is immediate.
  const reaches = pool ? [io.local, io] : [io];
  events.on('groupLeft', ({ profileId, groupId }) => {
    for (const reach of reaches) reach.in(profileRoom(profileId)).socketsLeave(groupRoom(groupId));
  });
  events.on('sessionEnded', ({ profileId, sessionId }) => {
    const room = sessionId ? sessionRoom(sessionId) : profileRoom(profileId);
    for (const reach of reaches) reach.in(room).disconnectSockets(true);
  });

  // Not `io.close()`, which would also close the HTTP server under Fastify.
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.sockets.adapter.close();
  });
}
