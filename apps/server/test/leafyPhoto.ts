import sharp from 'sharp';

const [WIDTH, HEIGHT] = [1600, 1200];

/** Drawn foliage and fruit, as large as a phone sends its photos and about as hard to compress. */
export function aLeafyPhoto(seed = 1): Promise<Buffer> {
  let state = seed * 7919;
  const between = (least: number, most: number): number =>
    Math.round(least + ((state = (state * 48271) % 2147483647) / 2147483647) * (most - least));
  const shapes = Array.from({ length: 4000 }, (_, index) => {
    const place = `translate(${between(0, WIDTH)} ${between(0, HEIGHT)}) rotate(${between(0, 360)})`;
    return index % 90 === 0
      ? `<circle r="${between(40, 75)}" transform="${place}" fill="hsl(${between(0, 12 * (seed % 5))}, 80%, 50%)"/>`
      : `<path d="M0 0q55-55 110 0q-55 55-110 0h110" transform="${place}" stroke="#1c3a17" fill="hsl(${between(80, 130)}, 50%, ${between(14, 48)}%)"/>`;
  });
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 75 }).toBuffer();
}
