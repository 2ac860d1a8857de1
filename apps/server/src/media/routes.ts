import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@farm/domain/durations';
import { id } from '@farm/domain/input/fields';
import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import { notFound } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import type { Subject } from '../services';
import type { PhotoName } from './photoFiles';
import { measurePhotos, requirePhotoRoom } from './room';
import { reencode } from './reencode';
import { reservePhotoKeys } from './reservations';
import { photos } from './tables';
import { readUpload } from './upload';

const UPLOADS: RateLimit = { name: 'photos', max: 1000, windowMs: HOUR_MS };
const keySchema = z.object({ key: id });

export const mediaRoutes: Subject = async (app, services) => {
  const { db, now, photoFiles, photoHolders } = services;
  await app.register(multipart);
  services.jobs.add({
    name: 'measure photos',
    schedule: '50 2 * * *',
    run: (stopping) => measurePhotos(services, stopping),
  });

  async function isVisible(photo: PhotoName, viewer: Grower): Promise<boolean> {
    if (photo.ownerId === viewer.id) return true;
    for (const holder of photoHolders) if (await holder.shows?.(viewer, photo)) return true;
    return false;
  }

  app.post(
    '/media',
    {
      schema: {
        description: 'Multipart: an optional `key` (a UUID), then `file`.',
        response: { 200: keySchema },
      },
    },
    async (request) => {
      const ownerId = request.grower.id;
      await spend(services, UPLOADS, ownerId);
      const { key = randomUUID(), file } = await readUpload(request);
      const { foreign, missing } = await reservePhotoKeys(db, ownerId, [key], isoAt(now()));
      if (foreign.size > 0) throw notFound();
      // A key's picture never changes, so one that others have seen in a post cannot be swapped.
      if (missing.size > 0 || !(await photoFiles.bytesOf({ ownerId, key }))) {
        await requirePhotoRoom(services, ownerId);
        const jpeg = await reencode(file);
        await photoFiles.write({ ownerId, key }, jpeg);
        await db.update(photos).set({ uploaded: true, bytes: jpeg.length }).where(eq(photos.key, key));
      }
      return { key };
    },
  );

  app.get('/media/:key', { schema: { params: keySchema } }, async ({ grower, params }, reply) => {
    const [photo] = await db.select().from(photos).where(eq(photos.key, params.key));
    const jpeg = photo && (await isVisible(photo, grower)) && (await photoFiles.read(photo));
    if (!jpeg) throw notFound();
    return reply
      .type('image/jpeg')
      .headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' })
      .send(jpeg);
  });
};
