import { baselineRates, type Measure, type Rate } from '@farm/domain/costs/baselines';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Amount, TitledCard } from '@/components/figures/parts';
import { Row } from '@/components/Row';
import { useLedger } from '@/hooks/useLedger';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { useWording } from '@/i18n/figureWords';
import { rateSource } from './rateSource';

interface Props {
  pair: Pick<Rate, 'species' | 'type'>;
  measures: Measure[];
}

/** The automatic baselines that a manual one takes the place of. */
export function MeasuredCard({ pair, measures }: Props): ReactElement | null {
  const words = useWording();
  const navigation = useNavigation();
  const { view, clock } = useShownLogbook();
  const ledger = useLedger(view);
  const measured = measures.flatMap((measure) => {
    const rate = baselineRates(ledger, measure, clock).get(pair.species)?.[pair.type];
    return rate?.automatic
      ? [{ measure, rate: { ...rate, manualPerM2: null }, perM2: rate.automatic.perM2 }]
      : [];
  });
  if (measured.length === 0) return null;
  return (
    <TitledCard title={words.t('baselines.measured')}>
      {measured.map(({ measure, rate, perM2 }) => (
        <Row
          key={measure}
          title={words.t(`baselines.measures.${measure}`)}
          detail={rateSource(rate, words)}
          right={<Amount value={words.perM2[measure](perM2)} />}
          onPress={() =>
            navigation.navigate('Breakdown', {
              figure: { kind: 'baseline', measure, ...pair },
              period: 'all',
            })
          }
        />
      ))}
    </TitledCard>
  );
}
