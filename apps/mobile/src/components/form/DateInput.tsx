import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { now } from '@/config/clock';
import { useFormats } from '@/i18n/formats';
import { colors } from '@/theme/theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PillButton } from './Labelled';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date | null;
  onChange(value: Date): void;
  error?: string;
}

/** The platform's own picker: a dialog on Android, a calendar or wheel on a sheet on iOS. */
export function DateInput({ label, mode, value, onChange, error }: DateInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const [picking, setPicking] = useState<Date>();
  const close = (): void => setPicking(undefined);
  const finish = (picked: Date): void => {
    close();
    onChange(picked);
  };
  const open = (start: Date): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setPicking(start);
    // Drawn as an element, Android's dialog goes back to its first value whenever the form is drawn again.
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (_, picked) => onChange(picked),
    });
  };
  const text = value ? formats[mode](value) : undefined;
  return (
    <>
      <PillButton
        label={label}
        text={text}
        placeholder={t('common.choose')}
        error={error}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => open(value ?? new Date(now()))}
      />
      {picking && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={() => finish(picking)} />}
        >
          <DateTimePicker
            mode={mode}
            value={picking}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // Plain English would bring AM and PM, and weeks that start on Sunday.
            locale={i18n.language === 'en' ? 'en-IE' : i18n.language}
            accentColor={colors['accent-text']}
            themeVariant="light"
            onValueChange={(_, picked) => setPicking(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
