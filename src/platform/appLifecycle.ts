export interface AppLifecycle {
  /** Calls `listener` whenever the app returns to the foreground. Returns the function that unsubscribes it. */
  subscribeToForeground(listener: () => void): () => void;
}
