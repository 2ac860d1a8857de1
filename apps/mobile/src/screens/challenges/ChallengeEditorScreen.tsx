import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { AddButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePages } from '@/hooks/usePages';
import { useFormats } from '@/i18n/formats';
import { useAllChallengesInfiniteQuery } from '@/store/challengesApi';
import { colors } from '@/theme/theme';
import { ChallengeHeading } from './ChallengeHeading';
import { METRIC_LOOKS } from './looks';

export function ChallengeEditorScreen({ navigation }: ScreenProps<'ChallengeEditor'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pages = usePages(useAllChallengesInfiniteQuery());
  return (
    <Screen title={t('challengeEditor.title')} scroll={false}>
      <PagedList
        pages={pages}
        renderItem={(challenge) => (
          <Card onPress={() => navigation.navigate('ChallengeForm', { challenge })}>
            <ChallengeHeading
              look={METRIC_LOOKS[challenge.metric]}
              title={challenge.title}
              detail={t('challengeEditor.summary', {
                level: t(`challengeEditor.levels.${challenge.level}`),
                first: formats.date(challenge.startsOn, 'd MMM'),
                last: formats.date(challenge.endsOn),
              })}
              right={<Icon name="chevron-right" color={colors.muted} />}
            />
          </Card>
        )}
        empty={<EmptyState message={t('challengeEditor.empty')} />}
      />
      <AddButton label={t('challengeEditor.add')} onPress={() => navigation.navigate('ChallengeForm', {})} />
    </Screen>
  );
}
