import { readArea } from '@farm/domain/input/typedArea';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { Bound } from '@/hooks/useTypedForm';
import { useFormats } from '@/i18n/formats';

type Props = Bound<string> & {
  ref?(input: unknown): void;
  label?: string;
  hint?: string;
  placeholder?: string;
};

/** Takes m², sides or hectares, and shows the m² that the last two come to. */
export function AreaField({ label, hint, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const reading = readArea(field.value, formats.decimalMark);
  const isWorkedOut = /[^\d\s.,]/.test(field.value);
  const areaM2 = isWorkedOut && 'value' in reading && reading.value;
  return (
    <TextField
      {...field}
      label={label ?? t('plots.area')}
      hint={hint ?? t('plots.areaHint')}
      // The decimal keypad has no "x" and no "ha".
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={32}
      suffix={areaM2 ? `= ${formats.number(areaM2)} ${t('units.m2')}` : t('units.m2')}
    />
  );
}
