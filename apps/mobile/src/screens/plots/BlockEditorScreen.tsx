import { blockFormSchema, plotsOfBlock, typedBlock } from '@farm/domain/forms/blockForm';
import { positionOf } from '@farm/domain/forms/plotPosition';
import { isInUse } from '@farm/domain/logbook/blocks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { Labelled, PillButton } from '@/components/form/Labelled';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TextField } from '@/components/form/TextField';
import { AreaField } from '@/components/plots/AreaField';
import { MovePlotsSheet } from '@/components/plots/MovePlotsSheet';
import { PlotChooser } from '@/components/plots/PlotChooser';
import { closeUp } from '@/components/plots/PlotMap';
import { RetireButtons } from '@/components/plots/RetireButtons';
import { useAreaQuestion } from '@/components/plots/useAreaQuestion';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbookPart, useSave } from '@/hooks/useLogbook';
import { plotNames } from '@/i18n/plotWords';
import { showToast } from '@/services/toast';

export function BlockEditorScreen({ navigation, route }: ScreenProps<'BlockEditor'>): ReactElement {
  const { block } = route.params;
  const { t } = useTranslation();
  const plots = useLogbookPart((logbook) => logbook.view().plots);
  const save = useSave();
  const { settle, question } = useAreaQuestion();
  const [sheet, setSheet] = useState<'plots' | 'position'>();
  const closeSheet = (): void => setSheet(undefined);
  const form = useDraftForm({
    name: `block:${block}`,
    schema: blockFormSchema(useFormContext(), block, plots),
    start: () => typedBlock(block, plots),
  });

  const submit = form.handleSubmit(async (edited) => {
    const settled = await settle({ plots: edited });
    if (!settled || !(await save(...settled.plots.map((record) => ({ resource: 'plots' as const, record })))))
      return;
    form.close();
    showToast(t('blocks.saved'));
    navigation.goBack();
  });

  const members = plotsOfBlock(block, plots).filter(isInUse);
  const undrawn = members.filter((plot) => !plot.outline);
  const { value: plotIds, onChange: choosePlots } = form.field('plotIds');
  const chosen = plots.filter((plot) => plotIds.includes(plot.id));
  return (
    <Screen
      title={t('blocks.edit')}
      footer={
        <Button label={t('common.save')} busy={form.formState.isSubmitting && !question} onPress={submit} />
      }
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <TextField label={t('plots.name')} {...form.input('name')} />
      <Labelled label={t('tabs.Plots')} hint={plotNames(chosen, t)}>
        <PillButton
          label={t('tabs.Plots')}
          text={t('plots.count', { count: chosen.length })}
          placeholder={t('common.choose')}
          icon="chevron-down"
          onPress={() => setSheet('plots')}
        />
      </Labelled>
      <AreaField label={t('beds.area')} placeholder={t('blocks.sameAreas')} {...form.input('areaM2')} />
      <View>
        <Row
          icon="view-grid-plus-outline"
          title={t('blocks.addBeds')}
          onPress={() => navigation.replace('AddBeds', { block })}
        />
        {undrawn.length > 0 && (
          <Row
            icon="map-marker-outline"
            title={t('plots.regionCentre.set')}
            onPress={() => setSheet('position')}
          />
        )}
      </View>
      {members.length > 0 && (
        <RetireButtons
          name={block}
          plots={members}
          onArchived={navigation.goBack}
          onDeleted={() => {
            form.close();
            navigation.goBack();
          }}
        />
      )}
      {sheet === 'plots' && (
        <PlotChooser
          title={block}
          several="ticks"
          selected={plotIds}
          onChange={choosePlots}
          onClose={closeSheet}
        />
      )}
      {sheet === 'position' && (
        <MovePlotsSheet plots={undrawn} start={closeUp(undrawn.map(positionOf))} onClose={closeSheet} />
      )}
      {question}
    </Screen>
  );
}
