import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Amount } from '@/components/figures/parts';
import type { Breakdown } from './breakdown';

const LONG_FIGURE = 14;

/** The figure, over its sum set out like a receipt. */
export function SumCard({ scope, value, terms, note }: Breakdown): ReactElement {
  return (
    <Card className="gap-3">
      <View className="items-center">
        <Text variant="label" color="muted" className="text-center">
          {scope}
        </Text>
        <Text variant={value.length > LONG_FIGURE ? 'title' : 'display'} className="text-center">
          {value}
        </Text>
      </View>
      {terms.length > 0 && (
        <View className="gap-2 border-t border-hairline pt-3">
          {terms.map((term) => (
            <View key={term.label} accessible className="flex-row gap-2">
              <Text color="muted" className="min-w-4">
                {term.sign}
              </Text>
              <Text className="flex-1">{term.label}</Text>
              <Amount value={term.value} />
            </View>
          ))}
        </View>
      )}
      {note ? <Text variant="caption">{note}</Text> : null}
    </Card>
  );
}
