import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { usePages } from '@/hooks/usePages';
import { useFormats } from '@/i18n/formats';
import { useBadgesInfiniteQuery } from '@/store/challengesApi';
import { colors } from '@/theme/theme';
import { ChallengeHeading } from './ChallengeHeading';
import { METRIC_LOOKS } from './looks';

export function BadgeList(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pages = usePages(useBadgesInfiniteQuery());
  return (
    <PagedList
      pages={pages}
      renderItem={({ code, title, earnedAt }) => (
        <Card testID="badge">
          <ChallengeHeading
            look={{ icon: METRIC_LOOKS[code].icon, color: colors['caution-tint'], tint: colors.tile }}
            title={title}
            detail={t('challenges.earnedOn', { day: formats.date(earnedAt) })}
            right={<Icon name="medal" size={28} color={colors.accent} />}
          />
        </Card>
      )}
      empty={<EmptyState icon="medal-outline" message={t('challenges.noBadges')} />}
    />
  );
}
