import type { Coordinates } from '@farm/domain/coordinates';
import type { Look } from '@/theme/looks';

export interface MapPin {
  id: string;
  at: Coordinates;
  label: string;
  color: string;
  /** For its row in the list of pins that overlap. The icon shows on the pin too. */
  look?: Look;
  detail?: string;
  /** A ring still shows when another pin is on the same spot. */
  isRing?: boolean;
  onPress?(): void;
  /** Makes the pin draggable. */
  onMove?(to: Coordinates): void;
}

export interface MapShape {
  id: string;
  corners: Coordinates[];
}

export interface MapCanvasProps {
  label: string;
  /** The map moves whenever these points change, to show them all. */
  focus: Coordinates[];
  /** The least width and height shown. */
  spanM: number;
  pins?: MapPin[];
  shapes?: MapShape[];
  circle?: { centre: Coordinates; radiusM: number };
  satellite?: boolean;
  onPress?(at: Coordinates): void;
}
