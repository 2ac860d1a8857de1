import { PLOT_TYPES, type Plot } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/form/Choice';
import type { Bound } from '@/hooks/useTypedForm';
import { PLOT_LOOKS } from '@/theme/looks';

export function PlotTypeField(field: Bound<Plot['type']>): ReactElement {
  const { t } = useTranslation();
  const options = PLOT_TYPES.map((value) => ({
    value,
    label: t(`plotTypes.${value}`),
    icon: PLOT_LOOKS[value].icon,
  }));
  return <Choice label={t('plots.type')} {...field} options={options} />;
}
