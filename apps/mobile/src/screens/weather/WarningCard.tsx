import type { NextEvent } from '@farm/domain/weather/events';
import { headline, laterLine, oldNote, period, severity } from '@farm/domain/weather/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useWeatherFormats } from '@/hooks/useWeather';
import { useOpenWarning } from '@/hooks/useWeatherPlace';
import { colors, TONES } from '@/theme/theme';
import { WARNING_LOOKS } from '@/theme/weatherLooks';

/** When, how much and which plots. A mere risk of frost is grey, and frost at a plot opens its checklist. */
export function WarningCard({ event, now }: { event: NextEvent; now: number }): ReactElement {
  const formats = useWeatherFormats();
  const open = useOpenWarning();
  const { t, list, celsius } = formats;
  const { kind, plots } = event;
  const { icon, tone } = WARNING_LOOKS[kind];
  const { text, ground } = TONES[tone];
  const isRisk = kind === 'frost_risk';
  const hasChecklist = kind === 'frost' && plots.length > 0;
  const look = isRisk
    ? { icon, color: colors.cold, tint: colors.page }
    : { icon, color: colors.page, tint: colors[text] };
  const notes = [
    list(plots, ({ plot }) => plot.name),
    laterLine(event.later, formats),
    oldNote(event, now, formats),
  ];

  const className = 'flex-row gap-3 p-3';
  const contents = (
    <>
      <IconDisc look={look} size={40} />
      <View className="flex-1">
        <Text variant="heading" color={isRisk ? 'ink' : text}>
          {headline(event, now, formats)}
        </Text>
        <Text variant="label">
          {t(isRisk ? 'weather.riskDetail' : 'weather.warningDetail', {
            severity: severity(event, formats),
            temperature: celsius(event.peak),
            period: period(event, now, formats),
          })}
        </Text>
        {notes.some(Boolean) && <Text variant="caption">{notes.filter(Boolean).join('\n')}</Text>}
        {hasChecklist && (
          <View className="flex-row items-center pt-1">
            <Text variant="label" color={text} className="shrink font-semibold">
              {t('frostChecklist.title')}
            </Text>
            <Icon name="chevron-right" size={18} color={colors[text]} />
          </View>
        )}
      </View>
    </>
  );
  return (
    <View
      role="alert"
      testID={`warning-${kind}`}
      className="rounded-xl"
      style={{ backgroundColor: colors[ground] }}
    >
      {hasChecklist ? (
        <Touch className={className} onPress={() => open(event)}>
          {contents}
        </Touch>
      ) : (
        <View className={className}>{contents}</View>
      )}
    </View>
  );
}
