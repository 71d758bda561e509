import { z } from "zod";

import { SyncError, type Sync } from "../../platform/sync";
import { PROFILE_DOCUMENT } from "../../storage/documents";
import { NOTHING_UPLOADED, type PendingErasure } from "../../storage/StoredSyncState";
import { hasErrorCode, type SyncRun } from "./SyncRun";
import type { SyncQuestion, SyncStatus } from "./syncStatus";

const LOG_MARKER_KEY = "log";

/** The first record of a zone. A new `logId` tells a device that the log it synced was erased. */
const logMarkerSchema = z.object({ logId: z.string(), createdAt: z.number() });
type LogMarker = z.infer<typeof logMarkerSchema>;

async function fetchLogMarker(sync: Sync): Promise<LogMarker | null> {
  try {
    const [record] = await sync.fetchRecords([LOG_MARKER_KEY]);
    return record ? logMarkerSchema.parse(JSON.parse(record.payload)) : null;
  } catch (error) {
    if (hasErrorCode(error, "zoneNotFound")) return null;
    throw error;
  }
}

/** When two devices create a log at once, the first marker stands and both use it. */
async function createLog(run: SyncRun): Promise<LogMarker> {
  const { clock, createId, sync } = run.adapters;
  const payload = JSON.stringify({ logId: createId(), createdAt: clock.getTimestamp() });
  run.assertActive();
  await sync.createZone();
  const [result] = await sync.saveRecords([{ key: LOG_MARKER_KEY, payload, changeTag: null }]);
  if (result?.status === "failed") throw new SyncError(result.failure);
  const marker = await fetchLogMarker(sync);
  if (!marker) throw new SyncError({ code: "zoneNotFound" });
  return marker;
}

function storeLink(run: SyncRun, accountId: string, logId: string): Promise<void> {
  const { repository } = run.ledger;
  return run.commit(async () => {
    const keys = [...new Set([PROFILE_DOCUMENT.key, ...(await repository.listDocumentKeys())])];
    await repository.unsyncedKeys.set(keys);
    await run.state.update({
      dismissedQuestionId: null,
      link: {
        accountId,
        logId,
        changeToken: null,
        isDownloadComplete: false,
        uploadedRevisions: Object.fromEntries(keys.map((key) => [key, NOTHING_UPLOADED])),
        heldRecords: [],
        skippedKeys: [],
        lastSyncedAt: null,
      },
    });
  });
}

function createQuestion(kind: SyncQuestion["kind"], subjectId: string): SyncQuestion {
  return { kind, id: `${kind} ${subjectId}` };
}

/** A log that was started after the request is not the one that the user asked to erase. */
function isErasedBy(marker: LogMarker, erasure: PendingErasure): boolean {
  return marker.logId === erasure.logId || marker.createdAt <= erasure.requestedAt;
}

/** Completes the account's pending erasures, unless one needs the question that this returns. */
export async function completeErasures(
  run: SyncRun,
  accountId: string,
  approvedQuestionId: string | null,
): Promise<SyncQuestion | null> {
  const { sync } = run.adapters;
  const erasures = (await run.state.get()).pendingErasures.filter(
    (erasure) => (erasure.accountId ?? accountId) === accountId,
  );
  if (erasures.length === 0) return null;

  const marker = await fetchLogMarker(sync);
  const applicable = erasures.filter((erasure) => marker && isErasedBy(marker, erasure));
  if (marker && applicable.length > 0) {
    const question = createQuestion("unseenLog", marker.logId);
    const isUnseen = applicable.every((erasure) => erasure.accountId === null);
    if (isUnseen && question.id !== approvedQuestionId) return question;
    run.assertActive();
    await sync.deleteZone();
  }
  await run.commit(async () => {
    const { pendingErasures } = await run.state.get();
    await run.state.update({
      pendingErasures: pendingErasures.filter((erasure) => !erasures.includes(erasure)),
    });
  });
  return null;
}

/** Links the device to the account's log, creating that if necessary. Otherwise returns why it cannot. */
export async function linkLog(
  run: SyncRun,
  accountId: string,
  approvedQuestionId: string | null,
): Promise<SyncStatus | null> {
  const { link } = await run.state.get();
  const marker = await fetchLogMarker(run.adapters.sync);
  if (link?.accountId === accountId && link.logId === marker?.logId) return null;

  let question: SyncQuestion | null = null;
  if ((await run.ledger.repository.listDocumentKeys()).length === 0) {
    if (!marker) return { phase: "noLog" };
    question = createQuestion("logFound", marker.logId);
  } else if (link) {
    question =
      link.accountId === accountId
        ? createQuestion("logErased", link.logId)
        : createQuestion("accountChanged", accountId);
  }
  if (question && question.id !== approvedQuestionId) return { phase: "awaitingAnswer", question };

  await storeLink(run, accountId, (marker ?? (await createLog(run))).logId);
  return null;
}
