import type { Resource } from '@farm/domain/logbook/resources';
import { KNOWN_FORMAT } from '@farm/domain/logbook/storedRecords';
import { z } from 'zod';
import { parseJson } from './accountStorage';
import type { PageRef } from './pages';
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
  /** The kinds and fields known to the release that pulled up to the cursor. */
  knew: z.string().optional(),
  pages: z.record(z.string(), z.array(z.tuple([z.string(), z.number()]))),
});

export type Progress = Omit<z.infer<typeof manifestSchema>, 'pages'>;
/** The one value whose write commits pages and cursor together. */
export type Manifest = Progress & { pages: Record<Resource, PageRef[]> };

const NO_PROGRESS: Progress = {
  epoch: null,
  serverReset: false,
  cursor: null,
  whole: false,
  latestStamp: null,
};

/**
 * A missing or damaged manifest reads as an empty copy, which is then pulled again. So is the copy of a release
 * that knew other kinds or fields, and may have skipped some, but its records stay in view meanwhile.
 */
export function readManifest(text: string | null): Manifest {
  const found = manifestSchema.safeParse(parseJson(text)).data;
  return {
    ...NO_PROGRESS,
    ...found,
    cursor: found?.knew === KNOWN_FORMAT ? found.cursor : null,
    knew: KNOWN_FORMAT,
    pages: perResource((resource) => found?.pages[resource] ?? []),
  };
}
