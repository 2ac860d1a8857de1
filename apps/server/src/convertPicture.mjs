// A program of its own, run by media/converter.ts. Sent a picture's path, it answers with a JPEG or a refusal's name.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const MAX_PIXELS = Number(process.argv[2]);
const LONGEST_SIDE = 2048;
const MAX_BYTES_TO_OPEN = 80e6;
// As measured while libvips shrinks a picture that it can read row by row.
const ROWS_HELD = 1600;
const CUT_QUALITIES = [72, 58, 45, 35, 25];

sharp.cache(false);
// Each further thread would hold rows of its own.
sharp.concurrency(1);
// Uploads reach no decoder but these three.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}File`) });

/**
 * About what the decoder holds at once. Progressive and lossless WebP pictures are held whole.
 * @param {string} path
 * @param {import('sharp').Metadata} metadata
 */
function bytesToOpen(path, { format, width, height, channels, depth, isProgressive, chromaSubsampling }) {
  if (format === 'webp') return width * height * (readFileSync(path).includes('VP8L') ? 4 : 1);
  const takesTwoBytes =
    format === 'jpeg' ? isProgressive && chromaSubsampling !== '4:2:0' : depth === 'ushort';
  return width * channels * (takesTwoBytes ? 2 : 1) * (isProgressive ? height : Math.min(height, ROWS_HELD));
}

/**
 * At the best quality that fits in its bytes: foliage needs far more of them than soil or sky.
 * @param {import('sharp').Sharp} picture
 * @param {import('./media/converter').Cut} cut
 */
async function cutOut(picture, { width, height, bytes }) {
  const { data, info } = await picture.resize(width, height).raw().toBuffer({ resolveWithObject: true });
  let jpeg;
  for (const quality of CUT_QUALITIES) {
    // Of mozjpeg's savings only its table is taken: the rest triples the time for a seventh of the bytes.
    jpeg = await sharp(data, { raw: info }).jpeg({ quality, quantisationTable: 3 }).toBuffer();
    if (jpeg.length <= bytes) break;
  }
  return jpeg;
}

/** @param {import('./media/converter').Order} order */
async function convert({ path, cut }) {
  // Some cameras write files that only raise warnings, and those are good pictures.
  const picture = sharp(path, { limitInputPixels: false, failOn: 'error' });
  const metadata = await picture.metadata();
  if (metadata.width * metadata.height > MAX_PIXELS) return 'tooManyPixels';
  if (bytesToOpen(path, metadata) > MAX_BYTES_TO_OPEN) return 'tooHeavyToOpen';
  if (cut) return cutOut(picture, cut);
  return picture
    .rotate()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

// So little JavaScript runs here that finished pictures would pile up uncollected.
process.on('message', async (order) =>
  process.send(await convert(order).catch(() => 'notAPicture'), () => order.cut ?? globalThis.gc()),
);
