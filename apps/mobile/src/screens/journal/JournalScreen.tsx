import { filterJournal, isFiltering, withoutDeleted, type JournalFilter } from '@farm/domain/logbook/journal';
import { journalRows, type JournalRow } from '@farm/domain/logbook/journalRows';
import { useNavigation } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddButton, Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { DiaryViewer } from '@/components/photos/DiaryViewer';
import { Screen } from '@/components/Screen';
import { RecentlyDeletedRow } from '@/components/sync/RecentlyDeletedRow';
import { Text } from '@/components/Text';
import { useLogbook, useLogbookPart, useLogbookView } from '@/hooks/useLogbook';
import { dotted } from '@/i18n/figureWords';
import { useFormats } from '@/i18n/formats';
import { PlotWarnings } from '@/components/weather/PlotWarnings';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';
import { JournalFilters } from './JournalFilters';
import { JournalNotices } from './JournalNotices';

const NO_FILTER: JournalFilter = { search: '' };
const FIRST_ROWS = 40;

const dayStart = (at: string): string => startOfDay(at).toISOString();

function NoEntries({ complete }: { complete: boolean }): ReactElement {
  const { t } = useTranslation();
  const syncing = useLogbookPart((logbook) => logbook.status().activity === 'syncing');
  if (complete)
    return (
      <>
        <EmptyState message={t('journal.empty')} />
        <FirstSteps />
      </>
    );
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
  const [isSearching, setSearching] = useState(false);
  const [least, setLeast] = useState(FIRST_ROWS);
  const [openedPhoto, openPhoto] = useState<string>();
  const liveFilter = withoutDeleted(typedFilter, view.plotsById, view.cropsById);
  if (liveFilter !== typedFilter) setFilter(liveFilter);
  const filter = useDeferredValue(typedFilter);
  const found = useMemo(
    () => (isFiltering(filter) ? filterJournal(view, filter, t) : undefined),
    [view, filter, t],
  );
  const entries = found?.entries ?? view.interventions;
  const rows = useMemo(
    () => journalRows(entries, { least, dayStart, counted: found?.counted }),
    [entries, least, found],
  );

  const toggleSearch = (): void => {
    setSearching(!isSearching);
    setFilter(NO_FILTER);
  };
  const renderRow = ({ job, day }: JournalRow): ReactElement => (
    <View className="gap-2">
      {day && <DayHeading at={job[0].at} {...day} />}
      <EntryCard job={job} isFiltered={Boolean(found)} onOpenPhoto={openPhoto} />
    </View>
  );

  const header = (
    <>
      {/* First, so that a forecast which arrives late moves none of their buttons. */}
      <JournalNotices />
      {isSearching ? <JournalFilters filter={typedFilter} onChange={setFilter} /> : <PlotWarnings />}
      {found && (
        <View className="-my-2 flex-row items-center justify-between">
          <View className="shrink">
            <Text variant="heading">
              {dotted(
                t('journal.found', { count: found.count }),
                found.costEur > 0 && formats.money(found.costEur),
              )}
            </Text>
            {!view.complete && <Text variant="caption">{t('journal.stillLoading')}</Text>}
          </View>
          <Button kind="link" label={t('journal.clear')} onPress={() => setFilter(NO_FILTER)} />
        </View>
      )}
    </>
  );

  const search = (isSearching || view.interventions.length > 0) && (
    <IconButton
      icon={isSearching ? 'close' : 'magnify'}
      label={t(isSearching ? 'journal.closeSearch' : 'journal.openSearch')}
      onPress={toggleSearch}
    />
  );

  return (
    <Screen
      header={<HomeHeader action={search} />}
      floating={<AddButton label={t('entry.log')} onPress={() => navigation.navigate('EntryForm')} />}
      scroll={false}
      offline={{ detail: t('journal.offline') }}
    >
      <List
        // A new list starts at its top, where the search unfolds.
        key={String(isSearching)}
        items={rows}
        keyOf={({ job }) => job[0].id}
        renderItem={renderRow}
        onEnd={() => setLeast(Math.max(least, 2 * rows.length))}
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
      {openedPhoto && (
        <DiaryViewer entries={entries} photoKey={openedPhoto} onClose={() => openPhoto(undefined)} />
      )}
    </Screen>
  );
}
