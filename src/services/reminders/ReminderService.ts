import { Mutex } from "async-mutex";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { getArrivalAtTimestamp } from "../../domain/edits/arrival";
import { getLocationKey } from "../../domain/location";
import type { Place } from "../../domain/profile";
import { PLACE_RADIUS_M } from "../../domain/records/profile";
import {
  presenceSchema,
  prunePresences,
  updatePresence,
  type Presence,
} from "../../domain/reminders/presence";
import {
  BOUNDARY_REGION_ID,
  MAX_REGION_COUNT,
  selectRegions,
  type Region,
} from "../../domain/reminders/regions";
import type { Adapters } from "../../platform/adapters";
import type { RegionEvent } from "../../platform/geofencing";
import { StoredValue } from "../../storage/StoredValue";
import type { Ledger } from "../ledger/Ledger";
import type { PlaceService } from "../ledger/PlaceService";
import type { ArrivalData } from "../notificationData";
import type { SubscriptionService } from "../subscription/SubscriptionService";

const PRESENCES_STORAGE_KEY = "reminderPresences";
const NOTIFICATION_ID_PREFIX = "arrival/";

export type MissingPermission = "location" | "preciseLocation" | "notifications";

interface ReminderState {
  /** What keeps reminders from working on this device, as of the last foreground or prompt. */
  missingPermission: MissingPermission | null;
  /** The user refused `missingPermission` since launch, so only the system settings can grant it. */
  wasRefused: boolean;
}

interface Dependencies extends Pick<
  Adapters,
  "appLifecycle" | "clock" | "geofencing" | "notifications" | "storage"
> {
  ledger: Ledger;
  places: PlaceService;
  subscription: SubscriptionService;
}

/** The id includes the location, so that moving a place onto the device's position is no arrival. */
function getRegion(place: Place): Region {
  const id = `${place.id} ${getLocationKey(place)}`;
  return { id, lat: place.lat, lon: place.lon, radiusM: PLACE_RADIUS_M };
}

/** Monitors the places whose reminder is on, and notifies on arrival. */
export class ReminderService {
  readonly store = createStore<ReminderState>(() => ({
    missingPermission: null,
    wasRefused: false,
  }));
  private readonly presences: StoredValue<Record<string, Presence>>;
  private readonly lock = new Mutex();
  /** Events wait here, with their time, while storage cannot be read. */
  private pendingEvents: (RegionEvent & { timestamp: number })[] = [];
  /** Undefined until this launch has registered its regions. */
  private registeredRegions: Region[] | undefined;

  constructor(private readonly dependencies: Dependencies) {
    const schema = z.record(z.string(), presenceSchema);
    this.presences = new StoredValue(
      dependencies.storage,
      PRESENCES_STORAGE_KEY,
      schema,
      () => ({}),
    );
  }

  /** Follows the places, the subscription and the permissions. Returns the function that stops it. */
  start(): () => void {
    const { appLifecycle, ledger, subscription } = this.dependencies;
    const refresh = () => void this.refresh();
    const subscriptions = [
      ledger.store.subscribe(({ status, profile }, previous) => {
        if (status !== previous.status || profile.places !== previous.profile.places) refresh();
      }),
      subscription.store.subscribe(({ allowances }, previous) => {
        if (allowances !== previous.allowances) refresh();
      }),
      appLifecycle.subscribeToForeground(refresh),
    ];
    refresh();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Turning a reminder on asks for the permissions first. If one is refused, it stays off. */
  async setReminder(placeId: string, reminderOn: boolean): Promise<void> {
    if (reminderOn && !(await this.requestPermissions())) return;
    await this.dependencies.places.edit(placeId, { reminderOn });
  }

  /** Resolves to false on a refusal. Precise Location being off is reported, but is not one. */
  async requestPermissions(): Promise<boolean> {
    const { geofencing, notifications } = this.dependencies;
    const isGranted =
      (await geofencing.requestPermission()) !== "denied" &&
      (await notifications.requestPermission());
    this.store.setState({
      missingPermission: await this.findMissingPermission(),
      wasRefused: !isGranted,
    });
    void this.refresh();
    return isGranted;
  }

  dismissRefusal(): void {
    this.store.setState({ wasRefused: false });
  }

  /** `loading` resolves once the ledger and the entitlement have been read. Never rejects. */
  async handleRegionEvent(event: RegionEvent, loading: Promise<void>): Promise<void> {
    this.pendingEvents.push({ ...event, timestamp: this.dependencies.clock.getTimestamp() });
    await loading;
    const hasLeftBoundary = event.regionId === BOUNDARY_REGION_ID && !event.isInside;
    await this.refresh({ shouldSelectRegions: hasLeftBoundary });
  }

  /** Handles the pending events and brings the monitored regions up to date. Never rejects. */
  refresh({ shouldSelectRegions = true } = {}): Promise<void> {
    return this.lock
      .runExclusive(async () => {
        if (this.dependencies.ledger.store.getState().status !== "ready") return;
        const places = await this.listActivePlaces();
        const regions = places.map(getRegion);
        await this.updatePresences(places);
        if (shouldSelectRegions || regions.length === 0) await this.registerRegions(regions);
      })
      .catch(() => {
        // Storage or Core Location failed. The next event or foreground tries again.
      });
  }

  clearDeviceState(): Promise<void> {
    return this.lock.runExclusive(async () => {
      this.pendingEvents = [];
      this.dismissRefusal();
      await this.registerRegions([]);
      await this.dependencies.notifications.remove(NOTIFICATION_ID_PREFIX);
      await this.dependencies.storage.removeItem(PRESENCES_STORAGE_KEY);
      this.presences.clearCache();
    });
  }

  private async findMissingPermission(): Promise<MissingPermission | null> {
    const { geofencing, notifications } = this.dependencies;
    const locationPermission = await geofencing.getPermission();
    if (locationPermission === "denied") return "location";
    if (!(await notifications.hasPermission())) return "notifications";
    return locationPermission === "approximate" ? "preciseLocation" : null;
  }

  /** Empty while the subscription has lapsed or a permission is missing. */
  private async listActivePlaces(): Promise<Place[]> {
    const { ledger, subscription } = this.dependencies;
    const places = ledger.store.getState().profile.places.filter((place) => place.reminderOn);
    if (places.length === 0 && !this.store.getState().wasRefused) return [];

    const missingPermission = await this.findMissingPermission();
    this.store.setState(({ wasRefused }) => ({
      missingPermission,
      wasRefused: wasRefused && missingPermission !== null,
    }));
    // The stored entitlement looks lapsed after a renewal that happened while the app was closed.
    if (!subscription.getAllowances().canUseReminders) await subscription.refresh();
    return missingPermission === null && subscription.getAllowances().canUseReminders ? places : [];
  }

  private async updatePresences(places: Place[]): Promise<void> {
    const stored = await this.presences.get();
    const placesByRegionId = new Map(places.map((place) => [getRegion(place).id, place]));
    const timestamp = this.dependencies.clock.getTimestamp();
    const presences = prunePresences(stored, [...placesByRegionId.keys()], timestamp);
    const events = [...this.pendingEvents];

    const arrivals = events.flatMap((event) => {
      const place = placesByRegionId.get(event.regionId);
      if (!place) return [];
      const update = updatePresence(
        presences[event.regionId] ?? {},
        event.isInside,
        event.timestamp,
      );
      presences[event.regionId] = update.presence;
      return update.shouldRemind ? { place, timestamp: event.timestamp } : [];
    });
    // Stored before notifying, so that a failed write cannot repeat a reminder.
    if (JSON.stringify(presences) !== JSON.stringify(stored)) await this.presences.set(presences);
    this.pendingEvents.splice(0, events.length);
    for (const arrival of arrivals) await this.showReminder(arrival.place, arrival.timestamp);
  }

  private showReminder(place: Place, timestamp: number): Promise<void> {
    const { clock, notifications } = this.dependencies;
    const { arrivedAt, utcOffsetMinutes } = getArrivalAtTimestamp(timestamp, clock);
    const data: ArrivalData = { type: "arrival", placeId: place.id, arrivedAt, utcOffsetMinutes };
    return notifications.show({
      id: `${NOTIFICATION_ID_PREFIX}${place.id}/${arrivedAt}`,
      body: `Arrived at ${place.name}. Tap to add stop.`,
      data,
    });
  }

  private async registerRegions(candidates: Region[]): Promise<void> {
    const { geofencing } = this.dependencies;
    const position = candidates.length > MAX_REGION_COUNT ? await geofencing.getPosition() : null;
    const regions = selectRegions(candidates, position);
    if (JSON.stringify(regions) === JSON.stringify(this.registeredRegions)) return;
    await geofencing.setRegions(regions);
    this.registeredRegions = regions;
  }
}
