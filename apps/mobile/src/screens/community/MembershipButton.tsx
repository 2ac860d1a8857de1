import type { Group } from '@farm/domain/community/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useSetMembershipMutation } from '@/store/communityApi';
import { useOnline } from '@/store/store';
import { attempt } from '@/services/attempt';

export function MembershipButton({ group: { id, name, joined } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [setMembership, { isLoading }] = useSetMembershipMutation();
  return (
    <Touch
      aria-label={t(joined ? 'groups.leaveNamed' : 'groups.joinNamed', { name })}
      disabled={!online || isLoading}
      onPress={() => attempt(setMembership({ id, joined: !joined }))}
      className="justify-center"
    >
      <View
        className={`min-h-10 min-w-[72px] items-center justify-center rounded-full border px-3 ${joined ? 'border-field bg-field' : 'border-accent bg-accent-tint'}`}
      >
        <Text variant="label" color={joined ? 'ink' : 'accent-text'} className="font-semibold">
          {t(joined ? 'groups.leave' : 'groups.join')}
        </Text>
      </View>
    </Touch>
  );
}
