import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipStrip } from '@/components/figures/parts';
import { DayField } from '@/components/form/DateFields';

export type Days = readonly [first: string, last: string];

export const daysOfYear = (year: number): Days => [`${year}-01-01`, `${year}-12-31`];

interface Props {
  years: readonly number[];
  value: Days;
  onChange(days: Days): void;
}

/** A year, or any two days. */
export function PeriodFields({ years, value: [first, last], onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isFree, setFree] = useState(false);
  const choose = (choice: number | 'free'): void => {
    setFree(choice === 'free');
    if (choice !== 'free') onChange(daysOfYear(choice));
  };
  return (
    <>
      <ChipStrip
        label={t('insights.period')}
        values={[...years, 'free' as const]}
        value={isFree ? 'free' : Number(first.slice(0, 4))}
        nameOf={(choice) => (choice === 'free' ? t('register.otherDays') : String(choice))}
        onChange={choose}
      />
      {isFree && (
        <View className="flex-row flex-wrap gap-3">
          <View className="min-w-40 flex-1">
            <DayField
              label={t('register.from')}
              value={first}
              onChange={(day) => day && onChange([day, last])}
            />
          </View>
          <View className="min-w-40 flex-1">
            <DayField
              label={t('register.to')}
              value={last}
              error={last < first ? t('problems.endsBeforeStart') : undefined}
              onChange={(day) => day && onChange([first, day])}
            />
          </View>
        </View>
      )}
    </>
  );
}
