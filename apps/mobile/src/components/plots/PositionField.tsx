import type { Profile } from '@farm/domain/account/profile';
import type { Coordinates } from '@farm/domain/coordinates';
import { readCoordinates, writeCoordinates } from '@farm/domain/input/typedCoordinates';
import { findRegion } from '@farm/domain/regions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import type { Bound } from '@/hooks/useTypedForm';
import { colors } from '@/theme/theme';
import { closeUp, locate, PlotMap, type MapView } from './PlotMap';

export const regionView = (centre: Coordinates): MapView => ({ focus: [centre], spanM: 100_000 });

/** Where the map looks until a position is chosen. */
export function roughView({ lat, lon, region }: Profile): MapView {
  if (lat !== null && lon !== null) return { focus: [{ lat, lon }], spanM: 2000 };
  return regionView(findRegion(region) ?? { lat: 0, lon: 0 });
}

/** The typed position, once it is one that a map can show. */
export function pinOf(typed: string): Coordinates | undefined {
  const at = readCoordinates(typed);
  return at && Math.abs(at.lat) <= 85 && Math.abs(at.lon) <= 180 ? at : undefined;
}

type Props = Bound<string> & { ref(input: unknown): void; start: MapView; hint: string };

/** A point chosen on the map, by the phone's position or as typed coordinates. */
export function PositionField({ start, hint, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const at = pinOf(field.value);
  const [view, setView] = useState(at ? closeUp([at]) : start);
  const [isLocating, setLocating] = useState(false);

  const choose = (position: Coordinates): void => field.onChange(writeCoordinates(position));
  const chooseHere = async (): Promise<void> => {
    setLocating(true);
    await locate((here) => {
      choose(here);
      setView(closeUp([here]));
    });
    setLocating(false);
  };

  return (
    <>
      <Labelled hint={hint}>
        <PlotMap
          {...view}
          pins={
            at ? [{ id: 'centre', at, label: t('plots.centre'), color: colors.accent, onMove: choose }] : []
          }
          onPress={choose}
        />
      </Labelled>
      <Button
        kind="secondary"
        icon="crosshairs-gps"
        label={t('plots.usePosition')}
        busy={isLocating}
        onPress={chooseHere}
      />
      <TextField
        label={t('plots.coordinates')}
        {...field}
        autoCorrect={false}
        onBlur={() => at && setView(closeUp([at]))}
      />
    </>
  );
}
