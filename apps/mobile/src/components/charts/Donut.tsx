import { sumOf } from '@farm/domain/costs/sums';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 148;
const THICKNESS = 18;
const GAP = 2;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - THICKNESS / 2;
const ROUND = 2 * Math.PI * RADIUS;

interface Props {
  slices: readonly { color: string; value: number }[];
  /** What a screen reader says in its place. */
  label: string;
  /** Shown in the hole. */
  children: ReactNode;
}

export function Donut({ slices, label, children }: Props): ReactElement {
  const lengthOf = (some: Props['slices']): number =>
    (ROUND * sumOf(some, ({ value }) => value)) / sumOf(slices, ({ value }) => value);
  const gap = slices.length > 1 ? GAP : 0;
  return (
    <View accessible role="img" aria-label={label} style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE}>
        {slices.map((slice, index) => (
          <Circle
            key={slice.color}
            cx={CENTRE}
            cy={CENTRE}
            r={RADIUS}
            fill="none"
            stroke={slice.color}
            strokeWidth={THICKNESS}
            strokeDasharray={[Math.max(1, lengthOf([slice]) - gap), ROUND]}
            strokeDashoffset={-lengthOf(slices.slice(0, index))}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center px-5">{children}</View>
    </View>
  );
}
