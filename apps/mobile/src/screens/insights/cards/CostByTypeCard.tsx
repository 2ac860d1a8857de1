import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Donut } from '@/components/charts/Donut';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { TYPE_LOOKS } from '@/theme/looks';
import { Amount, TitledCard } from '@/components/figures/parts';
import { useWording } from '@/i18n/figureWords';
import type { Insights } from './insights';

// On a narrower screen the legend has no room beside the chart, and the rows give its percentages.
const LEGEND_FROM_WIDTH = 360;

export function CostByTypeCard({ figures: { costByType, totals }, explain }: Insights): ReactElement {
  const words = useWording();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasLegend = width >= LEGEND_FROM_WIDTH * fontScale;
  const { t } = words;
  const title = t('insights.costByType');
  const totalCents = totals.costCents;
  if (!totalCents) {
    return (
      <TitledCard title={title}>
        <EmptyState icon="chart-donut" message={t('insights.noCosts')}>
          <Button
            kind="secondary"
            label={t('cropDetail.log')}
            onPress={() => navigation.navigate('EntryForm')}
          />
        </EmptyState>
      </TitledCard>
    );
  }
  const slices = costByType.map(({ type, costCents }) => ({
    type,
    name: t(`types.${type}`),
    color: TYPE_LOOKS[type].color,
    value: costCents,
    percent: words.percent(costCents / totalCents),
  }));
  const total = words.cents(totalCents);
  const shares = slices.map(({ name, percent }) => `${name} ${percent}`).join(', ');
  return (
    <TitledCard title={title}>
      <Touch
        onPress={() => explain({ kind: 'cost' })}
        className="flex-row items-center justify-center gap-5 py-2"
      >
        <Donut slices={slices} label={t('insights.costChart', { total, shares })}>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {t('insights.total')}
          </Text>
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {total}
          </Text>
        </Donut>
        {hasLegend && (
          <View aria-hidden className="flex-1 gap-1.5">
            {slices.map(({ name, color, percent }) => (
              <View key={name} className="flex-row items-center gap-2">
                <View className="h-4 w-1 rounded-full" style={{ backgroundColor: color }} />
                <Text variant="caption" color="ink" className="flex-1">
                  {name}
                </Text>
                <Text variant="caption">{percent}</Text>
              </View>
            ))}
          </View>
        )}
      </Touch>
      <View className="border-t border-hairline pt-2">
        {slices.map(({ type, name, value, percent }) => (
          <Row
            key={type}
            left={<IconDisc look={TYPE_LOOKS[type]} size={36} />}
            title={name}
            right={<Amount value={words.cents(value)} note={hasLegend ? undefined : percent} />}
            onPress={() => explain({ kind: 'cost', type })}
          />
        ))}
      </View>
    </TitledCard>
  );
}
