import type { LogbookRecord } from '@farm/domain/logbook/resources';
import type { Edit, ReplacedChange } from '@farm/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Text } from '@/components/Text';
import { useLogbook, useLogbookPart, useWrite } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { newId } from '@/services/ids';
import { ChangeCard } from './ChangeCard';
import { describeRecord } from './describeChange';
import { differences } from './differences';

const photosOf = (version: LogbookRecord): readonly string[] =>
  'photoKeys' in version ? version.photoKeys : [];

function Differences({ change: { resource, record } }: { change: ReplacedChange }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const logbook = useLogbook();
  const winner = useLogbookPart(() => logbook.find(resource, record.id));
  if (!winner) return null;
  return (
    <>
      {differences(resource, record, winner, { t, formats, logbook }).map(
        ({ field, label, mine, theirs }) => (
          <View key={field} testID="difference" className="gap-1 border-t border-hairline pt-2">
            <Text variant="label" className="font-semibold">
              {label}
            </Text>
            <Text>{t('sync.yours', { summary: mine })}</Text>
            {field === 'photoKeys' && <PhotoStrip photoKeys={photosOf(record)} />}
            <Text color="muted">{t('sync.theirs', { summary: theirs })}</Text>
            {field === 'photoKeys' && <PhotoStrip photoKeys={photosOf(winner)} />}
          </View>
        ),
      )}
    </>
  );
}

export function ReplacedCard({ change }: { change: ReplacedChange }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const logbook = useLogbook();
  const write = useWrite();
  const { resource, record, purged } = change;
  const putBack = async (): Promise<void> => {
    // A deletion leaves the other device's contents, for whoever restores it. A purge is final for its id.
    if (record.deleted) await logbook.setDeleted([change], true);
    else await logbook.save({ resource, record: purged ? { ...record, id: newId() } : record } as Edit);
    await logbook.dismissReplaced(record.id);
  };
  return (
    <ChangeCard title={t(`sync.resources.${resource}`)} tag={t('sync.states.replaced')}>
      <Text color="muted" numberOfLines={purged ? undefined : 2}>
        {describeRecord(change, logbook.view(), t, formats)}
      </Text>
      <Text variant="label" color="caution">
        {t(purged ? 'sync.replacedByPurge' : 'sync.replacedWhy')}
      </Text>
      <Differences change={change} />
      <View className="flex-row flex-wrap gap-2">
        <Button kind="secondary" label={t('sync.putBack')} onPress={() => write(putBack)} />
        <Button kind="link" label={t('sync.keepOther')} onPress={() => logbook.dismissReplaced(record.id)} />
      </View>
    </ChangeCard>
  );
}
