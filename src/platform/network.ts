export interface Network {
  isConnected(): Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
