import type { SmallSize } from '@farm/domain/photoSizes';
import type { Cut, PictureConverter } from './converter';
import type { PhotoFiles, PhotoName } from './photoFiles';

const CUTS: Record<SmallSize, Cut> = {
  thumbnail: { width: 288, height: 288, bytes: 16_000 },
  banner: { width: 900, height: 600, bytes: 90_000 },
};

/** Made when it is first asked for, and kept beside its photo. */
export async function smallCopyOf(
  photo: PhotoName,
  size: SmallSize,
  files: PhotoFiles,
  converter: PictureConverter,
): Promise<Buffer | undefined> {
  if (!(await files.bytesOf(photo))) return undefined;
  const kept = await files.read(photo, size);
  if (kept) return kept;
  const jpeg = await converter.toJpeg(files.pathOf(photo), CUTS[size]);
  // On a full disk it is served all the same, and made again next time.
  await files.write(photo, jpeg, size).catch(() => undefined);
  if (await files.bytesOf(photo)) return jpeg;
  // The photo was removed meanwhile, and its copy must not outlive it.
  await files.remove(photo);
  return undefined;
}
