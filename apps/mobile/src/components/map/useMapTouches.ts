import { useCallback, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { apart, type Point } from './camera';

/** A finger that has moved less than this, in points, is still tapping. */
const SLOP = 6;

export type MoveMap = (from: Point, to: Point, factor: number) => void;

/** Something on the map that a finger holds. It is told how far the finger has gone. */
export interface Held {
  onDrag(by: Point): void;
  /** With nothing when the drag was broken off. */
  onDrop(by?: Point): void;
}

interface Actions {
  onMove: MoveMap;
  onTap(at: Point): void;
  hold(at: Point): Held | undefined;
}

interface Fingers extends Point {
  count: number;
  spread: number;
}

interface Gesture {
  /** The map's corner on the page. */
  origin: Point;
  start: Point;
  last: Fingers;
  isMoving: boolean;
  held?: Held;
}

interface MapTouches {
  /** For the view around the ground and the pins. */
  frame: ViewProps;
  /** For each view in it that takes touches, by its corner: a touch says only where in that view it fell. */
  layerAt(corner: Point): ViewProps;
  isDragged(): boolean;
}

const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });

function fingersOf({ nativeEvent }: GestureResponderEvent, origin: Point): Fingers {
  const [one = nativeEvent, other = one] = nativeEvent.touches;
  return {
    x: (one.pageX + other.pageX) / 2 - origin.x,
    y: (one.pageY + other.pageY) / 2 - origin.y,
    count: nativeEvent.touches.length,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
  };
}

/** Tells taps, pans, pinches and drags apart, with React Native's responders, which the web has too. */
export function useMapTouches({ onMove, onTap, hold }: Actions): MapTouches {
  const current = useRef<Gesture>(undefined);

  function move(event: GestureResponderEvent): void {
    const gesture = current.current;
    if (!gesture) return;
    const [fingers, { last }] = [fingersOf(event, gesture.origin), gesture];
    if (!gesture.isMoving && fingers.count === 1 && apart(fingers, gesture.start) < SLOP) return;
    if (fingers.count > 1) gesture.held?.onDrop();
    const held = fingers.count > 1 ? undefined : gesture.held;
    current.current = { ...gesture, last: fingers, isMoving: true, held };
    if (held) held.onDrag(minus(fingers, gesture.start));
    else if (fingers.count === last.count)
      onMove(last, fingers, last.spread ? fingers.spread / last.spread : 1);
  }

  function release(): void {
    const gesture = current.current;
    if (!gesture) return;
    if (gesture.isMoving) gesture.held?.onDrop(minus(gesture.last, gesture.start));
    else onTap(gesture.start);
    // After the click that a browser may send.
    setTimeout(() => current.current === gesture && (current.current = undefined));
  }

  return {
    frame: {
      onStartShouldSetResponder: () => true,
      // A pan or a pinch that began on a pin is the map's.
      onMoveShouldSetResponderCapture(event) {
        move(event);
        return Boolean(current.current?.isMoving);
      },
      // On Android, true keeps the form around the map from scrolling.
      onResponderGrant: () => true,
      onResponderTerminationRequest: () => false,
      onResponderStart: move,
      onResponderMove: move,
      onResponderRelease: release,
      onResponderTerminate: () => current.current?.held?.onDrop(),
    },
    layerAt: (corner) => ({
      onStartShouldSetResponderCapture({ nativeEvent: { touches, locationX, locationY, pageX, pageY } }) {
        if (touches.length > 1 && current.current) return false;
        const start = { x: corner.x + locationX, y: corner.y + locationY };
        const origin = minus({ x: pageX, y: pageY }, start);
        const last = { ...start, count: 1, spread: 0 };
        current.current = { origin, start, last, isMoving: false, held: hold(start) };
        return false;
      },
    }),
    isDragged: useCallback(() => Boolean(current.current?.isMoving), []),
  };
}
