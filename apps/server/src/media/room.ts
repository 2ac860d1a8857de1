import { eq, sum } from 'drizzle-orm';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { photos } from './tables';

/** Throws the 413 once a grower's photos have reached the limit, so the last ones taken may pass it a little. */
export async function requirePhotoRoom({ db, settings }: Services, ownerId: string): Promise<void> {
  const [used] = await db
    .select({ bytes: sum(photos.bytes) })
    .from(photos)
    .where(eq(photos.ownerId, ownerId));
  const megabytes = settings.photoLimitMb;
  if (Number(used?.bytes) >= megabytes * 2 ** 20)
    throw new ApiError(413, 'photos_full', 'refusals.photosFull', { values: { megabytes } });
}
