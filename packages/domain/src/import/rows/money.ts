import { toEuros } from '../../costs/money';
import { tidy } from '../../input/typedNumber';
import type { InterventionType } from '../../logbook/interventionTypes';
import type { Intervention } from '../../logbook/records';
import { LEAVE_OUT } from '../questions';
import type { Field, SheetReader } from './sheetReader';

const OTHER_CURRENCY = /[$£]|\b(?:usd|gbp|chf|cad)\b/i;

function eurosIn(reader: SheetReader, field: Field | undefined): number | null {
  const text = reader.text(field);
  if (!field || !text) return null;
  const sign = OTHER_CURRENCY.exec(`${text} ${field.name}`)?.[0].toUpperCase();
  if (sign && reader.ask(`currency:${sign}`, { kind: 'currency', sign }) === LEAVE_OUT) return null;
  return reader.number(field, sign ? text.replace(OTHER_CURRENCY, '') : text);
}

/** A formula leaves fractions of a cent. */
const toTheCent = (euros: number | null): number | null => euros && toEuros(Math.round(tidy(euros * 100)));

/** What a price multiplies: the kg, and the number of whatever else the row is sold by. */
export interface Priced {
  kg: number | null;
  units: number | null;
}

/** A price gives a harvest its value, and any other work its cost. */
export function readMoney(
  reader: SheetReader,
  type: InterventionType,
  { kg, units }: Priced,
): Pick<Intervention, 'costEur' | 'valueEur'> {
  const { money, pricePerKg } = reader.field;
  const example = reader.text(money);
  const meaning =
    money &&
    example &&
    reader.ask(`money:${money.key}:${type === 'harvest'}`, {
      kind: 'money',
      column: money.name,
      example,
      ofHarvests: type === 'harvest',
    });
  const euros = (role: 'cost' | 'value' | 'price'): number | null =>
    eurosIn(reader, reader.field[role]) ?? (meaning === role ? eurosIn(reader, money) : null);
  const times = (price: number | null, amount: number | null): number | null =>
    price === null || amount === null ? null : price * amount;

  const priced = times(eurosIn(reader, pricePerKg), kg) ?? times(euros('price'), units);
  const [cost, value] = [euros('cost'), euros('value')];
  if (type === 'harvest') return { costEur: toTheCent(cost), valueEur: toTheCent(value ?? priced) };
  if (value) reader.fail({ reason: 'valueWithoutHarvest' }, reader.field.value);
  return { costEur: toTheCent(cost ?? priced), valueEur: null };
}
