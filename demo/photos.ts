import sharp from 'sharp';

const [WIDTH, HEIGHT] = [960, 720];
const HORIZON = 190;
const GREENS = ['#3F8F3A', '#58A844', '#2F7A35', '#74BD52'];

export interface Scene {
  key: string;
  colour: string;
  /** From 0 at the sowing to 1 at the first harvest. */
  growth: number;
  isPicked: boolean;
}

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

function produce(x: number, y: number, radius: number, colour: string): string {
  return `<g transform="translate(${x} ${y}) scale(${radius}) rotate(${40 * Math.sin(x + y)})">
<circle r="1.04" cy="0.1" opacity="0.25"/><circle r="1" fill="${colour}"/>
<ellipse cx="-0.35" cy="-0.3" rx="0.3" ry="0.2" fill="#fff" opacity="0.3"/>
<path d="M0 -0.55 l-0.4 -0.2 l0.3 -0.05 l0.1 -0.35 l0.1 0.35 l0.3 0.05z" fill="${GREENS[2]}"/></g>`;
}

function plant(x: number, y: number, size: number, { colour, growth }: Scene): string {
  const leaves = 3 + Math.round(Math.min(growth, 1) * 8);
  const leaf = (index: number): string =>
    `<path d="M0 0 Q-0.36 -0.65 0 -1 Q0.36 -0.65 0 0" fill="${GREENS[index % GREENS.length]}"
transform="translate(${x} ${y}) scale(${size}) rotate(${(index / (leaves - 1) - 0.5) * 150 + 9 * Math.sin(x + index)})"/>`;
  const shadow = `<ellipse cx="${x}" cy="${y}" rx="${size * 0.7}" ry="${size * 0.13}" opacity="0.2"/>`;
  return (
    shadow + times(leaves, leaf) + (growth > 0.8 ? produce(x, y - size * 0.22, size * 0.24, colour) : '')
  );
}

function rows(scene: Scene): string {
  const hedge = times(
    13,
    (index) =>
      `<circle cx="${index * 80}" cy="${HORIZON}" r="${58 + 14 * Math.sin(index * 5)}" fill="#4C7F4E"/>`,
  );
  const plants = times(6, (row) => {
    const near = 0.25 + (row / 5) ** 1.6;
    const size = near * (35 + 125 * Math.min(scene.growth, 1));
    return times(15, (index) =>
      plant(WIDTH / 2 + (index - 7) * 270 * near, HORIZON - 70 + 450 * near, size, scene),
    );
  });
  return `<rect width="100%" height="100%" fill="#CFE9F7"/>${hedge}<rect y="${HORIZON}" width="100%" height="100%" fill="#7A563B"/>${plants}`;
}

function crate({ colour, growth }: Scene): string {
  const heap = times(24, (index) =>
    produce(
      205 + (index % 6) * 110 + 12 * Math.sin(index * 7 + growth),
      200 + Math.floor(index / 6) * 106,
      58 + 6 * Math.sin(index * 3),
      colour,
    ),
  );
  return `<rect width="100%" height="100%" fill="#6E9B55"/>
<rect x="110" y="110" width="740" height="500" rx="14" fill="#7D5A36" stroke="#D9B27C" stroke-width="36"/>${heap}`;
}

/** A drawing that stands in for a diary photo: rows of young plants, or a crate of what was picked. */
export function drawPhoto(scene: Scene): Promise<Buffer> {
  const drawing = scene.isPicked ? crate(scene) : rows(scene);
  return sharp(Buffer.from(`<svg width="${WIDTH}" height="${HEIGHT}">${drawing}</svg>`))
    .jpeg()
    .toBuffer();
}
