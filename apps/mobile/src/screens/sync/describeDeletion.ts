import { groupBy } from '@farm/domain/costs/sums';
import type { Deletion, LogbookView } from '@farm/sync';
import type { TFunction } from 'i18next';
import type { Formats } from '@/i18n/formats';
import { describeRecord } from './describeChange';

const COUNTED = ['plots', 'crops', 'interventions'] as const;

function allShare(deletion: Deletion, field: 'jobId' | 'importId'): boolean {
  const values = deletion.map(
    ({ record }) => (record as Partial<Record<typeof field, string | null>>)[field],
  );
  return values.every((value) => value && value === values[0]);
}

/** What was deleted in one step: a record, a job, an import, or any other few. */
export function describeDeletion(
  deletion: Deletion,
  view: LogbookView,
  t: TFunction,
  formats: Formats,
): { title: string; detail: string } {
  const first = deletion[0]!;
  if (deletion.length === 1)
    return { title: t(`sync.resources.${first.resource}`), detail: describeRecord(first, view, t, formats) };
  if (first.resource === 'interventions' && allShare(deletion, 'jobId')) {
    const { type, at } = first.record;
    const facts = [
      t(`types.${type}`),
      t('deleted.counts.plots', { count: deletion.length }),
      formats.date(at),
    ];
    return { title: t('versions.job'), detail: facts.join(' · ') };
  }
  const byKind = groupBy(deletion, ({ resource }) => resource);
  const counts = COUNTED.filter((kind) => byKind.has(kind)).map((kind) =>
    t(`deleted.counts.${kind}`, { count: byKind.get(kind)!.length }),
  );
  return {
    title: t(allShare(deletion, 'importId') ? 'deleted.import' : 'deleted.several'),
    detail: counts.join(' · '),
  };
}
