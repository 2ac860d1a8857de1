import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { currentPosition } from '@/services/location';
import { useHiddenPostsQuery } from '@/store/communityApi';
import { PostList } from './PostList';

export function FeedScreen({ navigation }: ScreenProps<'Feed'>): ReactElement {
  const { t } = useTranslation();
  const [position, setPosition] = useState<Coordinates | null>(null);
  useEffect(
    () => void currentPosition({ ask: false }).then((found) => setPosition(found && approximate(found))),
    [],
  );
  const hidden = useHiddenPostsQuery().data?.items ?? [];
  const [latest] = hidden;
  const openGroups = (): void => navigation.navigate('Groups');
  return (
    <Screen
      title={t('feed.title')}
      scroll={false}
      offline={{ detail: t('feed.offline') }}
      action={<IconButton icon="account-group-outline" label={t('groups.title')} onPress={openGroups} />}
    >
      {latest && (
        <View className="px-4 pb-2">
          <Banner
            tone="caution"
            icon="eye-off-outline"
            title={t('feed.ownHidden', { count: hidden.length })}
            action={{
              label: t('feed.seeHidden'),
              onPress: () => navigation.navigate('Post', { postId: latest.id, known: latest }),
            }}
          />
        </View>
      )}
      <PostList
        position={position}
        empty={
          <EmptyState message={t('feed.empty')}>
            <Button kind="secondary" label={t('feed.findGroups')} onPress={openGroups} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
