export interface Clipboard {
  /** Unlike `getText`, does not trigger the system's paste prompt. */
  hasText(): Promise<boolean>;
  /** Resolves to "" if the clipboard holds no text or the user denies the paste. */
  getText(): Promise<string>;
}
