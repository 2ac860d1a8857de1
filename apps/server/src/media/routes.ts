import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@farm/domain/durations';
import { id } from '@farm/domain/input/fields';
import { PHOTO_SIZES, photoPath } from '@farm/domain/photoSizes';
import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import { isDiskError } from '../disk';
import { notFound } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import type { Subject } from '../services';
import { PictureConverter } from './converter';
import type { PhotoName } from './photoFiles';
import { requirePhotoRoom } from './room';
import { reservePhotoKeys } from './reservations';
import { smallCopyOf } from './smallCopies';
import { CHECK_PHOTOS, checkPhotos, checkPhotosOf } from './stocktaking';
import { photos } from './tables';
import { readUpload } from './upload';

const UPLOADS: RateLimit = { name: 'photos', max: 1000, windowMs: HOUR_MS };
const keySchema = z.object({ key: id });

export const mediaRoutes: Subject = async (app, services) => {
  const { db, now, photoFiles, photoHolders } = services;
  await app.register(multipart);
  const converter = new PictureConverter();
  app.addHook('onClose', async () => converter.close());
  services.jobs.add({
    name: CHECK_PHOTOS,
    schedule: '50 * * * *',
    run: (stopping) => checkPhotos(services, stopping),
  });

  async function keep(photo: PhotoName, spool: string): Promise<void> {
    const { foreign, missing } = await reservePhotoKeys(db, photo.ownerId, [photo.key], isoAt(now()));
    if (foreign.size > 0) throw notFound();
    // A key's picture never changes, so one that others have seen in a post cannot be swapped.
    if (missing.size === 0 && (await photoFiles.bytesOf(photo))) return;
    await requirePhotoRoom(services, photo.ownerId);
    const jpeg = await converter.toJpeg(spool);
    await photoFiles.write(photo, jpeg);
    await db.update(photos).set({ uploaded: true, bytes: jpeg.length }).where(eq(photos.key, photo.key));
  }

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
      const refund = await spend(services, UPLOADS, ownerId);
      try {
        return await photoFiles.withSpool(async (spool) => {
          const { key = randomUUID() } = await readUpload(request, spool);
          await keep({ ownerId, key }, spool);
          return { key };
        });
      } catch (error) {
        if (isDiskError(error)) await refund();
        throw error;
      }
    },
  );

  for (const size of PHOTO_SIZES)
    app.get(photoPath(':key', size), { schema: { params: keySchema } }, async ({ grower, params }, reply) => {
      const [photo] = await db.select().from(photos).where(eq(photos.key, params.key));
      if (!photo || !(await isVisible(photo, grower))) throw notFound();
      const isFull = size === 'full';
      const jpeg = await (isFull ? photoFiles.read(photo) : smallCopyOf(photo, size, photoFiles, converter));
      if (!jpeg && photo.uploaded) await checkPhotosOf(services, photo.ownerId);
      if (!jpeg) throw notFound();
      // The app keeps small copies itself, where it can remove them at sign-out.
      const caching = isFull ? 'private, max-age=86400' : 'no-store';
      return reply.type('image/jpeg').headers({ 'cache-control': caching, vary: 'authorization' }).send(jpeg);
    });
};
