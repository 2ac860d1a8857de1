import * as SplashScreen from 'expo-splash-screen';
import { createElement, useEffect, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { restoreSession } from '@/services/session';
import { isNewcomer } from '@/store/session';
import { useAppSelector } from '@/store/store';
import { OpeningScreen } from './OpeningScreen';
import { useSignedInScreens } from './useSignedInScreens';

/** Also at each return, since the app may have been started in the background of a locked phone. */
function useRestoredSession(): void {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const restore = (): void => void restoreSession().catch(showBoundary).finally(SplashScreen.hide);
    restore();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && restore());
    return () => foreground.remove();
  }, [showBoundary]);
}

/** Sign-in, Onboarding or the tabs. */
export function Stage(): ReactElement | null {
  useRestoredSession();
  const { restored, account, token } = useAppSelector((state) => state.session);
  const isSignedIn = !!account && (!!token || !isNewcomer(account.profile));
  const SignedIn = useSignedInScreens(isSignedIn);
  if (!restored) return null;
  if (!isSignedIn) return <SignInScreen />;
  return SignedIn ? createElement(SignedIn, { key: account.email }) : <OpeningScreen />;
}
