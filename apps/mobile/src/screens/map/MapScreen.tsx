import { approximate } from '@farm/domain/coordinates';
import { RADII_KM, type RadiusKm } from '@farm/domain/places/place';
import { findRegion } from '@farm/domain/regions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { RegionField } from '@/components/form/RegionField';
import { Screen } from '@/components/Screen';
import { showToast } from '@/services/toast';
import { useLogbookPart } from '@/hooks/useLogbook';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { useAccount } from '@/store/store';
import { AreaScreen } from './AreaScreen';
import { useWhereabouts } from './useWhereabouts';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const home = findRegion(useAccount().profile.region);
  const { position, region, chooseRegion, locate } = useWhereabouts();
  const plot = useLogbookPart((logbook) => logbook.view().plots[0]);
  const [radiusKm, setRadiusKm] = useState<RadiusKm>(20);

  if (position === undefined)
    return (
      <Screen title={t('map.title')}>
        <ListSkeleton />
      </Screen>
    );

  if (position)
    return (
      <AreaScreen area={{ ...position, radiusKm }} emptyMessage={t('map.emptyNearby', { km: radiusKm })}>
        <View
          role="radiogroup"
          aria-label={t('map.radiusLabel')}
          className="flex-row flex-wrap justify-center gap-x-2"
        >
          {RADII_KM.map((km) => (
            <Chip
              key={km}
              role="radio"
              label={t('map.radius', { km })}
              selected={km === radiusKm}
              onPress={() => setRadiusKm(km)}
            />
          ))}
        </View>
      </AreaScreen>
    );

  const tryLocating = async (): Promise<void> => {
    if (!(await locate())) showToast(t('common.noLocation'), { failed: true });
  };
  const regionField = (
    <RegionField label={t('onboarding.region')} value={region?.code ?? null} onChange={chooseRegion} />
  );

  if (!region)
    return (
      <Screen title={t('map.title')}>
        <EmptyState icon="map-marker-off-outline" message={t('map.chooseRegion')} />
        {regionField}
        {home && (
          <Button
            label={t('map.showRegion', { region: home.name })}
            onPress={() => chooseRegion(home.code)}
          />
        )}
        <Button kind="link" label={t('map.useLocation')} onPress={tryLocating} />
      </Screen>
    );

  // A region is wider than any radius, so in the grower's own, "nearby" means near their plot.
  const centre = approximate(region === home && plot ? { lat: plot.centerLat, lon: plot.centerLon } : region);
  return (
    <AreaScreen
      area={{ ...centre, radiusKm: Math.max(...RADII_KM), region: region.code }}
      emptyMessage={t('map.emptyRegion', { region: region.name })}
    >
      <View className="flex-row items-end gap-2">
        <View className="flex-1">{regionField}</View>
        <IconButton icon="crosshairs-gps" label={t('map.useLocation')} onPress={tryLocating} />
      </View>
    </AreaScreen>
  );
}
