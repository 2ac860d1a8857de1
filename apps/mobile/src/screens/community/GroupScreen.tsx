import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyState, NotLoaded } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { GroupChat } from './GroupChat';
import { MembershipButton } from './MembershipButton';
import { PostList } from './PostList';
import { useGroups } from '@/hooks/useGroups';

const TABS = ['posts', 'chat'] as const;

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>): ReactElement {
  const { groupId, tab = 'posts' } = route.params;
  const { t } = useTranslation();
  const read = useGroups();
  const group = read.data?.items.find(({ id }) => id === groupId);
  if (!group)
    return (
      <Screen title={t('groups.title')}>
        <NotLoaded read={read} />
      </Screen>
    );

  const chatting = tab === 'chat' && group.joined;
  return (
    // The chat has its own banner, which follows its socket.
    <Screen
      title={group.name}
      scroll={false}
      offline={chatting ? { show: false } : { detail: t('feed.offline') }}
    >
      <View className="px-4 pb-3">
        <UnderlineTabs
          value={tab}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
          options={TABS.map((value) => ({ value, label: t(`groups.${value}`) }))}
        />
        {!chatting && (
          <View className="flex-row items-center justify-between gap-3 pt-2">
            <Text color="muted">{t('groups.members', { count: group.memberCount })}</Text>
            <MembershipButton group={group} />
          </View>
        )}
      </View>
      {tab === 'posts' && (
        <PostList
          key={groupId}
          groupId={groupId}
          canPost={group.joined}
          empty={<EmptyState message={t('groups.noPosts')} />}
        />
      )}
      {tab === 'chat' &&
        (chatting ? (
          <GroupChat key={groupId} groupId={groupId} />
        ) : (
          <EmptyState icon="forum-outline" message={t('chat.membersOnly')} />
        ))}
    </Screen>
  );
}
