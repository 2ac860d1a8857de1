import { speciesName } from '@farm/domain/species';
import type { LogbookView, StoredChange } from '@farm/sync';
import type { TFunction } from 'i18next';
import type { AppNavigation } from '@/navigation/routes';
import type { Formats } from '@/i18n/formats';
import { cropName } from '@/i18n/names';
import { entryPlace, entryTitle } from '@/i18n/entryWords';

function factsOf(
  change: StoredChange,
  view: LogbookView,
  t: TFunction,
  formats: Formats,
): (string | null | false | undefined)[] {
  const { resource, record } = change;
  switch (resource) {
    case 'plots':
      return [
        record.name,
        t(`plotTypes.${record.type}`),
        formats.quantity(record.areaM2, 'm2'),
        record.soilNotes,
      ];
    case 'crops':
      return [
        cropName(record, t),
        view.plotsById.get(record.plotId)?.name,
        t(`cropStatuses.${record.status}`),
        record.areaM2 !== null && formats.quantity(record.areaM2, 'm2'),
      ];
    case 'interventions':
      return [
        entryTitle(record, t, formats),
        record.costEur !== null && formats.money(record.costEur),
        entryPlace(record, view, t),
        formats.date(record.at, 'd MMM yyyy, HH:mm'),
        record.product,
        record.notes,
      ];
    case 'tasks':
      return [record.title, formats.date(record.dueOn), t(`planner.statuses.${record.status}`)];
    case 'baselines':
      return [
        speciesName(record.cropSpecies, t),
        t(`types.${record.type}`),
        record.costPerM2 !== null && `${formats.number(record.costPerM2, 4)} €/m²`,
      ];
  }
}

/** Enough of a record to recognise it. */
export function describeRecord(
  change: StoredChange,
  view: LogbookView,
  t: TFunction,
  formats: Formats,
): string {
  return factsOf(change, view, t, formats).filter(Boolean).join(' · ');
}

export function describeChange(
  change: StoredChange,
  view: LogbookView,
  t: TFunction,
  formats: Formats,
): string {
  const name = describeRecord(change, view, t, formats);
  return change.record.deleted ? t('sync.deletion', { name }) : name;
}

/** Opens the form that edits a record, for those that have one of their own. */
export function editorOf(
  { resource, record }: StoredChange,
  navigation: AppNavigation,
): (() => void) | undefined {
  if (record.deleted || resource === 'baselines') return undefined;
  if (resource === 'plots') return () => navigation.navigate('PlotEditor', { plotId: record.id });
  if (resource === 'crops')
    return () => navigation.navigate('CropForm', { plotId: record.plotId, cropId: record.id });
  if (resource === 'tasks') return () => navigation.navigate('TaskForm', { taskId: record.id });
  return () => navigation.navigate('EntryForm', { entryId: record.id });
}
