import { POINTS_PER_CHALLENGE, SCOPES, type Scope, type Standing } from '@farm/domain/challenges/challenge';
import { findRegion } from '@farm/domain/regions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SectionTitle } from '@/components/Row';
import { Text } from '@/components/Text';
import { usePages } from '@/hooks/usePages';
import { useFormats } from '@/i18n/formats';
import { useLeaderboardInfiniteQuery } from '@/store/challengesApi';
import { useAccount } from '@/store/store';

const LINES_IN_SIGHT = 5;

function StandingRow({ rank, displayName, points, isMe }: Standing): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      testID="standing"
      className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-1.5 ${isMe ? 'bg-accent-tint' : ''}`}
    >
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full px-2 ${rank <= 3 ? 'bg-tile' : 'bg-field'}`}
      >
        <Text variant="label" color={rank <= 3 ? 'page' : 'ink'} aria-label={t('challenges.rank', { rank })}>
          {rank}
        </Text>
      </View>
      <Text variant={isMe ? 'heading' : 'body'} className="flex-1">
        {isMe ? t('challenges.you', { name: displayName }) : displayName}
      </Text>
      <Text variant="label">{t('challenges.points', { count: points })}</Text>
    </View>
  );
}

export function LeaderboardList(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const region = findRegion(useAccount().profile.region);
  const [scope, setScope] = useState<Scope>('region');
  const query = useLeaderboardInfiniteQuery(scope);
  const pages = usePages(query);
  const first = query.currentData?.pages[0];
  // A line has no id, which would give an anonymous grower away.
  const items = pages.items?.map((line, position) => ({ ...line, id: String(position) }));

  const header = (
    <>
      <View role="radiogroup" aria-label={t('challenges.leaderboard')} className="flex-row flex-wrap gap-x-2">
        {SCOPES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`challenges.scopes.${value}`)}
            selected={value === scope}
            onPress={() => setScope(value)}
          />
        ))}
      </View>
      <Text variant="caption">{t('challenges.pointsRule', { points: POINTS_PER_CHALLENGE })}</Text>
      {first?.me && !first.items.slice(0, LINES_IN_SIGHT).some(({ isMe }) => isMe) && (
        <StandingRow {...first.me} />
      )}
      {first && (
        <SectionTitle
          title={formats.date(`${first.month}-01`, 'LLLL yyyy')}
          aside={scope === 'region' ? region?.name : undefined}
        />
      )}
    </>
  );
  return (
    <PagedList
      pages={{ ...pages, items }}
      header={header}
      renderItem={(line) => <StandingRow {...line} />}
      empty={<EmptyState icon="podium" message={t('challenges.nobody')} />}
    />
  );
}
