import { groupBy } from '@farm/domain/costs/sums';
import { farmEvents, nextOfEachKind, type NextEvent } from '@farm/domain/weather/events';
import type { WeatherFormats } from '@farm/domain/weather/formats';
import { headline, laterLine, oldNote, peakOf, severity } from '@farm/domain/weather/wording';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useNow } from '@/hooks/useNow';
import { usePlotWeather, useWeatherFormats } from '@/hooks/useWeather';
import { useOpenWarning } from '@/hooks/useWeatherPlace';
import { colors, TONES } from '@/theme/theme';
import { WARNING_LOOKS } from '@/theme/weatherLooks';

/** About two lines. */
const LETTERS = { alone: 84, beside: 46 };
const NAMES_SHOWN = 3;

/** The fullest wording that fits, so that no name is cut: each plot's figure, the worst plot's, or the worst figure. */
function figures(event: NextEvent, room: number, formats: WeatherFormats): string {
  const { t, list } = formats;
  const peakAt = (peak: number, plot?: string): string =>
    t('weather.peakAt', { peak: peakOf({ ...event, peak }, formats), plot });
  const each = list([...groupBy(event.plots, ({ peak }) => peak)], ([peak, alike]) =>
    peakAt(
      peak,
      alike.length > NAMES_SHOWN
        ? t('plots.count', { count: alike.length })
        : alike.map(({ plot }) => plot.name).join(', '),
    ),
  );
  const count = event.plots.length;
  const wordings = [
    [each, laterLine(event.later, formats)].filter(Boolean).join(' · '),
    each,
    count > 1
      ? t('weather.list.more', { names: peakAt(event.peak, event.plots[0]?.plot.name), count: count - 1 })
      : each,
  ];
  return (
    wordings.find(({ length }) => length <= room) ??
    `${severity(event, formats)} · ${t('plots.count', { count })}`
  );
}

function Segment({ event, now, isAlone }: { event: NextEvent; now: number; isAlone: boolean }): ReactElement {
  const formats = useWeatherFormats();
  const open = useOpenWarning();
  const { icon, tone } = WARNING_LOOKS[event.kind];
  const { text, ground } = TONES[tone];
  const doubt = event.isSample ? formats.t('advice.sample') : oldNote(event, now, formats);
  const room = (isAlone ? LETTERS.alone : LETTERS.beside) - (doubt?.length ?? 0);
  return (
    <Touch
      testID={`strip-${event.kind}`}
      onPress={() => open({ ...event, plotId: event.plots[0]?.plot.id })}
      className={`flex-1 flex-row items-center py-1 ${isAlone ? 'gap-3 pl-3 pr-1' : 'px-2.5'}`}
      style={{ backgroundColor: colors[ground] }}
    >
      {isAlone && <Icon name={icon} color={colors[text]} />}
      <View className="flex-1">
        <Text variant={isAlone ? 'label' : 'caption'} color={text} className="font-semibold">
          {headline(event, now, formats)}
        </Text>
        <Text variant="caption" color="ink">
          {[doubt, figures(event, room, formats)].filter(Boolean).join(' ')}
        </Text>
      </View>
      {isAlone && <Icon name="chevron-right" color={colors[text]} />}
    </Touch>
  );
}

/** The next frost and the next heavy rain at any plot, side by side. `except` is a place that is on screen already. */
export const PlotWarnings = memo(function PlotWarnings({
  except,
  title,
}: {
  except?: string;
  title?: string;
}): ReactElement | null {
  const now = useNow();
  const places = usePlotWeather();
  const events = useMemo(() => {
    const shown = places.filter(({ key }) => key !== except);
    return nextOfEachKind(farmEvents(shown, now)).filter(({ kind }) => kind !== 'frost_risk');
  }, [places, except, now]);
  if (events.length === 0) return null;
  return (
    <View className="gap-1">
      {title && <Text variant="caption">{title}</Text>}
      <View testID="warning-strip" className="flex-row overflow-hidden rounded-xl">
        {events.map((event) => (
          <Segment key={event.kind} event={event} now={now} isAlone={events.length === 1} />
        ))}
      </View>
    </View>
  );
});
