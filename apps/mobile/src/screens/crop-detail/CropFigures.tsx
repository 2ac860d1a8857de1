import { blanksIn } from '@farm/domain/costs/blanks';
import type { CropTotals } from '@farm/domain/costs/ledger';
import { costPerKg, costPerKgWithLabour } from '@farm/domain/costs/totals';
import { valuedSeasons } from '@farm/domain/insights/margins';
import type { PeriodChoice } from '@farm/domain/insights/periodChoice';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Blanks } from '@/components/figures/Blanks';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { now } from '@/config/clock';
import { useAccount } from '@/store/store';
import { TYPE_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { Amount, FigureTile, FirstRows, Tiles, TitledCard } from '@/components/figures/parts';
import { dotted, useWording } from '@/i18n/figureWords';
import { CropMargin } from './CropMargin';

export function CropFigures({ totals }: { totals: CropTotals }): ReactElement {
  const { t, cents, kg, perKg } = useWording();
  const navigation = useNavigation();
  const { hourlyRateEur } = useAccount().profile;
  const { id: cropId, crop } = totals.planting;
  const { items, costCents, valueCents, harvestKg } = totals;
  const seasons = useMemo(() => valuedSeasons(totals, { now: now() }), [totals]);
  const eurPerKg = costPerKg(totals);
  const explain = (period: PeriodChoice = 'all'): void =>
    navigation.navigate('Breakdown', { figure: { kind: 'crop', cropId }, period });
  const addPrice = (): void =>
    navigation.navigate('Prices', {
      field: 'valueEur',
      entryIds: blanksIn(items, 'valueEur').map(({ id }) => id),
    });
  const lack = harvestKg === 0 ? t('cropDetail.noHarvest') : t('insights.noCostLogged');
  const note =
    eurPerKg === null
      ? lack
      : hourlyRateEur &&
        t('insights.withLabour', { amount: perKg(costPerKgWithLabour(totals, hourlyRateEur)) });
  return (
    <>
      <Card
        onPress={explain}
        className={eurPerKg === null ? '!py-3' : '!border-accent !bg-accent-tint !py-3'}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading">{t('insights.costPerKg')}</Text>
          <Text
            variant={eurPerKg === null ? 'title' : 'display'}
            color={eurPerKg === null ? 'muted' : 'accent-text'}
          >
            {perKg(eurPerKg)}
          </Text>
        </View>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Card>
      {(costCents !== null || valueCents !== null) && <Blanks items={items} field="costEur" />}
      <Tiles>
        <FigureTile
          label={t('cropDetail.totalCost')}
          look={{ icon: 'cash-multiple', color: colors['accent-text'] }}
          value={cents(costCents)}
          onPress={explain}
        />
        <FigureTile
          label={t('cropDetail.totalHarvest')}
          look={TYPE_LOOKS.harvest}
          value={kg(harvestKg)}
          note={
            crop.expectedYieldKg === null
              ? undefined
              : t('insights.youExpect', { amount: kg(crop.expectedYieldKg) })
          }
          onPress={explain}
        />
      </Tiles>
      <CropMargin seasons={seasons} />
      {valueCents !== null && <Blanks items={items} field="valueEur" />}
      {valueCents === null && harvestKg > 0 && (
        <Card className="!py-1">
          <Row
            icon="tag-outline"
            title={t('margins.addPrice')}
            detail={t('margins.addPriceDetail')}
            onPress={addPrice}
          />
        </Card>
      )}
      {seasons.length > 1 && (
        <TitledCard title={t('cropDetail.byYear')}>
          <FirstRows
            items={seasons}
            render={(year) => (
              <Row
                key={year.year}
                title={String(year.year)}
                detail={dotted(year.costCents !== null && cents(year.costCents), kg(year.harvestKg))}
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
