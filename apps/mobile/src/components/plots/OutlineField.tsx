import type { Coordinates } from '@farm/domain/coordinates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { Labelled } from '@/components/form/Labelled';
import type { MapPin } from '@/components/map/mapTypes';
import type { Bound } from '@/hooks/useTypedForm';
import { colors } from '@/theme/theme';
import { closeUp, locate, PlotMap } from './PlotMap';

type Props = Bound<Coordinates[]> & { near: Coordinates | undefined };

/** An outline drawn corner by corner. */
export function OutlineField({ value: corners, onChange, error, near }: Props): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState(closeUp(corners.length === 0 && near ? [near] : corners));
  const pins = corners.map((at, index): MapPin => ({
    id: `corner-${index}`,
    at,
    label: t('plots.corner', { number: index + 1 }),
    color: colors.accent,
    onMove: (to) => onChange(corners.map((corner) => (corner === at ? to : corner))),
  }));
  return (
    <Labelled error={error} hint={t('plots.outlineHint')}>
      <PlotMap
        tall
        {...view}
        pins={pins}
        shapes={corners.length > 1 ? [{ id: 'outline', corners }] : []}
        onPress={(at) => onChange([...corners, at])}
        buttons={
          <>
            <IconButton
              icon="crosshairs-gps"
              label={t('plots.locate')}
              onPress={() => locate((here) => setView(closeUp([here])))}
            />
            <IconButton
              icon="undo"
              label={t('plots.undoCorner')}
              disabled={corners.length === 0}
              onPress={() => onChange(corners.slice(0, -1))}
            />
          </>
        }
      />
    </Labelled>
  );
}
