import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TabBar } from '@/components/TabBar';
import { SignInAgainScreen } from '@/screens/account/SignInScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { ScreenBoundary } from './Boundaries';
import { FEATURES } from './features';
import { Watchers } from './Watchers';
import type { StackParams, TabParams } from '@/navigation/routes';

const Stack = createStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

const tabs = FEATURES.flatMap((feature) => Object.entries(feature.tabs ?? {})) as [
  keyof TabParams,
  ComponentType,
][];
const screens = FEATURES.flatMap((feature) => Object.entries(feature.screens ?? {})) as [
  keyof StackParams,
  ComponentType,
][];
const tiles = FEATURES.flatMap((feature) => feature.tiles ?? []);

/** On the web a covered tab stays in the page, where the Tab key would still reach it. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
      <Tabs.Screen name="More">{() => <MoreScreen tiles={tiles} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactElement {
  return (
    <Watchers>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        {/* It has nothing to go back to, so its faults are the whole app’s. */}
        <Stack.Screen name="Tabs" component={TabScreens} layout={({ children }) => children} />
        <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </Watchers>
  );
}
