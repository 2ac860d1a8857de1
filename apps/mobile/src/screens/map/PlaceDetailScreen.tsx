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
import { useConfirm } from '@/hooks/useConfirm';
import { showToast } from '@/services/toast';
import type { ApiFailure } from '@/store/http';
import { useDeletePlaceMutation, usePlaceQuery } from '@/store/placesApi';
import { useOnline } from '@/store/store';
import { LAYER_COLORS, PLACE_LOOKS } from './looks';

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>): ReactElement {
  const { placeId, known } = route.params;
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useConfirm();
  const [deletePlace, deletion] = useDeletePlaceMutation();
  const [reporting, setReporting] = useState(false);
  const { currentData: place = known, error, refetch } = usePlaceQuery(placeId);
  const failure = error as ApiFailure | undefined;

  if (!place || failure?.status === 404)
    return (
      <Screen title={t('places.title')}>
        <NotLoaded read={{ failure, refetch }} />
      </Screen>
    );

  const remove = async (): Promise<void> => {
    const title = t('places.deleteTitle', { name: place.name });
    if (!(await confirm({ title, message: t('places.deleteMessage'), confirmLabel: t('common.delete') })))
      return;
    const { error: refusal } = await deletePlace(place.id);
    if (refusal) return showToast((refusal as ApiFailure).message, { failed: true });
    showToast(t('places.deleted'));
    navigation.goBack();
  };

  const pin = {
    id: place.id,
    at: place,
    label: place.name,
    color: LAYER_COLORS.place,
    look: PLACE_LOOKS[place.kind],
  };
  return (
    <Screen title={t(`places.kinds.${place.kind}`)}>
      <View className="flex-row items-center gap-3">
        <IconDisc look={PLACE_LOOKS[place.kind]} size={56} />
        <View className="flex-1">
          <Text variant="title">{place.name}</Text>
          <Text color="muted">{findRegion(place.region)?.name}</Text>
        </View>
      </View>
      <View className="h-64 overflow-hidden rounded-xl border border-hairline">
        <MapCanvas label={t('places.mapLabel')} focus={[place]} spanM={8000} pins={[pin]} />
      </View>
      <SectionTitle title={t('places.position')} />
      <Text selectable>{writeCoordinates(place)}</Text>
      {place.openingNotes && (
        <>
          <SectionTitle title={t('places.openingNotes')} />
          <Text selectable>{place.openingNotes}</Text>
        </>
      )}
      {place.isMine ? (
        <>
          <Button
            kind="secondary"
            icon="pencil-outline"
            label={t('places.edit')}
            disabled={!online}
            onPress={() => navigation.navigate('PlaceForm', { near: place, edited: place })}
          />
          <Button
            kind="danger"
            label={t('places.delete')}
            disabled={!online}
            busy={deletion.isLoading}
            onPress={remove}
          />
        </>
      ) : (
        <Button
          kind="secondary"
          icon="flag-outline"
          label={t('reports.action.place')}
          disabled={!online}
          onPress={() => setReporting(true)}
        />
      )}
      {reporting && (
        <ReportSheet targetType="place" targetId={place.id} onClose={() => setReporting(false)} />
      )}
    </Screen>
  );
}
