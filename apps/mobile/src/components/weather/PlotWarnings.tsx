import { groupBy } from '@farm/domain/costs/sums';
import { farmEvents, nextOfEachKind, type NextEvent } from '@farm/domain/weather/events';
import { headline, laterLine, oldNote, peakOf } from '@farm/domain/weather/wording';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useNow } from '@/hooks/useNow';
import { usePlots, usePlotWeather, useWeatherFormats } from '@/hooks/useWeather';
import { useOpenWarning } from '@/hooks/useWeatherPlace';
import { plotsLabel } from '@/i18n/plotWords';
import { colors, TONES } from '@/theme/theme';
import { WARNING_LOOKS } from '@/theme/weatherLooks';

function Segment({ event, now, isAlone }: { event: NextEvent; now: number; isAlone: boolean }): ReactElement {
  const formats = useWeatherFormats();
  const open = useOpenWarning();
  const plots = usePlots();
  const { icon, tone } = WARNING_LOOKS[event.kind];
  const { text, ground } = TONES[tone];
  // What casts doubt on the figures comes first, and each figure before its plot, so that neither is cut off.
  const doubt = event.isSample ? formats.t('advice.sample') : oldNote(event, now, formats);
  const peaks = formats.list([...groupBy(event.plots, ({ peak }) => peak)], ([peak, alike]) => {
    const ids = alike.map(({ plot }) => plot.id);
    return formats.t('weather.peakAt', {
      peak: peakOf({ ...event, peak }, formats),
      plot: plotsLabel(ids, plots, formats.t),
    });
  });
  const details = [peaks, laterLine(event.later, formats)];
  return (
    <Touch
      testID={`strip-${event.kind}`}
      onPress={() => open({ ...event, plotId: event.plots[0]?.plot.id })}
      className={`flex-1 flex-row items-center py-1 ${isAlone ? 'gap-3 pl-3 pr-1' : 'gap-1.5 px-2'}`}
      style={{ backgroundColor: colors[ground] }}
    >
      <Icon name={icon} size={isAlone ? 22 : 18} color={colors[text]} />
      <View className="flex-1">
        <Text variant={isAlone ? 'label' : 'caption'} color={text} className="font-semibold">
          {headline(event, now, formats)}
        </Text>
        <Text variant="caption" color="ink" numberOfLines={2} testID="excerpt">
          {[doubt, details.filter(Boolean).join(' · ')].filter(Boolean).join(' ')}
        </Text>
      </View>
      {isAlone && <Icon name="chevron-right" color={colors[text]} />}
    </Touch>
  );
}

/** The next frost and the next heavy rain at any plot, side by side. `except` is a place that is on screen already. */
export function PlotWarnings({ except, title }: { except?: string; title?: string }): ReactElement | null {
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
}
