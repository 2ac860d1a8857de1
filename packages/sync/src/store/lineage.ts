import { MAX_LINEAGE_EDITS } from '@farm/domain/logbook/records';
import { freshName } from './accountStorage';

// A lineage names the edits behind a version, newest first: `k3f9.x1c 8wq2.07a k3f9`. Each is a device and a
// random tag, which the edits of one save share. A creation has no tag, so that most of a device's records share one
// value, which costs no bytes.

const TAG_LENGTH = 6;

/** A purged record has no lineage, nor has one from an earlier release or another client. */
type Version = { lineage?: string | null; purged?: true };

const editsOf = ({ lineage }: Version): string[] => lineage?.split(' ') ?? [];

const deviceOf = (edit: string): string => edit.split('.')[0]!;

export const nameEdit = (device: string): string => `${device}.${freshName().slice(0, TAG_LENGTH)}`;

/** What the versions that one save edited have in common. A creation tells nothing. */
export const editBehind = ({ lineage }: Version): string | undefined => lineage?.match(/^\w+\.\w+/)?.[0];

/** The lineage of an edit of `base`, or of a new record. */
export function lineageAfter(base: Version | undefined, edit: string): string {
  if (!base) return deviceOf(edit);
  const edits = [edit, ...editsOf(base)];
  if (edits.length <= MAX_LINEAGE_EDITS) return edits.join(' ');
  // A device only ever looks for its latest edit, so that stays while any other can go. Otherwise the oldest goes.
  const devices = edits.map(deviceOf);
  const spare = devices.map((name, at) => devices.indexOf(name) < at).lastIndexOf(true);
  edits.splice(spare, 1);
  return edits.join(' ');
}

export function isWrittenBy(version: Version, device: string): boolean {
  const [latest] = editsOf(version);
  return latest !== undefined && deviceOf(latest) === device;
}

/** Whether `later` was made from `earlier`, directly or not. Without both lineages nobody can tell. */
export function buildsOn(later: Version, earlier: Version): boolean | undefined {
  const [edit] = editsOf(earlier);
  const edits = editsOf(later);
  return edit && edits.length > 0 ? edits.includes(edit) : undefined;
}
