import { INTERVENTION_TYPES, type InterventionType } from '@farm/domain/logbook/interventionTypes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldProps } from './Labelled';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { TYPE_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';

export function TypeField({ value, onChange }: Omit<FieldProps<InterventionType>, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('entry.type')} className="flex-row flex-wrap gap-2">
      {INTERVENTION_TYPES.map((type) => {
        const { icon, color, tint } = TYPE_LOOKS[type];
        const checked = type === value;
        return (
          <Touch
            key={type}
            role="radio"
            aria-checked={checked}
            aria-label={t(`types.${type}`)}
            onPress={() => onChange(type)}
            style={{
              backgroundColor: checked ? tint : colors.field,
              borderColor: checked ? color : colors.field,
            }}
            className="grow basis-[30%] items-center rounded-2xl border-2 py-1.5"
          >
            <Icon name={icon} size={26} color={color} />
            <Text variant="label" className="text-center">
              {t(`types.${type}`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
