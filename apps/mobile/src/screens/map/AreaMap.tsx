import type { Coordinates } from '@farm/domain/coordinates';
import { isFarOff } from '@farm/domain/places/farOff';
import { findRegion } from '@farm/domain/regions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapCanvasProps } from '@/components/map/mapTypes';
import { Text } from '@/components/Text';
import type { Area } from '@/store/placesApi';
import { colors, softShadow } from '@/theme/theme';
import { LAYER_COLORS, LAYERS } from './looks';
import type { MapItem } from './useMapItems';

const REGION_SPAN_M = 150_000;

function viewOf(area: Area, items: MapItem[]): Pick<MapCanvasProps, 'focus' | 'spanM' | 'circle'> {
  const region = findRegion(area.region);
  const radiusM = (area.radiusKm ?? 0) * 1000;
  if (!region) return { focus: [area], spanM: radiusM * 2.1, circle: { centre: area, radiusM } };
  // One place with wrong coordinates must not zoom everyone's map out.
  const likely = items.map(({ at }) => at).filter((at) => !isFarOff(at, region));
  return { focus: [area, ...likely], spanM: REGION_SPAN_M };
}

export interface Centred {
  area: Area;
  onCentre(at: Coordinates): void;
  onLocate(): void;
}

export function AreaMap({ area, items, onCentre, onLocate }: Centred & { items: MapItem[] }): ReactElement {
  const { t } = useTranslation();
  const centre = {
    id: 'centre',
    at: area,
    label: t('map.centre'),
    color: colors.cold,
    isRing: true,
    onMove: onCentre,
  };
  return (
    <View className="flex-1 gap-2 px-4">
      <View className="flex-1 overflow-hidden rounded-xl border border-hairline">
        <MapCanvas
          label={t('map.label')}
          {...viewOf(area, items)}
          pins={[centre, ...items]}
          onPress={onCentre}
        />
        <View className="absolute right-2 top-2 rounded-full bg-page" style={softShadow}>
          <IconButton plain icon="crosshairs-gps" label={t('map.useLocation')} onPress={onLocate} />
        </View>
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {LAYERS.map((layer) => (
          <View key={layer} className="flex-row items-center gap-1.5">
            <View className="h-3 w-3 rounded-full" style={{ backgroundColor: LAYER_COLORS[layer] }} />
            <Text variant="caption">{t(`map.layers.${layer}`)}</Text>
          </View>
        ))}
        <View className="flex-row items-center gap-1.5">
          <View className="h-3 w-3 rounded-full border-2 border-cold" />
          <Text variant="caption">{t('map.centreHint')}</Text>
        </View>
      </View>
    </View>
  );
}
