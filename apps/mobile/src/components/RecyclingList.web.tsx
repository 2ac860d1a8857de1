import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** FlashList leaves recycled rows out of order in the page, and screen readers and the Tab key follow that order. */
export function RecyclingList<Item>({
  maintainVisibleContentPosition,
  ...list
}: FlatListProps<Item>): ReactElement {
  return <FlatList {...list} tabIndex={0} windowSize={3} />;
}
