import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { useSyncStatus } from '@/hooks/useLogbook';
import { challengesApi } from '@/store/challengesApi';
import { store } from '@/store/store';
import { BadgeList } from './BadgeList';
import { LeaderboardList } from './LeaderboardList';
import { ProgressList } from './ProgressList';

const TABS = ['active', 'badges', 'leaderboard'] as const;

export function ChallengesScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');
  const { pending, lastSyncedAt } = useSyncStatus();
  const shownSync = useRef(lastSyncedAt);

  useEffect(() => {
    if (shownSync.current !== lastSyncedAt) store.dispatch(challengesApi.util.invalidateTags(['Challenges']));
    shownSync.current = lastSyncedAt;
  }, [lastSyncedAt]);

  return (
    <Screen title={t('challenges.title')} scroll={false}>
      <View className="gap-2 px-4 pb-3">
        <UnderlineTabs
          value={tab}
          onChange={setTab}
          options={TABS.map((value) => ({ value, label: t(`challenges.${value}`) }))}
        />
        {pending.size > 0 && (
          <Text variant="caption" className="text-center">
            {t('challenges.unsynced')}
          </Text>
        )}
      </View>
      {tab === 'active' && <ProgressList />}
      {tab === 'badges' && <BadgeList />}
      {tab === 'leaderboard' && <LeaderboardList />}
    </Screen>
  );
}
