import { cornersOf } from '@farm/domain/logbook/outline';
import type { Plot } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCanvas } from '@/components/map/MapCanvas';
import { PLOT_LOOKS } from '@/theme/looks';

export function PlotsMap({
  plots,
  onOpen,
}: {
  plots: readonly Plot[];
  onOpen?(plot: Plot): void;
}): ReactElement {
  const { t } = useTranslation();
  const shapes = plots.flatMap(({ id, outline }) => (outline ? [{ id, corners: cornersOf(outline) }] : []));
  const pins = plots.map((plot) => ({
    id: plot.id,
    at: { lat: plot.centerLat, lon: plot.centerLon },
    label: plot.name,
    color: PLOT_LOOKS[plot.type].color,
    look: PLOT_LOOKS[plot.type],
    onPress: onOpen && (() => onOpen(plot)),
  }));
  const focus = [...pins.map((pin) => pin.at), ...shapes.flatMap((shape) => shape.corners)];
  return (
    <MapCanvas label={t('plots.mapLabel')} focus={focus} spanM={50} satellite pins={pins} shapes={shapes} />
  );
}
