import type { Coordinates } from '@farm/domain/coordinates';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import MapView, { Circle, Marker, Polygon, type LatLng } from 'react-native-maps';
import { colors } from '@/theme/theme';
import { cameraOn, type Size } from './camera';
import type { MapCanvasProps, MapPin } from './mapTypes';
import { groupPins } from './pinGroups';
import { CountDisc, PinDisc, PinList } from './pins';
import { viewportAround, type Viewport } from './viewport';

const MIDDLE = { x: 0.5, y: 0.5 };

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
  const { t } = useTranslation();
  const map = useRef<MapView>(null);
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [shown, setShown] = useState<Viewport>();
  const [listed, setListed] = useState<MapPin[]>();
  const viewport = viewportAround(focus, spanM);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = viewport;
  const isFirstViewport = useRef(true);
  useEffect(() => {
    // The first is `initialRegion`: Android throws when a map that has no size yet is moved.
    if (isFirstViewport.current) isFirstViewport.current = false;
    else map.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  const groups = groupPins(pins, cameraOn(shown ?? viewport, size).scale);
  return (
    <>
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
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
        onRegionChangeComplete={(region) => setShown(region)}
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
        {groups.map(({ pins: [pin, ...others] }) =>
          others.length > 0 ? (
            <Marker
              key={`${pin.id} and others`}
              coordinate={toLatLng(pin.at)}
              anchor={MIDDLE}
              accessibilityLabel={t('map.together', { count: others.length + 1 })}
              onPress={() => setListed([pin, ...others])}
            >
              <CountDisc pins={[pin, ...others]} />
            </Marker>
          ) : (
            <Marker
              key={pin.id}
              coordinate={toLatLng(pin.at)}
              accessibilityLabel={pin.label}
              pinColor={pin.color}
              draggable={Boolean(pin.onMove)}
              onDragEnd={({ nativeEvent }) => pin.onMove?.(fromLatLng(nativeEvent.coordinate))}
              onPress={() => pin.onPress?.()}
              {...(pin.isRing && { anchor: MIDDLE, children: <PinDisc pin={pin} /> })}
            />
          ),
        )}
      </MapView>
      {listed && <PinList pins={listed} onClose={() => setListed(undefined)} />}
    </>
  );
}
