import { isMeasuredInTime } from '@farm/domain/forms/entryForm';
import type { Intervention } from '@farm/domain/logbook/records';
import type { Edit } from '@farm/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { ShareToFeedField } from '@/components/community/ShareToFeedField';
import { InstantField } from '@/components/form/DateFields';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TextField } from '@/components/form/TextField';
import { TypeField } from '@/components/form/TypeField';
import { PhotoField } from '@/components/photos/PhotoField';
import { Screen } from '@/components/Screen';
import { SyncProblemBanner } from '@/components/SyncTag';
import { useDelete } from '@/hooks/useDelete';
import { useLogbook, useSave } from '@/hooks/useLogbook';
import type { ScreenProps } from '@/navigation/routes';
import { shareToFeed } from '@/services/shares';
import { showToast } from '@/services/toast';
import { useAccount } from '@/store/store';
import { colors } from '@/theme/theme';
import { AmountFields, LabourField } from './AmountFields';
import { useEntryForm } from './useEntryForm';
import { WhereFields } from './WhereFields';

export function EntryFormScreen({ navigation, route: { params } }: ScreenProps<'EntryForm'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const logbook = useLogbook();
  const save = useSave();
  const remove = useDelete();
  const { form, edited, photos, choosePhotos } = useEntryForm(params);
  const view = logbook.view();

  const leave = (): void => {
    form.close();
    navigation.goBack();
  };
  const saveEntries = form.handleSubmit(async (entries) => {
    const { id, share } = form.getValues();
    const edits: Edit[] = entries.map((record) => ({
      resource: 'interventions',
      record,
      basedOn: form.basedOn,
    }));
    const task = logbook.find('tasks', params?.taskId ?? '');
    if (task) edits.push({ resource: 'tasks', record: { ...task, status: 'done', entryId: id } });
    if (!(await save(...edits))) return;
    leave();
    showToast(t('entry.saved', { count: entries.length }));
    await shareToFeed(email, entries, share);
  });
  const submit = async (): Promise<void> => {
    if (await photos.settled()) await saveEntries();
  };
  const deleteEntry = async (record: Intervention): Promise<void> => {
    if (await remove({ resource: 'interventions', record }, t('entry.deleted'))) leave();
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
      footer={
        <Button
          label={t('common.save')}
          busy={photos.isAwaited || form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <SyncProblemBanner id={edited?.id} />
      <TypeField {...form.field('type')} />
      <WhereFields form={form} view={view} added={params} />
      <AmountFields form={form} history={view.interventions} />
      <InstantField label={t('entry.when')} {...form.field('at')} />
      {!isMeasuredInTime(form.values.type) && <LabourField form={form} />}
      <PhotoField {...form.field('photoKeys')} onChange={choosePhotos} picker={photos} />
      <TextField label={t('entry.notes')} {...form.input('notes')} multiline />
      <ShareToFeedField {...form.field('share')} />
    </Screen>
  );
}
