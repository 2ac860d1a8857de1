import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from './form/Choice';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`flex-auto items-center justify-center border-b-2 px-1 ${selected ? 'border-ink' : 'border-hairline'}`}
          >
            <Text variant="heading" color={selected ? 'ink' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
