import type { Profile } from '@farm/domain/account/profile';
import { blankPlot, LINKED_PLOT_FIELDS, plotFormSchema, typedPlot } from '@farm/domain/forms/plotForm';
import { latestPlacedPlot } from '@farm/domain/forms/plotPosition';
import type { Plot } from '@farm/domain/logbook/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { SyncProblemBanner } from '@/components/SyncTag';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useSave } from '@/hooks/useLogbook';
import { newId } from '@/services/ids';
import { BlockField } from './BlockField';
import { PlacementFields } from './PlacementFields';
import { PlotTypeField } from './PlotTypeField';
import { roughView } from './PositionField';
import { RetireButtons } from './RetireButtons';
import { useAreaQuestion } from './useAreaQuestion';

interface Props {
  title: string;
  profile: Profile;
  /** The plot being edited, as it is stored now. */
  plot?: Plot;
  onSaved(plot: Plot): void;
  /** It has been archived or deleted. */
  onGone?(): void;
  secondAction?: ReactNode;
}

export function PlotForm({ title, profile, plot, onSaved, onGone, secondAction }: Props): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const context = useFormContext();
  const save = useSave();
  const { settle, question } = useAreaQuestion();
  const [beside] = useState(() => (plot ? undefined : latestPlacedPlot(logbook.view().plots)));
  const form = useDraftForm({
    name: `plot:${plot?.id ?? 'new'}`,
    schema: plotFormSchema(context, plot),
    edited: plot,
    linked: LINKED_PLOT_FIELDS,
    start: () => (plot ? typedPlot(plot, context.mark) : blankPlot(newId(), beside)),
    isSpent: ({ id }) => !plot && Boolean(logbook.find('plots', id)),
  });

  const submit = form.handleSubmit(async (edited) => {
    const record = (await settle({ plots: [edited] }))?.plots[0];
    if (!record || !(await save({ resource: 'plots', record, basedOn: form.basedOn }))) return;
    form.close();
    onSaved(record);
  });

  return (
    <Screen
      title={title}
      footer={
        <>
          <Button label={t('common.save')} busy={form.formState.isSubmitting && !question} onPress={submit} />
          {secondAction}
        </>
      }
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <SyncProblemBanner id={plot?.id} />
      <TextField label={t('plots.name')} {...form.input('name')} />
      <PlotTypeField {...form.field('type')} />
      <PlacementFields form={form} beside={beside} start={roughView(profile)} />
      {logbook.view().plots.length > 0 && <BlockField {...form.input('block')} />}
      <TextField label={t('plots.soilNotes')} {...form.input('soilNotes')} multiline />
      {plot && onGone && (
        <RetireButtons
          name={plot.name}
          plots={[plot]}
          onArchived={onGone}
          onDeleted={() => {
            form.close();
            onGone();
          }}
        />
      )}
      {question}
    </Screen>
  );
}
