import { REGIONS } from '@farm/domain/regions';
import type { ParseKeys } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Labelled';
import { PickerField } from './PickerField';

export function RegionField(
  props: Omit<FieldProps<string>, 'value'> & { value: string | null },
): ReactElement {
  const { t } = useTranslation();
  const options = useMemo(
    () =>
      REGIONS.map(({ code, name, country }) => ({
        value: code,
        label: name,
        detail: t(`countries.${country}` as ParseKeys),
      })),
    [t],
  );
  return <PickerField {...props} options={options} />;
}
