import { byUrgency, type Recommendation, type Rule } from '@farm/domain/advice/recommendation';
import { taskFrom, taskIdOf } from '@farm/domain/advice/taskFrom';
import { toInstant } from '@farm/domain/weather/localTime';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { SectionTitle } from '@/components/Row';
import { Text } from '@/components/Text';
import { showToast } from '@/services/toast';
import { useLogbook, useLogbookPart, useSave } from '@/hooks/useLogbook';
import { localDay } from '@/i18n/formats';
import { addToOutbox } from '@/services/outbox/outbox';
import { refreshWeather } from '@/services/weather/refresh';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { useAccount, useAppSelector } from '@/store/store';
import { weatherApi } from '@/store/weatherApi';
import { TYPE_LOOKS, type Look } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { useNow } from '@/hooks/useNow';
import { usePlots } from '@/hooks/useWeather';

// A farm can have one for each of its species, which would bury what follows the list.
const FIRST_COST_ADVICE = 2;

const RULE_LOOKS: Record<Rule, Look> = {
  cover_crops: { icon: 'snowflake', color: colors.cold, tint: colors['cold-tint'] },
  frost_risk: { icon: 'snowflake-thermometer', color: colors.cold, tint: colors.field },
  hold_inputs: { icon: 'weather-pouring', color: colors.caution, tint: colors['caution-tint'] },
  skip_watering: { icon: 'water-off', color: colors['accent-text'], tint: colors['accent-tint'] },
  water: TYPE_LOOKS.watering,
  cost: { icon: 'currency-eur', color: colors['accent-text'], tint: colors['accent-tint'] },
};

function RecommendationCard({ item }: { item: Recommendation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();
  const save = useSave();
  const id = taskIdOf(item);
  const isPlanned = useLogbookPart((logbook) => logbook.view().tasks.some((task) => task.id === id));
  const logbook = useLogbook();

  async function plan(): Promise<void> {
    const record = taskFrom(item, logbook.view(), localDay(Date.now()));
    if (await save({ resource: 'tasks', record })) showToast(t('advice.taskSaved'));
  }

  return (
    <Card testID="recommendation" className="gap-2 !pb-2">
      <View className="flex-row gap-3">
        <IconDisc look={RULE_LOOKS[item.rule]} size={40} />
        <View className="flex-1 gap-1">
          <Text variant="heading">{item.text}</Text>
          <Text variant="caption">{item.reason}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end">
        <Button
          kind="link"
          label={t('advice.dismiss')}
          onPress={() => void addToOutbox(email, { kind: 'dismissal', id: item.id, dismissed: true })}
        />
        {isPlanned ? (
          <Button
            kind="link"
            icon="check"
            label={t('advice.planned')}
            onPress={() => navigation.navigate('Planner')}
          />
        ) : (
          <Button kind="secondary" label={t('advice.makeTask')} onPress={() => void plan()} />
        )}
      </View>
    </Card>
  );
}

/** The server's advice as this phone last heard it, without what is dismissed or over. */
export function RecommendationList(): ReactElement {
  const { t } = useTranslation();
  const { currentData: advice, error } = weatherApi.endpoints.recommendations.useQueryState();
  const outbox = useAppSelector((state) => state.outbox);
  const plots = usePlots();
  const now = toInstant(useNow());
  const [unfolded, setUnfolded] = useState(false);
  useFocusEffect(useCallback(() => void refreshWeather(), []));

  const items = (advice?.items ?? [])
    .filter(
      ({ id, dismissed, expiresAt }) =>
        !dismissed && !outbox.some((item) => item.id === id) && (expiresAt === null || expiresAt > now),
    )
    .filter(({ plotIds }) => plotIds.length === 0 || plots.some(({ id }) => plotIds.includes(id)))
    .sort(byUrgency);
  const isLoading = !advice && !error;
  const folded = unfolded ? [] : items.filter(({ rule }) => rule === 'cost').slice(FIRST_COST_ADVICE);
  return (
    <View className="gap-3">
      <SectionTitle title={t('advice.title')} />
      {items.map((item) => !folded.includes(item) && <RecommendationCard key={item.id} item={item} />)}
      {folded.length > 0 && (
        <Button
          kind="link"
          label={t('advice.showMore', { count: folded.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
      {isLoading && <ListSkeleton rows={1} />}
      {!isLoading && items.length === 0 && (
        <Text variant="caption">{t(advice ? 'advice.none' : 'advice.notLoaded')}</Text>
      )}
    </View>
  );
}
