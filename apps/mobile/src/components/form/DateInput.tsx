import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormats } from '@/i18n/formats';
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
  const text = value ? formats[mode](value) : undefined;
  return (
    <>
      <PillButton
        label={label}
        text={text}
        placeholder={t('common.choose')}
        error={error}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setPicking(value ?? new Date())}
      />
      {picking && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={picking}
          is24Hour
          onValueChange={(_, picked) => finish(picked)}
          onDismiss={close}
        />
      )}
      {picking && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={() => finish(picking)} />}
        >
          <DateTimePicker
            mode={mode}
            value={picking}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={i18n.language}
            themeVariant="light"
            onValueChange={(_, picked) => setPicking(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
