import type { Season } from '@farm/domain/costs/seasons';
import { knownSumOf } from '@farm/domain/costs/sums';
import {
  isAwaited,
  marginOf,
  marginsBySpecies,
  outsideMargins,
  seasonsByYear,
} from '@farm/domain/insights/margins';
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
import { dotted, useWording } from '@/i18n/figureWords';
import { useAccount } from '@/store/store';
import type { Insights } from '../cards/insights';
import { useSpeciesNames } from '../useSpeciesNames';
import { MarginTable } from './MarginTable';

function NoMargins(): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <EmptyState icon="scale-balance" message={t('margins.empty')}>
      <Button kind="secondary" label={t('cropDetail.log')} onPress={() => navigation.navigate('EntryForm')} />
    </EmptyState>
  );
}

interface YearProps extends Insights {
  year: number;
  seasons: Season[];
}

function YearMargins({ ledger, clock, explain, year, seasons }: YearProps): ReactElement {
  const { t, cents, kg } = useWording();
  const navigation = useNavigation();
  const nameOf = useSpeciesNames(ledger.records);
  const { hourlyRateEur } = useAccount().profile;
  const { rows, total, awaited, outside } = useMemo(() => {
    const counted = seasons.filter((season) => !isAwaited(season));
    return {
      rows: marginsBySpecies(counted, hourlyRateEur),
      total: marginOf(counted, hourlyRateEur),
      awaited: seasons.filter(isAwaited),
      outside: outsideMargins(ledger, year, clock),
    };
  }, [seasons, hourlyRateEur, ledger, year, clock]);
  const notInTable = (costCents: number | null, harvestKg = 0): string =>
    dotted(t('margins.outside'), costCents !== null && cents(costCents), harvestKg > 0 && kg(harvestKg));
  return (
    <>
      <Blanks items={total.items} field="valueEur" />
      {rows.length === 0 ? (
        <NoMargins />
      ) : (
        <MarginTable
          rows={rows}
          total={total}
          nameOf={nameOf}
          onOpen={(column, species) => explain({ kind: 'margin', column, year, species })}
        />
      )}
      {Boolean(total.cost || total.value) && <Blanks items={total.items} field="costEur" />}
      {awaited.length > 0 && (
        <Card className="!py-1">
          <Row
            icon="sprout-outline"
            title={t('margins.awaited', { count: awaited.length })}
            detail={notInTable(knownSumOf(awaited, (season) => season.costCents))}
            onPress={() => explain({ kind: 'margin', column: 'cost', year, awaited: true })}
          />
        </Card>
      )}
      {Boolean(outside.costCents || outside.harvestKg) && (
        <Card className="!py-1">
          <Row
            icon="help-circle-outline"
            title={t('insights.noCrop')}
            detail={notInTable(outside.costCents, outside.harvestKg)}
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
  const years = useMemo(() => [...seasonsByYear(ledger, clock)], [ledger, clock]);
  const [tapped, setTapped] = useState<number>();
  const shown =
    years.find(([year]) => year === tapped) ??
    years.find(([, seasons]) => seasons.some(({ harvestKg }) => harvestKg > 0)) ??
    years[0];
  if (!shown) return <NoMargins />;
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
