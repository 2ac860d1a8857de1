import type { Column, Margin } from '@farm/domain/insights/margins';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Meter } from '@/components/charts/Meter';
import { Icon } from '@/components/Icon';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useWording } from '@/i18n/figureWords';
import { colors } from '@/theme/theme';

interface Props {
  name: string;
  margin: Margin;
  columns: readonly Column[];
  /** Those written with no decimals. */
  wholeColumns: readonly Column[];
  sorted: Column;
  /** Left out for the row of all crops. `longest` is the figure that fills a bar. */
  ranked?: { species: string; longest: number };
  onPress(): void;
}

/** A name and the bar of the sorted figure, over the figures. */
export function MarginRow({
  name,
  margin,
  columns,
  wholeColumns,
  sorted,
  ranked,
  onPress,
}: Props): ReactElement {
  const { t, column: write } = useWording();
  const isLoss = (column: Column): boolean => (margin[column] ?? 0) < 0;
  const spoken = [
    name,
    ...columns.map((column) => `${t(`margins.names.${column}`)} ${write(column, margin[column])}`),
    ...(margin.isPartial ? [t('margins.partial')] : []),
  ];
  return (
    <Touch
      aria-label={spoken.join(', ')}
      onPress={() => onPress()}
      className="gap-1 border-t border-hairline py-2"
    >
      <View className="flex-row items-center gap-2">
        {ranked && <SpeciesPicture species={ranked.species} size={28} />}
        <View className="flex-1 flex-row items-center gap-1">
          <Text variant={ranked ? 'body' : 'heading'} className="shrink">
            {name}
          </Text>
          {margin.isPartial && <Icon name="alert-circle-outline" size={16} color={colors.caution} />}
        </View>
        {ranked && (
          <View className="w-1/3">
            <Meter
              value={Math.abs(margin[sorted] ?? 0)}
              max={ranked.longest}
              color={isLoss(sorted) ? colors.danger : colors.accent}
            />
          </View>
        )}
      </View>
      <View className="flex-row">
        {columns.map((column) => (
          <Text
            key={column}
            variant="caption"
            color={isLoss(column) ? 'danger' : column === sorted ? 'ink' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            className={`flex-1 text-right ${column === sorted ? 'font-bold' : ''}`}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {write(column, margin[column], wholeColumns.includes(column))}
          </Text>
        ))}
      </View>
    </Touch>
  );
}
