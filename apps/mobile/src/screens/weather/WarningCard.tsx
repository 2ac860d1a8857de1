import { headline, period, severity, type Alert } from '@farm/domain/weather/alerts';
import { localDay } from '@farm/domain/weather/localTime';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, TONES } from '@/theme/theme';
import { useWeatherFormats } from '@/hooks/useWeather';
import { WARNING_LOOKS } from '@/theme/weatherLooks';

/** When, how much and which plots. A mere risk of frost is grey. */
export function WarningCard({ alert, now }: { alert: Alert; now: number }): ReactElement {
  const formats = useWeatherFormats();
  const { t, list, celsius, degrees, number, shortWeekday } = formats;
  const { icon, tone } = WARNING_LOOKS[alert.kind];
  const { text, ground } = TONES[tone];
  const isRisk = alert.kind === 'frost_risk';
  const later = alert.later.map((spell) => {
    const peak =
      spell.kind === 'heavy_rain'
        ? t('weather.units.rate', { value: number(spell.peak) })
        : degrees(spell.peak);
    return `${shortWeekday(localDay(spell, spell.startsAt))}\u00a0${peak}`;
  });
  const look = isRisk
    ? { icon, color: colors.cold, tint: colors.page }
    : { icon, color: colors.page, tint: colors[text] };

  return (
    <View
      role="alert"
      testID={`warning-${alert.kind}`}
      className="flex-row gap-3 rounded-xl p-3"
      style={{ backgroundColor: colors[ground] }}
    >
      <IconDisc look={look} size={40} />
      <View className="flex-1">
        <Text variant="heading" color={isRisk ? 'ink' : text}>
          {headline(alert, now, formats)}
        </Text>
        <Text variant="label">
          {t(isRisk ? 'weather.riskDetail' : 'weather.warningDetail', {
            severity: severity(alert, formats),
            temperature: celsius(alert.peak),
            period: period(alert, now, formats),
          })}
        </Text>
        {alert.plots.length > 0 && <Text variant="caption">{list(alert.plots.map(({ name }) => name))}</Text>}
        {later.length > 0 && (
          <Text variant="caption">{t('weather.laterSpells', { spells: list(later) })}</Text>
        )}
      </View>
    </View>
  );
}
