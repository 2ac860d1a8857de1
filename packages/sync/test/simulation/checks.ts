import assert from 'node:assert/strict';
import { eq } from 'drizzle-orm';
import { photos } from '../../../../apps/server/src/media/tables';
import type { Phone } from '../phone';
import { descendsFrom, type Version } from './history';
import { checkStranded, checkToldOfPurge } from './strandedChecks';
import type { World } from './world';

const contentsOf = ({ history }: World, { logbook }: Phone) => ({
  view: { ...logbook.view(), deleted: logbook.view().deleted.map((deletion) => new Set(deletion)) },
  records: history.records.map(({ resource, id }) => logbook.find(resource, id)),
});

async function checkConvergence(world: World, fresh: Phone) {
  const expected = contentsOf(world, fresh);
  for (const [at, phone] of world.phones.entries()) {
    assert.deepEqual(
      [...phone.status.pending.values(), ...phone.status.photos],
      [],
      `phone ${at} has work left`,
    );
    assert.deepEqual(contentsOf(world, phone), expected, `phone ${at} differs from the server`);
    await phone.start();
    await phone.settle();
    assert.deepEqual(contentsOf(world, phone), expected, `phone ${at} differs after a restart`);
  }
}

function checkNothingLost(world: World, fresh: Phone, { resource, id }: Version) {
  const { history } = world;
  const versions = history.versions.filter((version) => version.id === id);
  const record = fresh.logbook.find(resource, id);
  const winner = history.versionOf(resource, record);
  const mayBePurged =
    world.hasPurged &&
    history.versions.some(
      (version) =>
        version.deleted && (version.id === id || versions.some(({ plotId }) => plotId === version.id)),
    );
  if (!record && mayBePurged) return checkToldOfPurge(world, versions);
  if (winner?.entryId) assert.equal(record.entryId, winner.entryId, `${winner.label} blanked a newer field`);

  for (const version of versions.filter((version) => version.saved && version !== winner)) {
    assert.ok(winner, `${version.label} was lost`);
    assert.ok(
      !descendsFrom(version, winner),
      `${version.label} lost to ${winner.label}, which it had edited`,
    );
    // A version that was edited further lives on in that edit.
    if (versions.some((later) => later.basedOn === version)) continue;
    const isLater = world.hasWrongClocks
      ? record.updatedAt >= version.stamp
      : winner.madeAt >= version.madeAt;
    assert.ok(isLater, `${version.label} lost to the earlier ${winner.label}`);
    // A phone cannot offer back a synced edit that it can no longer read.
    const isForgotten = version.accepted && world.damaged.has(version.phone);
    if (isForgotten || version.deleted || world.hasTabs) continue;
    const isTold = version.phone.status.replaced.some((change) => change.record.id === id);
    assert.ok(isTold, `${version.label} lost, and its phone does not say so`);
  }
}

function checkWholeSaves({ history }: World, { logbook }: Phone) {
  for (const job of history.jobs) {
    const kept = job.filter(
      ({ resource, id }) => logbook.find(resource, id) || logbook.isPurged(resource, id),
    );
    assert.ok([0, job.length].includes(kept.length), `only a part of the save of ${job[0].label} was kept`);
  }
}

function checkNoFalseNotice({ history }: World, { status }: Phone) {
  for (const { resource, record } of status.replaced.filter(({ purged }) => !purged)) {
    const mine = history.versionOf(resource, record);
    const isRival = (other: Version) =>
      other.id === mine.id && other !== mine && other.accepted && !descendsFrom(other, mine);
    assert.ok(
      history.versions.some((other) => isRival(other) && other.stamp >= record.updatedAt),
      `${mine.label} is listed as replaced, but every later edit was made from it`,
    );
  }
}

/** Asks the database, since a rollback here leaves the files on disk. */
async function checkPhotos({ server, phones, hasPurged }: World, fresh: Phone) {
  const uploaded = await server.db.select().from(photos).where(eq(photos.uploaded, true));
  // A photo that a purge has dropped cannot come again from a phone that has signed out since its upload.
  const canBeSent = (key: string) => !hasPurged || phones.some(({ photoFiles }) => photoFiles.has(key));
  for (const key of fresh.entries.flatMap(({ photoKeys }) => photoKeys).filter(canBeSent))
    assert.ok(
      uploaded.some((photo) => photo.key === key),
      `the server lacks photo ${key}`,
    );
}

/** Throws unless all devices match a new one, and every saved edit stands or lost to a later one. */
export async function check(world: World) {
  assert.deepEqual(world.problems, []);
  const fresh = await world.newPhone().start();
  await fresh.sync();
  await checkConvergence(world, fresh);
  for (const record of world.history.records) checkNothingLost(world, fresh, record);
  for (const record of world.history.records) checkStranded(world, fresh, record);
  for (const phone of world.phones) checkNoFalseNotice(world, phone);
  checkWholeSaves(world, fresh);
  await checkPhotos(world, fresh);
}
