import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme/theme';

const WIDTH = 200;
const THICKNESS = 16;
const HEIGHT = (WIDTH + THICKNESS) / 2;
const RADIUS = (WIDTH - THICKNESS) / 2;
const LENGTH = Math.PI * RADIUS;
const ARC = {
  d: `M ${THICKNESS / 2} ${WIDTH / 2} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeWidth: THICKNESS,
  strokeLinecap: 'round',
} as const;

/** A half ring around a score. The children say it in words. */
export function Gauge({ fraction, children }: { fraction: number; children: ReactNode }): ReactElement {
  return (
    <View style={{ width: WIDTH, height: HEIGHT }}>
      <Svg width={WIDTH} height={HEIGHT} aria-hidden>
        <Path {...ARC} stroke={colors.field} />
        {fraction > 0 && (
          <Path {...ARC} stroke={colors.accent} strokeDasharray={[fraction * LENGTH, 2 * LENGTH]} />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-end">{children}</View>
    </View>
  );
}
