import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { Amount, type AmountProps } from '@/components/figures/parts';

interface Props {
  /** Whose picture stands before the name. */
  species?: string;
  title: string;
  detail?: string;
  amount?: AmountProps;
  onPress(): void;
  /** The bar or bars. */
  children: ReactNode;
}

/** One line of a bar chart: a name and its figure, over the bar. */
export function BarRow({ species, title, detail, amount, onPress, children }: Props): ReactElement {
  return (
    <Touch onPress={() => onPress()} className="gap-1 py-2">
      <View className="flex-row gap-3">
        {species ? <SpeciesPicture species={species} size={40} /> : null}
        <View className="flex-1">
          <Text>{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {amount && <Amount {...amount} />}
      </View>
      {children}
    </Touch>
  );
}
