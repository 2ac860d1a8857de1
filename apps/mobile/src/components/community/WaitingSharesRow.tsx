import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { useWaitingShares } from '@/hooks/useShareOf';

export function WaitingSharesRow(): ReactElement | null {
  const { t } = useTranslation();
  const count = useWaitingShares();
  if (count === 0) return null;
  return (
    <Row
      icon="share-variant-outline"
      title={t('share.pending', { count })}
      detail={t('share.pendingDetail')}
    />
  );
}
