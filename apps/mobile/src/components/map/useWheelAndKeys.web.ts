import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from './camera';
import type { MoveMap } from './useMapTouches';

const STEP = 80;
const ARROWS: Record<string, Point | undefined> = {
  ArrowLeft: { x: STEP, y: 0 },
  ArrowRight: { x: -STEP, y: 0 },
  ArrowUp: { x: 0, y: STEP },
  ArrowDown: { x: 0, y: -STEP },
};

export function useWheelAndKeys(frame: RefObject<View | null>, onMove: MoveMap): void {
  const move = useEffectEvent(onMove);
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    // React's own wheel listener is passive, so it could not keep the page still.
    element.onwheel = (event) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const at = { x: event.clientX - left, y: event.clientY - top };
      // A pinch on a trackpad comes as small turns of the wheel with Ctrl.
      move(at, at, 2 ** (-event.deltaY / (event.ctrlKey ? 50 : 200)));
    };
    element.onkeydown = (event) => {
      const step = ARROWS[event.key];
      if (!step) return;
      event.preventDefault();
      move({ x: 0, y: 0 }, step, 1);
    };
  }, [frame]);
}
