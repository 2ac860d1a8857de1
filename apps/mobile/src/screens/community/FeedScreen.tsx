import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { PostList } from './PostList';

export function FeedScreen({ navigation }: ScreenProps<'Feed'>): ReactElement {
  const { t } = useTranslation();
  const openGroups = (): void => navigation.navigate('Groups');
  return (
    <Screen
      title={t('feed.title')}
      scroll={false}
      offline={{ detail: t('feed.offline') }}
      action={<IconButton icon="account-group-outline" label={t('groups.title')} onPress={openGroups} />}
    >
      <PostList
        empty={
          <EmptyState message={t('feed.empty')}>
            <Button kind="secondary" label={t('feed.findGroups')} onPress={openGroups} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
