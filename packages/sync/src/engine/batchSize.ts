import { MAX_OPS_PER_SYNC } from '@farm/domain/logbook/syncMessages';

/**
 * A batch that failed whole goes again in quarters, so that a weak link, a proxy's size limit or one op that
 * breaks the server cannot stop a backlog. By its fifth try each change travels alone.
 */
export const batchSizeAfter = (failures: number): number => Math.ceil(MAX_OPS_PER_SYNC / 4 ** failures);
