import type { Sky } from '@farm/domain/weather/sky';
import { createElement, memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/theme/theme';
import { WEATHER_COLORS as PAINT } from '@/theme/weatherLooks';

const CLOUD = 'M18 47a11 11 0 0 1-1.5-21.9 15.5 15.5 0 0 1 30-2.1A12 12 0 0 1 46 47Z';
const RAYS =
  'M32 6v6M32 52v6M6 32h6M52 32h6M13.6 13.6l4.2 4.2M46.2 46.2l4.2 4.2M13.6 50.4l4.2-4.2M46.2 17.8l4.2-4.2';
const MOON = 'M29 11a21 21 0 1 0 24 26A17.5 17.5 0 0 1 29 11Z';
const BOLT = 'M33 34h8l-5 10h6L28 62l3-13h-6Z';
const RAISED = 'translate(0 -5)';

const cloud = (fill: string, transform?: string): ReactElement => (
  <Path d={CLOUD} fill={fill} transform={transform} />
);
const strokes = (d: string, stroke: string, width = 3.5): ReactElement => (
  <Path d={d} stroke={stroke} strokeWidth={width} strokeLinecap="round" fill="none" />
);

function light(isNight: boolean): ReactElement {
  if (isNight) return <Path d={MOON} fill={PAINT.moon} />;
  return (
    <>
      {strokes(RAYS, PAINT.ray, 4)}
      <Circle cx={32} cy={32} r={14} fill={PAINT.sun} />
    </>
  );
}

/** Back to front. */
const layered = (...layers: ReactElement[]): ReactElement => createElement(G, null, ...layers);

const DRAWINGS: Record<Sky, (isNight: boolean) => ReactElement> = {
  clear: light,
  partly_cloudy: (isNight) =>
    layered(
      <G transform="translate(18 1) scale(0.72)">{light(isNight)}</G>,
      cloud(PAINT.cloud, 'translate(-1 12) scale(0.9)'),
    ),
  cloudy: () =>
    layered(
      cloud(PAINT.farCloud, 'translate(20 5) scale(0.7)'),
      cloud(PAINT.cloud, 'translate(-2 9) scale(0.92)'),
    ),
  fog: () => layered(cloud(PAINT.cloud, RAISED), strokes('M12 49h32M22 57h30', PAINT.farCloud)),
  drizzle: () =>
    layered(cloud(PAINT.cloud, RAISED), strokes('M22 49l-1 3M33 53l-1 3M44 49l-1 3', PAINT.rain)),
  rain: () =>
    layered(cloud(PAINT.farCloud, RAISED), strokes('M22 48l-3 8M34 48l-4 12M45 48l-3 8', PAINT.rain)),
  snow: () =>
    layered(
      cloud(PAINT.cloud, RAISED),
      strokes('M20 50h.1M32 50h.1M44 50h.1M26 58h.1M38 58h.1', PAINT.snow, 5.5),
    ),
  thunder: () =>
    layered(
      cloud(PAINT.stormCloud, RAISED),
      strokes('M19 48l-3 8M49 48l-3 8', PAINT.rain),
      <Path d={BOLT} fill={PAINT.sun} />,
    ),
};

interface Props {
  /** An unknown sky is an empty outline. */
  sky: Sky | null;
  size: number;
  isNight?: boolean;
}

export const SkyIcon = memo(function SkyIcon({ sky, size, isNight = false }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      {sky ? DRAWINGS[sky](isNight) : strokes(CLOUD, colors.hairline)}
    </Svg>
  );
});
