import type { ReactElement } from 'react';
import { FlatList, View, type FlatListProps, type ViewProps } from 'react-native';

/** Under another screen a row has no height. Were the list to note that, it would never draw the later rows again. */
function Cell({ onLayout, ...cell }: ViewProps): ReactElement {
  return <View {...cell} onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)} />;
}

/** FlashList leaves recycled rows out of order in the page, and screen readers and the Tab key follow that order. */
export function RecyclingList<Item>({
  maintainVisibleContentPosition,
  ...list
}: FlatListProps<Item>): ReactElement {
  return <FlatList {...list} tabIndex={0} windowSize={3} CellRendererComponent={Cell} />;
}
