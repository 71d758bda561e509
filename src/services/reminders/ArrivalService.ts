import { createStore } from "zustand/vanilla";

import { getMonthKey, MINUTE_MS, toLocalTime } from "../../domain/dates";
import { findDay, findDayOfStop, type DayKey } from "../../domain/day";
import { requireFound } from "../../domain/LedgerError";
import { createLocationFromPlace, isAtPlace } from "../../domain/location";
import { findDefaultVehicle, isVehicleEditable, type Place } from "../../domain/profile";
import { deriveId } from "../../domain/records/ids";
import type { Stop } from "../../domain/records/month";
import { findVehicleInUse } from "../../domain/suggestions";
import type { Ledger } from "../ledger/Ledger";
import type { StopService } from "../ledger/StopService";
import type { ArrivalData } from "../notificationData";
import type { SubscriptionService } from "../subscription/SubscriptionService";

/** iOS can report an arrival some minutes after the user has logged it by hand. */
const SAME_VISIT_INTERVAL_MS = 10 * MINUTE_MS;

interface Dependencies {
  ledger: Ledger;
  stops: StopService;
  subscription: SubscriptionService;
}

/** True when the stop just before or just after `arrivedAt` is this same visit to `place`. */
function isVisitLogged(stops: Stop[], place: Place, arrivedAt: number): boolean {
  const adjacentStops = [
    stops.filter((stop) => stop.arrivedAt <= arrivedAt).at(-1),
    stops.find((stop) => stop.arrivedAt > arrivedAt),
  ];
  return adjacentStops.some(
    (stop) =>
      stop &&
      isAtPlace(stop, place) &&
      Math.abs(stop.arrivedAt - arrivedAt) <= SAME_VISIT_INTERVAL_MS,
  );
}

/** Turns a tapped reminder into a stop. */
export class ArrivalService {
  /** The day of the reminder that was tapped last. */
  readonly store = createStore<{ lastDayKey: DayKey | null }>(() => ({ lastDayKey: null }));

  constructor(private readonly dependencies: Dependencies) {}

  /** Adds the stop once, at the arrival's time. Resolves to its day, or rejects with a `LedgerError`. */
  async addStop(arrival: ArrivalData): Promise<DayKey> {
    const lastDayKey = await this.findOrAddStop(arrival);
    this.store.setState({ lastDayKey });
    return lastDayKey;
  }

  private async findOrAddStop({
    placeId,
    arrivedAt,
    utcOffsetMinutes,
  }: ArrivalData): Promise<DayKey> {
    const { ledger, stops, subscription } = this.dependencies;
    const { date } = toLocalTime(arrivedAt, utcOffsetMinutes);
    const { profile } = await ledger.getEditContext();
    const { days } = await ledger.getMonth(getMonthKey(date));
    const id = deriveId("arrival", placeId, String(arrivedAt));
    const existingDay = findDayOfStop(days, id);
    if (existingDay) return { date: existingDay.date, vehicleId: existingDay.vehicleId };

    const place = requireFound(
      profile.places.find((candidate) => candidate.id === placeId),
      `place ${placeId}`,
    );
    const vehicleInUse = profile.vehicles.find(
      (vehicle) =>
        vehicle.id === findVehicleInUse(days, date) &&
        !vehicle.archived &&
        isVehicleEditable(vehicle, subscription.getAllowances()),
    );
    const vehicle = requireFound(vehicleInUse ?? findDefaultVehicle(profile), "default vehicle");
    const dayKey = { date, vehicleId: vehicle.id };

    if (!isVisitLogged(findDay(days, dayKey)?.stops ?? [], place, arrivedAt)) {
      await stops.add({
        ...dayKey,
        id,
        location: createLocationFromPlace(place),
        arrival: { arrivedAt, utcOffsetMinutes, isTimeApproximate: false },
      });
    }
    return dayKey;
  }
}
