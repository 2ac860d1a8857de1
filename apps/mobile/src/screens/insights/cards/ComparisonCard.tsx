import { FIGURE_NAMES, MIN_GROWERS, ownFigures, type FigureName } from '@farm/domain/insights/comparison';
import { findRegion } from '@farm/domain/regions';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Meter } from '@/components/charts/Meter';
import { NotLoaded } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAccount } from '@/store/store';
import { colors } from '@/theme/theme';
import { TitledCard } from '@/components/figures/parts';
import { dotted, useWording } from '@/i18n/figureWords';
import { BarRow } from './BarRow';
import type { Insights } from './insights';
import { useSpeciesStrip } from './useSpeciesStrip';

interface PairProps {
  name: FigureName;
  own: number | null;
  median: number | null;
  onPress(): void;
}

function FigurePair({ name, own, median, onPress }: PairProps): ReactElement {
  const { t, figure } = useWording();
  const bars = [
    { label: t('insights.you'), value: own, color: colors.accent },
    ...(median === null ? [] : [{ label: t('insights.median'), value: median, color: colors['bar-label'] }]),
  ];
  return (
    <BarRow
      title={t(`insights.figures.${name}`)}
      detail={median === null ? t('insights.notEnoughGrowers') : undefined}
      onPress={onPress}
    >
      {bars.map(({ label, value, color }) => (
        <View key={label} className="flex-row items-center gap-2">
          <Text variant="caption" className="w-1/5">
            {label}
          </Text>
          <View className="flex-1">
            <Meter value={value ?? 0} max={Math.max(own ?? 0, median ?? 0)} color={color} />
          </View>
          <Text variant="label" className="w-[36%] text-right">
            {figure[name](value)}
          </Text>
        </View>
      ))}
    </BarRow>
  );
}

export function ComparisonCard({ ledger, clock, medians, explain }: Insights): ReactElement {
  const { t } = useWording();
  const { region, level } = useAccount().profile;
  const { bySpecies } = medians;
  const own = useMemo(() => ownFigures(ledger, clock), [ledger, clock]);
  const grown = useMemo(() => {
    const worth = (key: string): number => 2 * Number(bySpecies.has(key)) + Number(own.has(key));
    const keys = new Set([...ledger.plantings.values()].map((planting) => planting.species));
    return [...keys].sort((a, b) => worth(b) - worth(a));
  }, [ledger, own, bySpecies]);
  const [species, strip] = useSpeciesStrip(ledger, grown);

  function body(): ReactElement {
    if (species === undefined) return <Text color="muted">{t('insights.noCropToCompare')}</Text>;
    if (medians.data === undefined) return <NotLoaded read={medians} />;
    const theirs = bySpecies.get(species);
    if (!theirs)
      return (
        <Row
          icon="account-group-outline"
          title={t('insights.notEnoughGrowers')}
          detail={t('insights.growersNeeded', { growers: MIN_GROWERS })}
        />
      );
    return (
      <View>
        {FIGURE_NAMES.map((name) => (
          <FigurePair
            key={name}
            name={name}
            own={own.get(species)?.[name] ?? null}
            median={theirs[name]}
            onPress={() => explain({ kind: 'own', species, name })}
          />
        ))}
        <Text variant="caption" className="pt-2">
          {t(medians.failure ? 'insights.keptMedians' : 'insights.mediansNote')}
        </Text>
      </View>
    );
  }

  return (
    <TitledCard
      title={t('insights.comparison')}
      caption={dotted(findRegion(region)?.name, t(`levels.${level}`))}
    >
      {strip}
      {body()}
    </TitledCard>
  );
}
