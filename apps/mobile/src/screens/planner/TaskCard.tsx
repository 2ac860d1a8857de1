import type { Task } from '@farm/domain/logbook/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { colors } from '@/theme/theme';

export function TaskCard({ task, today }: { task: Task; today: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const plot = useLogbookPart((logbook) => logbook.view().plotsById.get(task.plotId ?? ''));
  const done = task.status === 'done';
  const facts = [
    t(`types.${task.type}`),
    plot?.name,
    task.plannedMin > 0 && formats.quantity(task.plannedMin, 'min'),
  ];
  return (
    <View testID="task" className="flex-row items-center rounded-xl border border-hairline pr-2">
      <Touch
        onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
        className="flex-1 gap-0.5 p-4"
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption">{formats.day(task.dueOn)}</Text>
          {task.status !== 'open' && (
            <Tag label={t(`planner.statuses.${task.status}`)} tone={done ? 'accent' : 'neutral'} />
          )}
          {task.status === 'open' && task.dueOn < today && (
            <Tag label={t('planner.overdue')} tone="caution" />
          )}
          {task.fromRecommendation && <Tag label={t('planner.fromAdvice')} tone="cold" />}
          <SyncTag id={task.id} quiet />
        </View>
        <Text variant="heading" color={task.status === 'open' ? 'ink' : 'muted'}>
          {task.title}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </Touch>
      {task.status !== 'skipped' && (
        <Touch
          role="checkbox"
          aria-checked={done}
          aria-label={t('planner.tick', { title: task.title })}
          onPress={() => navigation.navigate('EntryForm', { taskId: task.id })}
          className="items-center justify-center"
        >
          <View
            className={`h-9 w-9 items-center justify-center rounded-full border-2 border-accent ${done ? 'bg-accent' : 'bg-page'}`}
          >
            <Icon name="check" color={done ? colors.page : colors.hairline} />
          </View>
        </Touch>
      )}
    </View>
  );
}
