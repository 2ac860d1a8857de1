import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TypeField } from '@/components/form/TypeField';
import { Screen } from '@/components/Screen';
import { SyncProblemBanner } from '@/components/SyncTag';
import { useLogbookPart } from '@/hooks/useLogbook';
import type { ScreenProps } from '@/navigation/routes';
import { colors } from '@/theme/theme';
import { useDeleteJob } from './useDeleteJob';
import { useEntryForm, type EntryProps } from './useEntryForm';
import { useSaveWork } from './useSaveWork';
import { WhereFields } from './WhereFields';
import { WorkFields } from './WorkFields';

function SaveButton({ entry: { form, photos }, onPress }: EntryProps & { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  return <Button label={t('common.save')} busy={photos.isAwaited || isSubmitting} onPress={onPress} />;
}

export function EntryFormScreen({ navigation, route: { params } }: ScreenProps<'EntryForm'>): ReactElement {
  const { t } = useTranslation();
  const entry = useEntryForm(params);
  const { form, stored, photos } = entry;
  const leave = (): void => {
    form.close();
    navigation.goBack();
  };
  const saveWork = useSaveWork(entry, params?.taskId, leave);
  const deleteJob = useDeleteJob(leave);
  const troubledId = useLogbookPart(
    (logbook) => stored.find(({ id }) => logbook.status().pending.get(id)?.state === 'failed')?.id,
  );
  const submit = async (): Promise<void> => {
    if (await photos.settled()) await form.handleSubmit(saveWork)();
  };
  const isSeveral = stored.length > 1;

  return (
    <Screen
      title={stored[0] ? t(isSeveral ? 'entry.editJob' : 'entry.edit') : t('entry.log')}
      action={
        stored[0] && (
          <IconButton
            icon="trash-can-outline"
            color={colors.danger}
            label={t(isSeveral ? 'entry.deleteJob' : 'entry.delete')}
            onPress={() => deleteJob(stored)}
          />
        )
      }
      footer={<SaveButton entry={entry} onPress={submit} />}
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <SyncProblemBanner id={troubledId} />
      <TypeField value={entry.shown.type} onChange={entry.chooseType} />
      <WhereFields entry={entry} added={params} />
      <WorkFields entry={entry} />
    </Screen>
  );
}
