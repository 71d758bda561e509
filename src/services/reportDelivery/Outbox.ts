import { createStore } from "zustand/vanilla";

import { MINUTE_MS } from "../../domain/dates";
import {
  deliveryStateSchema,
  EMPTY_DELIVERY_STATE,
  OVERDUE_INTERVAL_MS,
  type DeliveryState,
  type OutboxReport,
} from "../../domain/schedule/outbox";
import type { Adapters } from "../../platform/adapters";
import { StoredValue } from "../../storage/StoredValue";
import type { NotificationData } from "../notificationData";

const STORAGE_KEY = "reportDelivery";
const NOTIFICATION_ID_PREFIX = "report/";
/** Names the overdue notification of the report that is not due yet. */
const NEXT_REPORT_ID = "next";

/** The stored delivery state, and the overdue notification of each report that has not been sent. */
export class Outbox {
  readonly store = createStore<DeliveryState>(() => EMPTY_DELIVERY_STATE);
  private readonly storedState: StoredValue<DeliveryState>;
  private isLoaded = false;
  private hasUnsavedChanges = false;

  constructor(private readonly adapters: Pick<Adapters, "clock" | "notifications" | "storage">) {
    this.storedState = new StoredValue(
      adapters.storage,
      STORAGE_KEY,
      deliveryStateSchema,
      () => EMPTY_DELIVERY_STATE,
    );
  }

  /** Rejects when storage cannot be read. Also retries a write that `recordOutcome` could not make. */
  async load(): Promise<void> {
    if (!this.isLoaded) this.store.setState(await this.storedState.get());
    this.isLoaded = true;
    if (this.hasUnsavedChanges) await this.recordOutcome({});
  }

  find(id: string): OutboxReport | undefined {
    return this.store.getState().outbox.find((report) => report.id === id);
  }

  /** Adds or replaces `report`. It is stored before its first attempt, so that a crash cannot lose it. */
  async put(report: OutboxReport, changes: Partial<DeliveryState> = {}): Promise<void> {
    const state = {
      ...this.store.getState(),
      ...changes,
      outbox: [...this.listOthers(report.id), report],
    };
    await this.storedState.set(state);
    this.store.setState(state);
    await this.scheduleOverdueNotification(report.id, report.queuedAt);
  }

  async remove(id: string, changes: Partial<DeliveryState> = {}): Promise<void> {
    await this.recordOutcome({ ...changes, outbox: this.listOthers(id) });
    await this.adapters.notifications.remove(NOTIFICATION_ID_PREFIX + id);
  }

  /** Scheduled in advance, so that it is shown even if the app does not run at `sendAt`. Null cancels it. */
  setNextSendTime(sendAt: number | null): Promise<void> {
    return sendAt === null
      ? this.adapters.notifications.remove(NOTIFICATION_ID_PREFIX + NEXT_REPORT_ID)
      : this.scheduleOverdueNotification(NEXT_REPORT_ID, sendAt);
  }

  async clear(): Promise<void> {
    await this.adapters.storage.removeItem(STORAGE_KEY);
    this.storedState.clearCache();
    this.hasUnsavedChanges = false;
    this.store.setState(EMPTY_DELIVERY_STATE);
    await this.adapters.notifications.remove(NOTIFICATION_ID_PREFIX);
  }

  private listOthers(id: string): OutboxReport[] {
    return this.store.getState().outbox.filter((report) => report.id !== id);
  }

  /** Memory changes even if the write fails, so that a mail that was accepted is not sent again. */
  private async recordOutcome(changes: Partial<DeliveryState>): Promise<void> {
    this.store.setState(changes);
    this.hasUnsavedChanges = await this.storedState.set(this.store.getState()).then(
      () => false,
      () => true,
    );
  }

  private async scheduleOverdueNotification(id: string, waitingSince: number): Promise<void> {
    const { clock, notifications } = this.adapters;
    const overdueAt = waitingSince + OVERDUE_INTERVAL_MS;
    if (overdueAt < clock.getTimestamp() + MINUTE_MS || !(await notifications.hasPermission()))
      return;
    const notification = {
      id: NOTIFICATION_ID_PREFIX + id,
      title: "Your mileage report hasn’t been sent",
      body: "It has been waiting for a day. Tap to send it now.",
      data: { type: "overdueReport" } satisfies NotificationData,
    };
    await notifications.schedule(notification, overdueAt);
  }
}
