import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/formats';
import { softShadow } from '@/theme/theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import {
  apart,
  isInView,
  metresPerPoint,
  roundLength,
  toScreen,
  type Camera,
  type Point,
  type Size,
} from './camera';
import { SCALE_POINTS } from './GroundLayer';
import type { Town } from './useGround';

/** Where the buttons, the scale and the credit are, by their middles, for names to keep clear of. */
export function controlBoxes({ width, height }: Size): (Point & Size)[] {
  return [
    { x: 30, y: 54, width: 60, height: 108 },
    { x: width - 30, y: 30, width: 60, height: 60 },
    { x: 46, y: height - 22, width: 92, height: 44 },
    { x: width / 2, y: height - 9, width, height: 18 },
  ];
}

function useLength(): (metres: number) => string {
  const { t } = useTranslation();
  const { number } = useFormats();
  return (metres) =>
    metres < 1000
      ? t('map.metres', { metres: number(metres, metres < 1 ? 1 : 0) })
      : t('map.radius', { km: number(metres / 1000, metres < 10_000 ? 1 : 0) });
}

export function ZoomButtons({ onZoom }: { onZoom(factor: number): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute left-2 top-2 rounded-full bg-page" style={softShadow}>
      <IconButton plain icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(2)} />
      <IconButton plain icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(1 / 2)} />
    </View>
  );
}

/** Close up no town is in view, so this points to the nearest. */
export function Signpost({ camera, towns }: { camera: Camera; towns: Town[] }): ReactElement | null {
  const length = useLength();
  if (towns.length === 0 || towns.some((town) => isInView(camera, toScreen(camera, town), 0))) return null;
  const town = towns.reduce((nearest, other) =>
    apart(other, camera) < apart(nearest, camera) ? other : nearest,
  );
  const bearing = Math.atan2(town.x - camera.x, camera.y - town.y);
  return (
    <View pointerEvents="none" className="absolute inset-x-16 top-2 items-center">
      <View
        className="max-w-full flex-row items-center gap-1 rounded-full bg-page py-1 pl-2 pr-3"
        style={softShadow}
      >
        <View style={{ transform: [{ rotate: `${bearing.toFixed(2)}rad` }] }}>
          <Icon name="arrow-up" size={16} />
        </View>
        <Text variant="caption" color="ink" numberOfLines={1} testID="excerpt" className="shrink">
          {town.name}
        </Text>
        <Text variant="caption">{length(apart(town, camera) * camera.scale * metresPerPoint(camera))}</Text>
      </View>
    </View>
  );
}

export function ScaleAndCredit({ camera, isBlank }: { camera: Camera; isBlank: boolean }): ReactElement {
  const { t } = useTranslation();
  const length = useLength();
  const { metres, points } = roundLength(camera, SCALE_POINTS);
  const small = { allowFontScaling: false, style: { fontSize: 10, lineHeight: 14 } };
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-2 bottom-1 flex-row items-end justify-between gap-2"
    >
      <View testID="map-scale" className="mb-1 border-b-2 border-action-end" style={{ width: points }}>
        <Text {...small} className="w-20 font-medium">
          {length(metres)}
        </Text>
      </View>
      <Text {...small} color="action-end" className="shrink text-right">
        {t(isBlank ? 'map.noGround' : 'map.credit')}
      </Text>
    </View>
  );
}
