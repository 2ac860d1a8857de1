import { sumOf } from '@farm/domain/costs/sums';
import { blocksOf, isInUse, searchPlots } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Touch } from '@/components/Touch';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import type { IconName } from '@/theme/icons';
import { PLOT_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { PlotSearch } from './PlotSearch';
import { useCurrentCrops } from './useCurrentCrops';

/** A plot, a block or everything. */
interface Line {
  key: string;
  title: string;
  icon: IconName;
  plots: readonly Plot[];
  isGroup?: boolean;
}

function linesOf(plots: readonly Plot[], allTitle: string, t: TFunction): Line[] {
  const single = (plot: Plot): Line => ({
    key: plot.id,
    title: plot.name,
    icon: PLOT_LOOKS[plot.type].icon,
    plots: [plot],
  });
  const group = (title: string | null, icon: IconName, members: readonly Plot[]): Line[] =>
    title && members.length > 0 ? [{ key: icon + title, title, icon, plots: members, isGroup: true }] : [];
  const inUse = plots.filter(isInUse);
  const blocks = blocksOf(inUse);
  const archived = blocksOf(plots.filter((plot) => !isInUse(plot))).flatMap((block) => block.plots);
  return [
    ...group(inUse.length > 1 ? allTitle : null, 'select-all', inUse),
    ...blocks.flatMap(({ name, plots: members }) => [
      ...group(name ?? (blocks.length > 1 ? t('blocks.none') : null), 'view-grid-outline', members),
      ...members.map(single),
    ]),
    ...group(t('archive.section'), 'archive-outline', archived),
    ...archived.map(single),
  ];
}

interface Props {
  title: string;
  selected: readonly string[];
  onChange(plotIds: string[]): void;
  onClose(): void;
  /** Offers blocks, everything, and boxes to tick. A tap on a name chooses it alone and closes, except with `ticks`. */
  several?: boolean | 'ticks';
  /** The id of a plot to leave out. */
  except?: string;
  /** For looking back, as in a filter. */
  withArchived?: boolean;
  /** Gives way to "Done" once a box is ticked. */
  footer?: ReactNode;
}

export function PlotChooser({
  selected,
  onChange,
  several,
  except,
  withArchived,
  footer,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const all = useLogbookPart((logbook) => logbook.view().plots);
  const { namesOn } = useCurrentCrops();
  const [search, setSearch] = useState('');
  const [isTicking, setTicking] = useState(several === 'ticks');
  const lines = useMemo(() => {
    const offered = all.filter((plot) => plot.id !== except && (withArchived || isInUse(plot)));
    const found = searchPlots(offered, search, namesOn);
    const allTitle = t(search.trim() ? 'plots.allFound' : 'plots.all');
    return linesOf(found, allTitle, t).filter((line) => several || !line.isGroup);
  }, [all, except, namesOn, search, several, t, withArchived]);

  const chosen = new Set(selected);
  const renderLine = ({ title, icon, plots, isGroup }: Line): ReactElement => {
    const ids = plots.map((plot) => plot.id);
    const isChosen = ids.every((id) => chosen.has(id));
    const tick = (): void => {
      setTicking(true);
      onChange(isChosen ? selected.filter((id) => !ids.includes(id)) : [...new Set([...selected, ...ids])]);
    };
    const pick = (): void => {
      sheet.onClose();
      onChange(ids);
    };
    const area = formats.quantity(
      sumOf(plots, (plot) => plot.areaM2),
      'm2',
    );
    const facts = isGroup
      ? [t('plots.count', { count: plots.length }), area]
      : plots.flatMap((plot) => [!several && plot.block, area, namesOn(plot)]);
    return (
      <View className={`flex-row items-center rounded-xl pl-3 ${isGroup ? 'bg-field' : ''}`}>
        <View className="flex-1">
          <Row
            title={title}
            detail={facts.filter(Boolean).join(' · ')}
            icon={icon}
            // Once boxes are being ticked, a tap beside one must not throw the others away.
            onPress={isTicking ? tick : pick}
            right={!several && isChosen && <Icon name="check-circle" color={colors.accent} />}
          />
        </View>
        {several && (
          <Touch
            role="checkbox"
            aria-label={title}
            aria-checked={isChosen}
            onPress={tick}
            className="w-14 items-center justify-center self-stretch"
          >
            <Icon
              name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isChosen ? colors.accent : colors.muted}
              size={26}
            />
          </Touch>
        )}
      </View>
    );
  };

  return (
    <Sheet
      {...sheet}
      scroll={false}
      footer={isTicking ? <Button label={t('common.done')} onPress={sheet.onClose} /> : footer}
    >
      <PlotSearch plotCount={all.length} value={search} onChange={setSearch} />
      <List
        items={lines}
        keyOf={(line) => line.key}
        renderItem={renderLine}
        empty={<EmptyState icon="magnify" message={t('common.noMatch')} />}
      />
    </Sheet>
  );
}
