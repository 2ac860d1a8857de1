import { idParamsSchema, pageOf, pageQuerySchema } from '@farm/domain/api';
import { messageSchema } from '@farm/domain/community/chat';
import { id } from '@farm/domain/input/fields';
import { z } from 'zod';
import { requireMember } from '../groups/membership';
import type { Subject } from '../services';
import { readHistory } from './messages';
import { serveChat } from './sockets';

export const chatRoutes: Subject = (app, services) => {
  serveChat(app, services);

  app.get(
    '/groups/:id/messages',
    {
      schema: {
        description: 'Oldest first: the messages that follow `after`, or else the latest ones.',
        params: idParamsSchema,
        querystring: pageQuerySchema.extend({
          after: id.or(z.literal('')).optional(),
        }),
        response: { 200: pageOf(messageSchema) },
      },
    },
    async ({ grower, params, query }) => {
      await requireMember(services.db, grower.id, params.id);
      return readHistory(services.db, params.id, query);
    },
  );
};
