import assert from 'node:assert/strict';
import type { Phone } from '../phone';
import type { Version } from './history';
import type { World } from './world';

const lists = ({ status }: Phone, parentId: string, id: string) =>
  status.stranded.some(
    (notice) => notice.id === parentId && notice.work.some(({ record }) => record.id === id),
  );

/** Work on a deleted plot or crop is told to both phones if the deletion had not seen it, and otherwise to none. */
export function checkStranded({ history, phones }: World, fresh: Phone, { resource, id }: Version) {
  const record = fresh.logbook.find(resource, id);
  if (!record || record.deleted || !record.plotId) return;
  const work = history.versionOf(resource, record);
  const plot = fresh.logbook.find('plots', record.plotId);
  const cropId = record.cropId ?? record.cropIds?.[0];
  const [kind, parent] = plot?.deleted ? ['plots', plot] : ['crops', fresh.logbook.find('crops', cropId)];
  const deletion = parent?.deleted && history.versionOf(kind, parent);
  if (!deletion?.saved) return;

  const hasIt = (held: Version[]) =>
    held.some((other) => (kind === 'plots' ? other === work : other.id === id));
  if (!deletion.held.some(hasIt))
    for (const phone of [work.phone, deletion.phone])
      assert.ok(
        lists(phone, parent.id, id),
        `${work.label} went with ${deletion.label}, and a phone does not say so`,
      );
  if (deletion.held.every(hasIt))
    for (const phone of phones)
      assert.ok(
        !lists(phone, parent.id, id),
        `${work.label} is listed, though ${deletion.label} had seen it`,
      );
}

/** An edit that reaches the server only after its record or plot was purged lives on as a notice. */
export function checkToldOfPurge({ hasTabs }: World, versions: Version[]) {
  for (const version of versions) {
    if (hasTabs || !version.saved || version.accepted || version.deleted) continue;
    if (versions.some((later) => later.basedOn === version)) continue;
    const { replaced, stranded } = version.phone.status;
    const notices = [...replaced, ...stranded.flatMap(({ work }) => work)];
    assert.ok(
      notices.some(({ record }) => record.id === version.id),
      `${version.label} was purged, and its phone does not say so`,
    );
  }
}
