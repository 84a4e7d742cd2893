export interface Links {
  /** Opens the phone's app for `url`. Rejects if there is none. */
  open(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
