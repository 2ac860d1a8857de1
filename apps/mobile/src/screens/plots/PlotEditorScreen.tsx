import type { Plot } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useAccount } from '@/store/store';
import { PlotForm } from '@/components/plots/PlotForm';

export function PlotEditorScreen({ navigation, route: { params } }: ScreenProps<'PlotEditor'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const plot = useLogbookPart((logbook) => logbook.find('plots', params?.plotId ?? ''));
  const leave = ({ id }: Plot): void => {
    showToast(t('plots.saved'));
    if (params?.forEntry) navigation.popTo('EntryForm', { addedPlotId: id }, { merge: true });
    else if (plot) navigation.goBack();
    else navigation.replace('PlotDetail', { plotId: id });
  };
  return (
    <PlotForm
      title={t(plot ? 'plots.edit' : 'plots.new')}
      profile={profile}
      plot={plot}
      onSaved={leave}
      onGone={navigation.popToTop}
    />
  );
}
