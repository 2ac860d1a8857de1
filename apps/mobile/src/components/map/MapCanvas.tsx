import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { MapCanvasProps } from './mapTypes';
import { DrawnMap } from './DrawnMap';
import { PlatformMap } from './PlatformMap';

/** Fills its parent. Android's own map needs a key, which Expo Go brings along. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const hasMap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey || isRunningInExpoGo();
  return hasMap ? <PlatformMap {...props} /> : <DrawnMap {...props} />;
}
