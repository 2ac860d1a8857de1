import { writeCoordinates } from '@farm/domain/input/typedCoordinates';
import { findRegion } from '@farm/domain/regions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { NotLoaded } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { MapCanvas } from '@/components/map/MapCanvas';
import { SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ReportSheet } from '@/components/community/ReportSheet';
import type { ApiFailure } from '@/store/http';
import { usePlaceQuery } from '@/store/placesApi';
import { useOnline } from '@/store/store';
import { LAYER_COLORS, PLACE_LOOKS } from './looks';

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>): ReactElement {
  const { placeId, known } = route.params;
  const { t } = useTranslation();
  const online = useOnline();
  const [reporting, setReporting] = useState(false);
  const { currentData: place = known, error, refetch } = usePlaceQuery(placeId);
  const failure = error as ApiFailure | undefined;

  if (!place || failure?.status === 404)
    return (
      <Screen title={t('places.title')}>
        <NotLoaded read={{ failure, refetch }} />
      </Screen>
    );

  const pin = { id: place.id, at: place, label: place.name, color: LAYER_COLORS.place };
  return (
    <Screen title={t(`places.kinds.${place.kind}`)}>
      <View className="flex-row items-center gap-3">
        <IconDisc look={PLACE_LOOKS[place.kind]} size={56} />
        <View className="flex-1">
          <Text variant="title">{place.name}</Text>
          <Text color="muted">{findRegion(place.region)?.name}</Text>
        </View>
      </View>
      <View className="h-52 overflow-hidden rounded-xl border border-hairline">
        <MapCanvas label={t('places.mapLabel')} focus={[place]} spanM={1000} pins={[pin]} />
      </View>
      <SectionTitle title={t('places.position')} />
      <Text selectable>{writeCoordinates(place)}</Text>
      {place.openingNotes && (
        <>
          <SectionTitle title={t('places.openingNotes')} />
          <Text selectable>{place.openingNotes}</Text>
        </>
      )}
      <Button
        kind="secondary"
        icon="flag-outline"
        label={t('reports.action.place')}
        disabled={!online}
        onPress={() => setReporting(true)}
      />
      {reporting && (
        <ReportSheet targetType="place" targetId={place.id} onClose={() => setReporting(false)} />
      )}
    </Screen>
  );
}
