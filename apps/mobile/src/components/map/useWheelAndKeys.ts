import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { MoveMap } from './useMapTouches';

/** A phone has neither. */
export const useWheelAndKeys: (frame: RefObject<View | null>, onMove: MoveMap) => void = () => undefined;
