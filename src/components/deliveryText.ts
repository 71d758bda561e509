import { formatDateRange } from "../domain/format";
import type { Period } from "../domain/periods";
import type { DeliveryError } from "../domain/schedule/outbox";

export const DELIVERY_ERROR_MESSAGES: Record<DeliveryError, string> = {
  offline: "You’re offline. It goes out when you’re back online.",
  unavailable: "The mail service can’t be reached. We’ll try again each time you open the app.",
  unreadableLog:
    "Part of your log couldn’t be opened just now. We’ll try again each time you open the app.",
  syncIncomplete: "Your log is still being restored or combined. It goes out once that’s done.",
  syncUnavailable: "iCloud isn’t responding, so entries from another iPhone may be missing.",
  vehicleMerged: "Its vehicle was merged with another. Email the report again from Reports.",
  recipientRejected: "The mail service refused an address. Check each one, then send again.",
  tooLarge: "It’s too large to email. Share it as a CSV from Reports, or choose a shorter period.",
  rejected: "The mail service refused it. Try again, or share it as a CSV from Reports.",
  damagedLog: "Part of this period can’t be read, so the report would be incomplete. See Settings.",
};

export function formatReportPeriod({ startDate, endDate }: Period): string {
  return formatDateRange(startDate, endDate);
}
