import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { OnboardingScreen } from '@/screens/account/OnboardingScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { restoreSession } from '@/services/session';
import { isNewcomer } from '@/store/session';
import { useAppSelector } from '@/store/store';
import { navigationTheme } from '@/theme/theme';
import { AccountScope } from './AccountScope';
import { Navigator } from './Navigator';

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
  if (!restored) return null;
  if (!account || (isNewcomer(account.profile) && !token)) return <SignInScreen />;
  return (
    <AccountScope key={account.email}>
      {isNewcomer(account.profile) || account.onboarding ? (
        <OnboardingScreen />
      ) : (
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
          <Navigator />
        </NavigationContainer>
      )}
    </AccountScope>
  );
}
