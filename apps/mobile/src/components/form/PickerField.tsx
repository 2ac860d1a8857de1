import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Labelled, PillButton, type FieldProps } from './Labelled';
import { PickerSheet, type PickerOptions } from './PickerSheet';

type Props<Value extends string> = Omit<FieldProps<Value>, 'value'> &
  PickerOptions<Value> & { value: Value | null };

/** One choice from a list too long for chips. */
export function PickerField<Value extends string>({
  options,
  freeText,
  pictureOf,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? ((freeText && value) || undefined);
  const pick = (picked: Value): void => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <Labelled {...field}>
      <PillButton
        {...field}
        text={text}
        placeholder={t('common.choose')}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={field.label}
          options={options}
          freeText={freeText}
          pictureOf={pictureOf}
          selected={[value]}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
