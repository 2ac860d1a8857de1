import { DrizzleQueryError } from 'drizzle-orm';
import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/** A failed query's own message lists its parameters, which are growers' data, so only its cause is told. */
function describeError(error: Error): { type: string; message: string; stack: string; query?: string } {
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause ?? new Error('Query failed')), query: error.query.slice(0, 500) };
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}

/** One line for each request, where Fastify would write one as it comes and another as it goes. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: Error | null | undefined, req: FastifyRequest, res: FastifyReply): void {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ ...line, err }, 'request errored');
    else res.log.info(line, 'request completed');
  }
}

export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    serializers: {
      // No query string: it may hold a position.
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      err: describeError,
    },
    hooks: {
      // Given a bare error, pino would copy its message into the line past the serializer.
      logMethod(parts, write) {
        const [first, message] = parts as unknown[];
        const holdsError = first instanceof Error || (first instanceof Object && 'err' in first);
        if (holdsError && message === undefined) write.call(this, first, 'failed');
        else write.apply(this, parts);
      },
    },
  };
}
