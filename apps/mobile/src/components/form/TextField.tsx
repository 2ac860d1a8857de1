import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/theme/theme';
import { Icon } from '../Icon';
import type { IconName } from '@/theme/icons';
import { Text } from '../Text';
import { Labelled, pillClasses, type FieldProps } from './Labelled';

type Props = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    ref?: Ref<TextInput>;
    /** Shows the label as the placeholder, as in a search box. */
    bare?: boolean;
    icon?: IconName;
    /** A unit, or a small control. */
    suffix?: ReactNode;
  };

export function TextField({
  label,
  error,
  hint,
  onChange,
  bare,
  icon,
  suffix,
  className = '',
  ...input
}: Props): ReactElement {
  return (
    <Labelled label={bare ? undefined : label} error={error} hint={hint}>
      <View className={`${pillClasses(error)} ${error ? '' : 'web:focus-within:border-accent'}`}>
        {icon && <Icon name={icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          placeholder={bare ? label : undefined}
          placeholderTextColor={colors.muted}
          onChangeText={onChange}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 text-[16px] text-ink web:outline-none ${input.multiline ? 'min-h-24' : 'min-h-12'} ${className}`}
          {...input}
        />
        {typeof suffix === 'string' ? <Text color="muted">{suffix}</Text> : suffix}
      </View>
    </Labelled>
  );
}

/** Holds the text as typed; the form's schema reads it with `typedNumber`. */
export function NumberField(props: Props): ReactElement {
  return <TextField inputMode="decimal" maxLength={24} {...props} />;
}
