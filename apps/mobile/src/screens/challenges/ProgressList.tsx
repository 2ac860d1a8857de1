import { METRICS, POINTS_PER_CHALLENGE, type Metric, type Progress } from '@farm/domain/challenges/challenge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { usePages } from '@/hooks/usePages';
import { useFormats, type Formats } from '@/i18n/formats';
import { useProgressInfiniteQuery } from '@/store/challengesApi';
import { ChallengeHeading } from './ChallengeHeading';
import { METRIC_LOOKS } from './looks';

function amountOf(value: number, metric: Metric, formats: Formats): string {
  if (metric === 'interventions_count') return formats.number(value);
  if (metric === 'eur_saved') return formats.money(value);
  return formats.quantity(value, metric === 'harvest_kg' ? 'kg' : 'l');
}

function ProgressCard({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { title, metric, value, target, endsOn, completedAt } = progress;
  const percent = completedAt ? 100 : Math.min(100, Math.floor((value * 100) / target));
  const isSaving = metric === 'eur_saved' || metric === 'water_saved_l';
  return (
    <Card className="gap-3" testID="challenge">
      <ChallengeHeading
        look={METRIC_LOOKS[metric]}
        title={title}
        detail={t(isSaving ? 'challenges.againstBaseline' : 'challenges.until', {
          day: formats.date(endsOn, 'd MMMM'),
        })}
        right={
          <Text variant="heading" color="accent-text">
            {t('challenges.percent', { percent })}
          </Text>
        }
      />
      <ProgressBar fraction={percent / 100} label={title} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption">
          {t('challenges.progress', {
            value: amountOf(Math.min(value, target), metric, formats),
            target: amountOf(target, metric, formats),
          })}
        </Text>
        {completedAt && (
          <Tag
            tone="accent"
            icon="medal"
            label={t('challenges.completed', { points: POINTS_PER_CHALLENGE })}
          />
        )}
      </View>
    </Card>
  );
}

const inOrder = (a: Progress, b: Progress): number =>
  METRICS.indexOf(a.metric) - METRICS.indexOf(b.metric) || a.target - b.target;

export function ProgressList(): ReactElement {
  const { t } = useTranslation();
  const pages = usePages(useProgressInfiniteQuery());
  return (
    <PagedList
      pages={{ ...pages, items: pages.items?.slice().sort(inOrder) }}
      renderItem={(progress) => <ProgressCard progress={progress} />}
      empty={<EmptyState message={t('challenges.none')} />}
    />
  );
}
