import { NavigationRouteContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useSignOut } from '@/hooks/useSignOut';
import { keepDraft } from '@/services/drafts';
import { useAccount, useAppSelector } from '@/store/store';
import { FaultScreen } from './FaultScreen';

/** A form that cannot draw its draft would otherwise never open again. */
function DiscardDraftButton({ onDiscarded }: { onDiscarded(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { email } = useAccount();
  const confirm = useConfirm();
  const route = use(NavigationRouteContext);
  const drafts = useAppSelector((state) => state.drafts);
  const names = Object.keys(drafts).filter((name) => drafts[name]?.route?.name === route?.name);
  // Of several drafts for this screen, the one that was opened this way comes first.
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

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return <Button kind="secondary" label={t('profile.signOut')} onPress={() => void signOut()} />;
}

function AppFault({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const signedIn = useAppSelector((state) => state.session.account !== null);
  return (
    <FaultScreen error={error} onRetry={resetErrorBoundary}>
      {signedIn && <SignOutButton />}
    </FaultScreen>
  );
}

/** For what throws outside any one screen. */
export function AppBoundary({ children }: { children: ReactNode }): ReactElement {
  const email = useAppSelector((state) => state.session.account?.email);
  return (
    <ErrorBoundary FallbackComponent={AppFault} resetKeys={[email]}>
      {children}
    </ErrorBoundary>
  );
}
