import { drawnAreaM2, withoutOutline, type TypedPlot } from '@farm/domain/forms/plotForm';
import { positionOf } from '@farm/domain/forms/plotPosition';
import { writeCoordinates } from '@farm/domain/input/typedCoordinates';
import type { Plot } from '@farm/domain/logbook/records';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Labelled } from '@/components/form/Labelled';
import { Text } from '@/components/Text';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { TypedForm } from '@/hooks/useTypedForm';
import { useFormats } from '@/i18n/formats';
import { AreaField } from './AreaField';
import { OutlineField } from './OutlineField';
import { closeUp, PlotMap, type MapView } from './PlotMap';
import { pinOf, PositionField } from './PositionField';

const SHAPES = ['centre', 'outline'] as const;

interface Props {
  form: TypedForm<TypedPlot, Plot>;
  /** The earlier plot whose position a new one starts with. */
  beside?: Plot;
  start: MapView;
}

/** Says whose position a new plot has taken, for as long as it keeps it. */
export function positionHint(centre: string, beside: Plot | undefined, t: TFunction): string {
  const isBeside = beside && centre === writeCoordinates(positionOf(beside));
  return isBeside ? t('plots.samePosition', { name: beside.name }) : t('plots.centreHint');
}

function CentreAndArea({ form, beside, start }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AreaField {...form.input('areaM2')} />
      <PositionField
        {...form.input('centre')}
        start={start}
        hint={positionHint(form.values.centre, beside, t)}
      />
    </>
  );
}

/** Stands in for the centre and area of a drawn plot, so that only a button takes its outline away. */
function KeptOutline({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useFormats();
  const { value: corners, error } = form.field('corners');
  const removeOutline = (): void => {
    const plain = withoutOutline(form.values, decimalMark);
    form.field('centre').onChange(plain.centre);
    form.field('areaM2').onChange(plain.areaM2);
    form.field('corners').onChange(plain.corners);
  };
  return (
    <>
      <Labelled error={error} hint={t('plots.fromOutline')}>
        <PlotMap {...closeUp(corners)} shapes={corners.length > 1 ? [{ id: 'outline', corners }] : []} />
      </Labelled>
      <Button kind="secondary" label={t('plots.removeOutline')} onPress={removeOutline} />
    </>
  );
}

/** Drawing starts from a chosen position, or the outline would lie wherever the map happened to look. */
function Drawing({ form, start }: Props): ReactElement {
  const { t } = useTranslation();
  const corners = form.field('corners');
  const near = pinOf(form.values.centre);
  const [isPlaced, setPlaced] = useState(Boolean(near) || corners.value.length > 0);
  // With no corner, the plot is read by its centre and area, which this tab does not show.
  const undrawn = form.field('areaM2').error && t('problems.outlineOpen');
  if (isPlaced) return <OutlineField {...corners} error={corners.error ?? undrawn} near={near} />;
  return (
    <>
      <PositionField {...form.input('centre')} start={start} hint={t('plots.placeFirst')} />
      <Labelled error={near && undrawn}>
        <Button
          kind="secondary"
          icon="pencil-outline"
          label={t('plots.startDrawing')}
          disabled={!near}
          onPress={() => setPlaced(true)}
        />
      </Labelled>
    </>
  );
}

/** Where the plot is and how large. Looking at a tab changes nothing. */
export function PlacementFields(props: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { corners } = props.form.values;
  const [shape, setShape] = useState<(typeof SHAPES)[number]>(corners.length > 0 ? 'outline' : 'centre');
  const areaM2 = drawnAreaM2(corners);
  return (
    <>
      <UnderlineTabs
        value={shape}
        onChange={setShape}
        options={SHAPES.map((value) => ({ value, label: t(`plots.shapes.${value}`) }))}
      />
      {shape === 'outline' && <Drawing {...props} />}
      {shape === 'centre' && (corners.length > 0 ? <KeptOutline {...props} /> : <CentreAndArea {...props} />)}
      {areaM2 !== undefined && (
        <Text variant="heading">{t('plots.drawnArea', { area: formats.quantity(areaM2, 'm2') })}</Text>
      )}
    </>
  );
}
