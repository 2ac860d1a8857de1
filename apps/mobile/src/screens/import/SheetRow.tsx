import { withColumn, type Column } from '@farm/domain/import/columns/matchColumns';
import { COMMON_ROLES, type Role } from '@farm/domain/import/columns/roles';
import { contentsOf, hasGaps, type Sheet as ReadSheet } from '@farm/domain/import/columns/sheet';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PickerField } from '@/components/form/PickerField';
import { IconDisc } from '@/components/Icon';
import { Row, SwitchRow } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { firstNames } from '@/i18n/plotWords';
import { colors } from '@/theme/theme';

interface Props {
  sheet: ReadSheet;
  isOneOfSeveral: boolean;
  onChange(sheet: ReadSheet): void;
}

const nameOf = ({ heading }: Column, index: number, t: TFunction): string =>
  heading || t('imports.columns.unnamed', { place: index + 1 });

function ColumnField({ sheet, index, onChange }: Props & { index: number }): ReactElement {
  const { t } = useTranslation();
  const column = sheet.columns[index]!;
  const change = (changed: Partial<Column>): void =>
    onChange({ ...sheet, columns: withColumn(sheet.columns, index, { ...column, ...changed }) });
  return (
    <View>
      <PickerField<Role | 'none'>
        label={nameOf(column, index, t)}
        hint={column.samples.slice(0, 3).join(' · ').slice(0, 90)}
        options={[
          { value: 'none', label: t('imports.columns.none') },
          ...COMMON_ROLES.map((role) => ({ value: role, label: t(`imports.roles.${role}`) })),
        ]}
        value={column.role ?? 'none'}
        onChange={(role) => change({ role: role === 'none' ? null : role, repeats: false })}
      />
      {hasGaps(sheet, index) && (
        <SwitchRow
          title={t('imports.columns.repeats')}
          value={Boolean(column.repeats)}
          onChange={(repeats) => change({ repeats })}
        />
      )}
    </View>
  );
}

function ColumnsSheet({ onClose, ...props }: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { sheet, isOneOfSeveral, onChange } = props;
  return (
    <Sheet
      title={sheet.name}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {isOneOfSeveral && (
        <SwitchRow
          title={t('imports.columns.importSheet')}
          value={!sheet.isLeftOut}
          onChange={(isIn) => onChange({ ...sheet, isLeftOut: !isIn })}
        />
      )}
      {!sheet.isLeftOut && sheet.source !== 'ownExport' && (
        <>
          <Text color="muted">{t('imports.columns.intro')}</Text>
          {sheet.columns.map(
            ({ samples }, index) =>
              samples.length > 0 && <ColumnField key={index} index={index} {...props} />,
          )}
        </>
      )}
    </Sheet>
  );
}

function stateOf(sheet: ReadSheet, t: TFunction): string {
  if (sheet.isLeftOut) return t('imports.columns.sheetLeftOut');
  if (!contentsOf(sheet)) return t('imports.columns.noDate');
  if (sheet.source !== 'spreadsheet') return t(`imports.columns.${sheet.source}`);
  const unread = sheet.columns.flatMap((column, index) =>
    column.role || column.samples.length === 0 ? [] : nameOf(column, index, t),
  );
  return unread.length > 0
    ? t('imports.columns.unread', { names: firstNames(unread, t) })
    : t('imports.columns.allRead');
}

/** A file or a workbook's sheet, leading to its columns. */
export function SheetRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { sheet } = props;
  return (
    <>
      <Row
        onPress={() => setOpen(true)}
        left={
          <IconDisc look={{ icon: 'table', color: colors['accent-text'], tint: colors['accent-tint'] }} />
        }
        title={sheet.name}
        detail={`${t('imports.counts.rows', { count: sheet.rows.length })} · ${stateOf(sheet, t)}`}
        right={
          <Text variant="label" color="accent-text">
            {t('imports.columns.title')}
          </Text>
        }
      />

      {isOpen && <ColumnsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
