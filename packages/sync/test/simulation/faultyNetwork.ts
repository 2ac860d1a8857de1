import { setImmediate as nextTurn } from 'node:timers/promises';
import type { HttpOutcome, HttpRequest } from '../../src';
import { json, type Deliver, type Phone } from '../phone';
import { edit } from './growerActions';
import type { World } from './world';

const html = (status: number) => ({ status, headers: {}, text: '<html>Welcome</html>' });
const SERVER_ERROR = json(500, { code: 'internal', message: 'Something went wrong.' });

/** The request never reaches the server. */
const BLOCKED: Record<string, HttpOutcome> = {
  offline: 'unreachable',
  timeout: 'timed_out',
  '401': json(401, { code: 'unauthorized', message: 'Sign in again.' }),
  '429': json(429, { code: 'too_often', message: 'Too often.' }, { 'retry-after': '3' }),
  '500': SERVER_ERROR,
  'proxy 502': html(502),
  'portal page': html(200),
  'portal JSON': json(200, { ok: true }),
  'portal 403': html(403),
};

/** The server has done the work, and the phone hears this instead. */
const LOST: Record<string, HttpOutcome> = {
  'reply lost': 'unreachable',
  'reply late': 'timed_out',
  'late 500': SERVER_ERROR,
};

/** A phone's link. Its requests take turns, so that a seed always plays out the same way. */
export function faultyNetwork(world: World, phone: Phone): Phone['network'] {
  const { random } = world;
  let lastTurn: Promise<unknown> = Promise.resolve();
  let straggler: HttpRequest | undefined;

  async function reachServer(request: HttpRequest, deliver: Deliver) {
    world.server.clock.advance(20);
    const isPaged = request.path === '/sync' && typeof request.body === 'string';
    const body = isPaged
      ? JSON.stringify({ ...JSON.parse(request.body), limit: world.pageSize })
      : request.body;
    const reply = await deliver({ ...request, body });
    world.history.observe(request, reply);
    if (
      typeof reply !== 'string' &&
      (reply.status >= 500 || (request.path === '/sync' && reply.status !== 200))
    )
      world.problems.push(`${request.path} answered ${reply.text}`);
    return reply;
  }

  async function carry(request: HttpRequest, deliver: Deliver): Promise<HttpOutcome> {
    await nextTurn();
    const log = (what: string) => world.log(phone, `${request.method} ${request.path}: ${what}`);
    const strikes = (share: number) => random.chance(share * world.faultRate);
    if (world.offline.has(phone)) return 'unreachable';
    if (strikes(0.5)) {
      const [name, outcome] = random.pick(Object.entries(BLOCKED));
      log(name);
      if (name === 'timeout') straggler = request;
      return outcome;
    }
    const reply = await reachServer(request, deliver);
    log(typeof reply === 'string' ? reply : `${reply.status} ${reply.text.slice(0, 400)}`);
    // A request that was given up on arrives after the one that followed it.
    const late = straggler;
    straggler = undefined;
    if (late) await reachServer(late, deliver);
    if (strikes(0.3) && !phone.isKilled) {
      world.server.clock.advance(20);
      edit(world, phone);
      await nextTurn();
    }
    if (strikes(0.2)) await world.meanwhile(phone);
    if (!strikes(0.5)) return reply;
    const [name, outcome] = random.pick(Object.entries(LOST));
    log(name);
    return outcome;
  }

  return (request, deliver) =>
    (lastTurn = lastTurn.then(() => carry(request, deliver))) as Promise<HttpOutcome>;
}
