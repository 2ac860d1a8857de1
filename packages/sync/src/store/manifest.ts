import { RESOURCES } from '@farm/domain/logbook/resources';
import { z } from 'zod';
import { parseJson } from './accountStorage';
import { perResource } from './rows';

export const MANIFEST_KEY = 'manifest';

const manifestSchema = z.object({
  epoch: z.string().nullable(),
  /** The server may have lost writes. The old epoch is kept until it has had every record again. */
  serverReset: z.boolean(),
  cursor: z.number().nullable(),
  /** Whether a pull has reached the end, so that no older entry is still to come. */
  whole: z.boolean(),
  latestStamp: z.string().nullable(),
  pages: z.record(z.enum(RESOURCES), z.array(z.tuple([z.string(), z.number()]))),
});

/** The one value whose write commits pages and cursor together. */
export type Manifest = z.infer<typeof manifestSchema>;
export type Progress = Omit<Manifest, 'pages'>;

/** A missing or damaged manifest reads as an empty copy, which is then pulled again. */
export function readManifest(text: string | null): Manifest {
  return (
    manifestSchema.safeParse(parseJson(text)).data ?? {
      epoch: null,
      serverReset: false,
      cursor: null,
      whole: false,
      latestStamp: null,
      pages: perResource(() => []),
    }
  );
}
