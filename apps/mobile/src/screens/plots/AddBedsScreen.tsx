import { bedNames, bedsFormSchema } from '@farm/domain/forms/bedsForm';
import { plotsOfBlock } from '@farm/domain/forms/blockForm';
import { blankPlot } from '@farm/domain/forms/plotForm';
import { latestPlacedPlot } from '@farm/domain/forms/plotPosition';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { Labelled } from '@/components/form/Labelled';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TextField } from '@/components/form/TextField';
import { AreaField } from '@/components/plots/AreaField';
import { BlockField } from '@/components/plots/BlockField';
import { positionHint } from '@/components/plots/PlacementFields';
import { PlotTypeField } from '@/components/plots/PlotTypeField';
import { PositionField, roughView } from '@/components/plots/PositionField';
import { Screen } from '@/components/Screen';
import { useDelete } from '@/hooks/useDelete';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useLogbookPart, useSave } from '@/hooks/useLogbook';
import { newId } from '@/services/ids';
import { showToast } from '@/services/toast';
import { useAccount } from '@/store/store';

export function AddBedsScreen({ navigation, route: { params } }: ScreenProps<'AddBeds'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const logbook = useLogbook();
  const plots = useLogbookPart(() => logbook.view().plots);
  const save = useSave();
  const remove = useDelete();
  const block = params?.block ?? '';
  const [beside] = useState(() => latestPlacedPlot(block ? plotsOfBlock(block, plots) : plots));
  const form = useDraftForm({
    name: `beds:${block}`,
    schema: bedsFormSchema(useFormContext(), plots, newId),
    start: () => ({ ...blankPlot(newId(), beside), name: t('beds.name'), block, count: '' }),
    isSpent: ({ id }) => Boolean(logbook.find('plots', id)),
  });

  const submit = form.handleSubmit(async (beds) => {
    const edits = beds.map((record) => ({ resource: 'plots' as const, record }));
    if (!(await save(...edits))) return;
    form.close();
    const undo = (): void => void remove(edits, t('plots.deleted', { count: beds.length }));
    showToast(t('beds.added', { count: beds.length }), {
      action: { label: t('common.undo'), onPress: undo },
    });
    navigation.goBack();
  });

  const names = bedNames(form.values.name, Number(form.values.count), plots);
  const count = names.length;
  return (
    <Screen
      title={t('beds.title')}
      footer={
        <Button
          label={count > 0 ? t('beds.add', { count }) : t('common.save')}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <Labelled
        hint={
          count > 0 ? t('beds.named', { count, first: names[0], last: names[count - 1] }) : t('beds.numbered')
        }
      >
        <View className="flex-row gap-3">
          <View className="flex-[2]">
            <TextField label={t('beds.count')} {...form.input('count')} inputMode="numeric" autoFocus />
          </View>
          <View className="flex-[3]">
            <TextField label={t('plots.name')} {...form.input('name')} />
          </View>
        </View>
      </Labelled>
      <AreaField label={t('beds.area')} {...form.input('areaM2')} />
      <BlockField {...form.input('block')} />
      <PositionField
        {...form.input('centre')}
        start={roughView(profile)}
        hint={positionHint(form.values.centre, beside, t)}
      />
      <PlotTypeField {...form.field('type')} />
    </Screen>
  );
}
