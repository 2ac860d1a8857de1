import '@/theme/tailwind.css';
import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '@/components/Confirm';
import { ToastHost } from '@/components/ToastHost';
import { i18n } from '@/i18n/i18n';
import { OnboardingScreen } from '@/screens/account/OnboardingScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { watchConnection } from '@/services/connection';
import { restoreSession } from '@/services/session';
import { store, useAppSelector } from '@/store/store';
import { navigationTheme, paperTheme } from '@/theme/theme';
import { AccountScope } from './AccountScope';
import { Navigator } from './Navigator';

void SplashScreen.preventAutoHideAsync();

function Stage(): ReactElement | null {
  const { restored, account, token } = useAppSelector((state) => state.session);
  if (!restored) return null;
  const isNew = !account?.profile.displayName || !account.profile.region;
  if (!account || (isNew && !token)) return <SignInScreen />;
  return (
    <AccountScope key={account.email}>
      {isNew ? (
        <OnboardingScreen />
      ) : (
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
          <Navigator />
        </NavigationContainer>
      )}
    </AccountScope>
  );
}

export function App(): ReactElement {
  useEffect(() => {
    void restoreSession().finally(SplashScreen.hide);
    return watchConnection();
  }, []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={paperTheme}>
              <ConfirmProvider>
                <StatusBar style="dark" />
                <Stage />
                <ToastHost />
              </ConfirmProvider>
            </PaperProvider>
          </I18nextProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
