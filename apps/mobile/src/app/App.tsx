import '@/theme/tailwind.css';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '@/components/Confirm';
import { failedAction } from '@/i18n/faultWords';
import { i18n } from '@/i18n/i18n';
import { watchConnection } from '@/services/connection';
import { showToast } from '@/services/toast';
import { onUncaught } from '@/services/uncaught';
import { webApp } from '@/services/webApp';
import { store } from '@/store/store';
import { paperTheme } from '@/theme/theme';
import { AppBoundary } from './Boundaries';
import { Stage } from './Stage';

void SplashScreen.preventAutoHideAsync();
onUncaught((error) => showToast(failedAction(error, i18n.t), { failed: true }));

export function App(): ReactElement {
  useEffect(() => webApp.install(), []);
  useEffect(watchConnection, []);
  return (
    <SafeAreaProvider>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={paperTheme}>
            <ConfirmProvider>
              <StatusBar style="dark" />
              <AppBoundary>
                <Stage />
              </AppBoundary>
            </ConfirmProvider>
          </PaperProvider>
        </I18nextProvider>
      </Provider>
    </SafeAreaProvider>
  );
}
