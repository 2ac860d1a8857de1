import { coverRows, type CoverRow } from '@farm/domain/advice/checklist';
import { farmEvents, type FarmEvent } from '@farm/domain/weather/events';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useLogbookView } from '@/hooks/useLogbook';
import { useNow } from '@/hooks/useNow';
import { usePlotWeather } from '@/hooks/useWeather';
import { useOpenWarning } from '@/hooks/useWeatherPlace';
import type { ScreenProps } from '@/navigation/routes';
import { LogWorkSheet } from './LogWorkSheet';
import { NightBanner, NightChoice, UnsurePlots } from './NightSummary';
import { RowNotAtRisk, RowToCover } from './rows';
import { useTicks } from './useTicks';

/** The night's other plots, coldest first, as rows with no crop. */
function notAtRisk(night: FarmEvent | undefined, toCover: readonly CoverRow[]): CoverRow[] {
  const listed = new Set(toCover.map(({ plot }) => plot.id));
  return (night?.plots ?? []).flatMap(({ plot, peak }) =>
    listed.has(plot.id) ? [] : { plot, lowC: peak, crops: [] },
  );
}

/** Which beds to cover on one night, from the phone's own forecasts and logbook. */
export function FrostChecklistScreen({ navigation, route }: ScreenProps<'FrostChecklist'>): ReactElement {
  const date = route.params.night;
  const { t } = useTranslation();
  const now = useNow();
  const places = usePlotWeather();
  const { crops, complete } = useLogbookView();
  const ticks = useTicks(date);
  const open = useOpenWarning();
  const [isLogging, setLogging] = useState(false);

  const nights = useMemo(() => farmEvents(places, now).filter(({ kind }) => kind === 'frost'), [places, now]);
  const night = nights.find((event) => event.date === date);
  const toCover = useMemo(() => (night ? coverRows(night, crops) : []), [night, crops]);
  const covered = toCover.filter(({ plot }) => ticks.stateOf(plot.id) !== 'open');
  const toLog = covered.filter(({ plot }) => ticks.stateOf(plot.id) === 'ticked');

  const renderRow = (row: CoverRow, index: number): ReactElement => {
    const state = ticks.stateOf(row.plot.id);
    const toggle = (): void => ticks.change({ [row.plot.id]: state === 'open' ? {} : undefined });
    if (index < toCover.length) return <RowToCover row={row} state={state} onToggle={toggle} />;
    return (
      <View>
        {index === toCover.length && <SectionTitle title={t('frostChecklist.notAtRisk')} />}
        <RowNotAtRisk {...row} />
      </View>
    );
  };

  const header = (
    <>
      <NightChoice
        nights={nights}
        chosen={date}
        onChoose={(chosen) => navigation.setParams({ night: chosen })}
      />
      {night && <NightBanner night={night} now={now} />}
      <UnsurePlots places={places} night={night} now={now} />
      {!complete && (
        <Banner tone="neutral" icon="cloud-download-outline" title={t('frostChecklist.incomplete')} />
      )}
      {night && complete && toCover.length === 0 && (
        <Banner
          tone="neutral"
          icon="sprout-outline"
          title={t('frostChecklist.harmless')}
          detail={t('frostChecklist.harmlessDetail')}
        />
      )}
      {toCover.length > 0 && (
        <SectionTitle
          title={t('frostChecklist.toCover')}
          aside={t('frostChecklist.progress', { done: covered.length, total: toCover.length })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('frostChecklist.title')}
      scroll={false}
      footer={
        toLog.length > 0 && (
          <Button label={t('frostChecklist.log', { count: toLog.length })} onPress={() => setLogging(true)} />
        )
      }
    >
      <List
        items={[...toCover, ...notAtRisk(night, toCover)]}
        keyOf={({ plot }) => plot.id}
        renderItem={renderRow}
        header={header}
        empty={
          <EmptyState icon="weather-night" message={t('frostChecklist.over')}>
            <Button kind="secondary" label={t('frostChecklist.seeWeather')} onPress={() => open({})} />
          </EmptyState>
        }
      />
      {isLogging && toLog.length > 0 && (
        <LogWorkSheet
          rows={toLog}
          onLogged={(entries) =>
            ticks.change(Object.fromEntries(entries.map(({ id, plotId }) => [plotId, { entryId: id }])))
          }
          onClose={() => setLogging(false)}
        />
      )}
    </Screen>
  );
}
