// Draws the app's icons from mark.svg: `node apps/mobile/assets/draw.mjs`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const colors = JSON.parse(readFileSync(here('../src/theme/colors.json'), 'utf8'));
const mark = readFileSync(here('mark.svg'), 'utf8');

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${colors.bar}"/>`;
const placed = (size) =>
  mark.replace('<svg ', `<svg x="${50 - size / 2}" y="${50 - size / 2}" width="${size}" height="${size}" `);
// Android tints these itself, and reads only their transparency.
const silhouette = (size) =>
  `<filter id="white"><feFlood flood-color="#FFF"/><feComposite in2="SourceAlpha" operator="in"/></filter>
   <style>#sun { display: none }</style><g filter="url(#white)">${placed(size)}</g>`;

const draw = (pixels, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${content}</svg>`,
    ),
  );

const pictures = {
  // The App Store refuses an icon with transparency.
  icon: draw(1024, ground(0) + placed(78)).removeAlpha(),
  // Launchers may crop all but a middle circle, 61% wide.
  'adaptive-icon': draw(1024, placed(54)),
  'monochrome-icon': draw(1024, silhouette(54)),
  'notification-icon': draw(96, silhouette(108)),
  splash: draw(1024, ground(50) + placed(70)),
  favicon: draw(96, ground(22) + placed(88)),
};
for (const [name, picture] of Object.entries(pictures))
  await picture.png({ compressionLevel: 9 }).toFile(here(`${name}.png`));
