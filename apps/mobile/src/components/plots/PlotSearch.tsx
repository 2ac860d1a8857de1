import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/form/TextField';

const SEARCH_FROM = 9;

interface Props {
  plotCount: number;
  value: string;
  onChange(search: string): void;
}

/** Shown once there are too many plots to take in at a glance. */
export function PlotSearch({ plotCount, ...field }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (plotCount < SEARCH_FROM && !field.value) return null;
  return (
    <View className="px-4 pb-2">
      <TextField bare icon="magnify" label={t('plots.search')} autoCorrect={false} {...field} />
    </View>
  );
}
