import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, type ColorName } from '@/theme/theme';

const VARIANTS = {
  display: 'text-3xl font-bold',
  title: 'text-xl font-bold',
  heading: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-medium',
  caption: 'text-[13px] leading-[18px]',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({ variant = 'body', color, className = '', style, ...rest }: Props): ReactElement {
  const ink = colors[color ?? (variant === 'caption' ? 'muted' : 'ink')];
  return (
    <NativeText className={`${VARIANTS[variant]} ${className}`} style={[{ color: ink }, style]} {...rest} />
  );
}
