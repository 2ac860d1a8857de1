import { KEEP_DELETED_MS } from '@farm/domain/api';
import { DAY_MS } from '@farm/domain/durations';
import type { StoredChange } from '@farm/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLogbook, useLogbookView } from '@/hooks/useLogbook';
import { useNow } from '@/hooks/useNow';
import { useFormats } from '@/i18n/formats';
import { describeRecord } from './describeChange';
import { useRestore } from './useRestore';

const days = KEEP_DELETED_MS / DAY_MS;

function DeletedCard({ change, now }: { change: StoredChange; now: number }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const restore = useRestore();
  const view = useLogbook().view();
  const { resource, record } = change;
  const count = Math.min(days, Math.round(days - (now - Date.parse(record.updatedAt)) / DAY_MS));
  return (
    <Card testID="deleted" className="gap-2">
      <View className="gap-0.5">
        <Text variant="heading">{t(`sync.resources.${resource}`)}</Text>
        <Text numberOfLines={3}>{describeRecord(change, view, t, formats)}</Text>
        {resource === 'plots' && <Text color="muted">{t('deleted.withContents')}</Text>}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption">{t('deleted.when', { date: formats.date(record.updatedAt) })}</Text>
          <Text variant="caption">{count > 0 ? t('deleted.daysLeft', { count }) : t('deleted.lastDay')}</Text>
        </View>
        <Button kind="secondary" label={t('deleted.restore')} onPress={() => restore(resource, record.id)} />
      </View>
    </Card>
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { deleted, complete } = useLogbookView();
  const now = useNow();
  return (
    <Screen title={t('deleted.title')} scroll={false}>
      <List
        items={deleted}
        keyOf={({ record }) => record.id}
        renderItem={(change) => <DeletedCard change={change} now={now} />}
        header={<Text color="muted">{t('deleted.intro', { days })}</Text>}
        empty={
          complete ? <EmptyState icon="delete-restore" message={t('deleted.empty', { days })} /> : undefined
        }
        footer={complete ? null : <Text variant="caption">{t('journal.stillLoading')}</Text>}
        onRefresh={() => logbook.sync()}
      />
    </Screen>
  );
}
