import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { now } from '@/config/clock';
import { localDay, useFormats } from '@/i18n/formats';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { DateInputProps } from './DateInput';
import { pillClasses } from './Labelled';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/**
 * A browser writes dates in its own language, whatever the app's. So its input lies unseen over our words, and shows
 * only to someone who uses the keyboard.
 */
export function DateInput({ label, mode, value, onChange, error }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  // A half-typed date is not a date yet, and must not be overwritten by the last whole one.
  const [typing, setTyping] = useState<string>();
  const [usesKeyboard, setUsesKeyboard] = useState(false);
  const type = (text: string): void => {
    setTyping(text);
    const date = new Date(mode === 'date' ? `${text}T00:00` : `${localDay(value ?? now())}T${text}`);
    if (!Number.isNaN(date.getTime())) onChange(date);
  };
  const leave = (): void => {
    setTyping(undefined);
    setUsesKeyboard(false);
  };
  return (
    <View className={`${pillClasses(error)} focus-within:border-accent`}>
      <Text aria-hidden color={value ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
        {value ? formats[mode](value) : t('common.choose')}
      </Text>
      <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} />
      <input
        type={mode}
        aria-label={label}
        value={typing ?? (value ? format(value, PATTERNS[mode]) : '')}
        onChange={(event) => type(event.target.value)}
        onClick={(event) => usesKeyboard || event.currentTarget.showPicker()}
        onKeyUp={() => setUsesKeyboard(true)}
        onBlur={leave}
        style={{ fontFamily: '-apple-system, Segoe UI, Roboto, sans-serif', opacity: usesKeyboard ? 1 : 0 }}
        className="absolute inset-0 h-full w-full cursor-pointer rounded-full bg-field px-4 text-base text-ink outline-none"
      />
    </View>
  );
}
