import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { NewReleaseBanner } from '@/components/sync/NewReleaseBanner';
import { Text } from '@/components/Text';
import { faultCause } from '@/i18n/faultWords';
import { webApp } from '@/services/webApp';

interface Props {
  error: unknown;
  onRetry(): void;
  message?: string;
  /** Another way on, for when trying again fails too. */
  children?: ReactNode;
}

export function FaultScreen({ error, onRetry, message, children }: Props): ReactElement {
  const { t } = useTranslation();
  // A script that did not arrive may belong to a release that the server no longer has.
  const retry = error instanceof Error && error.name === 'AsyncRequireError' ? webApp.reload : onRetry;
  return (
    <Screen title={t('fault.title')} footer={<Button label={t('common.retry')} onPress={retry} />}>
      <NewReleaseBanner />
      <EmptyState icon="alert-circle-outline" message={message ?? t('fault.message')}>
        <Text variant="caption" selectable className="text-center">
          {faultCause(error, t)}
        </Text>
        {children}
      </EmptyState>
    </Screen>
  );
}
