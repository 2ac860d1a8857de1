import { GROUP_KINDS, matchesSearch, type Group, type GroupKind } from '@farm/domain/community/groups';
import { findRegion } from '@farm/domain/regions';
import type { ParseKeys, TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyState, NotLoaded } from '@/components/EmptyState';
import { TextField } from '@/components/form/TextField';
import { IconDisc } from '@/components/Icon';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { TYPE_LOOKS, type Look } from '@/theme/looks';
import { MembershipButton } from './MembershipButton';
import { useGroups } from '@/hooks/useGroups';

const FILTERS = ['all', 'joined', ...GROUP_KINDS] as const;
// On a narrower screen, a name such as Niederösterreich needs the icon's room to stay whole.
const ICON_FROM_WIDTH = 360;

const LOOKS: Record<GroupKind, Look> = {
  region: { ...TYPE_LOOKS.watering, icon: 'map-marker' },
  crop: { ...TYPE_LOOKS.sowing, icon: 'sprout' },
  level: { ...TYPE_LOOKS.treatment, icon: 'school' },
};

/** A region's country, since two regions can share a name; otherwise the kind. */
function describe({ kind, key }: Group, t: TFunction): string {
  const country = kind === 'region' && findRegion(key)?.country;
  return t(country ? (`countries.${country}` as ParseKeys) : `groups.filters.${kind}`);
}

function GroupRow({ group, onOpen }: { group: Group; onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-2 rounded-xl border border-hairline pr-3">
      <Touch onPress={onOpen} className="flex-1 flex-row items-center gap-3 py-2.5 pl-3">
        {width >= ICON_FROM_WIDTH * fontScale && <IconDisc look={LOOKS[group.kind]} size={40} />}
        <View className="flex-1">
          <Text variant="heading">{group.name}</Text>
          <Text variant="caption">
            {describe(group, t)} · {t('groups.members', { count: group.memberCount })}
          </Text>
        </View>
      </Touch>
      <MembershipButton group={group} />
    </View>
  );
}

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const read = useGroups();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [search, setSearch] = useState('');
  const found = useMemo(
    () =>
      (read.data?.items ?? []).filter(
        (group) =>
          (filter === 'joined' ? group.joined : filter === 'all' || filter === group.kind) &&
          (!search || matchesSearch(`${group.name} ${describe(group, t)}`, search)),
      ),
    [read.data, filter, search, t],
  );
  const nothing = t(filter === 'joined' && !search ? 'groups.noneJoined' : 'common.noMatch');
  return (
    <Screen title={t('groups.title')} scroll={false} offline={{ detail: t('groups.offline') }}>
      <View className="gap-1 px-4 pb-3">
        <TextField
          bare
          icon="magnify"
          label={t('groups.search')}
          value={search}
          onChange={setSearch}
          autoCorrect={false}
        />
        <UnderlineTabs
          value={filter}
          onChange={setFilter}
          options={FILTERS.map((value) => ({ value, label: t(`groups.filters.${value}`) }))}
        />
      </View>
      <List
        key={`${filter} ${search}`}
        items={found}
        keyOf={(group) => group.id}
        renderItem={(group) => (
          <GroupRow group={group} onOpen={() => navigation.navigate('Group', { groupId: group.id })} />
        )}
        empty={
          read.data ? (
            <EmptyState icon="account-group-outline" message={nothing} />
          ) : (
            <NotLoaded read={read} />
          )
        }
        onRefresh={read.refetch}
      />
    </Screen>
  );
}
