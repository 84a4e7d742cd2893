import type { Coordinates } from './location';

/** A map that fills its parent and shows one pin. */
export interface PinMapProps {
  pin: Coordinates;
  /** Lets the user pan, zoom and move the pin. Without it the map is a still picture. */
  onMovePin?: (pin: Coordinates) => void;
}
