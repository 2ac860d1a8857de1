import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { RecommendationList } from '@/components/weather/RecommendationList';
import { ComingSoonCard } from './cards/ComingSoonCard';
import { ComparisonCard } from './cards/ComparisonCard';
import { CostByTypeCard } from './cards/CostByTypeCard';
import { CostOverTimeCard } from './cards/CostOverTimeCard';
import { HarvestCard } from './cards/HarvestCard';
import { HeadlineTiles } from './cards/HeadlineTiles';
import { ImpactCard } from './cards/ImpactCard';
import type { Insights } from './cards/insights';
import { PracticesCard } from './cards/PracticesCard';
import { PredictionCard } from './cards/PredictionCard';
import { MarginsTab } from './margins/MarginsTab';

function Costs(insights: Insights): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <HeadlineTiles {...insights} />
      <CostByTypeCard {...insights} />
      <CostOverTimeCard {...insights} />
      <Card className="!py-1">
        <Row
          icon="ruler"
          title={t('baselines.title')}
          detail={t('baselines.link')}
          onPress={() => navigation.navigate('Baselines')}
        />
      </Card>
      <Text variant="caption" className="text-center">
        {t('insights.tapHint')}
      </Text>
    </>
  );
}

function Harvest(insights: Insights): ReactElement {
  return (
    <>
      <HarvestCard {...insights} />
      <PredictionCard {...insights} />
    </>
  );
}

function Compare(insights: Insights): ReactElement {
  return (
    <>
      <ImpactCard {...insights} />
      <ComparisonCard {...insights} />
    </>
  );
}

function Advice(insights: Insights): ReactElement {
  return (
    <>
      <RecommendationList />
      <PracticesCard {...insights} />
      <ComingSoonCard />
    </>
  );
}

export type TabName = 'costs' | 'harvest' | 'margins' | 'compare' | 'advice';

export const TABS: Record<TabName, { Cards: ComponentType<Insights>; hasPeriod: boolean }> = {
  costs: { Cards: Costs, hasPeriod: true },
  harvest: { Cards: Harvest, hasPeriod: true },
  margins: { Cards: MarginsTab, hasPeriod: false },
  compare: { Cards: Compare, hasPeriod: true },
  advice: { Cards: Advice, hasPeriod: false },
};
