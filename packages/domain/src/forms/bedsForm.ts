import { z } from 'zod';
import { fold } from '../input/fold';
import { blockNamed } from '../logbook/blocks';
import type { Plot } from '../logbook/records';
import { numberIn, type FormContext } from './formContext';
import { readPlot, type TypedPlot } from './plotForm';
import { readAs } from './readAs';

const MAX_BEDS = 500;
const counted = z.object({ count: z.number().int().min(1).max(MAX_BEDS) });

/** One bed, whose name the numbers follow, and how many there are. */
export type TypedBeds = TypedPlot & { count: string };

/** "Bed 1" to "Bed 30". The numbers go on from the highest with that name, so that no two plots share one. */
export function bedNames(name: string, count: number, plots: readonly Plot[]): string[] {
  if (!name.trim() || !counted.safeParse({ count }).success) return [];
  const start = `${fold(name)} `;
  const highest = plots
    .map((plot) => fold(plot.name))
    .filter((taken) => taken.startsWith(start) && /^\d{1,6}$/.test(taken.slice(start.length)))
    .reduce((most, taken) => Math.max(most, Number(taken.slice(start.length))), 0);
  return Array.from({ length: count }, (_, index) => `${name.trim()} ${highest + index + 1}`);
}

/** The first bed has the form's id. */
export function bedsFormSchema(
  form: FormContext,
  plots: readonly Plot[],
  newId: () => string,
): z.ZodType<Plot[], TypedBeds> {
  return z.custom<TypedBeds>().transform(({ count: typedCount, ...typed }, context) => {
    const { count } = readAs(counted, { count: numberIn(context, 'count', typedCount, form.mark) }, context);
    const names = bedNames(typed.name, count, plots);
    // The last name is the longest.
    const bed = readPlot({ ...typed, name: names[count - 1] ?? typed.name }, form, context);
    const block = blockNamed(typed.block, plots);
    return names.map((name, index) => ({
      ...bed,
      id: index ? newId() : typed.id,
      name,
      block,
    }));
  });
}
