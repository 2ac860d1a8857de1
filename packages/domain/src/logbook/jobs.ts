import { groupBy, sumOf } from '../costs/sums';
import { tidy } from '../input/typedNumber';
import type { Intervention } from './records';

/** One piece of work: an entry for each plot that it was done on. */
export type Job = [Intervention, ...Intervention[]];

// An entry that was changed alone, through the API or by an older app, leaves its job once it cannot be added to it.
const jobKey = ({ id, jobId, type, at, unit, measure }: Intervention): string =>
  jobId ? `${jobId} ${type} ${at} ${unit} ${measure}` : id;

/** In the order of their first entries. An entry on its own is a job of one. */
export function groupJobs(entries: readonly Intervention[]): Job[] {
  return [...groupBy(entries, jobKey).values()] as Job[];
}

/** The entry, then the others of its job. */
export function jobOf(entry: Intervention, entries: readonly Intervention[]): Job {
  if (!entry.jobId) return [entry];
  const key = jobKey(entry);
  const isPart = (other: Intervention): boolean =>
    other.jobId === entry.jobId && other.id !== entry.id && jobKey(other) === key;
  return [entry, ...entries.filter(isPart)];
}

/** A job as it was typed: its first entry, with the amounts, crops and photos of them all. */
export function wholeOf(job: Job): Intervention {
  if (job.length === 1) return job[0];
  const total = (field: 'quantity' | 'count' | 'costEur' | 'valueEur'): number | null =>
    job.every((entry) => entry[field] === null) ? null : tidy(sumOf(job, (entry) => entry[field] ?? 0));
  return {
    ...job[0],
    quantity: total('quantity'),
    count: total('count'),
    costEur: total('costEur'),
    valueEur: total('valueEur'),
    labourMin: sumOf(job, (entry) => entry.labourMin),
    cropIds: [...new Set(job.flatMap((entry) => entry.cropIds))],
    photoKeys: [...new Set(job.flatMap((entry) => entry.photoKeys))],
  };
}
