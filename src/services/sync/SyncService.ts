import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { isAnswerable } from "../../domain/edits/logMergeEdits";
import type { Adapters } from "../../platform/adapters";
import { SyncError } from "../../platform/sync";
import { INITIAL_SYNC_STATE, StoredSyncState, type SyncState } from "../../storage/StoredSyncState";
import type { Ledger } from "../ledger/Ledger";
import { executeRun } from "./executeRun";
import { SyncRun } from "./SyncRun";
import {
  getFailureCause,
  type SyncFailureCause,
  type SyncQuestion,
  type SyncStatus,
} from "./syncStatus";

/** Lets an edit and the routes that follow it go up together. */
export const EDIT_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

type Dependencies = Pick<
  Adapters,
  "appLifecycle" | "clock" | "createId" | "network" | "storage" | "sync"
>;

interface SyncServiceState {
  status: SyncStatus;
  /** Why the last finished sync failed. Unlike `status`, it holds while the next one runs. */
  lastFailureCause: SyncFailureCause | null;
  state: SyncState;
}

/** Decides when to sync, runs one sync at a time and publishes its status. */
export class SyncService {
  readonly store = createStore<SyncServiceState>(() => ({
    status: { phase: "checking" },
    lastFailureCause: null,
    state: INITIAL_SYNC_STATE,
  }));
  readonly state: StoredSyncState;
  private readonly runLock = new Mutex();
  private currentRun: SyncRun | undefined;
  private queuedRun: Promise<void> | undefined;
  private approvedQuestionId: string | null = null;
  private failureCount = 0;
  /** The timestamp before which the server has asked for no request. */
  private retryAt = 0;
  private isStarted = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly ledger: Ledger,
    private readonly adapters: Dependencies,
  ) {
    this.state = new StoredSyncState(adapters.storage, (state) => this.store.setState({ state }));
  }

  /** Syncs now, after edits, on foreground, reconnection and account change. Returns the function that stops it. */
  start(): () => void {
    const { appLifecycle, network, sync } = this.adapters;
    const subscriptions = [
      this.ledger.store.subscribe(() => void this.scheduleUpload()),
      appLifecycle.subscribeToForeground(() => void this.synchronize()),
      network.subscribe((isConnected) => void (isConnected && this.synchronize())),
      sync.subscribeToAccountChange(() => {
        this.cancelRun();
        void this.synchronize();
      }),
    ];
    this.isStarted = true;
    void this.synchronize();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.isStarted = false;
      this.clearTimer();
      this.cancelRun();
    };
  }

  /** Resolves after a sync that started no earlier than this call. Never rejects: see `store`. */
  synchronize(): Promise<void> {
    this.queuedRun ??= this.runLock.runExclusive(() => {
      this.queuedRun = undefined;
      return this.runOnce();
    });
    return this.queuedRun;
  }

  /**
   * Syncs, and resolves to false while a download or a restore has left only part of the log here,
   * or while two merged logs may hold the same drive under two vehicles.
   */
  async ensureCompleteLog(): Promise<boolean> {
    await this.synchronize();
    const { state, status } = this.store.getState();
    const canResume = status.phase !== "signedOut" && status.phase !== "awaitingAnswer";
    const isDownloadUnfinished = canResume && state.link?.isDownloadComplete === false;
    const { vehicles } = this.ledger.store.getState().profile.records;
    return (
      !isDownloadUnfinished &&
      !state.isRestoringBackup &&
      !isAnswerable(state.vehicleQuestion, vehicles)
    );
  }

  /** Restores, uploads or erases, whichever `question` proposes. If that fails, it is asked again. */
  approve(question: SyncQuestion): Promise<void> {
    this.approvedQuestionId = question.id;
    return this.synchronize();
  }

  /** Sync stays paused, and Settings still offers the question. */
  dismiss(question: SyncQuestion): Promise<void> {
    return this.ledger.runExclusive(() => this.state.update({ dismissedQuestionId: question.id }));
  }

  /** Answers `unseenLog`: the log stays in iCloud, and syncs like any other. */
  async keepUnseenLog(): Promise<void> {
    await this.ledger.runExclusive(async () => {
      const { pendingErasures } = await this.state.get();
      await this.state.update({
        pendingErasures: pendingErasures.filter(({ accountId }) => accountId !== null),
      });
    });
    await this.synchronize();
  }

  /** The running sync writes nothing after this call, and no earlier approval applies. */
  cancelRun(): void {
    if (this.currentRun) this.currentRun.isCancelled = true;
    this.approvedQuestionId = null;
  }

  private async runOnce(): Promise<void> {
    this.clearTimer();
    const waitMs = this.retryAt - this.adapters.clock.getTimestamp();
    if (waitMs > 0) return this.scheduleRun(waitMs);

    const run = new SyncRun(this.adapters, this.ledger, this.state, (status) => {
      if (!run.isCancelled) this.store.setState({ status });
    });
    const { approvedQuestionId } = this;
    this.currentRun = run;
    this.approvedQuestionId = null;
    // An open question stays on screen while a routine run confirms it.
    if (approvedQuestionId || this.store.getState().status.phase !== "awaitingAnswer")
      run.reportStatus({ phase: "checking" });
    try {
      this.store.setState({ state: await this.state.get() });
      run.reportStatus(await executeRun(run, approvedQuestionId));
      this.store.setState({ lastFailureCause: null });
      this.failureCount = 0;
    } catch (error) {
      if (run.isCancelled) return;
      const cause = getFailureCause(error);
      this.store.setState({ status: { phase: "failed", cause }, lastFailureCause: cause });
      this.scheduleRetry(error);
    }
  }

  private scheduleRetry(error: unknown): void {
    const retryAfterSeconds = error instanceof SyncError ? error.failure.retryAfterSeconds : 0;
    const serverDelayMs = (retryAfterSeconds ?? 0) * 1000;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryAt = serverDelayMs > 0 ? this.adapters.clock.getTimestamp() + serverDelayMs : 0;
    this.clearTimer();
    this.scheduleRun(Math.max(serverDelayMs, backoffMs));
  }

  /** The store also changes when a month is read, which leaves nothing to upload. */
  private async scheduleUpload(): Promise<void> {
    const unsyncedKeys = await this.ledger.repository.unsyncedKeys.get().catch(() => []);
    if (unsyncedKeys.length === 0) return;
    this.clearTimer();
    this.scheduleRun(EDIT_DELAY_MS);
  }

  private scheduleRun(delayMs: number): void {
    if (this.isStarted) this.timer = setTimeout(() => void this.synchronize(), delayMs);
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
  }
}
