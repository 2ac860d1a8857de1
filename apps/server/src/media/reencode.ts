import { MAX_PHOTO_PIXELS } from '@farm/domain/api';
import pLimit from 'p-limit';
import { ApiError } from '../http/errors';

const LONGEST_SIDE = 2048;

// Decoding takes memory in proportion to the pixels, so few pictures are open at a time.
const inTurn = pLimit(2);

async function loadSharp(): Promise<typeof import('sharp').default> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Uploads reach no decoder but these three.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
  return sharp;
}
let loaded: ReturnType<typeof loadSharp> | undefined;

/** An upright JPEG with none of the upload's metadata, which may hold where it was taken. */
export function reencode(upload: Buffer): Promise<Buffer> {
  return inTurn(async () => {
    const sharp = await (loaded ??= loadSharp());
    try {
      // Some cameras write files that only raise warnings, and those are good pictures.
      return await sharp(upload, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' })
        .rotate()
        .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .toBuffer();
    } catch (error) {
      const values = { megapixels: MAX_PHOTO_PIXELS / 1e6 };
      throw String(error).includes('exceeds pixel limit')
        ? new ApiError(413, 'too_large', 'refusals.tooManyPixels', { values })
        : new ApiError(400, 'not_a_picture', 'refusals.notAPicture');
    }
  });
}
