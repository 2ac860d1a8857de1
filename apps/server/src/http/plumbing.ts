import { MAX_BODY_BYTES } from '@farm/domain/api';
import { MINUTE_MS, SECOND_MS } from '@farm/domain/durations';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { z } from 'zod';
import type { App } from '../services';
import type { Settings } from '../settings';
import { replyWithError } from './errorReplies';
import { ApiError, checkInput, notFound, tooOften } from './errors';
import { loggerOptions, RequestLog } from './logging';

const REQUESTS_PER_ADDRESS_A_MINUTE = 30_000;
/** For a smaller reply, setting up a stream costs more than the gzip. */
const GZIPPED_AT_ONCE_BYTES = 65_536;

const setSafetyHeaders = helmet({
  // TLS ends at the operator's proxy, which decides on HSTS.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'", 'data:', 'blob:'],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** A Fastify with no routes yet: schemas, errors, logs, compression, headers and the overall limits. */
export async function createFastify(settings: Settings): Promise<App> {
  const app = fastify({
    logger: loggerOptions(settings),
    logController: new RequestLog(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 5 * MINUTE_MS,
    frameworkErrors: replyWithError,
    // That 503 is outside our contract. A request on a connection still open is answered, and then it is closed.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const checked = checkInput(schema, input);
    return checked instanceof ApiError ? { error: checked } : { value: checked };
  });
  // Parsing a reply drops every field that its schema does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply));

  // Many clients name JSON as the type of a DELETE or PUT that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );

  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    syncThreshold: GZIPPED_AT_ONCE_BYTES,
  });
  await app.register(rateLimit, {
    max: REQUESTS_PER_ADDRESS_A_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => tooOften(Math.ceil(ttl / SECOND_MS)),
  });
  app.addHook('onRequest', (request, reply, done) => setSafetyHeaders(request.raw, reply.raw, () => done()));
  return app;
}
