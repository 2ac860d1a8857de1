import type { Season } from '@farm/domain/costs/seasons';
import { marginOf, marginsBySpecies, outsideMargins, seasonsByYear } from '@farm/domain/insights/margins';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Blanks } from '@/components/figures/Blanks';
import { ChipStrip } from '@/components/figures/parts';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useWording } from '@/i18n/figureWords';
import { useAccount } from '@/store/store';
import type { Insights } from '../cards/insights';
import { useSpeciesNames } from '../useSpeciesNames';
import { MarginTable } from './MarginTable';

interface YearProps extends Insights {
  year: number;
  seasons: Season[];
}

function YearMargins({ ledger, clock, explain, year, seasons }: YearProps): ReactElement {
  const { t, cents, kg } = useWording();
  const navigation = useNavigation();
  const nameOf = useSpeciesNames(ledger.records);
  const { hourlyRateEur } = useAccount().profile;
  const { rows, total, outside } = useMemo(
    () => ({
      rows: marginsBySpecies(seasons, hourlyRateEur),
      total: marginOf(seasons, hourlyRateEur),
      outside: outsideMargins(ledger, year, clock),
    }),
    [seasons, hourlyRateEur, ledger, year, clock],
  );
  return (
    <>
      <Blanks items={total.items} field="valueEur" />
      <MarginTable
        rows={rows}
        total={total}
        nameOf={nameOf}
        onOpen={(column, species) => explain({ kind: 'margin', column, year, species })}
      />
      {total.cost !== null && <Blanks items={total.items} field="costEur" />}
      {Boolean(outside.costCents || outside.harvestKg) && (
        <Card className="!py-1">
          <Row
            icon="help-circle-outline"
            title={t('insights.noCrop')}
            detail={t('margins.outside', {
              amounts: [
                outside.costCents && cents(outside.costCents),
                outside.harvestKg && kg(outside.harvestKg),
              ]
                .filter(Boolean)
                .join(' · '),
            })}
            onPress={() => explain({ kind: 'outside', year })}
          />
        </Card>
      )}
      {!hourlyRateEur && total.perHour !== null && (
        <Card className="!py-1">
          <Row
            icon="clock-outline"
            title={t('margins.setRate')}
            detail={t('margins.setRateDetail')}
            onPress={() => navigation.navigate('ProfileForm')}
          />
        </Card>
      )}
      <Text variant="caption" className="text-center">
        {t('margins.seasonNote')}
      </Text>
    </>
  );
}

/** Opens on the latest season that has a harvest. */
export function MarginsTab(insights: Insights): ReactElement {
  const { ledger, clock } = insights;
  const { t } = useWording();
  const navigation = useNavigation();
  const years = useMemo(() => [...seasonsByYear(ledger, clock)], [ledger, clock]);
  const [tapped, setTapped] = useState<number>();
  const shown =
    years.find(([year]) => year === tapped) ??
    years.find(([, seasons]) => seasons.some(({ harvestKg }) => harvestKg > 0)) ??
    years[0];
  if (!shown) {
    return (
      <EmptyState icon="scale-balance" message={t('margins.empty')}>
        <Button
          kind="secondary"
          label={t('cropDetail.log')}
          onPress={() => navigation.navigate('EntryForm')}
        />
      </EmptyState>
    );
  }
  const [year, seasons] = shown;
  return (
    <>
      <View className="-my-2">
        <ChipStrip
          label={t('margins.season')}
          values={years.map(([one]) => one)}
          value={year}
          nameOf={String}
          onChange={setTapped}
        />
      </View>
      <YearMargins {...insights} year={year} seasons={seasons} />
    </>
  );
}
