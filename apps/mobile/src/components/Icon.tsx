import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Look } from '@/theme/looks';
import { colors } from '@/theme/theme';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = colors.ink }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}

export function IconDisc({ look, size = 44 }: { look: Look; size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: look.tint }}
    >
      <Icon name={look.icon} color={look.color} size={size * 0.54} />
    </View>
  );
}
