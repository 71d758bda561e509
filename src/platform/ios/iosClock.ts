import type { Clock } from "../clock";

export const iosClock: Clock = {
  getTimestamp: () => Date.now(),
  // Subtraction, unlike negation, gives 0 rather than -0 in UTC.
  getUtcOffsetMinutes: (timestamp) => 0 - new Date(timestamp).getTimezoneOffset(),
};
