export interface AppLifecycle {
  /** Reports each move to the foreground or background. Returns the function that unsubscribes. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}
