import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { findRegion, type Region } from '@farm/domain/regions';
import { useEffect, useState } from 'react';
import { keptShelf } from '@/storage/accountStorage';
import { currentPosition } from '@/services/location';
import { useAccount } from '@/store/store';

const KEPT_REGION = 'map region';

export interface Whereabouts {
  /** To about 1 km; `undefined` while the phone is looking, and `null` when it cannot or may not tell. */
  position: Coordinates | null | undefined;
  /** Chosen by hand for want of a position, and remembered. */
  region: Region | undefined;
  chooseRegion(code: string): void;
  /** Answers whether a position was found. */
  locate(): Promise<boolean>;
}

async function findPosition(): Promise<Coordinates | null> {
  const found = await currentPosition({ ask: true });
  return found && approximate(found);
}

export function useWhereabouts(): Whereabouts {
  const { email } = useAccount();
  const [position, setPosition] = useState<Coordinates | null>();
  const [code, setCode] = useState<string>();

  useEffect(() => {
    keptShelf(email)
      .read<string>(KEPT_REGION)
      .then(setCode, () => undefined);
    void findPosition().then(setPosition);
  }, [email]);

  return {
    position,
    region: position ? undefined : findRegion(code),
    chooseRegion: (chosen) => {
      setCode(chosen);
      keptShelf(email)
        .write(KEPT_REGION, chosen)
        .catch(() => undefined);
    },
    locate: async () => {
      const found = await findPosition();
      setPosition(found);
      return found !== null;
    },
  };
}
