import { filterJournal, isFiltering, type JournalFilter } from '@farm/domain/logbook/journal';
import type { Intervention } from '@farm/domain/logbook/records';
import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddButton, Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { RecentlyDeletedRow } from '@/components/sync/RecentlyDeletedRow';
import { Text } from '@/components/Text';
import { useLogbook, useLogbookPart, useLogbookView } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { PlotWarnings } from '@/components/weather/PlotWarnings';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { EntryCard } from './EntryCard';
import { HomeHeader } from './HomeHeader';
import { JournalFilters } from './JournalFilters';
import { JournalNotices } from './JournalNotices';

const NO_FILTER: JournalFilter = { search: '' };

function NoEntries({ complete }: { complete: boolean }): ReactElement {
  const { t } = useTranslation();
  const syncing = useLogbookPart((logbook) => logbook.status().activity === 'syncing');
  if (complete) return <EmptyState message={t('journal.empty')} />;
  return syncing ? (
    <ListSkeleton />
  ) : (
    <EmptyState icon="cloud-download-outline" message={t('journal.notPulled')} />
  );
}

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const view = useLogbookView();
  const [typedFilter, setFilter] = useState(NO_FILTER);
  const filter = useDeferredValue(typedFilter);
  const found = useMemo(
    () => (isFiltering(filter) ? filterJournal(view, filter, t) : undefined),
    [view, filter, t],
  );
  const entries = found?.entries ?? view.interventions;

  const renderEntry = (entry: Intervention, index: number): ReactElement => {
    const above = entries[index - 1];
    return (
      <View className="gap-2">
        {!(above && isSameDay(above.at, entry.at)) && <SectionTitle title={formats.day(entry.at)} />}
        <EntryCard entry={entry} />
      </View>
    );
  };

  const header = (
    <>
      <PlotWarnings />
      <JournalNotices />
      {view.interventions.length > 0 && <JournalFilters filter={typedFilter} onChange={setFilter} />}
      {found && (
        <View className="-my-2 flex-row items-center justify-between">
          <View className="shrink">
            <Text variant="heading">
              {t('journal.found', { count: found.entries.length, cost: formats.money(found.costEur) })}
            </Text>
            {!view.complete && <Text variant="caption">{t('journal.stillLoading')}</Text>}
          </View>
          <Button kind="link" label={t('journal.clear')} onPress={() => setFilter(NO_FILTER)} />
        </View>
      )}
    </>
  );

  return (
    <Screen header={<HomeHeader />} scroll={false} offline={{ detail: t('journal.offline') }}>
      <List
        items={entries}
        keyOf={(entry) => entry.id}
        renderItem={renderEntry}
        header={header}
        empty={
          found ? (
            <EmptyState icon="magnify" message={t('journal.noMatch')} />
          ) : (
            <NoEntries complete={view.complete} />
          )
        }
        footer={<RecentlyDeletedRow />}
        onRefresh={() => logbook.sync()}
      />
      <AddButton label={t('entry.log')} onPress={() => navigation.navigate('EntryForm')} />
    </Screen>
  );
}
