import type { Coordinates } from '@farm/domain/coordinates';
import { writeCoordinates } from '@farm/domain/input/typedCoordinates';
import { distanceKm } from '@farm/domain/places/distance';
import { isFarOff, likelyRegion } from '@farm/domain/places/farOff';
import { MAX_PLACES_PER_DAY, PLACE_KINDS, type NewPlace } from '@farm/domain/places/place';
import { placeFormSchema, typedPlace, type TypedPlace } from '@farm/domain/places/placeForm';
import { findRegion } from '@farm/domain/regions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { IconButton } from '@/components/Button';
import { Choice } from '@/components/form/Choice';
import { Labelled } from '@/components/form/Labelled';
import { RegionField } from '@/components/form/RegionField';
import { OnlineSaveButton } from '@/components/form/OnlineSaveButton';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TextField } from '@/components/form/TextField';
import { MapCanvas } from '@/components/map/MapCanvas';
import { pinOf } from '@/components/plots/PositionField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/services/toast';
import { useConfirm } from '@/hooks/useConfirm';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormats } from '@/i18n/formats';
import { newId } from '@/services/ids';
import { currentPosition } from '@/services/location';
import { useAddPlaceMutation, useEditPlaceMutation } from '@/store/placesApi';
import { useAccount } from '@/store/store';
import { LAYER_COLORS, PLACE_LOOKS } from './looks';

export function PlaceFormScreen({ navigation, route }: ScreenProps<'PlaceForm'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { near, edited, region = likelyRegion(near, findRegion(profile.region)).code } = route.params;
  const formats = useFormats();
  const confirm = useConfirm();
  const [addPlace] = useAddPlaceMutation();
  const [editPlace] = useEditPlaceMutation();
  const form = useDraftForm({
    name: edited ? `place ${edited.id}` : 'place',
    schema: placeFormSchema,
    // The position starts blank: a default would publish where the grower is standing.
    start: (): TypedPlace =>
      edited
        ? typedPlace(edited)
        : { id: newId(), name: '', kind: 'farm', position: '', region, openingNotes: '' },
  });
  const spot = pinOf(form.values.position);
  const [view, setView] = useState({ focus: [spot ?? near], spanM: route.params.region ? 50_000 : 5000 });

  const setSpot = (at: Coordinates): void => form.field('position').onChange(writeCoordinates(at));
  const locate = async (): Promise<void> => {
    const here = await currentPosition({ ask: true, precise: true });
    if (!here) return showToast(t('common.noLocation'), { failed: true });
    setSpot(here);
    setView({ focus: [here], spanM: 500 });
  };
  const isMeant = async (place: NewPlace): Promise<boolean> => {
    const centre = findRegion(place.region);
    if (!centre || !isFarOff(place, centre)) return true;
    const isSwapped = !isFarOff({ lat: place.lon, lon: place.lat }, centre);
    return confirm({
      title: t('places.farOff.title', {
        km: formats.number(distanceKm(place, centre), 0),
        region: centre.name,
      }),
      message: t(isSwapped ? 'places.farOff.swapped' : 'places.farOff.check'),
      confirmLabel: t('places.farOff.save'),
      cancelLabel: t('places.farOff.correct'),
    });
  };
  const submit = form.handleSubmit(async (place) => {
    if (!(await isMeant(place))) return;
    await (edited ? editPlace : addPlace)(place)
      .unwrap()
      .then((saved) => {
        form.close();
        showToast(t(edited ? 'common.saved' : 'places.added'));
        navigation.popTo('PlaceDetail', { placeId: saved.id, known: saved });
      }, form.showFailure);
  });

  const pins = spot && [
    { id: 'spot', at: spot, label: t('places.title'), color: LAYER_COLORS.place, onMove: setSpot },
  ];
  return (
    <Screen
      title={t(edited ? 'places.edit' : 'places.add')}
      offline={{ detail: t('places.needsConnection') }}
      footer={<OnlineSaveButton busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <TextField label={t('places.name')} {...form.input('name')} />
      <Choice
        label={t('places.kind')}
        {...form.field('kind')}
        options={PLACE_KINDS.map((value) => ({
          value,
          label: t(`places.kinds.${value}`),
          icon: PLACE_LOOKS[value].icon,
        }))}
      />
      <Labelled hint={t('places.positionHint')}>
        <View className="h-72 overflow-hidden rounded-xl border border-hairline">
          <MapCanvas label={t('places.mapLabel')} {...view} pins={pins} onPress={setSpot} />
          <View className="absolute right-2 top-2">
            <IconButton icon="crosshairs-gps" label={t('map.useLocation')} onPress={locate} />
          </View>
        </View>
      </Labelled>
      <TextField
        label={t('places.position')}
        {...form.input('position')}
        autoCorrect={false}
        onBlur={() => spot && setView({ ...view, focus: [spot] })}
      />
      <RegionField label={t('onboarding.region')} {...form.field('region')} />
      <TextField
        label={t('places.openingNotes')}
        hint={t('places.openingHint')}
        {...form.input('openingNotes')}
        multiline
      />
      <Text variant="caption" className="text-center">
        {t('places.limit', { most: MAX_PLACES_PER_DAY })}
      </Text>
    </Screen>
  );
}
