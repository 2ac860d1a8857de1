import { predictedYields } from '@farm/domain/insights/prediction';
import { useMemo, type ReactElement } from 'react';
import { Meter } from '@/components/charts/Meter';
import { colors } from '@/theme/theme';
import { FirstRows, TitledCard } from '@/components/figures/parts';
import { dotted, useWording } from '@/i18n/figureWords';
import { BarRow } from './BarRow';
import type { Insights } from './insights';

export function PredictionCard({ ledger, clock, medians, explain }: Insights): ReactElement | null {
  const words = useWording();
  const { t } = words;
  const predictions = useMemo(
    () => predictedYields(ledger, medians.bySpecies, clock),
    [ledger, medians.bySpecies, clock],
  );
  if (predictions.length === 0) return null;
  return (
    <TitledCard title={t('insights.predictedYield')} caption={t('insights.predictionCaption')}>
      <FirstRows
        items={predictions}
        render={({ crop: { planting }, kg, pickedKg, isYearly }) => {
          const expected = planting.crop.expectedYieldKg;
          return (
            <BarRow
              key={planting.id}
              species={planting.species}
              title={words.crop(planting)}
              detail={dotted(
                planting.plot.name,
                pickedKg > 0 && t('insights.pickedSoFar', { amount: words.kg(pickedKg) }),
              )}
              amount={{
                value: isYearly ? t('insights.aYear', { amount: words.kg(kg) }) : words.kg(kg),
                note: expected === null ? undefined : t('insights.youExpect', { amount: words.kg(expected) }),
              }}
              onPress={() => explain({ kind: 'prediction', cropId: planting.id })}
            >
              <Meter value={pickedKg} max={kg} color={colors.accent} />
            </BarRow>
          );
        }}
      />
    </TitledCard>
  );
}
