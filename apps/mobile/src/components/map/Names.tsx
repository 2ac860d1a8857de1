import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '@/theme/theme';
import { isInView, toScreen, type Camera, type Point, type Size } from './camera';
import type { PinGroup } from './pinGroups';
import type { Town } from './useGround';

// Widths are estimated, since measuring each name would lay the map out once for each.
const LETTER = 6.6;
const LONGEST = 150;
const PIN_DISC = 34;
/** The largest towns in view, of which those that find room are named. */
const TOWNS_TRIED = 200;
const CITY_FROM = 50_000;

/** By its middle. */
type Box = Point & Size;

interface Name extends Point {
  key: string;
  text: string;
  kind: 'pin' | 'city' | 'town';
  /** Where a town is. */
  dot?: Point;
}

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** Pins' names and then towns', leaving out each that would cover a pin, a control or another name. */
function placeNames(camera: Camera, groups: PinGroup[], towns: Town[], controls: Box[]): Name[] {
  const discs = groups.map(({ world }) => ({
    ...toScreen(camera, world),
    width: PIN_DISC,
    height: PIN_DISC,
  }));
  const taken: Box[] = [...controls, ...discs];
  const names: Name[] = [];
  function place(name: Name, drops: number[], gap: number): void {
    const width = Math.min(LONGEST, name.text.length * LETTER);
    // A name at the edge slides inwards.
    const x = Math.max(width / 2 + 6, Math.min(name.x, camera.width - width / 2 - 6));
    const free = drops
      .map((drop) => ({ x, y: name.y + drop, width: width + 8, height: 18 }))
      .find((box) => box.y > 8 && box.y < camera.height - 8 && !taken.some((other) => overlap(box, other)));
    if (!free) return;
    taken.push({ ...free, width: free.width + gap, height: free.height + gap });
    names.push({ ...name, x, y: free.y });
  }

  for (const { world, pins } of groups) {
    const [{ id, label, onPress }, other] = pins;
    const at = toScreen(camera, world);
    if (onPress && !other && isInView(camera, at, 0))
      place({ ...at, key: id, text: label, kind: 'pin' }, [27], 4);
  }
  let tried = 0;
  for (const town of towns) {
    const dot = toScreen(camera, town);
    if (!isInView(camera, dot, -4)) continue;
    if (tried++ === TOWNS_TRIED) break;
    const spot = { ...dot, width: 6, height: 6 };
    const isUnderPin = discs.some((disc) => overlap(spot, disc));
    if (!isUnderPin && taken.some((other) => overlap(spot, other))) continue;
    const kind = town.population >= CITY_FROM ? 'city' : 'town';
    const key = `${town.name} ${town.x} ${town.y}`;
    place({ ...dot, dot, key, text: town.name, kind }, isUnderPin ? [-12, -28, 28] : [-12, 12], 26);
  }
  return names;
}

interface Props {
  camera: Camera;
  /** Those in view. */
  groups: PinGroup[];
  towns: Town[];
  controls: Box[];
}

export function Names({ camera, groups, towns, controls }: Props): ReactElement {
  const names = placeNames(camera, groups, towns, controls);
  return (
    <>
      {names.map(
        ({ key, dot }) => dot && <View key={key} style={[styles.dot, { left: dot.x, top: dot.y }]} />,
      )}
      {names.map(({ key, text, kind, x, y }) => (
        <View key={key} style={[styles.frame, { left: x, top: y }]}>
          <Text numberOfLines={1} allowFontScaling={false} style={[styles.name, styles[kind]]}>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}

// Plain styles, as dozens of these are drawn again at every move of a finger.
const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: 5,
    height: 5,
    margin: -2.5,
    borderRadius: 3,
    backgroundColor: colors.muted,
  },
  frame: {
    position: 'absolute',
    width: LONGEST + 12,
    marginLeft: -LONGEST / 2 - 6,
    marginTop: -9,
    alignItems: 'center',
  },
  name: { fontSize: 12, lineHeight: 18, color: colors.ink },
  town: { color: colors['action-end'] },
  city: { fontWeight: '600' },
  pin: { fontWeight: '500', paddingHorizontal: 6, borderRadius: 9, backgroundColor: colors.page },
});
