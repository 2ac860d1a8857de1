import { cropFormSchema, LINKED_CROP_FIELDS, typedCrop } from '@farm/domain/forms/cropForm';
import { roomOn } from '@farm/domain/logbook/room';
import { CROP_STATUSES, type Crop } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { Choice } from '@/components/form/Choice';
import { DayField } from '@/components/form/DateFields';
import { Labelled } from '@/components/form/Labelled';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { NumberField, TextField } from '@/components/form/TextField';
import { SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SyncProblemBanner } from '@/components/SyncTag';
import { showToast } from '@/services/toast';
import { useDelete } from '@/hooks/useDelete';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useLogbookPart, useLogbookView, useSave } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { cropName } from '@/i18n/names';
import { newId } from '@/services/ids';
import { SpeciesField } from '@/components/form/SpeciesField';

export function CropFormScreen({ navigation, route }: ScreenProps<'CropForm'>): ReactElement {
  const { plotId, cropId = '', forEntry } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const logbook = useLogbook();
  const view = useLogbookView();
  const context = useFormContext();
  const save = useSave();
  const remove = useDelete();
  const confirm = useConfirm();
  const crop = useLogbookPart(() => logbook.find('crops', cropId));
  const plot = view.plotsById.get(plotId);
  const room = plot && roomOn(plot, view.crops, cropId);
  const form = useDraftForm({
    name: `crop:${cropId || plotId}`,
    schema: cropFormSchema(context, view, crop),
    edited: crop,
    linked: LINKED_CROP_FIELDS,
    start: () => typedCrop(crop ?? { id: newId(), plotId, areaM2: room?.freeM2 || null }, context.mark),
    isSpent: ({ id }) => !crop && Boolean(logbook.find('crops', id)),
  });

  const submit = form.handleSubmit(async (crops) => {
    const edits = crops.map((record) => ({
      resource: 'crops' as const,
      record,
      basedOn: record.id === cropId ? form.basedOn : undefined,
    }));
    if (!(await save(...edits))) return;
    form.close();
    showToast(t('crops.saved'));
    if (forEntry) navigation.popTo('EntryForm', { addedCropId: crops[0].id }, { merge: true });
    else navigation.goBack();
  });

  const deleteCrop = async (record: Crop): Promise<void> => {
    const question = {
      title: t('plots.deleteTitle', { name: cropName(record, t) }),
      message: t('crops.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm(question)) || !(await remove({ resource: 'crops', record }, t('crops.deleted'))))
      return;
    form.close();
    navigation.popToTop();
  };

  // A finished crop takes no room on its plot.
  const isFinished = form.values.status === 'finished';
  const area = (areaM2: number): string => formats.quantity(areaM2, 'm2');
  return (
    <Screen
      title={crop ? t('crops.edit') : t('crops.new', { plot: plot?.name })}
      footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <SyncProblemBanner id={crop?.id} />
      {!plot && <Labelled error={t('plots.gone')} />}
      <SpeciesField label={t('crops.species')} {...form.field('species')} />
      <TextField label={t('crops.variety')} {...form.input('variety')} />
      <Choice
        label={t('crops.status')}
        {...form.field('status')}
        options={CROP_STATUSES.map((value) => ({ value, label: t(`cropStatuses.${value}`) }))}
      />
      <DayField label={t('crops.sownOn')} {...form.field('sownOn')} clearable />
      {room && (room.freeM2 === 0 || form.values.shareEqually) && !isFinished && (
        <SwitchRow
          title={t('crops.shareEqually')}
          detail={t('crops.shareEquallyHint', {
            crops: room.neighbours.length + 1,
            area: area(room.equalShareM2),
          })}
          {...form.field('shareEqually')}
        />
      )}
      {(isFinished || !form.values.shareEqually) && (
        <NumberField
          label={t('plots.area')}
          {...form.input('areaM2')}
          suffix={t('units.m2')}
          hint={
            plot && room && !isFinished
              ? t('crops.areaHint', { free: area(room.freeM2), whole: area(plot.areaM2) })
              : undefined
          }
        />
      )}
      <NumberField
        label={t('crops.expectedYield')}
        {...form.input('expectedYieldKg')}
        suffix={t('units.kg')}
      />
      {crop && (
        <Button
          kind="danger"
          icon="trash-can-outline"
          label={t('crops.delete')}
          onPress={() => deleteCrop(crop)}
        />
      )}
    </Screen>
  );
}
