import { sumOf } from '@farm/domain/costs/sums';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors } from '@/theme/theme';
import { Text } from '../Text';

const HEIGHT = 120;
const MAX_CAPTIONS = 5;
const MAX_BAR_PERCENT = 12;

interface Props {
  columns: readonly { caption: string; values: readonly number[] }[];
  /** One for each of a column's values, from the bottom up. */
  seriesColors: readonly string[];
  /** What a screen reader says in its place. */
  label: string;
}

/** Stacked columns, of which the tallest fills the height. */
export function Columns({ columns, seriesColors, label }: Props): ReactElement {
  const scale = HEIGHT / Math.max(...columns.map(({ values }) => sumOf(values, Number)));
  const slot = 100 / columns.length;
  const bar = Math.min(slot * 0.66, MAX_BAR_PERCENT);
  const captionEvery = Math.ceil(columns.length / MAX_CAPTIONS);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={HEIGHT}>
        {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
          <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.hairline} />
        ))}
        {columns.flatMap(({ values }, column) =>
          values.map((value, series) => (
            <Rect
              key={`${column} ${series}`}
              x={`${slot * (column + 0.5) - bar / 2}%`}
              width={`${bar}%`}
              y={HEIGHT - scale * sumOf(values.slice(0, series + 1), Number)}
              height={scale * value}
              fill={seriesColors[series]}
            />
          )),
        )}
      </Svg>
      <View className="h-6">
        {columns.map(
          ({ caption }, column) =>
            (columns.length - 1 - column) % captionEvery === 0 && (
              <Text
                key={column}
                variant="caption"
                maxFontSizeMultiplier={1.2}
                className="absolute top-1 text-center"
                style={{ left: `${slot * (column + 0.5)}%`, width: 48, marginLeft: -24 }}
              >
                {caption}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}
