import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useWaitingShares } from '@/hooks/useShareOf';
import { syncSummary } from '@/components/sync/syncSummary';
import { useAccount, useOnline } from '@/store/store';

export function HomeHeader({ action }: { action: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const name = useAccount().profile.displayName ?? '';
  const waitingShares = useWaitingShares();
  const summary = useLogbookPart((logbook) => syncSummary(logbook.status(), online, t, waitingShares));
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <Touch onPress={() => navigation.navigate('Sync')} className="flex-1 flex-row items-center gap-2.5">
        <View>
          <Avatar name={name} size={44} />
          <View
            className={`absolute bottom-0 right-0 h-3.5 w-3.5 rounded-full border-2 border-page ${online ? 'bg-accent' : 'bg-muted'}`}
          />
        </View>
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2} className="!font-bold !leading-5">
            {t('journal.greeting', { name })}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {summary}
          </Text>
        </View>
      </Touch>
      {action}
      <IconButton
        icon="forum-outline"
        label={t('journal.community')}
        onPress={() => navigation.navigate('Feed')}
      />
    </View>
  );
}
