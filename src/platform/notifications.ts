export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title?: string;
  body: string;
  /** Handed to the tap listeners. */
  data: Record<string, string | number>;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** The system shows `notification` at `timestamp`, which must be in the future, without the app. */
  schedule(notification: LocalNotification, timestamp: number): Promise<void>;
  /** Removes each scheduled or delivered notification whose `id` starts with `idPrefix`. */
  remove(idPrefix: string): Promise<void>;
  /**
   * Calls `listener` with the `data` of each tapped notification, starting with the one that
   * launched the app. A tap can be reported twice. Returns the function that unsubscribes it.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
