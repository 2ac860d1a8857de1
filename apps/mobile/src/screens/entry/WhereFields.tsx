import { groupBy } from '@farm/domain/costs/sums';
import { cropsToChooseFrom, plotOfCrop, sowsNewCrop } from '@farm/domain/forms/entryCrops';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Labelled, PillButton } from '@/components/form/Labelled';
import { byName } from '@/i18n/names';
import { CropsField } from './CropsField';
import { NewCropFields } from './NewCropFields';
import { PlotsField } from './PlotsField';
import type { EntryProps } from './useEntryForm';
import { useEverShown } from './useEverShown';

/** Beyond this many plots their crops are one line, but for the plots that still need a choice. */
const MAX_LISTED_PLOTS = 2;

interface Props extends EntryProps {
  /** Just made from inside the form, and so chosen. */
  added: { addedPlotId?: string; addedCropId?: string } | undefined;
}

export function WhereFields({ entry, added: { addedPlotId, addedCropId } = {} }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, shown, view, stored, choosePlots } = entry;
  const cropsField = form.field('cropIds');
  const [listsAll, setListsAll] = useState(false);

  const takePlot = useEffectEvent((id: string) => choosePlots([id]));
  const takeCrop = useEffectEvent((id: string) =>
    cropsField.onChange([...new Set([...cropsField.value, id])]),
  );
  useEffect(() => void (addedPlotId && takePlot(addedPlotId)), [addedPlotId]);
  useEffect(() => void (addedCropId && takeCrop(addedCropId)), [addedCropId]);

  const plots = byName(shown.plotIds.flatMap((id) => view.plotsById.get(id) ?? []));
  const plotOf = plotOfCrop(shown, view.crops, stored);
  const cropsOn = groupBy(view.crops, ({ id }) => plotOf(id));
  const undecided = cropsToChooseFrom(shown, view.crops, stored);
  const asked = useEverShown([...undecided.keys()], shown.type + plots.length);
  const isSowing = shown.type === 'sowing';
  const withChoice = plots.filter(
    ({ id }) => !sowsNewCrop(shown) && (cropsOn.has(id) || (!isSowing && plots.length === 1)),
  );
  const listed = withChoice.filter(
    ({ id }) => listsAll || plots.length <= MAX_LISTED_PLOTS || asked.includes(id),
  );

  return (
    <>
      <PlotsField {...form.field('plotIds')} onChange={choosePlots} plots={view.plots} chosen={plots} />
      {listed.length < withChoice.length && (
        <Labelled label={t('entry.crops')}>
          <PillButton
            label={t('entry.crops')}
            text={t('entry.cropCount', { count: shown.cropIds.filter(plotOf).length })}
            placeholder={t('common.choose')}
            icon="chevron-down"
            onPress={() => setListsAll(true)}
          />
        </Labelled>
      )}
      {listed.map(({ id, name }, index) => (
        <CropsField
          key={id}
          {...cropsField}
          label={plots.length > 1 ? t('entry.cropsOn', { plot: name }) : t('entry.crops')}
          error={(undecided.size > 0 ? undecided.has(id) : index === 0) ? cropsField.error : undefined}
          crops={cropsOn.get(id) ?? []}
          onAdd={isSowing ? undefined : () => navigation.navigate('CropForm', { plotId: id, forEntry: true })}
        />
      ))}
      {isSowing && plots.length > 0 && <NewCropFields entry={entry} plots={plots} />}
    </>
  );
}
