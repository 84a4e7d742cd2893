export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location {
  /** Shows the system's prompt if it still can. Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** An approximate position, or undefined without permission or a fix. Never prompts. */
  getPosition(): Promise<Coordinates | undefined>;
}
