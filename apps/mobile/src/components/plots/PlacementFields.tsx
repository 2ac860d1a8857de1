import type { Coordinates } from '@farm/domain/coordinates';
import type { TypedPlot } from '@farm/domain/forms/plotForm';
import { readCoordinates, writeCoordinates } from '@farm/domain/input/typedCoordinates';
import { outlineAreaM2, outlineThrough } from '@farm/domain/logbook/outline';
import type { Plot } from '@farm/domain/logbook/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Labelled } from '@/components/form/Labelled';
import { NumberField, TextField } from '@/components/form/TextField';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapPin } from '@/components/map/mapTypes';
import { Text } from '@/components/Text';
import { showToast } from '@/services/toast';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { TypedForm } from '@/hooks/useTypedForm';
import { useFormats } from '@/i18n/formats';
import { currentPosition } from '@/services/location';
import { colors } from '@/theme/theme';

const SHAPES = ['centre', 'outline'] as const;
const CLOSE_UP_M = 60;

interface Props {
  form: TypedForm<TypedPlot, Plot>;
  /** How much ground the map first shows: more when the place is only a guess. */
  spanM: number;
}

/** Where the plot is and how large: a centre with a typed area, or an outline drawn corner by corner. */
export function PlacementFields({ form, spanM }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { shape } = form.values;
  const centreField = form.input('centre');
  const { value: corners, onChange: setCorners, error: outlineError } = form.field('corners');
  const centre = readCoordinates(centreField.value);
  const onEarth = centre && Math.abs(centre.lat) <= 85 && Math.abs(centre.lon) <= 180 ? [centre] : [];
  const [view, setView] = useState({ focus: corners.length > 0 ? corners : onEarth, spanM });
  const drawing = shape === 'outline';

  const setCentre = (at: Coordinates): void => centreField.onChange(writeCoordinates(at));
  const locate = async (): Promise<void> => {
    const here = await currentPosition({ ask: true, precise: true });
    if (!here) return showToast(t('common.noLocation'), { failed: true });
    setCentre(here);
    setView({ focus: [here], spanM: CLOSE_UP_M });
  };
  const changeShape = (next: TypedPlot['shape']): void => {
    form.field('shape').onChange(next);
    if (next === 'outline') setView({ focus: corners.length > 0 ? corners : onEarth, spanM: CLOSE_UP_M });
  };

  const pins: MapPin[] = (drawing ? corners : onEarth).map((at, index) => ({
    id: `${shape}-${index}`,
    at,
    label: drawing ? t('plots.corner', { number: index + 1 }) : t('plots.centre'),
    color: colors.accent,
    onMove: drawing ? (to) => setCorners(corners.map((corner) => (corner === at ? to : corner))) : setCentre,
  }));
  const drawnArea = corners.length >= 3 && formats.quantity(outlineAreaM2(outlineThrough(corners)), 'm2');

  return (
    <>
      <UnderlineTabs
        value={shape}
        onChange={changeShape}
        options={SHAPES.map((value) => ({ value, label: t(`plots.shapes.${value}`) }))}
      />
      {!drawing && <NumberField label={t('plots.area')} {...form.input('areaM2')} suffix={t('units.m2')} />}
      <Labelled
        error={drawing ? outlineError : undefined}
        hint={t(drawing ? 'plots.outlineHint' : 'plots.centreHint')}
      >
        <View className={`overflow-hidden rounded-xl border border-hairline ${drawing ? 'h-80' : 'h-52'}`}>
          <MapCanvas
            label={t('plots.mapLabel')}
            {...view}
            satellite
            pins={pins}
            shapes={drawing && corners.length > 1 ? [{ id: 'outline', corners }] : []}
            onPress={drawing ? (at) => setCorners([...corners, at]) : setCentre}
          />
          <View className="absolute right-2 top-2 gap-2">
            <IconButton icon="crosshairs-gps" label={t('plots.locate')} onPress={locate} />
            {drawing && (
              <IconButton
                icon="undo"
                label={t('plots.undoCorner')}
                disabled={corners.length === 0}
                onPress={() => setCorners(corners.slice(0, -1))}
              />
            )}
          </View>
        </View>
      </Labelled>
      {drawing && drawnArea && <Text variant="heading">{t('plots.drawnArea', { area: drawnArea })}</Text>}
      {!drawing && (
        <TextField
          label={t('plots.coordinates')}
          {...centreField}
          autoCorrect={false}
          onBlur={() => onEarth.length > 0 && setView({ ...view, focus: onEarth })}
        />
      )}
    </>
  );
}
