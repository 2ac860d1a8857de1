import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { softShadow } from '@/theme/theme';
import { Touch } from './Touch';

interface Props {
  children: ReactNode;
  onPress?(): void;
  /** What a screen reader says, where the contents would not do. */
  label?: string;
  className?: string;
  testID?: string;
}

export function Card({ children, onPress, label, className = '', testID }: Props): ReactElement {
  const shared = {
    className: `rounded-xl border border-hairline bg-page p-4 ${className}`,
    style: softShadow,
    testID,
    children,
  };
  return onPress ? <Touch {...shared} aria-label={label} onPress={() => onPress()} /> : <View {...shared} />;
}
