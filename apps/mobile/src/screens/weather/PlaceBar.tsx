import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { byName } from '@/i18n/names';
import { PLOT_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { usePlots } from '@/hooks/useWeather';
import { choosePlace, type Place } from '@/hooks/useWeatherPlace';

const HERE = 'here';

export function PlaceBar({ place, onLocate }: { place: Place; onLocate(): void }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const plots = usePlots();

  function pick(value: string): void {
    setPicking(false);
    if (value === HERE) onLocate();
    else choosePlace({ plotId: value });
  }

  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <Touch
        aria-label={t('weather.choosePlace', { name: place.name })}
        onPress={() => setPicking(true)}
        className="flex-1 flex-row items-center gap-2 rounded-full bg-field px-4"
      >
        <Icon name="map-marker" size={20} />
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {place.name}
        </Text>
        <Icon name="chevron-down" color={colors.muted} />
      </Touch>
      <IconButton icon="crosshairs-gps" label={t('weather.useLocation')} onPress={onLocate} />
      {isPicking && (
        <PickerSheet
          title={t('weather.place')}
          options={[
            { value: HERE, label: t('weather.myLocation'), icon: 'crosshairs-gps' },
            ...byName(plots).map(({ id, name, type }) => ({
              value: id,
              label: name,
              icon: PLOT_LOOKS[type].icon,
            })),
          ]}
          selected={[place.plotId ?? null]}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
