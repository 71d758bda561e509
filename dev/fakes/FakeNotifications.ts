import type { Clock } from "../../src/platform/clock";
import type { LocalNotification, Notifications } from "../../src/platform/notifications";

export class FakeNotifications implements Notifications {
  isPermitted = false;
  /** The user's answer to the next permission prompt. */
  grantsPermission = true;
  /** How many times `show` was called with permission. */
  showCount = 0;
  readonly requests = new Map<string, { notification: LocalNotification; timestamp: number }>();
  private readonly listeners = new Set<(data: unknown) => void>();
  private launchTap: LocalNotification | null = null;

  constructor(public clock: Clock) {}

  /** A change in the system settings, which no later prompt overrides. */
  setPermission(isPermitted: boolean): void {
    this.isPermitted = isPermitted;
    this.grantsPermission = isPermitted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    this.isPermitted ||= this.grantsPermission;
    return this.isPermitted;
  }

  async show(notification: LocalNotification): Promise<void> {
    if (!this.isPermitted) return;
    this.showCount += 1;
    this.requests.set(notification.id, { notification, timestamp: this.clock.getTimestamp() });
  }

  async schedule(notification: LocalNotification, timestamp: number): Promise<void> {
    if (timestamp <= this.clock.getTimestamp()) {
      throw new Error(`timestamp must be in the future, received ${timestamp}`);
    }
    if (this.isPermitted) this.requests.set(notification.id, { notification, timestamp });
  }

  async remove(idPrefix: string): Promise<void> {
    for (const id of this.requests.keys()) if (id.startsWith(idPrefix)) this.requests.delete(id);
  }

  subscribeToTaps(listener: (data: unknown) => void): () => void {
    this.listeners.add(listener);
    const { launchTap } = this;
    this.launchTap = null;
    if (launchTap) listener(launchTap.data);
    return () => this.listeners.delete(listener);
  }

  /** The contents of Notification Center at the clock's current time. */
  getDelivered(): LocalNotification[] {
    return [...this.requests.values()]
      .filter(({ timestamp }) => timestamp <= this.clock.getTimestamp())
      .map(({ notification }) => notification);
  }

  /** With no listener, the tap is a cold start: the first listener to subscribe receives it. */
  emitTap(notification: LocalNotification): void {
    this.requests.delete(notification.id);
    if (this.listeners.size === 0) this.launchTap = notification;
    this.listeners.forEach((listener) => listener(notification.data));
  }
}
