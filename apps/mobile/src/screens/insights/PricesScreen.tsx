import { sumOf } from '@farm/domain/costs/sums';
import {
  priceGroups,
  pricesFormSchema,
  totalAt,
  type Filling,
  type PriceGroup,
} from '@farm/domain/forms/pricesForm';
import { readNumber, writeNumber } from '@farm/domain/input/typedNumber';
import { measureName } from '@farm/domain/logbook/measures';
import type { Edit } from '@farm/sync';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Amount } from '@/components/figures/parts';
import { NumberField } from '@/components/form/TextField';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { Text } from '@/components/Text';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useLogbook, useWrite } from '@/hooks/useLogbook';
import { useTypedForm } from '@/hooks/useTypedForm';
import { dotted, useWording, type Wording } from '@/i18n/figureWords';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';
import { TYPE_LOOKS } from '@/theme/looks';
import { useSpeciesNames } from './useSpeciesNames';

/** What a group is counted in, as it is named after that many. */
function unitName(
  { basis, sample: { measure, unit } }: PriceGroup,
  count: number,
  { t }: Wording,
): string | null {
  if (basis === 'count' && measure) return measureName(measure, count, t);
  if (basis === 'job' || !unit) return null;
  return count === 1 && (unit === 'seeds' || unit === 'plants')
    ? t(`prices.single.${unit}`)
    : t(`units.${unit}`);
}

/** Fills many blank costs, or harvests' values, from one price for each product or species. */
export function PricesScreen({ navigation, route }: ScreenProps<'Prices'>): ReactElement {
  const { field, entryIds } = route.params;
  const words = useWording();
  const { t, formats } = words;
  const logbook = useLogbook();
  const write = useWrite();
  // Held, so that a sync does not move the fields about while they are being filled.
  const [view] = useState(() => logbook.view());
  const [groups] = useState(() => priceGroups(view, field, entryIds));
  const nameOf = useSpeciesNames(view);
  const form = useTypedForm(
    pricesFormSchema(groups, view.plots, formats.decimalMark),
    Object.fromEntries(groups.map(({ id, lastPrice }) => [id, writeNumber(lastPrice, formats.decimalMark)])),
  );
  const { isDirty, isSubmitting } = form.formState;
  const isLeaving = useRef(false);
  const letGo = (): void => void (isLeaving.current = true);
  useLeaveQuestion(() => isDirty && !isLeaving.current, letGo);

  /** Either way it leaves alone an entry whose figure has been changed meanwhile. */
  const apply = (fillings: Filling[], step: 'fill' | 'undo'): Promise<boolean> => {
    const amounts = new Map(fillings.map(({ id, eur }) => [id, eur]));
    const edits = logbook.view().interventions.flatMap((entry): Edit[] => {
      const eur = amounts.get(entry.id);
      const [from, to] = step === 'fill' ? [null, eur] : [eur, null];
      if (eur === undefined || entry[field] !== from) return [];
      return [{ resource: 'interventions', record: { ...entry, [field]: to } }];
    });
    return write(() => logbook.saveAll(edits));
  };
  const fill = async (fillings: Filling[]): Promise<void> => {
    if (!(await apply(fillings, 'fill'))) return;
    letGo();
    navigation.goBack();
    showToast(t(`prices.${field}.filled`, { amount: formats.money(sumOf(fillings, ({ eur }) => eur)) }), {
      action: { label: t('common.undo'), onPress: () => void apply(fillings, 'undo') },
    });
  };

  const totalOf = (group: PriceGroup): number | null => {
    const price = readNumber(form.values[group.id] ?? '', formats.decimalMark);
    if (!('value' in price) || price.value === null) return null;
    return totalAt(price.value, group);
  };
  const title = t(`prices.${field}.title`);
  if (groups.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon="check" message={t('prices.none')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('prices.apply')}
          busy={isSubmitting}
          onPress={() => void form.handleSubmit(fill)()}
        />
      }
    >
      <Text color="muted">{t(`prices.${field}.intro`)}</Text>
      {groups.map((group) => {
        const { id, sample, species, amount, jobs, lastPrice } = group;
        const [one, many] = [unitName(group, 1, words), unitName(group, amount, words)];
        const typeName = t(`types.${sample.type}`);
        const name = dotted(species.map(nameOf).join(', '), sample.product) || typeName;
        const label = one ? t('prices.per', { unit: one }) : t('prices.perJob');
        const isLast = lastPrice !== null && form.values[id] === writeNumber(lastPrice, formats.decimalMark);
        return (
          <View key={id} className="gap-1 border-t border-hairline pt-2">
            <Row
              left={
                species[0] ? (
                  <SpeciesPicture species={species[0]} size={36} />
                ) : (
                  <IconDisc look={TYPE_LOOKS[sample.type]} size={36} />
                )
              }
              title={name}
              detail={dotted(
                field === 'costEur' && name !== typeName && typeName,
                t('prices.entries', { count: jobs.length }),
                many && `${formats.number(amount)} ${many}`,
              )}
              right={<Amount value={words.amount.cost(totalOf(group))} />}
            />
            <NumberField
              label={label}
              aria-label={`${name}, ${label}`}
              suffix="€"
              hint={isLast ? t('prices.last') : undefined}
              {...form.input(id)}
            />
          </View>
        );
      })}
    </Screen>
  );
}
