import type { Plot } from '@farm/domain/logbook/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { toggled } from '@/components/form/Choice';
import { Labelled, PillButton, type FieldProps } from '@/components/form/Labelled';
import { PickerSheet } from '@/components/form/PickerSheet';
import { useFormats } from '@/i18n/formats';
import { byName } from '@/i18n/names';
import { PLOT_LOOKS } from '@/theme/looks';

type Props = Omit<FieldProps<string[]>, 'label'> & { plots: readonly Plot[]; allowSeveral: boolean };

export function PlotsField({ plots, allowSeveral, value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const [picking, setPicking] = useState<'one' | 'several'>();
  const close = (): void => setPicking(undefined);
  const addPlot = (): void => {
    close();
    navigation.navigate('PlotEditor', { forEntry: true });
  };
  const pickOne = (id: string): void => {
    close();
    onChange([id]);
  };
  const names = byName(plots.filter((plot) => value.includes(plot.id))).map((plot) => plot.name);
  const addButton = <Button kind="secondary" icon="plus" label={t('plots.add')} onPress={addPlot} />;

  if (plots.length === 0)
    return (
      <Labelled label={t('entry.plot')} error={error}>
        {addButton}
      </Labelled>
    );
  return (
    <Labelled
      label={t('entry.plot')}
      error={error}
      hint={value.length > 1 ? t('entry.severalHint') : undefined}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <PillButton
            label={t('entry.plot')}
            text={names.join(', ') || undefined}
            placeholder={t('common.choose')}
            icon="chevron-down"
            error={error}
            onPress={() => setPicking(value.length > 1 ? 'several' : 'one')}
          />
        </View>
        {allowSeveral && plots.length > 1 && (
          <Chip
            icon="checkbox-multiple-marked-outline"
            label={t('entry.several')}
            selected={value.length > 1}
            onPress={() => setPicking('several')}
          />
        )}
      </View>
      {picking && (
        <PickerSheet
          title={t(picking === 'one' ? 'entry.plot' : 'entry.severalPlots')}
          options={byName(plots).map((plot) => ({
            value: plot.id,
            label: plot.name,
            detail: formats.quantity(plot.areaM2, 'm2'),
            icon: PLOT_LOOKS[plot.type].icon,
          }))}
          selected={value}
          onPick={picking === 'one' ? pickOne : (id) => onChange(toggled(value, id))}
          onClose={close}
          footer={picking === 'one' ? addButton : <Button label={t('common.done')} onPress={close} />}
        />
      )}
    </Labelled>
  );
}
