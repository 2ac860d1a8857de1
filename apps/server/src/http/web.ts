import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_FOLDER } from '../paths';

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the web build at `/`, when there is one. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  if (!existsSync(WEB_FOLDER)) return;
  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode === 200 && HASHED_NAME.test(request.url))
      reply.header('cache-control', 'public, max-age=31536000, immutable');
  });
  await app.register(fastifyStatic, { root: WEB_FOLDER, preCompressed: true });
}
