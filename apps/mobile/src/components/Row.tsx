import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '@/theme/theme';
import { Icon } from './Icon';
import type { IconName } from '@/theme/icons';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon. */
  left?: ReactNode;
  /** An amount, a tag or a control. A tappable row with none shows a chevron. */
  right?: ReactNode;
  onPress?(): void;
  danger?: boolean;
}

/** Icon, label and amount, as in settings and cost lists. */
export function Row({ title, detail, icon, left, right, onPress, danger }: Props): ReactElement {
  const color = danger ? 'danger' : 'ink';
  const className = 'min-h-12 flex-row items-center gap-3 py-1.5';
  const contents = (
    <>
      {left ?? (icon && <Icon name={icon} color={colors[color]} />)}
      <View className="flex-1">
        <Text color={color}>{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {right ?? (onPress && <Icon name="chevron-right" color={colors.muted} />)}
    </>
  );
  if (!onPress) return <View className={className}>{contents}</View>;
  return (
    <Touch onPress={() => onPress()} className={className}>
      {contents}
    </Touch>
  );
}

type SwitchProps = Pick<Props, 'title' | 'detail' | 'icon'> & {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchProps): ReactElement {
  return (
    <Row
      {...row}
      right={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          color={colors.accent}
          hitSlop={12}
        />
      }
    />
  );
}

export function SectionTitle({ title, aside }: { title: string; aside?: string }): ReactElement {
  return (
    <View className="flex-row items-end justify-between gap-3 border-b border-hairline pb-1.5 pt-2">
      <Text variant="label" color="muted" role="heading" className="shrink">
        {title}
      </Text>
      {aside ? (
        <Text variant="caption" className="shrink text-right">
          {aside}
        </Text>
      ) : null}
    </View>
  );
}
