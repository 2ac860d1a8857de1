import { doubtsAbout, type Doubt } from '@farm/domain/forms/entryDoubts';
import type { LoggedWork } from '@farm/domain/forms/workForm';
import { unpricedBeforeFirstPrice } from '@farm/domain/logbook/prices';
import type { Task } from '@farm/domain/logbook/records';
import type { Edit } from '@farm/sync';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/hooks/useConfirm';
import { useLogbook, useSave } from '@/hooks/useLogbook';
import { phoneTimeZone, useFormats, type Formats } from '@/i18n/formats';
import { cropName } from '@/i18n/names';
import { shareToFeed } from '@/services/shares';
import { showToast } from '@/services/toast';
import { useAccount } from '@/store/store';
import type { EntryForm } from './useEntryForm';

function doubtWords(doubt: Doubt, t: TFunction, formats: Formats): string {
  if (doubt.kind === 'heavy')
    return t('doubts.heavy', {
      weight: formats.quantity(doubt.kg, 'kg'),
      area: formats.quantity(doubt.areaM2, 'm2'),
    });
  if (doubt.kind === 'beforeSowing')
    return t('doubts.beforeSowing', { crop: cropName(doubt.crop, t), day: formats.date(doubt.sownOn) });
  return t('doubts.waiting', {
    product: doubt.treatment.product ?? t('types.treatment'),
    treated: formats.date(doubt.treatment.at),
    clear: formats.date(doubt.clearOn),
  });
}

/** The task that the form was opened from, and any whose entry left the job, are done by the entries that remain. */
function tasksDoneBy(
  { entries, dropped }: LoggedWork,
  ownId: string,
  tasks: readonly Task[],
  taskId?: string,
): Task[] {
  const entryId = (entries.find(({ id }) => id === ownId) ?? entries[0])?.id ?? null;
  return tasks
    .filter(
      (task) =>
        task.id === taskId || (task.status === 'done' && dropped.some(({ id }) => id === task.entryId)),
    )
    .map((task) => ({ ...task, status: 'done', entryId }));
}

/** Asks about what looks like a slip, then saves the entries and all that follows from them in one write. */
export function useSaveWork(
  { form, stored }: EntryForm,
  taskId: string | undefined,
  onSaved: () => void,
): (work: LoggedWork) => Promise<void> {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { email } = useAccount();
  const logbook = useLogbook();
  const confirm = useConfirm();
  const save = useSave();

  return async (work) => {
    const { entries, dropped, crops } = work;
    const { id, share } = form.getValues();
    const view = logbook.view();
    const doubts = doubtsAbout(entries, stored, view, phoneTimeZone());
    const question = doubts[0] && {
      title: t(`doubts.${doubts[0].kind}Title`),
      message: doubts.map((doubt) => doubtWords(doubt, t, formats)).join('\n\n'),
      confirmLabel: t('doubts.saveAnyway'),
      harmless: doubts[0].kind !== 'waiting',
      cancelLabel: t('drafts.keepEditing'),
    };
    if (question && !(await confirm(question))) return;

    // The form follows one entry's versions. Where it overrules that one's, it overrules the whole job's.
    const ofOthers = form.basedOn?.lineage !== stored[0]?.lineage ? { lineage: null } : undefined;
    const edits = [
      ...crops.map((record): Edit => ({ resource: 'crops', record })),
      ...entries.map((record): Edit => ({
        resource: 'interventions',
        record,
        basedOn: record.id === id ? form.basedOn : ofOthers,
      })),
      ...dropped.map((record): Edit => ({ resource: 'interventions', record: { ...record, deleted: true } })),
      ...tasksDoneBy(work, id, view.tasks, taskId).map((record): Edit => ({ resource: 'tasks', record })),
    ];
    if (!(await save(...edits))) return;
    onSaved();

    const entryIds = unpricedBeforeFirstPrice(view, entries).map((entry) => entry.id);
    const priceThem = {
      label: t('entry.priceThem'),
      onPress: (): void => navigation.navigate('Prices', { field: 'valueEur', entryIds }),
    };
    if (entryIds.length > 0)
      showToast(t('entry.savedUnpriced', { count: entryIds.length }), { action: priceThem });
    else showToast(t('entry.saved', { count: entries.length }));
    await shareToFeed(email, entries, share);
  };
}
