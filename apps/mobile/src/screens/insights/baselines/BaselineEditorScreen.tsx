import { baselineFormSchema, type TypedBaseline } from '@farm/domain/forms/baselineForm';
import { manualBaselines, MEASURES, type Measure } from '@farm/domain/costs/baselines';
import { writeNumber } from '@farm/domain/input/typedNumber';
import { INTERVENTION_TYPES } from '@farm/domain/logbook/interventionTypes';
import type { Baseline } from '@farm/domain/logbook/records';
import { findSpecies, speciesKey } from '@farm/domain/species';
import type { Edit } from '@farm/sync';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { Choice } from '@/components/form/Choice';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { NumberField } from '@/components/form/TextField';
import { SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { now } from '@/config/clock';
import { showToast } from '@/services/toast';
import { useDelete } from '@/hooks/useDelete';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSave } from '@/hooks/useLogbook';
import { newId } from '@/services/ids';
import { TYPE_LOOKS } from '@/theme/looks';
import { SpeciesField } from '@/components/form/SpeciesField';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { useSpeciesNames } from '../useSpeciesNames';
import { dotted, useWording } from '@/i18n/figureWords';
import { MeasuredCard } from './MeasuredCard';

const deletion = (baseline: Baseline): Edit => ({
  resource: 'baselines',
  record: { ...baseline, deleted: true },
});

export function BaselineEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'BaselineEditor'>): ReactElement {
  const { t, formats } = useWording();
  const { view } = useShownLogbook();
  const nameOf = useSpeciesNames(view);
  const save = useSave();
  const deleteWithUndo = useDelete();
  const storedAs = (key: string): string => (findSpecies(key) ? key : nameOf(key));
  const edited = params && manualBaselines(view.baselines, params)[0];

  const form = useDraftForm({
    name: `baseline ${params?.species} ${params?.type}`,
    schema: baselineFormSchema(formats.decimalMark),
    edited,
    start: (): TypedBaseline => ({
      cropSpecies: params ? storedAs(params.species) : '',
      type: params?.type ?? 'watering',
      costPerM2: writeNumber(edited?.costPerM2, formats.decimalMark),
      waterLPerM2: writeNumber(edited?.waterLPerM2, formats.decimalMark),
    }),
  });
  const pair = { species: speciesKey(form.values.cropSpecies), type: form.values.type };
  const [manual, ...duplicates] = manualBaselines(view.baselines, pair);
  const measures: Measure[] = pair.type === 'watering' ? ['cost', 'water'] : ['cost'];

  const leave = (): void => {
    form.close();
    navigation.goBack();
  };
  const submit = form.handleSubmit(async (fields) => {
    const record = {
      ...manual,
      ...fields,
      id: manual?.id ?? newId(),
      source: 'manual' as const,
      setAt: new Date(now()).toISOString(),
    };
    // A new baseline replaces one for the same pair without having shown its figures.
    const basedOn = form.basedOn ?? (manual && { lineage: null });
    if (!(await save({ resource: 'baselines', record, basedOn }, ...duplicates.map(deletion)))) return;
    showToast(t('common.saved'));
    leave();
  });
  const remove = async (record: Baseline): Promise<void> => {
    if (duplicates.length > 0 && !(await save(...duplicates.map(deletion)))) return;
    if (await deleteWithUndo({ resource: 'baselines', record }, t('baselines.removed'))) leave();
  };

  return (
    <Screen
      title={params ? dotted(nameOf(params.species), t(`types.${params.type}`)) : t('baselines.add')}
      footer={
        <Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={() => void submit()} />
      }
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      {!params && (
        <>
          <SpeciesField label={t('insights.species')} {...form.field('cropSpecies')} />
          <Choice
            label={t('baselines.type')}
            options={INTERVENTION_TYPES.map((value) => ({
              value,
              label: t(`types.${value}`),
              icon: TYPE_LOOKS[value].icon,
            }))}
            {...form.field('type')}
          />
        </>
      )}
      <MeasuredCard pair={pair} measures={measures} />
      <SectionTitle title={t('baselines.yourOwn')} />
      {measures.map((measure) => (
        <NumberField
          key={measure}
          label={t(`baselines.fields.${measure}`)}
          suffix={t(`baselines.suffixes.${measure}`)}
          {...form.input(MEASURES[measure].field)}
        />
      ))}
      <Text variant="caption">{t(manual && !params ? 'baselines.replaces' : 'baselines.hint')}</Text>
      {manual && params && (
        <Button kind="danger" label={t('baselines.remove')} onPress={() => void remove(manual)} />
      )}
    </Screen>
  );
}
