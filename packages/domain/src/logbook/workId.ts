import type { Intervention } from './records';

/** What the entries of one job have in common. An entry on its own has its own id. */
export const workIdOf = ({ id, jobId }: Pick<Intervention, 'id' | 'jobId'>): string => jobId ?? id;
