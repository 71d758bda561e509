import { LedgerError } from "../../domain/LedgerError";
import { SyncError } from "../../platform/sync";

/** Sync waits until the user has answered. An answer applies only to the question with this `id`. */
export interface SyncQuestion {
  /**
   * `logFound`: iCloud has a log and this device has none. `unseenLog`: "Delete all data" would
   * erase a log that this device never synced.
   */
  kind: "accountChanged" | "logErased" | "logFound" | "unseenLog";
  id: string;
}

export type SyncFailureCause =
  | "accountUnavailable"
  | "newerVersion"
  | "offline"
  | "quotaExceeded"
  | "serviceUnavailable"
  | "storage";

export type SyncStatus =
  | { phase: "checking" | "signedOut" | "synced" | "awaitingVehicles" }
  /** Neither this device nor iCloud has a log. */
  | { phase: "noLog" }
  /** iCloud does not say how many records remain. */
  | { phase: "downloading"; stopCount: number }
  | { phase: "uploading"; fraction: number }
  | { phase: "awaitingAnswer"; question: SyncQuestion }
  | { phase: "failed"; cause: SyncFailureCause };

export function getFailureCause(error: unknown): SyncFailureCause {
  if (error instanceof LedgerError)
    return error.code === "newerVersion" ? "newerVersion" : "storage";
  switch (error instanceof SyncError && error.failure.code) {
    case "networkUnavailable":
      return "offline";
    case "notAuthenticated":
      return "accountUnavailable";
    case "quotaExceeded":
      return "quotaExceeded";
    default:
      return "serviceUnavailable";
  }
}
