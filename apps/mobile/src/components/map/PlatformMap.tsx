import type { Coordinates } from '@farm/domain/coordinates';
import { useEffect, useRef, type ReactElement } from 'react';
import MapView, { Circle, Marker, Polygon, type LatLng } from 'react-native-maps';
import { colors } from '@/theme/theme';
import type { MapCanvasProps } from './mapTypes';
import { viewportAround } from './viewport';

const toLatLng = ({ lat, lon }: Coordinates): LatLng => ({ latitude: lat, longitude: lon });
const fromLatLng = ({ latitude, longitude }: LatLng): Coordinates => ({ lat: latitude, lon: longitude });

/** Apple's map on iOS, and Google's on Android. */
export function PlatformMap({
  label,
  focus,
  spanM,
  pins = [],
  shapes = [],
  circle,
  satellite,
  onPress,
}: MapCanvasProps): ReactElement {
  const map = useRef<MapView>(null);
  const viewport = viewportAround(focus, spanM);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = viewport;
  const isFirstViewport = useRef(true);
  useEffect(() => {
    // The first is `initialRegion`: Android throws when a map that has no size yet is moved.
    if (isFirstViewport.current) isFirstViewport.current = false;
    else map.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={{ flex: 1 }}
      initialRegion={viewport}
      mapType={satellite ? 'hybrid' : 'standard'}
      toolbarEnabled={false}
      // Android would swallow a tap on the name of a shop or a farm.
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPress?.(fromLatLng(nativeEvent.coordinate))
      }
    >
      {circle && (
        <Circle center={toLatLng(circle.centre)} radius={circle.radiusM} strokeColor={colors.accent} />
      )}
      {shapes.map(({ id, corners }) => (
        <Polygon
          key={id}
          coordinates={corners.map(toLatLng)}
          strokeColor={colors.accent}
          strokeWidth={2}
          fillColor={`${colors.accent}44`}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin.at)}
          accessibilityLabel={pin.label}
          pinColor={pin.color}
          draggable={Boolean(pin.onMove)}
          onDragEnd={({ nativeEvent }) => pin.onMove?.(fromLatLng(nativeEvent.coordinate))}
          onPress={() => pin.onPress?.()}
        />
      ))}
    </MapView>
  );
}
