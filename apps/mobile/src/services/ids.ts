import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers offer `randomUUID` only over HTTPS, and a farm's own network may have none.
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
