import { LINKED_TASK_FIELDS, taskFormSchema, typedTask } from '@farm/domain/forms/taskForm';
import { blocksOf, isInUse } from '@farm/domain/logbook/blocks';
import type { Task } from '@farm/domain/logbook/records';
import { statusOf } from '@farm/domain/logbook/taskEntries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/components/Button';
import { DayField } from '@/components/form/DateFields';
import { PickerField } from '@/components/form/PickerField';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { NumberField, TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { SyncProblemBanner } from '@/components/SyncTag';
import { showToast } from '@/services/toast';
import { useDelete } from '@/hooks/useDelete';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useLogbookPart, useLogbookView, useSave } from '@/hooks/useLogbook';
import { localDay } from '@/i18n/formats';
import { cropName } from '@/i18n/names';
import { TypeField } from '@/components/form/TypeField';
import { newId } from '@/services/ids';
import { entryStates } from '@/services/taskEntries';
import { colors } from '@/theme/theme';

export function TaskFormScreen({ navigation, route: { params } }: ScreenProps<'TaskForm'>): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const view = useLogbookView();
  const context = useFormContext();
  const save = useSave();
  const remove = useDelete();
  const task = useLogbookPart(() => logbook.find('tasks', params.taskId ?? ''));
  const form = useDraftForm({
    name: `task:${task?.id ?? 'new'}`,
    schema: taskFormSchema(context, task),
    edited: task,
    linked: LINKED_TASK_FIELDS,
    start: () => typedTask(task ?? { id: newId(), dueOn: params.dueOn ?? localDay(context.now()) }),
    isSpent: ({ id }) => !task && Boolean(logbook.find('tasks', id)),
  });
  const { plotId, cropId } = form.values;
  const isOpen = task && statusOf(task, entryStates(logbook)) === 'open';
  const plots = blocksOf(view.plots.filter((plot) => isInUse(plot) || plot.id === plotId)).flatMap(
    (block) => block.plots,
  );
  const crops = view.crops.filter(
    (crop) => crop.plotId === plotId && (crop.status !== 'finished' || crop.id === cropId),
  );
  const leave = (): void => {
    form.close();
    navigation.goBack();
  };

  const submitAs = (status?: Task['status']): (() => Promise<void>) =>
    form.handleSubmit(async (read) => {
      const record = { ...read, status: status ?? read.status };
      if (!(await save({ resource: 'tasks', record, basedOn: form.basedOn }))) return;
      leave();
      showToast(t('planner.saved'));
    });
  const deleteTask = async (record: Task): Promise<void> => {
    if (await remove({ resource: 'tasks', record }, t('planner.deleted'))) leave();
  };
  const choosePlot = (id: string): void => {
    if (id !== plotId) form.field('cropId').onChange(null);
    form.field('plotId').onChange(id || null);
  };

  return (
    <Screen
      title={t(task ? 'planner.edit' : 'planner.new')}
      action={
        task && (
          <IconButton
            icon="trash-can-outline"
            color={colors.danger}
            label={t('planner.delete')}
            onPress={() => deleteTask(task)}
          />
        )
      }
      footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submitAs()} />}
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <SyncProblemBanner id={task?.id} />
      <TextField label={t('planner.taskTitle')} {...form.input('title')} />
      <TypeField {...form.field('type')} />
      <DayField label={t('planner.dueOn')} {...form.field('dueOn')} />
      <NumberField
        label={t('planner.plannedMin')}
        {...form.input('plannedMin')}
        inputMode="numeric"
        suffix={t('units.min')}
      />
      <PickerField
        label={t('entry.plot')}
        value={plotId ?? ''}
        onChange={choosePlot}
        options={[
          { value: '', label: t('planner.noPlot') },
          ...plots.map(({ id, name, block }) => ({ value: id, label: name, detail: block ?? undefined })),
        ]}
      />
      {crops.length > 0 && (
        <PickerField
          label={t('planner.crop')}
          value={cropId ?? ''}
          onChange={(id) => form.field('cropId').onChange(id || null)}
          options={[
            { value: '', label: t('planner.noCrop') },
            ...crops.map((crop) => ({ value: crop.id, label: cropName(crop, t) })),
          ]}
        />
      )}
      {task && (
        <Button
          kind="secondary"
          label={t(isOpen ? 'planner.skip' : 'planner.reopen')}
          onPress={submitAs(isOpen ? 'skipped' : 'open')}
        />
      )}
    </Screen>
  );
}
