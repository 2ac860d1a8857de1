import type { PendingChange, PendingPhoto } from '@farm/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AppNavigation } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/Text';
import { useLogbook } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { ChangeCard } from './ChangeCard';
import { describeChange, editorOf } from './describeChange';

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
    <ChangeCard
      title={t(`sync.resources.${change.resource}`)}
      tag={t(`sync.states.${change.state}`)}
      failed={change.state === 'failed'}
    >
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
    <ChangeCard
      title={t('sync.photo')}
      tag={t(`sync.states.${photo.state}`)}
      failed={photo.state === 'failed'}
    >
      <View className="h-16 w-16">
        <Photo photoKey={photo.key} label={t('sync.photo')} />
      </View>
      {photo.state === 'failed' && (
        <Remedies id={photo.key} why={photo.message ?? t('sync.problems.server_error')} />
      )}
    </ChangeCard>
  );
}
