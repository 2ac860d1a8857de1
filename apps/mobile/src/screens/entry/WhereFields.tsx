import { unfinishedCrops } from '@farm/domain/forms/cropForm';
import type { TypedEntry } from '@farm/domain/forms/entryForm';
import type { Intervention } from '@farm/domain/logbook/records';
import type { LogbookView } from '@farm/sync';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TypedForm } from '@/hooks/useTypedForm';
import { byName } from '@/i18n/names';
import { CropsField } from './CropsField';
import { PlotsField } from './PlotsField';
import { obviousCropIds } from './startEntry';

interface Props {
  form: TypedForm<TypedEntry, Intervention[]>;
  view: LogbookView;
  /** Just made from inside the form, and so chosen. */
  added: { addedPlotId?: string; addedCropId?: string } | undefined;
}

export function WhereFields({ form, view, added: { addedPlotId, addedCropId } = {} }: Props): ReactElement {
  const { t } = useTranslation();
  const plotsField = form.field('plotIds');
  const cropsField = form.field('cropIds');
  const plots = byName(plotsField.value.flatMap((id) => view.plotsById.get(id) ?? []));

  const hasCrop = (plotId: string): boolean =>
    cropsField.value.some((id) => view.cropsById.get(id)?.plotId === plotId);
  const choosePlots = (plotIds: string[]): void => {
    const joined = plotIds.filter((id) => !plotsField.value.includes(id) && !hasCrop(id));
    cropsField.onChange([...cropsField.value, ...joined.flatMap((id) => obviousCropIds(view.crops, id))]);
    plotsField.onChange(plotIds);
  };
  const takePlot = useEffectEvent((id: string) => choosePlots([id]));
  const takeCrop = useEffectEvent((id: string) =>
    cropsField.onChange([...new Set([...cropsField.value, id])]),
  );
  useEffect(() => void (addedPlotId && takePlot(addedPlotId)), [addedPlotId]);
  useEffect(() => void (addedCropId && takeCrop(addedCropId)), [addedCropId]);

  const wrongPlot =
    plots.find(({ id }) => !hasCrop(id) && unfinishedCrops(view.crops, id).length > 0) ?? plots[0];
  return (
    <>
      <PlotsField
        {...plotsField}
        onChange={choosePlots}
        plots={view.plots}
        allowSeveral={!form.values.keepsId}
      />
      {plots.map((plot) => (
        <CropsField
          key={plot.id}
          {...cropsField}
          label={plots.length > 1 ? t('entry.cropsOn', { plot: plot.name }) : t('entry.crops')}
          error={plot === wrongPlot ? cropsField.error : undefined}
          plot={plot}
          crops={view.crops}
        />
      ))}
    </>
  );
}
