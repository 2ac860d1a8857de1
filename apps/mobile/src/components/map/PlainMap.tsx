import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { colors } from '@/theme/theme';
import { Text } from '../Text';
import { Touch } from '../Touch';
import type { MapCanvasProps, MapPin } from './mapTypes';
import { projectionOf, viewportAround, type Point, type Projection } from './viewport';

const HALF_TARGET = 24;

function Pin({ pin: { label, color, onPress }, at }: { pin: MapPin; at: Point }): ReactElement {
  const frame = {
    'aria-label': label,
    className: 'absolute h-12 w-12 items-center justify-center',
    style: { left: at.x - HALF_TARGET, top: at.y - HALF_TARGET },
    children: (
      <View className="h-5 w-5 rounded-full border-2 border-page" style={{ backgroundColor: color }} />
    ),
  };
  return onPress ? (
    <Touch {...frame} onPress={() => onPress()} />
  ) : (
    <View {...frame} accessible pointerEvents="none" />
  );
}

function Drawing({
  projection: { toPoint, toCoordinates, pointsPerMetre },
  label,
  pins = [],
  shapes = [],
  circle,
  onPress,
}: MapCanvasProps & { projection: Projection }): ReactElement {
  const ink = { stroke: colors.accent, strokeWidth: 2, fill: colors.accent };
  return (
    <>
      <Pressable
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onPress={({ nativeEvent }) =>
          onPress?.(toCoordinates({ x: nativeEvent.locationX, y: nativeEvent.locationY }))
        }
      />
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {circle && (
            <Circle
              {...ink}
              fillOpacity={0.05}
              cx={toPoint(circle.centre).x}
              cy={toPoint(circle.centre).y}
              r={circle.radiusM * pointsPerMetre}
            />
          )}
          {shapes.map(({ id, corners }) => (
            <Polygon
              key={id}
              {...ink}
              fillOpacity={0.25}
              points={corners.map(toPoint).flatMap(({ x, y }) => [x, y])}
            />
          ))}
        </Svg>
      </View>
      {pins.map((pin) => (
        <Pin key={pin.id} pin={pin} at={toPoint(pin.at)} />
      ))}
    </>
  );
}

/** Outlines and pins to scale on a blank ground. It takes taps, but neither pans nor zooms. */
export function PlainMap(props: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [box, setBox] = useState<LayoutRectangle>();
  return (
    <View
      testID="plain-map"
      className="flex-1 justify-end overflow-hidden bg-field"
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      <Text variant="caption" className="px-2 pb-1 text-center">
        {t('common.plainMap')}
      </Text>
      {box && box.height > 0 && (
        <Drawing {...props} projection={projectionOf(viewportAround(props.focus, props.spanM), box)} />
      )}
    </View>
  );
}
