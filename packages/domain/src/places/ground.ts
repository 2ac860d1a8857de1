import { z } from 'zod';

/** The map's ground comes in Web Mercator tiles. At level z the world is 2^z of them wide. */
export const GROUND = { levels: [1, 3, 5, 7], unitsPerSide: 4096 };

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

const index = z.coerce.number().int().min(0);

export const tileAddressSchema = z
  .object({ z: index.refine((level) => GROUND.levels.includes(level)), x: index, y: index })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'] })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'] });

/** Positions are in units from the tile's top left corner. */
export const groundTileSchema = z.object({
  /** SVG path data. The rest of the tile is sea. */
  land: z.string(),
  /** SVG path data. */
  borders: z.string(),
  /** Name, x, y and population; the largest first. */
  towns: z.array(z.tuple([z.string(), z.number(), z.number(), z.number()])),
});
export type GroundTile = z.infer<typeof groundTileSchema>;
