import type { Profile } from '@farm/domain/account/profile';
import { blankPlot, LINKED_PLOT_FIELDS, plotFormSchema, typedPlot } from '@farm/domain/forms/plotForm';
import { latestPlacedPlot } from '@farm/domain/forms/plotPosition';
import { PLOT_TYPES, type Plot } from '@farm/domain/logbook/records';
import { useState, type ReactElement, type ReactNode } from 'react';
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
import { roughView } from './PositionField';

interface Props {
  title: string;
  profile: Profile;
  /** The plot being edited, as it is stored now. */
  plot?: Plot;
  onSaved(plot: Plot): void;
  onDeleted?(): void;
  secondAction?: ReactNode;
}

export function PlotForm({ title, profile, plot, onSaved, onDeleted, secondAction }: Props): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const context = useFormContext();
  const save = useSave();
  const remove = useDelete();
  const confirm = useConfirm();
  const [beside] = useState(() => (plot ? undefined : latestPlacedPlot(logbook.view().plots)));
  const form = useDraftForm({
    name: `plot:${plot?.id ?? 'new'}`,
    schema: plotFormSchema(context, plot),
    edited: plot,
    linked: LINKED_PLOT_FIELDS,
    start: () => (plot ? typedPlot(plot, context.mark) : blankPlot(newId(), beside)),
    isSpent: ({ id }) => !plot && Boolean(logbook.find('plots', id)),
  });

  const submit = form.handleSubmit(async (record) => {
    if (!(await save({ resource: 'plots', record, basedOn: form.basedOn }))) return;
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
      <PlacementFields form={form} beside={beside} start={roughView(profile)} />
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
