import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OnboardingScreen } from '@/screens/account/OnboardingScreen';
import { isNewcomer } from '@/store/session';
import { useAccount } from '@/store/store';
import { navigationTheme } from '@/theme/theme';
import { AccountScope } from './AccountScope';
import { Navigator } from './Navigator';

export function SignedIn(): ReactElement {
  const { profile, onboarding } = useAccount();
  return (
    <AccountScope>
      {isNewcomer(profile) || onboarding ? (
        <OnboardingScreen />
      ) : (
        <GestureHandlerRootView>
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <Navigator />
          </NavigationContainer>
        </GestureHandlerRootView>
      )}
    </AccountScope>
  );
}
