import { format, isValid, parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { now } from '@/config/clock';
import type { DateInputProps } from './DateInput';
import { pillClasses } from './Labelled';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateInput({ label, mode, value, onChange, error }: DateInputProps): ReactElement {
  // A half-typed date is not a date yet, and must not be overwritten by the last whole one.
  const [typing, setTyping] = useState<string>();
  const type = (text: string): void => {
    setTyping(text);
    const date = parse(text, PATTERNS[mode], value ?? now());
    if (isValid(date)) onChange(date);
  };
  return (
    <View className={`${pillClasses(error)} focus-within:border-accent`}>
      <input
        type={mode}
        aria-label={label}
        value={typing ?? (value ? format(value, PATTERNS[mode]) : '')}
        onChange={(event) => type(event.target.value)}
        onBlur={() => setTyping(undefined)}
        style={{ fontFamily: '-apple-system, Segoe UI, Roboto, sans-serif' }}
        className="h-12 w-full min-w-0 bg-transparent text-base text-ink outline-none"
      />
    </View>
  );
}
