import type { Share } from '@farm/domain/community/posts';
import type { Intervention } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/components/Row';
import { useJoinedGroups } from '@/hooks/useGroups';
import { useShareOf } from '@/hooks/useShareOf';
import { useAccount } from '@/store/store';
import { AudienceField } from './AudienceField';

interface Props {
  value: Share;
  onChange(value: Share): void;
  /** The entry being edited, or any of its job. */
  edited?: Intervention;
}

/** A groups-only author starts on their first group, and with none cannot turn sharing on. */
export function ShareToFeedField({ value, onChange, edited }: Props): ReactElement {
  const { t } = useTranslation();
  const groupsOnly = useAccount().profile.visibility === 'groups';
  const groups = useJoinedGroups();
  const earlier = useShareOf(edited);
  const wasOn = earlier !== undefined && earlier.stage !== 'withdrawing';
  const isPosted = earlier !== undefined && earlier.stage !== 'waiting';
  const share: Share = value ?? (wasOn && earlier.terms);
  const groupId = (groupsOnly && groups?.[0]?.id) || null;
  const isBlocked = !share && !earlier && groupsOnly && !groupId;

  const turn = (on: boolean): void => {
    if (on === wasOn) onChange(null);
    else onChange(on && (earlier?.terms ?? { groupId, groupsOnly, here: !edited }));
  };
  const explain = (): string => {
    if (isBlocked) return t(groups ? 'feed.joinFirst' : 'feed.groupsUnknown');
    if (isPosted) return t(share ? 'share.posted' : 'share.withdrawing');
    return t(earlier && share ? 'share.waiting' : 'share.hint');
  };
  return (
    <View className="gap-2">
      <SwitchRow
        icon="share-variant-outline"
        title={t('share.title')}
        detail={explain()}
        value={Boolean(share)}
        disabled={isBlocked}
        onChange={turn}
      />
      {share && !isPosted && (
        <AudienceField
          value={share.groupId}
          onChange={(chosen) => onChange({ ...share, groupId: chosen })}
          groupsOnly={share.groupsOnly}
          pinned={Boolean(share.here) || share.lat !== undefined}
        />
      )}
    </View>
  );
}
