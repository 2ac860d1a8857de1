import { alertsFor, headline, severity } from '@farm/domain/weather/alerts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { colors, TONES } from '@/theme/theme';
import { useNow } from '@/hooks/useNow';
import { usePlotWeather, useWeatherFormats } from '@/hooks/useWeather';
import { WARNING_LOOKS } from '@/theme/weatherLooks';
import { choosePlace } from '@/hooks/useWeatherPlace';

interface Props {
  /** The key of a place whose warnings are already on screen. */
  except?: string;
  className?: string;
}

/** One short row for frost and one for heavy rain at any plot, each leading to that plot's weather. */
export function PlotWarnings({ except, className = '' }: Props): ReactElement | null {
  const formats = useWeatherFormats();
  const navigation = useNavigation();
  const now = useNow();
  const places = usePlotWeather(now).filter(({ key }) => key !== except);
  const alerts = alertsFor(places).filter(({ kind }) => kind !== 'frost_risk');
  if (alerts.length === 0) return null;

  function open(plotId: string | undefined): void {
    if (plotId) choosePlace({ plotId });
    navigation.navigate('Tabs', { screen: 'Weather' });
  }

  return (
    <View className={`gap-2 ${className}`}>
      {alerts.map((alert) => {
        const { icon, tone } = WARNING_LOOKS[alert.kind];
        const { text, ground } = TONES[tone];
        const details = [
          alert.isSample && formats.t('weather.sample'),
          severity(alert, formats),
          formats.list(alert.plots.map(({ name }) => name)),
          alert.later.length > 0 && formats.t('weather.laterCount', { count: alert.later.length }),
        ];
        return (
          <Touch
            key={alert.kind}
            onPress={() => open(alert.plots[0]?.id)}
            className="flex-row items-center gap-3 rounded-xl py-1 pl-3 pr-1"
            style={{ backgroundColor: colors[ground] }}
          >
            <Icon name={icon} color={colors[text]} />
            <View className="flex-1">
              <Text variant="label" color={text} className="font-semibold">
                {headline(alert, now, formats)}
              </Text>
              <Text variant="caption" color="ink" numberOfLines={2} testID="excerpt">
                {details.filter(Boolean).join(' · ')}
              </Text>
            </View>
            <Icon name="chevron-right" color={colors[text]} />
          </Touch>
        );
      })}
    </View>
  );
}
