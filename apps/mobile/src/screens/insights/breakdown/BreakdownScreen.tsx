import { MONEY_FIELDS } from '@farm/domain/costs/blanks';
import { COLUMN_SETS } from '@farm/domain/insights/margins';
import { periodOf } from '@farm/domain/insights/periodChoice';
import { periodFigures, type PeriodFigures } from '@farm/domain/insights/periodFigures';
import { useMemo, type ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/store/store';
import { Blanks } from '@/components/figures/Blanks';
import { ChipStrip, IncompleteBanner } from '@/components/figures/parts';
import { useMedians } from '../useMedians';
import { useLedger } from '@/hooks/useLedger';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { useSpeciesNames } from '../useSpeciesNames';
import { useWording } from '@/i18n/figureWords';
import type { Breakdown, Context, Line } from './breakdown';
import type { Figure, FigureOf } from './figure';
import { LineRow } from './LineRow';
import * as ofCrops from './ofCrops';
import * as ofMargins from './ofMargins';
import * as ofPeriod from './ofPeriod';
import * as ofRegion from './ofRegion';
import { SumCard } from './SumCard';

/** `undefined` when what the figure was about has been deleted since. */
type Explainer<Of> = (figure: Of, context: Context) => Breakdown | undefined;

const EXPLAINERS: { [Kind in Figure['kind']]: Explainer<FigureOf<Kind>> } = {
  ...ofPeriod,
  ...ofCrops,
  ...ofMargins,
  ...ofRegion,
};

export function BreakdownScreen({ navigation, route }: ScreenProps<'Breakdown'>): ReactElement {
  const { figure, period: choice } = route.params;
  const words = useWording();
  const { view, clock } = useShownLogbook();
  const ledger = useLedger(view);
  const medians = useMedians().bySpecies;
  const nameOf = useSpeciesNames(view);
  const { hourlyRateEur } = useAccount().profile;
  const breakdown = useMemo(() => {
    const period = periodOf(choice, clock);
    let worked: PeriodFigures | undefined;
    const figures = (): PeriodFigures => (worked ??= periodFigures(ledger, period, clock));
    const periodName = words.period(choice);
    const context = {
      ledger,
      clock,
      period,
      periodName,
      figures,
      medians,
      hourlyRateEur,
      words,
      nameOf,
    };
    return (EXPLAINERS[figure.kind] as Explainer<Figure>)(figure, context);
  }, [figure, choice, ledger, clock, medians, hourlyRateEur, words, nameOf]);
  // One entry can be listed twice, as a harvest and as a cost, so lines are told apart by their place.
  const places = useMemo(() => [...(breakdown?.lines.keys() ?? [])], [breakdown]);

  const { t } = words;
  if (!breakdown) {
    return (
      <Screen title={t('tabs.Insights')}>
        <EmptyState icon="sigma" message={t('breakdown.gone')} />
      </Screen>
    );
  }
  const header = (
    <>
      {!view.complete && <IncompleteBanner />}
      {figure.kind === 'margin' && (
        <ChipStrip
          label={t('margins.show')}
          values={Object.values(COLUMN_SETS)
            .flat()
            .filter((column) => column !== 'afterLabour' || hourlyRateEur)}
          value={figure.column}
          nameOf={(column) => t(`margins.columns.${column}`)}
          onChange={(column) => navigation.setParams({ figure: { ...figure, column } })}
        />
      )}
      <SumCard {...breakdown} />
      {MONEY_FIELDS.map((field) => {
        const items = breakdown.blanks?.[field];
        return items && <Blanks key={field} items={items} field={field} />;
      })}
      {figure.kind === 'saved' && (
        <Button
          kind="secondary"
          icon="ruler"
          label={t('baselines.open')}
          onPress={() => navigation.navigate('Baselines')}
        />
      )}
    </>
  );
  return (
    <Screen title={breakdown.title} scroll={false}>
      <List
        items={places}
        keyOf={String}
        header={header}
        renderItem={(place) => <LineRow line={breakdown.lines[place] as Line} />}
      />
    </Screen>
  );
}
