import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import type { IconName } from '@/theme/icons';
import { Text } from '../Text';
import { Touch } from '../Touch';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  error?: string;
  hint?: string;
}

type Props = Pick<FieldProps<never>, 'error' | 'hint'> & { label?: string; children?: ReactNode };

/** A label above, and the error or hint below. */
export function Labelled({ label, error, hint, children }: Props): ReactElement {
  return (
    <View className="gap-1.5">
      {label ? (
        <Text variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert" className="px-2">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" className="px-2">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function pillClasses(error: string | undefined): string {
  return `min-h-[50px] flex-row items-center gap-2 rounded-[25px] border bg-field px-4 ${error ? 'border-danger' : 'border-field'}`;
}

interface PillButtonProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  error?: string;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PillButton({
  label,
  text,
  placeholder,
  icon,
  error,
  onPress,
}: PillButtonProps): ReactElement {
  return (
    <Touch aria-label={`${label}, ${text ?? placeholder}`} onPress={onPress} className={pillClasses(error)}>
      <Text color={text ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
        {text ?? placeholder}
      </Text>
      <Icon name={icon} />
    </Touch>
  );
}
