// A server is updated before its phones, so these skip what they do not know and use the rest.
import { recommendationSchema } from '@farm/domain/advice/recommendation';
import {
  currentSchema,
  daySchema,
  hourSchema,
  warningSchema,
  weatherSchema,
} from '@farm/domain/weather/forecast';
import { z } from 'zod';

function knownOnly<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((list) => list.flatMap((value) => item.safeParse(value).data ?? []));
}

const sky = hourSchema.shape.sky.catch(null);

export const weatherReply = weatherSchema.extend({
  current: currentSchema.extend({ sky }),
  hours: z.array(hourSchema.extend({ sky })),
  days: z.array(daySchema.extend({ sky })),
  warnings: knownOnly(warningSchema),
});

const { kind, task } = recommendationSchema.shape;

export const adviceReply = z.object({
  items: knownOnly(
    recommendationSchema.extend({
      kind: kind.catch('timing'),
      task: task.extend({ type: task.shape.type.catch('upkeep') }),
    }),
  ),
  next: z.string().nullable(),
});
