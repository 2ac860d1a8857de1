import {
  COLUMN_SETS,
  sortMargins,
  type Column,
  type ColumnSet,
  type Margin,
  type Sort,
  type SpeciesMargin,
} from '@farm/domain/insights/margins';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { colors } from '@/theme/theme';
import { MarginRow } from './MarginRow';

const WHOLE_FROM = 100;
// About a screenful, after which the headings have scrolled away.
const ROWS_PER_HEADING = 8;

interface HeadingProps {
  column: Column;
  sort: Sort;
  onSort(sort: Sort): void;
}

function ColumnHeading({ column, sort, onSort }: HeadingProps): ReactElement {
  const { t } = useTranslation();
  const isSorted = column === sort.column;
  const order = !isSorted ? 'sortBy' : sort.lowestFirst ? 'lowestFirst' : 'highestFirst';
  return (
    <Touch
      aria-label={t(`margins.${order}`, { column: t(`margins.names.${column}`) })}
      onPress={() => onSort({ column, lowestFirst: isSorted && !sort.lowestFirst })}
      className="flex-1 flex-row items-center justify-end"
    >
      {isSorted && <Icon name={sort.lowestFirst ? 'arrow-up' : 'arrow-down'} size={14} />}
      <Text variant="caption" color={isSorted ? 'ink' : 'muted'} className="shrink text-right">
        {t(`margins.columns.${column}`)}
      </Text>
    </Touch>
  );
}

interface Props {
  rows: readonly SpeciesMargin[];
  total: Margin;
  nameOf(species: string): string;
  onOpen(column: Column, species?: string): void;
}

/** A phone is four figures wide, so the eight columns come in two sets. */
export function MarginTable({ rows, total, nameOf, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const [tapped, setSort] = useState<Sort>();
  const firstSort = (set: ColumnSet): Sort => ({
    column: set === 'margins' ? 'margin' : total.value ? 'value' : 'harvest',
    lowestFirst: false,
  });
  const sort = tapped ?? firstSort(total.margin === null ? 'totals' : 'margins');
  const set = COLUMN_SETS.margins.some((column) => column === sort.column) ? 'margins' : 'totals';
  const columns = COLUMN_SETS[set].filter((column) => column !== 'afterLabour' || total.labour !== null);
  const largest = (column: Column, among: readonly Margin[]): number =>
    Math.max(...among.map((row) => Math.abs(row[column] ?? 0)));
  const longest = largest(sort.column, rows);
  const wholeColumns = columns.filter((column) => largest(column, [...rows, total]) >= WHOLE_FROM);
  const shared = { columns, wholeColumns, sorted: sort.column };
  const reminder = (
    <View aria-hidden className="flex-row items-center border-t border-hairline py-2">
      {columns.map((column) => (
        <Text key={column} variant="caption" className="flex-1 text-right">
          {t(`margins.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
  return (
    <Card className="!px-3 !pb-2">
      <Text variant="heading" role="heading">
        {t('margins.title')}
      </Text>
      <Text variant="caption">{t('margins.caption')}</Text>
      <View role="radiogroup" aria-label={t('margins.show')} className="flex-row flex-wrap gap-x-2 pt-1">
        {(Object.keys(COLUMN_SETS) as ColumnSet[]).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`margins.sets.${option}`)}
            selected={option === set}
            onPress={() => setSort(firstSort(option))}
          />
        ))}
      </View>
      <View className="flex-row">
        {columns.map((column) => (
          <ColumnHeading key={column} column={column} sort={sort} onSort={setSort} />
        ))}
      </View>
      {sortMargins(rows, sort).map((row, place) => (
        <Fragment key={row.species}>
          {place > 0 && place % ROWS_PER_HEADING === 0 && reminder}
          <MarginRow
            {...shared}
            name={nameOf(row.species)}
            margin={row}
            ranked={{ species: row.species, longest }}
            onPress={() => onOpen(sort.column, row.species)}
          />
        </Fragment>
      ))}
      {rows.length > 1 && (
        <MarginRow {...shared} name={t('margins.all')} margin={total} onPress={() => onOpen(sort.column)} />
      )}
      {total.isPartial && (
        <View className="flex-row items-center gap-1.5 border-t border-hairline py-2">
          <Icon name="alert-circle-outline" size={16} color={colors.caution} />
          <Text variant="caption" className="flex-1">
            {t('margins.partial')}
          </Text>
        </View>
      )}
    </Card>
  );
}
