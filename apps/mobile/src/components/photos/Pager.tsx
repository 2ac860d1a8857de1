import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, PanResponder, Platform, useWindowDimensions, View } from 'react-native';

const SLOP = 8;
const TURNING_DISTANCE = 50;

interface Props {
  count: number;
  index: number;
  /** Must keep its identity, or a drag under way starts again. */
  onTurn(index: number): void;
  renderPage(index: number): ReactElement;
}

const glide = (position: Animated.Value, toValue: number): void =>
  Animated.timing(position, { toValue, duration: 200, useNativeDriver: Platform.OS !== 'web' }).start();

/** Pages as wide as the window that follow the finger. Only the one that shows and its neighbours are drawn. */
export function Pager({ count, index, onTurn, renderPage }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const [first] = useState(index);
  const [position] = useState(() => new Animated.Value(0));
  const rest = (first - index) * width;
  useEffect(() => glide(position, rest), [position, rest]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        // A modal claims every touch that nothing inside it has.
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dx }) => Math.abs(dx) > SLOP && position.setValue(rest + dx),
        onPanResponderTerminate: () => glide(position, rest),
        onPanResponderRelease: (_, { dx }) => {
          const next = index - Math.sign(dx);
          if (Math.abs(dx) > TURNING_DISTANCE && next >= 0 && next < count) onTurn(next);
          else glide(position, rest);
        },
      }),
    [position, rest, index, count, onTurn],
  );
  const pages = [index - 1, index, index + 1].filter((page) => page >= 0 && page < count);
  return (
    <View {...panHandlers} className="flex-1 overflow-hidden web:touch-pinch-zoom web:select-none">
      <Animated.View style={{ flex: 1, pointerEvents: 'none', transform: [{ translateX: position }] }}>
        {pages.map((page) => (
          <View
            key={page}
            aria-hidden={page !== index}
            className="absolute h-full"
            style={{ width, left: (page - first) * width }}
          >
            {renderPage(page)}
          </View>
        ))}
      </Animated.View>
    </View>
  );
}
