import { parseISO, set } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { localDay } from '@/i18n/formats';
import { IconButton } from '../Button';
import { DateInput } from './DateInput';
import { Labelled, type FieldProps } from './Labelled';

/** A calendar day, `2027-03-01`. */
export function DayField({
  value,
  onChange,
  clearable,
  ...field
}: FieldProps<string | null> & { clearable?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Labelled {...field}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <DateInput
            {...field}
            mode="date"
            value={value ? parseISO(value) : null}
            onChange={(date) => onChange(localDay(date))}
          />
        </View>
        {clearable && value ? (
          <IconButton icon="close" label={t('common.clearDate')} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </Labelled>
  );
}

/** An ISO instant, edited in the phone's time zone. */
export function InstantField({ value, onChange, ...field }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const at = new Date(value);
  const change = (day: Date, time: Date): void =>
    onChange(
      set(day, {
        hours: time.getHours(),
        minutes: time.getMinutes(),
        seconds: 0,
        milliseconds: 0,
      }).toISOString(),
    );
  return (
    <Labelled {...field}>
      <View className="flex-row flex-wrap gap-2">
        <View className="min-w-40 flex-[3]">
          <DateInput
            label={t('common.date')}
            mode="date"
            value={at}
            error={field.error}
            onChange={(day) => change(day, at)}
          />
        </View>
        <View className="min-w-32 flex-[2]">
          <DateInput label={t('common.time')} mode="time" value={at} onChange={(time) => change(at, time)} />
        </View>
      </View>
    </Labelled>
  );
}
