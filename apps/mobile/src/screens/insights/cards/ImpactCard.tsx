import { impactOf, INPUTS, type Input } from '@farm/domain/insights/impact';
import { useMemo, type ReactElement } from 'react';
import { Gauge } from '@/components/charts/Gauge';
import { Meter } from '@/components/charts/Meter';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { TYPE_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { TitledCard } from '@/components/figures/parts';
import { NO_FIGURE, useWording } from '@/i18n/figureWords';
import { BarRow } from './BarRow';
import type { Insights } from './insights';

const COLORS: Record<Input, string> = {
  water: TYPE_LOOKS.watering.color,
  fertiliser: TYPE_LOOKS.fertilising.color,
  treatments: TYPE_LOOKS.treatment.color,
};

// Puts the reference in the middle of each bar.
const FULL_BAR_RATIO = 2;

export function ImpactCard({ figures, medians, explain }: Insights): ReactElement {
  const { t, percent } = useWording();
  const impact = useMemo(
    () => impactOf(figures.workedCrops, figures.waterSaved, medians.bySpecies),
    [figures, medians.bySpecies],
  );
  const { score } = impact;
  return (
    <TitledCard
      title={t('insights.impact')}
      caption={t(score === null ? 'insights.noImpact' : 'insights.impactCaption')}
    >
      <Touch onPress={() => explain({ kind: 'impact' })} className="items-center py-2">
        <Gauge fraction={(score ?? 0) / 100}>
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {score ?? NO_FIGURE}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {t('insights.outOf100')}
          </Text>
        </Gauge>
      </Touch>
      {score !== null &&
        INPUTS.map((input) => {
          const { ratio, estimated } = impact[input];
          return (
            <BarRow
              key={input}
              title={t(`insights.inputs.${input}`)}
              detail={
                ratio === Infinity
                  ? t(`insights.zeroReference.${input}`)
                  : t(input === 'water' ? 'insights.againstBaseline' : 'insights.againstMedian')
              }
              amount={{
                value: ratio === Infinity ? t('insights.above') : percent(ratio),
                note: estimated ? t('insights.estimated') : undefined,
                color: ratio > 1.005 ? 'danger' : 'ink',
              }}
              onPress={() => explain({ kind: 'input', input })}
            >
              <Meter
                value={ratio}
                max={FULL_BAR_RATIO}
                mark={1}
                color={estimated ? colors['bar-label'] : COLORS[input]}
              />
            </BarRow>
          );
        })}
    </TitledCard>
  );
}
