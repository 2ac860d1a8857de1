import { sumOf } from '@farm/domain/costs/sums';
import { costOverTime } from '@farm/domain/insights/costOverTime';
import { useMemo, type ReactElement } from 'react';
import { Columns } from '@/components/charts/Columns';
import { TYPE_LOOKS } from '@/theme/looks';
import { TitledCard } from '@/components/figures/parts';
import { useWording } from '@/i18n/figureWords';
import type { Insights } from './insights';

const PATTERNS = { month: { short: 'MMM', long: 'MMMM yyyy' }, year: { short: 'yyyy', long: 'yyyy' } };

export function CostOverTimeCard({ figures, explain }: Insights): ReactElement | null {
  const { t, formats, cents } = useWording();
  const { step, steps } = useMemo(() => costOverTime(figures), [figures]);
  if (steps.length < 2 || !figures.totals.costCents) return null;
  const columns = steps.map(({ from, cents: values }) => ({
    caption: formats.date(from, PATTERNS[step].short),
    name: formats.date(from, PATTERNS[step].long),
    values,
    total: sumOf(values, Number),
  }));
  const dearest = columns.reduce((most, column) => (column.total > most.total ? column : most));
  return (
    <TitledCard
      title={t(`insights.costBy.${step}`)}
      caption={t('insights.dearest', { when: dearest.name, amount: cents(dearest.total) })}
      onPress={() => explain({ kind: 'cost' })}
    >
      <Columns
        columns={columns}
        seriesColors={figures.costByType.map(({ type }) => TYPE_LOOKS[type].color)}
        label={columns.map(({ name, total }) => `${name} ${cents(total)}`).join(', ')}
      />
    </TitledCard>
  );
}
