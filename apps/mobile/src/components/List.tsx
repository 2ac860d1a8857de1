import { NavigationContext } from '@react-navigation/native';
import { use, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RecyclingList } from './RecyclingList';
import { useRefreshControl } from './useRefreshControl';

const WINDOW = 40;

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement;
  onRefresh?(): unknown;
  /** Called when every item has been scrolled to: fetch the next page. */
  onEnd?(): void;
}

/** A long list. Only a growing window reaches FlashList, whose layout pass costs time for every item it is given. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEnd,
}: Props<Item>): ReactElement {
  const navigation = use(NavigationContext);
  const [shown, setShown] = useState(WINDOW);
  const data = useMemo(() => items.slice(0, shown), [items, shown]);
  const refreshControl = useRefreshControl(onRefresh);
  const extend = (): void => {
    // A covered list has no height on the web, so it is always at its end.
    if (navigation?.isFocused() === false) return;
    if (shown <= items.length) setShown(shown * 2);
    if (shown >= items.length) onEnd?.();
  };
  return (
    <RecyclingList
      data={data}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View className="px-4 pb-2">{renderItem(item, index)}</View>}
      ListHeaderComponent={header && <View className="gap-3 px-4 pb-2">{header}</View>}
      ListFooterComponent={<View className="gap-3 px-4 pb-24">{footer}</View>}
      ListEmptyComponent={empty && <View className="px-4">{empty}</View>}
      refreshControl={refreshControl}
      onEndReached={extend}
      onEndReachedThreshold={1}
      // A new first row must come into view, not push the list down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
