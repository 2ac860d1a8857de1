import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import type { IconName } from '@/theme/icons';

interface Props {
  label: string;
  text: string;
  icon?: IconName;
  onPress(): void;
}

/** A unit at the end of a field, which a tap changes. */
export function UnitButton({ label, text, icon, onPress }: Props): ReactElement {
  return (
    <Touch aria-label={label} onPress={onPress} className="-mr-3 max-w-[75%] justify-center">
      <View className="min-h-10 flex-row items-center justify-center gap-1 rounded-full bg-page px-3.5">
        <Text variant="label" numberOfLines={1} className="shrink">
          {text}
        </Text>
        {icon && <Icon name={icon} size={18} />}
      </View>
    </Touch>
  );
}
