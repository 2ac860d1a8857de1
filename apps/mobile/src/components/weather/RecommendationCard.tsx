import { plannedTask } from '@farm/domain/advice/marks';
import type { Recommendation, Rule } from '@farm/domain/advice/recommendation';
import { taskFrom } from '@farm/domain/advice/taskFrom';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { now } from '@/config/clock';
import { useLogbook, useLogbookPart, useSave } from '@/hooks/useLogbook';
import { localDay } from '@/i18n/formats';
import { showToast } from '@/services/toast';
import { markAdvice } from '@/services/weather/advice';
import { useAccount, useAppSelector } from '@/store/store';
import { TYPE_LOOKS, type Look } from '@/theme/looks';
import { colors } from '@/theme/theme';

const RULE_LOOKS: Record<Rule, Look> = {
  cover_crops: { icon: 'snowflake', color: colors.cold, tint: colors['cold-tint'] },
  frost_risk: { icon: 'snowflake-thermometer', color: colors.cold, tint: colors.field },
  hold_inputs: { icon: 'weather-pouring', color: colors.caution, tint: colors['caution-tint'] },
  skip_watering: { icon: 'water-off', color: colors['accent-text'], tint: colors['accent-tint'] },
  water: TYPE_LOOKS.watering,
  cost: { icon: 'currency-eur', color: colors['accent-text'], tint: colors['accent-tint'] },
};

function PlanButton({ item }: { item: Recommendation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();
  const logbook = useLogbook();
  const save = useSave();
  const tasks = useLogbookPart(() => logbook.view().tasks);
  const plans = useAppSelector((state) => state.outbox).filter((waiting) => waiting.kind === 'plan');

  async function plan(): Promise<void> {
    const record = taskFrom(item, logbook.view(), localDay(now()));
    const isSaved =
      (await save({ resource: 'tasks', record })) &&
      (await markAdvice(email, { kind: 'plan', id: item.id, taskId: record.id, scope: item.scope }));
    if (isSaved) showToast(t('advice.taskSaved'));
  }

  return plannedTask(item, plans, tasks) ? (
    <Button
      kind="link"
      icon="check"
      label={t('advice.planned')}
      onPress={() => navigation.navigate('Planner')}
    />
  ) : (
    <Button kind="secondary" label={t('advice.makeTask')} onPress={() => void plan()} />
  );
}

export function RecommendationCard({ item }: { item: Recommendation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();
  const { id, rule, scope, dismissed } = item;

  const restore = (): void => void markAdvice(email, { kind: 'dismissal', id, dismissed: false });
  async function dismiss(): Promise<void> {
    if (await markAdvice(email, { kind: 'dismissal', id, dismissed: true, scope }))
      showToast(t('advice.dismissed'), { action: { label: t('common.undo'), onPress: restore } });
  }

  return (
    <Card testID={dismissed ? 'dismissed-recommendation' : 'recommendation'} className="gap-2 !pb-2">
      <View className="flex-row gap-3">
        <IconDisc look={RULE_LOOKS[rule]} size={40} />
        <View className="flex-1 gap-1">
          <Text variant="heading" color={dismissed ? 'muted' : 'ink'}>
            {item.text}
          </Text>
          <Text variant="caption">{item.reason}</Text>
        </View>
      </View>
      {rule === 'cover_crops' && scope && item.plotIds.length > 0 && !dismissed && (
        <View className="border-y border-field">
          <Row
            icon="format-list-checks"
            title={t('frostChecklist.title')}
            onPress={() => navigation.navigate('FrostChecklist', { night: scope.event })}
          />
        </View>
      )}
      <View className="flex-row flex-wrap justify-end">
        {dismissed ? (
          <Button kind="link" icon="undo" label={t('advice.restore')} onPress={restore} />
        ) : (
          <>
            <Button kind="link" label={t('advice.dismiss')} onPress={() => void dismiss()} />
            <PlanButton item={item} />
          </>
        )}
      </View>
    </Card>
  );
}
