import { plannerWeek } from '@farm/domain/logbook/planner';
import { statusOf } from '@farm/domain/logbook/taskEntries';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLogbook, useLogbookView } from '@/hooks/useLogbook';
import { useNow } from '@/hooks/useNow';
import { localDay, useFormats } from '@/i18n/formats';
import { entryStates } from '@/services/taskEntries';
import { TaskCard } from './TaskCard';

export function PlannerScreen({ navigation }: ScreenProps<'Planner'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const logbook = useLogbook();
  const view = useLogbookView();
  const [offset, setOffset] = useState(0);
  const now = useNow();
  const week = useMemo(() => {
    const stateOf = entryStates(logbook);
    const tasks = view.tasks.map((task) => ({ ...task, status: statusOf(task, stateOf) }));
    return plannerWeek({ ...view, tasks }, now, offset);
  }, [logbook, view, now, offset]);
  const addTask = (): void =>
    navigation.navigate('TaskForm', { dueOn: localDay(offset === 0 ? now : week.start) });

  const header = (
    <>
      <View className="flex-row items-center gap-2">
        <IconButton
          plain
          icon="chevron-left"
          label={t('planner.previous')}
          onPress={() => setOffset(offset - 1)}
        />
        <Text variant="heading" className="flex-1 text-center">
          {offset === 0 ? t('planner.thisWeek') : t('planner.weekOf', { date: formats.date(week.start) })}
        </Text>
        <IconButton
          plain
          icon="chevron-right"
          label={t('planner.next')}
          onPress={() => setOffset(offset + 1)}
        />
      </View>
      <Card className="mb-1 gap-2">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="heading">{t('planner.logged', { minutes: Math.round(week.loggedMin) })}</Text>
          <Text color="muted">{t('planner.planned', { minutes: week.plannedMin })}</Text>
        </View>
        <ProgressBar
          label={t('planner.progress')}
          fraction={week.plannedMin > 0 ? week.loggedMin / week.plannedMin : 0}
        />
      </Card>
    </>
  );
  return (
    <Screen
      title={t('planner.title')}
      scroll={false}
      footer={<Button icon="plus" label={t('planner.add')} onPress={addTask} />}
    >
      <List
        items={[...week.overdue, ...week.tasks]}
        keyOf={(task) => task.id}
        renderItem={(task) => <TaskCard task={task} today={localDay(now)} />}
        header={header}
        empty={<EmptyState message={t('planner.empty')} />}
        onRefresh={() => logbook.sync()}
      />
    </Screen>
  );
}
