import type { Edit, PendingChange, PendingPhoto, ReplacedChange, StoredChange, SyncState } from '@farm/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AppNavigation } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { useConfirm } from '@/hooks/useConfirm';
import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/Text';
import { useLogbook, useSave } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { newId } from '@/services/ids';
import { describeChange, editorOf } from './describeChange';

function ChangeCard({
  title,
  state,
  children,
}: {
  title: string;
  state: SyncState | 'replaced';
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="heading">{title}</Text>
        <Tag label={t(`sync.states.${state}`)} tone={state === 'failed' ? 'danger' : 'caution'} />
      </View>
      {children}
    </Card>
  );
}

function Remedies({ id, why, onEdit }: { id: string; why: string; onEdit?(): void }): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const confirm = useConfirm();
  const giveUp = async (): Promise<void> => {
    if (
      await confirm({
        title: t('sync.giveUpTitle'),
        message: t('sync.giveUpMessage'),
        confirmLabel: t('sync.giveUp'),
      })
    )
      await logbook.discard(id);
  };
  return (
    <>
      <Text variant="label" color="danger">
        {why}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button kind="secondary" label={t('common.retry')} onPress={() => logbook.retry(id)} />
        {onEdit && <Button kind="secondary" label={t('common.edit')} onPress={onEdit} />}
        <Button kind="link" label={t('sync.giveUp')} onPress={giveUp} />
      </View>
    </>
  );
}

export function PendingCard({ change }: { change: PendingChange }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation<AppNavigation>();
  const view = useLogbook().view();
  const { problem } = change;
  return (
    <ChangeCard title={t(`sync.resources.${change.resource}`)} state={change.state}>
      <Text color="muted" numberOfLines={4}>
        {describeChange(change, view, t, formats)}
      </Text>
      {problem && (
        <Remedies
          id={change.record.id}
          why={[t(`sync.problems.${problem.code}`), problem.message].filter(Boolean).join(' ')}
          onEdit={editorOf(change, navigation)}
        />
      )}
    </ChangeCard>
  );
}

export function PhotoCard({ photo }: { photo: PendingPhoto }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChangeCard title={t('sync.photo')} state={photo.state}>
      <View className="h-16 w-16">
        <Photo photoKey={photo.key} label={t('sync.photo')} />
      </View>
      {photo.state === 'failed' && (
        <Remedies id={photo.key} why={photo.message ?? t('sync.problems.server_error')} />
      )}
    </ChangeCard>
  );
}

export function ReplacedCard({ change }: { change: ReplacedChange }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const logbook = useLogbook();
  const save = useSave();
  const { resource, record, purged } = change;
  const winner = logbook.find(resource, record.id);
  const describe = (version: object): string =>
    describeChange({ resource, record: version } as StoredChange, logbook.view(), t, formats);
  const putBack = async (): Promise<void> => {
    // A purge is final for its id.
    if (await save({ resource, record: purged ? { ...record, id: newId() } : record } as Edit))
      await logbook.dismissReplaced(record.id);
  };
  return (
    <ChangeCard title={t(`sync.resources.${resource}`)} state="replaced">
      <Text variant="label" color="caution">
        {t(purged ? 'sync.replacedByPurge' : 'sync.replacedWhy')}
      </Text>
      <Text>{t('sync.yours', { summary: describe(record) })}</Text>
      {winner && <Text color="muted">{t('sync.theirs', { summary: describe(winner) })}</Text>}
      <View className="flex-row flex-wrap gap-2">
        <Button kind="secondary" label={t('sync.putBack')} onPress={putBack} />
        <Button kind="link" label={t('sync.keepOther')} onPress={() => logbook.dismissReplaced(record.id)} />
      </View>
    </ChangeCard>
  );
}
