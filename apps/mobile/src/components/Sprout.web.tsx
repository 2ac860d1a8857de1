import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/theme/theme';

/** The animation's last frame: Lottie's web player needs `eval`, which the page's security policy forbids. */
export function Sprout({ size }: { size: number }): ReactElement {
  return (
    <Svg viewBox="0 0 200 200" width={size} height={size}>
      <Circle cx={100} cy={100} r={90} fill={colors['accent-tint']} />
      <Circle cx={54} cy={56} r={13} fill="#FFD54F" />
      <Path d="M100 145V87" stroke={colors['accent-text']} strokeWidth={5} strokeLinecap="round" />
      <Path d="M100 106c0-20-10-32-39-29 0 19 12 34 39 29z" fill={colors.accent} />
      <Path d="M100 88c0-24 12-38 46-34 0 22-14 40-46 34z" fill={colors['bar-active']} />
      <Path d="M48 158c24-30 80-30 104 0z" fill="#8D6E5C" />
    </Svg>
  );
}
