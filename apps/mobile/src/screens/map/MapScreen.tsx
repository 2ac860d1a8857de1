import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { isFarOff } from '@farm/domain/places/farOff';
import { RADII_KM, type RadiusKm } from '@farm/domain/places/place';
import { findRegion } from '@farm/domain/regions';
import { centreOf } from '@farm/domain/weather/forecast';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { RegionField } from '@/components/form/RegionField';
import { Screen } from '@/components/Screen';
import { showToast } from '@/services/toast';
import { usePlots } from '@/hooks/useWeather';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { useAccount } from '@/store/store';
import { AreaScreen } from './AreaScreen';
import { useWhereabouts } from './useWhereabouts';

const USUAL_RADIUS_KM = 20;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const home = findRegion(useAccount().profile.region);
  const { position, region, chooseRegion, locate } = useWhereabouts();
  const plots = usePlots();
  const [chosen, setChosen] = useState<{ centre?: Coordinates; radiusKm?: RadiusKm }>({});

  if (position === undefined)
    return (
      <Screen title={t('map.title')}>
        <ListSkeleton />
      </Screen>
    );

  const tryLocating = async (): Promise<void> => {
    if (await locate()) setChosen(({ radiusKm }) => ({ radiusKm }));
    else showToast(t('common.noLocation'), { failed: true });
  };
  const regionField = (
    <RegionField
      label={t('onboarding.region')}
      value={region?.code ?? null}
      onChange={(code) => {
        chooseRegion(code);
        setChosen({});
      }}
    />
  );

  const ownPlot = home && region === home ? plots.map(centreOf).find((at) => !isFarOff(at, home)) : undefined;
  const centre = chosen.centre ?? position ?? ownPlot ?? region;
  if (!centre)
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

  const whole = chosen.radiusKm ? undefined : region;
  const radiusKm = chosen.radiusKm ?? USUAL_RADIUS_KM;
  return (
    <AreaScreen
      area={{ ...approximate(centre), ...(whole ? { region: whole.code } : { radiusKm }) }}
      region={region?.code}
      emptyMessage={
        whole ? t('map.emptyRegion', { region: whole.name }) : t('map.emptyNearby', { km: radiusKm })
      }
      onCentre={(at) => setChosen({ centre: at, radiusKm })}
      onLocate={tryLocating}
    >
      {region && regionField}
      <View
        role="radiogroup"
        aria-label={t('map.radiusLabel')}
        className="flex-row flex-wrap justify-center gap-x-1"
      >
        {RADII_KM.map((km) => (
          <Chip
            key={km}
            role="radio"
            label={t('map.radius', { km })}
            selected={!whole && km === radiusKm}
            onPress={() => setChosen({ ...chosen, radiusKm: km })}
          />
        ))}
        {region && (
          <Chip
            role="radio"
            label={t('map.wholeRegion')}
            selected={Boolean(whole)}
            onPress={() => setChosen({ centre: chosen.centre })}
          />
        )}
      </View>
    </AreaScreen>
  );
}
