import { certainty } from '@farm/domain/weather/certainty';
import type { FarmEvent, PlaceWeather } from '@farm/domain/weather/events';
import { addDays } from '@farm/domain/weather/localTime';
import { stillAhead } from '@farm/domain/weather/report';
import { headline, oldNote, period, severity } from '@farm/domain/weather/wording';
import { useMemo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { useWeatherFormats } from '@/hooks/useWeather';

interface ChoiceProps {
  nights: readonly FarmEvent[];
  chosen: string;
  onChoose(night: string): void;
}

export function NightChoice({ nights, chosen, onChoose }: ChoiceProps): ReactElement | null {
  const { t, shortWeekday, degrees } = useWeatherFormats();
  if (nights.every(({ date }) => date === chosen)) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('frostChecklist.nights')}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {nights.map(({ date, peak }) => (
        <Chip
          key={date}
          role="radio"
          label={t('frostChecklist.night', {
            evening: shortWeekday(date),
            morning: shortWeekday(addDays(date, 1)),
            low: degrees(peak),
          })}
          selected={date === chosen}
          onPress={() => onChoose(date)}
        />
      ))}
    </ScrollView>
  );
}

export function NightBanner({ night, now }: { night: FarmEvent; now: number }): ReactElement {
  const formats = useWeatherFormats();
  const { t } = formats;
  const detail = [
    t('weather.warningDetail', { severity: severity(night, formats), period: period(night, now, formats) }),
    night.isSample ? t('advice.sample') : oldNote(night, now, formats),
  ];
  return (
    <Banner
      tone="cold"
      icon="snowflake"
      title={headline(night, now, formats)}
      detail={detail.filter(Boolean).join('\n')}
    />
  );
}

interface UnsureProps {
  places: readonly PlaceWeather[];
  night: FarmEvent | undefined;
  now: number;
}

/** A plot that the list leaves out must not pass for safe when its forecast cannot tell. */
export function UnsurePlots({ places, night, now }: UnsureProps): ReactElement | null {
  const { t, list } = useWeatherFormats();
  const unsure = useMemo(() => {
    const listed = new Set(night?.plots.map(({ plot }) => plot.id));
    return places
      .filter(({ weather }) => certainty(weather && stillAhead(weather, now), now) !== 'sure')
      .flatMap(({ plots }) => plots.filter(({ id }) => !listed.has(id)));
  }, [places, night, now]);
  if (unsure.length === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon="help-circle-outline"
      title={t('frostChecklist.unsure', { plots: list(unsure, ({ name }) => name) })}
      detail={t('frostChecklist.unsureDetail')}
    />
  );
}
