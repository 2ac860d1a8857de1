import type { Measure } from '@farm/domain/costs/baselines';
import type { Savings } from '@farm/domain/costs/savings';
import { costPerKg, costPerKgWithLabour, hasCost, pooled } from '@farm/domain/costs/totals';
import { useMemo, type ReactElement } from 'react';
import { useAccount } from '@/store/store';
import { TYPE_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { Blanks } from '@/components/figures/Blanks';
import { FigureTile, Tiles, type AmountProps } from '@/components/figures/parts';
import { useWording, type Wording } from '@/i18n/figureWords';
import type { Insights } from './insights';

function savingsAmount(savings: Savings, measure: Measure, words: Wording): AmountProps {
  const { t, formats } = words;
  const { saved, missing, nextBaselineAt, withoutBaseline } = savings;
  const value = words.saved(measure, savings);
  if (missing && missing !== 'days') return { value, note: t(`insights.missing.${measure}.${missing}`) };
  if (saved === null) {
    const note = nextBaselineAt && t('insights.readyOn', { day: formats.date(nextBaselineAt, 'd MMM') });
    return { value, note: note ?? t(`insights.missing.${measure}.both`), color: 'muted' };
  }
  const count = withoutBaseline.length;
  return {
    value,
    note: count > 0 ? t('insights.withoutBaseline', { count }) : t('insights.againstBaselines'),
    color: saved < 0 ? 'danger' : saved > 0 ? 'accent-text' : 'ink',
  };
}

export function HeadlineTiles({ figures, explain }: Insights): ReactElement {
  const words = useWording();
  const { hourlyRateEur } = useAccount().profile;
  const { t } = words;
  const { totals, water, harvestedCrops } = figures;
  // A harvested crop's cost per kg reaches back before the period.
  const behind = useMemo(
    () => totals.items.concat(...harvestedCrops.map(({ items }) => items)),
    [totals, harvestedCrops],
  );
  const uncosted = harvestedCrops.filter((crop) => !hasCost(crop)).length;
  const output = pooled(harvestedCrops);
  const harvestNote = (): string => {
    if (harvestedCrops.length === 0) return t('insights.noCropHarvested');
    if (!hasCost(output)) return t('insights.noCostLogged');
    if (uncosted > 0) return t('insights.uncostedCrops', { count: uncosted });
    if (!hourlyRateEur) return t('insights.cropsHarvested', { count: harvestedCrops.length });
    return t('insights.withLabour', { amount: words.perKg(costPerKgWithLabour(output, hourlyRateEur)) });
  };
  return (
    <>
      <Tiles>
        <FigureTile
          label={t('insights.costPerKg')}
          look={TYPE_LOOKS.harvest}
          value={words.perKg(costPerKg(output))}
          note={harvestNote()}
          onPress={() => explain({ kind: 'costPerKg' })}
        />
        <FigureTile
          label={t('insights.waterUsed')}
          look={TYPE_LOOKS.watering}
          value={words.perM2.water(water.litresPerM2)}
          note={
            water.litres > 0
              ? t('insights.litresOnArea', {
                  litres: words.litres(water.litres),
                  area: words.area(water.areaM2),
                })
              : t('insights.noWatering')
          }
          onPress={() => explain({ kind: 'water' })}
        />
      </Tiles>
      {hasCost(totals) && <Blanks items={behind} field="costEur" />}
      <Tiles>
        <FigureTile
          label={t('insights.saved.cost')}
          look={{ icon: 'piggy-bank', color: colors['accent-text'] }}
          {...savingsAmount(figures.moneySaved, 'cost', words)}
          onPress={() => explain({ kind: 'saved', measure: 'cost' })}
        />
        <FigureTile
          label={t('insights.saved.water')}
          look={{ ...TYPE_LOOKS.watering, icon: 'water-check' }}
          {...savingsAmount(figures.waterSaved, 'water', words)}
          onPress={() => explain({ kind: 'saved', measure: 'water' })}
        />
      </Tiles>
    </>
  );
}
