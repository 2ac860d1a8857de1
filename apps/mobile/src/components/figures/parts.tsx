import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Look } from '@/theme/looks';
import type { ColorName } from '@/theme/theme';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;
const LONG_FIGURE = 11;

export interface AmountProps {
  value: string;
  note?: string;
  color?: ColorName;
}

/** The right-hand side of an icon-label-amount row. */
export function Amount({ value, note, color }: AmountProps): ReactElement {
  return (
    <View className="max-w-[48%] items-end">
      <Text variant="heading" color={color} className="text-right" style={{ fontVariant: ['tabular-nums'] }}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" className="text-right">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface TileProps extends AmountProps {
  label: string;
  look: Pick<Look, 'icon' | 'color'>;
  onPress(): void;
}

/** A headline figure. Two share a line of `Tiles`. */
export function FigureTile({ label, look, value, note, color, onPress }: TileProps): ReactElement {
  return (
    <Card onPress={onPress} className="grow basis-2/5 gap-1 !p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name={look.icon} color={look.color} size={18} />
        <Text variant="label" color="muted" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant={value.length > LONG_FIGURE ? 'heading' : 'title'} color={color}>
        {value}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </Card>
  );
}

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

interface TitledCardProps {
  title: string;
  caption?: string;
  children?: ReactNode;
  onPress?(): void;
}

export function TitledCard({ title, caption, children, onPress }: TitledCardProps): ReactElement {
  return (
    <Card className="gap-2" onPress={onPress}>
      <View className="gap-0.5">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {children}
    </Card>
  );
}

/** The first few rows of a card, and a button for more. */
export function FirstRows<T>({
  items,
  render,
}: {
  items: readonly T[];
  render(item: T, index: number): ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const hidden = items.length - shown;
  return (
    <View>
      {items.slice(0, shown).map(render)}
      {hidden > 0 && (
        <Button
          kind="link"
          label={t('insights.showMore', { count: Math.min(hidden, MORE_ROWS) })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </View>
  );
}

interface StripProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  nameOf(value: Value): string;
  onChange: NoInfer<(value: Value) => void>;
}

/** One choice among chips that scroll sideways, out to the edges of a parent with the usual gutter. */
export function ChipStrip<Value extends string | number>({
  label,
  values,
  value,
  nameOf,
  onChange,
}: StripProps<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 grow-0">
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
        {values.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export function IncompleteBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="caution"
      icon="timer-sand"
      title={t('insights.incomplete')}
      detail={t('insights.incompleteDetail')}
    />
  );
}
