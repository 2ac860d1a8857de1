import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLogbookPart } from '@/hooks/useLogbook';
import { syncSummary } from '@/components/sync/syncSummary';
import { useAccount, useOnline } from '@/store/store';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const name = useAccount().profile.displayName ?? '';
  const summary = useLogbookPart((logbook) => syncSummary(logbook.status(), online, t));
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <Touch onPress={() => navigation.navigate('Sync')} className="flex-1 flex-row items-center gap-3">
        <View>
          <Avatar name={name} size={52} />
          <View
            className={`absolute bottom-0 right-0 h-4 w-4 rounded-full border-2 border-page ${online ? 'bg-accent' : 'bg-muted'}`}
          />
        </View>
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {t('journal.greeting', { name })}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {summary}
          </Text>
        </View>
      </Touch>
      <IconButton
        icon="forum-outline"
        label={t('journal.community')}
        onPress={() => navigation.navigate('Feed')}
      />
    </View>
  );
}
