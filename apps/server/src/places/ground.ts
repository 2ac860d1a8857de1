import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';
import { groundTileSchema, tileAddressSchema, type GroundTile } from '@farm/domain/places/ground';
import { GROUND_FILE } from '../paths';
import type { App } from '../services';

const OPEN_SEA: GroundTile = { land: '', borders: '', towns: [] };

/** The file has a line for each tile: `z/x/y`, a space, and its JSON. */
async function readTiles(): Promise<Map<string, Buffer>> {
  const lines = await promisify(brotliDecompress)(await readFile(GROUND_FILE));
  const tiles = new Map<string, Buffer>();
  for (let start = 0; start < lines.length;) {
    const [space, end] = [lines.indexOf(' ', start), lines.indexOf('\n', start)];
    tiles.set(lines.toString('utf8', start, space), lines.subarray(space + 1, end));
    start = end + 1;
  }
  return tiles;
}

export function groundRoutes(app: App): void {
  let tiles: ReturnType<typeof readTiles> | undefined;
  app.get(
    '/ground',
    { schema: { querystring: tileAddressSchema, response: { 200: groundTileSchema } } },
    async ({ query: { z, x, y } }, reply): Promise<GroundTile> => {
      const tile = (await (tiles ??= readTiles())).get(`${z}/${x}/${y}`);
      reply.header('cache-control', 'private, max-age=604800');
      return tile ? JSON.parse(tile.toString()) : OPEN_SEA;
    },
  );
}
