import { profileEditSchema, profileSchema } from '@farm/domain/account/profile';
import {
  codeReplySchema,
  codeRequestSchema,
  signedInSchema,
  verifyRequestSchema,
} from '@farm/domain/account/signIn';
import { eq } from 'drizzle-orm';
import { isoAt } from '../database/columns';
import { languageOf } from '../http/errorReplies';
import { accountDeleted, ApiError } from '../http/errors';
import type { Subject } from '../services';
import { createCodes } from './codes';
import { eraseAccount } from './deletion';
import { endSession, startSession } from './sessions';
import { profiles } from './tables';

export const accountRoutes: Subject = (app, services) => {
  const codes = createCodes(services, app.log);

  app.post(
    '/auth/code',
    { config: { guest: true }, schema: { body: codeRequestSchema, response: { 200: codeReplySchema } } },
    async (request) => {
      await codes.send({ email: request.body.email, ip: request.ip }, languageOf(request));
      return { standIn: codes.standIn };
    },
  );

  app.post(
    '/auth/verify',
    { config: { guest: true }, schema: { body: verifyRequestSchema, response: { 200: signedInSchema } } },
    async (request) => {
      const { email, code } = request.body;
      if (!(await codes.redeem({ email, ip: request.ip }, code)))
        throw new ApiError(401, 'wrong_code', 'refusals.wrongCode');
      return startSession(services, { email, language: languageOf(request) });
    },
  );

  app.post('/auth/sign-out', async (request, reply) => {
    await endSession(services, request);
    return reply.code(204).send();
  });

  app.get('/me', { schema: { response: { 200: profileSchema } } }, async ({ grower }) => grower);

  app.put(
    '/me',
    { schema: { body: profileEditSchema, response: { 200: profileSchema } } },
    async ({ grower, body }) => {
      if (Object.keys(body).length === 0) return grower;
      const [edited] = await services.db
        .update(profiles)
        .set({ ...body, editedAt: isoAt(services.now()) })
        .where(eq(profiles.id, grower.id))
        .returning();
      if (!edited) throw accountDeleted();
      return edited;
    },
  );

  app.delete('/me', async ({ grower }, reply) => {
    await eraseAccount(services, grower.id);
    services.events.emit('sessionEnded', { profileId: grower.id });
    return reply.code(204).send();
  });
};
