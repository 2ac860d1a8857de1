import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { TabParams } from '@/navigation/routes';
import { colors } from '@/theme/theme';
import { Icon } from './Icon';
import type { IconName } from '@/theme/icons';
import { Text } from './Text';
import { Touch } from './Touch';

const ICONS: Record<keyof TabParams, IconName> = {
  Journal: 'notebook-outline',
  Plots: 'sprout-outline',
  Weather: 'weather-partly-cloudy',
  Insights: 'chart-donut',
  More: 'view-grid-outline',
};

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  if (useKeyboardShown()) return null;
  return (
    <View
      role="tablist"
      className="w-full max-w-2xl flex-row self-center rounded-t-3xl bg-bar px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const current = index === state.index;
        return (
          <Touch
            key={route.key}
            role="tab"
            aria-selected={current}
            aria-label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            className="h-16 flex-1 items-center justify-end pb-2"
          >
            <View
              className={`items-center justify-center rounded-full ${current ? 'h-14 w-14 shrink-0 border-4 border-bar bg-bar-active' : 'h-8 w-8'}`}
            >
              <Icon name={ICONS[name]} size={24} color={current ? colors.page : colors['bar-label']} />
            </View>
            <Text
              variant="caption"
              color={current ? 'page' : 'bar-label'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={{ fontSize: 12, flexShrink: 0 }}
              className={current ? 'font-semibold' : 'font-normal'}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
