import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, softShadow } from '@/theme/theme';
import { Icon, IconDisc } from '../Icon';
import { List } from '../List';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touch } from '../Touch';
import type { MapPin } from './mapTypes';
import type { PinGroup } from './pinGroups';

export const PIN_TARGET = 48;
const DISC = 'items-center justify-center rounded-full border-2 border-page';
const EXCERPT_LETTERS = 70;

type Pins = Pick<PinGroup, 'pins'>;

export function CountDisc({ pins }: Pins): ReactElement {
  return (
    <View className={`h-9 min-w-9 bg-bar px-1.5 ${DISC}`} style={softShadow}>
      <Text variant="label" color="page" allowFontScaling={false}>
        {pins.length}
      </Text>
    </View>
  );
}

export function PinDisc({ pin: { color, look, isRing } }: { pin: MapPin }): ReactElement {
  if (isRing)
    return (
      <View
        className="h-12 w-12 items-center justify-center rounded-full border-2"
        style={{ borderColor: color, backgroundColor: `${color}22` }}
      >
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
      </View>
    );
  return (
    <View
      className={`${look ? 'h-8 w-8' : 'h-5 w-5'} ${DISC}`}
      style={[softShadow, { backgroundColor: color }]}
    >
      {look && <Icon name={look.icon} size={16} color={colors.page} />}
    </View>
  );
}

/** A pin of the drawn map, or the count of several. */
export const Marker = memo(function Marker({
  pins,
  onList,
  isDragged,
}: Pins & { onList(pins: MapPin[]): void; isDragged(): boolean }): ReactElement {
  const { t } = useTranslation();
  const [pin, other] = pins;
  const open = other ? () => onList(pins) : pin.onPress;
  const frame = {
    testID: 'map-pin',
    'aria-label': other ? t('map.together', { count: pins.length }) : pin.label,
    className: 'h-12 w-12 items-center justify-center',
    children: <View pointerEvents="none">{other ? <CountDisc pins={pins} /> : <PinDisc pin={pin} />}</View>,
  };
  // A browser clicks the pin by which a mouse has dragged the map.
  return open ? (
    <Touch {...frame} onPress={() => isDragged() || open()} />
  ) : (
    <View {...frame} accessible role="img" />
  );
});

function excerpt(text = ''): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, EXCERPT_LETTERS).join('') + (letters.length > EXCERPT_LETTERS ? '…' : '');
}

export function PinList({ pins, onClose }: { pins: MapPin[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.together', { count: pins.length })} onClose={onClose} scroll={false}>
      <List
        items={pins}
        keyOf={({ id }) => id}
        renderItem={(pin) => (
          <Row
            title={pin.label}
            detail={excerpt(pin.detail)}
            left={pin.look ? <IconDisc look={pin.look} /> : <PinDisc pin={pin} />}
            onPress={
              pin.onPress &&
              (() => {
                onClose();
                pin.onPress?.();
              })
            }
          />
        )}
      />
    </Sheet>
  );
}
