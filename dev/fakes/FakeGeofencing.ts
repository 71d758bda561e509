import getDistanceM from "haversine-distance";

import type { Coordinate } from "../../contract/api";
import { MAX_REGION_COUNT, type Region } from "../../src/domain/reminders/regions";
import type { Geofencing, LocationPermission, RegionEvent } from "../../src/platform/geofencing";

/** Far from every sample place. */
export const DISTANT_POSITION: Coordinate = { lat: 0, lon: 0 };

/** Derives region events from `position`, as Core Location and expo-location do. */
export class FakeGeofencing implements Geofencing {
  permission: LocationPermission = "denied";
  /** The user's answer to the next permission prompt. */
  promptAnswer: LocationPermission = "granted";
  position: Coordinate | null = DISTANT_POSITION;
  regions: readonly Region[] = [];
  private handleEvent: (event: RegionEvent) => Promise<void> = async () => {};
  private readonly reportedStates = new Map<string, boolean>();
  private readonly runningTasks = new Set<Promise<void>>();

  /** A change in the system settings, which no later prompt overrides. */
  setPermission(permission: LocationPermission): void {
    this.permission = permission;
    this.promptAnswer = permission;
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === "denied") this.permission = this.promptAnswer;
    return this.permission;
  }

  async getPosition(): Promise<Coordinate | null> {
    return this.position;
  }

  async setRegions(regions: readonly Region[]): Promise<void> {
    if (regions.length > 0 && this.permission === "denied") {
      throw new Error('setRegions requires the "Always" location permission');
    }
    // iOS drops the excess without an error.
    this.regions = regions.slice(0, MAX_REGION_COUNT);
    this.reportAllStates();
  }

  /** A launch defines the task again, and the system then reports the state of every region. */
  defineTask(handleEvent: (event: RegionEvent) => Promise<void>): void {
    this.handleEvent = handleEvent;
    this.reportAllStates();
  }

  /** Resolves when the events of this move, and any that they cause, have been handled. */
  async moveTo({ lat, lon }: Coordinate): Promise<void> {
    await this.waitUntilIdle();
    this.position = { lat, lon };
    this.reportChangedStates();
    await this.waitUntilIdle();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningTasks.size > 0) await Promise.all(this.runningTasks);
  }

  private reportAllStates(): void {
    this.reportedStates.clear();
    this.reportChangedStates();
  }

  private reportChangedStates(): void {
    if (this.position === null || this.permission !== "granted") return;
    for (const region of this.regions) {
      const isInside = getDistanceM(this.position, region) <= region.radiusM;
      if (this.reportedStates.get(region.id) === isInside) continue;
      this.reportedStates.set(region.id, isInside);
      const task: Promise<void> = this.handleEvent({ regionId: region.id, isInside }).finally(() =>
        this.runningTasks.delete(task),
      );
      this.runningTasks.add(task);
    }
  }
}
