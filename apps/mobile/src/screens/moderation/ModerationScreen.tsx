import { byTarget } from '@farm/domain/community/reports';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { usePages } from '@/hooks/usePages';
import { useReportsInfiniteQuery } from '@/store/communityApi';
import { ReportCard } from './ReportCard';

const TABS = ['open', 'hidden'] as const;

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof TABS)[number]>('open');
  const reports = usePages(useReportsInfiniteQuery(status));
  const items = useMemo(() => reports.items && byTarget(reports.items), [reports.items]);
  return (
    <Screen title={t('moderation.title')} scroll={false}>
      <View className="px-4 pb-1">
        <Row
          icon="trophy-outline"
          title={t('moderation.challenges')}
          onPress={() => navigation.navigate('ChallengeEditor')}
        />
        <UnderlineTabs
          value={status}
          onChange={setStatus}
          options={TABS.map((value) => ({ value, label: t(`moderation.tabs.${value}`) }))}
        />
      </View>
      <PagedList
        pages={{ ...reports, items }}
        empty={<EmptyState icon="shield-check-outline" message={t(`moderation.empty.${status}`)} />}
        renderItem={(item) => <ReportCard item={item} />}
      />
    </Screen>
  );
}
