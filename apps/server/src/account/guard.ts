import { forbidden } from '../http/errors';
import type { App, Services } from '../services';
import { authenticate } from './sessions';
import type { Grower } from './tables';

declare module 'fastify' {
  interface FastifyRequest {
    /** Who is signed in. Not set on a guest route. */
    grower: Grower;
    sessionId: string;
  }
  interface FastifyContextConfig {
    guest?: boolean;
    moderator?: boolean;
  }
}

/** Closes every route in this scope, before its body is read, unless the route opens itself to guests. */
export function requireSignIn(app: App, services: Services): void {
  app.decorateRequest('grower');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { guest, moderator } = request.routeOptions.config;
    if (guest) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    Object.assign(request, await authenticate(services, token));
    if (moderator && !request.grower.isModerator) throw forbidden();
  });
}
