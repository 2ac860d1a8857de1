import { totalsByYear } from '@farm/domain/costs/cropYears';
import type { CropTotals } from '@farm/domain/costs/ledger';
import { costPerKg, costPerKgWithLabour } from '@farm/domain/costs/totals';
import type { PeriodChoice } from '@farm/domain/insights/periodChoice';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAccount } from '@/store/store';
import { TYPE_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { Amount, FigureTile, FirstRows, Tiles, TitledCard } from '@/components/figures/parts';
import { dotted, useWording } from '@/i18n/figureWords';

export function CropFigures({ totals }: { totals: CropTotals }): ReactElement {
  const { t, cents, kg, perKg } = useWording();
  const navigation = useNavigation();
  const { hourlyRateEur } = useAccount().profile;
  const { id: cropId, crop } = totals.planting;
  const years = totalsByYear(totals);
  const explain = (period: PeriodChoice = 'all'): void =>
    navigation.navigate('Breakdown', { figure: { kind: 'crop', cropId }, period });
  const note =
    totals.harvestKg === 0
      ? t('cropDetail.noHarvest')
      : hourlyRateEur &&
        t('insights.withLabour', { amount: perKg(costPerKgWithLabour(totals, hourlyRateEur)) });
  return (
    <>
      <Card onPress={explain} className="!border-accent !bg-accent-tint">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading">{t('insights.costPerKg')}</Text>
          <Text variant="display" color="accent-text">
            {perKg(costPerKg(totals))}
          </Text>
        </View>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Card>
      <Tiles>
        <FigureTile
          label={t('cropDetail.totalCost')}
          look={{ icon: 'cash-multiple', color: colors['accent-text'] }}
          value={cents(totals.costCents)}
          onPress={explain}
        />
        <FigureTile
          label={t('cropDetail.totalHarvest')}
          look={TYPE_LOOKS.harvest}
          value={kg(totals.harvestKg)}
          note={
            crop.expectedYieldKg === null
              ? undefined
              : t('insights.youExpect', { amount: kg(crop.expectedYieldKg) })
          }
          onPress={explain}
        />
      </Tiles>
      {years.length > 0 && (
        <TitledCard title={t('cropDetail.byYear')}>
          <FirstRows
            items={years}
            render={(year) => (
              <Row
                key={year.year}
                title={String(year.year)}
                detail={dotted(cents(year.costCents), kg(year.harvestKg))}
                right={<Amount value={perKg(costPerKg(year))} />}
                onPress={() => explain(year.year)}
              />
            )}
          />
        </TitledCard>
      )}
    </>
  );
}
