import type { HapticFeedback, Haptics } from "../../src/platform/haptics";

export class FakeHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}
