import type { Coordinates } from '@farm/domain/coordinates';
import type { Place } from '@farm/domain/places/place';
import type { Feature } from '@/navigation/routes';
import { MapScreen } from './MapScreen';
import { PlaceDetailScreen } from './PlaceDetailScreen';
import { PlaceFormScreen } from './PlaceFormScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Map: undefined;
    /** `known` shows until the server answers, and offline. */
    PlaceDetail: { placeId: string; known?: Place };
    PlaceForm: { near: Coordinates; region?: string; edited?: Place };
  }
}

export const mapFeature: Feature = {
  screens: { Map: MapScreen, PlaceDetail: PlaceDetailScreen, PlaceForm: PlaceFormScreen },
  tiles: [{ screen: 'Map', label: 'map.title', icon: 'map-marker-radius', color: '#FF9E80' }],
};
