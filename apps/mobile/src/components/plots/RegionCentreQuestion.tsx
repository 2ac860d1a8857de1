import { regionCentredOn } from '@farm/domain/forms/plotPosition';
import { isInUse } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useLogbookPart } from '@/hooks/useLogbook';
import { plotNames } from '@/i18n/plotWords';
import { keptShelf } from '@/storage/accountStorage';
import { useAccount } from '@/store/store';
import { MovePlotsSheet } from './MovePlotsSheet';
import { regionView } from './PositionField';

const CONFIRMED = 'confirmedPlots';

/** The plots whose position the grower has called right, on this device. Not known until it has been read. */
function useConfirmedPlots(): [ids: string[] | undefined, confirm: (plots: Plot[]) => void] {
  const { email } = useAccount();
  const [ids, setIds] = useState<string[]>();
  useEffect(() => {
    keptShelf(email)
      .read<string[]>(CONFIRMED)
      .then(
        (kept) => setIds(kept ?? []),
        () => setIds([]),
      );
  }, [email]);
  const confirm = (plots: Plot[]): void => {
    const all = [...(ids ?? []), ...plots.map((plot) => plot.id)];
    setIds(all);
    // On a full disk the question only comes again.
    keptShelf(email)
      .write(CONFIRMED, all)
      .catch(() => undefined);
  };
  return [ids, confirm];
}

/** Asks once about plots at a region's exact centre, whose warnings probably describe somewhere else. */
export function RegionCentreQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const all = useLogbookPart((logbook) => logbook.view().plots);
  const [confirmed, confirm] = useConfirmedPlots();
  const [isMoving, setMoving] = useState(false);
  const doubtful = confirmed
    ? all.filter((plot) => isInUse(plot) && regionCentredOn(plot) && !confirmed.includes(plot.id))
    : [];
  const region = doubtful[0] && regionCentredOn(doubtful[0]);
  if (!region) return null;

  const plots = doubtful.filter((plot) => regionCentredOn(plot) === region);
  const names = plotNames(plots, t);
  const words = { count: plots.length, name: names, names, region: region.name };
  return (
    <View className="gap-2 rounded-xl bg-caution-tint p-4">
      <Text variant="heading">{t('plots.regionCentre.title', words)}</Text>
      <Text variant="label">{t('plots.regionCentre.detail', words)}</Text>
      <Button label={t('plots.regionCentre.set')} onPress={() => setMoving(true)} />
      <Button kind="link" label={t('plots.regionCentre.keep')} onPress={() => confirm(plots)} />
      {isMoving && (
        <MovePlotsSheet plots={plots} start={regionView(region)} onClose={() => setMoving(false)} />
      )}
    </View>
  );
}
