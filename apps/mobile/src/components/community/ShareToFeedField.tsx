import type { Share } from '@farm/domain/community/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/components/Row';
import { useAccount } from '@/store/store';
import { AudienceField } from './AudienceField';
import { useJoinedGroups } from '@/hooks/useGroups';

/** A groups-only author starts on their first group, and with none cannot turn sharing on. */
export function ShareToFeedField({
  value,
  onChange,
}: {
  value: Share;
  onChange(value: Share): void;
}): ReactElement {
  const { t } = useTranslation();
  const needsGroup = useAccount().profile.visibility === 'groups';
  // Most entries are not shared, and their form should cost a weak signal nothing.
  const [firstGroup] = useJoinedGroups({ skip: !value && !needsGroup }) ?? [];
  const groupId = needsGroup && firstGroup ? firstGroup.id : null;
  const blocked = needsGroup && !firstGroup;
  return (
    <View className="gap-2">
      <SwitchRow
        icon="share-variant-outline"
        title={t('share.title')}
        detail={t(blocked ? 'feed.joinFirst' : 'share.hint')}
        value={Boolean(value)}
        disabled={blocked && !value}
        onChange={(on) => onChange(on ? { groupId } : null)}
      />
      {value && firstGroup && (
        <AudienceField value={value.groupId} onChange={(chosen) => onChange({ groupId: chosen })} />
      )}
    </View>
  );
}
