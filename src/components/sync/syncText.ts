import { formatMonth } from "../../domain/format";
import type { SyncFailureCause, SyncQuestion } from "../../services/sync/syncStatus";
import { findMonthOfKey, GEOMETRY_KEY_PREFIX } from "../../storage/documents";

interface Notice {
  title: string;
  message: string;
}

export const FAILURE_TEXTS: Record<SyncFailureCause, Notice> = {
  offline: {
    title: "Waiting for a connection",
    message: "Your changes are saved on this iPhone and will sync when you’re back online.",
  },
  quotaExceeded: {
    title: "iCloud storage is full",
    message: "New entries are only on this iPhone. Free up iCloud space in iPhone Settings.",
  },
  accountUnavailable: {
    title: "iCloud needs your attention",
    message: "Open iPhone Settings and check that you’re signed in to your Apple Account.",
  },
  serviceUnavailable: {
    title: "iCloud isn’t responding",
    message: "Your log is safe on this iPhone. Sync will try again by itself.",
  },
  newerVersion: {
    title: "Update to keep syncing",
    message: "A newer Mileage Ledger has saved to your log. Update this one in the App Store.",
  },
  storage: {
    title: "Couldn’t sync this iPhone",
    message: "Your log couldn’t be read or saved here. Check that your iPhone has free storage.",
  },
};

export const QUESTION_TEXTS: Record<SyncQuestion["kind"], Notice & { approveLabel: string }> = {
  logFound: {
    title: "Your log is in iCloud",
    message:
      "Restore your days, vehicles and places to this iPhone and pick up where you left off.",
    approveLabel: "Restore my log",
  },
  accountChanged: {
    title: "Different iCloud account",
    message:
      "This log used to sync with another account. Nothing goes to this one unless you say so. If it already has a log, the two are combined.",
    approveLabel: "Sync with this account",
  },
  logErased: {
    title: "Your log was erased from iCloud",
    message:
      "It was erased on another device or in iCloud’s settings. This iPhone still has its copy, and won’t upload it unless you say so.",
    approveLabel: "Upload this iPhone’s log",
  },
  unseenLog: {
    title: "Erase the log in iCloud too?",
    message:
      "You deleted all data while this iPhone wasn’t syncing. iCloud has a log that was never on this iPhone. Erasing it can’t be undone.",
    approveLabel: "Erase it from iCloud",
  },
};

export function formatDocumentName(key: string): string {
  const month = findMonthOfKey(key);
  if (month) return formatMonth(month);
  return key.startsWith(GEOMETRY_KEY_PREFIX)
    ? `Route maps for ${formatMonth(key.slice(GEOMETRY_KEY_PREFIX.length))}`
    : "Vehicles and places";
}
