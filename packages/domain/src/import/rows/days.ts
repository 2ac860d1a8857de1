import { DATE_ORDERS, dayIn, orderShownBy, readDate, type WrittenDate } from '../cells/dates';
import { ROLES, type CommonRole } from '../columns/roles';
import { inSteps, oncePerText, type Pace } from '../pace';
import type { Field, SheetReader } from './sheetReader';

export interface When extends Pick<WrittenDate, 'time' | 'offset'> {
  day: string;
}

/** Gives nothing for a blank cell, and for one at fault or in doubt. */
export type DayReader = (field: Field | undefined) => When | undefined;

/** A crop that was not sown here starts when it is planted. */
export function startField(reader: SheetReader): Field | undefined {
  const { sownOn, plantedOn } = reader.field;
  return reader.text(sownOn) ? sownOn : (plantedOn ?? sownOn);
}

/** Looks through all of a sheet's dates first, as the last may be the one that shows their order. */
export async function dayReader(reader: SheetReader, pace: Pace): Promise<DayReader> {
  const { sheet } = reader;
  const dates: WrittenDate[] = [];
  const dateIn = oncePerText((text) => {
    const date = readDate(text);
    if (date) dates.push(date);
    return date;
  });
  const fields = reader.fields.filter(({ role }) => ROLES[role as CommonRole]?.holds === 'date');
  await inSteps(sheet.rows, pace, ({ cells }) => fields.forEach(({ index }) => dateIn(cells[index] ?? '')));
  const shown = orderShownBy(dates);

  function monthAndDay(date: WrittenDate, example: string): string | null | undefined {
    const { dmy, mdy } = date;
    if (!dmy || !mdy || dmy === mdy) return dmy ?? mdy;
    const answer = shown ?? reader.ask('dates', { kind: 'dates', example, days: [dmy, mdy] });
    const order = DATE_ORDERS.find((known) => known === answer);
    return order && date[order];
  }

  return (field) => {
    const example = reader.text(field);
    if (!example) return undefined;
    const date = dateIn(example);
    if (!date) return reader.fail({ reason: 'notADate' }, field);
    const written = monthAndDay(date, example);
    const year = date.year ?? reader.ask(`year:${sheet.name}`, { kind: 'year', sheet: sheet.name, example });
    if (!written || year === undefined) return undefined;
    const day = dayIn(Number(year), written);
    if (!day) return reader.fail({ reason: 'notADate' }, field);
    // Growstuff writes its times in UTC, and does not say so.
    return { day, time: date.time, offset: date.offset ?? (sheet.source === 'growstuff' ? 'Z' : undefined) };
  };
}
