import { baselineRates, listPairs, type Measure, type Rate } from '@farm/domain/costs/baselines';
import { groupBy } from '@farm/domain/costs/sums';
import { INTERVENTION_TYPES } from '@farm/domain/logbook/interventionTypes';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TYPE_LOOKS } from '@/theme/looks';
import { Amount, IncompleteBanner, TitledCard } from '@/components/figures/parts';
import { useLedger } from '@/hooks/useLedger';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { useSpeciesNames } from '../useSpeciesNames';
import { dotted, useWording } from '@/i18n/figureWords';
import { rateSource } from './rateSource';

type MeasuredRate = Rate & { measure: Measure };

/** One type's cost baseline, its water baseline, or both. */
function PairRow({ rates }: { rates: MeasuredRate[] }): ReactElement | null {
  const words = useWording();
  const navigation = useNavigation();
  if (!rates[0]) return null;
  const { species, type, perM2 } = rates[0];
  const [value = '', note] = rates.map((rate) =>
    words.perM2[rate.measure](rate.perM2 ?? rate.automatic?.perM2 ?? null),
  );
  return (
    <Row
      left={<IconDisc look={TYPE_LOOKS[type]} size={36} />}
      title={words.t(`types.${type}`)}
      detail={dotted(...new Set(rates.map((rate) => rateSource(rate, words))))}
      right={<Amount value={value} note={note} color={perM2 === null ? 'muted' : 'ink'} />}
      onPress={() => navigation.navigate('BaselineEditor', { species, type })}
    />
  );
}

export function BaselinesScreen({ navigation }: ScreenProps<'Baselines'>): ReactElement {
  const { t } = useWording();
  const { view, clock } = useShownLogbook();
  const ledger = useLedger(view);
  const nameOf = useSpeciesNames(view);
  const bySpecies = useMemo(() => {
    const rates = (['cost', 'water'] as const).flatMap((measure) =>
      listPairs(baselineRates(ledger, measure, clock)).map((rate) => ({ ...rate, measure })),
    );
    return [...groupBy(rates, (rate) => rate.species)].sort(([a], [b]) => nameOf(a).localeCompare(nameOf(b)));
  }, [ledger, clock, nameOf]);
  const header = (
    <>
      {!view.complete && <IncompleteBanner />}
      <Text color="muted">{t('baselines.intro')}</Text>
    </>
  );
  return (
    <Screen
      title={t('baselines.title')}
      scroll={false}
      footer={<Button label={t('baselines.add')} onPress={() => navigation.navigate('BaselineEditor')} />}
    >
      <List
        items={bySpecies}
        keyOf={([species]) => species}
        header={header}
        empty={<EmptyState icon="ruler" message={t('baselines.empty')} />}
        renderItem={([species, rates]) => (
          <TitledCard title={nameOf(species)}>
            <View>
              {INTERVENTION_TYPES.map((type) => (
                <PairRow key={type} rates={rates.filter((rate) => rate.type === type)} />
              ))}
            </View>
          </TitledCard>
        )}
      />
    </Screen>
  );
}
