import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Option } from './form/Choice';
import { Text } from './Text';
import { Touch } from './Touch';

const ROOMY_TABS = 4;

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** They fill the width, and scroll sideways when large text makes them wider. */
export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="grow"
    >
      <View role="tablist" className="grow flex-row">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touch
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              className={`grow items-center justify-center border-b-2 px-1 ${selected ? 'border-ink' : 'border-hairline'}`}
            >
              <Text
                variant={options.length > ROOMY_TABS ? 'label' : 'heading'}
                color={selected ? 'ink' : 'muted'}
              >
                {option.label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </ScrollView>
  );
}
