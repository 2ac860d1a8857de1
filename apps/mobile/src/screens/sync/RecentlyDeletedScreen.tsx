import { KEEP_DELETED_MS } from '@farm/domain/api';
import { DAY_MS } from '@farm/domain/durations';
import type { Deletion } from '@farm/sync';
import { useMemo, useState, type ReactElement } from 'react';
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
import { describeDeletion } from './describeDeletion';
import { useRestore } from './useRestore';

const days = KEEP_DELETED_MS / DAY_MS;

function DeletedCard({ deletion, now }: { deletion: Deletion; now: number }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const restore = useRestore();
  const logbook = useLogbook();
  const [restoring, setRestoring] = useState<Deletion>();
  const { title, detail } = useMemo(
    () => describeDeletion(deletion, logbook.view(), t, formats),
    [deletion, logbook, t, formats],
  );
  const { resource, record } = deletion[0]!;
  const count = Math.min(days, Math.round(days - (now - Date.parse(record.updatedAt)) / DAY_MS));
  return (
    <Card testID="deleted" className="gap-2">
      <View className="gap-0.5">
        <Text variant="heading">{title}</Text>
        <Text numberOfLines={3}>{detail}</Text>
        {resource === 'plots' && deletion.length === 1 && (
          <Text color="muted">{t('deleted.withContents')}</Text>
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption">{t('deleted.when', { date: formats.date(record.updatedAt) })}</Text>
          <Text variant="caption">{count > 0 ? t('deleted.daysLeft', { count }) : t('deleted.lastDay')}</Text>
        </View>
        <Button
          kind="secondary"
          label={t('deleted.restore')}
          busy={restoring === deletion}
          onPress={() => {
            setRestoring(deletion);
            return restore(deletion).finally(() => setRestoring(undefined));
          }}
        />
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
        keyOf={(deletion) => deletion[0]!.record.id}
        renderItem={(deletion) => <DeletedCard deletion={deletion} now={now} />}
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
