import { speciesKey } from '@farm/domain/species';
import { and, eq, ne } from 'drizzle-orm';
import { scores } from '../challenges/tables';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { crops } from '../logbook/tables';
import { figureVersions } from './tables';

/** A release with more species or languages reads as one of them what was stored as free text: `Tomates`, say. */
export async function renewSpeciesKeys(db: Db): Promise<void> {
  const stored = await db.selectDistinct({ species: crops.species, key: crops.speciesKey }).from(crops);
  for (const { species, key } of stored) {
    const current = speciesKey(species);
    if (current === key) continue;
    await db.transaction(async (tx) => {
      const renewed = await tx
        .update(crops)
        .set({ speciesKey: current })
        .where(and(eq(crops.species, species), ne(crops.speciesKey, current)))
        .returning({ ownerId: crops.ownerId });
      const ownerIds = new Set(renewed.map(({ ownerId }) => ownerId));
      await tx.delete(figureVersions).where(isAmong(figureVersions.ownerId, ownerIds));
      await tx.delete(scores).where(isAmong(scores.profileId, ownerIds));
    });
  }
}
