import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, softShadow, type ColorName } from '@/theme/theme';
import { Icon } from './Icon';
import type { IconName } from '@/theme/icons';
import { Text } from './Text';
import { Touch } from './Touch';

const KINDS = {
  main: { ground: 'bg-action min-h-[52px] px-5', text: 'page' },
  secondary: { ground: 'bg-field px-5', text: 'ink' },
  link: { ground: 'px-3', text: 'accent-text' },
  danger: { ground: 'bg-danger-tint px-5', text: 'danger' },
} satisfies Record<string, { ground: string; text: ColorName }>;

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

function ActionGradient(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.action, colors['action-end']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'main',
  busy,
  disabled,
  className = '',
}: Props): ReactElement {
  const { ground, text } = KINDS[kind];
  return (
    <Touch
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-2 ${ground} ${className}`}
    >
      {kind === 'main' && <ActionGradient />}
      {busy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={20} color={colors[text]} />}
      <Text variant="heading" color={text} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

type RoundProps = Pick<Props, 'label' | 'onPress' | 'disabled'> & {
  icon: IconName;
  plain?: boolean;
  color?: string;
};

export function IconButton({ icon, label, onPress, disabled, plain, color }: RoundProps): ReactElement {
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={`h-12 w-12 items-center justify-center rounded-full ${plain ? '' : 'bg-field'}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Touch>
  );
}

/** The round "+" that floats over a list. */
export function AddButton({ label, onPress }: Pick<Props, 'label' | 'onPress'>): ReactElement {
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      style={softShadow}
      className="absolute bottom-6 right-4 h-16 w-16 items-center justify-center overflow-hidden rounded-full bg-action"
    >
      <ActionGradient />
      <Text color="page" allowFontScaling={false} style={{ fontSize: 34, lineHeight: 38, fontWeight: '300' }}>
        +
      </Text>
    </Touch>
  );
}
