import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of everything tappable: 48 points, dimmed while pressed or disabled. */
export function Touch({ className = '', role = 'button', ...rest }: PressableProps): ReactElement {
  const dimming = rest.disabled ? 'opacity-40' : 'opacity-100 active:opacity-60';
  return <Pressable role={role} className={`min-h-12 min-w-12 ${dimming} ${className}`} {...rest} />;
}
