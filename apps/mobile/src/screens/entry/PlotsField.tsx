import { isInUse, wholeBlock } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Labelled, PillButton, type FieldProps } from '@/components/form/Labelled';
import { PlotChooser } from '@/components/plots/PlotChooser';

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
  const inUse = plots.filter(isInUse);
  const names = chosen.map((plot) => plot.name).join(', ');
  const isSeveral = chosen.length > 1;
  const severalWords = (): string => {
    const isAll = inUse.every((plot) => chosen.includes(plot));
    const which = isAll ? t('plots.all') : (wholeBlock(chosen, plots) ?? names);
    return `${t('plots.count', { count: chosen.length })} · ${which}`;
  };

  return (
    <Labelled label={t('entry.plot')} error={error} hint={isSeveral ? t('entry.severalHint') : undefined}>
      {inUse.length + chosen.length === 0 ? (
        addButton
      ) : (
        <PillButton
          label={t('entry.plot')}
          text={isSeveral ? severalWords() : names || undefined}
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
