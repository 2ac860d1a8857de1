import { isDismissed } from '@farm/domain/advice/marks';
import { byUrgency, type Recommendation } from '@farm/domain/advice/recommendation';
import { leastCertain, oldestOf } from '@farm/domain/weather/certainty';
import { toInstant } from '@farm/domain/weather/localTime';
import { stillAhead } from '@farm/domain/weather/report';
import { oldNote } from '@farm/domain/weather/wording';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/Row';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { usePlots, usePlotWeather, useWeatherFormats } from '@/hooks/useWeather';
import { refreshWeather } from '@/services/weather/refresh';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { useAppSelector } from '@/store/store';
import { weatherApi } from '@/store/weatherApi';
import { RecommendationCard } from './RecommendationCard';

// A farm can have one for each of its species, which would bury what follows the list.
const FIRST_COST_ADVICE = 2;

/** The advice that still holds, with the dismissals and undoings that the server has yet to hear of. */
function useStanding(advice: readonly Recommendation[], now: number): Recommendation[] {
  const plots = usePlots();
  const waiting = useAppSelector((state) => state.outbox).filter((item) => item.kind === 'dismissal');
  const dismissals = waiting.filter(({ dismissed }) => dismissed);
  const undone = waiting.filter(({ dismissed }) => !dismissed).map(({ id }) => id);
  return advice
    .filter(({ expiresAt }) => expiresAt === null || expiresAt > toInstant(now))
    .filter(({ plotIds }) => plotIds.length === 0 || plots.some(({ id }) => plotIds.includes(id)))
    .map((item) => ({ ...item, dismissed: !undone.includes(item.id) && isDismissed(item, dismissals) }))
    .sort(byUrgency);
}

/** "Nothing to act on" is an all-clear, which needs a sure forecast for every plot. */
function NoAdvice({ now }: { now: number }): ReactElement {
  const { t } = useTranslation();
  const places = usePlotWeather().map(({ weather }) => ({ weather: weather && stillAhead(weather, now) }));
  if (places.length === 0) return <Text variant="caption">{t('advice.noPlots')}</Text>;
  const certainty = leastCertain(places, now);
  return (
    <Text variant="caption">{t(certainty === 'sure' ? 'advice.none' : `advice.unsure.${certainty}`)}</Text>
  );
}

function NotUpdated({ now }: { now: number }): ReactElement {
  const formats = useWeatherFormats();
  const forecasts = usePlotWeather().flatMap(({ weather }) => weather ?? []);
  const age = forecasts.length > 0 && oldNote({ fetchedAt: oldestOf(forecasts) }, now, formats);
  return <Text variant="caption">{[formats.t('advice.notUpdated'), age].filter(Boolean).join(' ')}</Text>;
}

/** The server's advice as this phone last heard it. */
export function RecommendationList(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { currentData: page, error } = weatherApi.endpoints.recommendations.useQueryState();
  const [showsAllCosts, setShowsAllCosts] = useState(false);
  const [showsDismissed, setShowsDismissed] = useState(false);
  useFocusEffect(useCallback(() => void refreshWeather(), []));

  const items = useStanding(page?.items ?? [], now);
  const dismissed = items.filter((item) => item.dismissed);
  const open = items.filter((item) => !item.dismissed);
  const folded = showsAllCosts ? [] : open.filter(({ rule }) => rule === 'cost').slice(FIRST_COST_ADVICE);
  return (
    <View className="gap-3">
      <SectionTitle title={t('advice.title')} />
      {!page && !error && <ListSkeleton rows={1} />}
      {error && items.length === 0 && <Text variant="caption">{t('advice.notLoaded')}</Text>}
      {error && items.length > 0 && <NotUpdated now={now} />}
      {page && !error && items.length === 0 && <NoAdvice now={now} />}
      {open.map((item) => !folded.includes(item) && <RecommendationCard key={item.id} item={item} />)}
      {folded.length > 0 && (
        <Button
          kind="link"
          label={t('advice.showMore', { count: folded.length })}
          onPress={() => setShowsAllCosts(true)}
        />
      )}
      {dismissed.length > 0 && (
        <Button
          kind="link"
          label={
            showsDismissed
              ? t('advice.hideDismissed')
              : t('advice.showDismissed', { count: dismissed.length })
          }
          onPress={() => setShowsDismissed(!showsDismissed)}
        />
      )}
      {showsDismissed && dismissed.map((item) => <RecommendationCard key={item.id} item={item} />)}
    </View>
  );
}
