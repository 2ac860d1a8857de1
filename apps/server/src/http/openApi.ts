import { apiErrorSchema } from '@farm/domain/api';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../../package.json' with { type: 'json' };
import type { App } from '../services';

/** Serves `/openapi.json`, made from the schemas of the routes that are registered after this. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Farming Community', version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema = {}, route } = document;
      const { guest, moderator, documentedBody } = route.config ?? {};
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          body: documentedBody ?? schema.body,
          security: guest ? [] : [{ token: moderator ? ['moderator'] : [] }],
          response: { ...(schema.response as object), default: apiErrorSchema },
        },
      });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a route whose handler checks the body itself. */
    documentedBody?: unknown;
  }
}
