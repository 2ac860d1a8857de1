import type { Coordinates } from '@farm/domain/coordinates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapCanvasProps } from '@/components/map/mapTypes';
import { i18n } from '@/i18n/i18n';
import { currentPosition } from '@/services/location';
import { showToast } from '@/services/toast';

export type MapView = Pick<MapCanvasProps, 'focus' | 'spanM'>;

export const closeUp = (focus: Coordinates[]): MapView => ({ focus, spanM: 60 });

/** Asks the phone where it is, and tells the grower if it cannot say. */
export async function locate(onFound: (here: Coordinates) => void): Promise<void> {
  const here = await currentPosition({ ask: true, precise: true });
  if (here) onFound(here);
  else showToast(i18n.t('common.noLocation'), { failed: true });
}

type Props = Omit<MapCanvasProps, 'label'> & { tall?: boolean; buttons?: ReactNode };

/** The framed map on which a plot is placed or drawn. */
export function PlotMap({ tall, buttons, ...map }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={`overflow-hidden rounded-xl border border-hairline ${tall ? 'h-80' : 'h-72'}`}>
      <MapCanvas label={t('plots.mapLabel')} satellite {...map} />
      <View className="absolute right-2 top-2 gap-2">{buttons}</View>
    </View>
  );
}
