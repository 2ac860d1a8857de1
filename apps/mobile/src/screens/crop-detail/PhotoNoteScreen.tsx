import { noteFormSchema, type TypedNote } from '@farm/domain/forms/noteForm';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/photos/PhotoField';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useSave } from '@/hooks/useLogbook';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { dotted } from '@/i18n/figureWords';
import { useFormats } from '@/i18n/formats';
import { cropName } from '@/i18n/names';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/services/ids';
import { photoFiles } from '@/services/photos/photoFiles';
import { showToast } from '@/services/toast';
import { useAccount } from '@/store/store';

/** A crop's photo with a few words. The camera opens with the screen. */
export function PhotoNoteScreen({ navigation, route }: ScreenProps<'PhotoNote'>): ReactElement {
  const { plotId, cropId } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const { email } = useAccount();
  const logbook = useLogbook();
  const context = useFormContext();
  const save = useSave();
  const name = `note:${cropId}`;
  const dropPhotos = (keys: string[]): void => keys.forEach((key) => void photoFiles.remove(email, key));
  const form = useDraftForm({
    name,
    schema: noteFormSchema(context),
    start: (): TypedNote => ({
      id: newId(),
      plotId,
      cropIds: [cropId],
      at: new Date(context.now()).toISOString(),
      photoKeys: [],
      notes: '',
    }),
    isSpent: ({ id }) => Boolean(logbook.find('interventions', id)),
    onDiscard: ({ photoKeys }) => dropPhotos(photoKeys),
  });
  const photos = usePhotoPicker(form, name);
  const openCamera = useEffectEvent(() => void (form.discardRestored || photos.add('camera')));
  useEffect(() => openCamera(), []);

  const choosePhotos = (keys: string[]): void => {
    dropPhotos(form.values.photoKeys.filter((key) => !keys.includes(key)));
    form.field('photoKeys').onChange(keys);
  };
  const saveNote = form.handleSubmit(async (record) => {
    if (!(await save({ resource: 'interventions', record }))) return;
    form.close();
    navigation.goBack();
    showToast(t('diary.saved'));
  });
  const submit = async (): Promise<void> => {
    if (await photos.settled()) await saveNote();
  };

  const crop = logbook.find('crops', cropId);
  return (
    <Screen
      title={t('diary.add')}
      footer={
        <Button
          label={t('common.save')}
          busy={photos.isAwaited || form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      {crop && (
        <Row
          left={<SpeciesPicture species={crop.species} />}
          title={cropName(crop, t)}
          detail={dotted(logbook.find('plots', form.values.plotId)?.name, formats.day(form.values.at))}
        />
      )}
      <PhotoField {...form.field('photoKeys')} onChange={choosePhotos} picker={photos} />
      <TextField label={t('diary.note')} placeholder={t('diary.prompt')} {...form.input('notes')} multiline />
    </Screen>
  );
}
