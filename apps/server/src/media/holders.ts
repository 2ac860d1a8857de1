import type { SQLWrapper } from 'drizzle-orm';
import type { Grower } from '../account/tables';

/** A kind of record that holds photos. Subjects add theirs to `services.photoHolders`. */
export interface PhotoHolder {
  /** A query of one UUID column: every key held. The purge leaves these alone. */
  heldKeys: SQLWrapper;
  /** Whether `viewer`, who is not the owner, can see a record that holds the photo. */
  shows?(viewer: Grower, photo: { key: string; ownerId: string }): Promise<boolean>;
}
