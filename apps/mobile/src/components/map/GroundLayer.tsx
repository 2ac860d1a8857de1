import { GROUND } from '@farm/domain/places/ground';
import { memo, type ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { clamp, isInView, metresPerPoint, roundLength, toScreen, type Camera, type Point } from './camera';
import type { Ground, Town } from './useGround';

export const GROUND_COLORS = {
  land: '#EDF3E4',
  sea: '#B9DDF0',
  border: '#A99BB8',
  town: '#E2DCCD',
  grid: '#DCE6D0',
};

/** In metres to a point. Coasts are true to about a kilometre, so close up they give way to a grid. */
const FADING = { gone: 2, whole: 8 };
export const SCALE_POINTS = 80;
/** A town's disc stands for its size, at a usual density, and is not its true edge. */
const PEOPLE_PER_M2 = 0.003;
const MOST_DISCS = 150;

/** Long paths are parsed once: a move changes only the group around them. */
const StillPath = memo(Path);

function discsPath(towns: Town[], camera: Camera): string {
  const metres = metresPerPoint(camera);
  const discs = [];
  for (const town of towns) {
    const radius = Math.sqrt(town.population / PEOPLE_PER_M2 / Math.PI) / metres;
    if (radius < 2 || discs.length === MOST_DISCS) break;
    const { x, y } = toScreen(camera, town);
    const half = (across: number): string => `a${radius} ${radius} 0 1 0 ${across} 0`;
    if (isInView(camera, { x, y }, radius))
      discs.push(`M${x - radius} ${y}${half(2 * radius)}${half(-2 * radius)}`);
  }
  return discs.join('');
}

/** Squares as long as the scale bar, with a corner at `anchor`. */
function gridPath(camera: Camera, anchor: Point): string {
  const { width, height } = camera;
  const { points } = roundLength(camera, SCALE_POINTS);
  const lines = (through: number, length: number): number[] =>
    Array.from({ length: length / points + 2 }, (_, index) => (through % points) + index * points);
  const { x, y } = toScreen(camera, anchor);
  return [
    ...lines(x, width).map((at) => `M${at} 0V${height}`),
    ...lines(y, height).map((at) => `M0 ${at}H${width}`),
  ].join('');
}

function Land({ ground: { tiles, towns }, camera }: { ground: Ground; camera: Camera }): ReactElement {
  const placed = tiles.map((tile) => {
    const side = camera.scale / 2 ** tile.z;
    const { x, y } = toScreen(camera, { x: tile.x / 2 ** tile.z, y: tile.y / 2 ** tile.z });
    const unit = side / GROUND.unitsPerSide;
    const transform = `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${unit})`;
    return { tile, key: `${tile.z}/${tile.x}/${tile.y}`, x, y, side, unit, transform };
  });
  // Land reaches a little over its tile's edge. Drawn after all the sea, it leaves no seam.
  return (
    <>
      {placed.map(({ key, x, y, side }) => (
        <Rect key={key} x={x} y={y} width={side + 1} height={side + 1} fill={GROUND_COLORS.sea} />
      ))}
      {placed.map(({ key, tile, transform }) => (
        <G key={key} transform={transform}>
          <StillPath testID="map-land" d={tile.land} fill={GROUND_COLORS.land} />
        </G>
      ))}
      <Path d={discsPath(towns, camera)} fill={GROUND_COLORS.town} fillOpacity={0.75} />
      {placed.map(({ key, tile, transform, unit }) => (
        <G key={key} transform={transform} strokeWidth={1.5 / unit}>
          <StillPath d={tile.borders} fill="none" stroke={GROUND_COLORS.border} strokeLinejoin="round" />
        </G>
      ))}
    </>
  );
}

/** What lies under the pins, inside an `Svg` whose background is the land's colour. */
export function GroundLayer({
  anchor,
  ...land
}: {
  ground: Ground;
  camera: Camera;
  anchor: Point;
}): ReactElement {
  const strength = clamp((metresPerPoint(land.camera) - FADING.gone) / (FADING.whole - FADING.gone), 0, 1);
  const shown = land.ground.tiles.length > 0 ? strength : 0;
  return (
    <>
      {shown > 0 && <Land {...land} />}
      {shown < 1 && (
        <>
          <Rect width="100%" height="100%" fill={GROUND_COLORS.land} fillOpacity={1 - shown} />
          <Path d={gridPath(land.camera, anchor)} stroke={GROUND_COLORS.grid} strokeOpacity={1 - shown} />
        </>
      )}
    </>
  );
}
