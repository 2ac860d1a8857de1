import { NavigationRouteContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { NewReleaseBanner } from '@/components/sync/NewReleaseBanner';
import { Text } from '@/components/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { faultCause } from '@/i18n/faultWords';
import { keepDraft } from '@/services/drafts';
import { signOut } from '@/services/session';
import { useAccount, useAppSelector } from '@/store/store';

interface Props {
  error: unknown;
  onRetry(): void;
  message?: string;
  /** Another way on, for when trying again fails too. */
  children?: ReactNode;
}

export function FaultScreen({ error, onRetry, message, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('fault.title')} footer={<Button label={t('common.retry')} onPress={onRetry} />}>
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

/** A form that cannot draw its draft would otherwise never open again. */
function DiscardDraftButton({ onDiscarded }: { onDiscarded(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { email } = useAccount();
  const confirm = useConfirm();
  const route = use(NavigationRouteContext);
  const drafts = useAppSelector((state) => state.drafts);
  const names = Object.keys(drafts).filter((name) => drafts[name]?.route?.name === route?.name);
  // Of several drafts for this screen, only the one that was opened this way.
  const name =
    names.find((name) => JSON.stringify(drafts[name]?.route?.params) === JSON.stringify(route?.params)) ??
    names[0];
  if (!name) return null;
  const discard = async (): Promise<void> => {
    const question = {
      title: t('drafts.leaveTitle'),
      message: t('drafts.leaveMessage'),
      confirmLabel: t('drafts.discard'),
    };
    if (!(await confirm(question))) return;
    keepDraft(email, name, undefined);
    onDiscarded();
  };
  return <Button kind="secondary" label={t('fault.discardDraft')} onPress={() => void discard()} />;
}

function ScreenFault({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FaultScreen error={error} onRetry={resetErrorBoundary}>
      <DiscardDraftButton onDiscarded={resetErrorBoundary} />
    </FaultScreen>
  );
}

/** Around each screen, so that Back, the tabs and syncing go on when it throws. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFault}>{children}</ErrorBoundary>;
}

/** For what throws outside any one screen. Signing out keeps all that the server lacks. */
export function AppFault({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const signedIn = useAppSelector((state) => state.session.account !== null);
  return (
    <FaultScreen error={error} onRetry={resetErrorBoundary}>
      {signedIn && (
        <Button
          kind="secondary"
          label={t('profile.signOut')}
          onPress={() => signOut().then(resetErrorBoundary)}
        />
      )}
    </FaultScreen>
  );
}
