import { sumOf } from '@farm/domain/costs/sums';
import { blocksOf, isInUse, searchPlots } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { List } from '@/components/List';
import { PlotSearch } from '@/components/plots/PlotSearch';
import { RegionCentreQuestion } from '@/components/plots/RegionCentreQuestion';
import { useCurrentCrops } from '@/components/plots/useCurrentCrops';
import { RecentlyDeletedRow } from '@/components/sync/RecentlyDeletedRow';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLogbook } from '@/hooks/useLogbook';
import { dotted } from '@/i18n/figureWords';
import { useFormats } from '@/i18n/formats';
import { colors } from '@/theme/theme';
import { BedTile, PlotCard } from './plotCards';

const TILE_WIDTH = 116;
const MAX_COLUMNS = 5;
/** With more plots than this to show, blocks start folded. */
const FOLD_ABOVE = 60;

interface Section {
  key: string;
  title: string;
  plots: Plot[];
  kind: 'block' | 'loose' | 'archived';
}

type Line = { key: string } & ({ section: Section } | { tiles: Plot[] } | { card: Plot });

function sectionsOf(plots: readonly Plot[], t: TFunction): Section[] {
  const sections = blocksOf(plots.filter(isInUse)).map(({ name, plots: members }): Section => ({
    key: `block ${name ?? ''}`,
    title: name ?? t('blocks.none'),
    plots: members,
    kind: name ? 'block' : 'loose',
  }));
  const archived = blocksOf(plots.filter((plot) => !isInUse(plot))).flatMap((block) => block.plots);
  if (archived.length === 0) return sections;
  return [...sections, { key: 'archived', title: t('archive.section'), plots: archived, kind: 'archived' }];
}

function bodyOf({ kind, plots }: Section, columns: number): Line[] {
  if (kind !== 'block') return plots.map((card) => ({ key: card.id, card }));
  return plots.flatMap(({ id }, index) =>
    index % columns ? [] : { key: id, tiles: plots.slice(index, index + columns) },
  );
}

interface HeadProps {
  section: Section;
  isOpen: boolean;
  onPress(): void;
}

function SectionHead({ section: { title, plots, kind }, isOpen, onPress }: HeadProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const areaM2 = sumOf(plots, (plot) => plot.areaM2);
  return (
    <View className="flex-row items-center">
      <Touch aria-expanded={isOpen} onPress={onPress} className="flex-1 flex-row items-center gap-2">
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} color={colors.muted} />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">
            {dotted(t('plots.count', { count: plots.length }), formats.quantity(areaM2, 'm2'))}
          </Text>
        </View>
      </Touch>
      {kind === 'block' && (
        <IconButton
          plain
          icon="pencil-outline"
          label={t('blocks.editNamed', { name: title })}
          onPress={() => navigation.navigate('BlockEditor', { block: title })}
        />
      )}
    </View>
  );
}

/** Blocks as grids of small tiles, then the other plots as cards, then the archive. */
export function PlotList({
  plots,
  onOpen,
}: {
  plots: readonly Plot[];
  onOpen(plot: Plot): void;
}): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { cropsOn, namesOn } = useCurrentCrops();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(MAX_COLUMNS, Math.floor(width / TILE_WIDTH / fontScale)));
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const sections = useMemo(
    () => sectionsOf(searchPlots(plots, search, namesOn), t),
    [namesOn, plots, search, t],
  );

  const isShort =
    sumOf(sections, ({ kind, plots }) => (kind === 'archived' ? 0 : plots.length)) <= FOLD_ABOVE;
  const hasBlocks = sections[0]?.kind === 'block';
  const isOpen = ({ key, kind }: Section): boolean =>
    opened[key] ?? (search !== '' || kind === 'loose' || (kind === 'block' && isShort));
  const lines = sections.flatMap((section): Line[] => {
    if (section.kind === 'loose' && !hasBlocks) return bodyOf(section, columns);
    return [{ key: section.key, section }, ...(isOpen(section) ? bodyOf(section, columns) : [])];
  });

  const renderLine = (line: Line): ReactElement => {
    if ('card' in line)
      return <PlotCard plot={line.card} crops={cropsOn(line.card)} onPress={() => onOpen(line.card)} />;
    if ('section' in line) {
      const fold = (): void => setOpened({ ...opened, [line.key]: !isOpen(line.section) });
      return <SectionHead section={line.section} isOpen={isOpen(line.section)} onPress={fold} />;
    }
    return (
      <View className="-mx-1 flex-row">
        {line.tiles.map((plot) => (
          <View key={plot.id} className="px-1" style={{ width: `${100 / columns}%` }}>
            <BedTile plot={plot} crops={cropsOn(plot)} onPress={() => onOpen(plot)} />
          </View>
        ))}
      </View>
    );
  };
  const find = (typed: string): void => {
    setSearch(typed);
    setOpened({});
  };

  return (
    <>
      <PlotSearch plotCount={plots.length} value={search} onChange={find} />
      <List
        items={lines}
        keyOf={(line) => line.key}
        renderItem={renderLine}
        header={<RegionCentreQuestion />}
        footer={<RecentlyDeletedRow />}
        empty={
          search ? (
            <EmptyState icon="magnify" message={t('common.noMatch')} />
          ) : (
            <EmptyState message={t('plots.empty')} />
          )
        }
        onRefresh={() => logbook.sync()}
      />
    </>
  );
}
