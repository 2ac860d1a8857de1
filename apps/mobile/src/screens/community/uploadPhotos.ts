import { apiErrorSchema } from '@farm/domain/api';
import { i18n } from '@/i18n/i18n';
import { photoFiles } from '@/services/photos/photoFiles';

/** Sends a post's photos, and answers with why one failed. Sending one again does no harm. */
export async function uploadPhotos(
  email: string,
  keys: string[],
  token: string | null,
): Promise<string | undefined> {
  try {
    for (const key of keys) {
      const reply = await photoFiles.upload(email, key, token);
      if (reply === 'timed_out') return i18n.t('common.unreachable');
      if (reply.status !== 200) return apiErrorSchema.parse(JSON.parse(reply.text)).message;
    }
    return undefined;
  } catch {
    return i18n.t('common.unreachable');
  }
}
