import type { Season } from '@farm/domain/costs/seasons';
import { marginOf, type Column } from '@farm/domain/insights/margins';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ChipStrip } from '@/components/figures/parts';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useWording } from '@/i18n/figureWords';
import { useAccount } from '@/store/store';

const WHOLE_FROM = 1000;
const SHOWN: Column[] = ['value', 'margin', 'perM2', 'hours', 'perHour', 'afterLabour'];

/** What one crop pays, a season at a time. It shows once a harvest has a value, and leaves out what is unknown. */
export function CropMargin({ seasons }: { seasons: readonly Season[] }): ReactElement | null {
  const { t, column: write } = useWording();
  const navigation = useNavigation();
  const { hourlyRateEur } = useAccount().profile;
  const [tapped, setTapped] = useState<number>();
  const latestValued = seasons.find(({ harvestKg, valueCents }) => harvestKg > 0 && valueCents !== null);
  if (!latestValued) return null;
  const season = seasons.find(({ year }) => year === tapped) ?? latestValued;
  const { year, planting } = season;
  const margin = marginOf([season], hourlyRateEur);
  const explain = (column: Column): void =>
    navigation.navigate('Breakdown', {
      figure: { kind: 'margin', column, year, cropId: planting.id },
      period: 'all',
    });
  return (
    <Card className="!py-2">
      {seasons.length > 1 && (
        <ChipStrip
          label={t('margins.season')}
          values={seasons.map((one) => one.year)}
          value={year}
          nameOf={String}
          onChange={setTapped}
        />
      )}
      <View className="flex-row flex-wrap">
        {SHOWN.filter((column) => column === 'value' || column === 'margin' || margin[column] !== null).map(
          (column) => (
            <Touch
              key={column}
              aria-label={`${t(`margins.names.${column}`)} ${write(column, margin[column])}`}
              onPress={() => explain(column)}
              className="!min-w-[33%] justify-center py-1.5 pr-1"
            >
              <Text variant="caption">{t(`margins.columns.${column}`)}</Text>
              <Text variant="heading" color={(margin[column] ?? 0) < 0 ? 'danger' : 'ink'}>
                {write(column, margin[column], Math.abs(margin[column] ?? 0) >= WHOLE_FROM)}
              </Text>
            </Touch>
          ),
        )}
      </View>
    </Card>
  );
}
