import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AppNavigation } from '@/navigation/routes';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { useOnline } from '@/store/store';
import { AreaMap, type Centred } from './AreaMap';
import { useMapItems, type MapItem } from './useMapItems';

function ItemCard({ item }: { item: MapItem }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card onPress={item.onPress} className="flex-row items-center gap-3">
      <IconDisc look={item.look} />
      <View className="flex-1">
        <Text variant="heading">{item.label}</Text>
        <Text variant="caption" numberOfLines={2} testID="excerpt">
          {item.detail}
        </Text>
      </View>
      <Text variant="caption">{t('map.radius', { km: formats.number(Math.max(1, item.km), 0) })}</Text>
    </Card>
  );
}

interface Props extends Centred {
  emptyMessage: string;
  /** The one that was chosen, which a new place is offered. */
  region?: string;
  /** The controls that choose the area. */
  children: ReactNode;
}

/** What an area holds, as a map or as a list. */
export function AreaScreen({ emptyMessage, region, children, ...centred }: Props): ReactElement {
  const { area } = centred;
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const online = useOnline();
  const { items, loading, failure, hasMore, refetch } = useMapItems(area);
  const [listed, setListed] = useState(false);
  const isEmpty = items.length === 0 && !loading && !failure;
  const addPlace = (): void =>
    navigation.navigate('PlaceForm', { near: { lat: area.lat, lon: area.lon }, region });

  return (
    <Screen
      title={t('map.title')}
      scroll={false}
      offline={{ detail: t('map.cached') }}
      action={
        <IconButton
          icon={listed ? 'map-outline' : 'format-list-bulleted'}
          label={t(listed ? 'map.showMap' : 'map.showList')}
          onPress={() => setListed(!listed)}
        />
      }
      footer={<Button icon="plus" label={t('places.add')} disabled={!online} onPress={addPlace} />}
    >
      <View className="gap-2 px-4 pb-2">
        {children}
        {failure && online && (
          <Banner
            tone="caution"
            icon="cloud-alert-outline"
            title={failure.message}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {(hasMore || (isEmpty && !listed)) && (
          <Text variant="caption" className="text-center">
            {hasMore ? t('map.notAll') : emptyMessage}
          </Text>
        )}
      </View>
      {loading && listed && (
        <View className="px-4">
          <ListSkeleton />
        </View>
      )}
      {!listed && <AreaMap {...centred} items={items} />}
      {!loading && listed && (
        <List
          items={items}
          keyOf={({ id }) => id}
          renderItem={(item) => <ItemCard item={item} />}
          empty={isEmpty ? <EmptyState message={emptyMessage} /> : undefined}
          onRefresh={refetch}
        />
      )}
    </Screen>
  );
}
