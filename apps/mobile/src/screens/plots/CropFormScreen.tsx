import { cropFormSchema, LINKED_CROP_FIELDS, typedCrop } from '@farm/domain/forms/cropForm';
import { CROP_STATUSES, type Crop } from '@farm/domain/logbook/records';
import { isPlanted } from '@farm/domain/logbook/room';
import { speciesCodes } from '@farm/domain/register/eppoCodes';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { Choice } from '@/components/form/Choice';
import { DayField } from '@/components/form/DateFields';
import { Labelled } from '@/components/form/Labelled';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { SpeciesField } from '@/components/form/SpeciesField';
import { NumberField, TextField } from '@/components/form/TextField';
import { RotationNote } from '@/components/plots/RotationNote';
import { useAreaQuestion } from '@/components/plots/useAreaQuestion';
import { Screen } from '@/components/Screen';
import { SyncProblemBanner } from '@/components/SyncTag';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useLogbookPart, useLogbookView, useSave } from '@/hooks/useLogbook';
import { localDay } from '@/i18n/formats';
import { newId } from '@/services/ids';
import { showToast } from '@/services/toast';
import { DeleteCropButton } from './DeleteCropButton';
import { GroundFields } from './GroundFields';

export function CropFormScreen({ navigation, route }: ScreenProps<'CropForm'>): ReactElement {
  const { cropId = '', forEntry } = route.params;
  const { t } = useTranslation();
  const logbook = useLogbook();
  const view = useLogbookView();
  const context = useFormContext();
  const save = useSave();
  const { settle, question } = useAreaQuestion();
  const crop = useLogbookPart(() => logbook.find('crops', cropId));
  const { plotId } = crop ?? route.params;
  const plot = view.plotsById.get(plotId);
  const form = useDraftForm({
    name: `crop:${cropId || plotId}`,
    schema: cropFormSchema(context, view, crop),
    edited: crop,
    linked: LINKED_CROP_FIELDS,
    start: () => typedCrop(crop ?? { id: newId(), plotId }, context.mark),
    isSpent: ({ id }) => !crop && Boolean(logbook.find('crops', id)),
  });

  const submit = form.handleSubmit(async (crops) => {
    const edits = (await settle({ crops }))?.crops.map((record) => ({
      resource: 'crops' as const,
      record,
      basedOn: record.id === cropId ? form.basedOn : undefined,
    }));
    if (!edits || !(await save(...edits))) return;
    form.close();
    showToast(t('crops.saved'));
    if (forEntry) navigation.popTo('EntryForm', { addedCropId: crops[0].id }, { merge: true });
    else navigation.goBack();
  });

  const { species, sownOn, status } = form.values;
  const isTreated = useMemo(
    () => view.interventions.some(({ type, cropIds }) => type === 'treatment' && cropIds.includes(cropId)),
    [cropId, view],
  );
  const changeStatus = (chosen: Crop['status']): void => {
    form.field('status').onChange(chosen);
    // A crop that is entered as already finished is of some earlier day, which only the grower knows.
    if (crop && crop.status !== 'finished')
      form.field('finishedOn').onChange(chosen === 'finished' ? localDay(context.now()) : null);
  };
  const leaveDeleted = (): void => {
    form.close();
    navigation.popToTop();
  };

  return (
    <Screen
      title={crop ? t('crops.edit') : t('crops.new', { plot: plot?.name })}
      footer={
        <Button label={t('common.save')} busy={form.formState.isSubmitting && !question} onPress={submit} />
      }
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <SyncProblemBanner id={crop?.id} />
      {!plot && <Labelled error={t('plots.gone')} />}
      <SpeciesField label={t('crops.species')} {...form.field('species')} />
      {!crop && status !== 'finished' && (
        <RotationNote plotId={plotId} species={species} on={sownOn} cropId={form.values.id} />
      )}
      <TextField label={t('crops.variety')} {...form.input('variety')} />
      <Choice
        label={t('crops.status')}
        {...form.field('status')}
        onChange={changeStatus}
        options={CROP_STATUSES.map((value) => ({ value, label: t(`cropStatuses.${value}`) }))}
      />
      <DayField
        label={t(isPlanted(species) ? 'crops.plantedOn' : 'crops.sownOn')}
        {...form.field('sownOn')}
        clearable
      />
      {status === 'finished' && (
        <DayField label={t('crops.finishedOn')} {...form.field('finishedOn')} clearable />
      )}
      {plot && (
        <GroundFields
          siting={{ plot, crops: view.crops, crop: form.values, storedM2: crop?.areaM2 }}
          areaM2={form.input('areaM2')}
          shareEqually={form.field('shareEqually')}
        />
      )}
      <NumberField
        label={t('crops.expectedYield')}
        {...form.input('expectedYieldKg')}
        suffix={t('units.kg')}
      />
      {isTreated && (
        <TextField
          label={t('register.columns.eppoCode')}
          {...form.input('eppoCode')}
          placeholder={speciesCodes(view.crops)(species)}
          hint={t('register.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {crop && <DeleteCropButton crop={crop} onDeleted={leaveDeleted} />}
      {question}
    </Screen>
  );
}
