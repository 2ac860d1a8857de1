import type { Coordinates } from '@farm/domain/coordinates';
import { readCoordinates, writeCoordinates } from '@farm/domain/input/typedCoordinates';
import { MAX_PLACES_PER_DAY, PLACE_KINDS } from '@farm/domain/places/place';
import { placeFormSchema, type TypedPlace } from '@farm/domain/places/placeForm';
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
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/services/toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { currentPosition } from '@/services/location';
import { useAddPlaceMutation } from '@/store/placesApi';
import { useAccount } from '@/store/store';
import { LAYER_COLORS, PLACE_LOOKS } from './looks';

export function PlaceFormScreen({ navigation, route }: ScreenProps<'PlaceForm'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { near, region = profile.region ?? '' } = route.params;
  const [addPlace] = useAddPlaceMutation();
  const form = useDraftForm({
    name: 'place',
    schema: placeFormSchema,
    // The position starts blank: a default would publish where the grower is standing.
    start: (): TypedPlace => ({ name: '', kind: 'farm', position: '', region, openingNotes: '' }),
  });
  const typed = readCoordinates(form.values.position);
  const spot = typed && Math.abs(typed.lat) <= 85 && Math.abs(typed.lon) <= 180 ? typed : undefined;
  const [view, setView] = useState({ focus: [spot ?? near], spanM: route.params.region ? 100_000 : 5000 });

  const setSpot = (at: Coordinates): void => form.field('position').onChange(writeCoordinates(at));
  const locate = async (): Promise<void> => {
    const here = await currentPosition({ ask: true, precise: true });
    if (!here) return showToast(t('common.noLocation'), { failed: true });
    setSpot(here);
    setView({ focus: [here], spanM: 500 });
  };
  const submit = form.handleSubmit((place) =>
    addPlace(place)
      .unwrap()
      .then((added) => {
        form.close();
        showToast(t('places.added'));
        navigation.replace('PlaceDetail', { placeId: added.id, known: added });
      }, form.showFailure),
  );

  const pins = spot && [
    { id: 'spot', at: spot, label: t('places.title'), color: LAYER_COLORS.place, onMove: setSpot },
  ];
  return (
    <Screen
      title={t('places.add')}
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
        <View className="h-52 overflow-hidden rounded-xl border border-hairline">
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
