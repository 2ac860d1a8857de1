import { toEuros } from '@farm/domain/costs/money';
import type { Plan } from '@farm/domain/import/plan';
import type { Summary } from '@farm/domain/import/summary';
import { INTERVENTION_TYPES } from '@farm/domain/logbook/interventionTypes';
import { speciesName } from '@farm/domain/species';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Amount, TitledCard } from '@/components/figures/parts';
import { Icon } from '@/components/Icon';
import { Row, SectionTitle } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { firstNames } from '@/i18n/plotWords';
import type { IconName } from '@/theme/icons';
import { TYPE_LOOKS } from '@/theme/looks';
import { countsOf, daysSpanned } from './importWords';

function Totals({ byType, costCents, valueCents, minutes }: Summary): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = (cents: number): ReactElement => <Amount value={formats.money(toEuros(cents))} />;
  return (
    <>
      {INTERVENTION_TYPES.map((type) => {
        const sums = byType.get(type);
        if (!sums) return null;
        const amounts = [...sums.quantities].map(([unit, quantity]) => formats.quantity(quantity, unit));
        return (
          <Row
            key={type}
            left={<Icon name={TYPE_LOOKS[type].icon} color={TYPE_LOOKS[type].color} />}
            title={t(`types.${type}`)}
            detail={t('imports.counts.interventions', { count: sums.entries })}
            right={<Amount value={amounts.join('\n')} />}
          />
        );
      })}
      {costCents !== null && (
        <Row icon="currency-eur" title={t('imports.roles.cost')} right={money(costCents)} />
      )}
      {valueCents !== null && (
        <Row icon="tag-outline" title={t('imports.roles.value')} right={money(valueCents)} />
      )}
      {minutes > 0 && (
        <Row
          icon="clock-outline"
          title={t('imports.roles.labour')}
          right={
            <Amount
              value={formats.quantity(minutes, 'min')}
              note={t('imports.summary.hours', { hours: formats.number(minutes / 60) })}
            />
          }
        />
      )}
    </>
  );
}

/** Unfolds to all its names, among which a misspelt one shows. */
function NamesRow({ names, ...row }: { names: string[]; icon: IconName; title: string }): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const [some, all] = [firstNames(names, t), names.join(', ')];
  if (isUnfolded || some === all) return <Row {...row} detail={all} />;
  return (
    <Row {...row} detail={some} right={<Icon name="chevron-down" />} onPress={() => setUnfolded(true)} />
  );
}

/** The counts and totals to hold against the sheet. */
export function Additions({ plan, summary }: { plan: Plan; summary: Summary }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { plots, crops } = plan;
  const { first, last } = summary;
  const [headline] = countsOf(plan, t);
  const why = plan.waitingRows > 0 ? 'nothingYet' : plan.alreadyThere > 0 ? 'nothingNew' : 'nothing';
  const species = [...new Set(crops.map((crop) => crop.species))];
  return (
    <>
      <SectionTitle title={t('imports.summary.title')} />
      {headline ? (
        <TitledCard title={headline} caption={first && last && daysSpanned(first, last, formats)}>
          <View>
            <Totals {...summary} />
            {plots.length > 0 && (
              <NamesRow
                icon="view-grid-outline"
                title={t('imports.summary.newPlots', { count: plots.length })}
                names={plots.map(({ name }) => name)}
              />
            )}
            {crops.length > 0 && (
              <NamesRow
                icon="sprout-outline"
                title={t('imports.summary.newCrops', { count: crops.length })}
                names={species.map((name) => speciesName(name, t))}
              />
            )}
          </View>
        </TitledCard>
      ) : (
        <Text color="muted">{t(`imports.summary.${why}`)}</Text>
      )}
      {summary.movesBaselines && (
        <Banner
          tone="caution"
          icon="scale-balance"
          title={t('imports.summary.baselines')}
          detail={t('imports.summary.baselinesDetail')}
        />
      )}
    </>
  );
}
