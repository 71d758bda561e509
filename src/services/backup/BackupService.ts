import { createStore } from "zustand/vanilla";

import { getMonthKey, getToday } from "../../domain/dates";
import { createVehicleQuestion } from "../../domain/edits/logMergeEdits";
import { groupBy } from "../../domain/groupBy";
import { LedgerError } from "../../domain/LedgerError";
import type { ProfileRecords } from "../../domain/records/profile";
import type { Adapters } from "../../platform/adapters";
import {
  readBackup,
  serializeBackup,
  type Backup,
  type BackupProblem,
} from "../../storage/backupFile";
import { PROFILE_DOCUMENT, type DocumentRecords } from "../../storage/documents";
import type { Ledger } from "../ledger/Ledger";
import { getStops, mergeDocument } from "../sync/mergeDocument";
import type { RecoveryService } from "../sync/RecoveryService";
import { undeleteUsedVehicles } from "../sync/undeleteUsedVehicles";
import type { SyncService } from "../sync/SyncService";
import { previewBackup, type BackupPreview, type DeletedRecords } from "./previewBackup";

type RestoreState =
  | { phase: "idle" }
  | { phase: "refused"; fileName: string; problem: BackupProblem }
  /** `fraction` is null until the restore runs. */
  | { phase: "previewing"; preview: BackupPreview; fraction: number | null };

interface Dependencies extends Pick<Adapters, "clock" | "files"> {
  ledger: Ledger;
  recovery: RecoveryService;
  sync: SyncService;
}

/** Exports the whole ledger to a file, and merges such a file into it. */
export class BackupService {
  /** Outside any screen, because restoring a first vehicle ends onboarding. */
  readonly store = createStore<RestoreState>(() => ({ phase: "idle" }));

  constructor(private readonly dependencies: Dependencies) {}

  /** Opens the share sheet, and resolves to the keys of the unusable documents that the file lacks. */
  async exportBackup(): Promise<string[]> {
    const { clock, files, ledger } = this.dependencies;
    const documents: DocumentRecords[] = [];
    const omittedKeys: string[] = [];
    await ledger.runExclusive(async () => {
      await ledger.repository.readForWrite(PROFILE_DOCUMENT);
      for (const descriptor of await ledger.repository.listDocuments()) {
        const result = await ledger.repository.read(descriptor);
        if (result.status === "unreadable")
          throw new LedgerError("unreadable", `document ${descriptor.key} is unreadable`);
        if (result.status === "ready") documents.push({ descriptor, records: result.records });
        else omittedKeys.push(descriptor.key);
      }
    });
    await files.shareTextFile({
      name: `Mileage Ledger backup ${getToday(clock)}.json`,
      mimeType: "application/json",
      text: serializeBackup({ exportedAt: clock.getTimestamp(), documents }),
    });
    return omittedKeys;
  }

  /** Lets the user pick a file, and publishes its preview or the cause of its refusal. */
  async pickBackup(): Promise<void> {
    const { files, ledger } = this.dependencies;
    const file = await files.pickFile();
    if (!file) return;
    // A file that is not text, such as a photo, fails to read.
    const result = await readBackup(file).catch(() => ({ status: "foreign" as const }));
    this.store.setState(
      result.status === "ready"
        ? {
            phase: "previewing",
            preview: await previewBackup(ledger, result.backup),
            fraction: null,
          }
        : { phase: "refused", fileName: file.name, problem: result.status },
      true,
    );
  }

  closePreview(): void {
    this.store.setState({ phase: "idle" }, true);
  }

  /** Merges the backup and undeletes `recordsToUndelete`. Running it again finishes an interrupted restore. */
  async restore(preview: BackupPreview, recordsToUndelete: DeletedRecords): Promise<void> {
    const { ledger, sync } = this.dependencies;
    const setFraction = (fraction: number | null) =>
      this.store.setState({ phase: "previewing", preview, fraction }, true);
    try {
      setFraction(0);
      await this.setRestoring(true);
      await this.mergeBackup(preview.backup, setFraction);
      await this.undeleteRecords(recordsToUndelete);
      await undeleteUsedVehicles(ledger, new Set([PROFILE_DOCUMENT.key]));
      await this.setRestoring(false);
    } catch (error) {
      setFraction(null);
      throw error;
    }
    this.closePreview();
    void sync.synchronize();
  }

  /** While this is stored and no restore runs, the app says that the last one did not finish. */
  setRestoring(isRestoringBackup: boolean): Promise<void> {
    const { ledger, sync } = this.dependencies;
    return ledger.runExclusive(() => sync.state.update({ isRestoringBackup }));
  }

  /** Vehicles go first, so that every day has one. The schedule goes last, so that it reports a whole log. */
  private async mergeBackup(backup: Backup, setFraction: (value: number) => void): Promise<void> {
    const isProfile = ({ descriptor }: DocumentRecords) => descriptor.key === PROFILE_DOCUMENT.key;
    const profiles = backup.documents.filter(isProfile);
    const steps = [
      ...profiles.map(({ descriptor, records }) => ({
        descriptor,
        records: { ...records, reportSchedules: [] },
      })),
      ...backup.documents.filter((document) => !isProfile(document)),
      ...profiles,
    ];
    for (const [index, document] of steps.entries()) {
      await this.dependencies.ledger.runExclusive(async () => {
        await this.dependencies.recovery.replaceIfDamaged(document);
        if (isProfile(document))
          await this.storeVehicleQuestion(document.records as ProfileRecords);
        const backedUpIds = new Set(getStops(document.records).map(({ id }) => id));
        await mergeDocument(this.dependencies.ledger, document, {
          source: "backup",
          isUnseen: (stop) => !backedUpIds.has(stop.id),
          timestamp: this.dependencies.clock.getTimestamp(),
        });
      });
      setFraction((index + 1) / steps.length);
    }
  }

  /** The vehicle that other devices may know is the one that survives a merge. */
  private async storeVehicleQuestion(backedUp: ProfileRecords): Promise<void> {
    const { ledger, sync } = this.dependencies;
    const local = (await ledger.repository.readForWrite(PROFILE_DOCUMENT)).records;
    const vehicleQuestion = (await sync.state.get()).link
      ? createVehicleQuestion(backedUp.vehicles, local.vehicles)
      : createVehicleQuestion(local.vehicles, backedUp.vehicles);
    if (vehicleQuestion) await sync.state.update({ vehicleQuestion });
  }

  private async undeleteRecords({ stops, places }: DeletedRecords): Promise<void> {
    const { ledger } = this.dependencies;
    const ids = new Set([...stops, ...places].map(({ id }) => id));
    const undelete = <T extends { id: string; isDeleted: boolean }>(records: T[]) =>
      records
        .filter(({ id, isDeleted }) => isDeleted && ids.has(id))
        .map((record) => ({ ...record, isDeleted: false }));
    for (const month of groupBy(stops, (stop) => getMonthKey(stop.date)).keys()) {
      await ledger.updateMonth(month, ({ records }) => ({ stops: undelete(records.stops) }));
    }
    await ledger.updateProfile(({ records }) => ({ places: undelete(records.places) }));
  }
}
