import { isDeepStrictEqual } from 'node:util';
import { id } from '@farm/domain/input/fields';
import { packChanges } from '@farm/domain/logbook/changePages';
import { unpackOps } from '@farm/domain/logbook/opTables';
import type { SyncReply, syncRequestSchema, SyncResult } from '@farm/domain/logbook/syncMessages';
import type { z } from 'zod';
import { wasDeleted } from '../account/deletion';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import { readEpoch } from '../database/epoch';
import { accountDeleted, ApiError } from '../http/errors';
import type { Services } from '../services';
import { endOfPage, noChanges, pull } from './pull';
import type { Outcome, Push } from './push';

function toResult(outcome: Outcome, op: unknown, { language }: Grower): SyncResult {
  const sent = (op as { record?: { id?: unknown } } | null)?.record;
  if (outcome instanceof ApiError)
    return {
      id: typeof sent?.id === 'string' ? sent.id : null,
      status: outcome.status,
      ...outcome.bodyIn(language),
    };
  const { stored, missingPhotos } = outcome;
  return {
    id: stored.id,
    status: 200,
    record: isDeepStrictEqual(stored, sent) ? undefined : stored,
    missingPhotos: missingPhotos.length > 0 ? missingPhotos : undefined,
  };
}

/** Answers `POST /sync`: the ops first, then a page of what other devices wrote. */
export async function sync(
  { db, now }: Services,
  push: Push,
  grower: Grower,
  request: z.output<typeof syncRequestSchema>,
): Promise<SyncReply> {
  // A cursor counts one profile's revisions, so the epoch names the profile too.
  const epoch = `${await readEpoch(db)}.${grower.id}`;
  const isOtherEpoch = Boolean(request.epoch) && request.epoch !== epoch;
  // A phone that missed a deletion and signed in afresh would otherwise offer the deleted account's records.
  const formerProfile = isOtherEpoch && id.safeParse(request.epoch?.split('.')[1]).data;
  if (formerProfile && (await wasDeleted(db, formerProfile))) throw accountDeleted();

  const ops = request.ops.concat(unpackOps(request.tables));
  const { outcomes, before, after } = await push(grower, ops);
  const reset = isOtherEpoch || (request.cursor ?? 0) > before;
  const from = reset ? 0 : (request.cursor ?? 0);
  const span = { ownerId: grower.id, after: from, upTo: before, limit: request.limit };
  const page = request.pull ? await pull(db, span) : undefined;
  const more = page !== undefined && page.reached < before;
  const onlyAsksAhead = !page && ops.length === 0 && typeof request.cursor === 'number';
  return {
    results: outcomes
      .map((outcome, at) => toResult(outcome, ops[at], grower))
      .map((result, at) => (at < request.ops.length ? result : { ...result, id: undefined })),
    changes: packChanges(page?.changes ?? noChanges()),
    // The last page steps over this request's own writes, which the results have settled.
    cursor: page ? (more ? page.reached : after) : from,
    more,
    nextCursor: onlyAsksAhead ? await endOfPage(db, span) : page?.nextReaches,
    missingPhotos: page?.missingPhotos,
    epoch,
    reset,
    serverTime: isoAt(now()),
  };
}
