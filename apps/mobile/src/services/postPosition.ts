import type { Profile } from '@farm/domain/account/profile';
import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { currentPosition } from './location';

/** A post's coordinates: only with sharing on and permission already given, and rounded before they leave. */
export async function postPosition({ shareLocation }: Profile): Promise<Coordinates | null> {
  const position = shareLocation ? await currentPosition({ ask: false }) : null;
  return position && approximate(position);
}
