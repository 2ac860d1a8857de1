import type { FormContext } from '@farm/domain/forms/formContext';
import { now } from '@/config/clock';
import { useFormats } from '@/i18n/formats';

export function useFormContext(): FormContext {
  return { mark: useFormats().decimalMark, now };
}
