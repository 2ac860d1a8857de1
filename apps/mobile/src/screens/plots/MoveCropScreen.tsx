import { moveFormSchema, type Move, type TypedMove } from '@farm/domain/forms/moveForm';
import type { Crop } from '@farm/domain/logbook/records';
import type { Edit } from '@farm/sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DayField } from '@/components/form/DateFields';
import { Labelled, PillButton } from '@/components/form/Labelled';
import { PlotChooser } from '@/components/plots/PlotChooser';
import { RotationNote } from '@/components/plots/RotationNote';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbookPart, useLogbookView, useSave } from '@/hooks/useLogbook';
import { localDay } from '@/i18n/formats';
import { cropName } from '@/i18n/names';
import { showToast } from '@/services/toast';
import { GroundFields } from './GroundFields';

const editsOf = ({ crops, tasks }: Move): Edit[] => [
  ...crops.map((record) => ({ resource: 'crops' as const, record })),
  ...tasks.map((record) => ({ resource: 'tasks' as const, record })),
];

function MoveForm({ crop, onMoved }: { crop: Crop; onMoved(): void }): ReactElement {
  const { t } = useTranslation();
  const view = useLogbookView();
  const context = useFormContext();
  const save = useSave();
  const [isChoosing, setChoosing] = useState(false);
  const form = useDraftForm({
    name: `move:${crop.id}`,
    schema: moveFormSchema(context, view, crop),
    start: (): TypedMove => ({ plotId: '', on: localDay(context.now()), areaM2: '', shareEqually: false }),
    isSpent: ({ plotId }) => plotId === crop.plotId,
  });
  const target = form.field('plotId');
  const plot = view.plotsById.get(target.value);

  const submit = form.handleSubmit(async (move) => {
    const edits = editsOf(move);
    const isEdited = ({ id }: { id: string }): boolean => edits.some(({ record }) => record.id === id);
    const before = editsOf({ crops: view.crops.filter(isEdited), tasks: view.tasks.filter(isEdited) });
    if (!(await save(...edits))) return;
    form.close();
    showToast(t('move.done', { plot: plot?.name }), {
      action: { label: t('common.undo'), onPress: () => void save(...before) },
    });
    onMoved();
  });

  return (
    <Screen
      title={t('move.title')}
      footer={<Button label={t('move.confirm')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <Row
        left={<SpeciesPicture species={crop.species} size={56} />}
        title={cropName(crop, t)}
        detail={t('move.from', { plot: view.plotsById.get(crop.plotId)?.name })}
      />
      <Labelled label={t('move.to')} error={target.error}>
        <PillButton
          label={t('move.to')}
          text={plot?.name}
          placeholder={t('common.choose')}
          icon="chevron-down"
          error={target.error}
          onPress={() => setChoosing(true)}
        />
      </Labelled>
      {plot && <RotationNote plotId={plot.id} species={crop.species} on={form.values.on} cropId={crop.id} />}
      <DayField label={t('move.on')} {...form.field('on')} />
      {plot && (
        <GroundFields
          siting={{ plot, crops: view.crops, crop }}
          areaM2={form.input('areaM2')}
          shareEqually={form.field('shareEqually')}
        />
      )}
      {isChoosing && (
        <PlotChooser
          title={t('move.to')}
          selected={[target.value]}
          except={crop.plotId}
          onChange={([plotId = '']) => target.onChange(plotId)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

export function MoveCropScreen({ navigation, route }: ScreenProps<'MoveCrop'>): ReactElement {
  const { t } = useTranslation();
  const crop = useLogbookPart((logbook) => logbook.view().cropsById.get(route.params.cropId));
  if (crop) return <MoveForm crop={crop} onMoved={navigation.goBack} />;
  return (
    <Screen title={t('move.title')}>
      <EmptyState icon="sprout-outline" message={t('cropDetail.gone')} />
    </Screen>
  );
}
