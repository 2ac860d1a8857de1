import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Pages } from '@/hooks/usePages';
import { endsSession } from '@/store/http';
import { useOnline } from '@/store/store';
import { colors } from '@/theme/theme';
import { Banner } from './Banner';
import { NotLoaded } from './EmptyState';
import { List } from './List';
import { SignInBanner } from './SignInBanner';

interface Props<Item> {
  pages: Pages<Item>;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A list from the server, which fetches its next page as the end comes near. */
export function PagedList<Item extends { id: string }>({
  pages,
  header,
  empty,
  renderItem,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { items, failure, isFetching, refetch, more } = pages;
  return (
    <List
      items={items ?? []}
      keyOf={(item) => item.id}
      renderItem={renderItem}
      header={
        <>
          {items && <SignInBanner />}
          {items && failure && online && !endsSession(failure) && (
            <Banner
              tone="caution"
              icon="cloud-alert-outline"
              title={failure.message}
              action={{ label: t('common.retry'), onPress: refetch }}
            />
          )}
          {header}
        </>
      }
      footer={
        more && isFetching ? (
          <ActivityIndicator color={colors.muted} aria-label={t('common.loading')} />
        ) : null
      }
      empty={items ? empty : <NotLoaded read={pages} />}
      onRefresh={refetch}
      onEnd={more}
    />
  );
}
