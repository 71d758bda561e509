import type { Adapters } from "../../platform/adapters";
import { SyncError, type SyncErrorCode } from "../../platform/sync";
import type { StoredSyncState, SyncLink } from "../../storage/StoredSyncState";
import type { Ledger } from "../ledger/Ledger";
import type { SyncStatus } from "./syncStatus";

export function hasErrorCode(error: unknown, code: SyncErrorCode): boolean {
  return error instanceof SyncError && error.failure.code === code;
}

/** What the steps of one sync share. An erasure or an account change cancels it. */
export class SyncRun {
  isCancelled = false;

  constructor(
    readonly adapters: Pick<Adapters, "clock" | "createId" | "sync">,
    readonly ledger: Ledger,
    readonly state: StoredSyncState,
    readonly reportStatus: (status: SyncStatus) => void,
  ) {}

  assertActive(): void {
    if (this.isCancelled) throw new Error("the sync run was cancelled");
  }

  /** Serializes `task` with every write of the ledger. A cancelled run writes nothing. */
  commit<T>(task: () => Promise<T>): Promise<T> {
    return this.ledger.runExclusive(() => {
      this.assertActive();
      return task();
    });
  }

  async getLink(): Promise<SyncLink> {
    const { link } = await this.state.get();
    if (!link) throw new Error("the sync state has no link");
    return link;
  }
}
