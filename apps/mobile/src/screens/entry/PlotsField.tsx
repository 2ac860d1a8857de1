import { isInUse } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Labelled, PillButton, type FieldProps } from '@/components/form/Labelled';
import { PlotChooser } from '@/components/plots/PlotChooser';
import { plotsLabel } from '@/i18n/plotWords';

type Props = Omit<FieldProps<string[]>, 'label'> & { plots: readonly Plot[]; chosen: readonly Plot[] };

export function PlotsField({ plots, chosen, value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPicking, setPicking] = useState(false);
  const addPlot = (): void => {
    setPicking(false);
    navigation.navigate('PlotEditor', { forEntry: true });
  };
  const addButton = <Button kind="secondary" icon="plus" label={t('plots.add')} onPress={addPlot} />;
  const hint = chosen.length > 1 ? t('entry.severalHint') : undefined;

  return (
    <Labelled label={t('entry.plot')} error={error} hint={hint}>
      {chosen.length === 0 && !plots.some(isInUse) ? (
        addButton
      ) : (
        <PillButton
          label={t('entry.plot')}
          text={plotsLabel(value, plots, t) || undefined}
          placeholder={t('common.choose')}
          icon="chevron-down"
          error={error}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <PlotChooser
          several
          title={t('entry.plot')}
          selected={value}
          withArchived={!chosen.every(isInUse)}
          onChange={onChange}
          onClose={() => setPicking(false)}
          footer={addButton}
        />
      )}
    </Labelled>
  );
}
