export type HapticFeedback = "selection" | "impact" | "success" | "warning" | "error";

export interface Haptics {
  /** Never throws: a device that cannot play `feedback` ignores it. */
  playFeedback(feedback: HapticFeedback): void;
}
