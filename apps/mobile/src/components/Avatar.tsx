import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first?.toUpperCase())
    .join('');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-tile"
      style={{ width: size, height: size }}
    >
      <Text variant="heading" color="page" allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {initials}
      </Text>
    </View>
  );
}
