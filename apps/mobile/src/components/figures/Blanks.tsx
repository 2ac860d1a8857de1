import { blanksIn, type MoneyField } from '@farm/domain/costs/blanks';
import type { Item } from '@farm/domain/costs/items';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { colors } from '@/theme/theme';

/** Beside a figure: how many of its entries lack a cost or a price. It leads to where they are filled. */
export function Blanks({ items, field }: { items: readonly Item[]; field: MoneyField }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entryIds = useMemo(() => blanksIn(items, field).map(({ id }) => id), [items, field]);
  if (entryIds.length === 0) return null;
  return (
    <Touch
      onPress={() => navigation.navigate('Prices', { field, entryIds })}
      className="flex-row items-center gap-2 rounded-xl bg-caution-tint px-3 py-1"
    >
      <Icon name="alert-circle-outline" size={18} color={colors.caution} />
      <Text variant="label" color="caution" className="flex-1">
        {t(`prices.${field}.blanks`, { count: entryIds.length })}
      </Text>
      <Text variant="label" color="caution" className="font-semibold underline">
        {t('prices.open')}
      </Text>
    </Touch>
  );
}
