import { comparedCrops, rankedPractices } from '@farm/domain/costs/practices';
import { useMemo, type ReactElement } from 'react';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TYPE_LOOKS } from '@/theme/looks';
import { Amount, FirstRows, TitledCard } from '@/components/figures/parts';
import { dotted, useWording } from '@/i18n/figureWords';
import type { Insights } from './insights';
import { useSpeciesStrip } from './useSpeciesStrip';

export function PracticesCard({ ledger, explain }: Insights): ReactElement {
  const words = useWording();
  const { t } = words;
  const ranked = useMemo(() => rankedPractices(ledger), [ledger]);
  const [species, strip] = useSpeciesStrip(ledger, [...ranked.keys()]);
  if (species === undefined) {
    return (
      <TitledCard title={t('insights.practices')}>
        <Text color="muted">
          {t(comparedCrops(ledger).size > 0 ? 'insights.grownAlike' : 'insights.noPractices')}
        </Text>
      </TitledCard>
    );
  }
  const practices = ranked.get(species) ?? [];
  return (
    <TitledCard title={t('insights.practices')} caption={t('insights.practicesCaption')}>
      {strip}
      <FirstRows
        key={species}
        items={practices}
        render={({ type, product, costPerKg, costPerKgWithout, crops }, rank) => (
          <Row
            key={rank}
            left={<IconDisc look={TYPE_LOOKS[type]} size={36} />}
            title={product ?? t(`types.${type}`)}
            detail={dotted(product && t(`types.${type}`), t('insights.crops', { count: crops.length }))}
            right={
              <Amount
                value={words.perKg(costPerKg)}
                note={
                  costPerKgWithout === null
                    ? undefined
                    : t('insights.without', { amount: words.perKg(costPerKgWithout) })
                }
                color={
                  costPerKg !== null && costPerKg < (costPerKgWithout ?? Infinity) ? 'accent-text' : 'ink'
                }
              />
            }
            onPress={() => explain({ kind: 'practice', species, type, product })}
          />
        )}
      />
    </TitledCard>
  );
}
