import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { ViewStyle } from 'react-native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import colors from './colors.json';

export { colors };
export type ColorName = keyof typeof colors;

export const softShadow: ViewStyle = { boxShadow: '0 2px 8px rgba(7, 7, 7, 0.06)' };

export type Tone = 'neutral' | 'accent' | 'cold' | 'caution' | 'danger';

/** Pairs that keep a contrast of 4.5 or more. */
export const TONES: Record<Tone, { text: ColorName; ground: ColorName }> = {
  neutral: { text: 'muted', ground: 'field' },
  accent: { text: 'accent-text', ground: 'accent-tint' },
  cold: { text: 'cold', ground: 'cold-tint' },
  caution: { text: 'caution', ground: 'caution-tint' },
  danger: { text: 'danger', ground: 'danger-tint' },
};

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors['accent-text'],
    primaryContainer: colors['accent-tint'],
    error: colors.danger,
    background: colors.page,
    surface: colors.page,
    surfaceVariant: colors.field,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outlineVariant: colors.hairline,
    elevation: { ...MD3LightTheme.colors.elevation, level2: colors.page, level3: colors.page },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
};
