import type { Coordinates } from '@farm/domain/coordinates';
import { distanceKm } from '@farm/domain/places/distance';
import { isFarOff } from '@farm/domain/places/farOff';
import { findRegion } from '@farm/domain/regions';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '@/navigation/routes';
import type { MapPin } from '@/components/map/mapTypes';
import { usePlots } from '@/hooks/useWeather';
import { readOf } from '@/store/api';
import type { ApiFailure } from '@/store/http';
import { useNearbyActivityQuery, usePlacesQuery, type Area } from '@/store/placesApi';
import { PLOT_LOOKS, type Look } from '@/theme/looks';
import { ACTIVITY_LOOK, LAYER_COLORS, PLACE_LOOKS } from './looks';

export interface MapItem extends MapPin {
  detail: string;
  look: Look;
  km: number;
  onPress(): void;
}

export interface MapItems {
  /** Nearest first, but the grower's own plots last: thirty beds would bury the rest. */
  items: MapItem[];
  loading: boolean;
  failure: ApiFailure | undefined;
  hasMore: boolean;
  refetch(): unknown;
}

export function useMapItems(area: Area): MapItems {
  const { lat, lon, radiusKm = Infinity } = area;
  const region = findRegion(area.region);
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const plots = usePlots();
  const places = readOf(usePlacesQuery(area));
  const posts = readOf(useNearbyActivityQuery(area));

  const items = useMemo(() => {
    const located = (at: Coordinates): Pick<MapItem, 'at' | 'km'> => ({
      at,
      km: distanceKm({ lat, lon }, at),
    });
    const isNear = ({ km }: MapItem): boolean => km <= radiusKm;
    const ownPlots = plots.map((plot): MapItem => ({
      id: plot.id,
      ...located({ lat: plot.centerLat, lon: plot.centerLon }),
      label: plot.name,
      detail: t('map.plot'),
      color: LAYER_COLORS.plot,
      look: PLOT_LOOKS[plot.type],
      onPress: () => navigation.navigate('PlotDetail', { plotId: plot.id }),
    }));
    const publicPlaces = (places.data?.items ?? []).map((place): MapItem => ({
      id: place.id,
      ...located(place),
      label: place.name,
      detail: t(`places.kinds.${place.kind}`),
      color: LAYER_COLORS.place,
      look: PLACE_LOOKS[place.kind],
      onPress: () => navigation.navigate('PlaceDetail', { placeId: place.id, known: place }),
    }));
    const activity = (posts.data?.items ?? []).map((post): MapItem => ({
      id: post.id,
      ...located(post as Coordinates),
      label: post.authorName,
      detail: post.text || t(post.intervention ? `types.${post.intervention.type}` : 'map.photos'),
      color: LAYER_COLORS.activity,
      look: ACTIVITY_LOOK,
      onPress: () => navigation.navigate('Post', { postId: post.id, known: post }),
    }));
    const plotsHere = ownPlots.filter(({ at }) => !region || !isFarOff(at, region));
    return [[...publicPlaces, ...activity], plotsHere].flatMap((some) =>
      some.filter(isNear).sort((a, b) => a.km - b.km),
    );
  }, [plots, places.data, posts.data, lat, lon, radiusKm, region, navigation, t]);

  return {
    items,
    loading: !places.data && !places.failure,
    failure: places.failure ?? posts.failure,
    hasMore: Boolean(places.data?.next ?? posts.data?.next),
    refetch: () => Promise.all([places.refetch(), posts.refetch()]),
  };
}
