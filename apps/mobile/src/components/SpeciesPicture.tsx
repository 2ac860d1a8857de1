import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { pictureOf } from '@/theme/pictures/pictureOf';

interface Props {
  /** A species' key, or a grower's own words for it. */
  species: string;
  size?: number;
}

/** Decoration only: the name stands beside it. */
export const SpeciesPicture = memo(function SpeciesPicture({ species, size = 48 }: Props): ReactElement {
  const [ground, ...layers] = pictureOf(species);
  return (
    <Svg width={size} height={size} viewBox="-3 -3 54 54" aria-hidden>
      <Rect x={-3} y={-3} width={54} height={54} rx={13} fill={ground} />
      {layers.map(([color, path, lineWidth], index) => (
        <Path
          key={index}
          d={path}
          fill={lineWidth ? 'none' : color}
          stroke={lineWidth ? color : undefined}
          strokeWidth={lineWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
