import type { CoverRow } from '@farm/domain/advice/checklist';
import { entryFormSchema, typedEntry } from '@farm/domain/forms/entryForm';
import type { Intervention } from '@farm/domain/logbook/records';
import { toInstant } from '@farm/domain/weather/localTime';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { NumberField, TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbookView, useSave } from '@/hooks/useLogbook';
import { useTypedForm } from '@/hooks/useTypedForm';
import { useWeatherFormats } from '@/hooks/useWeather';
import { newId } from '@/services/ids';
import { showToast } from '@/services/toast';

interface Props {
  rows: readonly CoverRow[];
  onLogged(entries: Intervention[]): void;
  onClose(): void;
}

/** One upkeep job over the ticked plots, saved as the entry form saves work on several. */
export function LogWorkSheet({ rows, onLogged, onClose }: Props): ReactElement {
  const { t, list, celsius } = useWeatherFormats();
  const context = useFormContext();
  const save = useSave();
  const [job] = useState(() => {
    const notes = t('frostChecklist.note', { low: celsius(Math.min(...rows.map(({ lowC }) => lowC))) });
    return {
      ...typedEntry(
        { id: newId(), type: 'upkeep', at: toInstant(context.now()), notes },
        false,
        context.mark,
      ),
      plotIds: rows.map(({ plot }) => plot.id),
      cropIds: rows.flatMap(({ crops }) => crops.flatMap(({ cropIds }) => cropIds)),
    };
  });
  const form = useTypedForm(entryFormSchema(context, useLogbookView()), job);

  const submit = form.handleSubmit(async (entries) => {
    if (!(await save(...entries.map((record) => ({ resource: 'interventions' as const, record }))))) return;
    onLogged(entries);
    onClose();
    showToast(t('entry.saved', { count: entries.length }));
  });

  return (
    <Sheet
      title={t('frostChecklist.logTitle')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <Text>{t('frostChecklist.logDetail', { plots: list(rows, ({ plot }) => plot.name) })}</Text>
      <NumberField
        label={t('entry.labour')}
        hint={rows.length > 1 ? t('frostChecklist.minutesHint') : undefined}
        {...form.input('labourMin')}
        inputMode="numeric"
        suffix={t('units.min')}
      />
      <TextField label={t('entry.notes')} {...form.input('notes')} multiline />
    </Sheet>
  );
}
