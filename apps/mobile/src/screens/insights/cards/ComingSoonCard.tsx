import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/Row';

/** Dashed and flat, so that it does not look as if it could be tapped. */
export function ComingSoonCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="rounded-xl border border-dashed border-bar-label bg-field px-4 py-2">
      <Row icon="tune-variant" title={t('insights.comingSoon')} detail={t('insights.comingSoonDetail')} />
    </View>
  );
}
