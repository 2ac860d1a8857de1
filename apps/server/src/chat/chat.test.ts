import { randomUUID } from 'node:crypto';
import { groupIdOf } from '@farm/domain/community/groups';
import { sql } from 'drizzle-orm';
import { io } from 'socket.io-client';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { MAX_SOCKETS_PER_GROWER, MESSAGES } from './sockets';
import { messages } from './tables';

// On PostgreSQL, readers connect to a second server, so that everything here crosses the adapter.
const server = await startTestServer();
const second = server.database.pool && (await startTestServer({ database: server.database }));
const url = await server.listen();
const readersUrl = second ? await second.listen() : url;
const sockets = [];
afterEach(async () => {
  for (const socket of sockets.splice(0)) socket.close();
  await server.db.delete(messages);
});
afterAll(async () => {
  await second?.close();
  await server.close();
});

const groupId = groupIdOf('crop', 'tomato');
const history = `/groups/${groupId}/messages`;
const textsOf = (list) => list.map(({ text }) => text);

function connect(token, address = url) {
  const socket = io(address, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  sockets.push(socket);
  const heard = [];
  socket.on('message', (message) => heard.push(message));
  const say = (text, fields = {}) => socket.emitWithAck('message', { groupId, text, ...fields });
  return { socket, heard, say, join: () => socket.emitWithAck('join', { groupId }) };
}

async function member(address = url, fields = {}) {
  const grower = await server.signIn(fields);
  await grower.put(`/groups/${groupId}/membership`);
  const client = connect(grower.token, address);
  expect(await client.join()).toEqual({ data: { groupId } });
  return { ...grower, ...client };
}

test('a message is stored, then reaches the members', async () => {
  const [writer, reader] = [await member(url, { displayName: 'Writer' }), await member(readersUrl)];
  const { data } = await writer.say(' <b>Hello</b> ');
  expect(data).toMatchObject({ groupId, authorId: writer.id, authorName: 'Writer', text: '<b>Hello</b>' });
  await expect.poll(() => reader.heard).toEqual([data]);
  expect((await reader.get(history)).body).toEqual({ items: [data], next: null });
});

test('the handshake needs a live token', async () => {
  for (const token of [undefined, 'wrong', { length: 1 }]) {
    const { socket } = connect(token);
    expect((await new Promise((resolve) => socket.on('connect_error', resolve))).data.status).toBe(401);
  }
});

test('join, send and history are for members', async () => {
  const [writer, stranger] = [await member(), await server.signIn()];
  const outside = connect(stranger.token);
  expect((await outside.join()).error.status).toBe(403);
  await writer.say('Members only');
  expect((await outside.say('Let me in')).error.status).toBe(403);
  expect((await stranger.get(history)).status).toBe(403);
  expect(outside.heard).toEqual([]);
});

test('a socket hears nothing once its grower has left', async () => {
  const [writer, leaver, witness] = [await member(), await member(readersUrl), await member(readersUrl)];
  await leaver.delete(`/groups/${groupId}/membership`);
  await writer.say('After');
  await expect.poll(() => witness.heard).toHaveLength(1);
  expect((await leaver.say('Still here?')).error.status).toBe(403);
  expect(leaver.heard).toEqual([]);
});

test("sign-out drops that device's socket, and deletion drops the rest", async () => {
  const phone = await member(readersUrl);
  const tablet = await member(readersUrl, { email: phone.email });
  await phone.say('Mine');
  await phone.post('/auth/sign-out');
  await expect.poll(() => phone.socket.connected).toBe(false);
  expect(tablet.socket.connected).toBe(true);
  await tablet.delete('/me');
  await expect.poll(() => tablet.socket.connected).toBe(false);
  expect((await (await member()).get(history)).body.items).toEqual([]);
});

test('history pages forward from a message and back from the end, even within one millisecond', async () => {
  const writer = await member();
  server.clock.advance(0);
  const [first] = await Promise.all([...'abcde'].map((text) => writer.say(text)));
  const read = async (query) => (await writer.get(`${history}?limit=3&${query}`)).body;
  const missed = await read(`after=${first.data.id}`);
  expect(textsOf(missed.items)).toEqual([...'bcd']);
  expect(await read(`cursor=${missed.next}`)).toMatchObject({ items: [{ text: 'e' }], next: null });
  const latest = await read('after=');
  expect(textsOf(latest.items)).toEqual([...'cde']);
  expect(textsOf((await read(`cursor=${latest.next}`)).items)).toEqual([...'ab']);
  expect((await read(`after=${randomUUID()}`)).code).toBe('not_found');
});

test('a message sent twice is stored once, and bad ones are refused by field', async () => {
  const [writer, other] = [await member(), await member()];
  const id = randomUUID();
  expect(await writer.say('Once', { id })).toEqual(await writer.say('Once', { id }));
  expect((await other.say('Mine', { id })).error.status).toBe(409);
  for (const text of ['', ' ', 'x'.repeat(501), 'a\u0000', 7])
    expect((await writer.say(text)).error.fields).toHaveProperty('text');
  writer.socket.emit('message', null, 'no acknowledgement');
  expect((await writer.socket.emitWithAck('join')).error.status).toBe(400);
  expect(textsOf((await writer.get(history)).body.items)).toEqual(['Once']);
});

test("a grower's sockets stop at the limit", async () => {
  const { token } = await member();
  for (let open = 1; open < MAX_SOCKETS_PER_GROWER; open++) await connect(token).join();
  const { socket } = connect(token);
  expect((await new Promise((resolve) => socket.on('connect_error', resolve))).data.status).toBe(429);
});

test.runIf(second)('servers that lost PostgreSQL for a while make their sockets start afresh', async () => {
  const before = [await member(), await member(readersUrl)];
  const dropped = before.map(({ socket }) => new Promise((resolve) => socket.on('disconnect', resolve)));
  await server.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN %'`);
  // After this reason, and not after a server's own disconnect, a client reconnects by itself.
  expect(await Promise.all(dropped)).toEqual(['transport close', 'transport close']);

  const [writer, reader] = [await member(), await member(readersUrl)];
  await writer.say('Back');
  await expect.poll(() => reader.heard).toHaveLength(1);
  const { pool } = server.database;
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(2);
});

test('a flood is cut at the limit', async () => {
  const writer = await member();
  server.clock.advance(0);
  const answers = await Promise.all(Array.from({ length: 300 }, () => writer.say('Again')));
  expect(answers.filter(({ data }) => data)).toHaveLength(MESSAGES.max);
  expect(answers.at(-1).error.status).toBe(429);
});
