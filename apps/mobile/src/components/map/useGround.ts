import { GROUND, type GroundTile, type TileAddress } from '@farm/domain/places/ground';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { answers, type WithCache } from '@/store/keptReads';
import { placesApi } from '@/store/placesApi';
import { store, useAppSelector, useOnline } from '@/store/store';
import { clamp, fromScreen, type Camera, type Point } from './camera';

/** A view takes the most detailed level at which it is no more than this many tiles long. */
const TILES_ACROSS = 1.25;

export interface Town extends Point {
  name: string;
  population: number;
}

export interface Ground {
  tiles: (TileAddress & GroundTile)[];
  /** The largest first, by their position in the world. */
  towns: Town[];
}

interface HeldTile {
  originalArgs: TileAddress;
  data: GroundTile;
}

function levelFor({ scale, width, height }: Camera): number {
  const fitting = GROUND.levels.filter((z) => (Math.max(width, height) * 2 ** z) / scale <= TILES_ACROSS);
  return Math.max(Math.min(...GROUND.levels), ...fitting);
}

function cornerTiles(camera: Camera, z: number): [first: Point, last: Point] {
  const index = (world: number): number => clamp(Math.floor(world * 2 ** z), 0, 2 ** z - 1);
  const tileAt = (point: Point): Point => {
    const { x, y } = fromScreen(camera, point);
    return { x: index(x), y: index(y) };
  };
  return [tileAt({ x: 0, y: 0 }), tileAt({ x: camera.width, y: camera.height })];
}

/** Until the view's own level is there, which offline may be never, the nearest one that the device holds stands in. */
function heldInView(state: WithCache, camera: Camera): HeldTile[] {
  const held = (answers(state).filter(({ endpointName }) => endpointName === 'ground') as HeldTile[]).filter(
    ({ originalArgs: { z, x, y } }) => {
      const [first, last] = cornerTiles(camera, z);
      return x >= first.x && x <= last.x && y >= first.y && y <= last.y;
    },
  );
  const wanted = levelFor(camera);
  const [level] = held
    .map(({ originalArgs }) => originalArgs.z)
    .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted) || a - b);
  return held.filter(({ originalArgs }) => originalArgs.z === level);
}

function groundOf(held: HeldTile[]): Ground {
  const tiles = held.map(({ originalArgs, data }) => ({ ...originalArgs, ...data }));
  const towns = tiles.flatMap((tile) =>
    tile.towns.map(([name, x, y, population]) => ({
      name,
      population,
      x: (tile.x + x / GROUND.unitsPerSide) / 2 ** tile.z,
      y: (tile.y + y / GROUND.unitsPerSide) / 2 ** tile.z,
    })),
  );
  return { tiles, towns: towns.sort((a, b) => b.population - a.population) };
}

/** The coasts, borders and towns in view, from the server or from what this device has kept. */
export function useGround(camera: Camera): Ground {
  const online = useOnline();
  const z = levelFor(camera);
  const [first, last] = cornerTiles(camera, z);

  useEffect(() => {
    for (let x = first.x; x <= last.x; x++)
      for (let y = first.y; y <= last.y; y++)
        void store.dispatch(placesApi.endpoints.ground.initiate({ z, x, y }, { subscribe: false }));
  }, [z, first.x, first.y, last.x, last.y, online]);

  const held = useAppSelector((state) => heldInView(state, camera), shallowEqual);
  return useMemo(() => groundOf(held), [held]);
}
