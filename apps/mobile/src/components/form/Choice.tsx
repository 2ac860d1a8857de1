import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../Chip';
import type { IconName } from '@/theme/icons';
import { Labelled, type FieldProps } from './Labelled';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
  /** More words that a search finds it by. */
  keywords?: string;
  icon?: IconName;
}

interface Options<Value extends string> {
  options: readonly Option<Value>[];
  /** More chips after the options, such as "Add". */
  children?: ReactNode;
}

export function Choice<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...field
}: FieldProps<Value> & Options<Value>): ReactElement {
  return (
    <Labelled {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            {...option}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </View>
    </Labelled>
  );
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function MultiChoice<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...field
}: FieldProps<Value[]> & Options<Value>): ReactElement {
  return (
    <Labelled {...field}>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            {...option}
            selected={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
        {children}
      </View>
    </Labelled>
  );
}
