import { foldName } from '@farm/domain/input/fold';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/theme/theme';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { List } from '../List';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import type { Option } from './Choice';
import { TextField } from './TextField';

const SEARCH_FROM = 9;

export interface PickerOptions<Value extends string> {
  options: readonly Option<Value>[];
  /** Offers what was typed as a choice of its own. */
  freeText?(typed: string): Option<Value>;
  pictureOf?(value: Value): ReactNode;
}

interface Props<Value extends string> extends PickerOptions<Value> {
  title: string;
  selected: readonly (Value | null)[];
  onPick(value: Value): void;
  onClose(): void;
  footer?: ReactNode;
}

export function PickerSheet<Value extends string>({
  options,
  freeText,
  pictureOf,
  selected,
  onPick,
  ...sheet
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  const wanted = foldName(search);
  const found = options.filter(({ label, detail = '', keywords = '' }) =>
    foldName(`${label} ${detail} ${keywords}`).includes(wanted),
  );
  const leads = ({ label }: Option<Value>): number => Number(foldName(label).startsWith(wanted));
  if (wanted) found.sort((a, b) => leads(b) - leads(a));
  if (freeText && wanted && !found.some(({ label }) => foldName(label) === wanted))
    found.push(freeText(search.trim()));
  return (
    <Sheet {...sheet} scroll={false}>
      {(freeText || options.length >= SEARCH_FROM) && (
        <View className="px-4 pb-2">
          <TextField
            bare
            icon="magnify"
            label={t('common.search')}
            value={search}
            onChange={setSearch}
            autoCorrect={false}
          />
        </View>
      )}
      <List
        items={found}
        keyOf={(option) => option.value}
        empty={<EmptyState icon="magnify" message={t('common.noMatch')} />}
        renderItem={({ value, label, detail, icon }) => (
          <Row
            title={label}
            detail={detail}
            icon={icon}
            left={pictureOf?.(value)}
            onPress={() => onPick(value)}
            right={selected.includes(value) && <Icon name="check-circle" color={colors.accent} />}
          />
        )}
      />
    </Sheet>
  );
}
