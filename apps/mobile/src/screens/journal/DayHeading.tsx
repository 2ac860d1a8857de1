import type { DayTotals } from '@farm/domain/logbook/journalRows';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useFormats } from '@/i18n/formats';
import { TYPE_LOOKS, type Look } from '@/theme/looks';

function Total({
  look,
  amount,
  label,
}: {
  look: Look;
  amount: string;
  label: 'journal.harvested' | 'journal.watered';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(label, { amount })} className="flex-row items-center gap-1">
      <Icon name={look.icon} size={15} color={look.color} />
      <Text variant="caption">{amount}</Text>
    </View>
  );
}

export const DayHeading = memo(function DayHeading({
  at,
  harvestKg,
  waterL,
  costEur,
}: DayTotals & { at: string }): ReactElement {
  const formats = useFormats();
  // At midnight "Today" becomes "Yesterday".
  useNow();
  return (
    <View
      testID="day"
      className="flex-row flex-wrap items-center gap-x-3 border-b border-hairline pb-1 pt-1.5"
    >
      <Text variant="label" color="muted" role="heading" className="grow">
        {formats.day(at)}
      </Text>
      {harvestKg > 0 && (
        <Total
          look={TYPE_LOOKS.harvest}
          amount={formats.quantity(harvestKg, 'kg')}
          label="journal.harvested"
        />
      )}
      {waterL > 0 && (
        <Total look={TYPE_LOOKS.watering} amount={formats.quantity(waterL, 'l')} label="journal.watered" />
      )}
      {costEur > 0 && <Text variant="caption">{formats.money(costEur)}</Text>}
    </View>
  );
});
