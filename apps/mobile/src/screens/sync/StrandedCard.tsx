import { speciesName } from '@farm/domain/species';
import type { SyncStatus } from '@farm/sync';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Text } from '@/components/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { useLogbook, useLogbookPart, useWrite } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { byName } from '@/i18n/names';
import { showToast } from '@/services/toast';
import { ChangeCard } from './ChangeCard';
import { describeRecord } from './describeChange';
import { useRestore } from './useRestore';

export type Stranded = SyncStatus['stranded'][number];

const WORK_LISTED = 5;

function MoveButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const plotsById = useLogbookPart((logbook) => logbook.view().plotsById);
  const [picking, setPicking] = useState(false);
  const move = async (plotId: string): Promise<void> => {
    setPicking(false);
    if (await write((logbook) => logbook.moveStranded(id, plotId)))
      showToast(t('stranded.moved', { plot: plotsById.get(plotId)?.name }));
  };
  const addPlot = (): void => {
    setPicking(false);
    navigation.navigate('PlotEditor');
  };
  return (
    <>
      <Button
        kind="secondary"
        label={t('stranded.move')}
        onPress={plotsById.size > 0 ? () => setPicking(true) : addPlot}
      />
      {picking && (
        <PickerSheet
          title={t('stranded.moveTo')}
          options={byName([...plotsById.values()]).map((plot) => ({ value: plot.id, label: plot.name }))}
          selected={[]}
          onPick={move}
          onClose={() => setPicking(false)}
          footer={<Button kind="secondary" icon="plus" label={t('plots.add')} onPress={addPlot} />}
        />
      )}
    </>
  );
}

/** Work that a plot's or a crop's deletion had not seen. */
export function StrandedCard({ stranded }: { stranded: Stranded }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const logbook = useLogbook();
  const restore = useRestore();
  const confirm = useConfirm();
  const { id, kind, name, deletedHere, work } = stranded;
  const isCrop = kind === 'crop';
  const title = name && isCrop ? speciesName(name, t) : name;
  const leave = async (): Promise<void> => {
    const question = {
      title: t('stranded.leaveTitle'),
      message: t('stranded.leaveMessage'),
      confirmLabel: t('stranded.leave'),
    };
    // A crop's entries stay in the Journal, so nothing is at stake.
    if (isCrop || (await confirm(question))) await logbook.dismissStranded(id);
  };
  return (
    <ChangeCard title={title ?? t('sync.resources.plots')} tag={t('stranded.tag')} failed>
      <Text variant="label" color="danger">
        {t(`stranded.why.${kind}.${deletedHere ? 'here' : 'elsewhere'}`)}
      </Text>
      {work.slice(0, WORK_LISTED).map((change) => (
        <View key={change.record.id} className="border-t border-hairline pt-2">
          <Text variant="caption">{t(`sync.resources.${change.resource}`)}</Text>
          <Text numberOfLines={2}>{describeRecord(change, logbook.view(), t, formats)}</Text>
        </View>
      ))}
      {work.length > WORK_LISTED && (
        <Text color="muted">{t('stranded.more', { count: work.length - WORK_LISTED })}</Text>
      )}
      {kind === 'plot' && (
        <Button
          kind="secondary"
          label={t('stranded.restorePlot')}
          onPress={() => restore([{ resource: 'plots', record: { id } }])}
        />
      )}
      {isCrop ? (
        <Button
          kind="secondary"
          label={t('stranded.restoreCrop')}
          onPress={() => restore([{ resource: 'crops', record: { id } }])}
        />
      ) : (
        <MoveButton id={id} />
      )}
      <Button kind="link" label={t('stranded.leave')} onPress={leave} />
    </ChangeCard>
  );
}
