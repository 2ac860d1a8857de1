import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '@/theme/theme';

const HEIGHT = 12;
const BAR = { y: 2, height: HEIGHT - 4, rx: 4 };

interface Props {
  value: number;
  max: number;
  color: string;
  /** A value to mark with a line, such as a reference. */
  mark?: number;
}

/** One lying bar. The figure that it draws is always written beside it. */
export function Meter({ value, max, color, mark }: Props): ReactElement {
  const percent = (amount: number): string => `${Math.min(100, Math.max(2, (100 * amount) / max))}%`;
  return (
    <Svg width="100%" height={HEIGHT} aria-hidden>
      <Rect {...BAR} width="100%" fill={colors.field} />
      {value > 0 && <Rect {...BAR} width={percent(value)} fill={color} />}
      {mark !== undefined && <Rect x={percent(mark)} width={2} height={HEIGHT} fill={colors.ink} />}
    </Svg>
  );
}
