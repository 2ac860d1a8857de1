import { entryFormSchema, entryIdOn, unitsFor } from '@farm/domain/forms/entryForm';
import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import type { Intervention } from '@farm/domain/logbook/records';
import type { Edit } from '@farm/sync';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/components/Button';
import { InstantField } from '@/components/form/DateFields';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { NumberField, TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/photos/PhotoField';
import { Screen } from '@/components/Screen';
import { SyncProblemBanner } from '@/components/SyncTag';
import { showToast } from '@/services/toast';
import { useDelete } from '@/hooks/useDelete';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useLogbookPart, useSave } from '@/hooks/useLogbook';
import { photoFiles } from '@/services/photos/photoFiles';
import { shareToFeed } from '@/services/shares';
import { useAccount } from '@/store/store';
import { colors } from '@/theme/theme';
import { ShareToFeedField } from '@/components/community/ShareToFeedField';
import { AmountFields } from './AmountFields';
import { startEntry } from './startEntry';
import { TypeField } from '@/components/form/TypeField';
import { WhereFields } from './WhereFields';

export function EntryFormScreen({ navigation, route }: ScreenProps<'EntryForm'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const logbook = useLogbook();
  // The form follows plots and crops alone, so that its own save does not draw it again on the way out.
  const plots = useLogbookPart(() => logbook.view().plots);
  useLogbookPart(() => logbook.view().crops);
  const view = logbook.view();
  const context = useFormContext();
  const save = useSave();
  const remove = useDelete();
  const [{ draftName, typed, edited, task }] = useState(() =>
    startEntry(route.params, logbook, context.mark),
  );

  const dropUnsavedPhotos = (keys: string[]): void => {
    const stored = form.values.plotIds.flatMap(
      (id) => logbook.find('interventions', entryIdOn(id, form.values))?.photoKeys ?? [],
    );
    for (const key of keys)
      if (![...typed.photoKeys, ...stored].includes(key)) void photoFiles.remove(email, key);
  };
  const schema = entryFormSchema(context, view, edited);
  const form = useDraftForm({
    name: draftName,
    schema,
    start: () => typed,
    isSpent: (draft) =>
      !draft.keepsId &&
      draft.plotIds.length > 0 &&
      draft.plotIds.every((id) => logbook.find('interventions', entryIdOn(id, draft))),
    onDiscard: ({ photoKeys }): void => dropUnsavedPhotos(photoKeys),
  });
  // On a new phone the form can open before the plots have arrived.
  const suggestPlot = useEffectEvent(() => {
    if (form.values.plotIds.length > 0) return;
    const { plotIds, cropIds } = startEntry(route.params, logbook, context.mark).typed;
    form.suggest({ plotIds, cropIds });
  });
  const hasPlots = plots.length > 0;
  useEffect(() => void (hasPlots && suggestPlot()), [hasPlots]);

  const leave = (): void => {
    form.close();
    navigation.goBack();
  };

  const saveEntries = async (entries: Intervention[]): Promise<void> => {
    const edits: Edit[] = entries.map((record) => ({
      resource: 'interventions',
      record,
      basedOn: form.values.keepsId ? record : undefined,
    }));
    const current = task && logbook.find('tasks', task.id);
    if (current) edits.push({ resource: 'tasks', record: { ...current, status: 'done' } });
    if (!(await save(...edits))) return;
    leave();
    showToast(t('entry.saved', { count: entries.length }));
    await shareToFeed(email, entries, form.values.share);
  };
  // `handleSubmit` draws every field again, which only a form with errors needs.
  const checkAndSave = (): Promise<void> => {
    const { data } = schema.safeParse(form.getValues());
    return data ? saveEntries(data) : form.handleSubmit(saveEntries)();
  };
  // A save is over before a spinner could be seen, and drawing one would delay it. A second tap is ignored.
  const saving = useRef<Promise<void>>(undefined);
  const submit = (): void => {
    saving.current ??= checkAndSave().finally(() => (saving.current = undefined));
  };

  const deleteEntry = async (record: Intervention): Promise<void> => {
    if (await remove({ resource: 'interventions', record }, t('entry.deleted'))) leave();
  };
  const chooseType = (type: InterventionType): void => {
    if (!unitsFor(type).includes(form.values.unit)) form.field('unit').onChange(unitsFor(type)[0]);
    form.field('type').onChange(type);
  };
  const choosePhotos = (keys: string[]): void => {
    dropUnsavedPhotos(form.values.photoKeys.filter((key) => !keys.includes(key)));
    form.field('photoKeys').onChange(keys);
  };

  return (
    <Screen
      title={t(edited ? 'entry.edit' : 'entry.log')}
      action={
        edited && (
          <IconButton
            icon="trash-can-outline"
            color={colors.danger}
            label={t('entry.delete')}
            onPress={() => deleteEntry(edited)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <SyncProblemBanner id={edited?.id} />
      <TypeField value={form.values.type} onChange={chooseType} />
      <WhereFields form={form} view={view} added={route.params} />
      <AmountFields form={form} history={view.interventions} />
      <InstantField label={t('entry.when')} {...form.field('at')} />
      <NumberField
        label={t('entry.labour')}
        {...form.input('labourMin')}
        inputMode="numeric"
        suffix={t('units.min')}
      />
      <PhotoField {...form.field('photoKeys')} onChange={choosePhotos} />
      <TextField label={t('entry.notes')} {...form.input('notes')} multiline />
      <ShareToFeedField {...form.field('share')} />
    </Screen>
  );
}
