import { isAnswerable } from "../../domain/edits/logMergeEdits";
import { PROFILE_DOCUMENT } from "../../storage/documents";
import { ChangeDownloader } from "./ChangeDownloader";
import { ChangeUploader } from "./ChangeUploader";
import { completeErasures, linkLog } from "./linkLog";
import { undeleteUsedVehicles } from "./undeleteUsedVehicles";
import type { SyncRun } from "./SyncRun";
import type { SyncStatus } from "./syncStatus";

/** One sync, from the account check to the last upload. Any step can fail, and the next run resumes. */
export async function executeRun(
  run: SyncRun,
  approvedQuestionId: string | null,
): Promise<SyncStatus> {
  const { adapters, ledger, state } = run;
  const account = await adapters.sync.getAccount();
  if (account.status === "signedOut") return { phase: "signedOut" };
  await ledger.repository.readForWrite(PROFILE_DOCUMENT);

  const question = await completeErasures(run, account.accountId, approvedQuestionId);
  if (question) return { phase: "awaitingAnswer", question };
  const unlinkedStatus = await linkLog(run, account.accountId, approvedQuestionId);
  if (unlinkedStatus) return unlinkedStatus;

  const downloader = new ChangeDownloader(run, await run.getLink());
  await downloader.downloadChanges();
  const { vehicles } = (await ledger.repository.readForWrite(PROFILE_DOCUMENT)).records;
  // No other device should see a vehicle that is about to be merged.
  if (isAnswerable((await state.get()).vehicleQuestion, vehicles))
    return { phase: "awaitingVehicles" };
  await undeleteUsedVehicles(ledger, downloader.changedKeys);

  const uploader = new ChangeUploader(run, downloader);
  await uploader.uploadChanges();
  // Two devices that upload at the same time would otherwise both miss a combined day.
  if (uploader.savedCount > 0) await downloader.downloadChanges();

  await run.commit(() => state.updateLink(() => ({ lastSyncedAt: adapters.clock.getTimestamp() })));
  return { phase: "synced" };
}
