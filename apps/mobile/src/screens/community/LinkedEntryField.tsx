import { groupJobs, wholeOf } from '@farm/domain/logbook/jobs';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/form/Labelled';
import { PickerField } from '@/components/form/PickerField';
import { useLogbookView, useSyncStatus } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { TYPE_LOOKS } from '@/theme/looks';
import { entryPlace, entryTitle } from '@/i18n/entryWords';

const LATEST_ENTRIES = 200;

/** Offers the latest entries that the server has, a job as one. */
export function LinkedEntryField({
  value,
  onChange,
  error,
}: Omit<FieldProps<string | null>, 'label'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const view = useLogbookView();
  const { pending } = useSyncStatus();
  const options = useMemo(
    () =>
      groupJobs(view.interventions)
        .slice(0, LATEST_ENTRIES)
        .filter((job) => !job.some(({ id }) => pending.has(id)))
        .map(wholeOf)
        .map((entry) => ({
          value: entry.id,
          label: entryTitle(entry, t, formats),
          detail: `${formats.day(entry.at)} · ${entryPlace(entry, view, t)}`,
          icon: TYPE_LOOKS[entry.type].icon,
        })),
    [view, pending, t, formats],
  );
  return (
    <PickerField
      label={t('feed.linkedEntry')}
      hint={t('feed.linkedEntryHint')}
      error={error}
      value={value ?? ''}
      onChange={(id) => onChange(id || null)}
      options={[{ value: '', label: t('feed.noEntry') }, ...options]}
    />
  );
}
