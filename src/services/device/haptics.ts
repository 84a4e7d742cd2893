export interface Haptics {
  /** A firm tap, as when a row is picked up. */
  playImpact(): void;
  /** A light tick, as when a selection changes. */
  playSelection(): void;
}
