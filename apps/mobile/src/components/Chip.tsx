import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, TONES, type Tone } from '@/theme/theme';
import { Icon } from './Icon';
import type { IconName } from '@/theme/icons';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, selected = false, icon, role = 'button' }: Props): ReactElement {
  const color = selected ? 'accent-text' : 'ink';
  const shownIcon = role === 'checkbox' && selected ? 'check' : icon;
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      className="max-w-full justify-center py-1"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${selected ? 'border-accent bg-accent-tint' : 'border-field bg-field'}`}
      >
        {shownIcon && <Icon name={shownIcon} size={18} color={colors[color]} />}
        <Text variant="label" color={color} numberOfLines={2} className="shrink py-1">
          {label}
        </Text>
      </View>
    </Touch>
  );
}

/** A status that cannot be tapped. */
export function Tag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { text, ground } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-lg px-2 py-0.5"
      style={{ backgroundColor: colors[ground] }}
    >
      {icon && <Icon name={icon} size={14} color={colors[text]} />}
      <Text variant="caption" color={text} numberOfLines={1} className="shrink font-medium">
        {label}
      </Text>
    </View>
  );
}
