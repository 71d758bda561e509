import type { Adapters } from "../platform/adapters";
import { INITIAL_SYNC_STATE } from "../storage/StoredSyncState";
import type { Ledger } from "./ledger/Ledger";
import type { SyncService } from "./sync/SyncService";

/** `device` follows an erasure made elsewhere, and spares a log that was started in iCloud since. */
export type EraseScope = "everywhere" | "device";

interface Dependencies extends Pick<Adapters, "clock" | "files"> {
  ledger: Ledger;
  sync: SyncService;
  /** Services that keep something about the log outside the ledger. */
  deviceServices: { clearDeviceState(): Promise<void> }[];
}

/** "Delete all data". */
export class EraseService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves when the device is empty. iCloud is erased by the next sync, before anything else. */
  async deleteAllData(scope: EraseScope = "everywhere"): Promise<void> {
    const { deviceServices, files, ledger, sync } = this.dependencies;
    // The ledger goes last. After it no screen is left from which to try again, and a report that
    // was still queued would be mailed empty.
    await files.deleteExportedFiles();
    await Promise.all(deviceServices.map((service) => service.clearDeviceState()));
    await ledger.runExclusive(async () => {
      try {
        await this.resetSyncState(scope);
        await ledger.eraseAll();
      } finally {
        sync.cancelRun();
      }
    });
    void sync.synchronize();
  }

  /** Stored before the ledger is erased, so that no crash lets iCloud's copy return. */
  private async resetSyncState(scope: EraseScope): Promise<void> {
    const { clock, sync } = this.dependencies;
    const { link, pendingErasures } = await sync.state.get();
    const erasure = {
      accountId: link?.accountId ?? null,
      logId: link?.logId ?? null,
      requestedAt: clock.getTimestamp(),
    };
    await sync.state.update({
      ...INITIAL_SYNC_STATE,
      pendingErasures: scope === "everywhere" ? [...pendingErasures, erasure] : pendingErasures,
    });
  }
}
