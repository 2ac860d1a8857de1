import type { Coordinates } from '@farm/domain/coordinates';

export interface MapPin {
  id: string;
  at: Coordinates;
  label: string;
  color: string;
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
