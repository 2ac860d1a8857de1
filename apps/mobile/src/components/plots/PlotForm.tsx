import type { Profile } from '@farm/domain/account/profile';
import type { Coordinates } from '@farm/domain/coordinates';
import { blankPlot, plotFormSchema, typedPlot } from '@farm/domain/forms/plotForm';
import { PLOT_TYPES, type Plot } from '@farm/domain/logbook/records';
import { findRegion } from '@farm/domain/regions';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { Choice } from '@/components/form/Choice';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { SyncProblemBanner } from '@/components/SyncTag';
import { useDelete } from '@/hooks/useDelete';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useSave } from '@/hooks/useLogbook';
import { newId } from '@/services/ids';
import { PLOT_LOOKS } from '@/theme/looks';
import { PlacementFields } from './PlacementFields';

interface Props {
  title: string;
  profile: Profile;
  plot?: Plot;
  onSaved(plot: Plot): void;
  onDeleted?(): void;
  secondAction?: ReactNode;
}

function likelyPlace(
  nearest: Plot | undefined,
  { lat, lon, region }: Profile,
): { at: Coordinates; spanM: number } {
  if (nearest) return { at: { lat: nearest.centerLat, lon: nearest.centerLon }, spanM: 100 };
  if (lat !== null && lon !== null) return { at: { lat, lon }, spanM: 2000 };
  return { at: findRegion(region) ?? { lat: 0, lon: 0 }, spanM: 100_000 };
}

export function PlotForm({ title, profile, plot, onSaved, onDeleted, secondAction }: Props): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const context = useFormContext();
  const save = useSave();
  const remove = useDelete();
  const confirm = useConfirm();
  const place = likelyPlace(plot ?? logbook.view().plots[0], profile);
  const form = useDraftForm({
    name: `plot:${plot?.id ?? 'new'}`,
    schema: plotFormSchema(context),
    start: () => (plot ? typedPlot(plot, context.mark) : blankPlot(newId(), place.at)),
    isSpent: ({ id }) => !plot && Boolean(logbook.find('plots', id)),
  });

  const submit = form.handleSubmit(async (record) => {
    if (!(await save({ resource: 'plots', record, basedOn: plot }))) return;
    form.close();
    onSaved(record);
  });

  const deletePlot = async (record: Plot): Promise<void> => {
    const question = {
      title: t('plots.deleteTitle', { name: record.name }),
      message: t('plots.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm(question)) || !(await remove({ resource: 'plots', record }, t('plots.deleted'))))
      return;
    form.close();
    onDeleted?.();
  };

  return (
    <Screen
      title={title}
      footer={
        <>
          <Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />
          {secondAction}
        </>
      }
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <SyncProblemBanner id={plot?.id} />
      <TextField label={t('plots.name')} {...form.input('name')} />
      <Choice
        label={t('plots.type')}
        {...form.field('type')}
        options={PLOT_TYPES.map((value) => ({
          value,
          label: t(`plotTypes.${value}`),
          icon: PLOT_LOOKS[value].icon,
        }))}
      />
      <PlacementFields form={form} spanM={place.spanM} />
      <TextField label={t('plots.soilNotes')} {...form.input('soilNotes')} multiline />
      {plot && (
        <Button
          kind="danger"
          icon="trash-can-outline"
          label={t('plots.delete')}
          onPress={() => deletePlot(plot)}
        />
      )}
    </Screen>
  );
}
