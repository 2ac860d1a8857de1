import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/theme/theme';

const SEEDLINGS = [
  [62, 186, 1],
  [118, 190, 1.2],
  [182, 190, 1.2],
  [242, 186, 1],
  [104, 163, 0.65],
  [150, 164, 0.7],
  [198, 163, 0.65],
] as const;

export function FarmPicture(): ReactElement {
  return (
    <View aria-hidden className="mt-8 aspect-[3/2] w-full max-w-sm self-center">
      <Svg viewBox="0 0 300 200" width="100%" height="100%">
        <Defs>
          <ClipPath id="frame">
            <Rect width={300} height={200} rx={28} />
          </ClipPath>
        </Defs>
        <G clipPath="url(#frame)">
          <Rect width={300} height={200} fill={colors['accent-tint']} />
          <Circle cx={228} cy={56} r={24} fill="#FFD54F" />
          <Path d="M44 58a11 11 0 0 1 4-21 16 16 0 0 1 30-3 12 12 0 0 1 8 24z" fill={colors.page} />
          <Path d="M0 112Q70 68 150 106T300 92V200H0z" fill="#A5E3C6" />
          <Path d="M0 132Q150 100 300 128V200H0z" fill={colors['bar-active']} />
          <Path d="M52 126V100l28-20 28 20v26z" fill={colors.page} />
          <Path
            d="M52 126V100l28-20 28 20v26zM52 100h56M70 126V87M90 126V87"
            fill="none"
            stroke={colors['accent-text']}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Rect x={241} y={102} width={5} height={26} rx={2} fill="#6D4C41" />
          <Circle cx={243} cy={96} r={19} fill={colors['accent-text']} />
          {[
            [236, 91],
            [251, 96],
            [241, 104],
          ].map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={3} fill="#FF8A65" />
          ))}
          <Path d="M0 164Q150 128 300 164V200H0z" fill="#8D6E5C" />
          <Path d="M0 184Q150 158 300 184V200H0z" fill="#6D4C41" />
          {SEEDLINGS.map(([x, y, scale]) => (
            <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
              <Path
                d="M-1 0v-10C-10-9-14-15-14-21-6-22-1-18 0-13 1-21 7-26 16-25 16-17 10-11 1-12V0z"
                fill="#C5F2A0"
              />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
