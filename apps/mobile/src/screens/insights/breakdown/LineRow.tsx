import { isPerennial } from '@farm/domain/costs/seasons';
import { speciesName } from '@farm/domain/species';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconDisc } from '@/components/Icon';
import { Row, SectionTitle } from '@/components/Row';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { useLogbookPart } from '@/hooks/useLogbook';
import { TYPE_LOOKS } from '@/theme/looks';
import { Amount } from '@/components/figures/parts';
import { dotted, useWording } from '@/i18n/figureWords';
import type { Line } from './breakdown';

/** An entry opens its form, so that a wrong figure can be mended on the spot. A crop opens its detail. */
export function LineRow({ line }: { line: Line }): ReactElement {
  const words = useWording();
  const navigation = useNavigation();
  const plots = useLogbookPart((logbook) => logbook.view().plotsById);
  if ('heading' in line) return <SectionTitle title={line.heading} />;
  const { working, ...figure } = line.amount();
  const amount = <Amount {...figure} />;
  const withWorking = (detail: string): string => (working ? `${detail}\n${working}` : detail);
  if ('crop' in line) {
    const { planting, year } = line.crop;
    const { sownOn } = planting.crop;
    const sown = sownOn && words.formats.date(sownOn);
    const when = year && (isPerennial(line.crop) || !sown) ? String(year) : sown;
    return (
      <Row
        left={<SpeciesPicture species={planting.species} size={36} />}
        title={words.crop(planting)}
        detail={withWorking(dotted(planting.plot.name, when))}
        right={amount}
        onPress={() => navigation.navigate('CropDetail', { cropId: planting.id })}
      />
    );
  }
  const { entry, planting } = line.item;
  const species = planting && speciesName(planting.crop.species, words.t);
  const where = dotted(words.formats.day(entry.at), species, plots.get(entry.plotId)?.name);
  return (
    <Row
      left={<IconDisc look={TYPE_LOOKS[entry.type]} size={36} />}
      title={words.practice(entry)}
      detail={withWorking(where)}
      right={amount}
      onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
    />
  );
}
