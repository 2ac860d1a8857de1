import { costPerKg, hasCost, pooled } from '@farm/domain/costs/totals';
import type { ReactElement } from 'react';
import { Meter } from '@/components/charts/Meter';
import { EmptyState } from '@/components/EmptyState';
import { TYPE_LOOKS } from '@/theme/looks';
import { FirstRows, TitledCard } from '@/components/figures/parts';
import { useWording } from '@/i18n/figureWords';
import { BarRow } from './BarRow';
import type { Insights } from './insights';

export function HarvestCard({ figures: { harvests, totals }, explain }: Insights): ReactElement {
  const words = useWording();
  const { t } = words;
  const [heaviest] = harvests;
  if (!heaviest) {
    return (
      <TitledCard title={t('insights.harvestByCrop')}>
        <EmptyState icon="basket-outline" message={t('insights.noHarvests')} />
      </TitledCard>
    );
  }
  return (
    <TitledCard
      title={t('insights.harvestByCrop')}
      caption={t('insights.harvestTotal', { amount: words.kg(totals.harvestKg) })}
    >
      <FirstRows
        items={harvests}
        render={({ planting, seasons, kg }) => (
          <BarRow
            key={planting?.id ?? 'none'}
            species={planting?.species}
            title={planting ? words.crop(planting) : t('insights.noCrop')}
            detail={planting?.plot.name}
            amount={{
              value: words.kg(kg),
              note: seasons.some(hasCost) ? words.perKg(costPerKg(pooled(seasons))) : undefined,
            }}
            onPress={() => explain({ kind: 'harvest', cropId: planting?.id })}
          >
            <Meter value={kg} max={heaviest.kg} color={TYPE_LOOKS.harvest.color} />
          </BarRow>
        )}
      />
    </TitledCard>
  );
}
