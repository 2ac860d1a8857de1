import type { Coordinates } from '@farm/domain/coordinates';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { useOnline } from '@/store/store';
import { colors } from '@/theme/theme';
import {
  apart,
  cameraOn,
  coordinatesAt,
  isInView,
  metresPerPoint,
  moveCamera,
  toScreen,
  toWorld,
  type Camera,
  type Point,
  type Size,
} from './camera';
import { controlBoxes, ScaleAndCredit, Signpost, ZoomButtons } from './Controls';
import { GROUND_COLORS, GroundLayer } from './GroundLayer';
import type { MapCanvasProps, MapPin } from './mapTypes';
import { Names } from './Names';
import { groupPins } from './pinGroups';
import { Marker, PIN_TARGET, PinList } from './pins';
import { useGround } from './useGround';
import { useMapTouches, type Held, type MoveMap } from './useMapTouches';
import { useWheelAndKeys } from './useWheelAndKeys';
import { viewportAround, type Viewport } from './viewport';

/** A tap this near a pin that can be dragged, in points, was meant for the pin. */
const ON_PIN = 10;
const INK = { stroke: colors.accent, strokeWidth: 2, fill: colors.accent };

/** Where the grower has moved the map to, until it is asked to show something else. */
function useCamera(viewport: Viewport, size: Size): { camera: Camera; home: Camera; move: MoveMap } {
  const asked = JSON.stringify(viewport);
  const [moved, setMoved] = useState<{ asked: string; camera?: Camera }>({ asked });
  if (moved.asked !== asked) setMoved({ asked });
  const home = cameraOn(viewport, size);
  return {
    home,
    camera: { ...(moved.camera ?? home), ...size },
    move: (...how) =>
      setMoved(({ camera = home }) => ({ asked, camera: moveCamera({ ...camera, ...size }, ...how) })),
  };
}

type Props = MapCanvasProps & { size: Size; onList(pins: MapPin[]): void };

function Drawing({
  label,
  focus,
  spanM,
  pins,
  shapes = [],
  circle,
  onPress,
  size,
  onList,
}: Props): ReactElement {
  const { camera, home, move } = useCamera(viewportAround(focus, spanM), size);
  const ground = useGround(camera);
  const online = useOnline();
  const frame = useRef<View>(null);
  const [drag, setDrag] = useState<{ from: Coordinates; by: Point }>();

  /** An outline's corner, or a circle's centre, follows the pin that is dragged from it. */
  function pointOf(at: Coordinates): Point {
    const { x, y } = toScreen(camera, toWorld(at));
    const isDragged = drag?.from.lat === at.lat && drag.from.lon === at.lon;
    return isDragged ? { x: x + drag.by.x, y: y + drag.by.y } : { x, y };
  }

  const groups = useMemo(() => groupPins(pins ?? [], camera.scale), [pins, camera.scale]).filter(
    ({ world }) => isInView(camera, toScreen(camera, world), PIN_TARGET / 2),
  );

  function movableNear(point: Point, reach: number): MapPin | undefined {
    const away = ({ at }: MapPin): number => apart(pointOf(at), point);
    return pins?.filter((pin) => pin.onMove && away(pin) <= reach).sort((a, b) => away(a) - away(b))[0];
  }

  function hold(point: Point): Held | undefined {
    const pin = movableNear(point, PIN_TARGET / 2);
    if (!pin) return undefined;
    const { x, y } = pointOf(pin.at);
    return {
      onDrag: (by) => setDrag({ from: pin.at, by }),
      onDrop(by) {
        setDrag(undefined);
        if (by) pin.onMove?.(coordinatesAt(camera, { x: x + by.x, y: y + by.y }));
      },
    };
  }

  const touches = useMapTouches({
    onMove: move,
    onTap: (point) => movableNear(point, ON_PIN) || onPress?.(coordinatesAt(camera, point)),
    hold,
  });
  useWheelAndKeys(frame, move);

  const middle = { x: size.width / 2, y: size.height / 2 };
  return (
    <>
      <View ref={frame} {...touches.frame} className="flex-1 web:cursor-grab web:touch-none web:select-none">
        <View
          {...touches.layerAt({ x: 0, y: 0 })}
          role="application"
          aria-label={label}
          tabIndex={0}
          className="flex-1"
        />
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Svg {...size}>
            <GroundLayer ground={ground} camera={camera} anchor={home} />
            {circle && (
              <Circle
                {...INK}
                fillOpacity={0.05}
                cx={pointOf(circle.centre).x}
                cy={pointOf(circle.centre).y}
                r={circle.radiusM / metresPerPoint({ ...camera, ...toWorld(circle.centre) })}
              />
            )}
            {shapes.map(({ id, corners }) => (
              <Polygon
                key={id}
                {...INK}
                fillOpacity={0.25}
                points={corners
                  .map(pointOf)
                  .map(({ x, y }) => `${x},${y}`)
                  .join(' ')}
              />
            ))}
          </Svg>
          <Names camera={camera} groups={groups} towns={ground.towns} controls={controlBoxes(size)} />
        </View>
        {groups.map((group) => {
          const [{ id, at }] = group.pins;
          const [x, y] = [pointOf(at).x - PIN_TARGET / 2, pointOf(at).y - PIN_TARGET / 2];
          return (
            <View key={id} {...touches.layerAt({ x, y })} style={{ position: 'absolute', left: x, top: y }}>
              <Marker pins={group.pins} onList={onList} isDragged={touches.isDragged} />
            </View>
          );
        })}
      </View>
      <Signpost camera={camera} towns={ground.towns} />
      <ScaleAndCredit camera={camera} isBlank={ground.tiles.length === 0 && !online} />
      <ZoomButtons onZoom={(factor) => move(middle, middle, factor)} />
    </>
  );
}

/** The map of the web, and of Android with no key: coasts, borders and towns from our own server. */
export function DrawnMap(props: MapCanvasProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const [listed, setListed] = useState<MapPin[]>();
  return (
    <View
      testID="drawn-map"
      className="flex-1 overflow-hidden web:overflow-clip"
      style={{ backgroundColor: GROUND_COLORS.land }}
      // On the web, a screen under another has no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <Drawing {...props} size={size} onList={setListed} />}
      {listed && <PinList pins={listed} onClose={() => setListed(undefined)} />}
    </View>
  );
}
